import { installerName } from '@/domain/accounts/names';
import { contentBy, reviewContent } from '@/domain/moderation/content';
import { keptUntil } from '@/domain/moderation/schema';
import type { Review } from '@/types/review';
import { table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import { announceReview } from '../../reviews/announceReview';
import { storeReview } from '../../reviews/storeReview';
import type { Subject } from './subject';

function amend(work: Work, review: Review, fields: Partial<Review>): Promise<void> {
  return storeReview(work, { before: review, after: { ...review, ...fields } });
}

export async function reviewSubject(work: Work, id: string): Promise<Subject | null> {
  const review = await work.read(table('reviews').doc(id));
  if (!review) return null;
  const { hidden, isHeld } = review;
  const hide = (hiddenReason: string): Promise<void> =>
    amend(work, review, { hidden: true, hiddenReason, isHeld: false });
  const restore = async (): Promise<void> => {
    await amend(work, review, { hidden: false, hiddenReason: null, isHeld: false });
    if (isHeld) await announceReview(work, review);
  };
  return {
    authorId: review.householdId,
    counterpartId: review.installerId,
    content: reviewContent(review, await work.read(table('installers').doc(review.installerId))),
    state: isHeld ? 'waiting' : hidden ? 'hidden' : 'visible',
    isVisibleTo: () => !hidden,
    measures: { ...((isHeld || !hidden) && { hide }), ...(hidden && { restore }) },
  };
}

export async function replySubject(work: Work, reviewId: string): Promise<Subject | null> {
  const review = await work.read(table('reviews').doc(reviewId));
  if (!review || (!review.reply && !review.replyHidden)) return null;

  const { installerId, reply } = review;
  const withheldRef = table('withheldReplies').doc(reviewId);
  const [withheld, profile] = await Promise.all([
    work.read(withheldRef),
    work.read(table('installers').doc(installerId)),
  ]);
  const hide = (): Promise<void> => {
    work.set(withheldRef, { installerId, reply, expireAt: keptUntil(work.now) });
    return amend(work, review, { reply: null, replyHidden: true });
  };
  const restore = (): Promise<void> => {
    work.delete(withheldRef);
    return amend(work, review, { reply: withheld?.reply ?? null, replyHidden: false });
  };
  return {
    authorId: installerId,
    counterpartId: review.householdId,
    content: contentBy(profile ? installerName(profile) : null, {
      text: (reply ?? withheld?.reply)?.text ?? '',
      review: { stars: review.stars, text: review.text },
    }),
    state: reply ? 'visible' : 'hidden',
    isVisibleTo: () => !review.hidden && reply !== null,
    measures: reply ? { hide } : { restore },
  };
}
