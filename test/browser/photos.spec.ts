import type { Locator, Page } from '@playwright/test';
import { mediaKeeper } from '@/adapters/media/server';
import { table } from '@/functions/src/platform/collections';
import { addInstaller, addUser } from '../support/data';
import { factsOf, locatedPhoto, plainPicture, sidewaysPhoto, storedKeysOf } from '../support/pictures';
import { chooseFromGallery, openNewRequest, photoFile, UPLOAD_URL } from './support/photos';
import { button } from './support/controls';
import { expect, restartOffline, test } from './support/test';

const uploadedTiles = (page: Page) => button(page, /^Photo \d, uploaded$/);
const galleryTiles = (page: Page) => button(page, /^Photo \d of \d$/);

async function smallPhotos(count: number) {
  return Array(count).fill(photoFile(await plainPicture(80, 60).jpeg().toBuffer()));
}

async function describeFault(page: Page) {
  // The form starts from the locality that Find knows.
  await expect(page.getByRole('button', { name: 'Search near: Cluj-Napoca' })).toBeVisible();
  await openNewRequest(page);
  await page.getByRole('radio', { name: 'Boiler' }).click();
  await page.getByRole('radio', { name: 'Tomorrow 9–12' }).click();
  await page.getByRole('textbox', { name: 'Street' }).fill('Str. Teilor');
}

function expectImages(within: Locator, sizes: string[]) {
  const read = () =>
    within
      .locator('img[src^="blob:"]')
      .evaluateAll((images: HTMLImageElement[]) =>
        images.map((one) => `${one.naturalWidth}×${one.naturalHeight}`),
      );
  return expect.poll(read).toEqual(sizes);
}

test('acceptance 6: a request is open with six photos, a seventh is refused, and an installer sees them', async ({
  openApp,
}) => {
  const [household, installer] = [await addUser(), await addInstaller()];
  const page = await openApp(household);
  const sent: Buffer[] = [];
  await page.route(UPLOAD_URL, (route) => {
    sent.push(Buffer.from(route.request().postDataJSON().data.base64, 'base64'));
    return route.continue();
  });
  await describeFault(page);

  await chooseFromGallery(page, [photoFile(Buffer.from('Not a photo'))]);
  await expect(page.getByText('That file is not a photo we can open.')).toBeVisible();
  await expect(button(page, 'Add photos, 0 of 6')).toBeVisible();

  const special = [photoFile(await sidewaysPhoto()), photoFile(await locatedPhoto())];
  await chooseFromGallery(page, [...special, ...(await smallPhotos(4))]);
  await expect(uploadedTiles(page)).toHaveCount(6, { timeout: 60_000 });
  await button(page, 'Add photos, 6 of 6').click();
  await expect(page.getByText('You can add at most 6 photos.')).toBeVisible();

  await test.step('fault: photos leave the device upright, never enlarged and without their tags', async () => {
    expect(await Promise.all(sent.slice(0, 2).map(factsOf))).toEqual([
      { format: 'jpeg', width: 1200, height: 1600, hasTags: false, topRight: 'red' },
      { format: 'jpeg', width: 800, height: 600, hasTags: false, topRight: 'blue' },
    ]);
  });

  await button(page, 'Post the request').click();
  const thumbnails = ['240×320', '320×240', ...Array(4).fill('80×60')];
  await expectImages(galleryTiles(page), thumbnails);
  await expect(page.getByText('Open', { exact: true }).filter({ visible: true })).toBeVisible();

  const job = await openApp(installer);
  await job.getByTestId('job-card').click();
  await expectImages(galleryTiles(job), thumbnails);
  await galleryTiles(job).first().click();
  await expectImages(job.getByRole('dialog'), ['1200×1600']);
  await button(job, 'Next photo').click();
  await expectImages(job.getByRole('dialog'), ['800×600']);
  await button(job, 'Close').click();
  await expect(job.getByRole('dialog')).toBeHidden();
});

test('fault: photo 4 of 6 fails, and the draft outlives a retry, a restart and a sweep with six files', async ({
  openApp,
}) => {
  const household = await addUser();
  const page = await openApp(household);
  let attempts = 0;
  await page.route(UPLOAD_URL, async (route) => {
    if (++attempts !== 4) return route.continue();
    // The server stores it, and only its reply is lost.
    await route.fetch();
    return route.abort();
  });
  await describeFault(page);
  await chooseFromGallery(page, await smallPhotos(7));

  await expect(page.getByText('You can add at most 6 photos.')).toBeVisible();
  await expect(uploadedTiles(page)).toHaveCount(5, { timeout: 60_000 });
  await expect(page.getByText('One photo was not uploaded')).toBeVisible();
  await button(page, 'Photo 4 failed. Try again').click();
  await expect(uploadedTiles(page)).toHaveCount(6);
  expect(attempts).toBe(7);
  const keys = await storedKeysOf(household);
  expect(keys).toHaveLength(6);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(keys[0]);
  await mediaKeeper.removeAllOf(household.id);
  await page.goto('/');
  await openNewRequest(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('The boiler will not start');
  await button(page, 'Post the request').click();
  await expect(galleryTiles(page)).toHaveCount(6, { timeout: 60_000 });
  expect(await storedKeysOf(household)).toEqual(keys);
});

test('fault: a wide logo reaches Find whole, stays there offline, and is wiped at sign-out', async ({
  openApp,
}) => {
  const editor = await openApp(await addInstaller());
  await editor.getByRole('tab', { name: 'Profile' }).click();
  await button(editor, 'Edit profile').click();
  await chooseFromGallery(
    editor,
    [photoFile(await plainPicture(1200, 300).png().toBuffer(), 'image/png')],
    'Add a photo',
  );
  await expect(uploadedTiles(editor).locator('img')).toHaveCSS('object-fit', 'contain');
  await editor.getByRole('button', { name: /^Save/ }).click();
  await expect(button(editor, 'Change the photo')).toBeHidden();
  await expect.poll(async () => (await table('installers').get()).docs[0].get('photoUrl')).toBeTruthy();

  const page = await openApp(await addUser());
  await expectImages(page.getByRole('main'), ['320×80']);
  await expect(page.locator('img[src^="blob:"]')).toHaveCSS('object-fit', 'contain');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Ioan Mureșan');
  await restartOffline(page);
  await expectImages(page.getByRole('main'), ['320×80']);

  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([]);
});
