import { DEFAULT_RADIUS_KM, TOP_RATED_MIN_REVIEWS, WORK_RADIUS_KM } from '@/constants/limits';
import type { Category } from '@/types/category';
import type { Area, ChosenLocation, Point } from '@/types/place';
import type { Filters, FoundInstaller, InstallerRow, Origin, Search } from '@/types/search';
import { wallClock } from '@/utils/romanianTime';
import { foldText } from '@/utils/text';
import { answerAmong } from '../directory/ranking';
import { placeById } from '../places';
import { ANYWHERE, isInArea } from '../places/areas';
import { likeliestPlace } from '../places/around';
import { locate } from '../places/bundle';
import { countyByCode } from '../places/counties';
import { distanceKm } from '../places/distance';
import { isInactiveOn, isWorkingAt } from '../profiles/availability';
import { SAME_HOME_KM } from '../requests/doorstep';
import { servicesIn } from '../services/choice';
import { searchWork } from '../services/search';

type Asker = { origin: Point; blocked: ReadonlySet<string>; now: Date };

export const NO_FILTERS: Omit<Filters, 'radiusKm'> = {
  order: 'nearest',
  categories: [],
  area: ANYWHERE,
  workingNow: false,
  emergencies: false,
  service: undefined,
  authorisation: undefined,
};

export const DEFAULT_FILTERS: Filters = { ...NO_FILTERS, radiusKm: DEFAULT_RADIUS_KM };

const COUNTY_RADIUS_KM = 100;
const MAX_SAVED_ROWS = 150;
const SHORTEST_FRAGMENT = 4;

/** Those who come from further away are counted up to here, as an exact count would read a circle of 100 km. */
export const FURTHER_PAGE_SIZE = 20;

/** Each typed word must begin a word of the name, in any order. Written together, they may be anywhere in it. */
function nameMatcher(typed: string): (name: string) => boolean {
  const words = foldText(typed).split(' ');
  const joined = words.join('');
  if (joined === '') return () => true;
  return (name) => {
    const folded = ` ${foldText(name)}`;
    return (
      words.every((word) => folded.includes(` ${word}`)) ||
      (joined.length >= SHORTEST_FRAGMENT && folded.replaceAll(' ', '').includes(joined))
    );
  };
}

export function findSearch(filters: Filters, count: number, { origin, blocked, now }: Asker): Search {
  const { workingNow, emergencies, name = '', service, authorisation, fromFurther, ...scope } = filters;
  const clock = wallClock(now);
  const isNamed = nameMatcher(name);
  const work = name ? searchWork(name) : null;
  const isSought = (installer: InstallerRow): boolean =>
    isNamed(installer.name) ||
    Boolean(work?.categories.some((category) => installer.categories.includes(category))) ||
    Boolean(work?.authorisations.some((kind) => installer.authorisations?.includes(kind)));
  // Both switches ask who can come now, so together they mean either.
  const canCome = ({ schedule, takesEmergencies, worksOnHolidays }: InstallerRow): boolean =>
    (!workingNow && !emergencies) ||
    (emergencies && takesEmergencies) ||
    (workingNow && isWorkingAt(schedule, clock, worksOnHolidays));
  const comesFromFurther = ({ distanceKm, radiusKm }: FoundInstaller): boolean =>
    distanceKm > filters.radiusKm && distanceKm <= radiusKm;
  return {
    ...scope,
    ...(fromFurther && { radiusKm: WORK_RADIUS_KM.max, order: 'nearest', isPatient: true }),
    origin,
    count,
    accepts: (installer) =>
      !blocked.has(installer.userId) &&
      !isInactiveOn(installer, clock.day) &&
      (filters.order !== 'topRated' || installer.ratingCount >= TOP_RATED_MIN_REVIEWS) &&
      (!fromFurther || comesFromFurther(installer)) &&
      canCome(installer) &&
      (!service || Boolean(installer.services?.includes(service))) &&
      (!authorisation || Boolean(installer.authorisations?.includes(authorisation))) &&
      isSought(installer),
  };
}

/** The same filters for those who come from further away. Null for a search that is not about reaching the home. */
export function furtherFilters(filters: Filters): Filters | null {
  const applies = !filters.area.county && !filters.name && filters.radiusKm < WORK_RADIUS_KM.max;
  return applies ? { ...filters, fromFurther: true } : null;
}

/** Whether anything but the radius leaves installers out. */
export function isNarrowed({
  order,
  categories,
  area,
  workingNow,
  emergencies,
  name,
  service,
  authorisation,
}: Filters): boolean {
  return [
    order === 'topRated',
    categories.length > 0,
    area.county,
    workingNow,
    emergencies,
    name,
    service,
    authorisation,
  ].some(Boolean);
}

/** A service of another trade would leave nobody. */
export function withCategories(filters: Filters, categories: Category[]): Filters {
  return { ...filters, categories, service: servicesIn(categories).find((one) => one === filters.service) };
}

function isWholeCounty({ county, placeId }: Area): boolean {
  return county !== null && placeId === null;
}

/** A county alone widens the radius to cover it; going on to a city, or back to none, undoes that. */
export function withArea(filters: Filters, area: Area, ownRadiusKm: number): Filters {
  return { ...filters, area, radiusKm: isWholeCounty(area) ? COUNTY_RADIUS_KM : ownRadiusKm };
}

/** The origin for a fix. It stays as it is if the fix has only wandered, and a town that was chosen outlasts a short walk. */
export function originAtFix(origin: Origin | null | undefined, fix: Point): Origin {
  const km = origin ? distanceKm(origin, fix) : Infinity;
  if (origin?.isConfirmed !== undefined && km === 0) return origin;
  if (origin?.isConfirmed && km <= SAME_HOME_KM) return { ...origin, ...fix };
  return { ...locate({ ...fix, placeId: likeliestPlace(fix).id }), source: 'device', isConfirmed: false };
}

/** Where the origin moves when it lies outside a chosen area: the city's centre, or the county's seat. */
export function originFor(area: Area, origin: Origin | null): ChosenLocation | null {
  if (!area.county || (origin && isInArea(origin, area))) return null;
  const centreId = area.placeId ?? countyByCode(area.county)?.seatId;
  const centre = centreId === undefined ? undefined : placeById(centreId);
  return centre ? { placeId: centre.id, lat: centre.lat, lng: centre.lng, source: 'centre' } : null;
}

/**
 * The rows to keep on the phone: this answer, then earlier ones that it does not prove gone. They lose
 * their distances and their order, from which the household's position could be worked out.
 */
export function rowsToSave(answer: FoundInstaller[], saved: InstallerRow[], search: Search): InstallerRow[] {
  const superseded = new Set(
    [...answer, ...answerAmong([...saved, ...answer], search)].map(({ userId }) => userId),
  );
  return answer
    .map(({ distanceKm: _, ...row }) => row)
    .slice(0, MAX_SAVED_ROWS)
    .sort((a, b) => (a.userId < b.userId ? -1 : 1))
    .concat(saved.filter(({ userId }) => !superseded.has(userId)))
    .slice(0, MAX_SAVED_ROWS);
}
