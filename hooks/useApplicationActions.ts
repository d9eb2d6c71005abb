import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/lib/callServer';
import { haptics } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import type { ApplicationInput } from '@/types/application';
import { useDecision, type Decision } from './useDecision';
import { markJobApplied } from './useJobs';
import { useRemembered } from './useRemembered';

type Applying = {
  lastMessage: string;
  send(input: ApplicationInput): Promise<void>;
  edit(input: ApplicationInput): Promise<void>;
};

const STEPS_BACK = { withdraw: 'withdrawApplication', cannotCome: 'reportCannotCome' } as const;

export function useApplying(): Applying {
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

/** The two ways to leave a job. */
export function useStepBack(way: keyof typeof STEPS_BACK, applicationId: string): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t(`jobs.${way}.title`),
      message: t(`jobs.${way}.message`),
      confirmLabel: t(`jobs.${way}.confirm`),
      cancelLabel: t(`jobs.${way}.keep`),
      destructive: true,
    },
    () => callServer(STEPS_BACK[way], { applicationId }),
    t(`jobs.${way}.done`),
  );
}
