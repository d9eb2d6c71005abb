import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { reasonForReader } from '@/domain/moderation/reasons';
import { Appeal } from './Appeal';

export function HiddenProfileNotice({ reason }: { reason: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Notice
        tone="warning"
        icon="eye-off"
        title={t('moderation.notice.taken.profile.title')}
        message={t('moderation.notice.taken.profile.effect')}
      />
      {reason !== null && (
        <Facts facts={[{ label: t('moderation.reason'), value: reasonForReader(reason, t) }]} />
      )}
      <Appeal />
    </Card>
  );
}
