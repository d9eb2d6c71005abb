import type { Page } from '@playwright/test';
import { call } from '../support/calls';
import { addInstaller, addRequest, addUser, requestInput } from '../support/data';
import { addAccount, newMobile } from '../support/signIn';
import { askForCode, button, enterCode, input } from './support/controls';
import { expect, test } from './support/test';

async function signUp(page: Page, role: string, name: string) {
  const mobile = newMobile();
  await askForCode(page, mobile);
  await enterCode(page, mobile);
  await page.getByRole('radio', { name: role }).click();
  await input(page, 'Full name').fill(name);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await button(page, 'Create account').click();
}

test('the main job, by two new users on an empty service', async ({ openApp }) => {
  const installer = await openApp(null);
  await signUp(installer, 'Installer', 'Vasile Pop');
  await installer.getByRole('checkbox', { name: 'Thermal' }).click();
  await button(installer, /^Base location/).click();
  await button(installer, 'Use my location').click();
  await button(installer, 'Done').click();
  await button(installer, 'Save and publish').click();
  await expect(installer.getByText('No jobs in your area right now')).toBeVisible();

  const household = await openApp(null);
  await signUp(household, 'Household', 'Elena Rus');
  await expect(household.getByTestId('installer-card')).toContainText('Vasile Pop');
  await button(household, 'New Request').click();
  await household.getByRole('radio', { name: 'Boiler' }).click();
  await input(household, 'Street').fill('Str. Teilor');
  await button(household, 'Post the request').click();
  await expect(household.getByText('We alerted one installer')).toBeVisible();

  await button(installer, /^Notifications: /).click();
  await button(installer, /New request/).click();
  await expect(installer.getByTestId('job-summary')).toContainText('Elena R.');
  await expect(installer.getByText('Teilor')).toHaveCount(0);
  await button(installer, /^Send now/).click();

  await button(household, 'Accept: Vasile Pop').click();
  await button(household, 'Yes, accept').click();
  await expect(installer.getByText('Str. Teilor').filter({ visible: true })).toBeVisible();
});

test('taps: an alert to a sent application in three', async ({ openApp }) => {
  const page = await openApp(await addInstaller());
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await call(await addUser(), 'postRequest', requestInput());

  for (const name of [/^Notifications: /, /New request/, /^Send now/]) await button(page, name).click();

  await expect(page.getByText('Pending').filter({ visible: true })).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(3);
});

test('a link opened while signed out leads to its screen after the sign-in', async ({ openApp }) => {
  const household = await addAccount();
  const { email } = household;
  const request = await addRequest(household);
  const page = await openApp(null, { path: `/requests/${request.id}` });
  await askForCode(page, email);
  await enterCode(page, email);
  await expect(page.getByTestId('request-summary')).toContainText(request.title);
});
