import { askToConfirm } from '@/lib/ui/confirm';
import { haptics } from '@/lib/device/haptics';
import { showToast } from '@/lib/ui/toast';
import { useAction } from './useAction';

/** Spread into the `Button` that starts it. */
export type Decision = { onPress(): Promise<void>; busy: boolean };

/** An action that cannot be undone, and so asks first. It runs as it stood when the question was asked. */
export function useDecision(
  question: Parameters<typeof askToConfirm>[0],
  perform: () => Promise<unknown>,
  doneMessage: string,
): Decision {
  const { run, isRunning } = useAction((agreed: typeof perform) => agreed());
  return {
    busy: isRunning,
    onPress: async () => {
      if (!(await askToConfirm(question)) || !(await run(perform))) return;
      haptics.success();
      showToast(doneMessage);
    },
  };
}
