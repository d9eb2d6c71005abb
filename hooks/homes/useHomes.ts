import { skipToken, useQuery } from '@tanstack/react-query';
import { isEqual, sortBy } from 'es-toolkit';
import { limit, query, where } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';
import { MAX_HOMES } from '@/constants/homes';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import type { Home } from '@/types/home';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';
import { useRemembered } from '../storage/useRemembered';

function useSavedHomes(): ReturnType<typeof useRemembered<Home[]>> {
  return useRemembered<Home[]>({ name: 'homes', secure: true });
}

const HOMES_KEY = ['homes'];

/** Follows the household's homes. They hold addresses, so their copy on the phone is in the secure store. */
export function useLiveHomes(): Loadable<Home[]> {
  const own = where('householdId', '==', useAccount().id);
  const live = useLive({
    queryKey: HOMES_KEY,
    watch: watchList(query(table('homes'), own, limit(MAX_HOMES))),
  });
  return { ...live, data: useHomes() };
}

export function useKeepHomes(): void {
  const [saved, save] = useSavedHomes();
  const homes = useLiveHomes().data;
  useEffect(() => {
    if (homes && saved !== undefined && !isEqual(homes, saved)) save(homes);
  }, [homes, saved, save]);
}

/** All that the phone knows of them, oldest first, with no listener of its own. */
export function useHomes(): Home[] | undefined {
  const { data: live } = useQuery<Home[]>({ queryKey: HOMES_KEY, queryFn: skipToken });
  const [saved] = useSavedHomes();
  return useMemo(() => (live ? sortBy(live, ['createdAt']) : (saved ?? undefined)), [live, saved]);
}

/** The same once the phone has been read: a form must not wait for a signal to learn that there are none. */
export function useHomesAtHand(): Home[] | undefined {
  const [saved] = useSavedHomes();
  return useHomes() ?? (saved === null ? [] : undefined);
}

export function useKnownHome(id: string | null | undefined): Home | undefined {
  return useHomes()?.find((home) => home.id === id);
}

/** Null once it has been deleted. */
export function useHome(id: string | undefined): Loadable<Home | null> {
  const homes = useLiveHomes();
  return { ...homes, data: homes.data && (homes.data.find((home) => home.id === id) ?? null) };
}
