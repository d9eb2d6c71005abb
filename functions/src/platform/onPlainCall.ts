import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Far past our own limit, which has words of its own, and far short of the stack's. */
const DECODABLE_DEPTH = 100;

function isPlain(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < DECODABLE_DEPTH &&
    !Buffer.isBuffer(value) &&
    !('@type' in value) &&
    Object.values(value).every((inner) => isPlain(inner, depth + 1))
  );
}

/**
 * Firebase decodes a body before any handler runs. If that fails, as on an `@type` key, it logs the input and answers 500.
 * A body with no data gets its ordinary 400.
 */
export function onPlainCall(
  options: CallableOptions,
  handle: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return new Proxy(onCall(options, handle), {
    apply: (serve, _, [request, response]: Parameters<Callable>): unknown => {
      if (!isPlain(request.body)) request.body = {};
      return serve(request, response);
    },
  });
}
