import fc from 'fast-check';
import { readEstimate } from '@/domain/applications/estimates';
import { formatAmounts } from '@/domain/applications/amounts';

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
  ['două sute', 'unreadable'],
  ['lei', 'unreadable'],
  ['150-', 'unreadable'],
  ['100-200-300', 'unreadable'],
  ['2 lei 500', 'unreadable'],
  ['100 lei/oră', 'unreadable'],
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
  [{ kind: 'free' }, 'unreadable'],
])('%j is refused as %s', (given, fault) => {
  expect(readEstimate(given)).toBe(fault);
});

test('an estimate is optional, and carries no other field', () => {
  expect([readEstimate('  '), readEstimate(null)]).toEqual([null, null]);
  expect(readEstimate({ kind: 'after_inspection', featured: true })).toEqual({ kind: 'after_inspection' });
});

test('whatever is shown reads back as the same amounts, in both languages', () => {
  const lei = fc.integer({ min: 1, max: 100_000_000 }).map((bani) => bani / 100);
  fc.assert(
    fc.property(lei, lei, fc.constantFrom('ro', 'en'), (one, other, language) => {
      const estimate = { kind: 'amount', minLei: Math.min(one, other), maxLei: Math.max(one, other) };
      expect(readEstimate(`${formatAmounts(estimate, language)} lei`)).toEqual(estimate);
    }),
    { numRuns: 1000 },
  );
  expect(formatAmounts({ minLei: 150.5, maxLei: 1200 }, 'ro')).toBe('150,50–1.200');
});
