import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { storePhoto } from '@/adapters/media/server/uploads';
import { CATEGORIES, SPECIFIC_AUTHORISATIONS } from '@/constants/categories';
import { SERVICE_NAMES } from '@/constants/services';
import { WEEKDAYS } from '@/domain/profiles/availability';
import { profilePage } from '@/functions/src';
import { firestore } from '@/functions/src/platform/firebase';
import { settings } from '@/functions/src/platform/settings';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { addModerator, decide } from '../support/moderation';
import { addUpload, factsOf, plainPicture } from '../support/pictures';
import { addReview, changeProfile, dayFromToday, profileOf } from '../support/profiles';
import { servePage, visit } from './support/gatewayServers';
import { addPublicInstaller, addressOf, openPage } from './support/publicPage';

servePage(profilePage);

const everyDay = (start: string, end: string) => WEEKDAYS.map((weekday) => ({ weekday, start, end }));
const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function addPicturedInstaller() {
  const installer = await addInstaller();
  const [photoKey, workPhotoKeys] = [randomUUID(), [await addUpload(installer)]];
  await storePhoto(installer.id, photoKey, await plainPicture(1200, 300).png().toBuffer());
  await call(installer, 'saveProfile', { ...installer.profile, photoKey, workPhotoKeys, publicPage: true });
  return { ...installer, photoKey };
}

/** Counted where the library sends them. Anything but a fetch by name could cost any number. */
async function readsOf(action: () => Promise<unknown>) {
  const spies = ['request', 'requestStream'].map((method) => jest.spyOn(firestore, method));
  await action();
  const sent = spies.flatMap((spy) => spy.mock.calls);
  spies.forEach((spy) => spy.mockRestore());
  return sent.reduce(
    (sum, [method, , request]) =>
      sum + (method === 'batchGetDocuments' ? request.documents.length : Infinity),
    0,
  );
}

