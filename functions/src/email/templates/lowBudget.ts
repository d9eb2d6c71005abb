import { LANGUAGES } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Email } from '../frame';

/** For the operator, whose language no setting names. */
export function lowBudgetEmail(figures: { spent: number; budget: number }): Email {
  const translators = LANGUAGES.map(translatorFor);
  return {
    language: 'ro',
    subject: translators.map((t) => t('alerts.budget.title')).join(' / '),
    heading: `SMS: ${figures.spent} / ${figures.budget}`,
    cards: translators.map((t) => ({
      title: t('alerts.budget.title'),
      lines: [t('alerts.budget.spent', figures), t('alerts.budget.effect'), t('alerts.budget.remedy')],
    })),
    paragraphs: [],
  };
}
