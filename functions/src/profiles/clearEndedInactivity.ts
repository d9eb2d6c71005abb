import { ACTIVE, plannedInactivity } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { storeProfile } from '../directory/storeProfile';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { scheduled } from '../platform/schedule';
import { takeFreePlaces } from '../requests/freePlaces';

/** Every reader has known since midnight that the range has ended. The jobs that were missed can wait for the morning. */
export const clearEndedInactivity = scheduled('clearEndedInactivity', 'every day 07:05', (now) => {
  const today = wallClock(now).day;
  return changeEach(table('installers').where('inactiveUntil', '<', today), async (work, profile) => {
    if (plannedInactivity(profile, today)) return;
    const back = { ...profile, ...ACTIVE };
    await Promise.all([storeProfile(work, profile, back), takeFreePlaces(work, back)]);
  });
});
