import type { Page } from '@playwright/test';
import { call } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { addUpload } from '../support/pictures';
import { showOnProfile } from '../support/profilePhotos';
import { addReview, profileOf } from '../support/profiles';
import { violationsOn } from './support/axe';
import { button } from './support/controls';
import { expect, test } from './support/test';

/** A browser has no share sheet, so the text lands on the clipboard. */
async function linkSharedBy(page: Page, name: string | RegExp) {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, name).click();
  await expect.poll(clipboard).toContain('Ioan Mureșan');
  return (await clipboard()).match(/http\S+$/)[0];
}

test('signed out and with scripts off, a shared link shows the profile and dials its number', async ({
  openApp,
}) => {
  const installer = await addInstaller({ trackRecord: { answerMinutes: 15, keptPercent: null } });
  await showOnProfile(installer, await addUpload(installer), [await addUpload(installer)]);
  await addReview(installer, { text: '<b>Bold</b> "work"</script>' });

  const own = await openApp(installer, { path: '/profile' });
  const household = await openApp(await addUser(), { path: `/installers/${installer.id}` });
  await expect(household.getByTestId('profile-header')).toContainText('Usually answers within 15 min');
  await expect(button(household, 'Recommend')).toBeHidden();

  const booking = await linkSharedBy(own, /Send a customer a booking link/);
  const visitor = await openApp(null, { path: booking, javaScriptEnabled: false });
  await expect(visitor.getByRole('link', { name: 'Continue in the app' })).toHaveAttribute(
    'href',
    new RegExp(`installerId=${installer.id}&agreed=link$`),
  );

  const pageSwitch = own.getByRole('switch', { name: 'Public page' });
  await pageSwitch.click();
  const link = await linkSharedBy(own, 'Share');
  expect(await linkSharedBy(household, 'Recommend')).toBe(link);

  await visitor.goto(link);
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Ioan Mureșan');
  await expect(visitor.getByRole('article')).toContainText('<b>Bold</b> "work"</script>');
  await expect(visitor.locator('img.logo')).toHaveJSProperty('naturalWidth', 80);
  await expect(visitor.locator('img.logo')).toHaveCSS('object-fit', 'contain');
  const dialled = visitor.waitForRequest(/^tel:/);
  await visitor.getByRole('link', { name: /^Call/ }).click({ noWaitAfter: true });
  expect((await dialled).url()).toBe('tel:+40744000222');

  // Axe is itself a script.
  await household.goto(link);
  expect(await violationsOn(household)).toEqual([]);

  await pageSwitch.click();
  await expect(button(own, 'Share')).toBeHidden();
  expect((await household.reload()).status()).toBe(404);
});

test('a pause sent while another device turns the page off does not turn it back on', async ({ openApp }) => {
  const installer = await addInstaller({ publicPage: true });
  const page = await openApp(installer, { path: '/profile' });
  await page.route('**/saveProfile', async (route) => {
    await call(installer, 'saveProfile', { publicPage: false });
    await route.fallback();
  });
  await button(page, /Go inactive/).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => profileOf(installer))
    .toMatchObject({ inactiveUntil: expect.any(String), publicPage: false });
});
