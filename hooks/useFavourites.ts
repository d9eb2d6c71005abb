import { useQueries, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { doc, orderBy, query, serverTimestamp, where, type DocumentReference } from 'firebase/firestore';
import { useState } from 'react';
import { table } from '@/lib/collections';
import { watchDocument, writeNow } from '@/lib/documents';
import type { Favourite, FavouriteInstaller } from '@/types/favourite';
import type { Paged } from '@/types/loadable';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { installerQuery } from './useInstaller';
import { useLive } from './useLive';
import { useLivePages } from './useLivePages';

const FAVOURITES_PAGE = 50;
/** Each profile costs a read, and Call checks the one that it dials anyway. */
const PROFILE_STALE_MS = 10 * millisecondsInMinute;

function useFavouriteRef(installerId: string): DocumentReference<Favourite> {
  return doc(table('favourites'), `${useAccount().id}_${installerId}`);
}

/** Newest first, each with its profile, which stays on the phone so that it can be called offline. */
export function useFavourites(): Paged<FavouriteInstaller> {
  const favourites = useLivePages({
    queryKey: ['favourites'],
    rows: query(
      table('favourites'),
      where('householdId', '==', useAccount().id),
      orderBy('createdAt', 'desc'),
    ),
    pageSize: FAVOURITES_PAGE,
    saved: true,
  });
  // Got one by one: the rules let nobody list profiles, as that would hand out every phone number.
  const profiles = useQueries({
    queries: (favourites.data ?? []).map(({ installerId }) => ({
      ...installerQuery(installerId),
      staleTime: PROFILE_STALE_MS,
    })),
  });
  const known = favourites.data?.flatMap((favourite, index) => {
    const profile = profiles[index]?.data;
    return profile === undefined ? [] : { ...favourite, profile };
  });

  return {
    ...favourites,
    data: profiles.length > 0 && known?.length === 0 ? undefined : known,
    error: favourites.error ?? profiles.find(({ error }) => error)?.error,
    refetch: () => Promise.all([favourites, ...profiles].map(({ refetch }) => refetch())),
  };
}

/** The heart turns at once, and turns back if the write fails. `toggle` resolves to whether it succeeded. */
export function useHeart(installerId: string): { isFavourite: boolean; toggle(): Promise<boolean> } {
  const ref = useFavouriteRef(installerId);
  const { data: isStored = false } = useLive<boolean>({
    queryKey: heartKey(installerId),
    watch: (onData, onError) => watchDocument(ref)((favourite) => onData(favourite !== null), onError),
    saved: true,
  });
  const [isWanted, setIsWanted] = useState(false);
  const setFavourite = useSetFavourite(installerId);
  const change = useAction((wanted: boolean) => {
    setIsWanted(wanted);
    return setFavourite(wanted);
  });
  return { isFavourite: change.isRunning ? isWanted : isStored, toggle: () => change.run(!isStored) };
}

function heartKey(installerId: string): QueryKey {
  return ['isFavourite', installerId];
}

export function useSetFavourite(installerId: string): (isFavourite: boolean) => Promise<void> {
  const householdId = useAccount().id;
  const ref = useFavouriteRef(installerId);
  const queryClient = useQueryClient();
  return async (isFavourite) => {
    await writeNow(async (transaction) => {
      if (!isFavourite) transaction.delete(ref);
      // One that another device has saved keeps its list and its date.
      else if (!(await transaction.get(ref)).exists())
        transaction.set(ref, { householdId, installerId, list: null, createdAt: serverTimestamp() });
    });
    queryClient.setQueryData(heartKey(installerId), isFavourite);
  };
}

export function useMoveFavourite(installerId: string): (list: string | null) => Promise<void> {
  const ref = useFavouriteRef(installerId);
  return (list) => writeNow((transaction) => transaction.update(ref, { list }));
}
