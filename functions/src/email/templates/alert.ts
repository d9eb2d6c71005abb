import { alertWords } from '@/domain/alerts/wording';
import { translatorFor } from '@/locales';
import type { Alert } from '@/types/alert';
import type { Language } from '@/types/user';
import type { Email } from '../frame';

type Urls = { open: string; unsubscribe: string };

export function alertEmail(alert: Alert, language: Language, urls: Urls): Email {
  const t = translatorFor(language);
  const { title, topic, advice } = alertWords(alert, language, new Date());
  return {
    language,
    subject: topic ? `${title}: ${topic}` : title,
    heading: title,
    paragraphs: topic ? [topic, advice] : [advice],
    action: { label: t('alerts.mail.open'), url: urls.open },
    unsubscribe: { label: t('alerts.mail.unsubscribe'), url: urls.unsubscribe },
  };
}
