import { compact } from 'es-toolkit';
import type { Tone } from '@/constants/theme';
import { translatorFor } from '@/locales';
import type { Conditions, Terms } from '@/types/application';
import type { Language } from '@/types/user';
import { isPriced } from './estimates';

// English groups with a space, so that what is shown can be typed back: "1,200" could mean 1.2 here.
const MARKS = { ro: { thousands: '.', bani: ',' }, en: { thousands: '\u00a0', bani: '.' } };

/** `1.200 lei` or `150,50–250 lei`. */
export function leiWords(amounts: number[], language: Language): string {
  const { thousands, bani } = MARKS[language];
  const write = (lei: number): string =>
    lei
      .toFixed(Number.isInteger(lei) ? 0 : 2)
      .replace('.', bani)
      .replace(/\B(?=(\d{3})+\b)/g, thousands);
  return translatorFor(language)('jobs.estimate.lei', { amount: [...new Set(amounts)].map(write).join('–') });
}

/** `de la 150 lei + TVA`, which `readEstimate` reads back. Null for no estimate, or one that this version does not know. */
export function priceWords(estimate: Terms['estimate'] | undefined, language: Language): string | null {
  const t = translatorFor(language);
  if (!estimate || estimate.kind === 'unknown') return null;
  if (!isPriced(estimate)) return t(`prices.kinds.${estimate.kind}`);
  const lei = t(`prices.kinds.${estimate.kind}`, {
    lei: leiWords([estimate.minLei, estimate.maxLei], language),
  });
  const price = estimate.bound ? t(`prices.kinds.${estimate.bound}`, { lei }) : lei;
  return estimate.plusVat ? t('prices.plusVat', { price }) : price;
}

export function conditionWords(
  { withMaterials, callOutLei, warrantyMonths }: Conditions = {},
  language: Language,
): { label: string; tone: Tone }[] {
  const t = translatorFor(language);
  return compact([
    withMaterials === true && { tone: 'success', label: t('prices.withMaterials') },
    withMaterials === false && { tone: 'warning', label: t('prices.withoutMaterials') },
    callOutLei === 0 && { tone: 'success', label: t('prices.freeCallOut') },
    callOutLei && { tone: 'neutral', label: t('prices.callOut', { lei: leiWords([callOutLei], language) }) },
    warrantyMonths && { tone: 'neutral', label: t('prices.warranty', { count: warrantyMonths }) },
  ] as const);
}
