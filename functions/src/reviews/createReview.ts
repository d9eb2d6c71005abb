import { shortName } from '@/domain/accounts/names';
import { maskContacts } from '@/domain/input/masking';
import { reviewSchema } from '@/domain/reviews/schema';
import type { Review } from '@/types/review';
import { notify } from '../alerts/notify';
import { jobOfRequest } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { reviewIdOf } from './reviewIdOf';
import { storeReview } from './storeReview';

/** A block never stops a review, or it would be a way to dodge a bad one. */
export const createReview = transactionCall(
  { name: 'createReview', who: 'household', perHour: 30, schema: reviewSchema },
  async (work, caller, { requestId, stars, text: typed }) => {
    const text = maskContacts(typed);
    const ref = table('reviews').doc(reviewIdOf(requestId));
    const [request, earlier] = await Promise.all([
      work.read(table('requests').doc(requestId)),
      work.read(ref),
    ]);
    if (request?.householdId !== caller.id) throw refusal('not-found', 'not_found');
    if (earlier) {
      const isRetry = earlier.stars === stars && earlier.text === text;
      if (!isRetry) throw refusal('already-exists', 'already_reviewed');
      return { reviewId: ref.id };
    }

    await sendEvent(work, await jobOfRequest(work, request), {
      type: 'review',
      by: 'household',
      reviewId: ref.id,
    });
    // Their applications lose their name only a moment after the account has gone.
    const installer =
      request.acceptedInstallerId && (await work.read(table('users').doc(request.acceptedInstallerId)));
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
    await notify(work, {
      userId: installer.id,
      fromId: caller.id,
      kind: 'review_received',
      targetId: ref.id,
      request,
    });
    return { reviewId: ref.id };
  },
);
