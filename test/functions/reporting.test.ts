import { subMonths } from 'date-fns/subMonths';
import { photoFor } from '@/adapters/media/server/access';
import { MAX_BLOCKS } from '@/constants/moderation';
import { eraseOldReports, media } from '@/functions/src';
import { blockRef } from '@/functions/src/blocks/lookUp';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import {
  addAcceptedJob,
  alertKindsOf,
  alertTypesOf,
  contactReader,
  storedApplication,
  storedRequest,
} from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addApplication, addInstaller, addRequest, addUser, clearData, requestInput } from '../support/data';
import { addModerator, decide, report } from '../support/moderation';
import { addUpload } from '../support/pictures';
import { addReview } from '../support/profiles';
import { collectionsHolding } from '../support/storedText';

let household, installer, moderator;

const queue = async () => (await table('cases').get()).docs.map((row) => row.data());

beforeEach(async () => {
  await clearData();
  [household, installer, moderator] = await Promise.all([addUser(), addInstaller(), addModerator()]);
});

test('reports of one target form one case, a repeat counts once, and each keeps the content as it was', async () => {
  const review = await addReview(installer, { householdId: household.id, text: 'A thief.' });
  const target = { kind: 'review', id: review.id } as const;
  await report(installer, target);
  await report(installer, target);
  await table('reviews').doc(review.id).update({ text: 'Buy my boilers.' });
  await report(await addUser(), target, 'spam', 'An advertisement');

  expect(await queue()).toMatchObject([
    { target, reportCount: 2, reasons: ['abuse', 'spam'], content: { text: 'A thief.' } },
  ]);
  const inspection = await call(moderator, 'inspectContent', { target });
  expect(inspection).toMatchObject({
    actions: ['hide', 'dismiss', 'suspend'],
    reports: [
      { details: 'An advertisement', content: { text: 'Buy my boilers.' } },
      { content: { text: 'A thief.' } },
    ],
  });
  expect(JSON.stringify(inspection)).not.toContain(installer.id);

  await decide(moderator, 'dismiss', target);
  expect(await queue()).toEqual([]);
  expect(await alertTypesOf(household)).toEqual([]);
  await report(installer, target);
  expect((await call(moderator, 'inspectContent', { target })).reports).toHaveLength(1);
});

test('only what the reporter can see, and did not write, can be reported', async () => {
  const [stranger, hidden] = [await addUser(), await addInstaller({ hidden: true })];
  const request = await addRequest(household);
  const application = await addApplication(installer, request);
  const [review, hiddenReview] = [await addReview(installer), await addReview(installer, { hidden: true })];
  for (const [reporter, kind, id] of [
    [stranger, 'request', request.id],
    [hidden, 'request', request.id],
    [stranger, 'application', application.id],
    [stranger, 'profile', hidden.id],
    [stranger, 'review', hiddenReview.id],
    [stranger, 'reply', review.id],
    [stranger, 'review', 'missing'],
  ] as const)
    expect(await refusalOf(report(reporter, { kind, id }))).toBe('not_found');
  expect(await refusalOf(report(installer, { kind: 'profile', id: installer.id }))).toBe('report_own');
  expect(await refusalOf(report(stranger, { kind: 'account', id: household.id }))).toBe('invalid_input');
  expect(await refusalOf(report(stranger, { kind: 'review', id: review.id }, 'other'))).toBe('invalid_input');
  expect(await queue()).toEqual([]);
});

test('a reported request keeps its photos past its author’s deletion, never its address, and goes after 12 months', async () => {
  const key = await addUpload(household);
  const input = requestInput({ photoKeys: [key] });
  await call(household, 'postRequest', input);
  expect(await photoFor(moderator, key, 'full')).toBeUndefined();
  await report(installer, { kind: 'request', id: input.id });
  await call(household, 'deleteAccount');

  const tidyUp = async () => {
    await eraseOldReports.run({});
    await media.sweep.run({});
  };
  await tidyUp();
  expect(await photoFor(moderator, key, 'full')).toBeDefined();
  expect(await collectionsHolding(input.address)).toEqual([]);

  const [kept] = await table('reports').listDocuments();
  await kept.update({ createdAt: subMonths(new Date(), 13) });
  await tidyUp();
  expect((await kept.get()).exists).toBe(false);
  expect(await firestore.collection('mediaFiles').listDocuments()).toEqual([]);
});

test('fault: a household’s block calls off the visit ahead, tells both, and takes the addresses back for good', async () => {
  const [ahead, done] = [
    await addAcceptedJob(household, installer),
    await addAcceptedJob(household, installer),
  ];
  const other = await addAcceptedJob(await addUser(), installer);
  await call(household, 'completeRequest', { requestId: done.request.id });
  const before = await alertKindsOf(installer);

  for (const name of ['blockPerson', 'blockPerson', 'unblockPerson', 'unblockPerson'])
    await call(household, name, { userId: installer.id });

  expect(await Promise.all([ahead, done, other].map(({ request }) => contactReader(request)))).toEqual([
    null,
    null,
    installer.id,
  ]);
  await call(installer, 'reportCannotCome', { applicationId: ahead.application.id });
  expect((await storedApplication(ahead.application)).visit.stage).toBe('called_off');
  expect(await alertKindsOf(installer)).toEqual([...before, 'visit_cancelled']);
  expect(await alertKindsOf(household)).toEqual(['installer_cannot_come']);
  expect((await blockRef(household.id, installer.id).get()).exists).toBe(false);
});

test('a household’s block ends a mere application in silence', async () => {
  const request = await addRequest(household, { applicationCount: 1 });
  const application = await addApplication(installer, request);
  await call(household, 'blockPerson', { userId: installer.id });
  expect((await storedRequest(request)).applicationCount).toBe(0);

  await call(household, 'cancelRequest', { requestId: request.id });
  expect((await storedApplication(application)).rejectionReason).toBe('request_unavailable');
  expect(await alertTypesOf(installer)).toEqual([]);
});

test('an installer’s block calls off their job and application, so that the household does not wait', async () => {
  const { request, application } = await addAcceptedJob(household, installer);
  const pending = await addApplication(installer, await addRequest(household));
  await call(installer, 'blockPerson', { userId: household.id });

  expect((await storedApplication(pending)).status).toBe('withdrawn');
  expect(await storedRequest(request)).toMatchObject({ status: 'assigned' });
  expect((await storedApplication(application)).visit.stage).toBe('called_off');
  expect(await contactReader(request)).toBeNull();
  expect(await alertTypesOf(household)).toEqual(['installer_cannot_come']);
  expect((await blockRef(installer.id, household.id).get()).data()!.blockedName).toBe('Maria P.');
  expect(JSON.stringify(await call(household, 'exportMyData'))).not.toContain('blockerId');
});

test('nobody blocks themselves, a stranger to the app, or more than the list can show', async () => {
  const block = (userId: string) => refusalOf(call(household, 'blockPerson', { userId }));
  expect([await block(household.id), await block('nobody')]).toEqual(['block_self', 'not_found']);

  const batch = firestore.batch();
  for (let index = 1; index < MAX_BLOCKS; index += 1)
    batch.set(blockRef(household.id, `${index}`), { blockerId: household.id, blockedId: `${index}` });
  await batch.commit();
  expect([await block(installer.id), await block(installer.id), await block(moderator.id)]).toEqual([
    'not refused',
    'not refused',
    'too_many_blocks',
  ]);
});
