import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { isTimeOff, rowsOn, weekOf, type PlanRow, type Plans } from '@/domain/agenda/days';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { shiftDay, wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** With no day chosen, it shows this week. */
type WeekStripProps = { title: string; chosen: string | null; plans: Plans; onChoose(day: string): void };
type DayProps = { day: string; weekday: number; rows: PlanRow[]; isChosen: boolean; onPress(): void };

const MAX_DOTS = 4;
const DOT = 5;
/** Seven days must share one line, however large the text. */
const MAX_DAY_SCALE = 1.4;
const WIDTH_WITH_GAPS = 7 * TOUCH_TARGET + 6 * SPACE.xs + 2 * SPACE.md;

export function WeekStrip({ title, chosen, plans, onChoose }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const isNarrow = useWindowDimensions().width < WIDTH_WITH_GAPS;
  const today = wallClock(now).day;
  const turn = (days: number): void => {
    const week = weekOf(shiftDay(chosen ?? today, days));
    onChoose(week.includes(today) ? today : (week[0] ?? today));
  };
  const arrow = { iconOnly: true, variant: 'plain', style: styles.arrow } as const;

  return (
    <Column gap="none">
      <Row role="radiogroup" aria-label={t('agenda.week.title')} gap="xs" style={isNarrow && styles.narrow}>
        {weekOf(chosen ?? today).map((day, index) => (
          <Day
            key={day}
            day={day}
            weekday={index + 1}
            rows={rowsOn({ day }, plans, now)}
            isChosen={day === chosen}
            onPress={() => onChoose(day)}
          />
        ))}
      </Row>
      <Row wrap gap="none" style={styles.caption}>
        <Text variant="label" color="heading" heading={2} style={styles.title}>
          {title}
        </Text>
        <Row gap="none">
          {chosen !== today && (
            <Button variant="link" label={t('time.today')} onPress={() => onChoose(today)} />
          )}
          <Button {...arrow} icon="chevron-left" label={t('agenda.week.previous')} onPress={() => turn(-7)} />
          <Button {...arrow} icon="chevron-right" label={t('agenda.week.next')} onPress={() => turn(7)} />
        </Row>
      </Row>
    </Column>
  );
}

function Day({ day, weekday, rows, isChosen, onPress }: DayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === wallClock(useNow()).day;
  const count = rows.filter((row) => !isTimeOff(row)).length;
  const hasTimeOff = rows.some(isTimeOff);
  const mark = { backgroundColor: useTheme().colors[isChosen ? 'onSelected' : 'body'] };
  const ink = isChosen ? 'onSelected' : isToday ? 'accent' : 'heading';
  const spoken = [
    `${format.weekday(weekday)}, ${format.date(day)}`,
    count > 0 && t('agenda.week.jobs', { count }),
    hasTimeOff && t('agenda.time_off.name'),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join(' · ')}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text variant="pill" color={ink} maxFontSizeMultiplier={MAX_DAY_SCALE}>
        {format.weekday(weekday).charAt(0)}
      </Text>
      <Text variant="section" color={ink} maxFontSizeMultiplier={MAX_DAY_SCALE}>
        {Number(day.slice(8))}
      </Text>
      <Row style={styles.dots}>
        {range(Math.min(count, MAX_DOTS)).map((dot) => (
          <View key={dot} style={[styles.dot, mark]} />
        ))}
        {count === 0 && hasTimeOff && <View style={[styles.dash, mark]} />}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Just enough for seven targets on a screen 320 wide.
  narrow: { gap: 0, marginHorizontal: -6, maxWidth: WIDTH_WITH_GAPS },
  caption: { marginBottom: -SPACE.sm, marginTop: SPACE.xs },
  title: { flexGrow: 1 },
  arrow: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.accent },
  chosen: { backgroundColor: colors.selected, borderColor: colors.selected },
  dots: { gap: 2, height: DOT + 2 },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.round },
  dash: { width: 3 * DOT, height: 2, borderRadius: RADIUS.round },
}));
