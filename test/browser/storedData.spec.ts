// The fixtures are what version 1.0.0 stored. They are never rewritten: every later version must open them.
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { firestore } from '@/functions/src/platform/firebase';
import { fromJson } from '@/utils/storedDates';
import phones from '../fixtures/format-1/phones.json';
import { askForCode, button, enterCode, input, radio } from './support/controls';
import { signedInStorage } from './support/signIn';
import { expect, test, type OpenApp } from './support/test';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function restoreServer() {
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(
    fromJson(readFileSync('test/fixtures/format-1/server.json', 'utf8')),
  )) {
    batch.set(
      firestore.doc(path),
      fields.jpeg ? { jpeg: Buffer.from(fields.jpeg.$bytes, 'base64') } : fields,
    );
  }
  await batch.commit();
}

async function signIn(openApp: OpenApp, email: string, path: string) {
  const page = await openApp(null, { path });
  await page.clock.setSystemTime(phones.recordedAt);
  await askForCode(page, email);
  await enterCode(page, email);
  return page;
}

/** With no server behind it, so that all it shows comes from the phone. */
async function restorePhone(openApp: OpenApp, id: 'household' | 'installer') {
  const page = await openApp(null, { path: '/metadata.json' });
  await page.context().route(/Firestore|identitytoolkit|securetoken/, (route) => route.abort());
  await page.clock.setSystemTime(phones.recordedAt);
  const [signIn] = (await signedInStorage(id)).origins[0].localStorage;
  await page.evaluate((stored) => Object.assign(localStorage, stored), {
    ...phones[id],
    [signIn.name]: signIn.value,
  });
  await page.goto('/');
  return page;
}

test('format 1 on the server: both roles sign in and find all that they had', async ({ openApp }) => {
  await restoreServer();
  const page = await signIn(openApp, 'maria@format-1.example', '/');

  await expect(page.getByTestId('installer-card')).toHaveText([
    /Termo Ardeal SRL.*4\.3 · 3 reviews.*2\skm.*Takes emergencies/,
  ]);
  await button(page, /Termo Ardeal SRL.*km/).click();
  for (const text of ['18547290', '22:00–06:00', 'Boiler serviced: bine.', 'Vă mulțumesc!'])
    await shows(page, text);
  await button(page, 'Back').click();

  await openTab(page, 'Requests');
  await button(page, /Boiler will not start/).click();
  for (const text of ['Str. Teilor nr. 14', '150–250 lei']) await shows(page, text);
  await expect(button(page, /^Photo 1/).locator('img')).toHaveJSProperty('naturalWidth', 320);

  const installer = await signIn(openApp, 'ioan@format-1.example', '/applications');
  await shows(installer, 'Sink is leaking');
});

test('format 1 on the phone: saved lists, a draft and the agenda open with no server', async ({
  openApp,
}) => {
  const household = await restorePhone(openApp, 'household');
  await shows(household, 'Termo Ardeal SRL');
  await openTab(household, 'Favourites');
  await button(household, 'Call Termo Ardeal SRL').click();
  await shows(household, '+40 744 000 222');
  await button(household, 'Close').click();
  await openTab(household, 'Requests');
  await shows(household, 'Boiler will not start');
  await button(household, 'New Request').click();
  await expect(input(household, 'Title')).toHaveValue('An unsent draft');
  await shows(household, 'Str. Morii');

  const installer = await restorePhone(openApp, 'installer');
  await shows(installer, 'Boiler will not start');
  await openTab(installer, 'My Applications');
  await radio(installer, 'Agenda').click();
  await shows(installer, 'Str. Teilor nr. 14');
  await button(installer, /^Notifications/).click();
  await shows(installer, 'New request');
});
