import type { Page, Route } from '@playwright/test';
import { table } from '@/functions/src/platform/collections';
import { en } from '@/locales/en';
import { addInstaller, addRequest, addUser } from '../support/data';
import { jobIn } from '../support/jobStates';
import { addUpload, plainPicture, storedKeysOf } from '../support/pictures';
import { button, input, inView, openTab, shows } from './support/controls';
import { chooseFromGallery, openNewRequest, photoFile, UPLOAD_URL } from './support/photos';
import { fillRequest, storedRequests } from './support/requests';
import { cutConnection, expect, savedFor, test, type OpenApp } from './support/test';
const photos = async (count: number) =>
  Array(count).fill(photoFile(await plainPicture(80, 60).jpeg().toBuffer()));
const titles = async () => (await storedRequests()).map(({ title }) => title);

async function openForm(openApp: OpenApp, title: string) {
  const household = await addUser();
  await addInstaller();
  const page = await openApp(household);
  await expect(inView(page, 'installer-card')).toBeVisible();
  await openNewRequest(page);
  await fillRequest(page, title);
  return { page, household };
}

async function post(page: Page, title: string) {
  await button(page, 'Post the request').click();
  await expect(inView(page, 'request-summary')).toContainText(title);
}

test('fault: a post stalled on an upload shows as sending, and starting over stops it', async ({
  openApp,
}) => {
  const { page } = await openForm(openApp, 'First draft');
  const stalled = new Promise<Route>((resolve) => void page.route(UPLOAD_URL, resolve));
  await chooseFromGallery(page, await photos(1));
  await button(page, 'Post the request').click();
  await button(page, 'Back').click();
  await openTab(page, 'Requests');
  await expect(button(page, /Sending.*First draft/)).toBeVisible();

  await openNewRequest(page);
  await shows(page, 'still being sent');
  await button(page, 'Start over').click();
  await button(page, 'Discard changes').click();
  await fillRequest(page, 'Second draft');
  await Promise.all([page.waitForResponse(UPLOAD_URL), (await stalled).continue()]);
  await post(page, 'Second draft');
  expect(await titles()).toEqual(['Second draft']);
});

test('a post need not wait for its photos, which follow even after a restart', async ({ openApp }) => {
  const { page } = await openForm(openApp, 'In a hurry');
  const stalled = new Promise<Route>((resolve) => void page.route(UPLOAD_URL, resolve));
  await chooseFromGallery(page, await photos(1));
  await button(page, 'Post the request').click();
  await button(page, en.outbox.postNow).click();
  await shows(page, en.outbox.following);
  expect(await storedRequests()).toMatchObject([{ notifiedCount: 1, photoKeys: [] }]);

  await (await stalled).abort();
  await expect(button(page, en.outbox.giveUp)).toBeVisible();
  await page.unroute(UPLOAD_URL);
  await page.reload();
  await expect
    .poll(async () => (await storedRequests()).map(({ photoKeys }) => photoKeys.length))
    .toEqual([1]);
  await expect(page.getByText(en.outbox.following)).toBeHidden();
});

test('photos that follow from another device outlast an edit, whether it was open or put aside', async ({
  openApp,
}) => {
  const household = await addUser();
  const { id } = await addRequest(household);
  const page = await openApp(household, { path: `/requests/${id}` });
  await button(page, 'Edit').click();
  await input(page, 'Title').fill('Edited meanwhile');
  const photoKeys = [await addUpload(household)];
  await table('requests').doc(id).update({ photoKeys });
  await shows(page, '1 of 6');
  await expect.poll(() => savedFor(page, household, 'outbox')).toContain(photoKeys[0]);

  const form = page.url();
  await page.goto('about:blank');
  photoKeys.push(await addUpload(household));
  await table('requests').doc(id).update({ photoKeys });
  await page.goto(form);
  await shows(page, '2 of 6');
  await button(page, 'Save').click();
  await expect.poll(storedRequests).toMatchObject([{ title: 'Edited meanwhile', photoKeys }]);
});

test('fault: photos that were not ready when the app closed are named and removed', async ({ openApp }) => {
  const { page, household } = await openForm(openApp, 'With photos');
  await chooseFromGallery(page, await photos(2));
  await expect.poll(async () => (await storedKeysOf(household)).length).toBe(2);
  await page.evaluate('Cache.prototype.put = () => new Promise(() => {}); 0');
  await chooseFromGallery(page, await photos(4));
  await expect.poll(async () => (await savedFor(page, household, 'outbox')).match(/isNew/g)?.length).toBe(6);

  await page.reload();
  await shows(page, 'Photos 3, 4, 5, 6 were lost');
  await post(page, 'With photos');
  expect((await storedRequests())[0].photoKeys).toHaveLength(2);
});

test('fault: a request begun on top of another is a request of its own', async ({ openApp }) => {
  const { page, household } = await openForm(openApp, 'First draft');
  await jobIn(
    'applied',
    { household, installer: await addInstaller({ displayName: 'Vasile Pop' }) },
    { title: 'An older one' },
  );
  await button(page, /^Notifications/).click();
  await inView(page, 'alert').first().click();
  await button(page, /^Vasile Pop/).click();
  await button(page, 'Request this installer').click();
  await fillRequest(page, 'Second draft');
  await post(page, 'Second draft');

  while (!(await input(page, 'Title').isVisible())) await button(page, 'Back').click();
  await post(page, 'First draft');
  expect(await titles()).toEqual(['An older one', 'Second draft', 'First draft']);
});

test('fault: an edit outlives the app', async ({ openApp }) => {
  const household = await addUser();
  const { id } = await addRequest(household);
  const page = await openApp(household, { path: `/requests/${id}` });
  await button(page, 'Edit').click();
  await input(page, 'Title').fill('Edited title');
  await expect.poll(() => savedFor(page, household, 'outbox')).toContain('Edited title');

  await page.goto('/requests');
  await button(page, /Changes not saved yet/).click();
  await button(page, 'Save').click();
  await expect(inView(page, 'request-summary')).toContainText('Edited title');
  await expect.poll(() => savedFor(page, household, 'outbox')).toBe('[]');
});

test('fault: photos picked offline upload when the signal returns, and the request waits to be asked for', async ({
  openApp,
}) => {
  const { page, household } = await openForm(openApp, 'With photos');
  await cutConnection(page);
  await chooseFromGallery(page, await photos(2));
  await shows(page, 'You are offline');
  await page.context().setOffline(false);
  await expect.poll(async () => (await storedKeysOf(household)).length).toBe(2);
  await expect(page.getByText('You are offline')).toHaveCount(0);
  expect(await titles()).toEqual([]);
});
