import { expect, type Page } from '@playwright/test';
import { lastCodeSentTo } from '../../support/mailbox';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const input = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const inView = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function askForCode(page: Page, identifier: string, label = 'Phone or e-mail') {
  await page.getByRole('textbox', { name: label }).fill(identifier);
  await button(page, 'Send the code').last().click();
}

/** Pastes the whole message, as people do. */
export async function enterCode(page: Page, identifier: string, codeFor = lastCodeSentTo) {
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  await field.fill(`${await codeFor(identifier)} is your code. It is valid for 10 minutes.`);
}
