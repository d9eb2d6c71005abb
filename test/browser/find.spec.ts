import type { Page } from '@playwright/test';
import { sampleProfile, sampleUser } from '@/dev/sampleDocuments';
import { searchPlaces } from '@/domain/places';
import { rebuildDirectory } from '@/functions/src/directory/rebuild';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { button } from './support/controls';
import { expect, restartOffline, savedFor, test } from './support/test';

const ALWAYS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));

const rows = (page: Page) => page.getByTestId('installer-card');
const pins = (page: Page) => page.getByTestId('map').locator('.leaflet-marker-icon[role=button]');

async function filter(page: Page, choose: (sheet: ReturnType<Page['getByRole']>) => Promise<unknown>) {
  await button(page, 'Filters').click();
  await choose(page.getByRole('dialog'));
  await button(page, 'Show results').click();
}

function northOf(name: string, degrees: number) {
  const [{ id, lat, lng }] = searchPlaces(name);
  return { placeId: id, lat: lat + degrees, lng };
}

test('acceptance 1: installers at 2 and 8 km are listed in that order, and not the one at 30', async ({
  openApp,
}) => {
  for (const km of [8, 30, 2]) await addInstaller({ displayName: `Installer at ${km}`, ...kmNorth(km) });
  const page = await openApp(await addUser());
  await expect(rows(page)).toHaveText([/Installer at 2.*2\skm/, /Installer at 8.*8\skm/]);

  await button(page, 'How results are ranked').click();
  await expect(page.getByText('Nobody can pay to be listed')).toBeVisible();
  await button(page, 'Close').click();

  await filter(page, (sheet) => sheet.getByRole('radio', { name: '50 km' }).click());
  await expect(rows(page)).toHaveCount(3);
  await expect(rows(page).filter({ hasText: 'Covers your area' })).toHaveCount(2);
  await page.reload();
  await expect(button(page, 'Search near: Cluj-Napoca · 50 km')).toBeVisible();
});

test('acceptance 2: Electrical leaves only electrical installers, in the list and on the map', async ({
  openApp,
}) => {
  await addInstaller({ displayName: 'Termo Ardeal', ...kmNorth(-5) });
  await addInstaller({ displayName: 'Electro Pop', categories: ['electrical'], ...kmNorth(6) });
  await addInstaller({ displayName: 'Solar Dej', categories: ['renewable'], ...kmNorth(30) });
  const page = await openApp(await addUser());
  const electrical = page.getByRole('checkbox', { name: 'Electrical' });
  await expect(rows(page)).toHaveCount(2);

  await electrical.click();
  await expect(rows(page)).toHaveText([/Electro Pop/]);
  await button(page, 'Map').click();
  await expect(pins(page)).toHaveAccessibleName('Electro Pop');
  await pins(page).click();
  await expect(page).toHaveURL(/installers\//);
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/Electro Pop/]);

  await electrical.click();
  await page.getByRole('checkbox', { name: 'Renewable energy' }).click();
  await expect(page.getByText('No installers match; widen the radius.')).toBeVisible();
  await button(page, 'Search within 50 km').click();
  await expect(pins(page)).toHaveAccessibleName('Solar Dej');
});

test('acceptance 3: with location denied, distances are from the centre of the chosen city', async ({
  openApp,
}) => {
  await addInstaller({ displayName: 'Edge of Turda', ...northOf('Turda', 0.045) });
  await addInstaller({ displayName: 'Heart of Turda', ...northOf('Turda', 0.009) });
  await addInstaller({ displayName: 'Termo Cluj' });
  await addInstaller({ displayName: 'Termo Aiud', ...northOf('Aiud', 0) });
  const page = await openApp(await addUser(), { at: null });

  await expect(page.getByText('We have no access to your location.')).toBeVisible();
  await page.getByRole('combobox', { name: 'County' }).selectOption('Cluj');
  await page.getByRole('combobox', { name: 'City' }).selectOption('Turda');
  await expect(rows(page)).toHaveText([/Heart of Turda.*1\skm/, /Edge of Turda.*5\skm/]);
  await page.reload();
  await expect(button(page, 'Search near: Turda · 10 km')).toBeVisible();

  await filter(page, (sheet) => sheet.getByRole('combobox', { name: 'County' }).selectOption('Cluj'));
  await expect(rows(page)).toHaveText([/Heart of Turda/, /Edge of Turda/, /Termo Cluj/]);
  await filter(page, (sheet) => sheet.getByRole('combobox', { name: 'County' }).selectOption('Alba'));
  await expect(rows(page)).toHaveText([/Termo Aiud/]);

  await button(page, 'Search near: Alba Iulia · 100 km').click();
  await page.getByRole('textbox', { name: 'Search for the town or village' }).fill('cluj');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cluj-Napoca/ })
    .click();
  await expect(rows(page)).toHaveText([/Termo Cluj/]);
  await expect(button(page, 'Search near: Cluj-Napoca · 10 km')).toBeVisible();
});

