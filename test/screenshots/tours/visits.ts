import { table } from '@/functions/src/platform/collections';
import type { Role } from '@/types/user';
import { jobIn } from '../../support/jobStates';
import { dialog, type Scene, type Tour } from '../scene';

const STATES = [
  'unscheduled',
  'scheduled-proposed',
  'scheduled-on-the-way',
  'due',
  'done',
  'called_off',
  'no_show',
  'completed-by-itself',
  'completed-no-show-replaced',
  'cancelled',
  'scheduled',
] as const;

function visitScenes(side: Role): Scene[] {
  return STATES.map((state) => ({
    name: `visit-${side}-${state}`,
    act: async ({ page, maria, ioan, rival, words: { title, description, address } }) => {
      const { id } = await jobIn(
        state,
        { household: maria, installer: ioan, rival },
        { title, description, address },
      );
      await page.goto(`/${side === 'household' ? 'requests' : 'jobs'}/${id}`);
    },
    shows: ({ page, t }) => page.getByText(t('visits.history.posted')),
  }));
}

export const householdVisits: Tour = {
  name: 'household visits',
  user: ({ maria }) => maria,
  scenes: [
    ...visitScenes('household'),
    dialog('propose-time', ({ press, t }) => press(t('visits.steps.propose'))),
    {
      name: 'requests-with-visits',
      path: () => '/requests',
      shows: ({ page }) => page.getByTestId('request-card'),
    },
    {
      name: 'outdated-app',
      act: () => table('service').doc('release').set({ oldestAppVersion: '99.0.0' }),
      shows: ({ page, t }) => page.getByText(t('update.savedNumbers')),
    },
  ],
};

export const installerVisits: Tour = {
  name: 'installer visits',
  user: ({ ioan }) => ioan,
  scenes: [
    ...visitScenes('installer'),
    dialog('on-my-way', ({ press, t }) => press(t('visits.steps.on_my_way'))),
    dialog('cannot-come', ({ press, t }) => press(t('visits.steps.cannot_come'))),
    {
      name: 'applications-with-visits',
      path: () => '/applications',
      shows: ({ page }) => page.getByTestId('own-application-card'),
    },
  ],
};
