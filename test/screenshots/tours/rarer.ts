import { randomUUID } from 'node:crypto';
import { mediaKeeper } from '@/adapters/media/server';
import { storePhoto } from '@/adapters/media/server/uploads';
import { drawPicture } from '@/dev/seed/pictures';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import { shiftDay, wallClock } from '@/utils/romanianTime';
import { jobIn } from '../../support/jobStates';
import { changeProfile } from '../../support/profiles';
import type { Scene, Stage, Tour } from '../scene';

async function prepare({ maria, ioan, rival, company, requests, words: { title } }: Stage) {
  for (const state of ['expired', 'rejected', 'withdrawn'] as const)
    await jobIn(state, { household: maria, installer: ioan, rival }, { title });

  const photoKeys = [randomUUID(), randomUUID()];
  await storePhoto(maria.id, photoKeys[0], await drawPicture('boiler'));
  await storePhoto(maria.id, photoKeys[1], await drawPicture('gauge'));
  const request = table('requests').doc(requests.unanswered.id);
  const change = { ownerId: maria.id, usedBy: request.path, before: [], after: photoKeys };
  await Work.run((work) => mediaKeeper.changePhotos(work, change));
  await request.update({ photoKeys });

  const today = wallClock(new Date()).day;
  await changeProfile(company, { inactiveFrom: today, inactiveUntil: shiftDay(today, 7) });
}

const photo: Scene['shows'] = ({ page }) => page.getByTestId(/-summary$/).locator('img');

export const rarerForHousehold: Tour = {
  name: 'rarer household',
  user: ({ maria }) => maria,
  prepare,
  scenes: [
    {
      name: 'request-with-photos',
      path: ({ requests }) => `/requests/${requests.unanswered.id}`,
      shows: photo,
    },
    {
      name: 'profile-away',
      path: ({ company }) => `/installers/${company.id}`,
      shows: ({ page }) => page.getByTestId('profile-header'),
    },
    {
      name: 'request-expired',
      path: () => '/requests',
      act: async ({ page, t }) => {
        await page.getByText(t('requests.list.groups.expired')).waitFor();
        await page.getByTestId('request-card').last().click();
      },
      shows: ({ page }) => page.getByTestId('request-summary'),
    },
  ],
};

export const rarerForInstaller: Tour = {
  name: 'rarer installer',
  user: ({ ioan }) => ioan,
  prepare,
  scenes: [
    { name: 'job-with-photos', path: ({ requests }) => `/jobs/${requests.unanswered.id}`, shows: photo },
    {
      name: 'applications-ended',
      path: () => '/applications',
      shows: ({ page }) => page.getByTestId('own-application-card').nth(4),
    },
  ],
};
