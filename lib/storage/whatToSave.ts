import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isEqual, memoize, partition, sortBy } from 'es-toolkit';
import { maskContacts } from '@/domain/input/masking';
import type { Message } from '@/types/conversation';
import { toJson } from '@/utils/storedDates';
import { LIST_KEY, type IdList } from './followList';
import { RECORDS_KEY, type Kind, type Records } from './records';

// Android cannot read back an AsyncStorage entry over 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

export type SavedQuery = PersistedClient['clientState']['queries'][number];

function listIn({ queryKey, state }: Pick<SavedQuery, 'queryKey' | 'state'>): IdList | undefined {
  return queryKey[0] === LIST_KEY ? (state.data as IdList | undefined) : undefined;
}

export function isSaved(query: Pick<SavedQuery, 'queryKey' | 'state' | 'meta'>): boolean {
  const isWanted =
    isEqual(query.queryKey, RECORDS_KEY) || query.meta?.saved === true || Boolean(listIn(query)?.keep);
  return isWanted && query.state.data !== undefined;
}

function recordsOf({ kind, ids }: IdList, records: Records): [Kind, string][] {
  const installerIds =
    kind === 'favourites' ? ids.flatMap((id) => records.favourites?.[id]?.installerId ?? []) : [];
  return [
    ...ids.map((id): [Kind, string] => [kind, id]),
    ...installerIds.map((id): [Kind, string] => ['installers', id]),
  ];
}

const maskedMessage = memoize(
  (message: Message): Message => ({ ...message, text: maskContacts(message.text) }),
  {
    cache: new WeakMap() as Map<Message, Message>,
  },
);

/** A household's contacts are kept only in the secure store, which drops them when sharing ends. */
function savedRecord(records: Records, kind: Kind, id: string): unknown {
  const message = kind === 'messages' && records.messages?.[id];
  return message && message.by === 'household' ? maskedMessage(message) : records[kind]?.[id];
}

function withData(query: SavedQuery, data: unknown): SavedQuery {
  // A list whose refresh has just failed still holds its last rows.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** The pinned lists, then the newest others that fit, and of the records only those that they show. */
export function whatToSave(queries: SavedQuery[]): SavedQuery[] {
  const [[all], lists] = partition(queries, ({ queryKey }) => isEqual(queryKey, RECORDS_KEY));
  const records = (all?.state.data ?? {}) as Records;
  const kept: Record<string, Record<string, unknown>> = {};
  let room = MAX_CHARACTERS;

  const isPinned = (query: SavedQuery): boolean => listIn(query)?.keep === 'pinned';
  const fitting = sortBy(lists, [
    (query): number => (isPinned(query) ? -Infinity : -query.state.dataUpdatedAt),
  ]).filter((query) => {
    const list = listIn(query);
    const added = (list ? recordsOf(list, records) : []).filter(
      ([kind, id]) => kept[kind]?.[id] === undefined,
    );
    const size = toJson([query, added.map(([kind, id]) => [id, records[kind]?.[id]])]).length;
    if (size > room && !isPinned(query)) return false;
    room -= size;
    for (const [kind, id] of added) (kept[kind] ??= {})[id] = savedRecord(records, kind, id);
    return true;
  });
  return [
    ...fitting.map((query) => withData(query, query.state.data)),
    ...(all ? [withData(all, kept)] : []),
  ];
}
