import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as picker from 'expo-image-picker';
import { signInWithCustomToken } from 'firebase/auth';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { mediaStore } from '@/adapters/media/app';
import { media } from '@/adapters/media/server/documents';
import { AccountScope } from '@/app/account-scope';
import { Avatar } from '@/components/photos/Avatar';
import { PhotoField } from '@/components/photos/PhotoField';
import { MAX_PHOTO_BYTES, UNUSED_UPLOAD_LIFE_MS, UPLOAD_TIMEOUT_MS } from '@/constants/photos';
import { mediaStore as localMediaStore } from '@/dev/gateways/localMediaStore';
import { table } from '@/functions/src/platform/collections';
import { auth as adminAuth } from '@/functions/src/platform/auth';
import { useDropUnsharedPhotos } from '@/hooks/photos/useDropUnsharedPhotos';
import { allowServer } from '@/lib/server/gate';
import { accountStorage } from '@/lib/storage/accountStorage';
import { auth } from '@/lib/server/firebase';
import { onDevice } from '@/lib/photos/onDevice';
import { finishUploads, useUploads } from '@/lib/photos/uploads';
import { useSession } from '@/lib/accounts/session';
import { i18n } from '@/locales';
import type { DraftPhoto } from '@/types/photo';
import type { User } from '@/types/user';
import { addUser } from '../support/data';
import { factsOf, locatedPhoto, sidewaysPhoto, storedKeysOf } from '../support/pictures';
import { mediaStoreContract } from '../contracts/mediaStore';
import './support/app';
import { phone } from './support/phone';
import { bytesAt, decodedImages, scratchFile } from './support/photoModules';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/photoModules').manipulatorDouble);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
  jest.mocked(picker);

let account: User;
let draft: DraftPhoto[];

beforeEach(async () => {
  account = await addUser();
  draft = [];
  await signInWithCustomToken(auth, await adminAuth.createCustomToken(account.id));
  useSession.setState({ account });
});

function SignedIn({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <AccountScope account={account}>{children}</AccountScope>
    </I18nextProvider>
  );
}

const keepDraft = (photos: DraftPhoto[]) => (draft = photos);

function Form({ label = 'Photos', max = 6 }) {
  const [photos, setPhotos] = useState(draft);
  return (
    <SignedIn>
      <PhotoField label={label} max={max} value={photos} onChange={(next) => setPhotos(keepDraft(next))} />
    </SignedIn>
  );
}

function picked(...files: [bytes: Buffer, width?: number, height?: number][]) {
  const assets = files.map(([bytes, width = 0, height = 0]) => ({ uri: scratchFile(bytes), width, height }));
  return { canceled: false as const, assets };
}

async function choose(origin: 'Take a photo' | 'Choose from the gallery') {
  fireEvent.press(await screen.findByRole('button', { name: /^(Add|Change)/ }));
  await act(async () => fireEvent.press(screen.getByText(origin)));
}

test('fault: gallery photos are turned upright, never enlarged, and decoded one at a time', async () => {
  const result = picked([await sidewaysPhoto(), 4032, 3024], [await locatedPhoto(), 800, 600]);
  launchImageLibraryAsync.mockResolvedValueOnce(result);
  render(<Form />);
  await choose('Choose from the gallery');
  await screen.findByLabelText('Photo 2, uploaded');

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 6 }));
  const copies = await Promise.all(draft.map(({ key }) => onDevice.copyOf(key)));
  expect(await Promise.all(copies.map(({ uri }) => factsOf(bytesAt(uri))))).toEqual([
    { format: 'jpeg', width: 1200, height: 1600, hasTags: false, topRight: 'red' },
    { format: 'jpeg', width: 800, height: 600, hasTags: false, topRight: 'blue' },
  ]);
  expect(decodedImages).toEqual({ now: 0, most: 1 });
  expect(result.assets.map(({ uri }) => bytesAt(uri))).toEqual([null, null]);

  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await act(async () => useSession.setState({ account: null }));
  expect(copies.map(({ uri }) => bytesAt(uri))).toEqual([null, null]);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('what a picker gives over the limit does not stay on the phone', async () => {
  const result = picked([await locatedPhoto(), 800, 600], [await locatedPhoto(), 800, 600]);
  launchImageLibraryAsync.mockResolvedValueOnce(result);
  render(<Form max={1} />);
  await choose('Choose from the gallery');

  await act(() => finishUploads(draft));
  expect(result.assets.map(({ uri }) => bytesAt(uri))).toEqual([null, null]);
});

