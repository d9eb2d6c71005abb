import { httpsCallable } from 'firebase/functions';
import { TIMEOUT_MS } from '@/constants/limits';
import type { CallInput, CallName, CallResult } from '@/types/calls';
import { withinTime } from '@/utils/timeout';
import { auth, functions } from './firebase';

/** Await it before a call: Firebase would swallow a failure here, and call as if nobody were signed in. */
export async function renewToken(): Promise<string | undefined> {
  await auth.authStateReady();
  return auth.currentUser?.getIdToken();
}

export async function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  timeout = TIMEOUT_MS,
): Promise<CallResult<Name>> {
  await withinTime(renewToken(), timeout);
  // Firebase would send a field that is `undefined` as null.
  const given: unknown = JSON.parse(JSON.stringify(input));
  return (await httpsCallable<unknown, CallResult<Name>>(functions, name, { timeout })(given)).data;
}
