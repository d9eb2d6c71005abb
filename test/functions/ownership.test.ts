import { subHours } from 'date-fns';
import { doc, getDoc } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { TIMEOUT_MS } from '@/constants/limits';
import { sampleApplication, sampleContact, sampleRequest } from '@/dev/sampleDocuments';
import { clearData } from '@/dev/stack/clearData';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { finishIdentifierChanges } from '@/functions/src/accounts/identifierChange';
import { stopChange } from '@/functions/src/accounts/stopChange';
import { deliverTo } from '@/functions/src/alerts/deliver';
import { followShortLink, shortLinkTo } from '@/functions/src/alerts/shortLinks';
import { contactRef, table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { Work } from '@/functions/src/platform/work';
import { withinTime } from '@/utils/timeout';
import { addAlert, tokensOf } from '../support/alerts';
import { addAcceptedJob } from '../support/applications';
import { call, callWith, refusalOf } from '../support/calls';
import { addInstaller } from '../support/data';
import { messagesTo } from '../support/mailbox';
import { addUpload } from '../support/pictures';
import { addFavourite, addReview, directoryRowsOf } from '../support/profiles';
import { clientOf, isAllowed, loadRules } from '../support/rules';
import { addAccount, newEmail, newMobile, payloadOf, proofOf, signUpAs } from '../support/signIn';
import { servePage, visit } from './support/gatewayServers';

servePage(stopChange);

const stored = async ({ id }) => (await table('users').doc(id).get()).data();
const stopLinkSentTo = async (identifier: string) =>
  (await messagesTo(identifier)).map(({ text }) => text.match(/http\S+stopChange\S+/)?.[0]).findLast(Boolean);

async function signsInAs(identifier: string) {
  const answer = await call(null, 'verifyCode', await proofOf(identifier));
  return 'token' in answer ? payloadOf(answer).uid : null;
}

async function passDays(user, days: number) {
  const { dueAt } = (await stored(user)).pendingChange;
  await table('users')
    .doc(user.id)
    .update({ 'pendingChange.dueAt': subHours(dueAt, 24 * days) });
  await finishIdentifierChanges.run({});
}

beforeAll(() => loadRules());
beforeEach(clearData);

test.each([true, false])(
  'fault: two codes move sign-in, alerts and contact to a new number, and the public one if wished (%s)',
  async (alsoPublic) => {
    const [old, next] = [newMobile(), newMobile()];
    const { profile: _, ...user } = await addInstaller({}, { phone: old, provedPhone: old });
    await createAccount(user);

    await call(user, 'changeIdentifier', { ...(await proofOf(next)), alsoPublic });
    expect([await signsInAs(old), await signsInAs(next)]).toEqual([user.id, null]);
    expect(
      await refusalOf(call(user, 'confirmIdentifierChange', { ...(await proofOf(next)), changingTo: next })),
    ).toBe('identifier_cannot_vouch');

    const proof = await proofOf(old);
    expect(
      await refusalOf(call(user, 'confirmIdentifierChange', { ...proof, changingTo: newMobile() })),
    ).toBe('no_change_waiting');
    await call(user, 'confirmIdentifierChange', { ...proof, changingTo: next });
    expect([await signsInAs(old), await signsInAs(next)]).toEqual([null, user.id]);
    expect(await stored(user)).toMatchObject({ provedPhone: next, phone: next, pendingChange: null });
    expect(await directoryRowsOf(user)).toMatchObject([{ phone: alsoPublic ? next : old }]);

    const before = [(await messagesTo(old)).length, (await messagesTo(next)).length];
    await deliverTo(user.id, new Date(), [(await addAlert(user)).id]);
    expect([(await messagesTo(old)).length, (await messagesTo(next)).length]).toEqual([
      before[0],
      before[1] + 1,
    ]);
  },
);

test('with no code to a present identifier, a change waits three days', async () => {
  const [user, next] = [await addAccount(), newEmail()];
  await call(user, 'changeIdentifier', await proofOf(next));
  await passDays(user, 2.9);
  expect((await stored(user)).email).toBe(user.email);
  await passDays(user, 0.2);

  expect((await messagesTo(next)).at(-1).text).toContain(`You now sign in with ${next}`);
  expect([await signsInAs(user.email), await signsInAs(next)]).toEqual([null, user.id]);
});

test('a change is dropped if its identifier has meanwhile gone to another account', async () => {
  const [user, next] = [await addAccount(), newEmail()];
  await call(user, 'changeIdentifier', await proofOf(next));
  const other = await signUpAs('household', next);
  await passDays(user, 3.1);
  expect([await signsInAs(user.email), await signsInAs(next)]).toEqual([user.id, other.id]);
});

test('whoever borrows a phone cannot vouch with a number just added, and the owner’s link stops them', async () => {
  const [user, thief] = [await addAccount(), newMobile()];
  await call(user, 'addIdentifier', await proofOf(thief));
  const changingTo = newEmail();
  await call(user, 'changeIdentifier', await proofOf(changingTo));
  expect(
    await refusalOf(call(user, 'confirmIdentifierChange', { ...(await proofOf(thief)), changingTo })),
  ).toBe('identifier_cannot_vouch');

  const link = await stopLinkSentTo(user.email);
  expect((await visit(link)).html).toContain('Stop this change?');
  expect((await stored(user)).pendingChange).not.toBeNull();
  expect((await visit(link, {})).html).toContain('The change is stopped');
  expect((await stored(user)).pendingChange).toBeNull();
  expect(await refusalOf(call(user, 'cancelIdentifierChange'))).toBe('signed_out');
  expect([await signsInAs(user.email), await signsInAs(thief)]).toEqual([user.id, null]);
});

test('fault: signing out everywhere else holds at once in rules, calls, links and push', async () => {
  const user = await addAccount();
  const attempt = { ...(await proofOf(user.email)), attemptId: randomUUID() };
  await call(null, 'verifyCode', attempt);
  await call(user, 'registerDevice', { token: 'lost', platform: 'android' });
  const link = (await shortLinkTo([await addAlert(user)])).split('/').at(-1);
  const [lost, kept] = [
    payloadOf(await call(user, 'renewSession')).claims,
    payloadOf(await call(user, 'renewSession')).claims,
  ];
  const reach = async (claims) => [
    await isAllowed(getDoc(doc(clientOf({ uid: user.id, role: user.role, ...claims }), `users/${user.id}`))),
    await refusalOf(callWith({ user, claims }, 'renewSession')),
  ];
  expect(await Work.look((work) => followShortLink(work, link))).not.toBeNull();

  for (let tries = 0; tries < 2; tries++) await callWith({ user, claims: kept }, 'signOutElsewhere');

  expect([await reach({}), await reach(lost)]).toEqual(Array(2).fill([false, 'signed_out']));
  expect(await Work.look((work) => followShortLink(work, link))).toBeNull();
  expect(await tokensOf(user)).toEqual([]);
  expect(await refusalOf(call(null, 'verifyCode', attempt))).toBe('code_expired');
  const later = payloadOf(await call(null, 'verifyCode', await proofOf(user.email))).claims;
  expect([await reach(kept), await reach(later)]).toEqual(Array(2).fill([true, 'not refused']));
});

test('fault: the export has photos, reviews given and received, applications received, and names beside ids', async () => {
  const [household, installer] = [await addAccount(), await addInstaller()];
  const photoKeys = [await addUpload(household)];
  const { request } = await addAcceptedJob(household, installer, { photoKeys });
  await call(household, 'completeRequest', { requestId: request.id });
  await call(household, 'createReview', { requestId: request.id, stars: 4 });
  await addReview(installer, { hidden: true });
  await addFavourite(household, installer);

  const own = await call(household, 'exportMyData');
  const named = [{ installerId: installer.id, installerName: 'Ioan Mureșan' }];
  expect(own.photoKeys).toEqual(photoKeys);
  expect(JSON.parse(own.json)).toMatchObject({
    requests: [{ acceptedInstallerName: 'Ioan Mureșan' }],
    applicationsReceived: named,
    reviews: named,
    favourites: named,
  });
  expect(JSON.parse((await call(installer, 'exportMyData')).json).reviewsReceived).toMatchObject([
    { stars: 4, authorName: 'Maria P.' },
  ]);
});

test('fault: 1,000 requests are exported within the app’s timeout', async () => {
  const [household, installer] = [await addAccount(), await addInstaller()];
  const batch = firestore.batch();
  for (let count = 0; count < 1000; count++) {
    const request = sampleRequest(household);
    const application = sampleApplication(installer.profile, request);
    batch.set(table('requests').doc(request.id), request);
    batch.set(contactRef(request.id), sampleContact(household, request));
    batch.set(table('applications').doc(application.id), application);
  }
  await batch.commit();

  const { json } = await withinTime(call(household, 'exportMyData'), TIMEOUT_MS);
  const { requests, applicationsReceived } = JSON.parse(json);
  expect([requests.filter(({ contact }) => contact.address).length, applicationsReceived.length]).toEqual([
    1000, 1000,
  ]);
});

test.each([
  ['the link in the warning', async (user) => visit(await stopLinkSentTo(user.provedPhone), {})],
  ['signing out elsewhere', (user) => call(user, 'signOutElsewhere', { removeAdded: true })],
])('an address that a thief has added is taken back by %s', async (_, takeBack) => {
  const [user, thief] = [await signUpAs('household', newMobile()), newEmail()];
  await call(user, 'addIdentifier', await proofOf(thief));
  await takeBack(user);
  expect([await signsInAs(user.provedPhone), await signsInAs(thief)]).toEqual([user.id, null]);
});
