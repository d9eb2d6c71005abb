import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { omit, range } from 'es-toolkit';
import { photoFor } from '@/adapters/media/server/access';
import { sweep } from '@/adapters/media/server/sweep';
import { daysFromNow } from '@/dev/sampleDocuments';
import { clearData } from '@/dev/stack/clearData';
import { checksOf, withCheck } from '@/domain/homes/checks';
import { forCheck, onlyFor } from '@/domain/homes/fillings';
import { answerTo } from '@/domain/lifecycle/view';
import { atHome, blankDraft, draftToWiden, inputOf } from '@/domain/requests/draft';
import { agreedWindow } from '@/domain/requests/window';
import { eraseClosedRequests } from '@/functions/src/accounts/personalData/sweeps';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { remindOfChecks } from '@/functions/src/homes/remindOfChecks';
import { storeHome } from '@/functions/src/lifecycle/storeHome';
import { contactRef, table } from '@/functions/src/platform/collections';
import { applicationIdOf } from '@/functions/src/platform/ids';
import { logCounts } from '@/functions/src/platform/log';
import { Work } from '@/functions/src/platform/work';
import { suggestInstallers } from '@/functions/src/requests/suggestInstallers';
import { translatorFor } from '@/locales';
import { shiftDay, shiftMonths } from '@/utils/romanianTime';
import {
  ageJob,
  alertKindsOf,
  contactReader,
  storedApplication,
  storedRequest,
} from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addUser, inboxOf, requestInput } from '../support/data';
import { addHome, addHomeDueForCheck, bookOf, finishJob, storedHome, today } from '../support/homes';
import { addCast, jobIn } from '../support/jobStates';
import { addUpload, storedKeysOf } from '../support/pictures';
import { newEmail, proofOf } from '../support/signIn';
import { collectionsHolding } from '../support/storedText';

jest.mock('@/functions/src/platform/log');

const MOTHER = { name: 'Elena', phone: '0744 111 333' };
const contactOf = async ({ id }) => (await contactRef(id).get()).data();
const dueOn = async (home) => checksOf(await storedHome(home))[0].dueOn;
const remind = () => remindOfChecks.run({});
const fieldsRefused = (attempt) =>
  attempt.then(
    () => [],
    ({ details }) => Object.keys(details.fields),
  );

let household, installer, rival;

beforeEach(async () => {
  await clearData();
  ({ household, installer, rival } = await addCast());
});

async function post(fields = {}) {
  const request = requestInput(fields);
  return { ...request, ...(await call(household, 'postRequest', request)) };
}

const askAlone = (fields = {}) => post({ targetInstallerId: installer.id, onlyTarget: true, ...fields });
const answer = ({ id, windowStart }, given: string, by = installer) =>
  call(by, 'answerRequest', { requestId: id, answer: given, at: windowStart });

