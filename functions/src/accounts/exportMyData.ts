import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { object } from 'yup';
import { longCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { heldFor, HOLDINGS } from './holdings';

async function collect<T>(
  query: Query<T>,
  describe: (found: QueryDocumentSnapshot<T>) => unknown,
): Promise<unknown[]> {
  const rows: unknown[] = [];
  await forEachFound(query, async (found) => rows.push(await describe(found)));
  return rows.filter(Boolean);
}

async function ownDocuments(userId: string): Promise<Record<string, unknown[]>> {
  const sections = HOLDINGS.filter(({ exported }) => exported).map(async ({ exported, ...holding }) => {
    const isExported = ([field]: [string, unknown]): boolean =>
      !Array.isArray(exported) || exported.includes(field);
    const rows = await collect(heldFor(userId, holding), (found) =>
      Object.fromEntries(Object.entries(found.data()).filter(isExported)),
    );
    return [holding.collection, rows] as const;
  });
  return Object.fromEntries(await Promise.all(sections));
}

export const exportMyData = longCall(
  { name: 'exportMyData', who: 'account', perHour: 5, schema: object() },
  async (account) => {
    const [documents, addresses, replies] = await Promise.all([
      ownDocuments(account.id),
      collect(table('requests').where('householdId', '==', account.id), async ({ id }) => {
        const contact = (await contactRef(id).get()).data();
        return contact && { requestId: id, ...contact };
      }),
      collect(table('reviews').where('installerId', '==', account.id), (review) => {
        const { reply } = review.data();
        return reply && { reviewId: review.id, ...reply };
      }),
    ]);
    const data = { exportedAt: new Date(), account, ...documents, addresses, replies };
    return { json: JSON.stringify(data, null, 2) };
  },
);
