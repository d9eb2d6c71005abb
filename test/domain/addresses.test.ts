import fc from 'fast-check';
import { CLUJ } from '@/dev/sampleDocuments';
import { originAtFix } from '@/domain/find/search';
import { searchPlaces } from '@/domain/places';
import {
  composeAddress,
  namesBuilding,
  splitAddress,
  villageIn,
  withLocality,
} from '@/domain/places/address';
import { placeOfPin } from '@/domain/places/around';
import { dwellingOf, withAddress, withLocation } from '@/domain/requests/doorstep';
import { formatterFor } from '@/domain/wording/format';

function centreOf(name: string) {
  const [{ id, lat, lng }] = searchPlaces(name);
  return { placeId: id, lat, lng, source: 'centre' as const };
}

const BLANK = splitAddress('');
const VISAN = { ...centreOf('Bârnova'), village: 'Vișan' };

test.each([
  [{ number: '14', landmark: 'după școală' }, VISAN, 'nr. 14, sat Vișan, com. Bârnova (reper: după școală)'],
  [{}, VISAN, 'sat Vișan, com. Bârnova'],
  [{}, { ...centreOf('Păun, Bârnova'), village: 'Vișan' }, 'sat Vișan, com. Bârnova'],
  [{}, { ...centreOf('Flămânzi'), village: 'Poiana' }, 'sat Poiana, oraș Flămânzi'],
  [{ landmark: 'poarta verde' }, centreOf('Bârnova'), 'Bârnova (reper: poarta verde)'],
])('an address shows its village and landmark (%#)', (parts, location, shown) => {
  expect(withLocality(composeAddress({ ...BLANK, ...parts }, location), 'Bârnova')).toBe(shown);
});

test('the village and the landmark come back out of a stored address', () => {
  const parts = fc.record({
    street: fc.constantFrom('', 'Str. Satului', 'Ulița Mare (veche)'),
    number: fc.constantFrom('', '14'),
    landmark: fc.constantFrom(undefined, 'vizavi de nr. 3, bl. A (galben)', 'spre sat Păun, com. Bârnova'),
  });
  fc.assert(
    fc.property(parts, fc.constantFrom(undefined, 'Vișan', 'Tisa de Jos'), (typed, village) => {
      const stored = composeAddress({ ...BLANK, ...typed }, { ...VISAN, village });
      expect([splitAddress(stored), villageIn(stored)]).toEqual([{ ...BLANK, ...typed }, village]);
    }),
  );
});

test('fault: a floor, a flat or a village alone leads to no building', () => {
  const lost = ['', 'et. 2', 'sc. B, et. 2, ap. 5', 'Etajul 2', 'Parter', '-', 'sat Vișan, com. Bârnova'];
  const found = ['nr. 14', 'bl. M3, et. 2', 'Eternității', 'Apei 3', 'Școlii', '(reper: la moară)'];
  expect([...lost, ...found].filter(namesBuilding)).toEqual(found);
});

test('the form starts as a flat in a town and a house in a village, unless the address says otherwise', () => {
  const homes = [
    { address: BLANK, location: centreOf('Sibiu') },
    { address: BLANK, location: centreOf('Bârnova') },
    { address: BLANK, location: { ...centreOf('Flămânzi'), village: 'Poiana' } },
    { address: { ...BLANK, flat: '3' }, location: VISAN },
  ];
  expect(homes.map((doorstep) => dwellingOf(doorstep))).toEqual(['flat', 'house', 'house', 'flat']);
});

describe('fault: a remembered home', () => {
  const pin = { ...CLUJ, lat: 46.78, source: 'pin' as const };
  const known = { address: splitAddress('Str. Teilor nr. 14'), location: pin };
  const typing = (parts: object) => withAddress(known, { ...known.address, ...parts }, known);

  test('loses its pin to another street or number, and not to a detail', () => {
    expect(typing({ street: 'Str. Morii' })).toMatchObject({
      dropped: 'pin',
      doorstep: { location: centreOf('Cluj') },
    });
    expect(typing({ number: '140' }).dropped).toBe('pin');
    expect(typing({ street: 'str teilor', flat: '3' }).doorstep.location).toBe(pin);
  });

  test('loses its street to another place, and not to a corrected pin or name', () => {
    const moves = [
      centreOf('Turda'),
      { ...pin, lat: 46.75 },
      { ...pin, lat: 46.781 },
      { ...pin, placeId: centreOf('Baciu').placeId },
    ];
    expect(moves.map((to) => withLocation(known, to, known).doorstep.address.street)).toEqual([
      '',
      '',
      'Str. Teilor',
      'Str. Teilor',
    ]);
  });

  test('loses its street even after a detail was changed, and a pin that had no street to a new one', () => {
    expect(withLocation(typing({ flat: '3' }).doorstep, centreOf('Turda'), known).dropped).toBe('address');
    const dropped = (['pin', 'device'] as const).map((source) => {
      const doorstep = { address: BLANK, location: { ...pin, source } };
      return withAddress(doorstep, { ...BLANK, street: 'Str. Nouă' }, doorstep).dropped;
    });
    expect(dropped).toEqual(['pin', undefined]);
  });

  test('keeps a street that was typed for the new place', () => {
    const { doorstep } = typing({ street: 'Str. Morii' });
    expect(withLocation(doorstep, centreOf('Turda'), known).doorstep.address.street).toBe('Str. Morii');
  });
});

test('a pin far from the chosen town takes its own, and a position keeps only a town that someone chose', () => {
  const [[iasi], [pascani], [miroslava]] = ['Iași', 'Pașcani', 'Miroslava'].map((name) => searchPlaces(name));
  expect([placeOfPin(pascani, iasi).name, placeOfPin(miroslava, iasi).name]).toEqual(['Pașcani', 'Iași']);

  const fix = { lat: 47.17, lng: 27.545 };
  const stored = {
    ...fix,
    placeId: miroslava.id,
    county: 'RO-IS',
    city: 'Miroslava',
    source: 'device' as const,
  };
  const chosen = { ...stored, isConfirmed: true };
  const origins = [
    originAtFix(stored, fix),
    originAtFix(chosen, { ...fix, lat: 47.171 }),
    originAtFix(chosen, iasi),
  ];
  expect(origins.map(({ city }) => city)).toEqual(['Iași', 'Miroslava', 'Iași']);
});

test('a distance has tenths only between two exact points', () => {
  const { distanceTo } = formatterFor('ro', new Date());
  const shown = [
    distanceTo({ distanceKm: 0.4 }, true),
    distanceTo({ distanceKm: 0.4, isAtCentre: true }, true),
    distanceTo({ distanceKm: 2.6 }, false),
  ];
  expect(shown.map((text) => text.replace(/\s/g, ' '))).toEqual(['0,4 km', 'cca. 1 km', 'cca. 3 km']);
});
