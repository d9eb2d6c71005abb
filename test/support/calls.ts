import { handlerCaller } from '@/dev/callHandler';
import * as functions from '@/functions/src';

export const call = handlerCaller(() => functions);

/** The reason that a call was refused for, or `not refused`. */
export function refusalOf(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'not refused',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}
