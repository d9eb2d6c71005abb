import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { compact, uniq } from 'es-toolkit';
import { DELIVERY_HOURS } from '@/constants/alerts';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import type { News } from '@/domain/alerts/pace';
import { ended, planDelivery, withoutMessageOf, type Bundle, type SendOutcome } from '@/domain/alerts/plan';
import { oneAtATime } from '@/utils/oneAtATime';
import { withinTime } from '@/utils/timeout';
import { isUnanswered } from '../gateways/unanswered';
import { table, type Delivery } from '../platform/collections';
import { logFailure } from '../platform/log';
import { Work } from '../platform/work';
import { routesTo, type Route } from './routes';
import { stillNews } from './stillNews';

type Message = { route: Route; alerts: Bundle };

/** Longer than a gateway's own timeout, which SMTP applies to each of its steps. */
const SEND_DEADLINE_MS = 3 * GATEWAY_TIMEOUT_MS;

export const deliveries = table('deliveries');
const sentMessages = table('sentMessages');

function deliveryOf(userId: string, progress: Delivery['progress'], now: Date): Delivery {
  const times = compact(Object.values(progress).map(({ dueAt }) => dueAt));
  return {
    userId,
    progress,
    dueAt: times.length > 0 ? min(times) : null,
    expireAt: addHours(now, 2 * DELIVERY_HOURS),
  };
}

/** Of these alerts, those still worth sending, and the ways to send them. */
function readNews(userId: string, alertIds: string[], now: Date): Promise<{ news: News[]; routes: Route[] }> {
  return Work.look(async (work) => {
    const user = await work.read(table('users').doc(userId));
    const routes = user ? await routesTo(user) : [];
    if (!user || routes.length === 0) return { news: [], routes };
    const alerts = await Promise.all(alertIds.map((id) => work.read(table('notifications').doc(id))));
    const news = await Promise.all(compact(alerts).map((alert) => stillNews(work, user, alert, now)));
    return { news: compact(news), routes };
  });
}

/** One transaction decides and books what goes, so that twin runs neither repeat a message nor pass a cap together. */
async function claimMessages(userId: string, newIds: string[], now: Date): Promise<Message[]> {
  const waiting = await deliveries.where('userId', '==', userId).where('dueAt', '<=', now).get();
  const alertIds = uniq([...newIds, ...waiting.docs.map(({ id }) => id)]);
  const { news, routes } = await readNews(userId, alertIds, now);
  if (news.length === 0 && waiting.empty) return [];

  return Work.run(async (work) => {
    const [user, record, ...stored] = await Promise.all([
      work.read(table('users').doc(userId)),
      work.read(sentMessages.doc(userId)),
      ...alertIds.map((id) => work.read(deliveries.doc(id))),
    ]);
    const due = alertIds.flatMap((id, index) => {
      const delivery = stored[index];
      if (delivery && (!delivery.dueAt || delivery.dueAt > now)) return [];
      const wanted = user && news.find(({ alert }) => alert.id === id);
      if (!wanted && delivery) work.update(deliveries.doc(id), { dueAt: null });
      return wanted ? { ...wanted, progress: delivery?.progress ?? {} } : [];
    });
    if (!user) return [];

    const { messages, owed, sent } = planDelivery(
      due,
      routes,
      { preferences: user.alerts, sent: record?.sent ?? [] },
      now,
    );
    for (const { alert, progress } of owed)
      work.set(deliveries.doc(alert.id), deliveryOf(userId, progress, now));
    if (messages.length > 0)
      work.set(sentMessages.doc(userId), { userId, sent, expireAt: addHours(now, 24) });
    return messages;
  });
}

function recordOutcome(
  { route: { name, channel }, alerts }: Message,
  outcome: SendOutcome,
  now: Date,
): Promise<void> {
  const [{ userId }] = alerts;
  const isUnsent = outcome === 'refused' || outcome === 'unaffordable';
  return Work.run(async (work) => {
    const [record, ...stored] = await Promise.all([
      isUnsent ? work.read(sentMessages.doc(userId)) : undefined,
      ...alerts.map(({ id }) => work.read(deliveries.doc(id))),
    ]);
    if (record)
      work.update(sentMessages.doc(userId), { sent: withoutMessageOf(alerts[0], channel, record.sent) });
    alerts.forEach(({ id }, index) => {
      const progress = stored[index]?.progress;
      const own = progress?.[name];
      if (own)
        work.set(
          deliveries.doc(id),
          deliveryOf(userId, { ...progress, [name]: ended(own, outcome, channel, now) }, now),
        );
    });
  });
}

function send({ route, alerts }: Message, now: Date): Promise<SendOutcome> {
  return withinTime(route.send(alerts, now), SEND_DEADLINE_MS).catch((error: unknown) => {
    logFailure(`${route.channel} alert`, error);
    return isUnanswered(error) ? 'unanswered' : 'refused';
  });
}

/** Makes one attempt at whatever a person is due, these new alerts included. Safe to repeat, and to run twice at once. */
export async function deliverTo(userId: string, now: Date, newIds: string[] = []): Promise<void> {
  const messages = await claimMessages(userId, newIds, now);
  // The messages go together, so that a hanging channel holds up no other. Their records share documents.
  const inTurn = oneAtATime();
  await Promise.all(
    messages.map(async (message) => {
      const outcome = await send(message, now);
      await inTurn(() => recordOutcome(message, outcome, now));
    }),
  );
}
