import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/device/haptics';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { Application, ApplicationInput, Conditions } from '@/types/application';
import { useDecision, type Decision } from '../forms/useDecision';
import { useRemembered } from '../storage/useRemembered';
import { useSeemsFree } from '../visits/useDiary';

type Applying = {
  /** Written to be sent to anyone. No other message is ever reused, as it may name a household. */
  greeting: string;
  saveGreeting(greeting: string): void;
  usualConditions: Conditions;
  send(input: ApplicationInput): Promise<void>;
  edit(input: ApplicationInput): Promise<void>;
};

export function useApplying(): Applying {
  const { t } = useTranslation();
  const [greeting, saveGreeting] = useRemembered<string>({ name: 'greeting' });
  const [usualConditions, rememberConditions] = useRemembered<Conditions>({ name: 'priceConditions' });

  const seemsFree = useSeemsFree();
  const guarded = (input: ApplicationInput): ApplicationInput => ({
    ...input,
    onlyIfFree: seemsFree(input.requestId, input.proposedAt),
  });
  const finish = ({ conditions = {} }: ApplicationInput, outcome: 'sent' | 'saved'): void => {
    rememberConditions(conditions);
    haptics.success();
    showToast(t(`jobs.apply.${outcome}`));
  };

  return {
    greeting: greeting ?? '',
    saveGreeting,
    usualConditions: usualConditions ?? {},
    send: (input) => callServer('applyToRequest', guarded(input)).then(() => finish(input, 'sent')),
    edit: (input) => callServer('editApplication', guarded(input)).then(() => finish(input, 'saved')),
  };
}

export function useWithdraw({ id }: Application): Decision {
  const { t } = useTranslation();
  return useDecision(
    {
      title: t('jobs.withdraw.title'),
      message: t('jobs.withdraw.message'),
      confirmLabel: t('jobs.withdraw.confirm'),
      cancelLabel: t('jobs.withdraw.keep'),
      destructive: true,
    },
    () => callServer('withdrawApplication', { applicationId: id }),
    t('jobs.withdraw.done'),
  );
}
