import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/constants/app';

/** Answers with its name, and then holds its process up until the next request has come. */
const busy = (name: string) =>
  onRequest({ region: FUNCTIONS_REGION }, (_, response) => {
    response.send(name);
    process.nextTick(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50));
  });

export const first = busy('first');
export const second = busy('second');
