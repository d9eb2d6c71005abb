import { ACTIVE, plannedInactivity } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { storeProfile } from '../directory/storeProfile';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { scheduled } from '../platform/schedule';

/** Only tidies up: every reader works out for itself that a range has ended. */
export const clearEndedInactivity = scheduled('clearEndedInactivity', 'every day 00:05', (now) => {
  const today = wallClock(now).day;
  return changeEach(table('installers').where('inactiveUntil', '<', today), async (work, profile) => {
    if (!plannedInactivity(profile, today)) await storeProfile(work, profile, { ...profile, ...ACTIVE });
  });
});
