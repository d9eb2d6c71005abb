import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { useNow } from '@/hooks/ui/useNow';
import type { ServiceRequest } from '@/types/request';

export const REQUEST_TONES: Record<ServiceRequest['status'], Tone> = {
  open: 'info',
  assigned: 'chosen',
  completed: 'success',
  cancelled: 'danger',
  expired: 'late',
  unknown: 'neutral',
};

type RequestStatusPillProps = { request: Pick<ServiceRequest, 'status' | 'windowEnd'> };

export function RequestStatusPill({ request }: RequestStatusPillProps): ReactElement {
  const { t } = useTranslation();
  const status = requestStatusAt(request, useNow());
  return <Pill tone={REQUEST_TONES[status]} label={t(`requests.status.${status}`)} />;
}
