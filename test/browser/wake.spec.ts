import type { Page } from '@playwright/test';
import { WAKE_SUFFIX } from '@/constants/calls';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addRequest, addUser } from '../support/data';
import { newEmail } from '../support/signIn';
import { askForCode, button } from './support/controls';
import { expect, test } from './support/test';

/** The functions that have answered a wake since the page opened. */
async function woken(page: Page) {
  const addresses = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ responseStatus }) => responseStatus === 200)
      .map(({ name }) => name),
  );
  return addresses
    .filter((address) => address.endsWith(WAKE_SUFFIX))
    .map((address) => address.split('/').at(-2));
}

test('each step of signing in wakes the function that it will call', async ({ openApp }) => {
  const page = await openApp(null);
  await expect.poll(() => woken(page)).toEqual(['requestCode']);
  await askForCode(page, newEmail());
  await expect.poll(() => woken(page)).toEqual(['requestCode', 'verifyCode']);
});

test('the request form and a job wake theirs, which counts against no limit', async ({ openApp }) => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const request = await addRequest(await addUser());

  const form = await openApp(household);
  await button(form, 'New Request').click();
  await expect.poll(() => woken(form)).toEqual(['postRequest']);

  const jobs = await openApp(installer);
  await jobs.getByText(request.title).click();
  await expect.poll(() => woken(jobs)).toEqual(['applyToRequest']);
  expect(
    (await table('callRates').get()).docs.filter(({ id }) => /postRequest|applyToRequest/.test(id)),
  ).toEqual([]);
});
