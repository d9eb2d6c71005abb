import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts } from '@/components/ui/Facts';
import { useEstimateText } from '@/hooks/applications/useEstimateText';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Application } from '@/types/application';

type TimeAndEstimateProps = { application: Application; timeLabel?: string };

export function TimeAndEstimate({ application, timeLabel }: TimeAndEstimateProps): ReactElement {
  const { proposedAt, estimate } = application;
  const { t } = useTranslation();
  const format = useFormat();
  const estimateText = useEstimateText();
  const label = timeLabel ?? t('jobs.application.time');
  return (
    <Facts
      facts={[
        { label, value: format.moment(proposedAt) },
        { label: t('jobs.estimate.label'), value: estimateText(estimate) },
      ]}
    />
  );
}
