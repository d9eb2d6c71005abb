import { compact, maxBy } from 'es-toolkit';
import { APP_NAME } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Alert, AlertFacts } from '@/types/alert';
import type { Language } from '@/types/user';
import { daysBetween, wallClock } from '@/utils/romanianTime';
import { withoutDiacritics } from '@/utils/text';
import { formatterFor } from '../wording/format';
import { priceWords } from '../applications/priceWords';

type Worded = Pick<Alert, 'kind' | 'about'>;

/** Only `words` may be cut short. A time, a price or a number stands whole in `figure`. */
type Part = { words?: string; figure?: string | null; isSpare?: boolean };

const SMS_LENGTH = 160;
const SHORTEST_WORDS = 6;

/** One character outside this set would shorten an SMS from 160 characters to 70, or count twice. */
function plain(text: string): string {
  return withoutDiacritics(text)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[^A-Za-z\d!"#$%&'()*+,\-./:;<=>?@_]+/g, ' ')
    .trim();
}

function shortMoment(instant: Date, language: Language, now: Date): string {
  const { day, time } = wallClock(instant);
  const isNear = Math.abs(daysBetween(wallClock(now).day, day)) <= 1;
  const date = isNear
    ? formatterFor(language, now).day(day).toLowerCase()
    : `${day.slice(8)}.${day.slice(5, 7)}`;
  return `${date} ${time}`;
}

function partsOf(about: AlertFacts, language: Language, now: Date): Part[] {
  const { title, category, city, time, urgent, lead, estimate, due, installers = [] } = about;
  const t = translatorFor(language);
  const what = { words: plain(title ?? '') || t(`categories.${category}.short`) };
  if (due) {
    const time = due.on.split('-').reverse().join('.');
    return [
      { words: t(`homes.checks.${due.check}.title`) },
      { figure: t('alerts.sms.until', { time }) },
      { words: title || city },
    ];
  }
  if (lead) {
    const begun = urgent
      ? t('alerts.sms.now')
      : t('alerts.sms.until', { time: shortMoment(lead.windowEnd, language, now) });
    return [
      what,
      { words: city },
      { figure: t('alerts.sms.distance', { km: lead.distanceKm }) },
      { figure: lead.windowStart > now ? shortMoment(lead.windowStart, language, now) : begun },
    ];
  }
  return [
    ...installers.map(({ name, phone }) => ({ words: name, figure: phone?.replace(/^\+40/, '0') })),
    { ...what, isSpare: installers.length > 0 },
    { figure: time && shortMoment(time, language, now) },
    { figure: priceWords(estimate, language) },
  ];
}

function headOf([{ kind, about }, ...more]: [Worded, ...Worded[]], language: Language): string {
  const t = translatorFor(language);
  if (more.length > 0) return t('alerts.sms.summary', { count: more.length + 1 });
  const marks = compact([
    about?.lead && about.urgent && t('alerts.sms.urgent'),
    about?.lead?.isAskedFor && t(about.lead.agreed ? 'homes.agreed.alert.title' : 'jobs.card.askedForYou'),
  ]);
  const short: Partial<Record<string, string>> = t('alerts.sms.titles', { returnObjects: true });
  return marks.join(', ') || (short[kind] ?? t(`alerts.kinds.${kind}.title`));
}

function sentence(head: string, parts: Part[]): string {
  const facts = compact(parts.map(({ words, figure }) => compact([words?.trim(), figure]).join(' ')));
  return plain(compact([head, facts.join(', ')]).join(': '));
}

/** Gives up what is spare, then letters from the longest words, and at last whole parts from the end. */
function fitted(head: string, all: Part[], room: number): string {
  const whole = sentence(head, all);
  if (whole.length <= room) return whole;
  const parts = all
    .filter(({ isSpare }) => !isSpare)
    .map((part) => ({ ...part, words: plain(part.words ?? '') }));
  while (sentence(head, parts).length > room) {
    const longest = maxBy(parts, ({ words }) => words.length);
    if (!longest) return plain(head).slice(0, Math.max(0, room));
    if (longest.words.length > SHORTEST_WORDS) longest.words = longest.words.slice(0, -1);
    else return fitted(head, all.slice(0, -1), room);
  }
  return sentence(head, parts);
}

/** One SMS part, link included. A summary tells how many jobs there are, and describes its first. */
export function smsAlert(alerts: [Worded, ...Worded[]], link: string, language: Language, now: Date): string {
  const [{ about }] = alerts;
  const room = SMS_LENGTH - ` ${link}`.length;
  const news = fitted(headOf(alerts, language), about ? partsOf(about, language, now) : [], room);
  const signed = `${plain(APP_NAME)}. ${news}`;
  return `${signed.length <= room ? signed : news} ${link}`;
}
