import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { SPACE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useFormat } from '@/hooks/ui/useFormat';
import type { InstallerProfile } from '@/types/installer';

const COUNTER_WIDTH = 90;

function Counter({ value, label }: { value: string | number; label: string }): ReactElement {
  const flexBasis = COUNTER_WIDTH * useFontScale();
  return (
    <Card style={[styles.counter, { flexBasis }]}>
      <Column accessible centred gap="none">
        <Text variant="screenTitle" color="accent">
          {value}
        </Text>
        <Text variant="meta" centred>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

/** Only those that have something to count. */
export function ProfileCounters({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { completedJobs, ratingAvg, ratingCount } = profile;
  if (ratingCount === 0 && completedJobs === 0) return null;
  return (
    <Row wrap testID="profile-counters">
      {ratingCount > 0 && <Counter value={format.decimal(ratingAvg)} label={t('profile.own.rating')} />}
      {completedJobs > 0 && <Counter value={completedJobs} label={t('profile.completedJobs')} />}
      {ratingCount > 0 && <Counter value={ratingCount} label={t('reviews.title')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, alignSelf: 'stretch', maxWidth: '100%', paddingHorizontal: SPACE.xs },
});
