import { LANGUAGES } from '@/constants/app';
import { SERVICE_NAMES, SERVICES } from '@/constants/services';
import { CLUJ, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { decodeRow, encodeRow, rowOf } from '@/domain/directory/rows';
import { findSearch, NO_FILTERS } from '@/domain/find/search';
import { holdsContacts } from '@/domain/input/masking';
import { requestSchema } from '@/domain/requests/schema';
import { withService } from '@/domain/services/words';
import { searchWork } from '@/domain/services/search';
import { usualPriceOf } from '@/domain/services/usualPrice';
import fc from 'fast-check';

test('each service fills in a request that can be posted untouched, and has a letter of its own', () => {
  for (const service of SERVICE_NAMES) {
    for (const language of LANGUAGES) {
      const need = withService({ title: '', description: '', category: null }, service, language);
      expect(() =>
        requestSchema.pick(['title', 'description', 'category', 'service']).validateSync(need),
      ).not.toThrow();
      expect([need.title, need.description].filter(holdsContacts)).toEqual([]);
    }
  }
  expect(new Set(Object.values(SERVICES).map(({ code }) => code)).size).toBe(SERVICE_NAMES.length);
});

test.each([
  ['frigorific', 'ventilation', 'coldRoom'],
  ['aer conditionat', 'ventilation', 'airConditionerFitting'],
  [' POMPE de caldura', 'renewable', 'heatPump'],
  ['vtp', 'thermal', 'boilerCheck'],
  ['centrale pe lemne', 'thermal', 'woodBoiler'],
  ['car charger', 'electrical', 'carCharger'],
])('"%s" finds %s and %s', (typed, category, service) => {
  expect(searchWork(typed)).toMatchObject({
    categories: [category],
    services: expect.arrayContaining([service]),
  });
});

test('a name finds no work, and an authorisation is found by its own', () => {
  expect(searchWork('Muresan')).toEqual({ categories: [], services: [], authorisations: [] });
  expect(searchWork('instalatori').categories).toEqual(['thermal', 'sanitary', 'water']);
  expect(searchWork('iscir').authorisations).toEqual(['iscir']);
});

test('a row carries any services, and Find keeps exactly those who list the one asked for', () => {
  const asker = { origin: CLUJ, blocked: new Set<string>(), now: new Date() };
  fc.assert(
    fc.property(
      fc.subarray(SERVICE_NAMES),
      fc.constantFrom(...SERVICE_NAMES),
      fc.subarray(['iscir']),
      (services, service, authorisations) => {
        const profile = sampleProfile(sampleUser(), { services, authorisations });
        const row = decodeRow(profile.userId, encodeRow(profile));
        const passes = (filter) =>
          findSearch({ ...NO_FILTERS, radiusKm: 10, ...filter }, 20, asker).accepts({
            ...row,
            distanceKm: 1,
          });
        expect(row).toEqual(rowOf(profile));
        expect([passes({ service }), passes({ authorisation: 'iscir' })]).toEqual([
          services.includes(service),
          authorisations.length > 0,
        ]);
      },
    ),
  );
});

test('a usual price needs ten jobs of five installers, ends on real amounts and is not set by one of them', () => {
  const job = fc.record({
    lei: fc.integer({ min: 1, max: 9000 }),
    installerId: fc.constantFrom(...'abcdef'),
  });
  fc.assert(
    fc.property(fc.array(job, { maxLength: 30, size: 'max' }), (jobs) => {
      const usual = usualPriceOf(jobs);
      const amounts = jobs.map(({ lei }) => lei);
      expect(usual !== null).toBe(jobs.length >= 10 && new Set(jobs.map((one) => one.installerId)).size >= 5);
      if (!usual) return;
      expect(amounts).toEqual(expect.arrayContaining([usual.minLei, usual.maxLei]));
      const others = jobs.filter(({ installerId }) => installerId !== 'a').map(({ lei }) => lei);
      expect(usual.minLei).toBeGreaterThanOrEqual(Math.min(...others));
      expect(usual.maxLei).toBeLessThanOrEqual(Math.max(...others));
    }),
  );
});
