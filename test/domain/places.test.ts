import fc from 'fast-check';
import { isInRomania } from '@/domain/places/border';
import { COUNTIES } from '@/domain/places/counties';
import { allPlaces, nearestPlace, placeById, searchPlaces } from '@/domain/places';
import { withoutDiacritics } from '@/utils/text';
import queries from '../fixtures/place-queries.json';

test.each(queries)('finds $typed ($why)', ({ typed, selectedCounty, first }) => {
  expect(searchPlaces(typed, selectedCounty)[0]).toMatchObject(first);
});

test.each([
  ['Sf. Gheorghe', 'Sfântu Gheorghe', 'RO-CV'],
  ['clujnapoca', 'Cluj-Napoca', 'RO-CJ'],
  ['M. Ciuc', 'Miercurea Ciuc', 'RO-HR'],
  ['Floresti PH', 'Florești', 'RO-PH'],
  ['jud. Prahova, com. Floresti', 'Florești', 'RO-PH'],
  ['sat Dezmir, com. Apahida, jud. Cluj', 'Dezmir', 'RO-CJ'],
  ['Municipiul Arad', 'Arad', 'RO-AR'],
  ['sectorul 6 bucuresti', 'Sector 6', 'RO-B'],
  ['Rimnicu Vilcea', 'Râmnicu Vâlcea', 'RO-VL'],
  ['Roman', 'Roman', 'RO-NT'],
  ['Bran', 'Bran', 'RO-BV'],
  ['timis', 'Timișoara', 'RO-TM'],
])('finds %s', (typed, name, county) => {
  expect(searchPlaces(typed)[0]).toMatchObject({ name, county });
});

test('every place is found in its county by its name in capitals without diacritics', () => {
  fc.assert(
    fc.property(fc.constantFrom(...allPlaces()), (place) => {
      expect(searchPlaces(withoutDiacritics(place.name).toUpperCase(), place.county)).toContain(place);
    }),
    { numRuns: 300 },
  );
});

test.each(['', '   ', '.*(', 'qqqq', 'a '.repeat(5000)])(
  'finds nothing for text that names no place (%#)',
  (typed) => {
    expect(searchPlaces(typed)).toEqual([]);
  },
);

test('the bundle has every county with its seat, distinct ids and comma-below letters', () => {
  expect(COUNTIES).toHaveLength(42);
  expect(COUNTIES.filter(({ code, seatId }) => placeById(seatId)?.county !== code)).toEqual([]);
  expect(new Set(allPlaces().map(({ id }) => id)).size).toBe(allPlaces().length);
  expect(allPlaces().filter(({ name, commune }) => /[şţŞŢ]/.test(`${name}${commune}`))).toEqual([]);
});

test('the border holds every locality and none of the towns across it', () => {
  expect(allPlaces().filter((place) => !isInRomania(place))).toEqual([]);
  const ruse = { lat: 43.8487, lng: 25.9534 };
  const ungheni = { lat: 47.2108, lng: 27.8005 };
  const gyula = { lat: 46.65, lng: 21.2833 };
  expect([ruse, ungheni, gyula].filter(isInRomania)).toEqual([]);
});

test('a pin suggests its nearest locality', () => {
  expect(nearestPlace({ lat: 46.746, lng: 23.49 })).toMatchObject({ name: 'Florești', county: 'RO-CJ' });
});
