import { millisecondsInMinute } from 'date-fns/constants';
import { httpsCallableFromURL } from 'firebase/functions';
import { WAKE_SUFFIX } from '@/constants/calls';
import { TIMEOUT_MS } from '@/constants/limits';
import type { CallInput, CallName, CallResult } from '@/types/calls';
import { callPath } from '@/utils/callPath';
import { withinTime } from '@/utils/timeout';
import { auth } from './firebase';
import { functions, functionsUrl } from './functions';

/** Cloud Functions keeps an idle instance for up to 15 minutes. */
const STAYS_AWAKE_MS = 5 * millisecondsInMinute;

const wokenAt = new Map<CallName, number>();

async function post<Result>(path: string, data: unknown, timeout: number): Promise<Result> {
  const send = httpsCallableFromURL<unknown, Result>(functions, `${functionsUrl}/${path}`, { timeout });
  return (await send(data)).data;
}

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
  return post(callPath(name), given, timeout);
}

/** Starts the call's function ahead of the call. If this fails, the call only takes longer. */
export function wakeServer(name: CallName): void {
  if (Date.now() - (wokenAt.get(name) ?? 0) < STAYS_AWAKE_MS) return;
  wokenAt.set(name, Date.now());
  post(callPath(name) + WAKE_SUFFIX, null, TIMEOUT_MS).catch(() => wokenAt.delete(name));
}
