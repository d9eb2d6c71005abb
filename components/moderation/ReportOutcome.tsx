import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ModerationNotice } from '@/types/moderation';
import { Card } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { NoticeHeading } from './NoticeHeading';

type ReportOutcomeProps = Pick<ModerationNotice, 'action' | 'kind' | 'createdAt'> & {
  report: NonNullable<ModerationNotice['report']>;
};

/** Tells a reporter what came of their report. */
export function ReportOutcome({ action, kind, createdAt, report }: ReportOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outcome = action === 'hide' || action === 'remove' ? 'outcome.upheld' : 'outcome.dismissed';
  const words = action === 'unknown' ? 'notice.taken.unknown' : outcome;
  const what = `${t(`moderation.kinds.${kind}`)} · ${t(`moderation.reasons.${report.reason}.name`)}`;

  return (
    <Card>
      <NoticeHeading
        action={action}
        title={t(`moderation.${words}.title`)}
        effect={t(`moderation.${words}.effect`)}
        createdAt={createdAt}
      />
      <Facts
        facts={[
          { label: t('moderation.outcome.reported'), value: what },
          { label: t('moderation.outcome.on'), value: format.moment(report.createdAt) },
        ]}
      />
    </Card>
  );
}
