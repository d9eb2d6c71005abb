import type { Case, Decision, ModerationNotice, Report } from '@/types/moderation';
import type { Review } from '@/types/review';
import { collectionOf } from '../platform/collections';

type WithheldReply = Pick<Review, 'installerId' | 'reply'> & { expireAt: Date };

export const reports = collectionOf<Report>('reports');
export const cases = collectionOf<Case>('cases');
export const decisions = collectionOf<Decision>('decisions');
export const notices = collectionOf<ModerationNotice>('notices');

/** By review id. Rules cannot hide one field of a public review, so a hidden reply waits here. */
export const withheldReplies = collectionOf<WithheldReply>('withheldReplies');
