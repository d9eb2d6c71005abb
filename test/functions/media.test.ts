import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { mediaFunctions, mediaKeeper } from '@/adapters/media/server';
import { photoFor } from '@/adapters/media/server/access';
import { fileRef, media } from '@/adapters/media/server/documents';
import { daysFromNow } from '@/dev/sampleDocuments';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { addAcceptedJob, ageJob } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addRequest, addUser } from '../support/data';
import {
  addUpload,
  factsOf,
  locatedPhoto,
  noisePicture,
  plainPicture,
  sidewaysPhoto,
  storedKeysOf,
} from '../support/pictures';

async function upload(caller: User | null, file: Buffer, key = randomUUID()) {
  await call(caller, 'media-upload', { key, base64: file.toString('base64') });
  return key;
}

function changeUse({ id }: User, usedBy: string, before: string[], after: string[]) {
  return Work.run((work) => mediaKeeper.changePhotos(work, { ownerId: id, usedBy, before, after }));
}

const sweep = () => mediaFunctions.sweep.run({ scheduleTime: new Date().toISOString() });
const makeDue = (key: string) => media.doc(key).update({ sweepAt: daysFromNow(-1, '12:00') });

let owner: User;
beforeEach(async () => {
  owner = await addUser();
});

describe('uploading', () => {
  test('fault: a 4032×3024 photo with EXIF orientation 6 is stored upright at 1200×1600', async () => {
    const key = await upload(owner, await sidewaysPhoto());
    const upright = { format: 'jpeg', hasTags: false, topRight: 'red' };
    expect(await factsOf(await photoFor(owner, key, 'full'))).toEqual({
      ...upright,
      width: 1200,
      height: 1600,
    });
    expect(await factsOf(await photoFor(owner, key, 'thumbnail'))).toEqual({
      ...upright,
      width: 240,
      height: 320,
    });
  });

  test('fault: the thumbnail of a wide logo is whole, even one that 1.0.0 cut to a square', async () => {
    const key = await upload(owner, await plainPicture(1200, 300).png().toBuffer());
    const whole = { width: 320, height: 80 };
    expect(await factsOf(await photoFor(owner, key, 'thumbnail'))).toMatchObject(whole);

    await fileRef(key, 'thumbnail').set({ jpeg: await plainPicture(320, 320).jpeg().toBuffer() });
    expect(await factsOf(await photoFor(owner, key, 'thumbnail'))).toMatchObject(whole);
    expect(await factsOf((await fileRef(key, 'thumbnail').get()).data().jpeg)).toMatchObject(whole);
  });

  test('fault: an 800×600 JPEG with GPS tags keeps its size and loses the tags', async () => {
    const file = await locatedPhoto();
    expect(await factsOf(file)).toMatchObject({ hasTags: true });
    const stored = await photoFor(owner, await upload(owner, file), 'full');
    expect(await factsOf(stored)).toMatchObject({ width: 800, height: 600, hasTags: false });
  });

  test('the picture hardest to compress still fits one document', async () => {
    const key = await upload(owner, await noisePicture(1600).jpeg({ quality: 95 }).toBuffer());
    const stored = await photoFor(owner, key, 'full');
    expect(stored.length).toBeLessThan(1_000_001);
    expect(await factsOf(stored)).toMatchObject({ width: 1600, height: 1600 });
  });

  test('a PNG’s clear background turns white', async () => {
    const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } });
    const stored = await photoFor(owner, await upload(owner, await clear.png().toBuffer()), 'full');
    expect(new Set(await sharp(stored).raw().toBuffer())).toEqual(new Set([255]));
  });

  test.each([
    ['text', 'photo_unreadable', async () => Buffer.from('Not a photo')],
    ['an empty file', 'photo_unreadable', async () => Buffer.alloc(0)],
    ['another kind of image', 'photo_unreadable', () => plainPicture().webp().toBuffer()],
    ['half a JPEG', 'photo_unreadable', async () => (await locatedPhoto()).subarray(0, 1500)],
    ['a file over 5 MB', 'photo_too_large', () => noisePicture(1400).png().toBuffer()],
  ])('%s is refused as %s', async (_, reason, file) => {
    expect(await refusalOf(upload(owner, await file()))).toBe(reason);
    expect(await storedKeysOf(owner)).toEqual([]);
  });

  test('a key keeps its first picture and its first owner', async () => {
    const key = await addUpload(owner);
    const other = await addUser();
    await upload(owner, await locatedPhoto(), key);
    expect(await refusalOf(upload(other, await locatedPhoto(), key))).toBe('photo_missing');
    await call(other, 'media-remove', { key });
    expect(await factsOf(await photoFor(owner, key, 'full'))).toMatchObject({ width: 80 });
  });

  test('an account holds at most 60 unused uploads, and can still repeat one', async () => {
    const unused = { ownerId: owner.id, usedBy: [], sweepAt: null, createdAt: new Date() };
    await Promise.all(Array.from({ length: 59 }, () => media.doc(randomUUID()).set(unused)));
    const file = await locatedPhoto();
    const last = await upload(owner, file);

    expect(await refusalOf(upload(owner, file))).toBe('too_many_uploads');
    expect(await refusalOf(upload(owner, file, last))).toBe('not refused');
    await changeUse(owner, 'requests/one', [], [last]);
    expect(await refusalOf(upload(owner, file))).toBe('not refused');
  });
});

