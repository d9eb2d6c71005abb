import { MATCHED_INSTALLERS, WORK_RADIUS_KM } from '@/constants/limits';
import type { Category } from '@/types/category';
import type { Point } from '@/types/place';
import type { Search } from '@/types/search';
import { ANYWHERE } from '../places/areas';
import { isInactiveOn } from '../profiles/availability';
import { wallClock } from '@/utils/romanianTime';

/** The nearest active installers of a category whose own work radius reaches the point. */
export function matchingSearch(
  request: Point & { category: Category },
  excluded: ReadonlySet<string>,
  now: Date,
): Search {
  const today = wallClock(now).day;
  return {
    origin: request,
    radiusKm: WORK_RADIUS_KM.max,
    order: 'nearest',
    count: MATCHED_INSTALLERS,
    categories: [request.category],
    area: ANYWHERE,
    accepts: (installer) =>
      installer.distanceKm <= installer.radiusKm &&
      !isInactiveOn(installer, today) &&
      !excluded.has(installer.userId),
  };
}