describe('a home', () => {
  test('a check of 23 months ago draws one reminder, books its installer alone, and moves on completion', async () => {
    const home = await addHomeDueForCheck(household, installer);
    await Promise.all([remind(), remind()]);
    await remind();
    const [check] = checksOf(await storedHome(home));
    expect(await inboxOf(household)).toMatchObject([
      { kind: 'check_due', targetId: check.id, about: { title: 'Home', installerIds: [installer.id] } },
    ]);

    const now = new Date();
    const draft = {
      ...blankDraft(randomUUID(), atHome(check.home), now),
      ...forCheck(check, translatorFor('en'), now),
      ...onlyFor(check.installerId),
    };
    await finishJob(household, installer, inputOf(draft), { proposedAt: daysFromNow(1, '10:00') });
    expect(await inboxOf(rival)).toEqual([]);
    expect(await dueOn(home)).toBe(shiftMonths(today(), 24));
    expect((await storedHome(home)).remindOn).toBe(shiftDay(shiftMonths(today(), 24), -45));
    expect(await bookOf(home)).toHaveLength(2);
  });

  test('a booked check is not announced, unless its request comes to nothing', async () => {
    const home = await addHomeDueForCheck(household, installer);
    const { id } = await post({ homeId: home.id, service: 'boilerCheck' });
    await remind();
    expect(await alertKindsOf(household)).toEqual([]);
    await call(household, 'cancelRequest', { requestId: id });
    await remind();
    expect(await alertKindsOf(household)).toEqual(['check_due']);
  });

  test('the reminders read only the homes with something due', async () => {
    const due = await storedHome(await addHomeDueForCheck(household, installer));
    const far = withCheck(due, due.appliances[0].id, 'boilerCheck', { doneOn: today() });
    await Work.run(async (work) =>
      range(200).forEach((index) =>
        storeHome(work, { ...(index % 2 ? far : { ...due, appliances: [] }), id: `h${index}` }),
      ),
    );
    await remind();
    await remind();
    expect(
      jest
        .mocked(logCounts)
        .mock.calls.filter(([name]) => name === 'remindOfChecks')
        .slice(-2)
        .map(([, counts]) => counts),
    ).toEqual([{ handled: 1 }, { handled: 0 }]);
  });

  test('a job joins the book with its warranty, keeps one cost, and outlasts its request’s erasure', async () => {
    const home = await addHome(household);
    const plate = await addUpload(household);
    const applianceId = await home.addAppliance({
      make: ' Ariston ',
      model: 'call 0744123456',
      year: ' 2021 ',
      photoKey: plate,
    });
    const fields = { homeId: home.id, applianceId, service: 'boiler', photoKeys: [plate] };
    const job = await finishJob(household, installer, fields, {
      estimate: '200',
      conditions: { warrantyMonths: 24 },
    });
    expect((await storedRequest(job)).appliance).toMatchObject({
      make: 'Ariston',
      year: 2021,
      model: expect.not.stringContaining('0744'),
    });

    await call(household, 'recordPayment', { requestId: job.id, lei: 230 });
    const warrantyUntil = shiftMonths(today(), 24);
    expect(await bookOf(home)).toMatchObject([
      { applianceId, lei: 230, warrantyUntil, installerName: 'Ioan Mureșan' },
    ]);
    const photoKey = await addUpload(household);
    await home.change('edit_entry', { id: job.id, lei: '250,50 lei', warrantyUntil, photoKey });
    expect((await storedApplication({ id: applicationIdOf(job.id, installer.id) })).paid.lei).toBe(250.5);
    expect(await photoFor(installer, photoKey, 'full')).toBeUndefined();

    await ageJob(job, 24 * 400);
    await eraseClosedRequests.run({});
    await sweep.run({});
    expect(await contactOf(job)).toBeUndefined();
    expect(await bookOf(home)).toMatchObject([{ lei: 250.5, photoKey }]);
    expect(await dueOn(home)).toBeNull();
    expect(await storedKeysOf(household)).toHaveLength(2);

    await home.change('remove_home');
    await sweep.run({});
    expect([await bookOf(home), await storedKeysOf(household)]).toEqual([[], []]);
  });

  test.each(['completed-by-itself', 'completed-no-show-replaced', 'cancelled'] as const)(
    'a check that is %s moves no date',
    async (state) => {
      const home = await addHome(household);
      await home.addAppliance();
      await jobIn(state, { household, installer, rival }, { homeId: home.id, service: 'boilerCheck' });
      expect([await dueOn(home), await bookOf(home)]).toEqual([null, []]);
    },
  );

  test('completion keeps a certificate entered that day, replaces an old one, and counts a revision as a check', async () => {
    const home = await addHome(household);
    const id = await home.addAppliance({ kind: 'gasInstallation' });
    await home.change('date_check', { id, check: 'gasCheck', certifiedUntil: shiftDay(today(), 20) });
    await home.change('date_check', { id, check: 'gasRevision', certifiedUntil: shiftMonths(today(), 60) });
    await finishJob(household, installer, { homeId: home.id, service: 'gasCheck', check: 'gasRevision' });
    expect(checksOf(await storedHome(home)).map((check) => check.dueOn)).toEqual(
      [24, 60].map((months) => shiftMonths(today(), months)),
    );
  });

  test('a check of a wood boiler invents no gas boiler, and a removed request leaves the book no title', async () => {
    const home = await addHome(household);
    const applianceId = await home.addAppliance({ kind: 'woodBoiler' });
    const { id } = await finishJob(household, installer, {
      homeId: home.id,
      applianceId,
      service: 'boilerCheck',
    });
    await call(await addUser({ moderator: true }), 'moderate', {
      id: randomUUID(),
      target: { kind: 'request', id },
      action: 'remove',
      reason: 'Insults.',
    });
    expect((await storedHome(home)).appliances).toHaveLength(1);
    expect(await bookOf(home)).toMatchObject([{ applianceId, title: '' }]);
  });

  test('bad input names its field and changes nothing', async () => {
    const home = await addHome(household);
    const id = await home.addAppliance();
    const date = (dates) => home.change('date_check', { id, check: 'boilerCheck', ...dates });
    await date({ doneOn: '2024-02-29' });
    const before = await storedHome(home);
    expect(
      [
        await fieldsRefused(date({ doneOn: shiftDay(today(), 1) })),
        await fieldsRefused(date({ doneOn: '2025-02-29' })),
        await fieldsRefused(date({ doneOn: '2025-02-01', certifiedUntil: '2025-01-01' })),
        await fieldsRefused(home.addAppliance({ year: '21' })),
        await fieldsRefused(home.save({ label: ' ', opener: { ...MOTHER, phone: '+393331234567' } })),
        await fieldsRefused(home.change('toString')),
      ].map((fields) => fields.sort().join()),
    ).toEqual(['doneOn', 'doneOn', 'certifiedUntil', 'year', 'label,opener.phone', 'action']);
    expect(await refusalOf(date({ check: 'cleaning' }))).toBe('not_found');
    expect([await storedHome(home), await dueOn(home)]).toEqual([before, '2026-02-28']);
  });

  test('a 51st home is refused, even in a race, and the 50 can still be edited', async () => {
    const first = await addHome(household);
    const stored = await storedHome(first);
    await Work.run(async (work) =>
      range(48).forEach((index) => storeHome(work, { ...stored, id: `h${index}` })),
    );
    const answers = await Promise.all([1, 2].map(() => refusalOf(addHome(household))));
    expect(answers.sort()).toEqual(['not refused', 'too_many_homes']);
    await first.save({ label: 'Renamed' });
    expect((await storedHome(first)).label).toBe('Renamed');
  });

  test('another household can neither change it nor post for it', async () => {
    const { id } = await addHome(await addUser(), { opener: MOTHER });
    expect([await refusalOf(addHome(household, { id })), await refusalOf(post({ homeId: id }))]).toEqual([
      'not_found',
      'not_found',
    ]);
  });

  test('a request carries on when its home is deleted, and a draft for that home is still posted', async () => {
    const home = await addHome(household, { opener: MOTHER });
    const job = await jobIn('scheduled', { household, installer, rival }, { homeId: home.id });
    const before = await contactOf(job);
    await home.change('remove_home');
    await home.change('remove_home');
    expect(await contactOf(job)).toEqual(before);
    await job.complete();
    expect([await storedHome(home), await bookOf(home)]).toEqual([undefined, []]);
    expect((await storedRequest(await post({ homeId: home.id }))).homeId).toBeNull();
  });

  test('export and deletion cover it, and its book forgets an installer who leaves', async () => {
    const home = await addHomeDueForCheck(household, installer, { label: 'Garsoniera', opener: MOTHER });
    const photoKey = await addUpload(household);
    await post({ homeId: home.id, applianceId: await home.addAppliance({ make: 'Viessmann', photoKey }) });
    await remind();
    const exported = await call(household, 'exportMyData');
    expect(JSON.parse(exported.json)).toMatchObject({
      homes: [{ label: 'Garsoniera' }],
      serviceBook: [{ title: 'Verificare VTP' }],
    });
    expect(exported.photoKeys).toEqual([photoKey]);

    await call(installer, 'deleteAccount');
    expect(await bookOf(home)).toMatchObject([{ installerName: '' }]);
    await call(household, 'deleteAccount');
    expect(
      await collectionsHolding(home.id, photoKey, 'Garsoniera', 'Elena', 'Viessmann', 'Verificare VTP'),
    ).toEqual([]);
  });
});

