import { TimeoutError } from '@/utils/timeout';

/** For a message that was handed over, with no word of what became of it. */
export class Unanswered extends Error {
  readonly code = 'unanswered';
}

/** How `fetch` reports a connection that broke after it was made. */
const CUT_CONNECTION = ['UND_ERR_SOCKET', 'ECONNRESET'];

/** Whether a message may have arrived in spite of this failure. */
export function isUnanswered(error: unknown): boolean {
  if (error instanceof Unanswered || error instanceof TimeoutError) return true;
  const { name, cause } = (error ?? {}) as { name?: string; cause?: { code?: string } };
  return name === 'TimeoutError' || CUT_CONNECTION.includes(cause?.code ?? '');
}
