import { maskContacts } from '@/domain/input/masking';
import { canBeAnswered, isAnswered, replySchema, wordingOf } from '@/domain/reviews/schema';
import { notify } from '../alerts/notify';
import { isBlockedBetween } from '../blocks/lookUp';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { storeReview } from './storeReview';

export const replyToReview = transactionCall(
  { name: 'replyToReview', who: 'installer', perHour: 60, schema: replySchema },
  async (work, caller, { reviewId, reviewSeen, text: typed }) => {
    const text = maskContacts(typed);
    const before = await work.read(table('reviews').doc(reviewId));
    if (before?.installerId !== caller.id || before.hidden) throw refusal('not-found', 'not_found');
    if (before.reply?.text === text) return;
    if (isAnswered(before)) throw refusal('already-exists', 'already_replied');
    const { householdId: userId, requestId: targetId } = before;
    if (!canBeAnswered(before) || (userId && (await isBlockedBetween(work, caller.id, userId))))
      throw refusal('failed-precondition', 'reply_unavailable');
    if (reviewSeen !== undefined && reviewSeen !== wordingOf(before))
      throw refusal('failed-precondition', 'review_changed');

    await storeReview(work, { before, after: { ...before, reply: { text, createdAt: work.now } } });
    if (!userId || !targetId) return;
    const request = await work.read(table('requests').doc(targetId));
    await notify(work, { userId, fromId: caller.id, kind: 'review_answered', targetId, request });
  },
);
