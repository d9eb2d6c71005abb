import { mapValues } from 'es-toolkit';
import { keptUntil } from '@/domain/moderation/schema';
import type { User } from '@/types/user';
import { storeBlock } from '../blocks/storeBlock';
import { readKeptRecord, recentJobs, recentReviews } from '../lifecycle/dealings';
import { separate } from '../moderation/blockPerson';
import { publicName } from '../moderation/publicName';
import { table } from '../platform/collections';
import { keyedHash, mailboxHash } from '../platform/keyedHash';
import type { Work } from '../platform/work';

const keptRecords = table('keptRecords');

function markOf({ id }: User): string {
  return keyedHash('left by', id);
}

/** For identifiers that an account is giving up: the blocks against it, and how often it dealt with each installer. */
export async function keepRecord(work: Work, user: User, identifiers: string[]): Promise<void> {
  if (identifiers.length === 0) return;
  const [blocks, reviews, jobs] = await Promise.all([
    work.list(table('blocks').where('blockedId', '==', user.id)),
    recentReviews(work, user.id),
    recentJobs(work, user.id),
  ]);
  if (blocks.length + Object.keys({ ...reviews, ...jobs }).length === 0) return;
  const blockerIds = blocks.map(({ blockerId }) => blockerId);
  const record = {
    userId: null,
    leftBy: markOf(user),
    blockerIds,
    reviews,
    jobs,
    expireAt: keptUntil(work.now),
  };
  for (const identifier of identifiers) work.set(keptRecords.doc(mailboxHash(identifier)), record);
}

/** An account leaves the same counts under its number and its address, so taking both must not double them. */
function larger(one: Record<string, number>, other: Record<string, number> = {}): Record<string, number> {
  return { ...other, ...mapValues(one, (count, id) => Math.max(count, other[id] ?? 0)) };
}

/** Moves what an identifier carries onto the account that takes it. Call it after storing that account. */
export async function inheritRecord(work: Work, user: User, identifier: string): Promise<void> {
  const hash = mailboxHash(identifier);
  const [kept, own] = await Promise.all([readKeptRecord(work, hash), readKeptRecord(work, user.id)]);
  if (!kept) return;
  work.delete(keptRecords.doc(hash));
  if (kept.leftBy === markOf(user)) return;

  work.set(keptRecords.doc(user.id), {
    ...kept,
    userId: user.id,
    blockerIds: [],
    reviews: larger(kept.reviews, own?.reviews),
    jobs: larger(kept.jobs, own?.jobs),
    expireAt: own && own.expireAt > kept.expireAt ? own.expireAt : kept.expireAt,
  });
  const name = await publicName(work, user);
  const blockers = await Promise.all(kept.blockerIds.map((id) => work.read(table('users').doc(id))));
  for (const blocker of blockers) {
    if (!blocker || blocker.id === user.id) continue;
    storeBlock(work, blocker, user, name);
    await separate(work, blocker, user.id);
  }
}
