import { retry } from 'es-toolkit';
import type { FirestoreError } from 'firebase/firestore/lite';
import { TIMEOUT_MS } from '@/constants/limits';
import { withinTime } from '@/utils/timeout';

const PAUSE_MS = 1000;

/** A request that never reaches the server fails as `unknown`. */
const UNANSWERED: FirestoreError['code'][] = ['unknown', 'unavailable'];

/** For a read through Firestore Lite, which sends a request only once. A weak signal drops some. */
export function untilAnswered<T>(read: () => Promise<T>, timeout = TIMEOUT_MS): Promise<T> {
  const givingUp = new AbortController();
  const answer = retry(read, {
    delay: PAUSE_MS,
    signal: givingUp.signal,
    shouldRetry: (error) => UNANSWERED.includes((error as FirestoreError).code),
  });
  return withinTime(answer, timeout).finally(() => givingUp.abort());
}
