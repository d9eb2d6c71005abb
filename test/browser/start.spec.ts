import { addInstaller, addUser } from '../support/data';
import { button, inView } from './support/controls';
import { expect, savedFor, stallFirestore, test } from './support/test';

test('after a restart, Find has a row to call before the server has answered', async ({ openApp }) => {
  const [installer, household] = await Promise.all([addInstaller(), addUser()]);
  const page = await openApp(household);
  await expect.poll(() => savedFor(page, household)).toContain(installer.id);

  await stallFirestore(page);
  await page.reload();

  await expect(button(page, 'Call Ioan Mureșan')).toBeVisible();
  // Had the app given up on the server first, it would say that it is offline.
  await expect(inView(page, 'catchingUp-banner')).toBeVisible();
});
