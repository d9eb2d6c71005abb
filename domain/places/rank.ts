import { chunk } from 'es-toolkit';
import { allPlaces, placesInCounty, sizeOf, type SearchablePlace } from './bundle';
import { wordStartOf, type Matcher } from './keys';

/** Places with their keys joined, so that one look rules them all out. */
type Block = { places: SearchablePlace[]; keys: string };

const BLOCK_SIZE = 64;

/** More than the commonest name has bearers. */
const MAX_RESULTS = 30;

const knownBlocks = new Map<string, Block[]>();

function blocksOf(initial: string, county: string | undefined): Block[] {
  const known = knownBlocks.get(initial + county);
  if (known) return known;
  const wordStart = wordStartOf(initial);
  const candidates = (county ? placesInCounty(county) : allPlaces()).filter(({ keys }) =>
    wordStart.test(keys),
  );
  const blocks = chunk(candidates, BLOCK_SIZE).map((places) => ({
    places,
    keys: places.map(({ keys }) => keys).join(''),
  }));
  knownBlocks.set(initial + county, blocks);
  return blocks;
}

/** The places whose keys weigh anything, the closest match and largest place first. */
export function rank(text: string, matcher: Matcher, county: string | undefined): SearchablePlace[] {
  const weigh = matcher(text);
  let best: { place: SearchablePlace; score: number }[] = [];
  let scoreToBeat = 0;
  for (const { places, keys } of blocksOf(text.charAt(0), county)) {
    if (weigh(keys) === 0) continue;
    places.forEach((place) => {
      const weight = weigh(place.keys);
      const score = weight && weight * sizeOf(place);
      if (score > scoreToBeat) best.push({ place, score });
    });
    best = best.sort((a, b) => b.score - a.score).slice(0, MAX_RESULTS);
    scoreToBeat = best[MAX_RESULTS - 1]?.score ?? 0;
  }
  return best.map(({ place }) => place);
}
