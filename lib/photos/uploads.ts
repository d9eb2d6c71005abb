import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { UNUSED_UPLOAD_LIFE_MS, UPLOAD_TIMEOUT_MS } from '@/constants/photos';
import type { DraftPhoto, PickedPhoto, Upload } from '@/types/photo';
import { oneAtATime } from '@/utils/oneAtATime';
import { withinTime } from '@/utils/timeout';
import { onAccountLeft } from '../accounts/session';
import type { MediaFile } from '../gateways/MediaStore';
import { isOnline, useConnection } from '../server/connection';
import { Refusal } from '../server/errors';
import { onDevice } from './onDevice';
import { shrinkPhoto } from './shrink';
import { chosenStore } from './sources';

/** By key, the photos that a form has added and not yet saved. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

const underWay = new Map<string, Promise<void>>();

// A decoded 12-megapixel photo takes 48 MB, and uploads that share a weak signal time out together.
const inDecodingTurn = oneAtATime();
const inSendingTurn = oneAtATime();

onAccountLeft(() => {
  useUploads.setState({}, true);
  return onDevice.wipe();
});

// Picking a photo is asking for it to go, so one that met no signal goes when that is back.
useConnection.subscribe((connection, before) => {
  if (!isOnline(connection) || isOnline(before)) return;
  const failed = Object.entries(useUploads.getState()).filter(([, upload]) => upload?.stage === 'failed');
  startUploads(failed.map(([key]) => ({ key })));
});

/** False once the photo has been removed or its account has left, which can happen during any wait. */
function isWanted(key: string): boolean {
  return useUploads.getState()[key] !== undefined;
}

function advance(key: string, upload: Upload): void {
  if (isWanted(key)) useUploads.setState({ [key]: upload });
}

function track(key: string, work: Promise<void>): Promise<void> {
  const forget = (): boolean => underWay.delete(key);
  underWay.set(key, work);
  work.then(forget, forget);
  return work;
}

async function prepare(key: string, picked: PickedPhoto): Promise<void> {
  await onDevice.keepCopy(key, await shrinkPhoto(picked));
  if (!isWanted(key)) await onDevice.dropCopy(key);
}

async function send(key: string, copy: MediaFile): Promise<void> {
  if (!isWanted(key)) return;
  try {
    if (!isOnline()) throw new Refusal('offline');
    advance(key, { stage: 'sending' });
    await withinTime(chosenStore().upload(copy, key), UPLOAD_TIMEOUT_MS);
    advance(key, { stage: 'stored', at: Date.now() });
  } catch (error) {
    advance(key, { stage: 'failed', error });
    throw error;
  }
}

async function queueCopy(key: string): Promise<void> {
  const copy = await onDevice.copyOf(key);
  // A photo with no copy was saved earlier, or the phone has freed space. The server knows which.
  useUploads.setState({ [key]: copy ? { stage: 'waiting' } : undefined });
  if (copy) await inSendingTurn(() => send(key, copy));
}

async function finishUpload({ key }: DraftPhoto): Promise<void> {
  const upload = useUploads.getState()[key];
  // An older upload, or one from before the app was restarted, may have been swept by now.
  if (upload?.stage === 'stored' && Date.now() - upload.at < UNUSED_UPLOAD_LIFE_MS / 2) return;
  await (underWay.get(key) ?? track(key, queueCopy(key)));
}

/** Gives the photo its key at once, so that a form sent early waits for it. `prepared` rejects for an unusable file. */
export function addPhoto(picked: PickedPhoto): { photo: DraftPhoto; prepared: Promise<void> } {
  const key = randomUUID();
  useUploads.setState({ [key]: { stage: 'preparing' } });
  const prepared = inDecodingTurn(() => prepare(key, picked));
  const stored = prepared.then(() => queueCopy(key));
  void track(key, stored);
  return { photo: { key, isNew: true }, prepared };
}

/** Resolves once every photo is stored, retrying those that failed. Await it before the server call. */
export async function finishUploads(photos: DraftPhoto[]): Promise<void> {
  await Promise.all(photos.map(finishUpload));
}

/** The same without waiting: a failure shows in `useUploads`. */
export function startUploads(photos: DraftPhoto[]): void {
  finishUploads(photos).catch(() => undefined);
}

/** Drops the phone's copies, once the form is saved or its draft discarded. */
export async function releaseLocalCopies(photos: DraftPhoto[]): Promise<void> {
  await Promise.all(photos.map(({ key }) => onDevice.dropCopy(key)));
  useUploads.setState(Object.fromEntries(photos.map(({ key }) => [key, undefined])));
}

/** For a photo taken out of a form. One that was saved earlier stays stored until the form is saved too. */
export async function discardPhoto(photo: DraftPhoto): Promise<void> {
  if (!isWanted(photo.key)) return;
  await Promise.allSettled([releaseLocalCopies([photo]), underWay.get(photo.key)]);
  // Should this fail, the store sweeps the file as unused.
  await chosenStore()
    .remove(photo.key)
    .catch(() => undefined);
}
