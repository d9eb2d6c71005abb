import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { FORMAT_VERSION } from '@/constants/app';
import { fromJson, toJson } from '@/utils/storedDates';
import { accountStorage } from './accountStorage';
import { signedInUid } from '../accounts/session';
import { migrateSavedLists } from './migrateSavedLists';

/** Spread into a query's options to keep its result on the phone. Never for an address or a household's number. */
export const SAVED = { meta: { saved: true }, gcTime: Infinity };

const STORAGE_NAME = 'lists';

// Android cannot read back an AsyncStorage entry over 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function newestThatFit(queries: SavedQuery[]): SavedQuery[] {
  let room = MAX_CHARACTERS;
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = toJson(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

function withoutFailure(query: SavedQuery): SavedQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

function serialize(client: PersistedClient): string {
  const queries = newestThatFit(client.clientState.queries.map(withoutFailure));
  return toJson({ ...client, clientState: { mutations: [], queries } });
}

export function savedListsOf(uid: string | undefined): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: uid ? accountStorage(uid) : null,
      key: STORAGE_NAME,
      serialize,
      deserialize: (json) => migrateSavedLists(fromJson(json), new Date()),
    }),
    buster: String(FORMAT_VERSION),
    maxAge: Infinity,
    // A list whose refresh has just failed still holds its last rows, and they stay saved.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.saved === true && state.data !== undefined,
    },
  };
}

export async function forgetSavedLists(): Promise<void> {
  const uid = signedInUid();
  if (uid) await accountStorage(uid).removeItem(STORAGE_NAME);
}
