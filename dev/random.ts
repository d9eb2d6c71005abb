import { isInRomania } from '@/domain/places/border';
import { allPlaces } from '@/domain/places';
import type { Place, Point } from '@/types/place';
import { once } from '@/utils/once';

// Bucharest's people are counted again in its sectors.
const peopleUpTo = once(() => {
  let people = 0;
  return allPlaces()
    .filter(({ name }) => name !== 'București')
    .map((place) => ({ place, people: (people += place.population) }));
});

/** Repeatable chance, for sample data. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to 1 (mulberry32). */
  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both ends included. */
  between(min: number, max: number): number {
    return min + Math.floor(this.next() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.between(0, items.length - 1)] as T;
  }

  /** Where a person chosen at random lives. */
  place(): Place {
    const person = this.next() * (peopleUpTo().at(-1)?.people ?? 0);
    return peopleUpTo().find(({ people }) => people > person)?.place as Place;
  }

  /** A point in a place, further from its centre the larger it is. */
  pointIn(place: Place): Point & { placeId: number } {
    const spread = 0.006 + Math.sqrt(place.population) / 14_000;
    const scatter = (degrees: number): number =>
      Number((degrees + (this.next() + this.next() - 1) * spread).toFixed(5));
    const point = { lat: scatter(place.lat), lng: scatter(place.lng) };
    return isInRomania(point) ? { ...point, placeId: place.id } : this.pointIn(place);
  }
}
