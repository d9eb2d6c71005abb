import { expireRequests } from '@/functions/src';
import { closeAccount } from '@/functions/src/accounts/deleteAccount';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import { alertTypesOf, contactReader, storedApplication, storedRequest } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addApplication, addInstaller, addRequest, addUser } from '../support/data';

async function twoApplications(requestFields = {}) {
  const [household, ana, dan] = await Promise.all([addUser(), addInstaller(), addInstaller()]);
  const request = await addRequest(household, requestFields);
  const [anas, dans] = await Promise.all([addApplication(ana, request), addApplication(dan, request)]);
  const act = (caller, name: string, { id } = anas) => refusalOf(call(caller, name, { applicationId: id }));
  const accept = (application = anas) => act(household, 'acceptApplication', application);
  return { household, ana, dan, request, anas, dans, act, accept };
}

const block = (blockerId: string, blockedId: string) =>
  table('blocks')
    .doc(`${blockerId}_${blockedId}`)
    .set({ blockerId, blockedId, blockedName: '', createdAt: new Date() });

// The first profile creates the directory, which two at once would fight over.
beforeAll(() => addInstaller());

test('accepting assigns the request, rejects the rest and opens the contact to one installer', async () => {
  const { ana, dan, request, anas, dans, accept } = await twoApplications();
  const leaver = await addInstaller();
  const withdrawn = await addApplication(leaver, request, { status: 'withdrawn' });

  expect(await accept(withdrawn)).toBe('application_withdrawn');
  expect([await accept(), await accept(), await accept(dans)]).toEqual([
    'not refused',
    'not refused',
    'job_assigned',
  ]);

  expect(await storedRequest(request)).toMatchObject({
    status: 'assigned',
    acceptedApplicationId: anas.id,
    acceptedInstallerId: ana.id,
  });
  expect(await Promise.all([anas, dans, withdrawn].map(storedApplication))).toMatchObject([
    { status: 'accepted', rejectionReason: null },
    { status: 'rejected', rejectionReason: 'other_chosen' },
    { status: 'withdrawn' },
  ]);
  expect(await contactReader(request)).toBe(ana.id);
  expect(await Promise.all([ana, dan, leaver].map(alertTypesOf))).toEqual([
    ['application_accepted'],
    ['application_rejected'],
    [],
  ]);
});

test('only the two sides of an application can act on it', async () => {
  const { dan, act } = await twoApplications();
  expect(await act(await addUser(), 'acceptApplication')).toBe('not_found');
  expect(await act(dan, 'withdrawApplication')).toBe('not_found');
  expect(await act(dan, 'reportCannotCome')).toBe('not_found');
});

test.each([
  ['hidden', ({ ana }) => table('installers').doc(ana.id).update({ hidden: true })],
  ['deleted', ({ ana }) => Work.run((work) => closeAccount(work, ana, false))],
  ['blocked', ({ ana, household }) => block(household.id, ana.id)],
  ['blocking', ({ ana, household }) => block(ana.id, household.id)],
])('a %s installer cannot be accepted', async (_, change) => {
  const scene = await twoApplications();
  await change(scene);
  expect(await scene.accept()).toBe('installer_unavailable');
  expect(await contactReader(scene.request)).toBeNull();
});

test('"I can\'t come" tells the household once and closes the contact', async () => {
  const { household, ana, request, anas, act, accept } = await twoApplications();
  expect(await act(ana, 'reportCannotCome')).toBe('visit_not_ahead');
  await accept();
  expect(await act(ana, 'withdrawApplication')).toBe('application_accepted');

  expect([await act(ana, 'reportCannotCome'), await act(ana, 'reportCannotCome')]).toEqual([
    'not refused',
    'not refused',
  ]);

  expect(await storedRequest(request)).toMatchObject({ status: 'assigned' });
  expect((await storedApplication(anas)).visit.stage).toBe('called_off');
  expect(await contactReader(request)).toBeNull();
  expect(await alertTypesOf(household)).toEqual(['installer_cannot_come']);
});

test('only the news that a visit is off crosses a block', async () => {
  const { household, ana, dan, act, accept } = await twoApplications();
  await block(dan.id, household.id);
  await accept();
  await block(household.id, ana.id);
  expect(await act(ana, 'reportCannotCome')).toBe('not refused');
  expect(await Promise.all([dan, household].map(alertTypesOf))).toEqual([[], ['installer_cannot_come']]);
});

test('fault: of two applications accepted at the same moment one wins, and alone reads the address', async () => {
  const { request, anas, dans, accept } = await twoApplications();
  const replies = await Promise.all([accept(anas), accept(dans)]);

  expect([...replies].sort()).toEqual(['job_assigned', 'not refused']);
  const [winner, loser] = replies[0] === 'not refused' ? [anas, dans] : [dans, anas];
  expect((await storedApplication(winner)).status).toBe('accepted');
  expect((await storedApplication(loser)).status).toBe('rejected');
  expect(await contactReader(request)).toBe(winner.installerId);
  expect(await alertTypesOf({ id: loser.installerId })).toEqual(['application_rejected']);
});

test('accept against withdraw: exactly one succeeds', async () => {
  const { ana, request, anas, act, accept } = await twoApplications();
  const replies = await Promise.all([accept(), act(ana, 'withdrawApplication')]);

  expect([
    ['not refused', 'application_accepted', 'accepted', ana.id],
    ['application_withdrawn', 'not refused', 'withdrawn', null],
  ]).toContainEqual([...replies, (await storedApplication(anas)).status, await contactReader(request)]);
});

test('accept against cancel: the request ends cancelled, with its contact closed', async () => {
  const { household, ana, request, anas, accept } = await twoApplications();
  const [reply] = await Promise.all([accept(), call(household, 'cancelRequest', { requestId: request.id })]);

  expect((await storedRequest(request)).status).toBe('cancelled');
  expect(await storedApplication(anas)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'request_cancelled',
  });
  expect(await contactReader(request)).toBeNull();
  expect([
    ['not refused', 'application_accepted', 'request_cancelled'],
    ['job_cancelled', 'request_cancelled'],
  ]).toContainEqual([reply, ...(await alertTypesOf(ana))]);
});

test('accept against expiry: a lapsed request is never assigned, stored as expired or not', async () => {
  const { request, anas, accept } = await twoApplications({
    windowStart: new Date(Date.now() - 7_200_000),
    windowEnd: new Date(Date.now() - 1000),
  });
  const early = await accept();
  const [racing] = await Promise.all([accept(), expireRequests.run({ scheduleTime: '' })]);

  expect([early, racing]).toEqual(['job_expired', 'job_expired']);
  expect((await storedApplication(anas)).rejectionReason).toBe('request_expired');
  expect(await contactReader(request)).toBeNull();
});

test('accept against the installer’s deletion: no job is left with a deleted installer', async () => {
  const { ana, request, accept } = await twoApplications();
  const [reply] = await Promise.all([accept(), call(ana, 'deleteAccount')]);

  expect((await storedRequest(request)).status).toBe(reply === 'not refused' ? 'cancelled' : 'open');
  expect(await contactReader(request)).toBeNull();
});
