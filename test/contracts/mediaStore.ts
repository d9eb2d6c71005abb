import { randomUUID } from 'node:crypto';
import type { MediaStore } from '@/lib/gateways/MediaStore';
import { bytesAt, scratchFile } from '../screens/support/photoModules';
import { factsOf, plainPicture } from '../support/pictures';

/** What an image view would get, or null. */
async function load(uri: string, headers?: Record<string, string>) {
  if (uri.startsWith('file:')) return bytesAt(uri);
  const response = await fetch(uri, { headers });
  const body = Buffer.from(await response.arrayBuffer());
  return response.ok ? body : null;
}

/** What the app relies on in any `MediaStore`. It runs among the screens tests, with an account signed in. */
export function mediaStoreContract(name: string, store: MediaStore) {
  async function upload(key: string, format: 'jpeg' | 'png' = 'jpeg') {
    const uri = scratchFile(await plainPicture(80, 60).toFormat(format).toBuffer());
    return store.upload({ uri, mimeType: `image/${format}` }, key);
  }

  async function shown(key: string) {
    const { uri, thumbnailUri, headers } = await store.get(key);
    return { full: await load(uri, headers), thumbnail: await load(thumbnailUri, headers) };
  }

  describe(`MediaStore contract: ${name}`, () => {
    test.each(['jpeg', 'png'] as const)('a %s comes back at its URL, and as a thumbnail', async (format) => {
      const key = randomUUID();
      const url = await upload(key, format);
      expect((await store.get(key)).uri).toBe(url);
      const { full, thumbnail } = await shown(key);
      expect(await factsOf(full)).toMatchObject({ width: 80, height: 60, topRight: 'blue' });
      expect(await factsOf(thumbnail)).toMatchObject({ topRight: 'blue' });
    });

    test('an upload and a removal can each be repeated, and touch no other key', async () => {
      const [key, other] = [randomUUID(), randomUUID()];
      await upload(other);
      expect(await upload(key)).toBe(await upload(key));

      await store.remove(key);
      expect(await shown(key)).toEqual({ full: null, thumbnail: null });
      await store.remove(key);
      expect((await shown(other)).full).not.toBeNull();
    });
  });
}
