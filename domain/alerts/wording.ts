import { compact } from 'es-toolkit';
import { translatorFor } from '@/locales';
import type { Alert, AlertFacts, NamedInstaller, PushAlert } from '@/types/alert';
import type { Language } from '@/types/user';
import { priceWords } from '../applications/priceWords';
import { formatPhone } from '../input/phones';
import { formatterFor } from '../wording/format';
import { passesQuietHours } from './timing';

type AlertWords = {
  /** What happened. */
  title: string;
  /** The same, led by what sets a job apart. */
  headline: string;
  /** To which request, if any. */
  topic: string | null;
  /** A line for each of who, where and when. */
  details: string[];
  advice: string;
};

function line(...parts: (string | null | undefined | false)[]): string {
  return compact(parts).join(' · ');
}

function installerLine({ name, phone }: NamedInstaller): string {
  return line(name, phone && formatPhone(phone));
}

function detailsOf(
  { city, time, lead, estimate, due, installers = [] }: AlertFacts,
  language: Language,
  now: Date,
): string[] {
  const t = translatorFor(language);
  const format = formatterFor(language, now);
  if (lead)
    return [
      t('jobs.card.whereabouts', { distance: format.distance(lead.distanceKm), city }),
      format.window(lead),
    ];
  return compact([
    due && t('homes.dueBy', { check: t(`homes.checks.${due.check}.title`), date: format.date(due.on) }),
    ...installers.map(installerLine),
    line(time && format.moment(time), priceWords(estimate, language)),
  ]);
}

export function alertWords(
  { kind, about }: Pick<Alert, 'kind' | 'about'>,
  language: Language,
  now: Date,
): AlertWords {
  const t = translatorFor(language);
  const words = about?.lead?.agreed ? 'homes.agreed.alert' : (`alerts.kinds.${kind}` as const);
  const title = t(`${words}.title`);
  return {
    title,
    headline: line(
      about?.lead && about.urgent && t('jobs.card.urgent'),
      about?.lead?.isAskedFor && t('jobs.card.askedForYou'),
      title,
    ),
    topic: about && (about.title || `${t(`categories.${about.category}.name`)}, ${about.city}`),
    details: about ? detailsOf(about, language, now) : [],
    advice: t(`${words}.advice`),
  };
}

export function pushAlert(alert: Alert, language: Language, now: Date): PushAlert {
  const { id, type, targetId } = alert;
  const { headline, topic, details, advice } = alertWords(alert, language, now);
  return {
    id,
    type,
    targetId,
    title: headline,
    body: topic ? `${line(topic, ...details)}. ${advice}` : advice,
    ...(passesQuietHours(alert) && { passesQuietHours: true }),
  };
}
