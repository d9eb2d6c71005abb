import { maskContacts } from '@/domain/input/masking';
import { reviewSchema } from '@/domain/reviews/schema';
import type { Review } from '@/types/review';
import { shortName } from '@/domain/accounts/names';
import { notify } from '../alerts/notify';
import { isBlockedBetween } from '../blocks/lookUp';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { reviewRef } from './reviewRef';
import { storeReview } from './storeReview';

export const createReview = transactionCall(
  { name: 'createReview', who: 'household', perHour: 30, schema: reviewSchema },
  async (work, caller, { requestId, stars, text: typed }) => {
    const text = maskContacts(typed);
    const ref = reviewRef(requestId);
    const requestRef = table('requests').doc(requestId);
    const [request, earlier] = await Promise.all([work.read(requestRef), work.read(ref)]);
    if (request?.householdId !== caller.id) throw refusal('not-found', 'not_found');
    if (request.status !== 'completed') throw refusal('failed-precondition', 'review_before_completion');
    if (earlier) {
      const isRetry = earlier.stars === stars && earlier.text === text;
      if (!isRetry) throw refusal('already-exists', 'already_reviewed');
      return { reviewId: ref.id };
    }

    const installerId = request.acceptedInstallerId;
    const [installer, isBlocked] = installerId
      ? await Promise.all([
          work.read(table('users').doc(installerId)),
          isBlockedBetween(work, caller.id, installerId),
        ])
      : [];
    if (!installer) throw refusal('failed-precondition', 'reviewed_installer_gone');

    const review: Review = {
      id: ref.id,
      requestId,
      householdId: caller.id,
      authorName: shortName(caller.displayName),
      installerId: installer.id,
      stars,
      text,
      reply: null,
      hidden: false,
      hiddenReason: null,
      replyHidden: false,
      createdAt: work.now,
    };
    await storeReview(work, { after: review });
    work.update(requestRef, { reviewId: ref.id });
    // A block silences the alert but never stops the review, or it would be a way to dodge a bad one.
    if (!isBlocked)
      notify(work, { userId: installer.id, type: 'review_received', targetId: ref.id, about: request });
    return { reviewId: ref.id };
  },
);
