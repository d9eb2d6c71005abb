import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { difference, uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { TIMEOUT_MS } from '@/constants/limits';
import type { Documents } from '@/types/documents';
import { TimeoutError } from '@/utils/timeout';
import type { Watch } from '../server/documents';
import { isDenied } from '../server/errors';
import { changeRecords, keepFound, type Found, type Kind } from './records';

export type Page<Name extends Kind> = { found: Found<Name>[]; readNext: (() => Promise<Page<Name>>) | null };

/** `pinned` is what must be there offline. Nothing that is merely `saved` can push it off the phone. */
export type Keeping = 'saved' | 'pinned';

/** A list holds only ids. Its rows are in the records. */
export type IdList = { kind: Kind; keep?: Keeping; ids: string[]; hasMore: boolean };

export type ListSource<Name extends Kind> = {
  kind: Name;
  /** The live head. Each page leads to the one after it, which is fetched once. */
  watchHead: Watch<Page<Name>>;
  readOne(id: string): Promise<Documents[Name] | null>;
};

type ListStatus = { isCurrent: boolean; isReadingMore: boolean; error: unknown };

export type Follower = {
  status: StoreApi<ListStatus>;
  /** Listens for as long as anyone follows. Returns the way to stop. */
  follow(): () => void;
  readMore(): Promise<void>;
  startOver(): void;
};

export const LIST_KEY = 'list';

export function keepList<Name extends Kind>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  list: IdList & { kind: Name },
  found: Found<Name>[],
): void {
  keepFound(queryClient, list.kind, found);
  queryClient.setQueryData<IdList>(queryKey, list);
}

/** For each client, the ids that a live head is keeping current. */
const headsByClient = new WeakMap<QueryClient, Set<Set<string>>>();

/** The head, then whatever came after its last known row. With none known, rows may be missing in between. */
function joined(head: string[], listed: string[]): string[] | null {
  const last = head.findLast((id) => listed.includes(id));
  return last === undefined ? null : uniq([...head, ...listed.slice(listed.indexOf(last))]);
}

export function createFollower<Name extends Kind>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  { kind, watchHead, readOne }: ListSource<Name>,
  keep?: Keeping,
): Follower {
  const status = createStore<ListStatus>(() => ({ isCurrent: false, isReadingMore: false, error: null }));
  const heads = headsByClient.get(queryClient) ?? new Set();
  const head = new Set<string>();
  headsByClient.set(queryClient, heads.add(head));
  let followers = 0;
  let stop: (() => void) | undefined;
  let tail: { readNext: Page<Name>['readNext']; isFetched: boolean } = { readNext: null, isFetched: false };

  const listedIds = (): string[] => queryClient.getQueryData<IdList>(queryKey)?.ids ?? [];
  const store = (found: Found<Name>[], ids: string[]): void =>
    keepList(queryClient, queryKey, { kind, keep, ids, hasMore: tail.readNext !== null }, found);

  // A row leaves a list because it has changed, and the list does not say how.
  const unexplained = new Set<string>();
  const learnFateOf = (id: string): void => {
    unexplained.delete(id);
    if ([...heads].some((other) => other.has(`${kind}/${id}`))) return;
    const lists = queryClient.getQueriesData<IdList>({ queryKey: [LIST_KEY] });
    if (!lists.some(([, list]) => list?.kind === kind && list.ids.includes(id)))
      return changeRecords(queryClient, (change) => change(kind, id, () => undefined));
    readOne(id).then(
      (document) => keepFound(queryClient, kind, [{ id, document }]),
      () => unexplained.add(id),
    );
  };

  const takeHead = ({ found, readNext }: Page<Name>): void => {
    const [before, ids] = [listedIds(), found.map(({ id }) => id)];
    const whole = readNext ? joined(ids, before) : ids;
    if (!readNext || !whole || !tail.isFetched) tail = { readNext, isFetched: false };
    head.clear();
    ids.forEach((id) => head.add(`${kind}/${id}`));
    store(found, (tail.isFetched && whole) || ids);
    uniq([...unexplained, ...difference(before, listedIds())]).forEach(learnFateOf);
  };

  const listen = (): (() => void) => {
    const fail = (error: unknown): void => {
      clearTimeout(timer);
      head.clear();
      status.setState({ isCurrent: false, error });
    };
    let timer = setTimeout(() => fail(new TimeoutError()), TIMEOUT_MS);
    const stopWatching = watchHead(
      (page) => {
        clearTimeout(timer);
        takeHead(page);
        status.setState({ isCurrent: true, error: null });
      },
      (error) => {
        fail(error);
        // Firestore has given up on this listener, and no screen may be there to offer a retry.
        if (!isDenied(error)) timer = setTimeout(startOver, TIMEOUT_MS);
      },
    );
    return () => {
      stopWatching();
      fail(null);
    };
  };

  const startOver = (): void => {
    if (!stop) return;
    stop();
    tail = { readNext: null, isFetched: false };
    stop = listen();
  };

  return {
    status,
    follow: () => {
      followers += 1;
      stop ??= listen();
      return () => {
        followers -= 1;
        if (followers > 0) return;
        stop?.();
        stop = undefined;
        // Whoever comes back starts from the head, so that old pages do not pass for fresh ones.
        tail = { readNext: null, isFetched: false };
      };
    },
    readMore: async () => {
      const { readNext } = tail;
      if (!readNext || status.getState().isReadingMore) return;
      // From here on, a row that new ones push out of the head stays, or it would fall in the gap.
      const asked = (tail = { readNext, isFetched: true });
      status.setState({ isReadingMore: true, error: null });
      try {
        const page = await readNext();
        if (tail !== asked) return;
        tail = { readNext: page.readNext, isFetched: true };
        store(page.found, uniq([...listedIds(), ...page.found.map(({ id }) => id)]));
      } catch (error) {
        status.setState({ error });
      } finally {
        status.setState({ isReadingMore: false });
      }
    },
    startOver,
  };
}
