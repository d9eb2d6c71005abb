import { call } from '../support/calls';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { apply, finishJob, post } from '../support/figures';
import { addModerator } from '../support/moderation';
import { button, inView, radio } from './support/controls';
import { expect, restartOffline, savedFor, test } from './support/test';

test('an installer’s figures follow their jobs live, and open offline', async ({ openApp }) => {
  const [maria, ioan, rival] = [await addUser(), await addInstaller(), await addInstaller()];
  await finishJob(maria, ioan);
  const job = await post(maria);
  await apply(ioan, job);
  const page = await openApp(ioan, { path: '/profile/figures' });
  await expect(page.getByRole('img', { name: 'Still waiting for an answer: 1' })).toBeVisible();

  await call(maria, 'acceptApplication', await apply(rival, job));
  const lost = page.getByRole('img', { name: 'The household chose another installer: 1' });
  await expect(lost).toBeVisible();
  await expect(page.getByTestId(/^figure-/)).toHaveText([
    /Job alerts2$/,
    /Applied to2$/,
    /Won1$/,
    /Completed1$/,
  ]);

  await expect.poll(() => savedFor(page, ioan)).toContain('"other_chosen":1');
  await restartOffline(page);
  await expect(lost).toBeVisible();
});

test('a moderator finds a request that reached nobody, phones an installer, and reads the charts', async ({
  openApp,
}) => {
  const maria = await addUser();
  await finishJob(maria, await addInstaller());
  await addInstaller({
    displayName: 'Dan Apă',
    phone: '+40744111333',
    categories: ['water'],
    radiusKm: 10,
    ...kmNorth(30),
  });
  await post(maria, { category: 'water' });
  const page = await openApp(await addModerator(), { path: '/moderation' });
  await button(page, /The market/).click();
  await radio(page, 'Reached nobody').click();
  await expect(inView(page, 'waiting-request')).toContainText('Must widen their radius of 10 km');
  await button(page, /Call.*Dan Apă/).click();
  await expect(page.getByRole('dialog')).toContainText('744 111 333');
  await page.keyboard.press('Escape');

  await radio(page, 'By week').click();
  await expect(inView(page, 'chart-wait').getByRole('img', { name: /^Week of .*: 5 min$/ })).toBeVisible();
  await expect(inView(page, 'chart-answered').getByRole('img')).toHaveCount(8);

  await radio(page, 'By county').click();
  const water = inView(page, 'balance').filter({ hasText: 'Cluj · Water' });
  for (const name of ['Requests: 1', 'Requests answered: 0', 'Installers: 1'])
    await expect(water.getByRole('img', { name })).toBeVisible();
  await page.getByRole('combobox', { name: 'County' }).selectOption('Alba');
  await expect(page.getByText('No requests or installers here yet')).toBeVisible();
});
