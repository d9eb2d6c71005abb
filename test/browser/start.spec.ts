import { millisecondsInHour } from 'date-fns/constants';
import { TIMEOUT_MS } from '@/constants/limits';
import { ROLES } from '@/constants/signIn';
import { CLUJ } from '@/dev/sampleDocuments';
import { locate } from '@/domain/places';
import { en } from '@/locales/en';
import { loseAnswers } from '../screenshots/tours/unanswered';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser, kmNorth } from '../support/data';
import { button, inView } from './support/controls';
import { expect, savedFor, SEARCH_REQUESTS, stallFirestore, test } from './support/test';

/** A text that only its own code holds. */
const HEAVY_CODE = {
  'live Firestore': 'Could not reach Cloud Firestore backend',
  'Firestore Lite': 'Not supported by FetchConnection',
  Auth: 'identitytoolkit.googleapis.com',
  Sentry: '__SENTRY__',
  'the localities': 'Zimnicea',
  'the map': 'leaflet-container',
  'the forms': 'must be a valid email',
};

const MODULES_RUN = { path: `${__dirname}/support/modulesRun.js` };
const heavyIn = (code: string) => Object.keys(HEAVY_CODE).filter((name) => code.includes(HEAVY_CODE[name]));

test('after a restart, saved rows are drawn before any heavy code has run', async ({ openApp }) => {
  const accounts = { installer: await addInstaller(), household: await addUser() };
  const rows = { household: accounts.installer, installer: await addRequest(accounts.household) };

  for (const role of ROLES) {
    const page = await openApp(accounts[role]);
    await expect.poll(() => savedFor(page, accounts[role])).toContain(rows[role].id);
    await page.addInitScript(MODULES_RUN);
    await page.reload();

    const bundle = await page.request.get(await page.locator('script[src]').getAttribute('src'));
    expect(heavyIn(await bundle.text())).toEqual(Object.keys(HEAVY_CODE));
    expect.soft(heavyIn(await page.evaluate('codeBeforeFirstRow')), role).toEqual([]);
  }
});

test('a new phone has its rows before the live client has loaded', async ({ openApp }) => {
  await addInstaller();
  const page = await openApp(await addUser(), { path: 'about:blank' });
  await page.addInitScript(MODULES_RUN);
  // Timers run ten times slower, so that a busy machine does not use up the search's head start.
  await page.addInitScript(`{
    const set = setTimeout;
    window.setTimeout = (work, ms = 0, ...rest) => set(work, Math.min(ms * 10, 2 ** 31 - 1), ...rest);
  }`);
  await page.goto('/');

  expect(heavyIn(await page.evaluate('codeBeforeFirstRow'))).toEqual([
    'Firestore Lite',
    'Auth',
    'the localities',
  ]);
});

test('a new phone lists nobody until it knows its blocks, and asks again for what is dropped or hangs', async ({
  openApp,
}) => {
  const [household, blocked] = [await addUser(), await addInstaller({ displayName: 'Radu Blocat' })];
  await addInstaller();
  await call(household, 'blockPerson', { userId: blocked.id });
  const page = await openApp(household, { path: 'about:blank' });
  await page.clock.install();
  await loseAnswers(page);
  let tries = 0;
  await page.route(SEARCH_REQUESTS, (route) => {
    if (!route.request().postData()?.includes('"blocks"') || ++tries > 2) return route.continue();
    return tries === 1 && route.abort();
  });
  await page.goto('/');

  await expect.poll(() => tries).toBe(2);
  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await inView(page, 'installer-card').count()).toBe(0);
  await page.clock.fastForward(TIMEOUT_MS / 2);
  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  expect(await inView(page, 'installer-card').count()).toBe(1);
});

test('a new phone whose search is never answered says so after one timeout, and a retry asks again', async ({
  openApp,
}) => {
  await addInstaller();
  const page = await openApp(await addUser(), { path: 'about:blank' });
  await page.clock.install();
  await loseAnswers(page);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(inView(page, 'catchingUp-banner')).toBeVisible();
  await page.clock.fastForward(TIMEOUT_MS);
  await expect(button(page, en.common.retry)).toBeVisible({ timeout: TIMEOUT_MS / 2 });

  await page.unroute(SEARCH_REQUESTS);
  await button(page, en.common.retry).click();
  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
});

test('a first search survives a lost renewal of the sign-in', async ({ openApp }) => {
  await addInstaller();
  const page = await openApp(await addUser(), { path: 'about:blank' });
  await page.clock.setSystemTime(Date.now() + 2 * millisecondsInHour);
  let renewals = 0;
  // Auth loses the first as it starts, and the search the second.
  await page.route(/securetoken/, (route) => (++renewals > 2 ? route.continue() : route.abort()));
  await page.goto('/');

  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  expect(renewals).toBeGreaterThan(2);
});

test('a first search is the one that Find shows: the remembered place, radius and trades', async ({
  openApp,
}) => {
  const household = await addUser();
  await addInstaller();
  await addInstaller({ displayName: 'Dan Electrician', categories: ['electrical'] });
  await addInstaller({ displayName: 'Dan Departe', radiusKm: 5, ...kmNorth(7) });
  const page = await openApp(household, { path: 'about:blank' });
  const remembered = {
    findOrigin: { ...locate(CLUJ), source: 'centre' },
    findRadius: 5,
    findTrades: ['thermal'],
  };
  await page.addInitScript(
    ({ id, remembered }) => {
      for (const [name, value] of Object.entries(remembered))
        localStorage.setItem(`account.${id}.${name}`, JSON.stringify(value));
      navigator.geolocation.getCurrentPosition = () => console.error('The device was asked.');
    },
    { id: household.id, remembered },
  );
  await page.goto('/');

  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  await expect.poll(() => savedFor(page, household)).toContain('Ioan Mureșan');
  expect(await savedFor(page, household)).not.toMatch(/Dan Electrician|Dan Departe/);
});

test('after a restart, Find has a row to call before the server has answered', async ({ openApp }) => {
  const [installer, household] = await Promise.all([addInstaller(), addUser()]);
  const page = await openApp(household);
  await expect.poll(() => savedFor(page, household)).toContain(installer.id);

  await stallFirestore(page);
  await page.reload();

  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  // Had the app given up on the server first, it would say that it is offline.
  await expect(inView(page, 'catchingUp-banner')).toBeVisible();
});
