import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { RADII_KM } from '@/constants/limits';
import { searchDirectory } from '@/domain/directory/search';
import { findSearch, rowsToSave } from '@/domain/find/search';
import { answerAmong, ORDERS } from '@/domain/directory/ranking';
import { DIRECTORY_FRESH_MS } from '@/lib/directory/cachedReader';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { SAVED } from '@/lib/storage/savedLists';
import type { Paged } from '@/types/loadable';
import type { Point } from '@/types/place';
import type { Filters, FoundInstaller, InstallerRow } from '@/types/search';
import { useAccount } from '../accounts/useAccount';
import { useBlockedIds } from '../moderation/useBlocks';
import { useProfilesReady } from '../installers/useInstaller';
import { useNow } from '../ui/useNow';

// A search's own key holds its origin, so it is never saved; the rows of recent searches are.
const SAVED_ROWS = ['installerRows'];

const NUMBERS_KEPT_READY = 3;

/** So that the nearest can be called offline. */
function useNumbersReady(found: FoundInstaller[] = []): void {
  const nearest = [...found].sort(ORDERS.nearest).slice(0, NUMBERS_KEPT_READY);
  useProfilesReady(nearest.map(({ userId }) => userId));
}

/** Until the server answers, and while offline, the same search runs over the saved rows. */
export function useInstallerSearch(
  origin: Point | null,
  filters: Filters,
  pageSize: number,
): Paged<FoundInstaller> {
  const directory = directoryOf(useAccount().id);
  const queryClient = useQueryClient();
  const blocked = useBlockedIds();
  const now = useNow();
  const { data: savedRows } = useQuery<InstallerRow[]>({
    ...SAVED,
    queryKey: SAVED_ROWS,
    queryFn: skipToken,
  });

  const findFirst = async (count: number, from: Point): Promise<FoundInstaller[]> => {
    const search = findSearch(filters, count, { origin: from, blocked, now: new Date() });
    const answer = await searchDirectory(directory, search);
    queryClient.setQueryData<InstallerRow[]>(SAVED_ROWS, (saved = []) => rowsToSave(answer, saved, search));
    return answer;
  };

  // Each page is the whole list, a little longer, so no row is doubled or skipped when ranks change.
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['installerSearch', origin?.lat, origin?.lng, filters, pageSize, [...blocked]],
    queryFn: origin ? ({ pageParam }): Promise<FoundInstaller[]> => findFirst(pageParam, origin) : skipToken,
    initialPageParam: pageSize,
    getNextPageParam: (found, _, count) => (found.length < count ? null : count + pageSize),
    maxPages: 1,
    staleTime: DIRECTORY_FRESH_MS,
    enabled: useIsFocused(),
  });
  const found = data?.pages[0];
  useNumbersReady(found);

  const foundInSaved = useMemo(() => {
    if (found || !origin || !savedRows) return undefined;
    const rows = answerAmong(savedRows, findSearch(filters, Infinity, { origin, blocked, now }));
    return rows.length > 0 ? rows : undefined;
  }, [found, origin, savedRows, filters, blocked, now]);

  return {
    data: found ?? foundInSaved,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch: () => {
      directory.forget();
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
      const search = findSearch(filters, 1, { origin, blocked, now: new Date() });
      const widest = { ...search, order: 'nearest', radiusKm: Math.max(...RADII_KM) } as const;
      const [nearest] = await searchDirectory(directory, widest);
      return RADII_KM.find((km) => nearest && km > filters.radiusKm && km >= nearest.distanceKm) ?? null;
    },
    enabled: useIsFocused(),
  });
}
