import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRACK_RECORD } from '@/constants/figures';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { trackRecordText } from '@/domain/profiles/words';
import type { InstallerProfile } from '@/types/installer';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';

export function TrackRecordCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const { answers, kept } = trackRecordText(profile, t);
  const { least, latest } = TRACK_RECORD;
  return (
    <Card gap="sm" title={t('figures.record.title')}>
      <IconLine
        icon="clock"
        accent={answers !== null}
        text={answers ?? t('figures.record.answerLater', { least })}
      />
      <IconLine
        icon="check-circle"
        accent={kept !== null}
        text={kept ?? t('figures.record.keptLater', { least })}
      />
      <Text variant="meta">{t('figures.record.rules', { latest, repeats: REPEAT_LIMIT.count })}</Text>
    </Card>
  );
}
