import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { CallName, CallResult } from '@/types/calls';

type Caller = { id: string; role?: string } | null;
export type Call = <Name extends string>(
  caller: Caller,
  name: Name,
  input?: unknown,
) => Promise<CallResult<Name & CallName>>;

/** Runs callables' real handlers in this process, against the emulators. `media-upload` names a grouped one. */
export function handlerCaller(functions: () => object): Call {
  return (caller, name, input = {}) => {
    const callable = name
      .split('-')
      .reduce<unknown>((group, part) => (group as Record<string, unknown>)[part], functions());
    const request = {
      data: JSON.parse(JSON.stringify(input)) as unknown,
      auth: caller ? { uid: caller.id, token: { role: caller.role } } : undefined,
      rawRequest: { ip: '127.0.0.1', headers: {} },
    };
    return (callable as CallableFunction<unknown, Promise<never>>).run(request as unknown as CallableRequest);
  };
}