describe('what it shows', () => {
  test('the profile, a preview and structured data, with no pin and only initials', async () => {
    const installer = await addPublicInstaller({
      isCompany: true,
      companyName: 'Clima Expert SRL',
      cui: 'RO18547290',
      categories: ['ventilation'],
      services: ['airConditionerFitting'],
      authorisations: ['iscir', 'fgas'],
      seenUntil: { fgas: dayFromToday(30) },
      schedule: everyDay('00:00', '24:00'),
      trackRecord: { answerMinutes: 15, keptPercent: 96 },
      radiusKm: 25,
      lat: 46.78912,
      lng: 23.61234,
    });
    await addReview(installer, {
      authorName: 'Andreea P.',
      stars: 4,
      text: 'Au lăsat curat.',
      reply: { text: 'Mulțumim, Andreea!', createdAt: new Date() },
    });

    const { status, html, all, texts, preview, data } = await openPage(installer);
    expect(status).toBe(200);
    expect(texts('header')[0]).toMatch(
      /Clima Expert SRL.*4\.0 · 1 review · Cluj-Napoca, 25\skm.*Usually answers within 15 min\s+Kept 96% of visits/s,
    );
    expect(texts('header .pill')).toEqual(['Working now', 'F-gas: document seen']);
    expect(texts('main')[0]).toMatch(
      /Ventilation.*RO18547290.*ISCIR \(declared\).*Sunday\s*All day.*A\. P\..*Au lăsat curat\./s,
    );
    expect(all('.button').map(({ href }) => href)).toEqual([
      'tel:+40744000222',
      `${settings().APP_LINK_PREFIX}new-request?installerId=${installer.id}`,
    ]);
    expect(html).not.toMatch(/46\.7|23\.6|Andreea/);
    expect([preview('title'), preview('url')]).toEqual(['Clima Expert SRL', addressOf(installer)]);
    expect(data).toMatchObject({
      '@type': 'HomeAndConstructionBusiness',
      telephone: '+40744000222',
      vatID: 'RO18547290',
      address: { addressLocality: 'Cluj-Napoca', addressRegion: 'Cluj' },
      openingHoursSpecification: { length: 7, 6: { dayOfWeek: 'Sunday', opens: '00:00', closes: '23:59' } },
      aggregateRating: { ratingValue: 4, reviewCount: 1 },
      review: [{ author: { name: 'A. P.' }, reviewBody: 'Au lăsat curat.' }],
    });
  });

  test('a paused installer is unavailable, with no number anywhere; a new one has no rating', async () => {
    const installer = await addPublicInstaller({
      inactiveFrom: dayFromToday(-1),
      inactiveUntil: dayFromToday(5),
    });
    const { html, texts, data } = await openPage(installer);
    expect(texts('header')[0]).toMatch(/New · .*Unavailable until/s);
    expect(html + (await openPage(installer, '&print=1')).html).not.toMatch(/tel:|744\s?000/);
    expect(data).not.toHaveProperty('aggregateRating');
  });

  test('whatever was typed stays text in the page, its preview tags, its structured data and its sheet', async () => {
    const piece = fc.constantFrom(
      '</script>',
      '<script>',
      '<!--',
      '</title>',
      '<img src=x onerror=alert(1)>',
      '"',
      "'",
      '&amp;',
      '\\',
      '\u2028',
      '\u2029',
      '{{link}}',
      '$t(call.action)',
      '$&',
      'ș',
    );
    const typed = fc.array(piece, { minLength: 1, maxLength: 3 }).map((pieces) => `a${pieces.join('')}z`);
    const tagsOf = async (name: string, description: string, text: string, authorName: string) => {
      const installer = await addPublicInstaller({ displayName: name, description });
      await addReview(installer, { text, authorName });
      const [page, sheet] = [await openPage(installer), await openPage(installer, '&print=1')];
      expect([...page.texts('h1, .typed'), ...sheet.texts('h1')]).toEqual([name, description, text, name]);
      expect([page.texts('title')[0], page.preview('title')]).toEqual([`${name} · Vine Meșterul`, name]);
      expect(page.preview('description')).toContain(description);
      expect(page.data).toMatchObject({ name, description, review: [{ reviewBody: text }] });
      expect(page.texts('script').join()).not.toMatch(/[<>\u2028\u2029]/);
      return [...page.all('*'), ...sheet.all('*')].map((node) => [node.tagName, ...node.getAttributeNames()]);
    };
    const plain = await tagsOf('Ioan', 'Centrale', 'Bine', 'Maria P.');
    await fc.assert(
      fc.asyncProperty(typed, typed, typed, async (...texts) => {
        expect(await tagsOf(...texts, '<b "')).toEqual(plain);
      }),
      { numRuns: 8, examples: [Array(3).fill('a"></script><!--\u2028\'z')] },
    );
  });

  test('fault: a wide logo is whole on the page and in the middle square of the preview', async () => {
    const { all, preview } = await openPage(await addPicturedInstaller());
    const [logo, work] = await Promise.all(all('img').map(async ({ src }) => factsOf(await download(src))));
    expect([logo, work]).toMatchObject([
      { width: 320, height: 80 },
      { width: 80, height: 60 },
    ]);

    const { info } = await sharp(await download(preview('image')))
      .trim({ threshold: 60 })
      .toBuffer({ resolveWithObject: true });
    expect(info.width / info.height).toBeCloseTo(4, 0);
    expect(info.width).toBeLessThanOrEqual(Number(preview('image:height')));
  });

  test('with no photo the preview still has a picture, and no other upload can be fetched', async () => {
    const installer = await addPublicInstaller();
    expect(await factsOf(await download((await openPage(installer)).preview('image')))).toMatchObject({
      width: 1200,
      height: 630,
    });
    for (const key of [await addUpload(installer), (await addPicturedInstaller()).photoKey, 'a/b', ''])
      expect((await visit(addressOf(installer, `&photo=${key}`))).status).toBe(404);
  });

  test('the code on the sheet scans to the page', async () => {
    const installer = await addPublicInstaller();
    const [code] = (await openPage(installer, '&print=1')).all('.code svg');
    const pixels = await sharp(Buffer.from(code.outerHTML)).resize(400, 400).ensureAlpha().raw().toBuffer();
    expect(jsQR(new Uint8ClampedArray(pixels), 400, 400).data).toBe(addressOf(installer));
  });
});

