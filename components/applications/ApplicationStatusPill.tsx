import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { applicationGroup, type ApplicationGroup } from '@/domain/lifecycle/view';
import { useNow } from '@/hooks/ui/useNow';
import type { Application } from '@/types/application';
import { Pill } from '../ui/Pill';

/** In the order that My Applications groups them. */
export const APPLICATION_TONES: Record<ApplicationGroup, Tone> = {
  pending: 'warning',
  accepted: 'success',
  called_off: 'danger',
  rejected: 'danger',
  withdrawn: 'neutral',
  unknown: 'neutral',
};

export function ApplicationStatusPill({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const group = applicationGroup(application, useNow());
  return <Pill tone={APPLICATION_TONES[group]} label={t(`jobs.application.status.${group}`)} />;
}
