import * as functions from '@/functions/src';

type Caller = { id: string; role?: string } | null;

/** Runs a callable's real handler in this process, against the emulators. `media-upload` names a grouped one. */
export function call(caller: Caller, name: string, input: unknown = {}) {
  const callable = name.split('-').reduce((group, part) => group[part], functions);
  return callable.run({
    data: JSON.parse(JSON.stringify(input)),
    auth: caller ? { uid: caller.id, token: { role: caller.role } } : undefined,
    rawRequest: { ip: '127.0.0.1', headers: {} },
  });
}

/** The reason that a call was refused for, or `not refused`. */
export function refusalOf(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'not refused',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}
