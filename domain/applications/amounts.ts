import type { Language } from '@/types/user';

// English groups with a space, so that what is shown can be typed back: "1,200" could mean 1.2 here.
const MARKS = { ro: { thousands: '.', bani: ',' }, en: { thousands: '\u00a0', bani: '.' } };

/** `1.200` or `150,50–250`, without the currency. */
export function formatAmounts(range: { minLei: number; maxLei: number }, language: Language): string {
  const { thousands, bani } = MARKS[language];
  const write = (lei: number): string =>
    lei
      .toFixed(Number.isInteger(lei) ? 0 : 2)
      .replace('.', bani)
      .replace(/\B(?=(\d{3})+\b)/g, thousands);
  return [...new Set([range.minLei, range.maxLei])].map(write).join('–');
}
