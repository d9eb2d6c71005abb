import { formatterFor } from '@/domain/wording/format';
import { en } from '@/locales/en';
import { instantAt, shiftDay } from '@/utils/romanianTime';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { profileOf } from '../support/profiles';
import { button, input } from './support/controls';
import { expect, setServerTime, test } from './support/test';
import { PROBE } from './support/tour';
import { watchTraffic } from './support/traffic';

test('a new installer is led through the set-up, then previews and edits the profile', async ({
  openApp,
}) => {
  const installer = await addUser({ role: 'installer', displayName: 'Ioan Mureșan' });
  const page = await openApp(installer);

  await expect(input(page, 'Display name')).toHaveValue('Ioan Mureșan');
  await button(page, 'Save and publish').click();
  await expect(page.getByText('Choose at least one category.')).toBeInViewport();

  await page.getByRole('switch', { name: 'I work as a company' }).click();
  await input(page, 'Company name').fill('Termo Ardeal SRL');
  await input(page, 'CUI').fill('18547291');
  await expect(page.getByText('The check digit does not match.')).toBeVisible();
  await input(page, 'CUI').fill('RO 18 547 290');
  await page.getByRole('checkbox', { name: 'Thermal' }).click();
  await page.getByRole('checkbox', { name: 'ISCIR' }).click();
  await page.getByRole('button', { name: 'Base location' }).click();
  await input(page, 'Search for the town or village').fill('cluj');
  await page
    .getByRole('button', { name: /Cluj-Napoca/ })
    .first()
    .click();
  await button(page, 'Done').click();
  await input(page, 'Work radius (km)').fill('35');
  await page.getByLabel('Friday: start time').selectOption('20:00');
  await page.getByLabel('Friday: end time').selectOption('02:00');
  await page.getByRole('switch', { name: 'Saturday' }).click();
  await page.getByRole('group', { name: 'Saturday' }).getByRole('checkbox', { name: 'All day' }).click();
  await page.getByRole('switch', { name: 'I take emergencies' }).click();
  await button(page, 'Save and publish').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByTestId('profile-header')).toContainText(/Termo Ardeal SRL.*New.*Emergencies/);
  await page.getByRole('button', { name: 'Preview' }).click();
  for (const fact of ['ISCIR (declared)', 'RO18547290', /^Works up to 35\skm from Cluj-Napoca/])
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  await expect(page.getByTestId('schedule-day')).toContainText([
    'Thursday08:00–18:00',
    'Friday20:00–02:00 (next day)',
    'SaturdayAll day',
    'SundayClosed',
  ]);
  await button(page, 'Back').click();

  await page.getByRole('button', { name: 'Describe your work' }).click();
  await input(page, 'Description').fill('Boilers and radiators since 2009.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('profile-checklist')).toContainText('3 of 5 done');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('Boilers and radiators since 2009.')).toBeVisible();
});

test('acceptance 5: an installer inactive for 7 days is absent from Find, and back on day 8', async ({
  openApp,
}) => {
  const installer = await addInstaller({ displayName: 'Ioan Mureșan', ...kmNorth(2) });
  await addInstaller({ displayName: 'Vasile Pop', ...kmNorth(4) });
  const own = await openApp(installer, { path: '/profile/edit' });
  await own.getByRole('switch', { name: 'Go inactive' }).click();
  const today = await own.getByLabel('First day away').inputValue();
  const lastDay = shiftDay(today, 7);
  await own.getByLabel('Last day away').fill(lastDay);
  await own.getByRole('button', { name: 'Save', exact: true }).click();
  await own.getByRole('tab', { name: 'Profile' }).click();

  const page = await openApp(await addUser());
  const rows = page.getByTestId('installer-card');
  await expect(rows).toHaveText([/Vasile Pop/]);
  await page.goto(`/installers/${installer.id}`);
  const header = page.getByTestId('profile-header');
  await expect(header).toContainText(`Unavailable until ${formatterFor('en', new Date()).date(lastDay)}`);
  await expect(header.getByRole('button', { name: 'Call' })).toHaveCount(0);

  await setServerTime(page, instantAt(lastDay, '23:58'));
  await page.goto('/find');
  await expect(rows).toHaveText([/Vasile Pop/]);
  await setServerTime(page, instantAt(shiftDay(today, 8), '00:00'));
  await page.reload();
  await expect(rows).toHaveText([/Ioan Mureșan/, /Vasile Pop/]);

  await own.getByRole('button', { name: 'Become active now' }).click();
  await expect(own.getByRole('button', { name: 'Change dates' })).toBeHidden();
  expect(await profileOf(installer)).toMatchObject({ inactiveFrom: null, inactiveUntil: null });
});

test('a company on two devices: saving on one keeps what the other has just changed', async ({ openApp }) => {
  const company = await addInstaller({ isCompany: true, companyName: 'Termo Ardeal SRL' });
  const office = await openApp(company, { path: '/profile/edit' });
  await input(office, 'Description').fill('Boilers and radiators since 2009.');

  const van = await openApp(company, { path: '/profile' });
  await van.getByRole('button', { name: 'Go inactive' }).click();
  await button(van, 'Save').click();

  await expect(office.getByRole('switch', { name: 'Go inactive' })).toBeChecked();
  await button(office, 'Save').click();
  await expect
    .poll(() => profileOf(company))
    .toMatchObject({
      description: 'Boilers and radiators since 2009.',
      inactiveUntil: expect.any(String),
    });
});

test('a profile that is gone says so, and nothing about access', async ({ openApp }) => {
  const page = await openApp(await addUser(), { path: 'about:blank' });
  await page.addInitScript(PROBE);
  const traffic = await watchTraffic(page);
  await page.goto('/installers/gone');
  await expect(page.getByText(en.profile.gone.title)).toBeVisible();
  await traffic.cost();
  expect(await page.getByText(en.errors.denied).count()).toBe(0);
});
