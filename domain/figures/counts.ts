import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sortBy, sumBy } from 'es-toolkit';
import type { Counts } from '@/types/figures';

/** What must be added to the counts of `before` to give those of `after`. Marks that need nothing are left out. */
export function difference(before: Counts, after: Counts): Record<string, number> {
  const changes = Object.keys({ ...before, ...after }).map(
    (mark) => [mark, (after[mark] ?? 0) - (before[mark] ?? 0)] as const,
  );
  return Object.fromEntries(changes.filter(([, change]) => change !== 0));
}

export function total<Mark extends string>(all: Counts<Mark>[]): Counts<Mark> {
  const sums: Counts = {};
  for (const counts of all as Counts[])
    for (const [mark, count = 0] of Object.entries(counts)) sums[mark] = (sums[mark] ?? 0) + count;
  return sums;
}

/** Rounded up as people would say it: to five minutes, then to hours, then to days. */
export function waitInMinutes(since: Date, until: Date): number {
  const minutes = Math.max(1, differenceInMinutes(until, since, { roundingMethod: 'ceil' }));
  const step = [minutesInDay, minutesInHour].find((unit) => minutes > unit) ?? 5;
  return Math.ceil(minutes / step) * step;
}

/** The least value that at least half do not exceed. */
export function median(values: { value: number; count: number }[]): number | null {
  let left = sumBy(values, ({ count }) => count) / 2;
  if (left <= 0) return null;
  return sortBy(values, ['value']).find(({ count }) => (left -= count) <= 0)?.value ?? null;
}

/** Only all is 100, and only none is 0. */
export function percent(part: number, whole: number): number | null {
  if (whole <= 0) return null;
  const rounded = Math.round((100 * part) / whole);
  return part > 0 && part < whole ? Math.min(99, Math.max(1, rounded)) : rounded;
}
