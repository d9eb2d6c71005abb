import fc from 'fast-check';
import { isInRomania } from '@/domain/places/border';
import { COUNTIES, countyByCode } from '@/domain/places/counties';
import { allPlaces, matchPlaces, placeById, placesAround, searchPlaces } from '@/domain/places';
import { foldText, withoutDiacritics } from '@/utils/text';
import { exactKm } from '@/domain/places/distance';
import { townKey, townName } from '@/domain/places/towns';
import positions from '../fixtures/positions.json';
import villages from '../fixtures/villages.json';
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

test('fault: Flămânzi, like every name, is written with Romanian letters alone', () => {
  expect(allPlaces().filter(({ commune }) => commune === 'Flămânzi').length).toBeGreaterThan(0);
  expect(allPlaces().filter(({ name, commune }) => /[^ -~ăâîșțĂÂÎȘȚ]/.test(`${name}${commune}`))).toEqual([]);
});

describe('the town of a position', () => {
  test('is right first for 92.5% of people, and among three for 99%', () => {
    const ranks = positions.map((at) => placesAround(at).findIndex(({ id }) => at.placeIds.includes(id)));
    expect(ranks.filter((rank) => rank === 0).length / ranks.length).toBeGreaterThanOrEqual(0.925);
    expect(ranks.filter((rank) => rank >= 0).length / ranks.length).toBeGreaterThanOrEqual(0.99);
  });

  test.each([
    [47.17, 27.545, 'Iași'],
    [44.435, 25.985, 'București'],
    [46.752, 23.545, 'Cluj-Napoca'],
    [46.746, 23.49, 'Florești'],
  ])('fault: %d, %d is in %s', (lat, lng, name) => {
    expect(placesAround({ lat, lng })[0].name).toBe(name);
  });

  test('comes with two other towns, anywhere', () => {
    const shift = fc.double({ min: -0.05, max: 0.05, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(...allPlaces()), shift, shift, ({ lat, lng }, north, east) => {
        const around = placesAround({ lat: lat + north, lng: lng + east });
        expect([around.length, new Set(around.map(townKey)).size]).toEqual([3, 3]);
      }),
    );
  });
});

describe('a typed address', () => {
  test.each(villages)(
    '$typed leads to its commune, and keeps its village',
    ({ typed, village, placeIds }) => {
      expect(placeIds).toContain(searchPlaces(typed)[0].id);
      expect(foldText(matchPlaces(typed).sure.village)).toBe(foldText(village));
    },
  );

  test.each([
    ['sat visan com barnova', 'Visan'],
    ['com.Bîrnova,sat Vișan', 'Vișan'],
    ['Barnova, sat Vișan', 'Vișan'],
    ['VISAN BARNOVA IASI', 'Visan'],
    ['Str. Morii nr. 4, Vișan (Bârnova), jud. IS, 707041, România', 'Vișan'],
    ['sat visanu de jos com barnova', 'Visanu de Jos'],
  ])('fault: "%s" is a village of Bârnova', (typed, village) => {
    expect(matchPlaces(typed).matches).toMatchObject([{ place: { name: 'Bârnova' }, village }]);
  });

  test('of a bundled village leads to that village', () => {
    fc.assert(
      fc.property(fc.constantFrom(...allPlaces()), (place) => {
        const typed = `sat ${place.name}, com. ${townName(place)}, jud. ${countyByCode(place.county).name}`;
        const [{ place: found, village }] = matchPlaces(withoutDiacritics(typed)).matches;
        expect([found.name, townKey(found), village]).toEqual([place.name, townKey(place), undefined]);
      }),
      {
        numRuns: 300,
        examples: allPlaces().flatMap((place) => (/\bSat\b/.test(place.name) ? [[place]] : [])),
      },
    );
  });

  test.each(['sat Florești, com. Xyzw', 'Vișan, jud. Iași'])('"%s" offers no namesake elsewhere', (typed) => {
    expect(searchPlaces(typed)).toEqual([]);
  });

  test('fault: the search key takes neither a beginning, nor one of several, nor a far village', () => {
    const [iasi] = searchPlaces('Iași');
    const taken = ['visan', 'Vișani', 'Florești', 'Miroslava', 'Sibiu', 'Vișani, Brăila'].map(
      (typed) => matchPlaces(typed, { near: iasi }).sure?.place.name,
    );
    expect(taken).toEqual([undefined, undefined, undefined, 'Miroslava', 'Sibiu', 'Vișani']);
  });

  test.each([
    ['sat Brad', undefined],
    ['sat Brad, jud. Bacua', undefined],
    ['Tudor Vladimirescu nr. 5, Galati', undefined],
    ['Domnească nr. 5, Galati', 'Galați'],
    ['Str. Florilor nr 3 Iasi', 'Iași'],
    ['sat Visan 14, com Barnova', 'Visan'],
  ])('near Iași, the search key takes "%s" for %s', (typed, name) => {
    const { sure } = matchPlaces(typed, { near: searchPlaces('Iași')[0] });
    expect(sure?.village ?? sure?.place.name).toBe(name);
  });

  test('a street that shares its name with a village offers its city first', () => {
    expect(matchPlaces('Nicolae Balcescu nr 5, Bacau').matches[0].place.name).toBe('Bacău');
  });

  test('offers every namesake, the nearest first', () => {
    const namesakes = allPlaces().filter(({ name }) => name === 'Poiana');
    fc.assert(
      fc.property(fc.constantFrom(...allPlaces()), (near) => {
        const offered = matchPlaces('poiana', { near }).matches.map(({ place }) => place);
        const byDistance = [...namesakes].sort((a, b) => exactKm(near, a) - exactKm(near, b));
        expect(offered.filter(({ name }) => name === 'Poiana')).toEqual(byDistance);
      }),
      { numRuns: 20 },
    );
  });
});
