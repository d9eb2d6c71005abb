import { HttpsError } from 'firebase-functions/https';
import { isSharedCall } from '@/utils/callPath';
import { onPlainCall } from '../platform/onPlainCall';
import { RUNTIME } from '../platform/runtime';
import * as calls from '.';

/** Hands a request to the call that its address names, which checks its own caller, input and rate. */
export const routeCall = onPlainCall(RUNTIME, (request) => {
  const name = request.rawRequest.path.split('/').find(isSharedCall);
  if (!name) throw new HttpsError('not-found', 'No such call.');
  return calls[name].run(request);
});
