import { MATCHED_INSTALLERS, WORK_RADIUS_KM } from '@/constants/limits';
import { INSTALLERS_TO_CALL } from '@/constants/requests';
import type { Category } from '@/types/category';
import type { InstallerProfile } from '@/types/installer';
import type { Point } from '@/types/place';
import type { RequestContent } from '@/types/request';
import type { Search } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { ANYWHERE } from '../places/areas';
import { distanceKm, wholeKm } from '../places/distance';
import { isInactiveOn, isWorkingAt } from '../profiles/availability';

/** A pin corrected by less than this still calls for the same installers. */
const SAME_PLACE_KM = 2;

/** Whether an edit sends a request to other installers. */
export function isRedirect(before: RequestContent, after: RequestContent): boolean {
  return (
    before.category !== after.category ||
    before.targetInstallerId !== after.targetInstallerId ||
    (after.onlyTarget && !before.onlyTarget) ||
    before.placeId !== after.placeId ||
    distanceKm(before, after) > SAME_PLACE_KM
  );
}

/** The distance that an installer is shown. A request's public point is only good to a kilometre, so tenths would mislead. */
export function roughKm(base: Point, request: Point): number {
  return wholeKm(distanceKm(base, request));
}

export function takesRequests(profile: InstallerProfile, now: Date): boolean {
  return !profile.hidden && !isInactiveOn(profile, wallClock(now).day);
}

/** Whether a request is of this installer's trade and inside their radius. */
export function covers(
  profile: InstallerProfile,
  request: Point & Pick<RequestContent, 'category'>,
): boolean {
  return (
    profile.categories.some((own) => own === request.category) &&
    distanceKm(profile, request) <= profile.radiusKm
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

/** The nearest matching installers who may answer the phone now. */
export function onCallSearch(...[request, excluded, now]: Parameters<typeof matchingSearch>): Search {
  const matching = matchingSearch(request, excluded, now);
  const clock = wallClock(now);
  return {
    ...matching,
    count: INSTALLERS_TO_CALL.count,
    accepts: (installer) =>
      matching.accepts(installer) &&
      (installer.takesEmergencies || isWorkingAt(installer.schedule, clock, installer.worksOnHolidays)),
  };
}
