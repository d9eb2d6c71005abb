import { countBy, identity, mapValues } from 'es-toolkit';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { difference } from '@/domain/figures/counts';
import type { Counts } from '@/types/figures';
import type { Work } from '../platform/work';

// Totals change by increments in the commit that causes them, so a retry or a race cannot double one.
// No transaction that writes reads them, so none waits for another.

/** A document of totals, and what else it holds. */
type Totals = { ref: DocumentReference<{ counts: Counts }>; fields?: object };

/** What one thing adds to one document of totals. */
export type Share = Totals & { marks: string[] };

export function changeTotals(work: Work, { ref, fields }: Totals, from: Counts, to: Counts): void {
  const counts = mapValues(difference(from, to), (change) => FieldValue.increment(change));
  // Merging an empty map would replace the stored one.
  if (Object.keys(counts).length > 0) work.merge(ref, { ...fields, counts });
}

export function replaceShare(work: Work, before: Share | null, after: Share | null): void {
  const from = countBy(before?.marks ?? [], identity);
  const to = countBy(after?.marks ?? [], identity);
  const staysPut = before?.ref.path === after?.ref.path;
  if (before && !staysPut) changeTotals(work, before, from, {});
  if (after) changeTotals(work, after, staysPut ? from : {}, to);
}
