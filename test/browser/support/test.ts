import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { CLUJ } from '@/dev/sampleDocuments';
import type { Point } from '@/types/place';
import { clearData } from '../../support/data';
import { appUrl } from '../../support/stack';
import { endLeftChannels } from './channels';
import { signedInStorage } from './signIn';

type Device = BrowserContextOptions & {
  path?: string;
  /** Where the device is: the centre of Cluj-Napoca unless given, and null for location denied. */
  at?: Point | null;
};

/** Opens the app on a device that shares no storage with any other. */
export type OpenApp = (user: { id: string } | null, device?: Device) => Promise<Page>;

// What the browser and Firebase say by themselves when a request is refused or the connection is cut.
const NOT_OURS = /Failed to load resource|@firebase\/(firestore|auth)/;

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provide) => {
    await clearData();
    const contexts: BrowserContext[] = [];
    const channelEnds: (() => Promise<unknown>)[] = [];
    const complaints: string[] = [];

    await provide(async (user, { path = '/', at = CLUJ, ...options } = {}) => {
      const context = await browser.newContext({
        storageState: user ? await signedInStorage(user.id) : undefined,
        geolocation: at ? { latitude: at.lat, longitude: at.lng } : undefined,
        permissions: [
          'local-network-access',
          'clipboard-read',
          'clipboard-write',
          ...(at ? ['geolocation'] : []),
        ],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      channelEnds.push(endLeftChannels(page));
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
          complaints.push(message.text());
      });
      await page.goto(path);
      return page;
    });

    // A file may still be on its way to a page that is offline.
    await Promise.all(contexts.map((context) => context.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all(channelEnds.map((end) => end()));
    expect(complaints, 'the console stays free of errors and warnings').toEqual([]);
  },
});

/** The app's own files still load, as they would from a phone's disk. */
export async function cutConnection(page: Page) {
  await page
    .context()
    .route(`${appUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

/** Makes the app take this for the server's time, and sets the phone's clock to match. */
export async function setServerTime(page: Page, time: Date | string) {
  await page.route('**/readClock', (route) =>
    route.fulfill({
      json: { result: { now: new Date(time).getTime() } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await page.clock.setSystemTime(time);
}

/** The requests of Firestore Lite, which a search makes. */
export const SEARCH_REQUESTS = /documents:(runQuery|batchGet)/;

/** Holds back all that the app asks of Firestore from now on. Resolves to the way to let it through. */
export async function stallFirestore(page: Page) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(new RegExp(`Firestore/Listen|${SEARCH_REQUESTS.source}`), (route) =>
    route.request().method() === 'POST' ? released.then(() => route.fallback()) : route.fallback(),
  );
  return release;
}

export async function restartOffline(page: Page) {
  await cutConnection(page);
  await page.reload();
  // Chromium tells a new page that it is online, so the app learns better only once Firestore has tried.
  await expect(page.getByTestId('offline-banner').first()).toBeAttached();
}

/** The text that the device holds for an account: its saved lists, unless another name is given. */
export function savedFor(page: Page, { id }: { id: string }, name = 'lists') {
  return page.evaluate((key) => localStorage.getItem(key) ?? '', `account.${id}.${name}`);
}

export { expect };
