import { compact } from 'es-toolkit';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { shortName } from '@/domain/accounts/names';
import { maskContacts } from '@/domain/input/masking';
import { reviewContent } from '@/domain/moderation/content';
import { newCase } from '@/domain/moderation/schema';
import { reviewSchema } from '@/domain/reviews/schema';
import type { Review } from '@/types/review';
import { recentReviews, reviewsBy } from '../lifecycle/dealings';
import { jobOfRequest } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { announceReview } from './announceReview';
import { reviewIdOf } from './reviewIdOf';
import { storeReview } from './storeReview';

async function holdForModerator(work: Work, review: Review): Promise<void> {
  const { id, householdId: authorId, installerId } = review;
  const content = reviewContent(review, await work.read(table('installers').doc(installerId)));
  const held = newCase(
    {
      target: { kind: 'review', id },
      authorId,
      partyIds: compact([authorId, installerId]),
      content,
      reasons: ['repeat'],
    },
    work.now,
  );
  work.set(table('cases').doc(held.id), held);
}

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

    const others = await reviewsBy(work, caller.id, installer.id);
    const recent = (await recentReviews(work, caller.id, others))[installer.id] ?? 0;
    const isHeld = recent >= REPEAT_LIMIT.count;
    const marked = others
      .filter(({ isRepeat }) => !isRepeat)
      .map((other) => ({ before: other, after: { ...other, isRepeat: true } }));

    const review: Review = {
      id: ref.id,
      requestId,
      householdId: caller.id,
      authorName: shortName(caller.displayName),
      installerId: installer.id,
      stars,
      text,
      reply: null,
      isRepeat: recent + others.length > 0,
      ...(request.agreed && { wasAgreed: true }),
      isHeld,
      hidden: isHeld,
      hiddenReason: null,
      replyHidden: false,
      createdAt: work.now,
    };
    await storeReview(work, { after: review }, ...marked);
    await (isHeld ? holdForModerator(work, review) : announceReview(work, review));
    return { reviewId: ref.id };
  },
);
