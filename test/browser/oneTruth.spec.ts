import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { TIMEOUT_MS } from '@/constants/limits';
import { daysFromNow, sampleApplication, sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { rowOf } from '@/domain/directory/rows';
import { weekAwayFrom, WEEKDAYS } from '@/domain/profiles/availability';
import { DIRECTORY_FRESH_MS } from '@/lib/directory/cachedReader';
import { wallClock } from '@/utils/romanianTime';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser } from '../support/data';
import { addCast, jobIn } from '../support/jobStates';
import { entry, profileEntry, storeAll, times } from '../support/longLists';
import { addFavourite, changeProfile } from '../support/profiles';
import { button, input, inView, openTab, radio, shows } from './support/controls';
import { fillRequest, storedRequests } from './support/requests';
import {
  cutConnection,
  expect,
  restartOffline,
  savedFor,
  setServerTime,
  stallFirestore,
  test,
} from './support/test';

test.describe('fault: what Favourites has shown of an installer, Find and the profile show offline', () => {
  const today = () => wallClock(new Date()).day;
  for (const [name, change, inFavourites, callsOnFind] of [
    ['a new number', () => ({ phone: '+40744000999', displayName: 'Ioan Nou' }), 'Ioan Nou', 1],
    ['a pause', () => weekAwayFrom(today()), 'Unavailable until', 0],
    ['leaving', () => ({ hidden: true }), 'Thermal · Cluj-Napoca', 0],
  ] as const) {
    test(name, async ({ openApp }) => {
      const [household, installer] = [await addUser(), await addInstaller()];
      await addFavourite(household, installer);
      const page = await openApp(household);
      await button(page, /Ioan Mureșan.*km/).click();
      await expect(inView(page, 'profile-header')).toBeVisible();
      await button(page, 'Back').click();
      await openTab(page, 'Favourites');
      await changeProfile(installer, change());
      await shows(page, inFavourites);

      await cutConnection(page);
      await openTab(page, 'Find');
      await expect(button(page, /^Call Ioan/)).toHaveCount(callsOnFind);
      await expect.poll(() => savedFor(page, household)).toContain('"revision":1');
      await page.goto(`/installers/${installer.id}`);
      await shows(page, name === 'leaving' ? 'no longer available' : inFavourites);
      await expect(button(page, 'Call')).toHaveCount(callsOnFind);
      if (callsOnFind)
        await button(page, 'Call')
          .click()
          .then(() => shows(page, '+40 744 000 999'));
    });
  }
});

test('fault: a job that My Applications shows as off or withdrawn opens so offline', async ({ openApp }) => {
  const cast = await addCast();
  const [applied, booked] = [
    await jobIn('applied', cast, { title: 'Cold radiator' }),
    await jobIn('scheduled', cast),
  ];
  const page = await openApp(cast.installer, { path: '/applications' });
  const look = async (title: RegExp, testId: string, text: string) => {
    await button(page, title).click();
    await expect(inView(page, testId)).toContainText(text);
    await button(page, 'Back').click();
  };
  await look(/Boiler will not/, 'job-summary', 'Assigned');
  await look(/Cold radiator/, 'own-application', 'Pending');
  await booked.cancel();
  await applied.withdraw();
  await expect(button(page, 'Withdrawn (1)')).toBeVisible();

  await cutConnection(page);
  await look(/Boiler will not/, 'visit', 'The visit is off');
  await look(/Boiler will not/, 'job-summary', 'Cancelled');
  await look(/Cold radiator/, 'own-application', 'Withdrawn');
});

