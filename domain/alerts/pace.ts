import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { ENOUGH_APPLICATIONS, PACE } from '@/constants/alerts';
import type { Alert, AlertKind, AlertPreferences, Channel } from '@/types/alert';
import { ALERT_KINDS } from './kinds';
import { isOfImminentVisit, passesQuietHours, quietUntil } from './timing';

// When one alert may go to one person by one channel, given what they have been sent already.

/** A `personal` job asks for this installer, or for them again. Only `ordinary` ones join a summary. */
type JobClass = 'urgent' | 'personal' | 'ordinary';

/** An alert that is still true. For a new request, `from` stands for its household without naming it. */
export type News = { alert: Alert; from: string | null; applicationCount: number };

/** An e-mail or SMS of the last day. */
export type SentMessage = {
  channel: Channel;
  kind: AlertKind;
  jobClass: JobClass | null;
  alerts: { id: string; from: string | null }[];
  at: Date;
};

export function jobClassOf({ type, kind, about }: Alert): JobClass | null {
  if (type !== 'new_request') return null;
  if (about?.urgent) return 'urgent';
  return about?.lead?.isAskedFor || kind !== type ? 'personal' : 'ordinary';
}

function hasHeardEnoughFrom({ alert, from }: News, sent: SentMessage[]): boolean {
  const others = sent
    .flatMap(({ alerts }) => alerts)
    .filter((one) => one.from === from && one.id !== alert.id);
  return from !== null && new Set(others.map(({ id }) => id)).size >= PACE.jobsOfOneHouseholdPerDay;
}

function isJobTextUnwanted({ alert, applicationCount }: News, texts: SentMessage[]): boolean {
  const jobs = texts.filter(({ jobClass }) => jobClass !== null);
  const notUrgent = jobs.filter(({ jobClass }) => jobClass !== 'urgent');
  return (
    (applicationCount >= ENOUGH_APPLICATIONS && !alert.about?.lead?.isAskedFor) ||
    jobs.length >= PACE.jobTextsPerDay.withUrgent ||
    (jobClassOf(alert) !== 'urgent' && notUrgent.length >= PACE.jobTextsPerDay.ordinary)
  );
}

export type Recipient = {
  preferences: AlertPreferences;
  /** Oldest first. */
  sent: SentMessage[];
  /** The one among them that is being put together, and that this alert would join. */
  summary?: SentMessage;
};

/** Now, a later time at which to ask again, or null for never. */
export function turnOf(
  news: News,
  channel: Channel,
  { preferences, sent, summary }: Recipient,
  now: Date,
): Date | null {
  const { alert } = news;
  const { channels, perDay, waitsMinutes = 0 } = ALERT_KINDS[alert.kind];
  if (!channels.includes(channel)) return null;
  const awake = (!passesQuietHours(alert) && quietUntil(preferences, now)) || now;
  if (channel === 'push') return awake;

  const jobClass = jobClassOf(alert);
  const earlier = sent.filter((message) => message.channel === channel && message !== summary);
  const isJobText = channel === 'sms' && jobClass !== null;
  if (earlier.filter(({ kind }) => kind === alert.kind).length >= perDay) return null;
  if (hasHeardEnoughFrom(news, sent) || (isJobText && isJobTextUnwanted(news, earlier))) return null;

  const lastOrdinary =
    jobClass === 'ordinary' && earlier.findLast((message) => message.jobClass === jobClass);
  const fillsTheHour = channel === 'email' && !isOfImminentVisit(alert) && earlier.at(-PACE.emailsPerHour);
  return max([
    awake,
    waitsMinutes > 0 ? addMinutes(alert.createdAt, waitsMinutes) : now,
    isJobText ? addMinutes(alert.createdAt, alert.about?.lead?.textAfterMinutes ?? 0) : now,
    lastOrdinary ? addHours(lastOrdinary.at, PACE.summaryHours) : now,
    fillsTheHour ? addHours(fillsTheHour.at, 1) : now,
  ]);
}
