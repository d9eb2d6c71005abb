import type { DirectoryReader } from '@/domain/directory/search';
import type { Tree } from '@/domain/directory/tree';
import type { InstallerRow } from '@/types/search';

export type CachedReader = Required<DirectoryReader> & { forget(): void };

type Held = {
  since: number;
  tree?: Promise<Tree>;
  /** By tile id, the read that brings that tile. */
  tiles: Map<string, ReturnType<DirectoryReader['tiles']>>;
  pages: Map<string, Promise<InstallerRow[]>>;
};

export const DIRECTORY_FRESH_MS = 60_000;

function nothingHeld(): Held {
  return { since: Date.now(), tiles: new Map(), pages: new Map() };
}

/** Holds what was read, and what is still on its way, so that the next page or filter reads none of it again. */
export function cachedReader(source: Required<DirectoryReader>): CachedReader {
  let held = nothingHeld();

  const forget = (): void => {
    held = nothingHeld();
  };
  const forgetFailure = (error: unknown): never => {
    forget();
    throw error;
  };

  return {
    forget,
    // Every search starts here, so nothing goes stale in the middle of one.
    tree: (reload) => {
      if (reload || Math.abs(Date.now() - held.since) >= DIRECTORY_FRESH_MS) forget();
      return (held.tree ??= source.tree(reload).catch(forgetFailure));
    },
    tiles: async (ids) => {
      const unread = ids.filter((id) => !held.tiles.has(id));
      if (unread.length > 0) {
        const read = source.tiles(unread).catch(forgetFailure);
        unread.forEach((id) => held.tiles.set(id, read));
      }
      const reads = await Promise.all(new Set(ids.map((id) => held.tiles.get(id))));
      return new Map(reads.flatMap((tiles) => [...(tiles ?? [])]).filter(([id]) => ids.includes(id)));
    },
    listings: (page) => {
      const key = JSON.stringify(page);
      const read = held.pages.get(key) ?? source.listings(page).catch(forgetFailure);
      held.pages.set(key, read);
      return read;
    },
  };
}
