import { useTranslation } from 'react-i18next';
import { conditionWords, priceWords } from '@/domain/applications/priceWords';
import { useLanguage } from '@/lib/accounts/language';
import type { Terms } from '@/types/application';

/** An estimate in words: `150–250 lei`, `După constatare`, or that none was given. */
export function useEstimateText(): (estimate: Terms['estimate']) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (estimate) => priceWords(estimate, language) ?? t(estimate ? 'update.toSee' : 'jobs.estimate.none');
}

/** The estimate with its conditions, in one line. */
export function usePriceLine(): (terms: Pick<Terms, 'estimate' | 'conditions'>) => string {
  const language = useLanguage();
  const estimateText = useEstimateText();
  return ({ estimate, conditions }) =>
    [estimateText(estimate), ...conditionWords(conditions, language).map(({ label }) => label)].join(' · ');
}
