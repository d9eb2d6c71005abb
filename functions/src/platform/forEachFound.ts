import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 50;

/**
 * Visits all that a query finds, a page at a time, and resolves to how many. One failing document
 * does not keep the rest waiting: the first failure is thrown once all have been tried.
 */
export async function forEachFound<T>(
  query: Query<T>,
  visit: (found: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<number> {
  const failures: unknown[] = [];
  let visited = 0;
  let rest: Query<T> | undefined = query;
  while (rest) {
    const page: QueryDocumentSnapshot<T>[] = (await rest.limit(PAGE_SIZE).get()).docs;
    await Promise.all(page.map((found) => visit(found).catch((error: unknown) => failures.push(error))));
    visited += page.length;
    rest = page.length === PAGE_SIZE ? query.startAfter(page.at(-1)) : undefined;
  }
  if (failures.length > 0) throw failures[0];
  return visited;
}
