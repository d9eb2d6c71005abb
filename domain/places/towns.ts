import type { Place } from '@/types/place';
import { foldText } from '@/utils/text';

// A town here is whatever has one town hall: a city, a town or a commune, with its villages.

export function townName({ commune, name }: Place): string {
  return commune ?? name;
}

/** The same for all the places of one town, and for no other. */
export function townKey(place: Place): string {
  return `${place.county} ${foldText(townName(place))}`;
}

/** As an address writes it, in either language: `sat Vișan, com. Bârnova`. */
export function villageUnder(place: Place, village: string): string {
  return `sat ${village}, ${place.isUrban ? 'oraș' : 'com.'} ${townName(place)}`;
}
