import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isInactiveOn } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { InactiveRange } from '@/types/installer';

export function InactiveNotice({ range }: { range: InactiveRange }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = wallClock(useNow()).day;
  if (!range.inactiveUntil || !isInactiveOn(range, today)) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      title={t('jobs.inactive.title', { date: format.date(range.inactiveUntil) })}
      message={t('jobs.inactive.message')}
    >
      <Button
        small
        variant="outline"
        label={t('jobs.inactive.change')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })}
      />
    </Notice>
  );
}
