import { subMonths } from 'date-fns/subMonths';
import type { Query } from 'firebase-admin/firestore';
import { REPEAT_LIMIT } from '@/constants/moderation';
import type { Review } from '@/types/review';
import { table, type KeptRecord } from '../platform/collections';
import type { Work } from '../platform/work';

// How often a household has lately dealt with each installer, its earlier accounts included.

type Counts = Record<string, number>;

export async function readKeptRecord(work: Work, id: string): Promise<KeptRecord | undefined> {
  const kept = await work.read(table('keptRecords').doc(id));
  // Firestore deletes an expired document up to a day late.
  return kept && kept.expireAt > work.now ? kept : undefined;
}

function between<T>(rows: Query<T>, householdId: string, installerId?: string): Query<T> {
  const own = rows.where('householdId', '==', householdId);
  return installerId ? own.where('installerId', '==', installerId) : own;
}

function countRecent(
  rows: { installerId: string; createdAt: Date }[],
  now: Date,
  inherited: Counts = {},
): Counts {
  const since = subMonths(now, REPEAT_LIMIT.months);
  const counts = { ...inherited };
  for (const { installerId, createdAt } of rows)
    if (createdAt > since) counts[installerId] = (counts[installerId] ?? 0) + 1;
  return counts;
}

export function reviewsBy(work: Work, householdId: string, installerId?: string): Promise<Review[]> {
  return work.list(between(table('reviews'), householdId, installerId));
}

/** Pass `reviews` if they have been read already. */
export async function recentReviews(work: Work, householdId: string, reviews?: Review[]): Promise<Counts> {
  const kept = await readKeptRecord(work, householdId);
  return countRecent(reviews ?? (await reviewsBy(work, householdId)), work.now, kept?.reviews);
}

export async function recentJobs(work: Work, householdId: string, installerId?: string): Promise<Counts> {
  const completed = table('applications').where('visit.stage', '==', 'completed');
  const [jobs, kept] = await Promise.all([
    work.list(between(completed, householdId, installerId)),
    readKeptRecord(work, householdId),
  ]);
  return countRecent(jobs, work.now, kept?.jobs);
}
