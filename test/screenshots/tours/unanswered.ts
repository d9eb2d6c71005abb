import { expect, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { TIMEOUT_MS } from '@/constants/limits';
import { table } from '@/functions/src/platform/collections';
import { cutConnection, SEARCH_REQUESTS } from '../../browser/support/test';
import type { Scene, Tour } from '../scene';
import type { World } from '../world';

type Paths = Record<string, (world: World) => string>;

/** The account's listener works, so the app is online. Other listeners get their answers under a wrong id, and searches none. */
export async function loseAnswers(page: Page) {
  await page.route(SEARCH_REQUESTS, noop);
  await page.route(/Listen\/channel/, (route) => {
    const sent = route.request().postData();
    if (!sent) return route.continue();
    const fields = [...new URLSearchParams(sent)].map(([name, message]) => [
      name,
      message.includes('/users/') ? message : message.replace('"targetId":', '"targetId":9000'),
    ]);
    return route.continue({ postData: String(new URLSearchParams(fields)) });
  });
}

function statesOf([name, path]: [string, Scene['path']]): Scene[] {
  return [
    { name: `${name}-loading`, path, shows: ({ page }) => page.getByRole('progressbar') },
    {
      name: `${name}-error`,
      // A list is asked for only once its screen is drawn.
      act: ({ page, t }) =>
        expect(async () => {
          await page.clock.fastForward(TIMEOUT_MS);
          await expect(page.getByRole('button', { name: t('common.retry') }).first()).toBeVisible({
            timeout: 2000,
          });
        }).toPass(),
      shows: ({ page, t }) => page.getByRole('button', { name: t('common.retry') }),
    },
    {
      name: `${name}-unsaved`,
      act: ({ page }) => cutConnection(page),
      shows: ({ page, t }) => page.getByText(t('offline.nothingSaved')),
      leave: ({ page }) => page.context().setOffline(false),
    },
  ];
}

/** Each screen while it loads, once that has failed, and offline with nothing saved. */
function unanswered(name: string, user: (world: World) => World['maria'], paths: Paths): Tour {
  return {
    name: `unanswered-${name}`,
    user,
    prepare: async (stage) => {
      await table('users').doc(user(stage).id).update({ moderator: true });
      await stage.page.clock.install();
      await loseAnswers(stage.page);
      await stage.page.route('**/countModeration', (route) => route.abort());
    },
    scenes: Object.entries(paths).flatMap(statesOf),
  };
}

export const unansweredFind = unanswered('find', ({ maria }) => maria, {
  find: () => '/find',
  profile: ({ rival }) => `/installers/${rival.id}`,
});

export const unansweredHousehold = unanswered('household', ({ maria }) => maria, {
  requests: () => '/requests',
  offers: ({ requests }) => `/requests/${requests.open.id}`,
  'edit-request': ({ requests }) => `/new-request?editId=${requests.unanswered.id}`,
  favourites: () => '/favourites',
  inbox: () => '/inbox',
  blocked: () => '/blocked',
  queue: () => '/moderation',
  'moderation-notice': () => '/notices/any',
});

export const unansweredInstaller = unanswered('installer', ({ ioan }) => ioan, {
  jobs: () => '/jobs',
  job: ({ requests }) => `/jobs/${requests.unanswered.id}`,
  applications: () => '/applications',
  'own-profile': () => '/profile',
  'profile-editor': () => '/profile/edit',
  'my-reviews': () => '/profile/reviews',
});
