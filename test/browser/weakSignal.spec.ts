import { millisecondsInHour } from 'date-fns/constants';
import { en } from '@/locales/en';
import { addUser } from '../support/data';
import { addAccount } from '../support/signIn';
import { askForCode, button, enterCode } from './support/controls';
import { expect, test } from './support/test';

test('fault: the code arrives but the reply is lost, and the code still signs in', async ({ openApp }) => {
  const { email } = await addAccount();
  const page = await openApp(null);
  await page.route('**/requestCode', (route) => route.fetch().then(() => route.abort()));
  await askForCode(page, email);
  await expect(page.getByText(en.errors.unreachable)).toBeVisible();

  await button(page, 'I already have a code').click();
  await enterCode(page, email);
  await expect(page.getByRole('tab', { name: 'Find' })).toBeVisible();
});

test('fault: a deletion that could not renew its token is not reported as done', async ({ openApp }) => {
  const page = await openApp(await addAccount(), { path: '/account' });
  await button(page, 'Delete account').click();
  await page.route(/securetoken/, (route) => route.abort());
  await page.clock.setFixedTime(Date.now() + 2 * millisecondsInHour);
  await button(page, 'Delete for good').click();

  await expect(page.getByText(en.errors.unreachable)).toBeVisible();
  await expect(button(page, 'Delete for good')).toBeVisible();
});

test('a start on a signal that passes nothing says Offline until it does', async ({ openApp }) => {
  const page = await openApp(await addUser(), { path: 'about:blank' });
  let signalReturns;
  const signal = new Promise((resolve) => (signalReturns = resolve));
  await page.route(/identitytoolkit/, (route) => signal.then(() => route.continue()));
  await page.clock.install();
  await page.goto('/account');
  await expect(button(page, 'Delete account')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(page.getByTestId('offline-banner')).toBeVisible();

  signalReturns();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});