describe('who sees a photo', () => {
  let viewers: Record<string, User>;
  beforeAll(async () => {
    viewers = {
      household: await addUser(),
      installer: await addInstaller(),
      accepted: await addInstaller(),
      hidden: await addInstaller({ hidden: true }),
      unlisted: await addUser({ role: 'installer' }),
      suspended: await addInstaller({}, { suspension: { reason: 'Abuse', at: new Date() } }),
      moderator: await addUser({ moderator: true }),
    };
  });

  async function audienceOf(author: User, usedBy?: string) {
    const key = await addUpload(author);
    if (usedBy) await changeUse(author, usedBy, [], [key]);
    const everyone = Object.entries({ author, ...viewers });
    const seen = await Promise.all(everyone.map(([, viewer]) => photoFor(viewer, key, 'thumbnail')));
    return everyone.filter((_, index) => seen[index]).map(([name]) => name);
  }

  async function audienceOfRequest(fields: Partial<ServiceRequest>) {
    return audienceOf(owner, `requests/${(await addRequest(owner, fields)).id}`);
  }

  test('an upload that nothing shows: only its author', async () => {
    expect(await audienceOf(owner)).toEqual(['author']);
  });

  test('an open request’s: installers in good standing', async () => {
    expect(await audienceOfRequest({})).toEqual(['author', 'installer', 'accepted']);
  });

  test.each([
    ['assigned', null, 0, ['author', 'accepted']],
    ['completed', 'completeRequest', 29, ['author', 'accepted']],
    ['completed a month ago', 'completeRequest', 31, ['author']],
    ['cancelled', 'cancelRequest', 0, ['author']],
  ])(
    'once %s: the accepted installer, for as long as they have the address',
    async (_, name, days, audience) => {
      const { request } = await addAcceptedJob(owner, viewers.accepted);
      if (name) await call(owner, name, { requestId: request.id });
      await ageJob(request, 24 * days);
      expect(await audienceOf(owner, `requests/${request.id}`)).toEqual(audience);
    },
  );

  test('past its window, before expiry is stored: no installer', async () => {
    expect(await audienceOfRequest({ windowEnd: daysFromNow(-1, '12:00') })).toEqual(['author']);
  });

  test('a profile’s: every member, and only moderators once it is hidden', async () => {
    const installer = await addInstaller();
    const path = `installers/${installer.id}`;
    const members = Object.keys(viewers).filter((name) => name !== 'suspended');
    expect(await audienceOf(installer, path)).toEqual(['author', ...members]);
    await table('installers').doc(installer.id).update({ hidden: true });
    expect(await audienceOf(installer, path)).toEqual(['author', 'moderator']);
  });

  test('a report’s: moderators', async () => {
    expect(await audienceOf(owner, 'reports/one')).toEqual(['author', 'moderator']);
  });
});

describe('keeping and sweeping', () => {
  test('a request can name only its owner’s uploads', async () => {
    for (const key of [await addUpload(await addUser()), randomUUID()]) {
      expect(await refusalOf(changeUse(owner, 'requests/one', [], [key]))).toBe('photo_missing');
    }
  });

  test('a photo posted again stays until its last request lets go', async () => {
    const key = await addUpload(owner);
    await changeUse(owner, 'requests/first', [], [key]);
    await changeUse(owner, 'requests/second', [], [key]);

    await changeUse(owner, 'requests/first', [key], []);
    await call(owner, 'media-remove', { key });
    await sweep();
    expect(await storedKeysOf(owner)).toEqual([key]);

    await changeUse(owner, 'requests/second', [key], []);
    await sweep();
    expect(await storedKeysOf(owner)).toEqual([]);
    expect((await fileRef(key, 'full').get()).exists).toBe(false);
    expect((await fileRef(key, 'thumbnail').get()).exists).toBe(false);
  });

  test('two changes to one photo in one transaction both count', async () => {
    const key = await addUpload(owner);
    await changeUse(owner, 'requests/one', [], [key]);
    await Work.run(async (work) => {
      const ownerId = owner.id;
      await mediaKeeper.changePhotos(work, { ownerId, usedBy: 'reports/one', before: [], after: [key] });
      await mediaKeeper.changePhotos(work, { ownerId, usedBy: 'requests/one', before: [key], after: [] });
    });
    await sweep();
    expect((await media.doc(key).get()).data()).toMatchObject({ usedBy: ['reports/one'], sweepAt: null });
  });

  test('an unused upload is swept after its day, unless it was sent again', async () => {
    const [fresh, old, repeated] = [await addUpload(owner), await addUpload(owner), await addUpload(owner)];
    await Promise.all([makeDue(old), makeDue(repeated)]);
    await upload(owner, await locatedPhoto(), repeated);
    await sweep();
    expect(await storedKeysOf(owner)).toEqual([fresh, repeated].sort());
  });

  test('a sweep that races a post never leaves the request without its photo', async () => {
    const key = await addUpload(owner);
    await makeDue(key);
    const [outcome] = await Promise.all([refusalOf(changeUse(owner, 'requests/one', [], [key])), sweep()]);
    expect(await storedKeysOf(owner)).toEqual(outcome === 'photo_missing' ? [] : [key]);
  });

  test('deleting an account erases its photos, but for those that a report keeps', async () => {
    const [shown, reported] = [await addUpload(owner), await addUpload(owner)];
    const moderator = await addUser({ moderator: true });
    await changeUse(owner, 'requests/one', [], [shown, reported]);
    await changeUse(owner, 'reports/one', [], [reported]);

    await mediaKeeper.removeAllOf(owner.id);
    expect(await storedKeysOf(owner)).toEqual([]);
    expect((await fileRef(shown, 'full').get()).exists).toBe(false);
    expect(await photoFor(moderator, reported, 'full')).toBeDefined();

    await changeUse(owner, 'reports/one', [reported], []);
    await sweep();
    expect((await fileRef(reported, 'full').get()).exists).toBe(false);
  });
});
