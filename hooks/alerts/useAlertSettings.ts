import { useQuery } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { useState } from 'react';
import { bestEffort } from '@/lib/alerts/bestEffort';
import { tray } from '@/lib/alerts/tray';
import type { AlertPermission } from '@/lib/alerts/trayTypes';
import { table } from '@/lib/server/collections';
import { writeNow } from '@/lib/server/documents';
import type { AlertPreferences } from '@/types/alert';
import { useAccount } from '../accounts/useAccount';
import { useAction } from '../forms/useAction';

type Preference = { isOn: boolean; isSaving: boolean; choose(isOn: boolean): Promise<boolean> };

export function useAlertPermission(): { permission: AlertPermission | undefined; ask(): Promise<void> } {
  const { data, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => tray.permission(),
    networkMode: 'always',
    // It may have been changed in the device's settings.
    refetchOnWindowFocus: 'always',
  });
  return {
    permission: data,
    ask: async () => {
      await bestEffort(tray.askPermission());
      await refetch();
    },
  };
}

/** A choice shows at once, and goes back if it cannot be saved. Each is saved by itself, so none waits for another. */
export function useAlertPreference(name: keyof AlertPreferences): Preference {
  const { id, alerts } = useAccount();
  const [chosen, setChosen] = useState<boolean>();
  const { run, isRunning } = useAction(async (isOn: boolean) => {
    setChosen(isOn);
    try {
      await writeNow((transaction) => transaction.update(doc(table('users'), id), `alerts.${name}`, isOn));
    } catch (error) {
      setChosen(undefined);
      throw error;
    }
  });
  // Once the account has caught up, it speaks for itself again.
  if (chosen === alerts[name] && !isRunning) setChosen(undefined);
  return { isOn: chosen ?? alerts[name], isSaving: isRunning, choose: run };
}
