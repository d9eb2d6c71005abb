import { maskContacts } from '@/domain/input/masking';
import { isEditableAt, REVIEW_EDIT_DAYS, reviewSchema } from '@/domain/reviews/schema';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { reviewIdOf } from './reviewIdOf';
import { storeReview } from './storeReview';

export const editReview = transactionCall(
  { name: 'editReview', who: 'household', perHour: 30, schema: reviewSchema },
  async (work, caller, { requestId, stars, text: typed }) => {
    const text = maskContacts(typed);
    const before = await work.read(table('reviews').doc(reviewIdOf(requestId)));
    if (before?.householdId !== caller.id) throw refusal('not-found', 'not_found');

    if (before.stars !== stars || before.text !== text) {
      if (!isEditableAt(before, work.now))
        throw refusal('failed-precondition', 'review_locked', { days: REVIEW_EDIT_DAYS });
      await storeReview(work, { before, after: { ...before, stars, text, editedAt: work.now } });
    }
    return { reviewId: before.id };
  },
);
