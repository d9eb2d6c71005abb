import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/lib/server/callServer';
import { haptics } from '@/lib/device/haptics';
import { showToast } from '@/lib/ui/toast';
import type { Application, ApplicationInput } from '@/types/application';
import { useDecision, type Decision } from '../forms/useDecision';
import { markJobApplied } from '../jobs/useJobs';
import { useRemembered } from '../storage/useRemembered';
import { useSeemsFree } from '../visits/useDiary';

type Applying = {
  lastMessage: string;
  send(input: ApplicationInput): Promise<void>;
  edit(input: ApplicationInput): Promise<void>;
};

export function useApplying(): Applying {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [lastMessage, rememberMessage] = useRemembered<string>('lastApplicationMessage');

  const seemsFree = useSeemsFree();
  const guarded = (input: ApplicationInput): ApplicationInput => ({
    ...input,
    onlyIfFree: seemsFree(input.requestId, input.proposedAt),
  });
  const finish = ({ requestId, message }: ApplicationInput, outcome: 'sent' | 'saved'): void => {
    rememberMessage(message);
    markJobApplied(queryClient, requestId, true);
    haptics.success();
    showToast(t(`jobs.apply.${outcome}`));
  };

  return {
    lastMessage: lastMessage ?? '',
    send: (input) => callServer('applyToRequest', guarded(input)).then(() => finish(input, 'sent')),
    edit: (input) => callServer('editApplication', guarded(input)).then(() => finish(input, 'saved')),
  };
}

export function useWithdraw({ id, requestId }: Application): Decision {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useDecision(
    {
      title: t('jobs.withdraw.title'),
      message: t('jobs.withdraw.message'),
      confirmLabel: t('jobs.withdraw.confirm'),
      cancelLabel: t('jobs.withdraw.keep'),
      destructive: true,
    },
    () =>
      callServer('withdrawApplication', { applicationId: id }).then(() =>
        markJobApplied(queryClient, requestId, false),
      ),
    t('jobs.withdraw.done'),
  );
}
