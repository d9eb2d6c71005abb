import { APP_NAME } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Alert, PushAlert } from '@/types/alert';
import type { Language } from '@/types/user';
import { withoutDiacritics } from '@/utils/text';

type Worded = Pick<Alert, 'type' | 'about'>;

/** What happened, to which request if any, and what to do next. */
type AlertWords = { title: string; topic: string | null; advice: string };

export function alertWords({ type, about }: Worded, language: Language): AlertWords {
  const t = translatorFor(language);
  return {
    title: t(`alerts.types.${type}.title`),
    topic: about && `${t(`categories.${about.category}.name`)}, ${about.city}`,
    advice: t(`alerts.types.${type}.advice`),
  };
}

export function pushAlert(notification: Alert, language: Language): PushAlert {
  const { id, type, targetId } = notification;
  const { title, topic, advice } = alertWords(notification, language);
  return { id, type, targetId, title, body: topic ? `${topic}. ${advice}` : advice };
}

/** A single diacritic would shorten an SMS part from 160 characters to 70. */
export function smsAlert(notification: Worded, language: Language): string {
  const { title, topic } = alertWords(notification, language);
  const news = topic ? `${title} (${topic})` : title;
  return withoutDiacritics(translatorFor(language)('alerts.sms', { app: APP_NAME, news }));
}
