import { useQueries, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { doc, orderBy, query, serverTimestamp, where, type DocumentReference } from 'firebase/firestore';
import { useState } from 'react';
import { installerCopyOf } from '@/domain/favourites/lists';
import { table } from '@/lib/server/collections';
import { watchDocument, writeNow } from '@/lib/server/documents';
import type { Pages } from '@/lib/server/watchPages';
import type { Favourite, FavouriteInstaller } from '@/types/favourite';
import type { Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useAction } from '../forms/useAction';
import { installerQuery } from '../installers/useInstaller';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';

const FAVOURITES = ['favourites'];
const FAVOURITES_PAGE = 50;

function useFavouriteRef(installerId: string): DocumentReference<Favourite> {
  return doc(table('favourites'), `${useAccount().id}_${installerId}`);
}

/** Newest first. They stay on the phone with their numbers, so that they can be called offline. */
export function useStoredFavourites(): Paged<Favourite> {
  return useLivePages({
    queryKey: FAVOURITES,
    rows: query(
      table('favourites'),
      where('householdId', '==', useAccount().id),
      orderBy('createdAt', 'desc'),
    ),
    pageSize: FAVOURITES_PAGE,
    saved: true,
  });
}

export function savedFavourite(queryClient: QueryClient, installerId: string): Favourite | undefined {
  return queryClient
    .getQueryData<Pages<Favourite>>(FAVOURITES)
    ?.rows.find((favourite) => favourite.installerId === installerId);
}

export function useFavourites(): Paged<FavouriteInstaller> {
  const favourites = useStoredFavourites();
  // Until the server's copy arrives, the profile on which the heart was just tapped stands in.
  const waiting = (favourites.data ?? []).filter(({ installer }) => installer === undefined);
  const profiles = useQueries({ queries: waiting.map(({ installerId }) => installerQuery(installerId)) });
  const known = favourites.data?.flatMap((favourite) => {
    const profile = profiles[waiting.indexOf(favourite)]?.data;
    const installer = profile === undefined ? favourite.installer : installerCopyOf(profile);
    return installer === undefined ? [] : { ...favourite, installer };
  });

  return {
    ...favourites,
    data: waiting.length > 0 && known?.length === 0 ? undefined : known,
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
