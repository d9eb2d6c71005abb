import { mediaKeeper } from '@gateway/media-keeper';
import { DocumentReference } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { finishDeletions } from '@/functions/src';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { contactRef, table } from '@/functions/src/platform/collections';
import { auth } from '@/functions/src/platform/auth';
import { firestore } from '@/functions/src/platform/firebase';
import { Work } from '@/functions/src/platform/work';
import { alertKindsOf } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addApplication, addInstaller, addRequest, clearData, inboxOf, requestInput } from '../support/data';
import { addAccount, newEmail, signUpAs } from '../support/signIn';
import { collectionsHolding, storedText } from '../support/storedText';

jest.mock('@/functions/src/platform/log');

const stored = async (name, id: string) => (await table(name).doc(id).get()).data();
const cancellationsFor = async (user) =>
  (await inboxOf(user)).filter(({ type }) => type === 'request_cancelled');

async function upload(owner) {
  const key = randomUUID();
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await call(owner, 'media-upload', { key, base64: photo.toString('base64') });
  return key;
}

/** A household and an installer who have used the whole app together: an open, an assigned and a reviewed job. */
async function sharedHistory() {
  const household = await addAccount({ displayName: 'Zenovia Pop' });
  const installer = await addInstaller(
    { displayName: 'Xenofon Rus' },
    { email: newEmail(), phone: '+40755000333' },
  );
  const { profile, ...account } = installer;
  await createAccount(account);
  await upload(installer);

  const job = async (photoKeys: string[] = []) => {
    const input = requestInput({ photoKeys });
    await call(household, 'postRequest', input);
    const offer = {
      requestId: input.id,
      message: 'Hello Zenovia, Xenofon here.',
      proposedAt: input.windowStart,
    };
    return { requestId: input.id, ...(await call(installer, 'applyToRequest', offer)) };
  };
  const [open, assigned, done] = [await job([await upload(household)]), await job(), await job()];
  for (const chosen of [assigned, done]) await call(household, 'acceptApplication', chosen);
  await call(household, 'completeRequest', done);
  const { reviewId } = await call(household, 'createReview', { ...done, stars: 4, text: 'Good work.' });
  await call(installer, 'replyToReview', { reviewId, text: 'Thank you! Xenofon' });

  const favourite = {
    householdId: household.id,
    installerId: installer.id,
    list: null,
    createdAt: new Date(),
  };
  await table('favourites').doc(`${household.id}_${installer.id}`).set(favourite);
  const stranger = await addInstaller();
  await call(household, 'blockPerson', { userId: stranger.id });
  await call(stranger, 'blockPerson', { userId: household.id });
  await call(await addAccount({ phone: '+40733000999' }), 'blockPerson', { userId: installer.id });
  for (const user of [household, installer])
    await call(user, 'registerDevice', { token: randomUUID(), platform: 'ios' });
  return { household, installer, stranger, open, assigned, reviewId };
}

const CHECKS = {
  async household({ household, installer, open, assigned, reviewId }) {
    const traces = [
      household.id,
      household.email,
      household.phone,
      'Zenovia',
      'Teilor',
      'Boiler',
      'error E10',
    ];
    expect(await collectionsHolding(...traces)).toEqual([]);
    for (const { requestId, applicationId } of [open, assigned]) {
      expect(await stored('requests', requestId)).toMatchObject({ status: 'cancelled', photoKeys: [] });
      expect(await stored('applications', applicationId)).toMatchObject({ status: 'rejected' });
    }
    expect(await cancellationsFor(installer)).toHaveLength(2);
    expect(await stored('reviews', reviewId)).toMatchObject({
      text: 'Good work.',
      requestId: null,
      authorName: null,
    });
    expect(await stored('installers', installer.id)).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
  },
  async installer({ household, installer, open, assigned, reviewId }) {
    expect(await collectionsHolding(installer.email, installer.phone, 'Xenofon')).toEqual([]);
    // Other people's records keep a uid that no longer leads anywhere.
    expect(await collectionsHolding(installer.id)).toEqual([
      'applications',
      'favourites',
      'requests',
      'reviews',
    ]);
    expect(await stored('applications', open.applicationId)).toMatchObject({ status: 'withdrawn' });
    expect(await stored('requests', open.requestId)).toMatchObject({ status: 'open' });
    expect(await stored('requests', assigned.requestId)).toMatchObject({ cancelReason: 'installer_deleted' });
    expect(await alertKindsOf(household)).toContain('installer_cannot_come');
    expect(await stored('reviews', reviewId)).toMatchObject({ stars: 4, reply: null });
  },
};

/** Lets `allowed.writes` writes through to Firestore, Auth or the media store, and fails the rest. */
function interruptWrites(allowed: { writes: number }) {
  const outlets = [
    [Work, 'run'],
    [DocumentReference.prototype, 'delete'],
    [auth, 'deleteUser'],
    [mediaKeeper, 'removeAllOf'],
  ];
  for (const [target, method] of outlets) {
    const write = target[method];
    jest.spyOn(target, method).mockImplementation(async function (...input) {
      if (allowed.writes-- <= 0) throw new Error('Interrupted.');
      return write.apply(this, input);
    });
  }
}

