import { OLDEST_APP_VERSION } from '@/constants/app';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { Work } from '../platform/work';
import { toFormat2 } from './toFormat2';

/** Each brings data of the format before it to its own. Each can be cut short, and run again. */
const MIGRATIONS = [{ format: 2, run: toFormat2 }];

/** Resolves to the formats that it passed through. Users are raised last, so any older one means unfinished work. */
export async function migrate(): Promise<number[]> {
  const passed: number[] = [];
  for (const { format, run } of MIGRATIONS) {
    const older = table('users').where('formatVersion', '<', format);
    if ((await older.limit(1).get()).empty) continue;
    await run();
    await forEachFound(older, ({ ref }) =>
      // An account may be deleted meanwhile.
      Work.run(async (work) => (await work.read(ref)) && work.update(ref, { formatVersion: format })),
    );
    passed.push(format);
  }
  await table('service').doc('release').set({ oldestAppVersion: OLDEST_APP_VERSION });
  return passed;
}
