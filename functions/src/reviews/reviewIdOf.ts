import { keyedHash } from '../platform/keyedHash';
import { idOf } from '../platform/ids';

/**
 * Made from its request, so that a request can have only one. Keyed, so that nobody can work out
 * which request a review belonged to once its author has left.
 */
export function reviewIdOf(requestId: string): string {
  return idOf(keyedHash('review', requestId));
}