describe('what it costs', () => {
  test('2 reads for the page with 12 reviews, and for each picture', async () => {
    const installer = await addPicturedInstaller();
    for (let count = 0; count < 12; count += 1) await addReview(installer);
    expect((await openPage(installer)).all('article')).toHaveLength(10);
    for (const more of ['', '&preview=1', `&photo=${installer.photoKey}`])
      expect(await readsOf(() => visit(addressOf(installer, more)))).toBe(2);
  });

  test.each(['ș', '"', '<', '👨‍👩‍👧‍👦', `"${'\u20d7'.repeat(15)}`])(
    'under 30 kB with every text full of %s',
    async (character) => {
      const installer = await addPublicInstaller({
        isCompany: true,
        companyName: character.repeat(80),
        description: character.repeat(1500),
        cui: 'RO18547290',
        photoKey: randomUUID(),
        workPhotoKeys: Array.from({ length: 6 }, () => randomUUID()),
        categories: [...CATEGORIES],
        services: [...SERVICE_NAMES],
        authorisations: [...SPECIFIC_AUTHORISATIONS],
        seenUntil: { iscir: dayFromToday(30), fgas: dayFromToday(30) },
        schedule: everyDay('22:00', '06:00'),
        trackRecord: { answerMinutes: 15, keptPercent: 96 },
      });
      for (let count = 0; count < 10; count += 1)
        await addReview(installer, { text: character.repeat(1000) });
      const { status, html, texts } = await openPage(installer, '&lang=ro');
      expect(status).toBe(200);
      expect(Buffer.byteLength(html)).toBeLessThan(30_000);
      expect(texts('main .link')).toEqual(['Vezi toate recenziile în aplicație']);
    },
  );
});

describe('the switch', () => {
  test('a page that is off, hidden, suspended or deleted answers like an unknown one, pictures included', async () => {
    const moderator = await addModerator();
    const unknown = await visit(addressOf({ id: 'nobody' }));
    expect(unknown.status).toBe(404);
    for (const id of [(await addInstaller()).id, moderator.id, '', 'a/b', 'a'.repeat(2000)])
      expect(await visit(addressOf({ id }))).toMatchObject({ status: 404, html: unknown.html });

    for (const end of [
      (installer) => call(installer, 'saveProfile', { publicPage: false }),
      (installer) =>
        call(installer, 'saveProfile', {
          ...installer.profile,
          photoKey: installer.photoKey,
          publicPage: false,
        }),
      ({ id }) => decide(moderator, 'hide', { kind: 'profile', id }),
      ({ id }) => decide(moderator, 'suspend', { kind: 'account', id }),
      (installer) => call(installer, 'deleteAccount', {}),
    ]) {
      const installer = await addPicturedInstaller();
      const visitAll = () =>
        Promise.all(
          ['', '&print=1', '&preview=1', `&photo=${installer.photoKey}&size=full`].map((more) =>
            visit(addressOf(installer, more)),
          ),
        );
      expect(
        (await visitAll()).map(({ status, headers }) => `${status} ${headers.get('cache-control')}`),
      ).toEqual(['200 no-store', '200 no-store', '200 public, max-age=240', '200 public, max-age=240']);
      await end(installer);
      expect(await visitAll()).toMatchObject(Array(4).fill({ status: 404, html: unknown.html }));
    }
  });

  test('a save that does not name the page leaves it as it is, on or off', async () => {
    const installer = await addInstaller();
    for (const publicPage of [true, false]) {
      await call(installer, 'saveProfile', { publicPage });
      await call(installer, 'saveProfile', { ...installer.profile, radiusKm: 40 });
      expect((await openPage(installer)).status).toBe(publicPage ? 200 : 404);
    }
  });

  test('alone it changes nothing else, even in a profile that could not be saved as it stands', async () => {
    const installer = await addPublicInstaller();
    await changeProfile(installer, { inactiveFrom: dayFromToday(-5), inactiveUntil: dayFromToday(-1) });
    const before = await profileOf(installer);
    await call(installer, 'saveProfile', { publicPage: false });
    expect(await profileOf(installer)).toEqual({ ...before, publicPage: false });

    expect(await refusalOf(call(installer, 'saveProfile', { publicPage: 'perhaps' }))).toBe('invalid_input');
    expect(await refusalOf(call(await addUser(), 'saveProfile', { publicPage: true }))).toBe('wrong_role');
    expect(
      await refusalOf(call(await addUser({ role: 'installer' }), 'saveProfile', { publicPage: true })),
    ).toBe('not_found');
  });

  test('a booking link works while the page is off, reads nothing and names nobody', async () => {
    const installer = await addInstaller();
    const { status, html, all } = await openPage(installer, '&agreed=1');
    expect(status).toBe(200);
    expect(all('.button').map(({ href }) => href)).toEqual([
      `${settings().APP_LINK_PREFIX}new-request?installerId=${installer.id}&agreed=link`,
    ]);
    expect(html.replaceAll(installer.id, 'nobody')).toBe(
      (await openPage({ id: 'nobody' }, '&agreed=1')).html,
    );
    expect(await readsOf(() => openPage(installer, '&agreed=1'))).toBe(0);
  });
});
