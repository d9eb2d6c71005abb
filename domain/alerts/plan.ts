import { subHours } from 'date-fns/subHours';
import { mapValues, orderBy } from 'es-toolkit';
import { BUDGET_SHARES, MAX_UNANSWERED } from '@/constants/alerts';
import type { Alert, Channel } from '@/types/alert';
import { ALERT_KINDS } from './kinds';
import { jobClassOf, turnOf, type News, type Recipient, type SentMessage } from './pace';
import { priorityOf, retryAfter } from './timing';

/** One way to reach a person: their e-mail, their number, or one of their devices. */
type Route = { name: string; channel: Channel };

/** How far one alert has got by one route. */
export type Progress = {
  attempts: number;
  /** Attempts that may have arrived. One counts from its start, so that a crash repeats no SMS. */
  unanswered: number;
  isSending: boolean;
  /** Null once nothing more will be tried. */
  dueAt: Date | null;
};

/** An alert that is due, with its progress by the name of each route. */
export type Owed = News & { progress: Record<string, Progress> };

/** One alert, or a summary of several with the newest first. */
export type Bundle = [Alert, ...Alert[]];

/** `refused` surely did not arrive, `unanswered` may have, and `unaffordable` was never handed over. */
export type SendOutcome = 'sent' | 'refused' | 'unanswered' | 'unaffordable';

type Plan<R> = { messages: { route: R; alerts: Bundle }[]; owed: Owed[]; sent: SentMessage[] };

const UNTRIED = { attempts: 0, unanswered: 0, isSending: false };

function withNextTry(progress: Progress, channel: Channel, now: Date): Progress {
  const mayRepeat = progress.unanswered < MAX_UNANSWERED[channel];
  return { ...progress, dueAt: mayRepeat ? retryAfter(progress.attempts, now) : null };
}

/** Books the next attempt before this one starts, so that a twin run finds nothing to do. */
function begun({ attempts, unanswered, dueAt }: Progress, channel: Channel, now: Date): Progress {
  return withNextTry(
    { attempts: attempts + 1, unanswered: unanswered + 1, isSending: true, dueAt },
    channel,
    now,
  );
}

export function ended(progress: Progress, outcome: SendOutcome, channel: Channel, now: Date): Progress {
  const idle = { ...progress, isSending: false };
  if (outcome === 'refused') return withNextTry({ ...idle, unanswered: idle.unanswered - 1 }, channel, now);
  return outcome === 'unanswered' ? idle : { ...idle, dueAt: null };
}

export function withoutMessageOf({ id }: Alert, channel: Channel, sent: SentMessage[]): SentMessage[] {
  return sent.filter(
    (message) => message.channel !== channel || !message.alerts.some((one) => one.id === id),
  );
}

function isOvertaken(alert: Alert, { alert: other }: News): boolean {
  const isSameNews = (['kind', 'targetId', 'applicationId'] as const).every(
    (key) => other[key] === alert[key],
  );
  return isSameNews && other.createdAt > alert.createdAt;
}

/** Of all that one person is owed: what goes now, what waits until when, and what they will then have been sent. */
export function planDelivery<R extends Route>(
  due: Owed[],
  routes: R[],
  { preferences, sent }: Recipient,
  now: Date,
): Plan<R> {
  const plan: Plan<R> = { messages: [], owed: [], sent: sent.filter(({ at }) => at > subHours(now, 24)) };
  const summaries = new Map<R, { alerts: Bundle; record: SentMessage }>();

  const advance = (news: Owed, route: R): Progress => {
    const { alert, from } = news;
    const { name, channel } = route;
    const progress = news.progress[name] ?? { ...UNTRIED, dueAt: now };
    if (!progress.dueAt || (progress.isSending && progress.dueAt > now)) return progress;
    const isMailed =
      channel === 'sms' &&
      ALERT_KINDS[alert.kind].waitsMinutes &&
      routes.some((one) => one.channel === 'email');
    if (isMailed || due.some((other) => isOvertaken(alert, other))) return { ...progress, dueAt: null };

    const jobClass = jobClassOf(alert);
    const summary = jobClass === 'ordinary' ? summaries.get(route) : undefined;
    // A second attempt is the same message, and does not wait behind its first.
    const others = withoutMessageOf(alert, channel, plan.sent);
    const turn = turnOf(news, channel, { preferences, sent: others, summary: summary?.record }, now);
    if (!turn || turn > now) return { ...progress, isSending: false, dueAt: turn };

    if (summary) {
      summary.alerts.push(alert);
      summary.record.alerts.push({ id: alert.id, from });
    } else {
      const alerts: Bundle = [alert];
      plan.messages.push({ route, alerts });
      if (channel !== 'push') {
        const record = { channel, kind: alert.kind, jobClass, alerts: [{ id: alert.id, from }], at: now };
        plan.sent = [...others, record];
        if (jobClass === 'ordinary') summaries.set(route, { alerts, record });
      }
    }
    return begun(progress, channel, now);
  };

  const claim = ({ alert }: Owed): number => BUDGET_SHARES[priorityOf(alert)];
  for (const news of orderBy(due, [claim, ({ alert }) => alert.createdAt], ['desc', 'desc'])) {
    // A route that has been turned off since is given up.
    const progress = mapValues(news.progress, (one): Progress => ({ ...one, dueAt: null }));
    for (const route of routes) progress[route.name] = advance(news, route);
    plan.owed.push({ ...news, progress });
  }
  return plan;
}
