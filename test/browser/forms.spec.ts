import type { Page, Route } from '@playwright/test';
import { addRequest, addUser } from '../support/data';
import { button, input } from './support/controls';
import { expect, test, type OpenApp } from './support/test';

/** A keyboard leaves the app this much of a small phone. */
const raiseKeyboard = (page: Page) => page.setViewportSize({ width: 390, height: 360 });

async function editRequest(openApp: OpenApp) {
  const household = await addUser();
  const page = await openApp(household, { path: `/requests/${(await addRequest(household)).id}` });
  await button(page, 'Edit').click();
  return page;
}

test('the keyboard covers neither the field being typed in nor its button', async ({ openApp }) => {
  const welcome = await openApp(null);
  await input(welcome, 'Phone or e-mail').focus();
  await raiseKeyboard(welcome);
  await expect(input(welcome, 'Phone or e-mail')).toBeInViewport({ ratio: 1 });
  await expect(button(welcome, 'Send the code')).toBeInViewport({ ratio: 1 });

  const form = await editRequest(openApp);
  await input(form, 'Description').focus();
  await raiseKeyboard(form);
  await expect(input(form, 'Description')).toBeInViewport({ ratio: 1 });
});

test('the return key leads through an address', async ({ openApp }) => {
  const page = await openApp(await addUser(), { path: '/new-request' });
  await input(page, 'Street').focus();
  for (const next of ['Number', 'Block', 'Staircase', 'Floor', 'Flat']) {
    await page.keyboard.press('Enter');
    await expect(input(page, next)).toBeFocused();
  }
});

test('fault: during a slow save nothing can be typed in vain, and a failure keeps the edit', async ({
  openApp,
}) => {
  const page = await editRequest(openApp);
  const held = new Promise<Route>((hold) => void page.route('**/editRequest', hold, { times: 1 }));
  await input(page, 'Title').fill('Boiler shows E11');
  await button(page, 'Save').click();
  const call = await held;

  await expect(input(page, 'Title')).not.toBeEditable();
  await call.abort();
  await expect(input(page, 'Title')).toBeEditable();

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Boiler shows E11' })).toBeVisible();
});

test('a sheet asks before it drops a moved pin or a typed address', async ({ openApp }) => {
  const page = await editRequest(openApp);
  await button(page, /^Address/).click();
  await button(page, /^Town or village/).click();
  await page.getByTestId('map').click({ position: { x: 100, y: 100 } });
  await button(page, 'Close').click();
  await button(page, 'Discard changes').click();
  await expect(page.getByTestId('map')).toBeHidden();

  await page.goto('/account');
  await button(page, /^Add an e-mail/).click();
  await input(page, 'E-mail').fill('maria@exam');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(input(page, 'E-mail')).toHaveValue('maria@exam');
});

test('the search key chooses a locality only when no namesake can be meant', async ({ openApp }) => {
  const page = await openApp(await addUser(), { at: null });
  const search = input(page, 'Search for the town or village');
  // With no position, even Mociu may be another county's village that is not bundled.
  for (const typed of ['Poiana', 'Mociu', 'Mociu, Cluj']) {
    const [name] = typed.split(',');
    await search.fill(typed);
    await expect(button(page, new RegExp(`^${name}`)).first()).toBeVisible();
    await search.press('Enter');
  }
  await expect(button(page, /^Search near: Mociu/)).toBeVisible();
});
