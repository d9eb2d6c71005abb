import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { object } from 'yup';
import { moderationDataOf } from '../moderation/personalData';
import { longCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';

/** Leaves out a document of which there is nothing to say. */
async function collect<T>(
  query: Query<T>,
  describe: (found: QueryDocumentSnapshot<T>) => unknown = (found) => found.data(),
): Promise<unknown[]> {
  const rows: unknown[] = [];
  await forEachFound(query, async (found) => rows.push(await describe(found)));
  return rows.filter(Boolean);
}

async function householdData(userId: string): Promise<object> {
  return {
    requests: await collect(table('requests').where('householdId', '==', userId), async (request) => ({
      ...request.data(),
      contact: (await contactRef(request.id).get()).data(),
    })),
    reviews: await collect(table('reviews').where('householdId', '==', userId)),
    favourites: await collect(table('favourites').where('householdId', '==', userId), (favourite) => {
      const { installerId, list, createdAt } = favourite.data();
      return { installerId, list, createdAt };
    }),
  };
}

async function installerData(userId: string): Promise<object> {
  return {
    profile: (await table('installers').doc(userId).get()).data(),
    applications: await collect(table('applications').where('installerId', '==', userId)),
    replies: await collect(
      table('reviews').where('installerId', '==', userId),
      (review) => review.data().reply,
    ),
  };
}

export const exportMyData = longCall(
  { name: 'exportMyData', who: 'account', perHour: 5, schema: object() },
  async (account) => {
    const { id, role } = account;
    const [ofRole, notifications, devices, moderation] = await Promise.all([
      role === 'household' ? householdData(id) : installerData(id),
      collect(table('notifications').where('userId', '==', id)),
      collect(table('deviceTokens').where('userId', '==', id)),
      moderationDataOf(id),
    ]);
    const data = { exportedAt: new Date(), account, ...ofRole, notifications, devices, ...moderation };
    return { json: JSON.stringify(data, null, 2) };
  },
);
