import { useMemo, useState } from 'react';
import { DEFAULT_RADIUS_KM } from '@/constants/limits';
import { ANYWHERE, isInArea } from '@/domain/places/areas';
import { NO_FILTERS, originFor } from '@/domain/find/search';
import { locate } from '@/domain/places';
import type { Filters } from '@/types/search';
import { useOrigin, type OriginState } from '../places/useOrigin';
import { useRemembered } from '../storage/useRemembered';

export type FindChoices = OriginState & { filters: Filters; setFilters(filters: Filters): void };

/** Find's origin and filters, which never contradict each other. The origin and the radius are remembered. */
export function useFindChoices(): FindChoices {
  const { origin, failure, moveTo } = useOrigin();
  const [radiusKm, rememberRadius] = useRemembered<number>('findRadius');
  const [others, setOthers] = useState(NO_FILTERS);
  const filters = useMemo(() => ({ ...others, radiusKm: radiusKm ?? DEFAULT_RADIUS_KM }), [others, radiusKm]);

  return {
    origin: radiusKm === undefined ? undefined : origin,
    failure,
    filters,
    moveTo: (location) => {
      moveTo(location);
      if (!isInArea(locate(location), filters.area)) setOthers({ ...others, area: ANYWHERE });
    },
    setFilters: (next) => {
      const centre = next.area === filters.area ? null : originFor(next.area, origin ?? null);
      if (centre) moveTo(centre);
      if (next.radiusKm !== filters.radiusKm) rememberRadius(next.radiusKm);
      setOthers(next);
    },
  };
}
