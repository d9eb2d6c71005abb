import { retry } from 'es-toolkit';
import { TIMEOUT_MS } from '@/constants/limits';
import { TimeoutError, withinTime } from '@/utils/timeout';
import { isUnreachable } from './errors';

const PAUSE_MS = 1000;

/**
 * For a read through Firestore Lite, which sends a request only once. A weak signal drops some, and leaves some hanging.
 * A large answer may only be slow, and a second copy would halve its speed.
 */
export function untilAnswered<T>(
  read: () => Promise<T>,
  { timeout = TIMEOUT_MS, isLarge = false } = {},
): Promise<T> {
  const givingUp = new AbortController();
  const firstAnswer = new Promise<T>((resolve, reject) => {
    retry(() => withinTime(read().then(resolve), isLarge ? timeout : timeout / 2), {
      delay: PAUSE_MS,
      signal: givingUp.signal,
      shouldRetry: (error) => error instanceof TimeoutError || isUnreachable(error),
    }).catch(reject);
  });
  return withinTime(firstAnswer, timeout).finally(() => givingUp.abort());
}
