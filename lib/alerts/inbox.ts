import { doc, limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import { MAX_BELL_COUNT } from '@/constants/alerts';
import { MAX_LIST_SIZE } from '@/constants/limits';
import type { Alert } from '@/types/alert';
import { table } from '../server/collections';
import { readSnapshots, watchList, writeNow, type Watch } from '../server/documents';

/** One more than the bell counts, to tell that there are more. */
export const UNREAD_WATCHED = MAX_BELL_COUNT + 1;

export function inboxOf(uid: string): QueryConstraint[] {
  return [where('userId', '==', uid), orderBy('createdAt', 'desc')];
}

export function unreadOf(uid: string): QueryConstraint[] {
  return [...inboxOf(uid), where('read', '==', false)];
}

function newestUnread(uid: string, count: number): Query<Alert> {
  return query(table('notifications'), ...unreadOf(uid), limit(count));
}

/** Firestore serves equal queries from one listener, so any number of watchers cost the reads of one. */
export function watchUnread(uid: string): Watch<Alert[]> {
  return watchList(newestUnread(uid, UNREAD_WATCHED));
}

export function markRead(rows: Pick<Alert, 'id'>[]): Promise<void> {
  return writeNow((transaction) =>
    rows.forEach(({ id }) => transaction.update(doc(table('notifications'), id), { read: true })),
  );
}

export async function markAllRead(uid: string): Promise<void> {
  let rows: { id: string }[];
  do {
    rows = await readSnapshots(newestUnread(uid, MAX_LIST_SIZE));
    if (rows.length > 0) await markRead(rows);
  } while (rows.length === MAX_LIST_SIZE);
}
