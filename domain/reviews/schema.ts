import { millisecondsInDay } from 'date-fns/constants';
import { number, object, string } from 'yup';
import { TEXT_LENGTH } from '@/constants/limits';
import type { Review } from '@/types/review';
import { idField, paragraphsField } from '../input/fields';
import { problem } from '../input/problems';
import { STARS } from './ratings';

export const REVIEW_EDIT_DAYS = 14;

const REPLY_LENGTH = { ...TEXT_LENGTH.review, min: 1 };
const NO_STARS = problem('reviews.starsMissing');

export const reviewSchema = object({
  requestId: idField(),
  stars: number().typeError(NO_STARS).required(NO_STARS).oneOf<number>(STARS, NO_STARS),
  text: paragraphsField(TEXT_LENGTH.review),
});

export const replySchema = object({
  reviewId: idField(),
  text: paragraphsField(REPLY_LENGTH),
  reviewSeen: string(),
});

/** The last moment at which its author can change it. Editing does not extend it. */
export function editableUntil({ createdAt }: Pick<Review, 'createdAt'>): Date {
  return new Date(createdAt.getTime() + REVIEW_EDIT_DAYS * millisecondsInDay);
}

export function isEditableAt(review: Pick<Review, 'createdAt'>, now: Date): boolean {
  return now <= editableUntil(review);
}

/** A reply that a moderator has hidden was still the one reply. */
export function isAnswered({ reply, replyHidden }: Review): boolean {
  return reply !== null || replyHidden;
}

/** A reply could name an author who has since left. */
export function canBeAnswered(review: Review): boolean {
  return !isAnswered(review) && review.authorName !== null;
}

/** Equal for as long as a review says the same. */
export function wordingOf({ stars, text }: Review): string {
  return `${stars} ${text}`;
}
