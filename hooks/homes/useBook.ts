import { orderBy, where } from 'firebase/firestore';
import { inPages, whole } from '@/lib/server/listSources';
import type { BookEntry } from '@/types/home';
import type { Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useList } from '../storage/useList';

/** A home's finished jobs, the latest first. */
export function useBook(homeId: string): Paged<BookEntry> {
  const { id } = useAccount();
  return useList({
    key: ['book', homeId],
    source: inPages('bookEntries', () => [
      where('householdId', '==', id),
      where('homeId', '==', homeId),
      orderBy('doneOn', 'desc'),
    ]),
    keep: 'saved',
  });
}

/** The jobs whose warranty still runs, in any home. */
export function useWarranties(today: string): BookEntry[] {
  const { id } = useAccount();
  const source = whole('bookEntries', () => [
    where('householdId', '==', id),
    where('warrantyUntil', '>=', today),
  ]);
  return useList({ key: ['warranties'], source, keep: 'saved' }).data ?? [];
}
