import { alertWords } from '@/domain/alerts/wording';
import { translatorFor } from '@/locales';
import type { Alert } from '@/types/alert';
import type { Language } from '@/types/user';
import type { Email } from '../frame';

export function alertEmail(alert: Alert, url: string, language: Language, now: Date): Email {
  const t = translatorFor(language);
  const { headline, topic, details, advice } = alertWords(alert, language, now);
  return {
    language,
    subject: topic ? `${headline}: ${topic}` : headline,
    heading: headline,
    cards: topic ? [{ title: topic, lines: details }] : [],
    paragraphs: [advice],
    action: { label: t(alert.type === 'new_request' ? 'alerts.mail.apply' : 'alerts.mail.open'), url },
  };
}
