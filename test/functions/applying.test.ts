import { daysFromNow, sampleApplication } from '@/dev/sampleDocuments';
import { wallClock } from '@/utils/romanianTime';
import type { ServiceRequest } from '@/types/request';
import { alertTypesOf, storedApplication, storedRequest } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addInstaller, addRequest, addUser, kmNorth } from '../support/data';

const HOUR = 3_600_000;
const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR);
const dayFromNow = (days: number) => wallClock(daysFromNow(days, '12:00')).day;

const offer = (request: ServiceRequest, fields = {}) => ({
  requestId: request.id,
  message: 'I have the part.',
  proposedAt: request.windowStart,
  ...fields,
});

async function scene(requestFields = {}, profileFields = {}) {
  const [household, installer] = await Promise.all([addUser(), addInstaller(profileFields)]);
  const request = await addRequest(household, requestFields);
  const apply = (fields = {}) => call(installer, 'applyToRequest', offer(request, fields));
  const edit = (fields = {}) => call(installer, 'editApplication', offer(request, fields));
  return { household, installer, request, apply, edit };
}

const problemsOf = (attempt: Promise<unknown>) => attempt.catch((error) => error.details.fields);

test('an application is stored once and alerts once, however often it is sent', async () => {
  const { household, installer, request, apply } = await scene();
  const estimate = { kind: 'amount', minLei: 150.5, maxLei: 1200 } as const;

  const replies = [
    ...(await Promise.all([apply({ estimate }), apply({ estimate })])),
    await apply({ estimate }),
  ];

  const expected = sampleApplication(installer.profile, request, { message: 'I have the part.', estimate });
  expect(replies).toEqual(Array(3).fill({ applicationId: expected.id }));
  expect(await storedApplication(expected)).toEqual({
    conditions: {},
    ...expected,
    createdAt: expect.any(Date),
    history: [{ ...expected.history[0], at: expect.any(Date) }],
  });
  expect((await storedRequest(request)).applicationCount).toBe(1);
  expect(await alertTypesOf(household)).toEqual(['new_application']);
  expect(await refusalOf(apply({ message: 'A second offer.' }))).toBe('already_applied');
});

test('installers who apply at the same moment are each counted and announced', async () => {
  const { household, request, apply } = await scene();
  const other = await addInstaller();
  await Promise.all([apply(), call(other, 'applyToRequest', offer(request))]);

  expect((await storedRequest(request)).applicationCount).toBe(2);
  expect(await alertTypesOf(household)).toEqual(['new_application', 'new_application']);
});

test('fault: in a window of 00:30–02:30 Romanian time, 01:00 is accepted and 02:31 refused', async () => {
  const window = { windowStart: daysFromNow(2, '00:30'), windowEnd: daysFromNow(2, '02:30') };
  const { apply, edit } = await scene(window);
  const after = (minutes: number) => ({
    proposedAt: new Date(window.windowStart.getTime() + minutes * 60_000),
  });
  const outside = { proposedAt: expect.stringContaining('outsideWindow') };

  expect(await problemsOf(apply(after(121)))).toEqual(outside);
  expect(await refusalOf(apply(after(30)))).toBe('not refused');
  expect(await refusalOf(edit(after(120)))).toBe('not refused');
  expect(await problemsOf(edit(after(-1)))).toEqual(outside);
});

test('bad input is refused with its cause beside its field', async () => {
  const { household, apply } = await scene({ windowStart: hoursFromNow(-2), windowEnd: hoursFromNow(2) });

  expect(await problemsOf(apply())).toEqual({ proposedAt: expect.stringContaining('timePassed') });
  expect(
    await problemsOf(apply({ message: 'a'.repeat(501), proposedAt: 'soon', estimate: '50 euro' })),
  ).toEqual({
    message: expect.stringContaining('tooLong'),
    proposedAt: expect.stringContaining('invalid'),
    estimate: expect.stringContaining('currency'),
  });
  expect(await alertTypesOf(household)).toEqual([]);
});

test.each([
  ['job_expired', { windowStart: hoursFromNow(-3), windowEnd: hoursFromNow(-1) }, {}],
  ['job_assigned', { status: 'assigned' }, {}],
  ['job_cancelled', { status: 'cancelled' }, {}],
  ['job_out_of_reach', { category: 'water' }, {}],
  ['job_out_of_reach', kmNorth(12), { radiusKm: 10 }],
  ['applicant_hidden', {}, { hidden: true }],
  ['applicant_inactive', {}, { inactiveFrom: dayFromNow(-1), inactiveUntil: dayFromNow(2) }],
])('applying is refused as %s', async (reason, requestFields, profileFields) => {
  const { apply } = await scene(requestFields, profileFields);
  expect(await refusalOf(apply())).toBe(reason);
});

test('applying needs a profile and an existing request', async () => {
  const { request, apply } = await scene();
  const newcomer = await addUser({ role: 'installer' });
  expect(await refusalOf(call(newcomer, 'applyToRequest', offer(request)))).toBe('applicant_has_no_profile');
  expect(await refusalOf(apply({ requestId: 'missing' }))).toBe('not_found');
});

test('an installer who was asked for may apply outside their radius and categories', async () => {
  const [household, installer] = await Promise.all([addUser(), addInstaller()]);
  const request = await addRequest(household, {
    ...kmNorth(60),
    category: 'water',
    targetInstallerId: installer.id,
  });
  expect(await refusalOf(call(installer, 'applyToRequest', offer(request)))).toBe('not refused');
});

test('a block stops applying and editing, whichever side made it', async () => {
  const blocked = await scene();
  await call(blocked.household, 'blockPerson', { userId: blocked.installer.id });
  expect(await refusalOf(blocked.apply())).toBe('job_unavailable');

  const blocking = await scene();
  const { applicationId: id } = await blocking.apply();
  await call(blocking.installer, 'blockPerson', { userId: blocking.household.id });
  expect(await refusalOf(blocking.edit({ message: 'Changed.' }))).not.toBe('not refused');
  expect((await storedApplication({ id })).message).toBe('I have the part.');
});

test('a pending application can be edited and withdrawn, but not sent again', async () => {
  const { household, installer, apply, edit } = await scene();
  const { applicationId } = await apply();
  const change = { message: 'I need to see it first.', estimate: { kind: 'after_inspection' } };

  await edit(change);
  await call(installer, 'withdrawApplication', { applicationId });
  await call(installer, 'withdrawApplication', { applicationId });

  expect(await storedApplication({ id: applicationId })).toMatchObject({ ...change, status: 'withdrawn' });
  expect(await refusalOf(apply(change))).toBe('already_applied');
  expect(await refusalOf(edit(change))).toBe('application_withdrawn');
  expect(await alertTypesOf(household)).toEqual([
    'application_changed',
    'application_withdrawn',
    'new_application',
  ]);
});