describe('whoever opens the door', () => {
  test('is whom the installer calls, as the home has it now', async () => {
    const home = await addHome(household, { opener: MOTHER });
    const request = await post({ homeId: home.id });
    await call(household, 'updateAccount', { displayName: 'Maria Pop', phone: '0722000999' });
    await refreshCopies('users', household.id);
    await call(household, 'editRequest', requestInput({ id: request.id, title: 'No hot water' }));
    expect(await contactOf(request)).toMatchObject({ phone: '+40744111333', openerName: 'Elena' });
    await home.save({ opener: null });
    expect(await contactOf(request)).toMatchObject({ phone: '+40722000999', openerName: null });
  });

  test('a household’s own number may be foreign, but no request’s', async () => {
    const earlier = await post();
    const abroad = { displayName: 'Maria Pop', phone: '0039 333 123 4567' };
    await call(household, 'updateAccount', abroad);
    await refreshCopies('users', household.id);
    expect((await table('users').doc(household.id).get()).data().phone).toBe('+393331234567');
    await call(household, 'editRequest', requestInput({ id: earlier.id, title: 'No hot water' }));
    expect((await contactOf(earlier)).phone).toBe(household.phone);
    expect(await refusalOf(post())).toBe('opener_needed');
    expect((await contactOf(await post({ opener: MOTHER }))).phone).toBe('+40744111333');
    expect(await fieldsRefused(call(installer, 'updateAccount', abroad))).toEqual(['phone']);

    const signUp = async (role) =>
      fieldsRefused(
        call(null, 'verifyCode', {
          ...(await proofOf(newEmail())),
          signUp: { ...abroad, role, acceptsTerms: true },
        }),
      );
    expect([await signUp('household'), await signUp('installer')]).toEqual([[], ['signUp.phone']]);
  });
});

