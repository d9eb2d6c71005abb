import { useMemo, useState } from 'react';
import { DEFAULT_RADIUS_KM } from '@/constants/limits';
import { DEFAULT_FILTERS, NO_FILTERS, originFor } from '@/domain/find/search';
import { locate } from '@/domain/places';
import { ANYWHERE, isInArea } from '@/domain/places/areas';
import type { Slot } from '@/lib/storage/remembered';
import type { Category } from '@/types/category';
import type { Filters, Origin } from '@/types/search';
import { useOrigin, type OriginState } from '../places/useOrigin';
import { useRemembered } from '../storage/useRemembered';

export type FindChoices = OriginState & {
  /** Where the household is. It is the origin too, unless a chosen area lies elsewhere. */
  home: Origin | null | undefined;
  filters: Filters;
  ownRadiusKm: number;
  setFilters(filters: Filters): void;
};

export const FIND_RADIUS: Slot = { name: 'findRadius' };
export const FIND_TRADES: Slot = { name: 'findTrades' };

export function withRemembered(
  passing: Filters,
  radiusKm?: number | null,
  trades?: Category[] | null,
): Filters {
  return {
    ...passing,
    categories: trades ?? NO_FILTERS.categories,
    radiusKm: passing.area.county ? passing.radiusKm : (radiusKm ?? DEFAULT_RADIUS_KM),
  };
}

/**
 * Find's origin and filters, which never contradict each other. The place, the radius and the trades are
 * remembered. An area moves the origin and changes the radius only for as long as it is chosen.
 */
export function useFindChoices(): FindChoices {
  const { origin: home, failure, moveTo } = useOrigin();
  const [radiusKm, rememberRadius] = useRemembered<number>(FIND_RADIUS);
  const [trades, rememberTrades] = useRemembered<Category[]>(FIND_TRADES);
  const [passing, setPassing] = useState<Filters>(DEFAULT_FILTERS);
  const ownRadiusKm = radiusKm ?? DEFAULT_RADIUS_KM;

  const filters = useMemo(() => withRemembered(passing, ownRadiusKm, trades), [passing, ownRadiusKm, trades]);
  const origin = useMemo(() => {
    const centre = home && originFor(passing.area, home);
    return centre ? { ...centre, ...locate(centre) } : home;
  }, [passing.area, home]);

  return {
    origin: radiusKm === undefined || trades === undefined ? undefined : origin,
    home,
    failure,
    filters,
    ownRadiusKm,
    moveTo: (location) => {
      moveTo(location);
      if (!isInArea(locate(location), filters.area)) setPassing({ ...passing, area: ANYWHERE });
    },
    setFilters: (next) => {
      if (!next.area.county && next.radiusKm !== ownRadiusKm) rememberRadius(next.radiusKm);
      if (next.categories !== filters.categories) rememberTrades(next.categories);
      setPassing(next);
    },
  };
}
