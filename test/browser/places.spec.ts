import type { Page } from '@playwright/test';
import { contactRef } from '@/functions/src/platform/collections';
import { addAcceptedJob } from '../support/applications';
import { addInstaller, addRequest, addUser, kmNorth } from '../support/data';
import { button, input, inView, radio, shows } from './support/controls';
import { storedRequests } from './support/requests';
import { expect, test } from './support/test';

const WEST_OF_IASI = { lat: 47.17, lng: 27.545 };

const search = (page: Page) => input(page, 'Search for the town or village');

async function startRequest(page: Page) {
  await button(page, /^Search near/).waitFor();
  await button(page, 'New Request').click();
  await radio(page, 'Boiler').click();
}

async function post(page: Page, address: string) {
  await button(page, 'Post the request').click();
  await expect(inView(page, 'request-summary')).toContainText(address);
  return (await contactRef((await storedRequests()).at(-1).id).get()).data();
}

test('a position offers its likely towns, and a floor alone is no address', async ({ openApp }) => {
  const page = await openApp(await addUser(), { at: WEST_OF_IASI });
  await startRequest(page);
  await expect(radio(page, 'Iași')).toBeChecked();

  await test.step('fault: only floor 2, with no pin', async () => {
    await input(page, 'Floor').fill('2');
    await button(page, 'Post the request').click();
    await shows(page, 'Write the street or house number');
  });

  await input(page, 'Street').fill('Str. Morii');
  await radio(page, 'Miroslava').click();
  expect(await post(page, 'Str. Morii, et. 2, Miroslava')).toMatchObject(WEST_OF_IASI);
});

test('fault: a village that is not bundled is kept under its commune, with a landmark', async ({
  openApp,
}) => {
  const page = await openApp(await addUser(), { at: WEST_OF_IASI });
  await startRequest(page);
  await button(page, /^Town or village/).click();
  await button(page, /Change the place/).click();

  await search(page).fill('poiana');
  const offered = page.getByRole('dialog').getByRole('button', { name: /^Poiana/ });
  await expect(offered.first()).toContainText('Iași County');
  await button(page, /^Show all/).click();
  await expect(offered.nth(19)).toBeVisible();

  await search(page).fill('visan');
  await search(page).press('Enter');
  await shows(page, 'If yours is not there, add its commune.');
  await expect(button(page, /Vișani.*Brăila County/)).toBeVisible();

  await search(page).fill('sat visan com barnova');
  await search(page).press('Enter');
  await expect(input(page, 'Name of the village')).toHaveValue('Visan');
  await input(page, 'Name of the village').fill('Vișan');
  await inView(page, 'map').click({ position: { x: 150, y: 90 } });
  await button(page, 'Done').click();

  await expect(input(page, 'Block')).toBeHidden();
  await input(page, 'Number').fill('14');
  await input(page, 'Landmark').fill('poarta verde');
  await post(page, 'nr. 14, sat Vișan, com. Bârnova (reper: poarta verde)');
  expect(await storedRequests()).toMatchObject([{ city: 'Bârnova', county: 'RO-IS' }]);

  await button(page, 'Edit').click();
  await button(page, /^Address/).click();
  await expect(button(page, /^Town or village: sat Vișan, com. Bârnova/)).toBeVisible();
  await expect(input(page, 'Landmark')).toHaveValue('poarta verde');
});

test('fault: a new street drops the remembered pin, and a new locality the remembered street', async ({
  openApp,
}) => {
  const page = await openApp(await addUser(), { at: WEST_OF_IASI });
  await startRequest(page);
  await input(page, 'Street').fill('Str. Teilor');
  await post(page, 'Str. Teilor, Iași');

  await page.goto('/find');
  await startRequest(page);
  await button(page, /^Address/).click();
  await input(page, 'Street').fill('Str. Morii');
  await shows(page, 'We removed the pin of the old address.');
  expect(await post(page, 'Str. Morii, Iași')).not.toMatchObject(WEST_OF_IASI);

  await page.goto('/find');
  await startRequest(page);
  await button(page, /^Address/).click();
  await button(page, /^Town or village/).click();
  await button(page, /Change the place/).click();
  await search(page).fill('Sibiu');
  await search(page).press('Enter');
  await button(page, 'Done').click();
  await expect(input(page, 'Street')).toHaveValue('');
  await button(page, 'Keep the old address').click();
  await expect(input(page, 'Street')).toHaveValue('Str. Morii');
});

test('fault: a won job that has only a pin has a map that zooms, and coordinates to copy', async ({
  openApp,
}) => {
  const installer = await addInstaller();
  const { request } = await addAcceptedJob(await addUser(), installer);
  await contactRef(request.id).update({ address: '' });
  const page = await openApp(installer, { path: `/jobs/${request.id}` });

  const scale = page.locator('.leaflet-control-scale-line');
  await expect(scale).toHaveText(/\d/);
  const before = await scale.textContent();
  await button(page, 'Zoom in').click({ clickCount: 2 });
  await expect(scale).not.toHaveText(before);
  await expect(button(page, 'Open in the map app')).toBeVisible();
  await button(page, 'Copy the coordinates').click();
  await shows(page, 'Coordinates copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('46.77200, 23.60300');
});

test('fault: 30 jobs in one town are 30 pins, and a far job that asks for the installer is in view', async ({
  openApp,
}) => {
  const [household, installer] = [await addUser(), await addInstaller({ radiusKm: 50 })];
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => addRequest(household, { title: `Job ${index}` })),
  );
  const page = await openApp(installer);
  await radio(page, 'Map').click();
  const pins = page.getByTitle(/^Job \d+$/);
  await expect(pins).toHaveCount(30);
  for (const pin of await pins.all()) await expect(pin).toBeInViewport();

  await addRequest(household, { title: 'Far away', ...kmNorth(80), targetInstallerId: installer.id });
  await expect(page.getByTitle('Far away')).toBeInViewport({ ratio: 1 });
});
