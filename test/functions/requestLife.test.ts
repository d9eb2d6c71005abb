import { differenceInDays, subDays, subMonths } from 'date-fns';
import { eraseClosedRequests } from '@/functions/src/accounts/personalData/sweeps';
import { expireRequests } from '@/functions/src/lifecycle/clock';
import { contactRef, table } from '@/functions/src/platform/collections';
import { addAcceptedJob, alertTypesOf } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import {
  addApplication,
  addInstaller,
  addRequest,
  addUser,
  clearData,
  inboxOf,
  requestInput,
} from '../support/data';

const PASSED = { windowStart: subDays(new Date(), 2), windowEnd: subDays(new Date(), 1) };

let household;
let installer;

beforeEach(async () => {
  await clearData();
  [household, installer] = await Promise.all([addUser(), addInstaller()]);
});

const read = async (name: string, { id }) => (await table(name).doc(id).get()).data();
const contactOf = async ({ id }) => (await contactRef(id).get()).data();
const attempt = (name: string, { id }) => refusalOf(call(household, name, { requestId: id }));

async function addAssigned(fields = {}) {
  const job = await addAcceptedJob(household, installer);
  await table('requests').doc(job.request.id).set(fields, { merge: true });
  return job;
}

test('cancelling tells the installer once and takes the address back', async () => {
  const { request, application } = await addAssigned();

  expect(await attempt('cancelRequest', request)).toBe('not refused');
  const [cancelled, inbox] = [await read('requests', request), await inboxOf(installer)];
  expect(await attempt('cancelRequest', request)).toBe('not refused');

  expect(cancelled).toMatchObject({ status: 'cancelled', cancelReason: 'by_household' });
  expect([await read('requests', request), await inboxOf(installer)]).toEqual([cancelled, inbox]);
  expect(await read('applications', application)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'request_cancelled',
  });
  expect(await alertTypesOf(installer)).toEqual(['application_accepted', 'request_cancelled']);
  expect((await contactOf(request)).sharedWith).toBeNull();
  expect(await attempt('completeRequest', request)).toBe('request_already_cancelled');
});

test('completing counts one job, and leaves the installer the address for 30 days', async () => {
  const { request, application } = await addAssigned();

  await Promise.all([1, 2].map(() => call(household, 'completeRequest', { requestId: request.id })));

  const { status, closedAt } = await read('requests', request);
  const { sharedWith, sharedUntil } = await contactOf(request);
  expect([status, sharedWith, differenceInDays(sharedUntil, closedAt)]).toEqual([
    'completed',
    installer.id,
    30,
  ]);
  expect((await read('applications', application)).visit.stage).toBe('completed');
  expect((await read('installers', installer)).completedJobs).toBe(1);
  expect(await attempt('cancelRequest', request)).toBe('request_already_completed');
});

test('a job that its installer called off can be completed and reviewed, but is not counted for them', async () => {
  const { request, application } = await addAssigned();
  await call(installer, 'reportCannotCome', { applicationId: application.id });

  await call(household, 'completeRequest', { requestId: request.id });
  await call(household, 'createReview', { requestId: request.id, stars: 1, text: 'Never came.' });

  expect((await read('requests', request)).status).toBe('completed');
  expect((await read('applications', application)).visit.stage).toBe('called_off');
  expect(await read('installers', installer)).toMatchObject({ completedJobs: 0, ratingCount: 1 });
  expect((await contactOf(request)).sharedWith).toBeNull();
});

test('of cancelling and completing at the same moment, only one happens', async () => {
  const { request } = await addAssigned();

  const reasons = await Promise.all(
    ['cancelRequest', 'completeRequest'].map((name) => attempt(name, request)),
  );

  const { status } = await read('requests', request);
  expect(reasons.sort()).toEqual(['not refused', `request_already_${status}`]);
  expect((await read('installers', installer)).completedJobs).toBe(status === 'completed' ? 1 : 0);
});

test('an open request cannot be completed, nor a lapsed one cancelled', async () => {
  expect(await attempt('completeRequest', await addRequest(household))).toBe('request_without_installer');
  expect(await attempt('cancelRequest', await addRequest(household, PASSED))).toBe('request_already_expired');
});

test('a replacement cancels the old request only if it is posted, and skips the installer who cannot come', async () => {
  const { request, application } = await addAssigned();
  await call(installer, 'reportCannotCome', { applicationId: application.id });
  const other = await addInstaller();
  const input = requestInput({ replacesId: request.id });

  expect(await refusalOf(call(household, 'postRequest', { ...input, photoKeys: ['unknown'] }))).not.toBe(
    'not refused',
  );
  expect((await read('requests', request)).status).toBe('assigned');

  expect(await call(household, 'postRequest', input)).toEqual({ notified: 1 });
  expect((await read('requests', request)).status).toBe('cancelled');
  expect(await alertTypesOf(other)).toEqual(['new_request']);
  expect(await alertTypesOf(installer)).not.toContain('new_request');
});

test('the schedule stores expiry past one page, rejects what was pending and alerts once', async () => {
  const lapsed = await Promise.all(Array.from({ length: 51 }, () => addRequest(household, PASSED)));
  const pending = await addApplication(installer, lapsed[0]);
  const withdrawn = await addApplication(installer, lapsed[1], { status: 'withdrawn' });
  const untouched = [
    await addRequest(household),
    await addRequest(household, { ...PASSED, status: 'assigned' }),
  ];

  await expireRequests.run({});
  const inbox = await inboxOf(household);
  await expireRequests.run({});

  expect(inbox.map(({ type }) => type)).toEqual(Array(51).fill('request_expired'));
  expect(await inboxOf(household)).toEqual(inbox);
  expect(await read('requests', lapsed[0])).toMatchObject({ status: 'expired', closedAt: PASSED.windowEnd });
  expect(await read('applications', pending)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'request_expired',
  });
  expect(await read('applications', withdrawn)).toEqual(withdrawn);
  expect(await Promise.all(untouched.map((request) => read('requests', request)))).toEqual(untouched);
});

test('the address and photos are erased 12 months after a request closes', async () => {
  const yearAgo = subMonths(new Date(), 12);
  const closed = (closedAt: Date) =>
    addRequest(household, { status: 'completed', photoKeys: ['photo'], closedAt });
  const [old, recent] = [await closed(subDays(yearAgo, 2)), await closed(subDays(yearAgo, -2))];
  const stillAssigned = await addRequest(household, { status: 'assigned', createdAt: subDays(yearAgo, 9) });

  await eraseClosedRequests.run({});

  expect(await contactOf(old)).toBeUndefined();
  expect(await read('requests', old)).toMatchObject({
    title: old.title,
    photoKeys: [],
    erasedAt: expect.any(Date),
  });
  for (const kept of [recent, stillAssigned]) {
    expect(await read('requests', kept)).toEqual(kept);
    expect(await contactOf(kept)).toBeDefined();
  }
});
