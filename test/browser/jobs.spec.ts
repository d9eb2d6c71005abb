import { PAGE_SIZE } from '@/constants/limits';
import { daysFromNow, sampleApplication, sampleRequest } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { wallClock } from '@/utils/romanianTime';
import { addAcceptedJob, alertTypesOf } from '../support/applications';
import { call } from '../support/calls';
import {
  addApplication,
  addInstaller,
  addRequest,
  addUser,
  kmNorth,
  requestInput,
  sampleVisit,
} from '../support/data';
import { entry, storeAll, times } from '../support/longLists';
import { button, openTab, radio } from './support/controls';
import { expect, restartOffline, savedFor, test } from './support/test';

test('Jobs lists the work area newest first, narrows by filters, and pins the same jobs', async ({
  openApp,
}) => {
  const installer = await addInstaller({ categories: ['thermal', 'water'] });
  const [household, blocked] = await Promise.all([addUser(), addUser()]);
  const rows = [
    { title: 'Far but asks for me', ...kmNorth(60), category: 'electrical', targetInstallerId: installer.id },
    { title: 'Pump is noisy', ...kmNorth(15), category: 'water', applicationCount: 2 },
    { title: 'Cold radiator', ...kmNorth(2) },
    { title: 'Too far', ...kmNorth(40) },
    { title: 'Another trade', category: 'electrical' },
  ] as const;
  await Promise.all([
    ...rows.map((row, index) =>
      addRequest(household, { ...row, createdAt: new Date(Date.now() - index * 3_700_000) }),
    ),
    addRequest(blocked, { title: 'From a blocked household' }),
  ]);
  await call(installer, 'blockPerson', { userId: blocked.id });

  const page = await openApp(installer);
  const cards = page.getByTestId('job-card');
  await expect(cards).toHaveText([
    /Asked for you.*Far but asks for me/,
    /Pump is noisy.*about 15\skm.*an hour ago · 2 applicants/,
    /Cold radiator.*no applicants/,
  ]);

  await radio(page, 'Water').click();
  await expect(cards).toHaveText([/Pump is noisy/]);
  await button(page, '25 km').click();
  await radio(page, 'Within 5 km').click();
  await button(page, 'Show all jobs').click();
  await expect(cards).toHaveCount(3);

  await radio(page, 'Map').click();
  await expect(page.getByTitle('Pump is noisy')).toBeVisible();
  await page.getByTitle('Cold radiator').click();
  await cards.click();
  await expect(page.getByRole('heading', { name: 'Cold radiator' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Approximate location' })).toBeVisible();
  await expect(button(page, 'Apply')).toBeVisible();
  await expect(page.getByText('Teilor')).toHaveCount(0);

  const [inactiveFrom, inactiveUntil] = [-1, 3].map((days) => wallClock(daysFromNow(days, '12:00')).day);
  await table('installers').doc(installer.id).update({ inactiveFrom, inactiveUntil });
  await expect(page.getByText('You are inactive until').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Apply')).toBeHidden();
});

test('acceptance 8: a time outside the window is refused; a valid one is pending and alerts the household', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const boiler = await addRequest(household, { title: 'Boiler will not start' });
  await addRequest(household, { title: 'Cold radiator' });
  const page = await openApp(installer, { timezoneId: 'UTC' });
  const card = (title: string) => page.getByTestId('job-card').filter({ hasText: title });
  const application = page.getByTestId('own-application');

  await card('Boiler').click();
  await button(page, 'Apply').click();
  await expect(radio(page, '09:00')).toBeChecked();
  await radio(page, 'Another time').click();
  await page.getByLabel('Proposed time: time').selectOption('12:15');
  await page.getByLabel('Estimate in lei').fill('50 euro');
  await page.getByLabel('Message').fill('I have the part in the van.');
  await button(page, 'Send application').click();
  await expect(page.getByText('Choose a time inside the household’s window.')).toBeVisible();
  await expect(page.getByText('Give the estimate in lei')).toBeVisible();
  expect(await alertTypesOf(household)).toEqual([]);

  await radio(page, '10:30').click();
  await page.getByLabel('Estimate in lei').fill('150,50 - 1.200 lei');
  await button(page, 'Send application').click();
  await expect(application).toContainText(/Pending.*10:30.*150\.50–1\s200\slei.*part in the van/);
  expect(await alertTypesOf(household)).toEqual(['new_application']);

  await test.step('it can be edited while pending, on two phones at once', async () => {
    await button(page, 'Edit').click();
    await expect(radio(page, '10:30')).toBeChecked();
    await page.getByRole('switch', { name: 'After inspection' }).click();
    const fromOtherPhone = { message: 'I have the part in the van.', proposedAt: daysFromNow(1, '11:00') };
    await call(installer, 'editApplication', { requestId: boiler.id, ...fromOtherPhone });
    await expect(radio(page, '11:00')).toBeChecked();
    await button(page, 'Save').click();
    await expect(application).toContainText(/11:00.*After inspection/);
  });

  await test.step('the next job takes one tap', async () => {
    await button(page, 'Back').click();
    await expect(card('Boiler')).toContainText(/You applied.*1 applicant/);
    await card('Cold radiator').click();
    await button(page, /^Send now/).click();
    await expect(application).toContainText(/Pending.*09:00/);
  });

  await test.step('withdrawing warns that it is final', async () => {
    await button(page, 'Withdraw').click();
    await expect(page.getByText('You will not be able to apply to this request again.')).toBeVisible();
    await button(page, 'Withdraw application').click();
    await expect(application).toContainText('Withdrawn');
    await expect(button(page, 'Apply')).toBeHidden();
    await button(page, 'Back').click();
    await openTab(page, 'My Applications');
    await expect(page.getByTestId('own-application-card')).toHaveText([/Boiler/, /Cold radiator/]);
    await expect(button(page, /^(Pending|Withdrawn)/)).toHaveText([/Pending/, /Withdrawn/]);
  });
});

test('acceptance 12: once its window has passed, a job shows as expired and Apply is hidden', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const past = { windowStart: daysFromNow(-1, '09:00'), windowEnd: daysFromNow(-1, '12:00') };
  const request = await addRequest(household);
  await addApplication(installer, await addRequest(household, past));
  const page = await openApp(installer);
  await expect(page.getByTestId('job-card')).toHaveCount(1);

  await openTab(page, 'My Applications');
  await expect(page.getByTestId('own-application-card')).toContainText('The request expired');
  await expect(button(page, /^Rejected/)).toBeVisible();
  await table('requests').doc(request.id).update(past);
  await openTab(page, 'Jobs');
  await expect(page.getByText('No jobs in your area right now')).toBeVisible();

  await page.goto(`/jobs/${request.id}`);
  await expect(page.getByTestId('job-summary')).toContainText('Expired');
  await expect(page.getByText('This request has expired.')).toBeVisible();
  await expect(button(page, /^(Apply|Send now)/)).toHaveCount(0);
});

test('the agenda keeps addresses offline, warns of a clash, and drops a job that is given up', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const { request } = await addAcceptedJob(household, installer, { title: 'Boiler will not start' });
  await addRequest(household, { windowStart: request.windowStart, windowEnd: request.windowEnd });
  const page = await openApp(installer);
  const savedLists = () => savedFor(page, installer);
  const keptContacts = () => savedFor(page, installer, 'jobContacts');
  await expect.poll(keptContacts).toContain('Teilor');
  for (const name of ['"openVisits"', '"jobs']) await expect.poll(savedLists).toContain(name);
  expect(await savedLists()).not.toMatch(/Teilor|722000111/);

  await restartOffline(page);
  await page.getByTestId('job-card').click();
  await button(page, 'Apply').click();
  await expect(page.getByText('You are offline.')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'My Applications');
  await radio(page, 'Agenda').click();
  await expect(page.getByTestId('agenda-card')).toContainText('Str. Teilor nr. 14');
  await expect(button(page, 'Call Maria P.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await openTab(page, 'Jobs');
  await page.getByTestId('job-card').click();
  await button(page, 'Apply').click();
  await expect(radio(page, '11:00')).toBeChecked();
  await radio(page, 'Another time').click();
  await page.getByLabel('Proposed time: time').selectOption('09:30');
  await expect(page.getByRole('dialog').getByText(/09:00 · Boiler will not start/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard changes').click();

  await button(page, 'Back').click();
  await openTab(page, 'My Applications');
  await button(page, /^09:00 Boiler will not start/).click();
  await button(page, 'I can’t come').click();
  await button(page, 'Tell the household').click();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect.poll(keptContacts).not.toContain('Teilor');
  expect(await alertTypesOf(household)).toEqual(['installer_cannot_come']);
});

test('My Applications keeps old live ones ahead of a page of closed ones, and marks a clash', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  await addAcceptedJob(household, installer, { title: 'Boiler will not start' });
  await addApplication(installer, await addRequest(household, { title: 'Cold radiator' }));
  const closed = () =>
    sampleApplication(installer.profile, sampleRequest(household), { status: 'withdrawn' });
  await storeAll(times(PAGE_SIZE + 1, () => entry('applications', closed())));

  const page = await openApp(installer);
  await openTab(page, 'My Applications');
  const cards = page.getByTestId('own-application-card');
  await expect(cards.first()).toContainText(/Cold radiator.*another job around.*Boiler will not start/);
  await expect(cards.nth(1)).toContainText(/Boiler will not start.*Str\. Teilor/);
  await expect(cards.nth(1)).not.toContainText('another job around');
});

test('a job appears in the open list with its alert, which opening the job clears', async ({ openApp }) => {
  const page = await openApp(await addInstaller());
  await expect(page.getByText('No jobs in your area right now')).toBeVisible();
  await call(await addUser(), 'postRequest', requestInput());
  await expect(button(page, 'Notifications: 1 unread')).toBeVisible();

  await page.getByTestId('job-card').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a request that is posted again is not listed for the installer who called it off', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const first = await addRequest(household, { status: 'cancelled' });
  const visit = { ...sampleVisit(first), stage: 'called_off' } as const;
  await addApplication(installer, first, { status: 'accepted', visit });
  await addRequest(household, { seriesId: first.seriesId, title: 'Posted again' });
  await addRequest(household, { title: 'Something new' });

  const page = await openApp(installer, { path: '/applications' });
  await expect(page.getByTestId('own-application-card')).toHaveCount(1);
  await openTab(page, 'Jobs');
  await expect(page.getByTestId('job-card')).toHaveText([/Something new/]);
});
