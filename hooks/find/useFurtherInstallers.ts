import { useMemo } from 'react';
import { FURTHER_PAGE_SIZE, furtherFilters } from '@/domain/find/search';
import { useIsOnline } from '@/lib/server/connection';
import type { Point } from '@/types/place';
import type { Filters } from '@/types/search';
import { useInstallerSearch } from './useInstallerSearch';

export type FurtherInstallers = ReturnType<typeof useInstallerSearch>;

/**
 * Those past the radius whose own radius covers the origin. They are looked for only once the nearer ones
 * have run out, so a search in a city reads nothing for them.
 */
export function useFurtherInstallers(origin: Point, filters: Filters, hasRunOut: boolean): FurtherInstallers {
  const further = useMemo(() => furtherFilters(filters), [filters]);
  const isOnline = useIsOnline();
  return useInstallerSearch(
    further && (hasRunOut || !isOnline) ? origin : null,
    further ?? filters,
    FURTHER_PAGE_SIZE,
    'further',
  );
}
