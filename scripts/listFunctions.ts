import type { CloudFunction, CloudEvent } from 'firebase-functions/core';

export type BuiltFunction = { name: string; trigger: 'http' | 'schedule' | 'event' };

function triggerOf({ __endpoint: endpoint }: CloudFunction<CloudEvent<unknown>>): BuiltFunction['trigger'] {
  if (endpoint.callableTrigger ?? endpoint.httpsTrigger) return 'http';
  return endpoint.scheduleTrigger ? 'schedule' : 'event';
}

/** Every function that a build exports, named as Firebase names it: `media-upload` is one of a group. */
export function listFunctions(group: object): BuiltFunction[] {
  return Object.entries(group).flatMap(([name, member]: [string, object]) =>
    typeof member === 'function'
      ? [{ name, trigger: triggerOf(member as CloudFunction<CloudEvent<unknown>>) }]
      : listFunctions(member).map((inner) => ({ ...inner, name: `${name}-${inner.name}` })),
  );
}
