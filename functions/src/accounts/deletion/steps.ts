import type { Role } from '@/types/user';

/** Exists from the moment that an account is closed until nothing of it is left. */
export type Deletion = { userId: string; role: Role; alsoReviews: boolean; startedAt: Date };

/** Finds its work by a query, so it can be cut short and run again. */
export type DeletionStep = (deletion: Deletion) => Promise<unknown>;
