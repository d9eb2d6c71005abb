import { expect, type Page } from '@playwright/test';
import { SEARCH_REQUESTS } from './test';

/** The parts of google.firestore.v1's ListenRequest and ListenResponse that matter here. */
type Message = {
  addTarget?: { targetId: number; query?: object; documents?: object };
  removeTarget?: number;
  targetChange?: { targetChangeType?: string; targetIds?: number[] };
  documentChange?: { document: { name: string }; targetIds?: number[] };
};

type Query = { text: string; documents: Set<string>; isAnswered: boolean };

/** What a page asks of Firestore, as seen on the wire. Call it before the page loads. */
export async function watchTraffic(page: Page) {
  const open = new Map<number, Query>();
  const fetched: Query[] = [];
  let asked: Query[] = [];
  const among = (ids: number[] = []) => ids.flatMap((id) => open.get(id) ?? []);

  const record = ({ addTarget, removeTarget, targetChange, documentChange }: Message) => {
    if (addTarget) {
      const text = JSON.stringify(addTarget.query ?? addTarget.documents);
      const query = { text, documents: new Set<string>(), isAnswered: false };
      open.set(addTarget.targetId, query);
      asked.push(query);
    }
    if (removeTarget) open.delete(removeTarget);
    among(documentChange?.targetIds).forEach(({ documents }) => documents.add(documentChange!.document.name));
    if (['CURRENT', 'REMOVE'].includes(targetChange?.targetChangeType ?? ''))
      among(targetChange?.targetIds).forEach((query) => (query.isAnswered = true));
  };
  await page.exposeFunction('onFirestoreMessages', (messages: Message[]) => messages.forEach(record));
  await page.route(SEARCH_REQUESTS, async (route) => {
    const query = { text: route.request().postData()!, documents: new Set<string>(), isAnswered: false };
    asked.push(query);
    fetched.push(query);
    const response = await route.fetch();
    for (const { document, found = document } of await response.json())
      if (found) query.documents.add(found.name);
    query.isAnswered = true;
    await route.fulfill({ response });
  });

  return {
    openListeners: () => open.size,
    /** Waits for every answer, and counts from the call before. A query that finds nothing is billed one read. */
    async cost() {
      await expect
        .poll(() => [...open.values(), ...fetched].every(({ isAnswered }) => isAnswered), { timeout: 60_000 })
        .toBe(true);
      const queries = asked;
      asked = [];
      return {
        queries: queries.length,
        repeated: queries.map(({ text }) => text).filter((text, index, all) => all.indexOf(text) < index),
        reads: queries.reduce((sum, { documents }) => sum + Math.max(1, documents.size), 0),
      };
    },
  };
}
