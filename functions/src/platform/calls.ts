import { attempt } from 'es-toolkit';
import { once } from '@/utils/once';
import { HttpsError, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import type { Schema } from 'yup';
import { WAKE_SUFFIX } from '@/constants/calls';
import type { CallName, CallResult } from '@/types/calls';
import type { Role, User } from '@/types/user';
import { isSharedCall } from '@/utils/callPath';
import { callRate } from './callRate';
import { table } from './collections';
import { connectToFirestore } from './firebase';
import { cleanInput, refuseUnusable } from './input';
import { logFailure } from './log';
import { onPlainCall, type Callable } from './onPlainCall';
import { refusal } from './refusal';
import { RUNTIME } from './runtime';
import { isSessionOf, type Claims } from './session';
import { Work } from './work';

/** An adapter may add calls that the app's own source does not know. */
type ResultOf<Name> = Name extends CallName ? CallResult<Name> : unknown;

type Definition<Name, Input> = {
  name: Name;
  schema: Schema<Input>;
  maxCharacters?: number;
  runtime?: CallableOptions;
  /** Run when the function is woken, to spare its first call the work. It reads nothing from Firestore. */
  warmUp?: () => void;
  /** Starts reads that the handler will repeat, so that they travel with the caller's own. For a call of one role. */
  readAhead?(work: Work, input: Input): Promise<unknown>[];
};

type Access = {
  /** `member` is either role; `account` lets a suspended one in too. */
  who: Role | 'moderator' | 'member' | 'account';
  /** For each account. Refused calls count. */
  perHour: number;
};

function guarded(
  { name, maxCharacters, runtime, warmUp }: Omit<Definition<string, unknown>, 'schema'>,
  answer: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  if (runtime && isSharedCall(name))
    throw new Error(
      `${name} sets a runtime, so it needs a function of its own. Take it out of SHARED_CALLS.`,
    );
  return onPlainCall({ ...RUNTIME, ...runtime }, async (request) => {
    try {
      if (request.rawRequest?.path?.endsWith(WAKE_SUFFIX)) {
        warmUp?.();
        return await connectToFirestore();
      }
      refuseUnusable(request.data, maxCharacters);
      return await answer(request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // Firebase would log the whole error, and its message can quote what the caller typed.
      logFailure(name, error);
      throw refusal('unavailable', 'server_failed');
    }
  });
}

function admit(user: User, who: Access['who']): User {
  if (who === 'account') return user;
  if (user.suspension) throw refusal('permission-denied', 'account_suspended');
  if (who === 'member' || who === user.role || (who === 'moderator' && user.moderator)) return user;
  throw refusal('permission-denied', 'wrong_role');
}

/** A call that needs no sign-in, and so must limit its own rate. */
export function publicCall<Name extends CallName, Input>(
  definition: Definition<Name, Input>,
  handle: (input: Input, request: CallableRequest<unknown>) => Promise<CallResult<Name>>,
): Callable {
  return guarded(definition, (request) => handle(cleanInput(definition.schema, request.data), request));
}

type Asking = { auth?: { uid: string; token: Claims }; data: unknown };

type Handler<Input, Result> = (work: Work, caller: User, input: Input) => Promise<Result>;

async function runCall<Input, Result>(
  { name, schema, who, perHour, readAhead }: Definition<string, Input> & Access,
  { auth, data }: Asking,
  handle: Handler<Input, Result>,
  isProved: typeof isSessionOf = isSessionOf,
): Promise<Result> {
  if (!auth) throw refusal('unauthenticated', 'signed_out');
  const rate = callRate(auth.uid, name, perHour);
  let mustCount = false;
  try {
    return await Work.run(async (work) => {
      const input = once(() => cleanInput(schema, data, work.now));
      // Bad input is refused below, once the caller is known.
      const [, readsAhead] = attempt(() => (auth.token.role === who ? readAhead?.(work, input()) : []));
      const [user] = await Promise.all([
        work.read(table('users').doc(auth.uid)),
        rate.refuseIfSpent(),
        ...(readsAhead ?? []),
      ]);
      if (!user || !isProved(user, auth.token)) throw refusal('unauthenticated', 'signed_out');
      const caller = admit(user, who);
      mustCount = true;
      rate.count(work);
      return handle(work, caller, input());
    });
  } catch (error) {
    // The refusal has undone the count along with everything else.
    if (mustCount && error instanceof HttpsError) await Work.run(async (work) => rate.count(work));
    throw error;
  }
}

/** Runs a call's handler for someone who has no session, and is known by a link that only they were sent. */
export function asCaller<Input, Result>(
  definition: Definition<string, Input> & Access,
  asking: Asking,
  handle: Handler<Input, Result>,
): Promise<Result> {
  return runCall(definition, asking, handle, ({ role }, claims) => role === claims.role);
}

/** A signed-in call that is one transaction, from reading the caller to the last notification. */
export function transactionCall<Name extends string, Input>(
  definition: Definition<Name, Input> & Access,
  handle: (work: Work, caller: User, input: Input) => Promise<ResultOf<Name>>,
): Callable {
  return guarded(definition, (request) => runCall(definition, request, handle));
}

/** A signed-in call whose work is too long for a transaction, or reaches outside Firestore. */
export function longCall<Name extends string, Input>(
  definition: Definition<Name, Input> & Access,
  handle: (caller: User, input: Input, request: CallableRequest<unknown>) => Promise<ResultOf<Name>>,
): Callable {
  return guarded(definition, async (request) => {
    const admitted = await runCall(definition, request, async (_, caller, input) => ({ caller, input }));
    return handle(admitted.caller, admitted.input, request);
  });
}