test('fault: after a lost reply, a review takes the new stars, and row, header and list agree on them', async ({
  openApp,
}) => {
  const cast = await addCast();
  const job = await jobIn('completed', cast);
  const page = await openApp(cast.household, { path: `/requests/${job.id}` });
  await page.route('**/createReview', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Leave a review').click();
  await radio(page, '2 stars').click();
  await button(page, 'Submit').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await radio(page, '4 stars').click();
  await button(page, 'Submit').click();

  await button(page, /^Ioan Mureșan/).click();
  await expect(inView(page, 'profile-header')).toContainText('4.0 · 1 review');
  await call(cast.household, 'editReview', { requestId: job.id, stars: 3, text: 'On second thoughts.' });
  await expect(inView(page, 'profile-header')).toContainText('3.0 · 1 review');
  await expect(inView(page, 'review-card')).toContainText('On second thoughts.');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(inView(page, 'installer-card').first()).toContainText('3.0 (1)');
});

test('fault: a slow search shows a spinner and then a retry, never the saved part of its answer', async ({
  openApp,
}) => {
  await addInstaller();
  const household = await addUser();
  const page = await openApp(household, { path: 'about:blank' });
  await page.clock.install();
  await page.goto('/');
  await expect.poll(() => savedFor(page, household)).toContain('favourites');
  await page.clock.fastForward(DIRECTORY_FRESH_MS);
  const release = await stallFirestore(page);

  await button(page, 'Map').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(inView(page, 'map')).toHaveCount(0);
  await page.clock.fastForward(TIMEOUT_MS);
  await expect(button(page, 'Try again')).toBeVisible();
  release();
  await button(page, 'Try again').click();
  await expect(inView(page, 'map')).toBeVisible();
});

test('what the server has yet to confirm is marked so, and a profile that is slow can already be called', async ({
  openApp,
}) => {
  await addInstaller();
  const page = await openApp(await addUser());
  await expect(inView(page, 'installer-card')).toHaveCount(1);
  const release = await stallFirestore(page);
  await button(page, /Ioan Mureșan.*km/).click();
  await expect(inView(page, 'catchingUp-banner')).toBeVisible();
  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  release();
  await expect(inView(page, 'catchingUp-banner')).toHaveCount(0);
});

test('fault: "Working now" follows the clock across 23:00', async ({ openApp }) => {
  const hours = (start: string, end: string) => WEEKDAYS.map((weekday) => ({ weekday, start, end }));
  await addInstaller({ displayName: 'Dan Seara', schedule: hours('15:00', '23:00') });
  await addInstaller({ displayName: 'Ana Noaptea', schedule: hours('23:00', '06:00') });
  const page = await openApp(await addUser(), { path: 'about:blank' });
  await page.clock.install();
  await setServerTime(page, daysFromNow(-1, '22:55'));
  await page.goto('/');
  await button(page, /^Filters/).click();
  await page.getByRole('switch', { name: /Working now/ }).click();
  await button(page, /^Show/).click();
  await expect(inView(page, 'installer-card')).toHaveText([/Dan Seara/]);
  await page.clock.fastForward('06:00');
  await expect(inView(page, 'installer-card')).toHaveText([/Ana Noaptea/]);
});

for (const hours of [24, -3]) {
  test(`fault: with both phones’ clocks ${hours} hours out, an urgent request is posted for now and applied to`, async ({
    openApp,
  }) => {
    const cast = await addCast();
    const open = async (user, path: string) => {
      const page = await openApp(user, { path: 'about:blank' });
      await page.clock.setSystemTime(addHours(new Date(), hours));
      await Promise.all([page.waitForResponse('**/readClock'), page.goto(path)]);
      return page;
    };
    const household = await open(cast.household, '/');
    await inView(household, 'installer-card').first().waitFor();
    await button(household, 'New Request').click();
    await fillRequest(household, 'No heating');
    await radio(household, 'Urgent').click();
    await button(household, 'Post the request').click();
    await expect(inView(household, 'request-summary')).toContainText('Open');
    const [request] = await storedRequests();
    expect(Math.abs(differenceInMinutes(request.windowStart, new Date()))).toBeLessThan(20);

    await button(await open(cast.installer, `/jobs/${request.id}`), /^Send now/).click();
    await expect(inView(household, 'application-card')).toHaveCount(1);
  });
}

test('fault: of 250 applications sorted by price, the cheapest of all comes first', async ({ openApp }) => {
  const household = await addUser();
  const request = await addRequest(household, { applicationCount: 250 });
  const offer = (index: number) =>
    sampleApplication(sampleProfile(sampleUser()), request, {
      estimate: { kind: 'amount', minLei: 900 - index, maxLei: 900 - index },
      createdAt: new Date(index * 1000),
    });
  await storeAll(times(250, (index) => entry('applications', offer(index))));
  const page = await openApp(household, { path: `/requests/${request.id}` });
  await button(page, /^Sort/).click();
  await radio(page, 'Cheapest').click();
  await expect(inView(page, 'application-card').first()).toContainText('651');
});

test('fault: 52 favourites show their true count and every list offline; a list is renamed, and a removal undone', async ({
  openApp,
}) => {
  const household = await addUser();
  const profiles = times(52, (index) => sampleProfile(sampleUser({ displayName: `Ion ${index}` })));
  const favourite = ({ userId }, index: number) => [
    `favourites/${household.id}_${userId}`,
    {
      householdId: household.id,
      installerId: userId,
      list: index ? null : 'Home',
      createdAt: new Date(index),
      installer: rowOf(profiles[index]),
    },
  ];
  await storeAll([...profiles.map(profileEntry), ...profiles.map(favourite)]);
  const page = await openApp(household);
  await expect.poll(() => savedFor(page, household)).toContain('"Home"');
  await restartOffline(page);
  await openTab(page, 'Favourites');
  await expect(button(page, 'Not in a list (51)')).toBeVisible();

  await page.context().setOffline(false);
  await expect(inView(page, 'offline-banner')).toHaveCount(0);
  await button(page, 'Rename the list Home').click();
  await input(page, 'Name').fill(' La  țară ');
  await button(page, 'Save').click();
  await expect(button(page, 'La țară (1)')).toBeVisible();
  await button(page, 'Remove from favourites').first().click();
  await expect(button(page, 'La țară (1)')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, 'La țară (1)')).toBeVisible();
});

test('fault: data asked for just before signing out is not handed to whoever comes next', async ({
  openApp,
}) => {
  const page = await openApp(await addUser(), { path: '/account' });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.route('**/exportMyData', async (route) => {
    const response = await route.fetch();
    await button(page, 'Send the code').waitFor();
    await route.fulfill({ response });
  });
  const answered = page.waitForEvent('requestfinished', (request) => request.url().endsWith('exportMyData'));
  await button(page, /^Download my data/).click();
  await button(page, 'Sign out').click();
  await page.locator('[aria-modal]').getByRole('button', { name: 'Sign out' }).click();
  await answered;
  await button(page, /gas/i).click();
  await expect(button(page, /112/)).toBeVisible();
  expect(downloads).toEqual([]);
});

test('fault: a double tap on a dialog’s button does one thing', async ({ openApp }) => {
  for (let count = 0; count < 4; count += 1) await addInstaller();
  const page = await openApp(await addUser());
  await button(page, /^Filters/).dblclick({ delay: 40 });
  const show = button(page, /^Show/);
  await show.dblclick({ delay: 40 });
  await expect(show).toHaveCount(0);
  await button(page, /^Filters/).click({ trial: true });
  await expect(page.getByRole('tab', { name: 'Find', selected: true })).toBeVisible();
});
