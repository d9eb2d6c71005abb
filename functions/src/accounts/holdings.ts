import type { Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collections';

type Holding = {
  collection: string;
  /** The field that holds the account's uid. */
  owner: string;
  /** Which fields "Download my data" gives: all, some or none. */
  exported: boolean | string[];
  /** Otherwise deletion has a step that takes the person out of it. */
  erased: boolean;
};

/** Every collection that holds documents about an account. A new one needs a row here. */
export const HOLDINGS: Holding[] = [
  { collection: 'installers', owner: 'userId', exported: true, erased: false },
  { collection: 'requests', owner: 'householdId', exported: true, erased: false },
  { collection: 'applications', owner: 'installerId', exported: true, erased: false },
  { collection: 'reviews', owner: 'householdId', exported: true, erased: false },
  { collection: 'reports', owner: 'reporterId', exported: ['reason', 'details', 'createdAt'], erased: false },
  { collection: 'favourites', owner: 'householdId', exported: true, erased: true },
  { collection: 'notifications', owner: 'userId', exported: true, erased: true },
  { collection: 'deviceTokens', owner: 'userId', exported: ['platform'], erased: true },
  { collection: 'deliveries', owner: 'userId', exported: false, erased: true },
  { collection: 'blocks', owner: 'blockerId', exported: true, erased: true },
  // Nobody may learn who blocked them.
  { collection: 'blocks', owner: 'blockedId', exported: false, erased: true },
  { collection: 'notices', owner: 'userId', exported: true, erased: true },
  { collection: 'withheldReplies', owner: 'installerId', exported: true, erased: true },
  { collection: 'callRates', owner: 'userId', exported: false, erased: true },
];

export function heldFor(
  userId: string,
  { collection, owner }: Pick<Holding, 'collection' | 'owner'>,
): Query<Record<string, unknown>> {
  return collectionOf<Record<string, unknown>>(collection).where(owner, '==', userId);
}
