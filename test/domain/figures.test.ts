import { addMinutes } from 'date-fns/addMinutes';
import { pickBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { difference, median, percent, total, waitInMinutes } from '@/domain/figures/counts';
import { monthOf, shiftMonth } from '@/domain/figures/months';
import { NO_SAMPLES, trackRecordOf, withAnswer, withVisit } from '@/domain/figures/trackRecord';
import { balanceOf, chartedWeeks } from '@/domain/market/totals';

const START = new Date('2027-01-08T10:00Z');

test('adding the difference to one count gives the other', () => {
  const counts = fc.dictionary(fc.constantFrom('told', 'won', 'waiting'), fc.nat(9));
  fc.assert(
    fc.property(counts, counts, (before, after) => {
      expect(pickBy(total([before, difference(before, after)]), Boolean)).toEqual(pickBy(after, Boolean));
    }),
  );
});

test('a median is the middle of the sorted values', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ value: fc.nat(500), count: fc.nat(4) })), (values) => {
      const sorted = values.flatMap(({ value, count }) => Array(count).fill(value)).sort((a, b) => a - b);
      expect(median(values)).toBe(sorted[Math.ceil(sorted.length / 2) - 1] ?? null);
    }),
  );
});

test('a wait is never understated, and a share is 0 or 100 only when it is', () => {
  const waits = [0, 5, 5.1, 60, 61, 1440, 1441].map((minutes) =>
    waitInMinutes(START, addMinutes(START, minutes)),
  );
  expect(waits).toEqual([5, 5, 10, 60, 120, 1440, 2880]);
  expect([0, 1, 500, 999, 1000].map((part) => percent(part, 1000))).toEqual([0, 1, 50, 99, 100]);
  expect(percent(0, 0)).toBeNull();
});

test('months and weeks turn at midnight in Romania', () => {
  expect(['2026-12-31T21:59Z', '2026-12-31T22:00Z'].map((at) => monthOf(new Date(at)))).toEqual([
    '2026-12',
    '2027-01',
  ]);
  expect(shiftMonth('2027-01', -11)).toBe('2026-02');
  expect(chartedWeeks(new Date('2027-03-28T20:59Z')).at(-1).monday).toBe('2027-03-22');
  const weeks = chartedWeeks(new Date('2027-03-28T21:00Z'));
  expect([weeks[0].monday, weeks.at(-1).days]).toEqual(['2027-02-08', ['2027-03-29']]);
});

test('two households never make a time to answer, however often they ask', () => {
  const answers = fc.array(fc.record({ householdId: fc.constantFrom('a', 'b'), minutes: fc.nat(99) }), {
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(answers, (all) => {
      const samples = all.reduce(
        (sofar, answer, index) =>
          withAnswer(sofar, { ...answer, applicationId: `${index}`, at: addMinutes(START, index) }),
        NO_SAMPLES,
      );
      expect(trackRecordOf(samples)).toBeUndefined();
    }),
  );
});

test('old misses drop out of the latest fifty visits, in whatever order they were counted', () => {
  const after = (visits: number) =>
    range(visits - 1, -1, -1).reduce(
      (sofar, index) =>
        withVisit(
          sofar,
          { applicationId: `${index}`, householdId: `${index}`, at: addMinutes(START, index) },
          index >= 5,
        ),
      NO_SAMPLES,
    );
  expect([4, 5, 50, 55].map((visits) => trackRecordOf(after(visits))?.keptPercent)).toEqual([
    undefined,
    0,
    90,
    100,
  ]);
});

test('demand with no installer comes first, then the most requests for each installer', () => {
  const rows = balanceOf({
    ...{
      'listed RO-AB water': 10,
      'posted RO-AB water': 20,
      'listed RO-CJ water': 1,
      'posted RO-CJ water': 5,
    },
    ...{ 'posted RO-VS water': 1, 'listed RO-AR water': 3, 'posted RO-SB water': 0 },
  });
  expect(rows.map(({ county }) => county)).toEqual(['RO-VS', 'RO-CJ', 'RO-AB', 'RO-AR']);
});
