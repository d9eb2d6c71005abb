import type { Page } from '@playwright/test';

export const UPLOAD_URL = '**/media-upload';

export function photoFile(buffer: Buffer, mimeType = 'image/jpeg') {
  return { name: `photo.${mimeType.split('/')[1]}`, mimeType, buffer };
}

export async function chooseFromGallery(
  page: Page,
  files: ReturnType<typeof photoFile>[],
  tile = 'Add photos',
) {
  await page.getByRole('button', { name: tile }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from the gallery' }).click();
  await (await chooser).setFiles(files, { timeout: 0 });
}

export async function openNewRequest(page: Page) {
  await page.getByRole('button', { name: 'New Request' }).click();
}
