import { handlerCaller } from '@/dev/callHandler';
import * as functions from '@/functions/src';
import type { User } from '@/types/user';

export const call = handlerCaller(() => functions);

/** The reason that a call was refused for, or `not refused`. */
export function refusalOf(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'not refused',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

/** A call from this network address, or with these claims in its token. */
export function callWith(
  { user, ...origin }: { from?: string; user?: User; claims?: object },
  name: string,
  data = {},
) {
  return call(user ?? null, name, data, origin);
}
