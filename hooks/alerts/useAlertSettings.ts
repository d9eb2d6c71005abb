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

type Choice = { name: keyof AlertPreferences; isOn: boolean };
type Preferences = {
  preferences: AlertPreferences;
  isSaving: boolean;
  choose(choice: Choice): Promise<boolean>;
};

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

/** A choice shows at once, and goes back if it cannot be saved. */
export function useAlertPreferences(): Preferences {
  const { id, alerts } = useAccount();
  const [chosen, setChosen] = useState<Choice & { over: AlertPreferences }>();
  const { run, isRunning } = useAction(async ({ name, isOn }: Choice) => {
    setChosen({ name, isOn, over: alerts });
    try {
      await writeNow((transaction) => transaction.update(doc(table('users'), id), `alerts.${name}`, isOn));
    } catch (error) {
      setChosen(undefined);
      throw error;
    }
  });
  return {
    preferences: chosen?.over === alerts ? { ...alerts, [chosen.name]: chosen.isOn } : alerts,
    isSaving: isRunning,
    choose: run,
  };
}
