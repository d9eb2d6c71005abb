import type { DocumentReference } from 'firebase-admin/firestore';
import type { Review } from '@/types/review';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';

/** Named after its request, so that a request can have only one. */
export function reviewRef(requestId: string): DocumentReference<Review> {
  return table('reviews').doc(idOf('review', requestId));
}
