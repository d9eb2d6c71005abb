import { TIMEOUT_MS } from '@/constants/limits';
import type { MediaFile } from '../gateways/MediaStore';
import { signedInUid } from '../accounts/session';
import type { DevicePhotos } from './DevicePhotos';

// Cache Storage has room for photos, unlike localStorage, and can be emptied, unlike the HTTP cache.
const CACHE_NAME = 'photos';

/** One object URL for each entry, since each holds its bytes until it is revoked. */
const opened = new Map<string, MediaFile>();

function copyName(key: string): string {
  return `/draft-photos/${key}`;
}

async function open(name: string): Promise<MediaFile | null> {
  const entry = opened.has(name) ? undefined : await caches.match(name, { cacheName: CACHE_NAME });
  const blob = await entry?.blob();
  if (blob && !opened.has(name)) {
    opened.set(name, { uri: URL.createObjectURL(blob), mimeType: blob.type as MediaFile['mimeType'] });
  }
  return opened.get(name) ?? null;
}

function close(name: string): void {
  const file = opened.get(name);
  if (file) URL.revokeObjectURL(file.uri);
  opened.delete(name);
}

async function save(name: string, uri: string, headers?: HeadersInit): Promise<void> {
  const uid = signedInUid();
  const response = await fetch(uri, { headers, cache: 'no-store', signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The photo's server answered ${response.status}.`);
  const blob = await response.blob();
  // A download that was still on its way at sign-out must not put the photo back.
  if (signedInUid() === uid) await (await caches.open(CACHE_NAME)).put(name, new Response(blob));
}

export const onDevice: DevicePhotos = {
  sizeOf: async (uri) => (await (await fetch(uri)).blob()).size,
  dropScratch: (uri) => URL.revokeObjectURL(uri),
  keepCopy: async (key, { uri }) => {
    await save(copyName(key), uri);
    URL.revokeObjectURL(uri);
  },
  copyOf: (key) => open(copyName(key)),
  dropCopy: async (key) => {
    await (await caches.open(CACHE_NAME)).delete(copyName(key));
    close(copyName(key));
  },
  cached: async (uri, headers) => {
    if (!(await open(uri))) await save(uri, uri, headers);
    return { uri: (await open(uri))?.uri };
  },
  forgetSeen: async () => {
    const cache = await caches.open(CACHE_NAME);
    const seen = (await cache.keys()).filter(({ url }) => !url.includes(copyName('')));
    await Promise.all(seen.map((entry) => cache.delete(entry)));
  },
  wipe: async () => {
    await caches.delete(CACHE_NAME);
    [...opened.keys()].forEach(close);
  },
};
