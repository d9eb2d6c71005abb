import type { QueryClient } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { searchDirectory } from '@/domain/directory/search';
import { findSearch, rowsToSave } from '@/domain/find/search';
import type { Point } from '@/types/place';
import type { Filters, InstallerRow } from '@/types/search';
import { blockedIds } from '../moderation/blocks';
import { serverNow } from '../server/clock';
import { LIST_KEY, type IdList } from '../storage/followList';
import { keepInstallerRows, recordsIn, type Records } from '../storage/records';
import { directoryOf } from './ownDirectory';

// A search's own key holds its origin, so it is never saved; the rows of recent searches are.
export const SAVED_ROWS = [LIST_KEY, 'foundInstallers'];

export function rowsOf(ids: string[], known: Records['installers']): InstallerRow[] {
  return ids.flatMap((id) => known?.[id]?.row ?? []);
}

export type Asked = { origin: Point; filters: Filters; pageSize: number };

/** Resolves to the ids of those found. */
export async function searchAndSave(
  queryClient: QueryClient,
  userId: string,
  { origin, filters, pageSize }: Asked,
): Promise<string[]> {
  const blocked = await blockedIds(queryClient, userId);
  const search = findSearch(filters, pageSize, { origin, blocked, now: serverNow() });
  const answer = await searchDirectory(directoryOf(userId), search);
  keepInstallerRows(
    queryClient,
    answer.map((found) => omit(found, ['distanceKm'])),
  );
  queryClient.setQueryData<IdList>(SAVED_ROWS, (saved) => {
    const rows = rowsToSave(answer, rowsOf(saved?.ids ?? [], recordsIn(queryClient).installers), search);
    return { kind: 'installers', keep: 'pinned', ids: rows.map((row) => row.userId), hasMore: false };
  });
  return answer.map((row) => row.userId);
}
