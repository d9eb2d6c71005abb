import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { isOnline } from '@/lib/server/connection';
import { Refusal } from '@/lib/server/errors';
import { showError } from '@/lib/ui/toast';

export type Action<Input> = {
  /** Resolves to whether it succeeded; a failure has been shown already. */
  run(input: Input): Promise<boolean>;
  isRunning: boolean;
};

/** Something that changes data on the server: refused offline, never run twice at once, its failure shown. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): Action<Input> {
  const isBusy = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      if (!isOnline()) throw new Refusal('offline');
      await perform(input);
    },
  });

  const run = async (input: Input): Promise<boolean> => {
    // A second tap can arrive before the button is drawn as busy.
    if (isBusy.current) return false;
    isBusy.current = true;
    try {
      await mutateAsync(input);
      return true;
    } catch (error) {
      onError(error);
      return false;
    } finally {
      isBusy.current = false;
    }
  };

  return { run, isRunning: isPending };
}
