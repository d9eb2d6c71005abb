import { onlineManager } from '@tanstack/react-query';
import type { RequestDraft } from '@/domain/requests/draft';
import type { RefusalReason } from '@/locales';
import type { DraftPhoto } from '@/types/photo';
import type { ListableStorage } from '@/types/storage';
import { fromJson, toJson } from '@/utils/storedDates';
import { onAccountLeft, signedInUid } from '../accounts/session';
import { onDevice } from '../photos/onDevice';
import { finishUploads, releaseLocalCopies, useUploads } from '../photos/uploads';
import { callServer } from '../server/callServer';
import { Refusal, refusalOf } from '../server/errors';
import { accountStorage } from '../storage/accountStorage';
import { showError } from '../ui/toast';
import { createOutbox, type Couriers, type Outbox, type Unsent } from './outbox';

const STORAGE_NAME = 'outbox';

const NOTHING_TO_CANCEL: (RefusalReason | undefined)[] = [
  'not_found',
  'request_already_expired',
  'request_already_completed',
];

const outboxes = new Map<string, Outbox>();

onAccountLeft(() => outboxes.clear());
onlineManager.subscribe((isBack) => isBack && outboxes.forEach(({ catchUp }) => void catchUp()));

/** Format 1 kept each draft under a name of its own. */
async function migrateDrafts(storage: ListableStorage): Promise<void> {
  const names = (await storage.getAllKeys()).filter((name) => name.startsWith('requestDraft'));
  if (names.length === 0) return;
  if ((await storage.getItem(STORAGE_NAME)) === null) {
    const drafts: Unsent[] = [];
    for (const name of names) {
      const draft = fromJson<RequestDraft | null>((await storage.getItem(name)) ?? 'null');
      // Only a request that was being posted again could hold photos that the server already has.
      const photos = draft?.photos.map(({ key }): DraftPhoto =>
        name === 'requestDraft' ? { key, isNew: true } : { key },
      );
      if (draft && photos) drafts.push({ call: 'postRequest', draft: { ...draft, photos } });
    }
    await storage.setItem(STORAGE_NAME, toJson(drafts));
  }
  await Promise.all(names.map(storage.removeItem));
}

function unless(harmless: (RefusalReason | undefined)[]): (error: unknown) => void {
  return (error) => {
    if (!harmless.includes(refusalOf(error))) throw error;
  };
}

function couriersOf(uid: string): Couriers {
  const storage = accountStorage(uid, { secure: true });
  const load = async (): Promise<Unsent[]> => {
    await migrateDrafts(storage);
    return fromJson((await storage.getItem(STORAGE_NAME)) ?? '[]');
  };
  return {
    // A store that cannot be read must not keep anyone from posting.
    load: () => load().catch(() => []),
    save: (drafts) => storage.setItem(STORAGE_NAME, toJson(drafts)).catch(showError),
    hasCopy: ({ key }) => onDevice.copyOf(key).then(Boolean, () => false),
    upload: finishUploads,
    isUploaded: ({ key, isNew }) => !isNew || useUploads.getState()[key]?.stage === 'stored',
    addPhotos: (requestId, photoKeys) =>
      callServer('addToRequest', { requestId, id: requestId, photoKeys }).catch(
        unless(['request_past_adding']),
      ),
    release: releaseLocalCopies,
    // Uploads can outlast the account, and the request must not go out as the next one's.
    call: (name, input) =>
      signedInUid() === uid ? callServer(name, input) : Promise.reject(new Refusal('signed_out')),
    cancel: (requestId) => callServer('cancelRequest', { requestId }).catch(unless(NOTHING_TO_CANCEL)),
  };
}

export function outboxOf(uid: string): Outbox {
  const outbox = outboxes.get(uid) ?? createOutbox(couriersOf(uid));
  outboxes.set(uid, outbox);
  return outbox;
}
