import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isInactiveOn } from '@/domain/profiles/availability';
import { isOnline } from '@/lib/server/connection';
import { dial } from '@/lib/device/dialler';
import { Refusal } from '@/lib/server/errors';
import { showError } from '@/lib/ui/toast';
import type { InactiveRange, InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { withinTime } from '@/utils/timeout';
import { savedFavourite } from '../favourites/useFavourites';
import { installerQuery } from './useInstaller';

/** How long a fresh number is worth waiting for when a saved one is at hand. */
const PATIENCE_MS = 1500;

/** Call from a row, which holds no number: it comes from the profile, saved or fetched, or from a favourite. */
export function useCallInstaller(installerId: string): { call(): void; isCalling: boolean } {
  const queryClient = useQueryClient();
  const query = installerQuery(installerId);

  const findProfile = async (): Promise<(InactiveRange & { phone: string }) | null> => {
    const saved =
      savedFavourite(queryClient, installerId)?.installer ??
      queryClient.getQueryData<InstallerProfile | null>(query.queryKey);
    if (!isOnline()) {
      if (saved === undefined) throw new Refusal('number_not_saved');
      return saved ?? null;
    }
    const fresh = queryClient.fetchQuery(query);
    return saved ? withinTime(fresh, PATIENCE_MS).catch(() => saved) : fresh;
  };

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const profile = await findProfile();
      if (!profile || isInactiveOn(profile, wallClock(new Date()).day))
        throw new Refusal('installer_unavailable');
      dial(profile.phone);
    },
    onError: showError,
  });

  return { call: () => mutate(), isCalling: isPending };
}
