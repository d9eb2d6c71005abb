import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { ApplicationStatus } from '@/types/application';

export const APPLICATION_TONES: Record<ApplicationStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function ApplicationStatusPill({ status }: { status: ApplicationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={APPLICATION_TONES[status]} label={t(`jobs.application.status.${status}`)} />;
}
