import type { Page } from '@playwright/test';
import { searchPlaces } from '@/domain/places';
import { ALL_DAY, WEEKDAYS } from '@/domain/profiles/availability';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { profileOf } from '../support/profiles';
import { button, input, inView } from './support/controls';
import { expect, setServerTime, test } from './support/test';

const ALWAYS = WEEKDAYS.map((weekday) => ({ weekday, ...ALL_DAY }));
const WHOLE = { ratio: 1 };

const rows = (page: Page) => inView(page, 'installer-card');

test('the first screen holds every trade and four installers; the map fills it; a pushed screen has one header', async ({
  openApp,
}) => {
  for (const km of [1, 4, -3, -7])
    await addInstaller({
      displayName: `Installer ${km}`,
      ...kmNorth(km),
      takesEmergencies: true,
      schedule: km === 4 ? ALWAYS : [],
      starCounts: [0, 0, 0, 4, 20],
    });
  const page = await openApp(await addUser());

  await expect(rows(page).nth(3)).toBeInViewport(WHOLE);
  const [fourth, floating] = [
    await rows(page).nth(3).boundingBox(),
    await button(page, 'New Request').boundingBox(),
  ];
  expect(fourth.y + fourth.height).toBeLessThanOrEqual(floating.y);
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  for (const trade of await page.getByRole('checkbox').all()) await expect(trade).toBeInViewport(WHOLE);

  await button(page, 'Map').click();
  await expect(page.getByRole('img', { name: 'You' })).toBeInViewport();
  await expect(page.getByTitle('Installer 4')).toHaveAccessibleDescription('Working now');
  await expect(page.getByTitle('Installer -3')).not.toHaveAccessibleDescription('Working now');
  const [map, tabs] = [
    await inView(page, 'map').boundingBox(),
    await page.getByRole('tablist').boundingBox(),
  ];
  expect(map.height).toBeGreaterThan(844 * 0.6);
  expect(tabs.y - map.y - map.height).toBeLessThan(16);

  await page.getByTitle('Installer 4').click();
  const header = inView(page, 'header');
  await expect(header.getByRole('heading')).toHaveText('Installer Profile');
  await expect(header.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByText('Vine Meșterul', { exact: true })).toBeHidden();
});

test('those who come from further away are one row, which opens them', async ({ openApp }) => {
  for (const [km, radiusKm] of [
    [2, 10],
    [15, 25],
    [40, 50],
    [20, 10],
  ])
    await addInstaller({ displayName: `Installer at ${km}.`, ...kmNorth(km), radiusKm });
  await addInstaller({ displayName: 'Far pumps', ...kmNorth(30), radiusKm: 50, categories: ['water'] });
  const page = await openApp(await addUser());

  await expect(button(page, '3 more come from further away')).toBeInViewport();
  await expect(rows(page)).toHaveCount(1);
  await button(page, '3 more come from further away').click();
  await expect(rows(page)).toHaveText([/at 2\./, /at 15\./, /Far pumps/, /at 40\./]);

  await page.getByRole('checkbox', { name: 'Water' }).click();
  await expect(page.getByText('No installers match; widen the radius.')).toBeVisible();
  await expect(button(page, '1 more comes from further away')).toBeInViewport();
});

test('installers are found by name, and the trade is remembered', async ({ openApp }) => {
  await addInstaller({ displayName: 'Electro Pop', categories: ['electrical'], ...kmNorth(1) });
  await addInstaller({ displayName: 'Ioan Mureșan', ...kmNorth(2) });
  const page = await openApp(await addUser());

  await button(page, 'Search by name or service').click();
  await input(page, 'Name or service').pressSequentially('muresan i');
  await expect(rows(page)).toHaveText([/Ioan Mureșan/]);
  await expect(input(page, 'Name or service')).toBeFocused();
  await button(page, 'Stop searching by name').click();
  await expect(rows(page)).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Electrical' }).click();
  await expect(rows(page)).toHaveText([/Electro Pop/]);
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Electrical' })).toBeChecked();
  await expect(rows(page)).toHaveText([/Electro Pop/]);
});

test('fault: removing a city or county filter brings back the village and its radius', async ({
  openApp,
}) => {
  const [[mociu], [alba]] = [searchPlaces('Mociu'), searchPlaces('Alba Iulia')];
  await addInstaller({ displayName: 'In Mociu', placeId: mociu.id, lat: mociu.lat, lng: mociu.lng });
  await addInstaller({ displayName: 'In Alba', placeId: alba.id, lat: alba.lat, lng: alba.lng });
  const page = await openApp(await addUser(), { at: { lat: mociu.lat + 0.004, lng: mociu.lng } });

  for (const city of ['All', 'Alba Iulia']) {
    await button(page, 'Filters').click();
    await page.getByRole('combobox', { name: 'County' }).selectOption('Alba');
    await page.getByRole('combobox', { name: 'City' }).selectOption(city);
    await button(page, 'Show results').click();
    await expect(rows(page)).toHaveText([/In Alba/]);
    await expect(rows(page)).not.toContainText('Covers your area');

    await button(page, /^Remove filter/).click();
    await expect(button(page, 'Search near: Mociu · 10 km')).toBeVisible();
    await expect(rows(page)).toHaveText([/In Mociu.*about\s1\skm.*Covers your area/]);
  }
});

test('on Easter Monday only an installer who says so is working now', async ({ openApp }) => {
  await addInstaller({ displayName: 'Rests', ...kmNorth(1) });
  const keen = await addInstaller({ displayName: 'Keen', ...kmNorth(2) });
  const editor = await openApp(keen, { path: '/profile' });
  await button(editor, 'Edit profile').click();
  await editor.getByRole('switch', { name: 'I work as usual on public holidays' }).click();
  await button(editor, 'Save').click();
  await expect.poll(async () => (await profileOf(keen)).worksOnHolidays).toBe(true);

  const page = await openApp(await addUser(), { path: 'about:blank' });
  await setServerTime(page, '2027-05-03T08:00Z');
  await page.goto('/');
  await expect(rows(page)).toHaveText([/Rests.*Tomorrow from 08:00/, /Keen.*Working now/]);
});

for (const [locale, link, where] of [
  ['en-GB', /Smell gas/, /website and on your gas bill/],
  ['ro-RO', /Miroase a gaz/, /pe factura de gaz/],
] as const) {
  test(`fault: at 360×640 the gas card is in view, and says where the distributor's number is (${locale})`, async ({
    openApp,
  }) => {
    const page = await openApp(null, { locale, viewport: { width: 360, height: 640 } });
    await expect(button(page, link)).toBeInViewport(WHOLE);
    await button(page, link).click();
    await expect(page.getByTestId('hazard-gas')).toContainText(where);
    await expect(page.getByTestId('hazard-gas')).toBeInViewport(WHOLE);
  });
}

test('fault: words about gas bring the way to the safety card into view at 360×640', async ({ openApp }) => {
  const page = await openApp(await addUser(), {
    path: '/new-request',
    viewport: { width: 360, height: 640 },
  });
  await input(page, 'Description').focus();
  // As the keyboard leaves it.
  await page.setViewportSize({ width: 360, height: 360 });
  await input(page, 'Title').fill('It smells of gas');
  await expect(button(page, /Smell gas/)).toBeInViewport(WHOLE);
});
