export type Review = {
  id: string;
  /** Null, like `householdId` and `authorName`, once the author has deleted their account. */
  requestId: string | null;
  householdId: string | null;
  authorName: string | null;
  installerId: string;
  stars: number;
  text: string;
  reply: { text: string; createdAt: Date } | null;
  hidden: boolean;
  hiddenReason: string | null;
  /** A moderator keeps the reply out of this public document. The reason is in the installer's notice. */
  replyHidden: boolean;
  /** Its household has reviewed this installer more than once. */
  isRepeat?: boolean;
  /** Its job was settled outside the app, and then entered by both sides. */
  wasAgreed?: boolean;
  /** Hidden only until a moderator has looked. */
  isHeld?: boolean;
  createdAt: Date;
  editedAt?: Date;
};

export type ReviewInput = { requestId: string; stars: number; text: string };
type ReplyInput = {
  reviewId: string;
  text: string;
  /** From `wordingOf`. Refused if the review has changed since. */
  reviewSeen?: string;
};

export type ReviewCalls = {
  createReview(input: ReviewInput): { reviewId: string };
  editReview(input: ReviewInput): { reviewId: string };
  replyToReview(input: ReplyInput): void;
};
