import fc from 'fast-check';
import { PRICED_KINDS } from '@/constants/prices';
import { sampleApplication, sampleProfile, sampleRequest, sampleUser } from '@/dev/sampleDocuments';
import { readEstimate } from '@/domain/applications/estimates';
import { sortApplications } from '@/domain/applications/order';
import { leiWords, priceWords } from '@/domain/applications/priceWords';
import { termsOf } from '@/domain/applications/schema';

test.each([
  ['200', 200, 200],
  ['1.200', 1200, 1200],
  ['1 200', 1200, 1200],
  ['150,50', 150.5, 150.5],
  ['150.5', 150.5, 150.5],
  ['1.200,05', 1200.05, 1200.05],
  ['200 lei', 200, 200],
  ['200 de lei', 200, 200],
  [' 200RON ', 200, 200],
  ['cca. 200 Lei.', 200, 200],
  ['150-250', 150, 250],
  ['150 lei – 1.250 lei', 150, 1250],
  ['între 150 și 250 de lei', 150, 250],
  ['de la 150 până la 250', 150, 250],
  ['1.000.000', 1_000_000, 1_000_000],
])('"%s" is %d to %d lei', (typed, minLei, maxLei) => {
  expect(readEstimate(typed)).toEqual({ kind: 'amount', minLei, maxLei });
});

test.each([
  ['de la 150 lei', { kind: 'from', minLei: 150 }],
  ['Începând de la 1.500', { kind: 'from', minLei: 1500 }],
  ['100 lei/ora', { kind: 'hourly', minLei: 100 }],
  ['80-100 de lei pe oră', { kind: 'hourly', minLei: 80, maxLei: 100 }],
  ['100 lei la oră', { kind: 'hourly', minLei: 100 }],
  ['100 lei ora', { kind: 'hourly', minLei: 100 }],
  ['100/h', { kind: 'hourly', minLei: 100 }],
  ['de la 100 lei/ora', { kind: 'hourly', bound: 'from', minLei: 100 }],
  ['de la 80 la 100 lei pe oră', { kind: 'hourly', minLei: 80, maxLei: 100 }],
  ['maxim 450 lei bucata + TVA', { kind: 'each', bound: 'up_to', maxLei: 450, plusVat: true }],
  ['max 300', { kind: 'up_to', maxLei: 300 }],
  ['până la 300 lei', { kind: 'up_to', maxLei: 300 }],
  ['450 lei bucata', { kind: 'each', minLei: 450 }],
  ['200 lei + TVA', { kind: 'amount', minLei: 200, plusVat: true }],
  ['200 (fără TVA)', { kind: 'amount', minLei: 200, plusVat: true }],
  ['200 lei, TVA inclus', { kind: 'amount', minLei: 200 }],
  [' GRATUIT', { kind: 'free' }],
  ['după constatare', { kind: 'after_inspection' }],
])('"%s" is %j', (typed, estimate) => {
  expect({ plusVat: false, ...readEstimate(typed) }).toMatchObject({ plusVat: false, ...estimate });
});

test.each([
  ['două sute', 'unreadable'],
  ['lei', 'unreadable'],
  ['150-', 'unreadable'],
  ['100-200-300', 'unreadable'],
  ['2 lei 500', 'unreadable'],
  ['2-3 h', 'unreadable'],
  ['2 buc', 'unreadable'],
  ['100 lei/zi', 'unreadable'],
  ['1e3', 'unreadable'],
  ['50 euro', 'currency'],
  ['50€', 'currency'],
  ['1,200', 'separators'],
  ['1.2.3', 'separators'],
  ['0.200', 'separators'],
  ['0', 'notPositive'],
  ['-50', 'notPositive'],
  ['250-150', 'reversed'],
  ['1.000.001', 'tooLarge'],
  [{ kind: 'amount', minLei: 300, maxLei: 200 }, 'reversed'],
  [{ kind: 'amount', minLei: 0.001, maxLei: 200 }, 'separators'],
  [{ kind: 'amount', minLei: '1', maxLei: 2 }, 'unreadable'],
  [{ kind: 'hourly', bound: 'from', minLei: 1, maxLei: 2 }, 'unreadable'],
  [{ kind: 'barter' }, 'unreadable'],
])('%j is refused as %s', (given, fault) => {
  expect(readEstimate(given)).toBe(fault);
});

test('an estimate is optional, and carries no other field', () => {
  expect([readEstimate('  '), readEstimate(null)]).toEqual([null, null]);
  expect(readEstimate({ kind: 'after_inspection', featured: true })).toEqual({ kind: 'after_inspection' });
});

const lei = fc.integer({ min: 1, max: 100_000_000 }).map((bani) => bani / 100);
const anyPrice = fc
  .tuple(fc.constantFrom(...PRICED_KINDS), lei, lei, fc.boolean(), fc.constantFrom(null, 'from', 'up_to'))
  .map(([kind, one, other, plusVat, anyBound]) => {
    const bound = (kind === 'hourly' || kind === 'each') && anyBound;
    const amounts = bound || kind === 'from' || kind === 'up_to' ? [one] : [one, other];
    const finePrint = { ...(plusVat && { plusVat }), ...(bound && { bound }) };
    return { kind, minLei: Math.min(...amounts), maxLei: Math.max(...amounts), ...finePrint };
  });

test('a rate that becomes only a floor is a change of terms', () => {
  const [rate, floor] = ['100 lei/ora', 'de la 100 lei/ora'].map((typed) =>
    termsOf({ estimate: readEstimate(typed) }),
  );
  expect(floor).not.toBe(rate);
});

test('whatever is shown reads back as the same price, in both languages', () => {
  const anyEstimate = fc.oneof(anyPrice, fc.constantFrom({ kind: 'free' }, { kind: 'after_inspection' }));
  fc.assert(
    fc.property(anyEstimate, fc.constantFrom('ro', 'en'), (estimate, language) => {
      expect(readEstimate(priceWords(estimate, language))).toEqual(estimate);
    }),
    { numRuns: 1000 },
  );
  expect(leiWords([150.5, 1200], 'ro')).toBe('150,50–1.200\u00a0lei');
});

test('sorting by price puts every total before any price that is not one, and counts VAT and the call-out', () => {
  const sample = sampleApplication(sampleProfile(sampleUser()), sampleRequest(sampleUser()));
  const sorted = (terms) =>
    sortApplications(
      terms.map((one) => ({ ...sample, ...one })),
      'estimate',
      new Date(),
    );
  fc.assert(
    fc.property(fc.array(anyPrice), (prices) => {
      const ranks = sorted(prices.map((estimate) => ({ estimate }))).map(({ estimate }) =>
        ['amount', 'up_to'].includes(estimate.kind) ? 0 : 1,
      );
      expect(ranks).toEqual([...ranks].sort());
    }),
  );
  const offers = [['10 lei/ora'], ['200 + TVA'], ['190', 50], ['220'], ['gratuit']].map(
    ([id, callOutLei]) => ({ id, estimate: readEstimate(id), conditions: { callOutLei } }),
  );
  expect(sorted(offers).map(({ id }) => id)).toEqual(['gratuit', '220', '190', '200 + TVA', '10 lei/ora']);
});
