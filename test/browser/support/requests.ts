import type { Page } from '@playwright/test';
import { table } from '@/functions/src/platform/collections';
import { input, radio } from './controls';

export const storedRequests = async () =>
  (await table('requests').orderBy('createdAt').get()).docs.map((found) => found.data());

export async function fillRequest(page: Page, title: string) {
  await radio(page, 'Boiler').click();
  await input(page, 'Title').fill(title);
  if (await input(page, 'Street').isVisible()) await input(page, 'Street').fill('Str. Morii 7');
}
