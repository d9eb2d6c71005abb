import { addHours } from 'date-fns/addHours';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { DELIVERY_HOURS } from '@/constants/alerts';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import { quietUntil, retryAfter } from '@/domain/alerts/timing';
import type { User } from '@/types/user';
import { withinTime } from '@/utils/timeout';
import { table, type Delivery } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { logFailure } from '../platform/log';
import { RUNTIME } from '../platform/runtime';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';
import { recipientOf } from './recipient';
import { routesTo, type Route } from './routes';

type DeliveryRef = DocumentReference<Delivery>;

/** Longer than a gateway's own timeout, which SMTP applies to each of its steps. */
const SEND_DEADLINE_MS = 3 * GATEWAY_TIMEOUT_MS;

export const deliveries = table('deliveries');

/** Books the next attempt before this one starts, so that a twin run finds nothing due and a crash loses nothing. */
function claimRoutes(ref: DeliveryRef, routes: Route[], user: User, now: Date): Promise<Route[]> {
  const untried: Delivery = {
    sentRoutes: [],
    attempts: 0,
    dueAt: now,
    expireAt: addHours(now, 2 * DELIVERY_HOURS),
  };
  return Work.run(async (work) => {
    const delivery = (await work.read(ref)) ?? untried;
    if (!delivery.dueAt || delivery.dueAt > now) return [];
    const morning = quietUntil(user.alerts, now);
    if (morning) {
      work.set(ref, { ...delivery, dueAt: morning });
      return [];
    }
    const unsent = routes.filter(({ name }) => !delivery.sentRoutes.includes(name));
    const attempts = delivery.attempts + 1;
    work.set(ref, { ...delivery, attempts, dueAt: unsent.length > 0 ? retryAfter(attempts, now) : null });
    return unsent;
  });
}

/** Each success is recorded as it comes, whatever becomes of the others. */
async function sendBy(routes: Route[], ref: DeliveryRef): Promise<void> {
  let unsent = routes.length;
  const sendAndRecord = async (route: Route): Promise<void> => {
    await route.send();
    unsent -= 1;
    await ref.update({ sentRoutes: FieldValue.arrayUnion(route.name), ...(unsent === 0 && { dueAt: null }) });
  };
  await Promise.all(
    routes.map((route) =>
      withinTime(sendAndRecord(route), SEND_DEADLINE_MS).catch((error: unknown) =>
        logFailure(`${route.channel} alert`, error),
      ),
    ),
  );
}

/** Makes one attempt at whatever is due. Safe to repeat, and to run twice at once. */
export async function deliver(alertId: string, now: Date): Promise<'wanted' | 'unwanted'> {
  const alert = (await table('notifications').doc(alertId).get()).data();
  const user = alert && (await recipientOf(alert, now));
  const routes = user ? await routesTo(user, alert) : [];
  if (!user || routes.length === 0) return 'unwanted';
  const ref = deliveries.doc(alertId);
  await sendBy(await claimRoutes(ref, routes, user, now), ref);
  return 'wanted';
}

export const deliverAlert = onDocumentCreated(
  { ...RUNTIME, document: 'notifications/{id}', retry: true },
  ({ params }) => deliver(params.id, new Date()),
);

export const retryAlerts = scheduled('retryAlerts', 'every 2 minutes', (now) =>
  forEachFound(deliveries.where('dueAt', '<=', now), async ({ id, ref }) => {
    // The time is read afresh, as an attempt booked from the start of a long run could be due at once.
    if ((await deliver(id, new Date())) === 'unwanted') await ref.update({ dueAt: null });
  }),
);