beforeEach(clearData);
afterEach(() => jest.restoreAllMocks());

describe.each(['household', 'installer'] as const)('deleting the %s', (role) => {
  test('ends its jobs and leaves nothing that names it', async () => {
    const history = await sharedHistory();
    await call(history[role], 'deleteAccount');

    await CHECKS[role](history);
    await expect(auth.getUser(history[role].id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('interrupted at each step, is finished by the schedule with the same result', async () => {
    const history = await sharedHistory();
    // Two transactions admit the caller and close the account.
    const allowed = { writes: 2 };
    interruptWrites(allowed);
    await call(history[role], 'deleteAccount');
    expect(await stored('users', history[role].id)).toBeUndefined();

    // Each run gets one write further than the last. A step may first repeat writes that change nothing.
    let [runs, reach] = [0, 1];
    for (; !(await firestore.collection('deletions').get()).empty; runs++) {
      const before = await storedText();
      allowed.writes = reach;
      await Promise.allSettled([finishDeletions.run({})]);
      if (isDeepStrictEqual(await storedText(), before)) reach += 1;
    }
    expect(runs).toBeGreaterThan(10);
    await CHECKS[role](history);
    await expect(auth.getUser(history[role].id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

test('the export holds the account’s own data, and reviews can go with the account', async () => {
  const { household, installer, stranger, reviewId } = await sharedHistory();
  const ofHousehold = JSON.parse((await call(household, 'exportMyData')).json);
  expect(ofHousehold).toMatchObject({
    account: { email: household.email },
    requests: Array(3).fill({ contact: { address: 'Str. Teilor nr. 14' } }),
    reviews: [{ stars: 4 }],
    favourites: [{ installerId: installer.id }],
    devices: [{ platform: 'ios' }],
    blocks: [{ blockedId: stranger.id }],
  });
  const { json } = await call(installer, 'exportMyData');
  expect(JSON.parse(json)).toMatchObject({
    profile: { phone: installer.phone },
    applications: { length: 3 },
    replies: { length: 1 },
  });
  for (const secret of ['Teilor', household.phone, household.email]) expect(json).not.toContain(secret);

  await call(household, 'deleteAccount', { alsoReviews: true });
  expect(await stored('reviews', reviewId)).toBeUndefined();
  expect(await stored('installers', installer.id)).toMatchObject({ ratingCount: 0 });
});

test.each([[null], [{ reason: 'Abuse', at: new Date(0) }]])(
  'a freed identifier gets a new uid, and the suspension it had: %j',
  async (suspension) => {
    const user = await addAccount({ suspension });
    expect((await call(user, 'exportMyData')).json).toContain(user.email);
    await call(user, 'deleteAccount');
    expect(await refusalOf(call(user, 'exportMyData'))).toBe('signed_out');

    const next = await signUpAs('installer', user.email);
    expect(next.id).not.toBe(user.id);
    expect(next).toMatchObject({ role: 'installer', suspension });
  },
);

test('an installer deleted while being accepted is never left with the job', async () => {
  const [household, installer] = [await addAccount(), await addInstaller()];
  const request = await addRequest(household);
  const { id: applicationId } = await addApplication(installer, request);

  const [, acceptance] = await Promise.all([
    call(installer, 'deleteAccount'),
    refusalOf(call(household, 'acceptApplication', { applicationId })),
  ]);

  const statuses = [
    (await stored('requests', request.id)).status,
    (await stored('applications', applicationId)).status,
  ];
  expect(statuses).toEqual(acceptance === 'not refused' ? ['cancelled', 'rejected'] : ['open', 'withdrawn']);
  expect((await contactRef(request.id).get()).data()?.sharedWith).toBeNull();
});

test('an application sent while the household is deleted is refused or ended', async () => {
  const [household, installer] = [await addAccount(), await addInstaller()];
  const { id: requestId, windowStart: proposedAt } = await addRequest(household);

  const [, applying] = await Promise.all([
    call(household, 'deleteAccount'),
    refusalOf(call(installer, 'applyToRequest', { requestId, message: '', proposedAt })),
  ]);

  const statuses = (await table('applications').get()).docs.map((found) => found.data().status);
  expect(statuses).toEqual(applying === 'not refused' ? ['rejected'] : []);
  expect(await collectionsHolding(household.id)).toEqual([]);
});

test('a corrected name and phone reach the requests', async () => {
  const household = await addAccount();
  const [open, closed] = [await addRequest(household), await addRequest(household, { status: 'completed' })];
  expect(await refusalOf(call(household, 'updateAccount', { displayName: 'Ana', phone: '112' }))).toBe(
    'invalid_input',
  );

  await call(household, 'updateAccount', { displayName: 'Ana Rus', phone: '0733 000 444', moderator: true });

  expect(await stored('users', household.id)).toEqual({
    ...household,
    displayName: 'Ana Rus',
    phone: '+40733000444',
  });
  await refreshCopies('users', household.id);
  expect(await stored('requests', open.id)).toMatchObject({ householdName: 'Ana R.' });
  expect((await contactRef(open.id).get()).data()?.phone).toBe('+40733000444');
  expect((await contactRef(closed.id).get()).data()?.phone).toBe('+40733000444');
});
