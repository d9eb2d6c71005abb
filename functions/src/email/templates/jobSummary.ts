import { alertWords } from '@/domain/alerts/wording';
import { translatorFor } from '@/locales';
import type { Alert } from '@/types/alert';
import type { Language } from '@/types/user';
import type { Email } from '../frame';

/** `count` includes the jobs that are not shown. */
type Summary = { shown: { alert: Alert; url: string }[]; count: number };

export function jobSummaryEmail({ shown, count }: Summary, language: Language, now: Date): Email {
  const t = translatorFor(language);
  const heading = t('alerts.summary.title', { count });
  return {
    language,
    subject: heading,
    heading,
    cards: shown.map(({ alert, url }) => {
      const { title, topic, details } = alertWords(alert, language, now);
      return { title: topic ?? title, lines: details, url };
    }),
    paragraphs: [t('alerts.summary.advice')],
  };
}
