import { blockRef } from '@/functions/src/blocks/lookUp';
import { call } from '../support/calls';
import { addInstaller, addUser, kmNorth } from '../support/data';
import { addFavourite, changeProfile, dayFromToday } from '../support/profiles';
import { expect, restartOffline, test } from './support/test';

const EMPTY = 'Tap the heart on a profile to save it.';

test('acceptance 11: the heart adds an installer to Favourites, and takes them out again', async ({
  openApp,
}) => {
  await addInstaller({ displayName: 'Ioan Mureșan' });
  const page = await openApp(await addUser(), { path: '/favourites' });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await expect(page.getByText(EMPTY)).toBeVisible();

  await button('Find an installer').click();
  await page.getByText('Ioan Mureșan').click();
  await button('Add to favourites').click();
  await expect(button('Remove from favourites')).toBeVisible();
  await button('Back').click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await button('Profile of Ioan Mureșan').click();
  await page.getByTestId('profile-header').getByRole('button', { name: 'Remove from favourites' }).click();
  await button('Back').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('favourites keep their lists, explain who is away or gone, and can be called offline', async ({
  openApp,
}) => {
  const household = await addUser();
  const installers = [];
  for (const displayName of ['Ioan Activ', 'Vasile Plecat', 'Dan Ascuns', 'Radu Șters', 'Emil Blocat']) {
    const installer = await addInstaller({ displayName });
    await addFavourite(household, installer);
    installers.push(installer);
  }
  const [, away, hidden, deleted, blocked] = installers;
  await changeProfile(away, { inactiveFrom: dayFromToday(-1), inactiveUntil: dayFromToday(3) });
  await changeProfile(hidden, { hidden: true });
  await call(deleted, 'deleteAccount', {});
  await blockRef(household.id, blocked.id).set({
    blockerId: household.id,
    blockedId: blocked.id,
    blockedName: 'Emil Blocat',
    createdAt: new Date(),
  });

  const page = await openApp(household, { path: '/favourites' });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const absent = page.getByTestId('absent-favourite');
  await expect(absent).toHaveText([/You blocked Emil Blocat/, /no longer available/, /no longer available/]);
  await expect(page.getByTestId('installer-card')).toHaveText([
    /Vasile Plecat.*Unavailable until/,
    /Ioan Activ/,
  ]);
  await expect(page.getByRole('button', { name: /^Call / })).toHaveAccessibleName('Call Ioan Activ');
  await absent.last().getByRole('button', { name: 'Remove from favourites' }).click();
  await expect(absent).toHaveCount(2);

  for (const [name, typed, group] of [
    ['Ioan Activ', ' La țară ', 'La țară (1)'],
    ['Vasile Plecat', 'la tara', 'La țară (2)'],
  ]) {
    await button(`List for ${name}`).click();
    await page.getByRole('textbox', { name: 'New list' }).fill(typed);
    await button('Create list').click();
    await expect(button(group)).toBeVisible();
  }

  await page.waitForFunction(() => Object.values(localStorage).join().split('La țară').length === 3);
  await restartOffline(page);
  await expect(button('La țară (2)')).toBeVisible();
  await button('Remove from favourites').first().click();
  await expect(page.getByText('You are offline.')).toBeVisible();
  await button('Call Ioan Activ').click();
  await expect(page.getByText('+40 744 000 222')).toBeVisible();
});

test('a favourite can be called offline although its tab was never opened', async ({ openApp }) => {
  const household = await addUser();
  await addFavourite(household, await addInstaller({ displayName: 'Ioan Departe', ...kmNorth(60) }));
  const page = await openApp(household);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Ioan Departe'));

  await restartOffline(page);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: 'Call Ioan Departe' }).click();
  await expect(page.getByText('+40 744 000 222')).toBeVisible();
});
