import { MATCHED_INSTALLERS, WORK_RADIUS_KM } from '@/constants/limits';
import type { Category } from '@/types/category';
import type { Point } from '@/types/place';
import type { RequestContent } from '@/types/request';
import type { Search } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { ANYWHERE } from '../places/areas';
import { distanceKm } from '../places/distance';
import { isInactiveOn } from '../profiles/availability';

/** A pin corrected by less than this still calls for the same installers. */
const SAME_PLACE_KM = 2;

/** Whether an edit sends a request to other installers. */
export function isRedirect(before: RequestContent, after: RequestContent): boolean {
  return (
    before.category !== after.category ||
    before.targetInstallerId !== after.targetInstallerId ||
    before.placeId !== after.placeId ||
    distanceKm(before, after) > SAME_PLACE_KM
  );
}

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
