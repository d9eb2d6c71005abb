import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { Role, User } from '@/types/user';
import type { Deletion } from '../../platform/collections';
import type { Work } from '../../platform/work';

/** One way in which a collection's documents lead to a person. */
export type Link<T> = {
  /** The field that holds their uid. */
  field: string;
  /** When that field is a list of uids. */
  among?: true;
  /** When only one role can be there. */
  role?: Role;
  /** The export's key for these documents, and what it shows of each. Nothing, unless given. */
  exported?: {
    as: string;
    single?: true;
    view?(document: T, work: Work): unknown;
    /** The person's own photos that it shows. */
    photos?(document: T, work: Work): string[] | Promise<string[]>;
  };
  /** What deleting the account does to each. `closing` means that `close` has seen to it. */
  erased: 'deleted' | 'closing' | 'kept' | Edit<T, [deletion: Deletion]>;
};

// A method, so that rows of different documents fit in one list.
type Edit<T, More extends unknown[] = []> = {
  edit(work: Work, document: T, ref: DocumentReference<T>, ...more: More): unknown;
}['edit'];

type Sweep<T> = { due(now: Date): Query<T>; erase: Edit<T> };

export type PersonalData<T> = {
  links: Link<T>[];
  /** What goes in the one transaction that closes the account. */
  close?(work: Work, user: User): unknown;
  /** `until expireAt` is a TTL policy. What is kept `while in use` goes with its owner or its parent. */
  kept: 'while in use' | 'until expireAt' | Sweep<T>;
};
