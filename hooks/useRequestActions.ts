import { useTranslation } from 'react-i18next';
import { termsOf } from '@/domain/applications/schema';
import { callServer } from '@/lib/callServer';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { useDecision, type Decision } from './useDecision';
import { useEstimateText } from './useEstimateText';
import { useFormat } from './useFormat';

export function useCancelRequest({ id, status }: ServiceRequest): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t('requests.cancel.title'),
      message: t(status === 'assigned' ? 'requests.cancel.assigned' : 'requests.cancel.open'),
      confirmLabel: t('requests.cancel.confirm'),
      cancelLabel: t('requests.cancel.keep'),
      destructive: true,
    },
    () => callServer('cancelRequest', { requestId: id }),
    t('requests.cancel.done'),
  );
}

export function useCompleteRequest({ id }: ServiceRequest): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t('requests.complete.title'),
      message: t('requests.complete.message'),
      confirmLabel: t('requests.complete.confirm'),
      cancelLabel: t('requests.complete.notYet'),
    },
    () => callServer('completeRequest', { requestId: id }),
    t('requests.complete.done'),
  );
}

export function useAcceptApplication(offer: Application): Decision {
  const { t } = useTranslation();
  const format = useFormat();
  const estimateText = useEstimateText();
  return useDecision(
    {
      title: t('requests.applications.acceptTitle'),
      message: t('requests.applications.acceptMessage', {
        name: offer.installer.name,
        time: format.moment(offer.proposedAt),
        estimate: estimateText(offer.estimate),
      }),
      confirmLabel: t('requests.applications.acceptConfirm'),
    },
    () => callServer('acceptApplication', { applicationId: offer.id, termsSeen: termsOf(offer) }),
    t('requests.applications.accepted'),
  );
}
