import { TIMEOUT_MS } from '@/constants/limits';
import { table } from '@/functions/src/platform/collections';
import type { TabRoutes } from '@/types/navigation';
import type { User } from '@/types/user';
import type { Scene, Stage, Tour } from '../scene';

type Act = (stage: Stage) => Promise<unknown>;

function tab(name: keyof TabRoutes): Act {
  return ({ press, t }) => press(t(`tabs.${name}`), 'tab');
}

/** Once the first list is there, the database hears nothing more, though the phone seems connected. */
async function stall(stage: Stage, { id }: User, firstRow: string) {
  const { page } = stage;
  await page.clock.install();
  await page.reload();
  // Saved rows prove no connection, but a change that arrives does.
  await tab('Account')(stage);
  await table('users').doc(id).update({ displayName: 'Alex Marin' });
  await page.getByRole('heading', { name: 'Alex Marin' }).waitFor();
  await page.getByRole('tab').first().click();
  await page.getByTestId(firstRow).first().waitFor();
  await page.route(/firestore|\/documents/i, (route) =>
    route.request().method() === 'POST' ? undefined : route.continue(),
  );
}

function loadingThenFailed(name: string, act: Act, leave?: Act): Scene[] {
  return [
    { name: `${name}-loading`, act, shows: ({ page }) => page.getByRole('progressbar') },
    {
      name: `${name}-error`,
      act: ({ page }) => page.clock.fastForward(TIMEOUT_MS),
      shows: ({ page, t }) => page.getByRole('button', { name: t('common.retry') }),
      leave,
    },
  ];
}

function offline(name: string, open: Act): Scene {
  return {
    name: `${name}-offline`,
    act: async (stage) => {
      await stage.page.context().setOffline(true);
      await open(stage);
    },
    shows: ({ page }) => page.getByTestId('offline-banner'),
  };
}

export const householdSignal: Tour = {
  name: 'household-signal',
  user: ({ maria }) => maria,
  scenes: [
    ...loadingThenFailed(
      'profile',
      async (stage) => {
        await stall(stage, stage.maria, 'installer-card');
        await stage.press(stage.rival.displayName);
      },
      ({ press, t }) => press(t('common.back')),
    ),
    ...loadingThenFailed('requests', tab('Requests')),
    offline('requests', tab('Requests')),
    offline('favourites', tab('Favourites')),
    offline('account', tab('Account')),
    offline('find', tab('Find')),
    offline('new-request', ({ press, t }) => press(t('find.newRequest'))),
  ],
};

export const installerSignal: Tour = {
  name: 'installer-signal',
  user: ({ ioan }) => ioan,
  scenes: [
    ...loadingThenFailed(
      'inbox',
      async (stage) => {
        await stall(stage, stage.ioan, 'job-card');
        await stage.press(stage.t('alerts.title'));
      },
      ({ press, t }) => press(t('common.back')),
    ),
    offline('applications', tab('MyApplications')),
    offline('own-profile', tab('Profile')),
    offline('jobs', tab('Jobs')),
    offline('job', ({ press, requests }) => press(requests.unanswered.title)),
  ],
};
