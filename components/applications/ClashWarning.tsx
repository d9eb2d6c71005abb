import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { clashWith } from '@/domain/visits/suggestions';
import { useFormat } from '@/hooks/useFormat';
import type { Application } from '@/types/application';

type ClashWarningProps = { agenda: Application[]; time: Date; announced?: boolean };

export function ClashWarning({ agenda, time, announced }: ClashWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const clash = clashWith(agenda, time);
  if (!clash) return null;
  const message = [format.moment(clash.proposedAt), clash.request.title, clash.request.city].join(' · ');
  return (
    <Notice
      announced={announced}
      tone="warning"
      icon="calendar"
      title={t('jobs.apply.clash')}
      message={message}
    />
  );
}
