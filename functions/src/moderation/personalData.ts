import type { Query } from 'firebase-admin/firestore';
import type { Block, ModerationNotice, Report } from '@/types/moderation';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { decisions, notices, reports, withheldReplies } from './records';

type ModerationData = {
  blocks: Block[];
  reports: Pick<Report, 'target' | 'reason' | 'details' | 'createdAt'>[];
  notices: ModerationNotice[];
};

async function rowsOf<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((found) => found.data());
}

function deleteAll<T>(query: Query<T>): Promise<number> {
  return forEachFound(query, ({ ref }) => ref.delete());
}

/** For an export. It leaves out who blocked or reported this user, and what other people wrote. */
export async function moderationDataOf(userId: string): Promise<ModerationData> {
  const [blocks, made, received] = await Promise.all([
    rowsOf(table('blocks').where('blockerId', '==', userId)),
    rowsOf(reports.where('reporterId', '==', userId)),
    rowsOf(notices.where('userId', '==', userId)),
  ]);
  return {
    blocks,
    reports: made.map(({ target, reason, details, createdAt }) => ({ target, reason, details, createdAt })),
    notices: received,
  };
}

/** For a deleted account, and safe to repeat. Reported content stays, and so does the log, without the name. */
export async function eraseModerationData(userId: string): Promise<void> {
  await Promise.all([
    deleteAll(table('blocks').where('blockerId', '==', userId)),
    deleteAll(table('blocks').where('blockedId', '==', userId)),
    deleteAll(notices.where('userId', '==', userId)),
    deleteAll(withheldReplies.where('installerId', '==', userId)),
    forEachFound(reports.where('reporterId', '==', userId), ({ ref }) => ref.update({ reporterId: null })),
    ...['author', 'moderator'].map((part) =>
      forEachFound(decisions.where(`${part}.id`, '==', userId), ({ ref }) => ref.update({ [part]: null })),
    ),
  ]);
}
