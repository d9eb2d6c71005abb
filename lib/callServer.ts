import { httpsCallable } from 'firebase/functions';
import { TIMEOUT_MS } from '@/constants/limits';
import type { CallInput, CallName, CallResult } from '@/types/calls';
import { functions } from './firebase';

export async function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  timeout = TIMEOUT_MS,
): Promise<CallResult<Name>> {
  // Firebase would send a field that is `undefined` as null.
  const given: unknown = JSON.parse(JSON.stringify(input));
  return (await httpsCallable<unknown, CallResult<Name>>(functions, name, { timeout })(given)).data;
}
