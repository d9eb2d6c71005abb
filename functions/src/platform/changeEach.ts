import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { oneAtATime } from '@/utils/oneAtATime';
import { forEachFound } from './forEachFound';
import { Work } from './work';

/** Each document is read again in its own transaction, as it may have changed since the query found it. */
export function changeEach<T>(
  query: Query<T>,
  change: (work: Work, document: T, ref: DocumentReference<T>) => unknown,
): Promise<number> {
  // Run together, these transactions would only wait on each other's locks.
  const inTurn = oneAtATime();
  return forEachFound(query, ({ ref }) =>
    inTurn(() =>
      Work.run(async (work) => {
        const document = await work.read(ref);
        if (document) await change(work, document, ref);
      }),
    ),
  );
}
