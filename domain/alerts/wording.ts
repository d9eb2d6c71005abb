import { APP_NAME } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Alert, PushAlert } from '@/types/alert';
import type { Language } from '@/types/user';
import { withoutDiacritics } from '@/utils/text';
import { formatterFor } from '../wording/format';

type Worded = Pick<Alert, 'kind' | 'about'>;

/** What happened, to which request if any, and what to do next. */
type AlertWords = { title: string; topic: string | null; advice: string };

export function alertWords({ kind, about }: Worded, language: Language, now: Date): AlertWords {
  const t = translatorFor(language);
  const time = about?.time ? ` · ${formatterFor(language, now).moment(about.time)}` : '';
  return {
    title: t(`alerts.kinds.${kind}.title`),
    topic: about && `${t(`categories.${about.category}.name`)}, ${about.city}${time}`,
    advice: t(`alerts.kinds.${kind}.advice`),
  };
}

export function pushAlert(alert: Alert, language: Language, now: Date): PushAlert {
  const { id, type, targetId } = alert;
  const { title, topic, advice } = alertWords(alert, language, now);
  return { id, type, targetId, title, body: topic ? `${topic}. ${advice}` : advice };
}

/** A single diacritic would shorten an SMS part from 160 characters to 70. */
export function smsAlert(alert: Worded, language: Language, now: Date): string {
  const { title, topic } = alertWords(alert, language, now);
  const news = topic ? `${title} (${topic.replace(' ·', ';')})` : title;
  return withoutDiacritics(translatorFor(language)('alerts.sms', { app: APP_NAME, news }));
}
