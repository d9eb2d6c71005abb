import type { Page } from '@playwright/test';
import { daysFromNow } from '@/dev/sampleDocuments';
import { formatPhone } from '@/domain/input/phones';
import { addAcceptedJob, storedApplication, storedRequest } from '../support/applications';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser, kmNorth } from '../support/data';
import { addUpload } from '../support/pictures';
import { button } from './support/controls';
import { expect, restartOffline, savedFor, test } from './support/test';

const summary = (page: Page) => page.getByTestId('request-summary').filter({ visible: true });

test('acceptance 9: accepting one application rejects the other and shows the winner the address', async ({
  openApp,
}) => {
  const household = await addUser();
  const ana = await addInstaller({
    displayName: 'Ana Pop',
    ...kmNorth(9),
    starCounts: [0, 0, 0, 0, 3],
    authorisations: ['iscir'],
  });
  const ioan = await addInstaller(kmNorth(2));
  const request = await addRequest(household);
  const page = await openApp(household, { path: `/requests/${request.id}` });
  const offers = page.getByTestId('application-card');
  await expect(page.getByText('No applications yet')).toBeVisible();

  const apply = (installer, time: string, estimate: object, name = 'applyToRequest') =>
    call(installer, name, {
      requestId: request.id,
      message: 'I have the part.',
      proposedAt: daysFromNow(1, time),
      estimate,
    });
  await apply(ana, '11:00', { kind: 'amount', minLei: 150, maxLei: 250 });
  const { applicationId } = await apply(ioan, '09:30', { kind: 'after_inspection' });
  await expect(offers).toHaveText([
    /Ioan.*After inspection.*09:30.*I have the part/,
    /Ana.*150–250\slei.*5\.0.*11:00.*ISCIR \(declared\)/,
  ]);
  await expect(button(page, 'Edit')).toBeHidden();
  for (const [order, first] of [
    ['Cheapest', 'Ana'],
    ['Nearest', 'Ioan'],
    ['Best rated', 'Ana'],
  ]) {
    await button(page, /^Sort/).click();
    await page.getByRole('radio', { name: order }).click();
    await expect(offers.first()).toContainText(first);
  }

  const winner = await openApp(ana, { path: `/jobs/${request.id}` });
  await expect(winner.getByTestId('own-application')).toContainText('Pending');
  await expect(winner.getByText('Str. Teilor')).toBeHidden();
  await test.step('terms that change behind the question are not accepted', async () => {
    await button(page, 'Accept: Ana Pop').click();
    await apply(ana, '11:00', { kind: 'amount', minLei: 150, maxLei: 400 }, 'editApplication');
    await expect(offers.first()).toContainText('150–400');
    await button(page, 'Yes, accept').click();
    await expect(page.getByText('has just changed this application')).toBeVisible();
  });
  await button(page, 'Accept: Ana Pop').click();
  await button(page, 'Yes, accept').click();

  await expect(summary(page)).toContainText('Assigned');
  await expect(page.getByTestId('visit')).toHaveText(/Tomorrow, 11:00.*Ana Pop/);
  await expect(offers).toHaveText([/Ioan.*Rejected/]);
  expect((await storedApplication({ id: applicationId })).status).toBe('rejected');
  await expect(winner.getByText('Str. Teilor nr. 14, bl. M3').filter({ visible: true })).toBeVisible();

  await button(page, 'Mark as completed').click();
  await button(page, 'Yes, it is finished').click();
  await expect(summary(page)).toContainText('Completed');
  await expect(button(page, 'Leave a review')).toBeVisible();
});

test('when the installer cannot come, posting again cancels the old request and keeps its photos', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const { request, application } = await addAcceptedJob(household, installer, {
    photoKeys: [await addUpload(household)],
  });
  await call(installer, 'reportCannotCome', { applicationId: application.id });
  const page = await openApp(household, { path: '/requests' });

  await page.getByText('The visit is off').click();
  await expect(page.getByText('The installer can no longer come')).toBeVisible();
  await button(page, 'Find someone else').click();

  await expect(summary(page)).toContainText(/Open.*Centrala nu pornește.*Str. Teilor nr. 14/);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect((await storedRequest(request)).status).toBe('cancelled');

  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(summary(page)).toContainText(/Cancelled.*You cancelled this request.*Post again/);
});

test('Requests groups by status, keeps old live ones ahead of closed ones, and opens offline', async ({
  openApp,
}) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const createdAt = daysFromNow(-40, '09:00');
  await addRequest(household, { title: 'Still open', createdAt });
  await addRequest(household, {
    title: 'Lapsed',
    createdAt,
    windowStart: createdAt,
    windowEnd: daysFromNow(-1, '12:00'),
  });
  const { request } = await addAcceptedJob(household, installer, { title: 'Under way', createdAt });
  await Promise.all(Array.from({ length: 25 }, () => addRequest(household, { status: 'cancelled' })));
  const page = await openApp(household, { path: '/requests' });
  const cards = page.getByTestId('request-card');
  await expect(cards).toContainText([/Still open/, /Under way/, /Lapsed/]);
  await expect(page.getByRole('button', { name: /^(Open|Assigned|Expired|Cancelled)/ })).toHaveText([
    /Open/,
    /Assigned/,
    /Expired/,
    /Cancelled/,
  ]);
  await expect(cards.first()).not.toContainText(/Open|View request/);

  await test.step('an action on a request that has just changed says what happened', async () => {
    await cards.nth(1).click();
    await button(page, 'Cancel request').click();
    await call(household, 'completeRequest', { requestId: request.id });
    await button(page, 'Yes, cancel it').click();
    await expect(page.getByText('This request has already been completed.')).toBeVisible();
    await expect(summary(page)).toContainText(/Completed.*Str. Teilor/);
    await button(page, 'Back').click();
  });

  const saved = () => savedFor(page, household);
  await expect.poll(saved).toContain('"status":"completed"');
  expect(await saved()).not.toContain('Teilor');
  await restartOffline(page);
  await cards.first().click();
  await expect(summary(page)).toContainText(/Open.*Still open/);
});

test('the chosen installer can be called offline, though Requests was never opened', async ({ openApp }) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller(kmNorth(20))]);
  const { request } = await addAcceptedJob(household, installer);
  const page = await openApp(household, { path: `/requests/${request.id}` });
  await expect.poll(() => savedFor(page, household)).toContain('"status":"accepted"');
  await expect.poll(() => savedFor(page, household)).toContain(installer.profile.phone);

  await button(page, 'Back').click();
  await restartOffline(page);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await page.getByTestId('request-card').click();
  await button(page, 'Call Ioan Mureșan').click();
  await expect(page.getByRole('dialog')).toContainText(formatPhone(installer.profile.phone));
});
