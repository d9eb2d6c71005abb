import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { table } from '@/functions/src/platform/collections';
import { addRequest } from '../support/data';
import { addAccount, newEmail, newMobile, passMinutes, wrongCodeFor } from '../support/signIn';
import { violationsOn } from './support/axe';
import { askForCode, enterCode } from './support/controls';
import { expect, restartOffline, test } from './support/test';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const storageOf = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a household signs up by phone through a mistyped number, a wrong code and lost replies', async ({
  openApp,
}) => {
  const page = await openApp(null, { locale: 'ro-RO' });
  const mobile = newMobile();
  await page.getByRole('button', { name: 'Miroase a gaz sau a fum?' }).click();
  await press(page, 'Sună la 112');
  await expect(page.getByRole('dialog')).toContainText('112');
  await press(page, 'Închide');
  await press(page, 'Înapoi');
  await press(page, 'English');

  await askForCode(page, '0264 123 456');
  await expect(page.getByText('A landline cannot receive the code.')).toBeVisible();
  await page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  await askForCode(page, mobile.replace('+4', ''));
  await expect(page.getByText('We could not reach the service.')).toBeVisible();
  await press(page, 'Try again');

  await enterCode(page, mobile, wrongCodeFor);
  await expect(page.getByText('That code is wrong.')).toBeVisible();
  await enterCode(page, mobile);
  await press(page, 'Create account');
  await expect(page.getByText('Choose Household or Installer.')).toBeVisible();
  await page.getByRole('radio', { name: 'Household' }).click();
  await page.getByLabel('Full name').fill('Ana Rus');
  await press(page, 'Terms');
  await expect(page.getByText(`run by ${process.env.OPERATOR_NAME}`)).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();

  await page.route('**/verifyCode', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });
  await press(page, 'Create account');
  const tokenLost = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('signInWithCustomToken'),
  );
  await press(page, 'Try again');
  await tokenLost;
  await press(page, 'Try again');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('heading', { name: 'Ana Rus' })).toBeVisible();
  expect((await table('users').get()).docs.map((user) => user.data())).toMatchObject([
    { role: 'household', phone: mobile, language: 'en' },
  ]);
});

test('a sign-up that outlasts its code is finished by the next code', async ({ openApp }) => {
  const page = await openApp(null);
  const email = newEmail();
  await askForCode(page, email);
  await enterCode(page, email);
  await page.getByRole('radio', { name: 'Installer' }).click();
  await page.getByLabel('Full name').fill('Ion Rus');
  await page.getByLabel('Contact phone').fill('0744 000 222');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await passMinutes(email, 10);
  await press(page, 'Create account');

  await expect(page.getByText('The code has expired')).toBeVisible();
  await press(page, 'Send a new code');
  await expect(page.getByText('The code has expired')).toBeHidden();
  await enterCode(page, email);
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
});

test('an account is corrected, given a phone, downloaded and deleted', async ({ openApp }) => {
  const page = await openApp(await addAccount());
  await page.getByRole('tab', { name: 'Account' }).click();
  const mobile = newMobile();
  await press(page, 'Edit your details');
  await page.getByLabel('Full name').fill('Maria Ionescu');
  await page.getByLabel('Contact phone').fill('0900 123 456');
  await press(page, 'Save');
  await expect(page.getByText('That is a premium-rate number.')).toBeVisible();
  await page.getByLabel('Contact phone').fill('0264 123 456');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Maria Ionescu' })).toBeVisible();

  await page.getByRole('button', { name: 'Add a mobile number' }).click();
  await askForCode(page, mobile, 'Mobile number');
  await enterCode(page, mobile);
  await expect(page.getByText('Add a mobile number')).toHaveCount(0);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const { account } = JSON.parse(
    strFromU8(unzipSync(await readFile(await (await download).path()))['data.json']),
  );
  expect(account).toMatchObject({ phone: '+40264123456', provedPhone: mobile });

  await page.getByRole('radio', { name: 'Română' }).click();
  await press(page, 'Șterge contul');
  await expect(page.getByRole('switch', { name: 'Șterge și recenziile mele' })).not.toBeChecked();
  await press(page, 'Șterge definitiv');
  await expect(page.getByText('Contul dvs. a fost șters.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Intrați în cont' })).toBeVisible();
  await expect.poll(() => storageOf(page)).not.toContain(account.id);
});

test('fault: A signs out, B signs in, the connection is cut, and nothing of A’s is shown or stored', async ({
  openApp,
}) => {
  const [a, b] = [await addAccount({ displayName: 'Zenovia Pop' }), await addAccount()];
  await addRequest(a, { title: 'Zenovia’s boiler' });
  await addRequest(b, { title: 'Dripping tap' });
  const page = await openApp(a);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect.poll(() => storageOf(page)).toContain('Zenovia’s boiler');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await askForCode(page, b.email);
  await expect(page.getByText('You are offline.')).toBeVisible();
  await page.context().setOffline(false);
  await page.waitForFunction(() => navigator.onLine);
  await press(page, 'Try again');
  await enterCode(page, b.email);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect.poll(() => storageOf(page)).toContain('Dripping tap');

  await restartOffline(page);
  await expect(page.getByText('Dripping tap')).toBeVisible();
  await expect(page.getByText('Zenovia')).toHaveCount(0);
  expect(await storageOf(page)).not.toMatch(new RegExp(`Zenovia|${a.id}|${a.email}`));
});

test('the served privacy page leads to a page that deletes an account', async ({ page }) => {
  const { id, email } = await addAccount();
  await page.goto(`${process.env.FUNCTIONS_URL}/privacyPage?lang=ro`);
  await expect(page.getByText(`Operatorul datelor dvs. este ${process.env.OPERATOR_NAME}`)).toBeVisible();
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('link', { name: 'Delete account' }).click();

  await askForCode(page, '"Ana" <ana>');
  await expect(page.getByRole('alert')).toHaveText('Enter a mobile number or an e-mail address.');
  await expect(page.getByRole('textbox')).toHaveValue('"Ana" <ana>');
  await askForCode(page, email);
  await enterCode(page, email, wrongCodeFor);
  await press(page, 'Delete for good');
  await expect(page.getByRole('alert')).toContainText('That code is wrong.');
  expect(await violationsOn(page)).toEqual([]);
  expect((await table('users').doc(id).get()).exists).toBe(true);

  await enterCode(page, email);
  await press(page, 'Delete for good');
  await expect(page.getByRole('heading')).toHaveText('Your account has been deleted.');
  expect((await table('users').doc(id).get()).exists).toBe(false);
});
