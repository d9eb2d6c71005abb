import { COLUMN_WIDTH } from '@/constants/theme';
import { addInstaller, addUser } from '../support/data';
import { expect, restartOffline, test } from './support/test';

test('each role gets its own tabs', async ({ openApp }) => {
  const household = await openApp(await addUser());
  await expect(household.getByRole('tab')).toHaveText([/Find/, /Requests/, /Favourites/, /Account/]);
  const installer = await openApp(await addInstaller({}, { language: 'ro' }));
  await expect(installer.getByRole('tab')).toHaveText([/Lucrări/, /Ofertele mele/, /Profil/, /Cont/]);
});

test('an offline start stays signed in, and the banner goes when the signal returns', async ({ openApp }) => {
  const page = await openApp(await addUser());
  await expect(page.getByRole('tab', { name: 'Find' })).toBeVisible();

  await restartOffline(page);
  await expect(page.getByTestId('offline-banner')).toContainText('Offline');
  await expect(page.getByRole('tab', { name: 'Find' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('a wide window gets a centred column', async ({ openApp }) => {
  const page = await openApp(await addUser(), { viewport: { width: 1280, height: 800 } });
  const { x, width } = (await page.getByRole('tablist').boundingBox())!;
  expect(width).toBeLessThanOrEqual(COLUMN_WIDTH);
  expect(x + width / 2).toBe(1280 / 2);
});
