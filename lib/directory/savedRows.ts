import type { QueryClient } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { searchDirectory } from '@/domain/directory/search';
import { rowsToSave } from '@/domain/find/search';
import type { InstallerRow, Search } from '@/types/search';
import { learnBlocks } from '../moderation/blocks';
import { LIST_KEY, type IdList } from '../storage/followList';
import { keepInstallerRows, recordsIn, type Records } from '../storage/records';
import { directoryOf } from './ownDirectory';

// A search's own key holds its origin, so it is never saved; the rows of recent searches are.
export const SAVED_ROWS = [LIST_KEY, 'foundInstallers'];

export function rowsOf(ids: string[], known: Records['installers']): InstallerRow[] {
  return ids.flatMap((id) => known?.[id]?.row ?? []);
}

/** Resolves to the ids of those found. Nobody is shown or saved before the phone knows whom to leave out. */
export async function searchAndSave(
  queryClient: QueryClient,
  userId: string,
  search: Search,
): Promise<string[]> {
  const [answer] = await Promise.all([
    searchDirectory(directoryOf(userId), search),
    learnBlocks(queryClient, userId),
  ]);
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