describe('a request for one installer', () => {
  test('reaches nobody else by any way', async () => {
    const photoKey = await addUpload(household);
    const request = await askAlone({ photoKeys: [photoKey] });
    const requestId = request.id;
    await call(household, 'editRequest', { ...omit(request, ['onlyTarget']), title: 'No hot water' });
    await call(rival, 'saveProfile', { ...rival.profile, radiusKm: 50 });
    expect([request.notified, await inboxOf(rival), await photoFor(rival, photoKey, 'full')]).toEqual([
      1,
      [],
      undefined,
    ]);
    expect((await call(rival, 'listJobs')).json).toBe('[]');
    expect([
      await refusalOf(call(rival, 'applyToRequest', { requestId, proposedAt: request.windowStart })),
      await refusalOf(
        call(rival, 'sendMessage', { id: randomUUID(), requestId, installerId: rival.id, text: 'Hello' }),
      ),
      await refusalOf(
        call(rival, 'reportContent', { target: { kind: 'request', id: requestId }, reason: 'spam' }),
      ),
      await refusalOf(answer(request, 'decline', rival)),
    ]).toEqual(['job_unavailable', 'job_unavailable', 'not_found', 'not_found']);
    expect(await photoFor(installer, photoKey, 'full')).toBeDefined();
  });

  test('is refused when it names nobody, or someone who cannot be told', async () => {
    expect(await fieldsRefused(post({ onlyTarget: true }))).toEqual(['onlyTarget']);
    await call(installer, 'blockPerson', { userId: household.id });
    expect(await refusalOf(askAlone())).toBe('installer_unavailable');
  });

  test('once declined goes to the others, and not back to whoever said no', async () => {
    const request = await askAlone();
    await answer(request, 'decline');
    await answer(request, 'decline');
    await ageJob(request, 11);
    await suggestInstallers.run({});
    expect(await alertKindsOf(household)).toEqual(['request_declined']);
    const whole = { request: await storedRequest(request), contact: await contactOf(request) };
    expect(answerTo(whole.request, new Date())).toBe('declined');

    await call(household, 'editRequest', inputOf(draftToWiden(whole, new Date())));
    expect([await alertKindsOf(rival), await alertKindsOf(installer)]).toEqual([
      ['new_request'],
      ['new_request'],
    ]);
    const apply = (by) =>
      refusalOf(call(by, 'applyToRequest', { requestId: request.id, proposedAt: whole.request.windowEnd }));
    expect([await apply(installer), await apply(rival)]).toEqual(['job_declined', 'not refused']);
  });

  test('brings no news of a refusal across a block', async () => {
    const request = await askAlone();
    await call(household, 'blockPerson', { userId: installer.id });
    expect(await refusalOf(answer(request, 'decline'))).toBe('job_unavailable');

    await ageJob(request, ({ request: { nudgeAt } }) => (nudgeAt - Date.now()) / 3_600_000 + 0.1);
    await suggestInstallers.run({});
    expect(await alertKindsOf(household)).toEqual(['request_unanswered']);
  });

  test('can still go to the others once its installer has named a price', async () => {
    const request = await askAlone();
    await call(installer, 'applyToRequest', { requestId: request.id, proposedAt: request.windowStart });
    const whole = { request: await storedRequest(request), contact: await contactOf(request) };
    const widened = inputOf(draftToWiden(whole, new Date()));
    expect(await refusalOf(call(household, 'editRequest', { ...widened, title: 'Other work' }))).toBe(
      'request_has_applications',
    );
    expect(await call(household, 'editRequest', widened)).toEqual({ notified: 2 });
  });

  test('after a day’s silence its household is told, once', async () => {
    const request = await askAlone({ windowEnd: daysFromNow(7, '12:00') });
    const toldAfter = async (hours) => {
      await ageJob(request, hours);
      await suggestInstallers.run({});
      return [answerTo(await storedRequest(request), new Date()), ...(await alertKindsOf(household))];
    };
    expect([await toldAfter(23), await toldAfter(1), await toldAfter(24)]).toEqual([
      ['awaited'],
      ['silence', 'request_unanswered'],
      ['silence', 'request_unanswered'],
    ]);
  });
});

