import { listFunctions } from '@/scripts/listFunctions';
import { builtFunctions } from './builtFunctions';
import { functionsUrlOf, type Stack } from './stack/stack';

const TICK_MS = 60_000;

/** The emulator fires no schedule, so the demo runs each of them every minute. */
export function startTicker(stack: Stack): void {
  const schedules = listFunctions(builtFunctions()).filter(({ trigger }) => trigger === 'schedule');
  const tick = async (): Promise<void> => {
    for (const { name } of schedules) {
      const response = await fetch(`${functionsUrlOf(stack)}/${name}-0`, { method: 'POST' }).catch(
        () => null,
      );
      if (response?.ok === false) console.error(`The schedule ${name} answered ${response.status}.`);
    }
  };
  setInterval(tick, TICK_MS);
}
