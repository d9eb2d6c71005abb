import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import type { Obstacle } from '@/domain/agenda/workload';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { dial } from '@/lib/device/dialler';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import type { Pill } from '../ui/Pill';
import { PillRow } from '../ui/PillRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type PlanCardProps = {
  time: string | null;
  title: string;
  details: (string | null | undefined | false)[];
  pills?: ComponentProps<typeof Pill>[];
  clash: Obstacle | null;
  call: { name: string; phone: string | null | undefined };
  /** A round button beside Call. */
  step?: ComponentProps<typeof Button>;
  onPress(): void;
  children?: ReactNode;
};

const TIME_WIDTH = 48;

/** One line of the day: when, what and where, with Call. */
export function PlanCard(props: PlanCardProps): ReactElement {
  const { time, title, details, pills = [], clash, call, step, onPress, children } = props;
  const { name, phone } = call;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const minWidth = TIME_WIDTH * useFontScale();
  const round = { iconOnly: true, style: styles.round };

  return (
    <Card testID="agenda-card" gap="sm" style={styles.card}>
      <Row top gap="xs" style={isCramped && styles.stacked}>
        <Touchable onPress={onPress} style={!isCramped && styles.words}>
          <Row top style={isCramped && styles.stacked}>
            {time !== null && (
              <Text variant="section" color="accent" style={[styles.time, { minWidth }]}>
                {time}
              </Text>
            )}
            <Column gap="none" style={[styles.lines, !isCramped && styles.words]}>
              <Text variant="section">{title}</Text>
              <Text variant="meta">{details.filter(Boolean).join(' · ')}</Text>
              <PillRow
                pills={clash ? [...pills, { tone: 'warning', label: t('agenda.clashes.short') }] : pills}
              />
            </Column>
          </Row>
        </Touchable>
        <Row gap="xs">
          {step && <Button {...step} {...round} variant="quiet" />}
          {phone ? (
            <Button
              {...round}
              variant="tinted"
              icon="phone"
              label={t('call.named', { name })}
              onPress={() => dial(phone)}
            />
          ) : null}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: 10 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { flex: 1 },
  lines: { gap: 2 },
  time: { flexShrink: 0 },
  round: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
