import type { Query } from 'firebase-admin/firestore';
import { doc, getDoc } from 'firebase/firestore/lite';
import { parseTree } from '@/domain/directory/tree';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { clientOf, isAllowed } from '../support/rules';
import type { Model } from './model';

export type Observed = Awaited<ReturnType<typeof observe>>;

/** The rule reads only the contact and the user, so it is asked again only when one of them has changed. */
const verdicts = new Map<string, Promise<boolean>>();

async function everything<T>(query: Query<T>) {
  const { docs } = await query.get();
  return docs.map((row) => ({
    ...row.data(),
    path: row.ref.path,
    version: row.updateTime.valueOf(),
    isRewritten: row.get('createdAt')?.toMillis() > row.createTime.toMillis(),
  }));
}

/** All that is stored, and whom the real rules let read each request's address. */
export async function observe({ people, jobs }: Model) {
  const [users, profiles, requests, contacts, applications, reviews, alerts, blocks, trees, tiles, listings] =
    await Promise.all([
      everything(table('users')),
      everything(table('installers')),
      everything(table('requests')),
      everything(firestore.collectionGroup('private')),
      everything(table('applications')),
      everything(table('reviews')),
      everything(table('notifications').select('userId', 'type', 'targetId', 'createdAt')),
      everything(table('blocks')),
      everything(table('directory')),
      everything(table('tiles')),
      everything(table('listings')),
    ]);
  const trackSamples = await everything(table('trackSamples'));
  const strangers = ['household', 'installer', 'moderator'].map(
    (part) => Object.values(people).findLast((person) => person.part === part)!.id,
  );

  const readers: Record<string, string[]> = {};
  for (const { id } of requests) {
    const path = `requests/${id}/private/contact`;
    const contact = contacts.find((stored) => stored.path === path);
    const applicants = applications
      .filter(({ requestId }) => requestId === id)
      .map(({ installerId }) => installerId);
    const tried = [
      ...new Set([
        jobs[id]?.householdId,
        contact?.householdId,
        contact?.sharedWith,
        ...applicants,
        ...strangers,
      ]),
    ].filter(Boolean);
    const mayRead = await Promise.all(
      tried.map((uid) => {
        const key = [path, contact?.version, uid, users.find((user) => user.id === uid)?.version].join();
        const role = people[uid].part === 'installer' ? 'installer' : 'household';
        if (!verdicts.has(key)) verdicts.set(key, isAllowed(getDoc(doc(clientOf({ uid, role }), path))));
        return verdicts.get(key);
      }),
    );
    readers[id] = tried.filter((_, index) => mayRead[index]).sort();
  }
  return {
    users,
    profiles,
    requests,
    contacts,
    applications,
    reviews,
    alerts,
    blocks,
    tree: parseTree(trees[0]),
    tiles,
    listings,
    trackSamples,
    readers,
  };
}
