import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual, pick } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { RADII_KM } from '@/constants/limits';
import { answerAmong } from '@/domain/directory/ranking';
import { findSearch, NO_FILTERS } from '@/domain/find/search';
import { searchDirectory, widestSearch } from '@/domain/directory/search';
import { distanceKm } from '@/domain/places/distance';
import { DIRECTORY_FRESH_MS } from '@/lib/directory/cachedReader';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { rowsOf, SAVED_ROWS, searchAndSave, type Asked } from '@/lib/directory/savedRows';
import { serverNow } from '@/lib/server/clock';
import { useIsOnline } from '@/lib/server/connection';
import { goBeforeServer, serverAllowed } from '@/lib/server/gate';
import type { IdList } from '@/lib/storage/followList';
import type { Slot } from '@/lib/storage/remembered';
import type { Paged } from '@/types/loadable';
import type { Point } from '@/types/place';
import type { Filters, FoundInstaller } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { useAccount } from '../accounts/useAccount';
import { useBlockedIds } from '../moderation/useBlocks';
import { useCatchingUp } from '../storage/useCatchingUp';
import { useRecords } from '../storage/useRecords';
import { useRemembered } from '../storage/useRemembered';
import { useNow } from '../ui/useNow';

/** A position moves by less than this between two starts at home. */
const SAME_ORIGIN_KM = 1;

/** Working hours begin on the quarter. */
const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

type SearchName = 'find' | 'further' | 'meanwhile';

export function lastSearchOf(name: SearchName): Slot {
  return { name: `lastSearch.${name}`, secure: true };
}

/**
 * Offline, the same search runs over the saved rows. Online they stand in only for a repeat of the last search,
 * as for any other they would be a part of the answer that looked like the whole.
 */
export function useInstallerSearch(
  origin: Point | null,
  filters: Filters,
  pageSize: number,
  name: SearchName = 'find',
): Paged<FoundInstaller> & { isWhole: boolean } {
  const { id } = useAccount();
  const queryClient = useQueryClient();
  const blocked = useBlockedIds();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const now = useNow();
  const known = useRecords('installers');
  const { data: saved } = useQuery<IdList>({ queryKey: SAVED_ROWS, queryFn: skipToken });
  const [last, rememberLast] = useRemembered<Asked>(lastSearchOf(name));

  const isRepeat =
    last &&
    origin &&
    distanceKm(last.origin, origin) <= SAME_ORIGIN_KM &&
    last.pageSize >= pageSize &&
    // What was kept has lost the filters that are undefined.
    isEqual({ ...NO_FILTERS, ...last.filters }, { ...NO_FILTERS, ...filters });

  const rowsAmong = useCallback(
    (ids: string[] = []) =>
      origin ? answerAmong(rowsOf(ids, known), findSearch(filters, Infinity, { origin, blocked, now })) : [],
    [known, origin, filters, blocked, now],
  );

  const findFirst = async (count: number, from: Point, dropped: AbortSignal): Promise<string[]> => {
    const asked = { origin: pick(from, ['lat', 'lng']), filters, pageSize };
    // At a start, only Find with no saved rows to show goes before the rest.
    if (name !== 'find' || (isRepeat && rowsAmong(saved?.ids).length > 0)) await serverAllowed;
    if (dropped.aborted) return [];
    const found = await goBeforeServer(searchAndSave(queryClient, id, { ...asked, pageSize: count }));
    if (!dropped.aborted) rememberLast(asked);
    return found;
  };

  // Each page is the whole list, a little longer, so no row is doubled or skipped when ranks change.
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['installerSearch', origin?.lat, origin?.lng, filters, pageSize, [...blocked]],
    queryFn: origin
      ? ({ pageParam, signal }): Promise<string[]> => findFirst(pageParam, origin, signal)
      : skipToken,
    initialPageParam: pageSize,
    getNextPageParam: (found, _, count) => (found.length < count ? null : count + pageSize),
    maxPages: 1,
    staleTime: DIRECTORY_FRESH_MS,
    enabled: isFocused,
  });
  const foundIds = data?.pages[0];

  // Whoever has closed or gone away drops out below. Finding who has opened or come back takes a new search.
  const period = filters.workingNow ? Math.floor(now.getTime() / QUARTER_HOUR_MS) : wallClock(now).day;
  const searchAgain = useEffectEvent(() => foundIds && isFocused && refetch());
  useEffect(() => void searchAgain(), [period]);

  const ids = foundIds ?? (isRepeat || !isOnline ? saved?.ids : undefined);
  const rows = useMemo(() => rowsAmong(ids), [rowsAmong, ids]);
  const standIn = isOnline ? rows.slice(0, pageSize) : rows;
  useCatchingUp(isOnline && isFocused && !foundIds && standIn.length > 0);

  return {
    data: foundIds ? rows : standIn.length > 0 ? standIn : undefined,
    error,
    isWhole: foundIds !== undefined && !hasNextPage,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch: () => {
      directoryOf(id).forget();
      return origin && refetch();
    },
  };
}

/** For an empty result: the smallest radius that has someone. Null when none has. */
export function useWiderRadius(origin: Point, filters: Filters): UseQueryResult<number | null> {
  const directory = directoryOf(useAccount().id);
  const blocked = useBlockedIds();
  return useQuery({
    queryKey: ['widerRadius', origin.lat, origin.lng, filters, [...blocked]],
    queryFn: async () => {
      // Proving that nobody has a name would read the widest circle, so that waits to be asked for.
      if (filters.name) return RADII_KM.find((km) => km > filters.radiusKm) ?? null;
      const search = findSearch(filters, 1, { origin, blocked, now: serverNow() });
      const [nearest] = await searchDirectory(directory, widestSearch(search));
      return RADII_KM.find((km) => nearest && km > filters.radiusKm && km >= nearest.distanceKm) ?? null;
    },
    enabled: useIsFocused(),
  });
}
