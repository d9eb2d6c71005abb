import type { DocumentReference } from 'firebase-admin/firestore';
import type { Review } from '@/types/review';
import { table } from '../platform/collections';
import { reviewIdOf } from './reviewIdOf';

export function reviewRef(requestId: string): DocumentReference<Review> {
  return table('reviews').doc(reviewIdOf(requestId));
}
