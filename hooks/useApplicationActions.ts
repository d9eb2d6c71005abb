import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/lib/callServer';
import { askToConfirm } from '@/lib/confirm';
import { haptics } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import type { ApplicationInput } from '@/types/application';
import { useAction, type Action } from './useAction';
import { markJobApplied } from './useJobs';
import { useRemembered } from './useRemembered';

type Offers = {
  lastMessage: string;
  send(input: ApplicationInput): Promise<void>;
  edit(input: ApplicationInput): Promise<void>;
};

const STEPS_BACK = { withdraw: 'withdrawApplication', cannotCome: 'reportCannotCome' } as const;

export function useOffers(): Offers {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [lastMessage, rememberMessage] = useRemembered<string>('lastApplicationMessage');

  const finish = ({ requestId, message }: ApplicationInput, outcome: 'sent' | 'saved'): void => {
    rememberMessage(message);
    markJobApplied(queryClient, requestId);
    haptics.success();
    showToast(t(`jobs.apply.${outcome}`));
  };

  return {
    lastMessage: lastMessage ?? '',
    send: (input) => callServer('applyToRequest', input).then(() => finish(input, 'sent')),
    edit: (input) => callServer('editApplication', input).then(() => finish(input, 'saved')),
  };
}

/** Leaves a job, by its application's id. Neither way can be undone, so both ask first. */
export function useStepBack(way: keyof typeof STEPS_BACK): Action<string> {
  const { t } = useTranslation();
  return useAction(async (applicationId: string) => {
    const isSure = await askToConfirm({
      title: t(`jobs.${way}.title`),
      message: t(`jobs.${way}.message`),
      confirmLabel: t(`jobs.${way}.confirm`),
      cancelLabel: t(`jobs.${way}.keep`),
      destructive: true,
    });
    if (!isSure) return;
    await callServer(STEPS_BACK[way], { applicationId });
    showToast(t(`jobs.${way}.done`));
  });
}
