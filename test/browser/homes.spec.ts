import { addMinutes } from 'date-fns/addMinutes';
import { remindOfChecks } from '@/functions/src/homes/remindOfChecks';
import { en } from '@/locales/en';
import { shiftDay, shiftMonths } from '@/utils/romanianTime';
import { call } from '../support/calls';
import { addInstaller, addUser, inboxOf, kmNorth } from '../support/data';
import { addHome, addHomeDueForCheck, today } from '../support/homes';
import { addCast } from '../support/jobStates';
import { locatedPhoto } from '../support/pictures';
import { button, input, inView, shows } from './support/controls';
import { chooseFromGallery, openNewRequest, photoFile } from './support/photos';
import { fillRequest, storedRequests } from './support/requests';
import { expect, restartOffline, savedFor, setServerTime, test } from './support/test';

test('taps: from a reminder, two book the same installer alone, and completion moves the date', async ({
  openApp,
}) => {
  const { household, installer, rival } = await addCast();
  const home = await addHomeDueForCheck(household, installer, {
    label: 'Studio',
    opener: { name: 'Elena', phone: '0744111333' },
  });
  await remindOfChecks.run({});

  const page = await openApp(household, { path: '/inbox' });
  await inView(page, 'alert').click();
  await button(page, 'Send the request').click();
  await shows(page, 'Sent only to Ioan Mureșan');
  expect(await inboxOf(rival)).toEqual([]);

  const phone = await openApp(installer);
  await inView(phone, 'job-card').getByText('Only for you').click();
  await shows(phone, 'Gas boiler');
  await phone.getByRole('button', { name: en.jobs.apply.quick.split('{')[0] }).click();
  await page.getByRole('button', { name: 'Accept: Ioan' }).click();
  await button(page, 'Yes, accept').click();
  await shows(phone, 'Opens the door: Elena');
  await shows(phone, /744.111.333/);
  await page.getByRole('button', { name: 'Pass on who is coming' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Ioan Mureșan is coming.*\n.*\d\d:\d\d\n\+40/);

  await call(household, 'completeRequest', { requestId: (await storedRequests()).at(-1).id });
  await page.goto('/requests');
  await expect(inView(page, 'request-card').first()).toContainText('Studio');
  await page.getByRole('button', { name: 'My homes' }).click();
  await inView(page, 'home-card').click();
  await expect(inView(page, 'check').first()).toContainText(shiftMonths(today(), 24).slice(0, 4));
  await expect(inView(page, 'book-entry')).toHaveCount(2);

  await expect.poll(() => savedFor(page, household)).toContain('"doneOn"');
  expect(await savedFor(page, household)).not.toMatch(/Teilor|Elena/);
  await restartOffline(page);
  await expect(page).toHaveURL(`/homes/${home.id}`);
  await shows(page, 'Opens the door: Elena');
  await expect(inView(page, 'book-entry')).toHaveCount(2);
});

test('from abroad: the first request names who opens the door, becomes a home, and finds its warranty', async ({
  openApp,
}) => {
  const household = await addUser({ phone: '+393331234567' });
  const [installer, rival] = [await addInstaller(), await addInstaller({ displayName: 'Vasile Pop' })];
  const page = await openApp(household);
  await inView(page, 'installer-card').first().waitFor();
  await openNewRequest(page);
  await fillRequest(page, 'No hot water');
  await input(page, 'Who opens the door').fill('Mama');
  await input(page, 'Their number in Romania').fill('0744 111 333');
  await button(page, 'Post the request').click();
  await page.getByRole('button', { name: 'Save this address as a home' }).click();
  await input(page, 'Name').fill('At Mum’s');
  await button(page, 'Save').click();
  await shows(page, 'Opens the door: Mama');

  await page.getByRole('button', { name: 'Add an appliance' }).click();
  await page.getByRole('checkbox', { name: 'Gas boiler' }).click();
  await chooseFromGallery(page, [photoFile(await locatedPhoto())], en.photos.add.one.label);
  await button(page, 'Save').click();
  await page.getByRole('button', { name: 'Yearly service' }).click();
  await page.getByLabel('When was it last done?', { exact: true }).fill(shiftDay(today(), 2));
  await button(page, 'Save').click();
  await shows(page, en.homes.problems.future);
  await page.getByLabel('When was it last done?', { exact: true }).fill('2024-02-29');
  await button(page, 'Save').click();
  await shows(page, 'Overdue');

  const [{ id: requestId, windowEnd }] = await storedRequests();
  const terms = { requestId, proposedAt: windowEnd, conditions: { warrantyMonths: 12 } };
  await call(household, 'acceptApplication', await call(installer, 'applyToRequest', terms));
  await call(household, 'completeRequest', { requestId });
  await shows(page, /Warranty until/);

  await page.goto('/new-request');
  await expect(page.getByRole('radio', { name: 'At Mum’s' })).toBeChecked();
  await fillRequest(page, 'Cold again');
  await page.getByRole('checkbox', { name: 'Gas boiler' }).click();
  await button(page, 'Ask only Ioan Mureșan').click();
  await button(page, 'Send the request').click();
  await shows(page, 'Sent only to Ioan Mureșan');
  const second = (await storedRequests()).at(-1);
  expect(second.photoKeys).toHaveLength(1);

  const phone = await openApp(installer, { path: `/jobs/${second.id}` });
  await button(phone, 'I cannot take this job').click();
  await shows(phone, en.refusals.job_declined);
  await button(page, 'Ask others nearby').click();
  await shows(page, 'Asked for: Ioan Mureșan');
  expect((await inboxOf(rival)).filter(({ targetId }) => targetId === second.id)).toHaveLength(1);
});

test('a call becomes a job, which is confirmed in one tap and reviewed', async ({ openApp }) => {
  const [household, installer] = [await addUser(), await addInstaller(kmNorth(30))];
  await addHome(household);
  await addHome(household, { ...kmNorth(30), label: 'Cottage', address: 'Str. Morii nr. 2' });
  const page = await openApp(household);
  await page.getByRole('button', { name: 'Search near' }).click();
  await page.getByRole('radio', { name: 'Cottage' }).click();
  await button(page, 'Call Ioan Mureșan').click();
  await expect.poll(() => savedFor(page, household, 'recentCalls')).toContain(installer.id);
  const question = page.getByText('Did you agree a visit with Ioan Mureșan?');
  await expect(question).toBeHidden();

  await setServerTime(page, addMinutes(new Date(), 7));
  await page.reload();
  await expect(question).toBeVisible();
  await button(page, 'Yes').click();
  await expect(page.getByRole('radio', { name: 'Cottage' })).toBeChecked();
  await button(page, 'Send the request').click();
  await shows(page, en.homes.agreed.waiting);

  const phone = await openApp(installer, { path: '/inbox' });
  await inView(phone, 'alert').getByText('Confirm a visit').click();
  const sent = phone.waitForRequest('**/answerRequest');
  await button(phone, /^Confirm: .*09:00$/).click();
  expect((await sent).postDataJSON().data.onlyIfFree).toBe(true);
  await shows(phone, /Str. Morii nr. 2/);

  const [{ id: requestId }] = await storedRequests();
  await call(household, 'completeRequest', { requestId });
  await page.getByRole('button', { name: 'Hire Ioan Mureșan again' }).click();
  await expect(page.getByRole('checkbox', { name: 'Only this installer' })).toBeChecked();
  await call(household, 'createReview', { requestId, stars: 5 });
  await page.goto('/');
  await inView(page, 'installer-card').waitFor();
  await expect(question).toBeHidden();
  await page.getByText('Ioan Mureșan').click();
  await expect(inView(page, 'review-card')).toContainText('Agreed directly');
});

test('a declined call goes to others only once it says what the work is', async ({ openApp }) => {
  const { household, installer, rival } = await addCast();
  await addHome(household);
  const page = await openApp(household, { path: `/new-request?installerId=${installer.id}&agreed=link` });
  await page.getByRole('radio', { name: 'Home' }).click();
  await button(page, 'Send the request').click();
  await shows(page, en.homes.agreed.waiting);
  await call(installer, 'answerRequest', { requestId: (await storedRequests())[0].id, answer: 'decline' });
  await button(page, 'Ask others nearby').click();
  await expect(input(page, 'Title')).toHaveValue('');
  await fillRequest(page, 'No hot water');
  await button(page, 'Save').click();
  await shows(page, 'Asked for: Ioan Mureșan');
  expect(await inboxOf(rival)).toMatchObject([{ about: { title: 'No hot water' } }]);
});

test('deleting a home says what becomes of its requests, and leads back to the list', async ({ openApp }) => {
  const household = await addUser();
  const page = await openApp(household, { path: `/homes/${(await addHome(household)).id}` });
  await button(page, 'Edit the home').click();
  await button(page, 'Delete this home').click();
  await shows(page, /keep their address/);
  await button(page, 'Yes, delete it').click();
  await shows(page, 'No homes saved yet');
});
