import { installerName } from '@/domain/accounts/names';
import { contentBy, reviewContent } from '@/domain/moderation/content';
import { keptUntil } from '@/domain/moderation/schema';
import type { Review } from '@/types/review';
import { table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import { storeReview } from '../../reviews/storeReview';
import type { Subject } from './subject';

function amend(work: Work, review: Review, fields: Partial<Review>): Promise<void> {
  return storeReview(work, { before: review, after: { ...review, ...fields } });
}

export async function reviewSubject(work: Work, id: string): Promise<Subject | null> {
  const review = await work.read(table('reviews').doc(id));
  if (!review) return null;
  return {
    authorId: review.householdId,
    counterpartId: review.installerId,
    content: reviewContent(review),
    isVisibleTo: () => !review.hidden,
    measures: review.hidden
      ? { restore: () => amend(work, review, { hidden: false, hiddenReason: null }) }
      : { hide: (hiddenReason) => amend(work, review, { hidden: true, hiddenReason }) },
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
    }),
    isVisibleTo: () => !review.hidden && reply !== null,
    measures: reply ? { hide } : { restore },
  };
}
