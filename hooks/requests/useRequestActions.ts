import { useTranslation } from 'react-i18next';
import { termsOf } from '@/domain/applications/schema';
import { timeProblemOf } from '@/domain/lifecycle/applicationRules';
import { hasFailed, type Job } from '@/domain/lifecycle/state';
import { callServer } from '@/lib/server/callServer';
import type { Application } from '@/types/application';
import { usePriceLine } from '../applications/useEstimateText';
import { useDecision, type Decision } from '../forms/useDecision';
import { useFormat } from '../ui/useFormat';
import { useNow } from '../ui/useNow';

export function useCancelRequest({ request: { id }, application }: Job): Decision {
  const { t } = useTranslation();
  const effect = application ? (hasFailed(application) ? 'failed' : 'assigned') : 'open';
  return useDecision(
    {
      title: t('requests.cancel.title'),
      message: t(`requests.cancel.${effect}`),
      confirmLabel: t('requests.cancel.confirm'),
      cancelLabel: t('requests.cancel.keep'),
      destructive: true,
    },
    () => callServer('cancelRequest', { requestId: id }),
    t('requests.cancel.done'),
  );
}

export function useCompleteRequest({ request: { id }, application }: Job, cameAfterAll: boolean): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t(
        application && hasFailed(application) && !cameAfterAll
          ? 'requests.complete.afterFailure'
          : 'requests.complete.title',
      ),
      message: t('requests.complete.message'),
      confirmLabel: t('requests.complete.confirm'),
      cancelLabel: t('requests.complete.notYet'),
    },
    () => callServer('completeRequest', { requestId: id, cameAfterAll }),
    t('requests.complete.done'),
  );
}

export function useAcceptApplication(application: Application): Decision {
  const { t } = useTranslation();
  const format = useFormat();
  const priceLine = usePriceLine();
  const problem = timeProblemOf(application, useNow());
  return useDecision(
    {
      title: t('requests.applications.acceptTitle'),
      message: [
        problem
          ? t(`requests.applications.timeProblems.${problem}`)
          : `${format.moment(application.proposedAt)} · ${priceLine(application)}`,
        t('requests.applications.acceptMessage', { name: application.installer.name }),
      ].join('\n\n'),
      confirmLabel: t('requests.applications.acceptConfirm'),
    },
    () => callServer('acceptApplication', { applicationId: application.id, termsSeen: termsOf(application) }),
    t('requests.applications.accepted'),
  );
}
