import { useTranslation } from 'react-i18next';
import { formatAmounts } from '@/domain/applications/amounts';
import { useLanguage } from '@/lib/accounts/language';
import type { Terms } from '@/types/application';

/** An estimate in words: `150–250 lei`, `După constatare`, or that none was given. */
export function useEstimateText(): (estimate: Terms['estimate']) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (estimate) => {
    if (!estimate) return t('jobs.estimate.none');
    if (estimate.kind === 'unknown') return t('update.toSee');
    if (estimate.kind === 'after_inspection') return t('jobs.estimate.afterInspection');
    return t('jobs.estimate.lei', { amount: formatAmounts(estimate, language) });
  };
}
