import { countBy, sortBy, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { object } from 'yup';
import { MAX_LIST_SIZE, PAGE_SIZE } from '@/constants/limits';
import { MAX_COUNTED } from '@/constants/moderation';
import { idField } from '@/domain/input/fields';
import { longCall } from '../platform/calls';
import { table } from '../platform/collections';
import { accountName } from './publicName';

// Ordering by a field leaves out the documents that lack it.
const suspendedUsers = table('users').orderBy('suspension.at', 'desc');

async function count<T>(query: Query<T>): Promise<number> {
  return (await query.limit(MAX_COUNTED).count().get()).data().count;
}

export const countModeration = longCall(
  { name: 'countModeration', schema: object(), who: 'moderator', perHour: 1200 },
  async () => {
    const [waiting, hiddenProfiles, hiddenReviews, suspended] = await Promise.all([
      count(table('cases')),
      count(table('installers').where('hidden', '==', true)),
      count(table('reviews').where('hidden', '==', true)),
      count(suspendedUsers),
    ]);
    return { waiting, hiddenProfiles, hiddenReviews, suspended };
  },
);

/** The installers behind the latest no-shows, the worst first. Moderators cannot read applications themselves. */
export const listNoShows = longCall(
  { name: 'listNoShows', schema: object(), who: 'moderator', perHour: 120 },
  async () => {
    const noShows = table('applications').where('visit.stage', '==', 'no_show');
    const latest = (await noShows.orderBy('createdAt', 'desc').limit(MAX_LIST_SIZE).get()).docs.map((found) =>
      found.data(),
    );
    const lately = countBy(latest, ({ installerId }) => installerId);
    const installers = uniqBy(latest, ({ installerId }) => installerId).filter(
      ({ installer }) => installer.name !== '',
    );
    const worst = sortBy(installers, [({ installerId }): number => -(lately[installerId] ?? 0)]).slice(
      0,
      PAGE_SIZE,
    );
    return Promise.all(
      worst.map(async ({ installerId: id, installer: { name } }) => ({
        id,
        name,
        noShows: await count(noShows.where('installerId', '==', id)),
        visits: await count(table('requests').where('acceptedInstallerId', '==', id)),
      })),
    );
  },
);

/** A call, because a user's document holds a phone number that moderators may not read. */
export const listSuspended = longCall(
  {
    name: 'listSuspended',
    schema: object({ afterId: idField().optional() }),
    who: 'moderator',
    perHour: 1200,
  },
  async (_, { afterId }) => {
    const last = afterId ? await table('users').doc(afterId).get() : undefined;
    const rest = last?.data()?.suspension ? suspendedUsers.startAfter(last) : suspendedUsers;
    return (await rest.limit(PAGE_SIZE).get()).docs.map((found) => {
      const user = found.data();
      return { id: user.id, name: accountName(user), reason: user.suspension?.reason ?? '' };
    });
  },
);
