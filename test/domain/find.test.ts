import fc from 'fast-check';
import { distanceKm } from '@/domain/places/distance';
import { CLUJ, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { ANYWHERE, isInArea } from '@/domain/places/areas';
import { decodeRow, encodeRow } from '@/domain/directory/rows';
import { findSearch, NO_FILTERS, originFor, rowsToSave, withArea } from '@/domain/find/search';
import { locate, searchPlaces } from '@/domain/places';
import { answerAmong } from '@/domain/directory/ranking';
import type { InstallerProfile } from '@/types/installer';
import type { Filters } from '@/types/search';
import { idsOf } from './support/memoryDirectory';

const FILTERS = { ...NO_FILTERS, radiusKm: 10 };
const TUESDAY_NIGHT = new Date('2027-02-09T21:00Z');

const row = (id: string, fields: Partial<InstallerProfile> = {}) =>
  decodeRow(id, encodeRow(sampleProfile(sampleUser({ id }), fields)));
const searchFor = (filters: Partial<Filters>, count = 20) =>
  findSearch({ ...FILTERS, ...filters }, count, {
    origin: CLUJ,
    blocked: new Set(['blocked']),
    now: TUESDAY_NIGHT,
  });

function centreOf(name: string) {
  const [place] = searchPlaces(name);
  return { ...locate({ ...place, placeId: place.id }), source: 'centre' as const };
}

test.each([
  [{}, ['two reviews', 'four reviews', 'three reviews', 'emergencies', 'nights', 'far and best']],
  [{ order: 'topRated' }, ['far and best', 'four reviews', 'three reviews']],
  [{ workingNow: true }, ['nights']],
  [{ emergencies: true }, ['emergencies']],
  [{ workingNow: true, emergencies: true }, ['emergencies', 'nights']],
])('Find with %j', (filters, expected) => {
  const rows = [
    row('far and best', { lat: CLUJ.lat + 0.08, radiusKm: 5, starCounts: [0, 0, 0, 0, 3] }),
    row('nights', { schedule: [{ weekday: 2, start: '22:00', end: '06:00' }] }),
    row('emergencies', { takesEmergencies: true }),
    row('three reviews', { starCounts: [0, 0, 0, 3, 0] }),
    row('four reviews', { starCounts: [0, 0, 0, 4, 0] }),
    row('two reviews', { starCounts: [0, 0, 0, 0, 2] }),
    row('blocked'),
    row('away', { inactiveFrom: '2027-02-01', inactiveUntil: '2027-02-09' }),
  ];
  expect(idsOf(answerAmong(rows, searchFor(filters)))).toEqual(expected);
});

test('București includes its sectors, and a sector only itself', () => {
  expect(isInArea(centreOf('Sector 3'), centreOf('București'))).toBe(true);
  expect(isInArea(centreOf('Voluntari'), centreOf('București'))).toBe(false);
  expect(isInArea(centreOf('Sector 2'), centreOf('Sector 3'))).toBe(false);
});

test('an area moves the origin only when the origin is outside it', () => {
  const turda = centreOf('Turda');
  expect(originFor(ANYWHERE, turda)).toBeNull();
  expect(originFor({ county: 'RO-CJ', placeId: null }, turda)).toBeNull();
  expect(originFor(centreOf('Dej'), turda)?.placeId).toBe(centreOf('Dej').placeId);
  expect(originFor({ county: 'RO-BH', placeId: null }, turda)?.placeId).toBe(centreOf('Oradea').placeId);
});

test('a county alone sets the radius to 100 km, until a city is chosen', () => {
  const inCounty = withArea(FILTERS, { county: 'RO-CJ', placeId: null }, 10);
  expect([inCounty.radiusKm, withArea(inCounty, centreOf('Dej'), 10).radiusKm]).toEqual([100, 10]);
});

test('saved rows lose distance and order, drop who is gone, and keep who was not asked about', () => {
  const [near, far] = [row('z'), row('a', { lat: CLUJ.lat + 0.02 })];
  const earlier = [
    row('gone'),
    row('other trade', { categories: ['water'] }),
    row('next page', { lat: CLUJ.lat + 0.05 }),
  ];
  const search = searchFor({ categories: ['thermal'] }, 2);
  expect(rowsToSave(answerAmong([near, far], search), earlier, search)).toEqual([
    far,
    near,
    ...earlier.slice(1),
  ]);
});

test.each([
  ['muresan', ['Ioan Mureșan']],
  [' MUREȘ  io', ['Ioan Mureșan']],
  ['termoinstal', ['Termo-Instal SRL']],
  ['instal', ['EcoInstal', 'Termo-Instal SRL']],
  ['an', []],
])('the name "%s" finds %j', (name, expected) => {
  const rows = ['Ioan Mureșan', 'Termo-Instal SRL', 'EcoInstal'].map((id) => row(id, { displayName: id }));
  expect(idsOf(answerAmong(rows, searchFor({ name })))).toEqual(expected);
});

test('whoever covers the origin is either in the list or comes from further away, never both', () => {
  const installer = fc.record({
    north: fc.integer({ min: 0, max: 1000 }),
    radiusKm: fc.integer({ min: 5, max: 100 }),
  });
  fc.assert(
    fc.property(fc.array(installer, { maxLength: 20 }), fc.constantFrom(5, 10, 50), (some, radiusKm) => {
      const rows = some.map(({ north, ...own }, index) =>
        row(`i${index}`, { ...own, lat: CLUJ.lat + north / 1000 }),
      );
      const found = [false, true].flatMap((fromFurther) =>
        answerAmong(rows, searchFor({ radiusKm, fromFurther })),
      );
      const reached = rows.filter((one) => distanceKm(CLUJ, one) <= Math.max(radiusKm, one.radiusKm));
      expect(idsOf(found).sort()).toEqual(idsOf(reached).sort());
    }),
  );
});
