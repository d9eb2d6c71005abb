import type { Page } from '@playwright/test';
import { MASK } from '@/domain/input/masking';
import { table } from '@/functions/src/platform/collections';
import { alertTypesOf } from '../support/applications';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { button, input, radio } from './support/controls';
import { expect, test } from './support/test';

const summary = (page: Page) => page.getByTestId('request-summary');

async function describeBoilerFault(page: Page) {
  // Find has the device's position once it lists someone, and the form starts from it.
  await expect(page.getByTestId('installer-card').first()).toBeVisible();
  await button(page, 'New Request').click();
  await radio(page, 'Boiler').click();
  await input(page, 'Street').fill('Str. Teilor');
}

test('acceptance 7: only the installer whose radius reaches the request is told', async ({ openApp }) => {
  const near = await addInstaller({ ...kmNorth(5), radiusKm: 10 });
  const far = await addInstaller({ ...kmNorth(15), radiusKm: 10 });
  const page = await openApp(await addUser());
  await expect(page.getByTestId('installer-card')).toBeVisible();
  await button(page, 'New Request').click();

  await test.step('each mistake is named beside its field', async () => {
    await input(page, 'Description').fill('Eroare E10');
    await radio(page, 'Another time').click();
    await page.getByLabel('Until: time').selectOption('08:00');
    await button(page, 'Post the request').click();
    for (const problem of [
      'Choose a category.',
      'Fill in this field.',
      'Write at least 10 more characters.',
      'Write the street or house number, or tap the town or village to mark the spot on a map.',
      'The end must be later than the start.',
    ])
      await expect(page.getByText(problem)).toBeVisible();
  });

  await button(page, /^Category/).click();
  await radio(page, 'Thermal').click();
  await input(page, 'Title').fill('Boiler shows E10');
  await input(page, 'Description').fill('It smells of gas. Call 0722 123 456.');
  await expect(page.getByText('We will hide the phone number')).toBeVisible();
  await expect(button(page, /Smell gas or smoke/)).toBeVisible();
  const address = {
    Street: 'Str. Teilor',
    Number: '14',
    Block: 'M3',
    Staircase: 'B',
    Floor: '4',
    Flat: '52',
  };
  for (const [name, value] of Object.entries(address)) await input(page, name).fill(value);
  await page.getByLabel('Until: time').selectOption('13:00');
  await button(page, 'Post the request').click();

  await expect(summary(page)).toContainText(/Open.*Boiler shows E10.*09:00–13:00.*We alerted one installer/);
  await expect(summary(page)).toContainText('Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52, Cluj-Napoca');
  await expect(summary(page)).toContainText(`Call ${MASK}.`);

  await test.step('an edit shows at once', async () => {
    await button(page, 'Edit').click();
    await input(page, 'Title').fill('Boiler shows E11');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Boiler shows E11' })).toBeVisible();
  });
  expect([await alertTypesOf(near), await alertTypesOf(far)]).toEqual([['new_request'], []]);
});

test('taps: Find to a posted request in four, with no typing', async ({ openApp }) => {
  await addInstaller({ ...kmNorth(8), radiusKm: 5, categories: ['sanitary'] });
  const page = await openApp(await addUser());
  await describeBoilerFault(page);
  await button(page, 'Post the request').click();
  await expect(summary(page)).toBeVisible();

  await page.goto('/find');
  const events: string[] = [];
  await page.exposeFunction('noteEvent', (type: string) => events.push(type));
  await page.evaluate(
    `['pointerdown', 'input'].forEach((type) => addEventListener(type, () => noteEvent(type), true))`,
  );
  await button(page, 'New Request').click();
  await radio(page, 'Water leak').click();
  await radio(page, 'Urgent').click();
  await button(page, 'Post the request').click();

  await expect(summary(page)).toContainText(/Open.*Sanitary.*Water is leaking.*Str. Teilor, Cluj-Napoca/);
  expect(events).toEqual(Array(4).fill('pointerdown'));
  await expect(summary(page)).toContainText('We could not alert any installer');
  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
});

test('fault: the reply to Submit is lost, and retries before and after a restart give one request', async ({
  openApp,
}) => {
  const installer = await addInstaller();
  const page = await openApp(await addUser());
  await describeBoilerFault(page);
  await page.route('**/postRequest', async (route) => {
    await route.fetch();
    await route.abort();
  });
  for (const title of ['First try', 'Second try']) {
    await input(page, 'Title').fill(title);
    const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/postRequest'));
    await button(page, 'Post the request').click();
    await lost;
  }

  await page.unroute('**/postRequest');
  await page.reload();
  await expect(input(page, 'Title')).toHaveValue('Second try');
  await expect(page.getByText('This request has already been posted')).toBeVisible();
  await input(page, 'Title').fill('Third try');
  await button(page, 'Post the request').click();

  await expect(summary(page)).toContainText(/Third try.*We alerted one installer/);
  expect((await table('requests').get()).size).toBe(1);
  expect(await alertTypesOf(installer)).toEqual(['new_request']);
});

test('fault: 09:00–12:00 on the day the clocks change, entered in London, is sent as Romanian time', async ({
  openApp,
}) => {
  const installer = await addInstaller();
  const page = await openApp(await addUser(), { timezoneId: 'Europe/London' });
  await page.getByTestId('installer-card').getByText('Ioan Mureșan').click();
  await button(page, 'Request this installer').click();
  await expect(page.getByText('For Ioan Mureșan')).toBeVisible();

  // That day is within 60 days only on this device, so the call stops short of the server.
  await page.route('**/postRequest', (route) => route.abort());
  await page.clock.setFixedTime('2027-03-20T10:00Z');
  await radio(page, 'Boiler').click();
  await input(page, 'Number').fill('14');
  await radio(page, 'Another time').click();
  await page.getByLabel('From: day').fill('2027-03-28');
  const sent = page.waitForRequest('**/postRequest');
  await button(page, 'Post the request').click();

  expect((await sent).postDataJSON().data).toMatchObject({
    windowStart: '2027-03-28T06:00:00.000Z',
    windowEnd: '2027-03-28T09:00:00.000Z',
    targetInstallerId: installer.id,
  });
  await expect(page.getByLabel('From: time')).toHaveValue('09:00');
  await expect(page.getByLabel('Until: time')).toHaveValue('12:00');
});
