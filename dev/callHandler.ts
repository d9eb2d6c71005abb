import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { CallName, CallResult } from '@/types/calls';
import { callPath } from '@/utils/callPath';

type Caller = { id: string; role?: string } | null;
type Origin = { from?: string; claims?: object };
export type Call = <Name extends string>(
  caller: Caller,
  name: Name,
  input?: unknown,
  origin?: Origin,
) => Promise<CallResult<Name & CallName>>;

/** Runs callables' real handlers in this process, against the emulators. `media-upload` names a grouped one. */
export function handlerCaller(functions: () => object): Call {
  return (caller, name, input = {}, { from = '127.0.0.1', claims } = {}) => {
    const [deployed = '', ...rest] = callPath(name).split('/');
    const callable = deployed
      .split('-')
      .reduce<unknown>((group, part) => (group as Record<string, unknown>)[part], functions());
    const request = {
      data: JSON.parse(JSON.stringify(input)) as unknown,
      auth: caller ? { uid: caller.id, token: { role: caller.role, ...claims } } : undefined,
      rawRequest: { path: `/${rest.join('/')}`, headers: { 'x-forwarded-for': from } },
    };
    return (callable as CallableFunction<unknown, Promise<never>>).run(request as unknown as CallableRequest);
  };
}
