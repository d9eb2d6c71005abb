import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { FORMAT_VERSION } from '@/constants/app';
import { fromJson, toJson } from '@/utils/storedDates';
import { signedInUid } from '../accounts/session';
import { serverNow } from '../server/clock';
import { afterFirstScreen } from '../ui/firstScreen';
import { accountStorage } from './accountStorage';
import { migrateSavedLists } from './migrateSavedLists';
import { isSaved, whatToSave } from './whatToSave';

/** Spread into a query's options to keep its result on the phone. Never for an address or a household's number. */
export const SAVED = { meta: { saved: true }, gcTime: Infinity };

const STORAGE_NAME = 'lists';

async function serialize(client: PersistedClient): Promise<string> {
  await new Promise<void>(afterFirstScreen);
  const queries = whatToSave(client.clientState.queries);
  return toJson({ ...client, clientState: { mutations: [], queries } });
}

export function savedListsOf(uid: string | undefined): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: uid ? accountStorage(uid) : null,
      key: STORAGE_NAME,
      serialize,
      deserialize: (json) => migrateSavedLists(fromJson(json), serverNow()),
    }),
    buster: String(FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isSaved },
  };
}

export async function forgetSavedLists(): Promise<void> {
  const uid = signedInUid();
  if (uid) await accountStorage(uid).removeItem(STORAGE_NAME);
}
