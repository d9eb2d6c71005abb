import { ACTIVE, plannedInactivity } from '@/domain/availability';
import { wallClock } from '@/domain/time';
import { storeProfile } from '../directory/storeProfile';
import { table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';

/** Only tidies up: every reader works out for itself that a range has ended. */
export const clearEndedInactivity = scheduled('clearEndedInactivity', 'every day 00:05', (now) => {
  const today = wallClock(now).day;
  return forEachFound(table('installers').where('inactiveUntil', '<', today), ({ ref }) =>
    Work.run(async (work) => {
      // The installer may have chosen new days since the query.
      const profile = await work.read(ref);
      if (profile && !plannedInactivity(profile, today))
        await storeProfile(work, profile, { ...profile, ...ACTIVE });
    }),
  );
});