test("a job's photos leave the image cache when its installer loses them", async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  const jobUntil = (sharedUntil: Date | null) => [{ requestId: 'boiler', visit: { sharedUntil } }];
  const { rerender } = renderHook(useDropUnsharedPhotos, {
    wrapper: SignedIn,
    initialProps: jobUntil(new Date(Date.now() + 3_600_000)),
  });
  await waitFor(async () =>
    expect(await accountStorage(account.id).getItem('sharedPhotos')).toContain('boiler'),
  );
  expect(clearDiskCache).not.toHaveBeenCalled();

  rerender(jobUntil(null));
  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});

test('a denied camera leads to the settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false } as picker.PermissionResponse);
  render(<Form />);
  await choose('Take a photo');

  await screen.findByText(/no access to the camera/);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(phone.openedUrls).toEqual(['app-settings:']);
});

test('a photo taken while Android closed the app returns to the field that asked for it', async () => {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  render(<Form />);
  await choose('Take a photo');
  screen.unmount();

  getPendingResultAsync.mockResolvedValueOnce(picked([await locatedPhoto()]));
  render(
    <>
      <Form label="Portrait" max={1} />
      <Form />
    </>,
  );
  await screen.findByLabelText('Photo 1, uploaded');
  expect(screen.getByLabelText('Add photos, 1 of 6')).toBeTruthy();
});

test('a profile picture is replaced only by a usable photo', async () => {
  const take = async (bytes: Buffer) => {
    launchCameraAsync.mockResolvedValueOnce(picked([bytes]));
    await choose('Take a photo');
  };
  render(<Form max={1} />);
  await take(await locatedPhoto());
  await screen.findByLabelText('Photo 1, uploaded');
  const first = draft;

  await take(Buffer.from('Not a photo'));
  await screen.findByText(/not a photo we can open/);
  const sizeOf = jest.spyOn(onDevice, 'sizeOf').mockResolvedValue(MAX_PHOTO_BYTES + 1);
  await take(await locatedPhoto());
  await screen.findByText(/over 5 MB even after resizing/);
  sizeOf.mockRestore();
  expect(draft).toEqual(first);

  await take(await locatedPhoto());
  await act(() => finishUploads(draft));
  expect(draft).not.toEqual(first);
  await waitFor(async () => expect(await storedKeysOf(account)).toEqual([draft[0].key]));
});

test('a store that is down, then hangs, loses nothing and is tried again', async () => {
  jest
    .spyOn(mediaStore, 'upload')
    .mockRejectedValueOnce({ code: 'functions/unavailable' })
    .mockReturnValueOnce(new Promise(() => undefined));
  launchCameraAsync.mockResolvedValueOnce(picked([await locatedPhoto()]));
  render(<Form />);
  await choose('Take a photo');
  await screen.findByText(/could not reach the service/);

  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Photo 1 failed. Try again'));
  await act(() => jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS));
  jest.useRealTimers();
  await screen.findByText(/taking too long/);

  fireEvent.press(screen.getByLabelText('Retry the upload'));
  await screen.findByLabelText('Photo 1, uploaded');
  expect(await storedKeysOf(account)).toEqual([draft[0].key]);
});

test('a draft whose upload was swept sends it again', async () => {
  launchCameraAsync.mockResolvedValueOnce(picked([await locatedPhoto()]));
  render(<Form />);
  await choose('Take a photo');
  await screen.findByLabelText('Photo 1, uploaded');

  const [{ key }] = draft;
  await media.doc(key).delete();
  act(() => useUploads.setState({ [key]: { stage: 'stored', at: Date.now() - UNUSED_UPLOAD_LIFE_MS } }));
  await act(() => finishUploads(draft));
  expect(await storedKeysOf(account)).toEqual([key]);
});

test('an avatar asks for a thumbnail that the phone may cache, and only a live account gets it', async () => {
  allowServer();
  await mediaStore.upload({ uri: scratchFile(await locatedPhoto()), mimeType: 'image/jpeg' }, 'portrait');
  render(
    <SignedIn>
      <Avatar name="Maria Popescu" photoKey="portrait" />
    </SignedIn>,
  );
  const { uri, headers } = (await waitFor(() => screen.UNSAFE_getByType(Image))).props.source;

  const response = await fetch(uri, { headers });
  expect(response.headers.get('cache-control')).toMatch(/^private, max-age=\d{8}/);
  expect(await factsOf(Buffer.from(await response.arrayBuffer()))).toMatchObject({ width: 320 });
  expect((await fetch(uri)).status).toBe(401);
  expect((await fetch(uri.replace('portrait', 'a/b'), { headers })).status).toBe(404);
  await table('users').doc(account.id).delete();
  expect((await fetch(uri, { headers })).status).toBe(401);
});

mediaStoreContract('through the functions', mediaStore);
mediaStoreContract('in the document folder', localMediaStore);
