import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { builtFunctions } from './builtFunctions';
import { functionsUrlOf, type Stack } from './stack/stack';

const TICK_MS = 60_000;

function scheduledNames(group: object): string[] {
  return Object.entries(group).flatMap(([name, member]: [string, ScheduleFunction | object]) => {
    if (typeof member !== 'function') return scheduledNames(member).map((inner) => `${name}-${inner}`);
    return 'scheduleTrigger' in (member as ScheduleFunction).__endpoint ? [name] : [];
  });
}

/** The emulator fires no schedule, so the demo runs each of them every minute. */
export function startTicker(stack: Stack): void {
  const tick = async (): Promise<void> => {
    for (const name of scheduledNames(builtFunctions())) {
      const response = await fetch(`${functionsUrlOf(stack)}/${name}-0`, { method: 'POST' }).catch(
        () => null,
      );
      if (response?.ok === false) console.error(`The schedule ${name} answered ${response.status}.`);
    }
  };
  setInterval(tick, TICK_MS);
}
