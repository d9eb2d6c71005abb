import type { Query } from 'firebase-admin/firestore';
import type { Role } from '@/types/user';
import { forEachFound } from '../../platform/forEachFound';
import { Work } from '../../platform/work';

/** Exists from the moment that an account is closed until nothing of it is left. */
export type Deletion = { userId: string; role: Role; alsoReviews: boolean; startedAt: Date };

/** Finds what it has yet to do by a query, so it can be cut short and run again. */
export type DeletionStep = (deletion: Deletion) => Promise<unknown>;

/** A transaction for each document found, given the document as it stands by then. */
export function changeEach<T>(
  query: Query<T>,
  change: (work: Work, document: T) => Promise<void> | void,
): Promise<number> {
  return forEachFound(query, ({ ref }) =>
    Work.run(async (work) => {
      const document = await work.read(ref);
      if (document) await change(work, document);
    }),
  );
}