describe('a visit agreed by phone', () => {
  const agree = (at = daysFromNow(1, '10:00')) =>
    askAlone({ agreed: 'call', ...agreedWindow(at, new Date()) });

  test('is confirmed in one call, at the time that the installer saw', async () => {
    const request = await agree();
    expect(await contactReader(request)).toBeNull();
    expect(await refusalOf(answer({ ...request, windowStart: daysFromNow(1, '11:00') }, 'confirm'))).toBe(
      'job_time_changed',
    );
    await Promise.all([answer(request, 'confirm'), answer(request, 'confirm')]);
    const application = await storedApplication({ id: applicationIdOf(request.id, installer.id) });
    expect([application.visit.at, await contactReader(request)]).toEqual([request.windowStart, installer.id]);
    expect([await alertKindsOf(household), await alertKindsOf(installer)]).toEqual([
      ['visit_confirmed'],
      ['new_request'],
    ]);
  });

  test('an installer cannot take a job that the household did not call agreed', async () => {
    const requests = [await askAlone(), await post({ targetInstallerId: installer.id, agreed: 'call' })];
    for (const request of requests)
      expect(await refusalOf(answer(request, 'confirm'))).toBe('job_needs_application');
  });

  test('its review says so, and the third still waits for a moderator', async () => {
    const reviews = [];
    for (const hours of [3, 2, 1]) {
      const request = await agree(subHours(new Date(), hours));
      await answer(request, 'confirm');
      await call(household, 'completeRequest', { requestId: request.id });
      const { reviewId } = await call(household, 'createReview', { requestId: request.id, stars: 5 });
      reviews.push((await table('reviews').doc(reviewId).get()).data());
    }
    expect(reviews).toMatchObject([false, false, true].map((hidden) => ({ hidden, wasAgreed: true })));
  });
});
