import { sortBy, uniqBy } from 'es-toolkit';
import type { Place, PlaceMatch, Point } from '@/types/place';
import { foldText } from '@/utils/text';
import { villageName } from './address';
import type { SearchablePlace } from './bundle';
import { exactKm } from './distance';
import { keyMatcher, looseKeyMatcher, namesWhole, searchKeysOf, type Matcher } from './keys';
import { readingsOf, type Reading } from './query';
import { rank } from './rank';
import { townKey, townName } from './towns';

/** `isWhole`: no name in the text is only begun. `isPlaced`: the text names its commune or county too. */
type Found = PlaceMatch & { isWhole: boolean; isPlaced: boolean };

/** Where the person is thought to be. The county's places come first, and namesakes go by distance. */
type Whereabouts = { county?: string | null; near?: Point | null };

/** A village further off than this may only share its name with the one that is meant. */
const NEIGHBOURHOOD_KM = 30;

const wholeMatcher: Matcher = (text) => (keys) => Number(namesWhole(text, keys));

/** For each town of this name, the place that stands for it. */
function townsNamed(text: string, county: string | undefined, matcher: Matcher): SearchablePlace[] {
  const weigh = matcher(text);
  const towns = rank(text, matcher, county).filter(
    ({ commune }) => !commune || weigh(searchKeysOf([commune])) > 0,
  );
  const whole = towns.filter((town) => namesWhole(text, searchKeysOf([townName(town)])));
  return whole.length > 0 ? whole : towns;
}

function find(
  { name, written, town, county, isVillage }: Reading,
  matcher: Matcher,
  within?: string,
): Found[] {
  const scope = county ?? within;
  if (town === '') {
    const isPlaced = scope !== undefined;
    return rank(name, matcher, scope).map((place) => ({
      place,
      isWhole: namesWhole(name, place.keys),
      isPlaced,
    }));
  }
  const towns = townsNamed(town, scope, matcher);
  // People also call a village "comuna".
  if (name === '' && towns.length === 0)
    return find({ name: town, written, town: '', county }, matcher, within);

  const named = name === '' || towns.length === 0 ? [] : rank(name, keyMatcher, scope);
  const found = towns.flatMap((seat): Found[] => {
    const isWhole = namesWhole(town, seat.keys);
    if (name === '') return [{ place: seat, isWhole, isPlaced: true }];
    const own = named.filter((place) => place.county === seat.county && townKey(place) === townKey(seat));
    const bundled = own.find(({ name: its }) => namesWhole(name, searchKeysOf([its])));
    if (bundled) return [{ place: bundled, isWhole, isPlaced: true }];
    return [
      // In a city, an unknown name is more often a quarter or a street.
      ...(seat.isUrban && !isVillage ? [{ place: seat, isWhole, isPlaced: true }] : []),
      { place: seat, village: villageName(written), isWhole: isWhole && own.length === 0, isPlaced: true },
      ...own.map((place) => ({ place, isWhole: false, isPlaced: true })),
    ];
  });
  // Of communes that share a name, one that is known to have such a village comes first.
  return sortBy(found, [({ village, isWhole }): number => Number(village !== undefined || !isWhole)]);
}

/** "Valea" or "Gura" begins many names, so what follows it is the rest of one, and no commune. */
function beginsNames({ name }: Reading): boolean {
  return rank(name, (text) => (keys) => Number(keys.includes(`|${text} `)), undefined).length > 1;
}

function findTyped({ readings, guesses }: ReturnType<typeof readingsOf>, within?: string): Found[] {
  const distinct = uniqBy(readings, ({ name, town, county }) => [name, town, county].join());
  for (const matcher of [keyMatcher, looseKeyMatcher]) {
    for (const reading of distinct) {
      const found = find(reading, matcher, within);
      if (found.length > 0) return found;
    }
  }
  for (const guess of guesses) {
    const found = find(guess, wholeMatcher, within);
    if (found.length > 0 && !beginsNames(guess)) return found.map((one) => ({ ...one, isWhole: false }));
  }
  return [];
}

/** Localities for a name or an address as people type it. A village that is not bundled gives its commune. */
export function searchPlaces(text: string, county?: string): Place[] {
  return [...new Set(findTyped(readingsOf(text), county).map(({ place }) => place))];
}

function namesakesByDistance(found: Found[], near: Point): Found[] {
  const names = found.map(({ place, village }) =>
    foldText(village ? `${village} ${townName(place)}` : place.name),
  );
  return found
    .map((one, index) => ({ one, first: names.indexOf(names[index] ?? ''), km: exactKm(near, one.place) }))
    .sort((a, b) => a.first - b.first || a.km - b.km)
    .map(({ one }) => one);
}

/** What to offer for typed text, and the one match, if any, that can be taken without showing the rest. */
export function matchPlaces(
  text: string,
  { county, near }: Whereabouts = {},
): { matches: PlaceMatch[]; sure?: PlaceMatch } {
  const typed = readingsOf(text);
  const anywhere = findTyped(typed);
  const cities = typed.city ? find(typed.city, wholeMatcher).filter(({ place }) => place.isUrban) : [];
  const matches = uniqBy(
    [
      ...cities,
      ...(county ? findTyped(typed, county) : []),
      ...(near ? namesakesByDistance(anywhere, near) : anywhere),
    ],
    ({ place, village }) => `${place.id} ${village}`,
  );
  const [only, rival] = matches.filter(({ isWhole }) => isWhole);
  if (!only || rival || typed.isDoubtful) return { matches };
  const { place, isPlaced } = only;
  const isTown =
    place.isUrban && place.commune === null && !typed.readings.some(({ isVillage }) => isVillage);
  return {
    matches,
    sure: isPlaced || isTown || (near && exactKm(near, place) <= NEIGHBOURHOOD_KM) ? only : undefined,
  };
}
