import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { plannedInactivity, scheduleDay, slotOn, WEEKDAYS } from '@/domain/profiles/availability';
import { isHoliday } from '@/domain/profiles/holidays';
import { hoursText } from '@/domain/profiles/words';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';

export function ScheduleCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = wallClock(useNow());
  const away = plannedInactivity(profile, clock.day);

  const renderDay = (weekday: number): ReactElement => {
    const hours = slotOn(profile.schedule, weekday);
    const look =
      weekday === scheduleDay(clock, profile.worksOnHolidays)
        ? ({ variant: 'label', color: 'accent' } as const)
        : ({ color: hours ? 'body' : 'muted' } as const);
    return (
      <Row key={weekday} accessible wrap gap="xs" testID="schedule-day">
        <Text {...look}>{format.weekday(weekday)}</Text>
        <Text {...look} style={styles.hours}>
          {hoursText(hours, t)}
        </Text>
      </Row>
    );
  };

  return (
    <Card title={t('profile.schedule.title')} gap="sm">
      {profile.schedule.length > 0 ? WEEKDAYS.map(renderDay) : <Text>{t('profile.schedule.none')}</Text>}
      {profile.schedule.length > 0 && (
        <Text variant="meta">
          {isHoliday(clock.day) && `${t('profile.schedule.holidays.today')} `}
          {t(`profile.schedule.holidays.${profile.worksOnHolidays ? 'asUsual' : 'asSunday'}`)}
        </Text>
      )}
      {away && (
        <Notice
          tone="warning"
          icon="pause-circle"
          message={t('profile.inactivity.planned', {
            from: format.date(away.inactiveFrom),
            until: format.date(away.inactiveUntil),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ hours: { flexGrow: 1, textAlign: 'right' } });
