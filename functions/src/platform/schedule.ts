import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { TIME_ZONE } from '@/constants/app';
import { logCounts, logFailure } from './log';
import { RUNTIME } from './runtime';

/** `schedule` is in Romanian time, and `job` resolves to how many documents it handled. */
export function scheduled(
  name: string,
  schedule: string,
  job: (now: Date) => Promise<number>,
): ScheduleFunction {
  return onSchedule(
    { ...RUNTIME, schedule, timeZone: TIME_ZONE, maxInstances: 1, timeoutSeconds: 540 },
    async () => {
      try {
        logCounts(name, { handled: await job(new Date()) });
      } catch (error) {
        logFailure(name, error);
        throw new Error(`${name} failed.`);
      }
    },
  );
}
