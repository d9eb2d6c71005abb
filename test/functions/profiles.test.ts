import { CLUJ } from '@/dev/sampleDocuments';
import { searchPlaces } from '@/domain/places';
import { clearEndedInactivity } from '@/functions/src';
import { table } from '@/functions/src/platform/collections';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addUser } from '../support/data';
import { dayFromToday, directoryRowsOf, profileOf } from '../support/profiles';

const INPUT = {
  ...CLUJ,
  displayName: 'Ioan Mureșan',
  isCompany: false,
  categories: ['thermal'],
  description: '',
  phone: '0744 000 222',
  radiusKm: 25,
  schedule: [],
};
const ACTIVE = { inactiveFrom: null, inactiveUntil: null };

test('a first save lists the installer with cleaned fields, and a retry changes nothing', async () => {
  const installer = await addUser({ role: 'installer' });
  const [monday, sunday] = [
    { weekday: 1, start: '00:00', end: '24:00' },
    { weekday: 7, start: '22:00', end: '06:00' },
  ];
  const input = {
    ...INPUT,
    isCompany: true,
    companyName: '  Termo  Ardeal SRL ',
    cui: 'RO 18 547 290',
    categories: ['water', 'thermal', 'water'],
    lat: 46.771234567,
    lng: 23.589999999,
    schedule: [sunday, monday],
  };
  await call(installer, 'saveProfile', input);

  const saved = await profileOf(installer);
  expect(saved).toMatchObject({
    ...ACTIVE,
    companyName: 'Termo Ardeal SRL',
    nameWords: expect.arrayContaining(['muresan', 'termo']),
    cui: 'RO18547290',
    phone: '+40744000222',
    categories: ['thermal', 'water'],
    lat: 46.77123,
    lng: 23.59,
    county: 'RO-CJ',
    city: 'Cluj-Napoca',
    schedule: [monday, sunday],
    photoUrl: null,
    ratingCount: 0,
    hidden: false,
  });
  await call(installer, 'saveProfile', input);
  expect(await profileOf(installer)).toEqual(saved);
  expect(await directoryRowsOf(installer)).toMatchObject([{ name: 'Termo Ardeal SRL' }]);
});

test('saving never touches ratings, counters or the hidden flag', async () => {
  const standing = {
    starCounts: [2, 0, 0, 0, 0],
    completedJobs: 3,
    trackRecord: { answerMinutes: 90, keptPercent: null },
    hidden: true,
    hiddenReason: 'Spam',
  };
  const installer = await addInstaller(standing);
  const forged = {
    hidden: false,
    ratingAvg: 5,
    starCounts: [0, 0, 0, 0, 9],
    completedJobs: 99,
    trackRecord: { answerMinutes: 1, keptPercent: 100 },
    featured: true,
  };
  await call(installer, 'saveProfile', { ...INPUT, ...forged, radiusKm: 50, companyName: 'Unused SRL' });

  const saved = await profileOf(installer);
  expect(saved).toMatchObject({ ...standing, ratingAvg: 1, radiusKm: 50, companyName: null });
  expect(saved).not.toHaveProperty('featured');
  expect(await directoryRowsOf(installer)).toEqual([]);
});

test('a seen document outlasts an RO put before the CUI, but not another CUI', async () => {
  const seenUntil = { iscir: dayFromToday(300) };
  const installer = await addInstaller({ cui: '18547290', seenUntil });
  await call(installer, 'saveProfile', { ...INPUT, cui: 'RO18547290' });
  expect(await profileOf(installer)).toMatchObject({ cui: 'RO18547290', seenUntil });
  await call(installer, 'saveProfile', { ...INPUT, cui: 'RO19' });
  expect((await profileOf(installer)).seenUntil).toEqual({});
});

test('a profile that moves has one row, at its new place', async () => {
  const installer = await addInstaller();
  const place = { placeId: searchPlaces('București')[0].id, lat: 44.4268, lng: 26.1025 };
  await call(installer, 'saveProfile', { ...INPUT, ...place });
  expect(await directoryRowsOf(installer)).toMatchObject([{ ...place, county: 'RO-B' }]);
});

test('a household, bad input and a photo that was never uploaded are refused', async () => {
  const installer = await addUser({ role: 'installer' });
  expect(await refusalOf(call(await addUser(), 'saveProfile', INPUT))).toBe('wrong_role');
  await expect(call(installer, 'saveProfile', { ...INPUT, cui: '18547291' })).rejects.toMatchObject({
    details: { reason: 'invalid_input', fields: { cui: expect.stringContaining('checkDigit') } },
  });
  expect(await refusalOf(call(installer, 'saveProfile', { ...INPUT, workPhotoKeys: ['unknown'] }))).toMatch(
    /photo/,
  );
  expect(await profileOf(installer)).toBeUndefined();
});

test('time away reaches the directory, and can be ended early', async () => {
  const installer = await addInstaller();
  const range = { inactiveFrom: dayFromToday(0), inactiveUntil: dayFromToday(7) };
  await call(installer, 'saveProfile', { ...INPUT, ...range });
  expect(await directoryRowsOf(installer)).toMatchObject([range]);
  await call(installer, 'saveProfile', INPUT);
  expect(await directoryRowsOf(installer)).toMatchObject([ACTIVE]);
});

test('the schedule clears every ended range, over several pages, and no other', async () => {
  const ended = { inactiveFrom: dayFromToday(-8), inactiveUntil: dayFromToday(-1) };
  const running = { inactiveFrom: dayFromToday(-8), inactiveUntil: dayFromToday(1) };
  const [back, away] = [await addInstaller(ended), await addInstaller(running)];
  const unlisted = Array.from({ length: 55 }, (_, index) => ({
    ...back.profile,
    userId: `away-${index}`,
    hidden: true,
  }));
  await Promise.all(unlisted.map((profile) => table('installers').doc(profile.userId).set(profile)));

  await clearEndedInactivity.run({});

  const stillSet = await table('installers').where('inactiveUntil', '>', '').get();
  expect(stillSet.docs.map(({ id }) => id)).toEqual([away.id]);
  expect(await directoryRowsOf(back)).toMatchObject([ACTIVE]);
  expect(await directoryRowsOf(away)).toMatchObject([running]);
});
