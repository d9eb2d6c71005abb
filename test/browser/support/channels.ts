import type { Page } from '@playwright/test';

/**
 * A page that is closed or loaded again leaves its channel to Firestore open, and for minutes the emulator runs all its
 * queries again after every write. This ends them as Firestore itself would. Returns the way to end the last page's.
 */
export function endLeftChannels(page: Page) {
  const lastRequests = new Map<string, URL>();
  const endAll = () => {
    const left = [...lastRequests.values()];
    lastRequests.clear();
    return Promise.all(
      left.map((url) => {
        url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
        url.searchParams.set('TYPE', 'terminate');
        return fetch(url, { method: 'POST', headers: { connection: 'close' } });
      }),
    );
  };
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (request.isNavigationRequest()) void endAll();
    else if (request.method() === 'POST' && url.searchParams.has('SID'))
      lastRequests.set(url.searchParams.get('SID'), url);
  });
  return endAll;
}