test('taps: app open to the number in one, with a copy button where nothing can dial', async ({
  openApp,
}) => {
  const { profile } = await addInstaller();
  const page = await openApp(await addUser());
  await button(page, 'Call Ioan Mureșan').click();
  await expect(page.getByRole('dialog')).toContainText('744 000 222');

  await button(page, 'Copy number').click();
  await expect(button(page, 'Number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(profile.phone);
});

test('a long list grows by pages without the blocked, and narrows to who can come now', async ({
  openApp,
}) => {
  const special = {
    3: { takesEmergencies: true, starCounts: [0, 0, 0, 3, 0] },
    21: { schedule: ALWAYS, takesEmergencies: true, starCounts: [0, 0, 0, 0, 3] },
    22: { schedule: ALWAYS, starCounts: [0, 0, 0, 0, 2] },
  };
  for (let index = 0; index < 24; index += 1) {
    const user = sampleUser({ id: `i${index}`, displayName: `Installer ${index}.` });
    const profile = sampleProfile(user, { ...kmNorth(index / 5), schedule: [], ...special[index] });
    await table('installers').doc(user.id).set(profile);
  }
  await rebuildDirectory();
  const household = await addUser();
  await table('blocks').add({
    blockerId: household.id,
    blockedId: 'i0',
    blockedName: '',
    createdAt: new Date(),
  });
  const page = await openApp(household);

  // Not even for a frame.
  const firstDrawn = await page.waitForFunction(() => /Installer \d+\./.exec(document.body.innerText)?.[0]);
  expect(await firstDrawn.jsonValue()).toBe('Installer 1.');
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    expect(await rows(page).count()).toBe(23);
  }).toPass();

  await filter(page, (sheet) => sheet.getByRole('switch', { name: 'Working now' }).click());
  await expect(rows(page)).toHaveText([/Installer 21\..*Working now/, /Installer 22\./]);
  await button(page, 'Remove filter: Working now').click();
  await filter(page, (sheet) => sheet.getByRole('switch', { name: 'Takes emergencies' }).click());
  await expect(rows(page)).toHaveText([/Installer 3\..*Emergencies/, /Installer 21\./]);
  await filter(page, async (sheet) => {
    await button(page, 'Reset').click();
    await sheet.getByRole('switch', { name: 'Top rated' }).click();
  });
  await expect(rows(page)).toHaveText([/Installer 21\./, /Installer 3\./]);
});

test('fault: three rows loaded, connection cut, app restarted', async ({ openApp }) => {
  for (const km of [1, 2, 3]) await addInstaller({ displayName: `Installer at ${km}`, ...kmNorth(km) });
  const household = await addUser();
  const page = await openApp(household);
  await expect.poll(async () => (await savedFor(page, household)).match(/\+40744000222/g)?.length).toBe(3);

  await restartOffline(page);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(rows(page)).toHaveText([/at 1.*1\skm/, /at 2.*2\skm/, /at 3.*3\skm/]);
  await button(page, 'Call Installer at 3').click();
  await expect(page.getByRole('dialog')).toContainText('744 000 222');
});

test('a device outside Romania gets the city picker', async ({ openApp }) => {
  const page = await openApp(await addUser(), { at: { lat: 51.5, lng: -0.12 } });
  await expect(page.getByText('You seem to be outside Romania.')).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'County' })).toBeVisible();
});
