import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRACK_RECORD } from '@/constants/figures';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { useWaitText } from '@/hooks/figures/useWaitText';
import type { InstallerProfile } from '@/types/installer';
import { Card } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';

export function TrackRecordCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const waitText = useWaitText();
  const { answerMinutes = null, keptPercent = null } = profile.trackRecord ?? {};
  const { least, latest } = TRACK_RECORD;
  return (
    <Card title={t('figures.record.title')}>
      <Facts
        facts={[
          {
            label: t('figures.record.answer'),
            value:
              answerMinutes === null ? t('figures.record.answerLater', { least }) : waitText(answerMinutes),
          },
          {
            label: t('figures.record.kept'),
            value: keptPercent === null ? t('figures.record.keptLater', { least }) : `${keptPercent}%`,
          },
        ]}
      />
      <Text variant="meta">{t('figures.record.rules', { latest, repeats: REPEAT_LIMIT.count })}</Text>
    </Card>
  );
}
