export { callHandler as call } from '@/dev/callHandler';

/** The reason that a call was refused for, or `not refused`. */
export function refusalOf(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'not refused',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}
