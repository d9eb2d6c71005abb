import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { daysFromNow } from '@/dev/sampleDocuments';
import { clearData } from '@/dev/stack/clearData';
import { timeProblemOf } from '@/domain/lifecycle/applicationRules';
import { weekAwayFrom } from '@/domain/profiles/availability';
import { refreshCopies } from '@/functions/src/copies/copiedFacts';
import { refreshHouseholdCopies, refreshInstallerCopies } from '@/functions/src/copies/triggers';
import { contactRef, table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { wallClock } from '@/utils/romanianTime';
import {
  ageJob,
  alertKindsOf,
  contactReader,
  runSchedules,
  storedApplication,
  storedRequest,
} from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { conversationOf } from '../support/conversations';
import { addInstaller, addUser, kmNorth, requestInput } from '../support/data';
import { addCast, jobIn, type Cast } from '../support/jobStates';
import { addVisits } from '../support/longLists';
import { collectionsHolding } from '../support/storedText';

let cast: Cast;

beforeEach(async () => {
  await clearData();
  cast = await addCast();
});

const visitOf = async (job) => (await storedApplication(job.application)).visit;
const change = (by, { id }, action: string, more = {}) =>
  refusalOf(call(by, 'changeVisit', { requestId: id, action, ...more }));
const completedJobs = async () =>
  (await table('installers').doc(cast.installer.id).get()).data().completedJobs;

/** The kinds of alert that each side has had since this was last asked. */
async function news() {
  const kinds = await Promise.all([cast.household, cast.installer].map(alertKindsOf));
  await firestore.recursiveDelete(table('notifications'));
  return { household: kinds[0], installer: kinds[1] };
}

async function quietJobIn(state: Parameters<typeof jobIn>[0]) {
  const job = await jobIn(state, cast);
  await news();
  return job;
}

async function moderate(action: string, kind: string, { id }) {
  const decision = { id: randomUUID(), action, target: { kind, id }, reason: 'Against the terms.' };
  await call(await addUser({ moderator: true }), 'moderate', decision);
}

async function newsAfter(job, hours: number) {
  await ageJob(job, hours);
  await runSchedules();
  return news();
}

/** As a retry after a lost reply does. */
const twice = async (send: () => Promise<unknown>) => [await send(), await send()];
const BOTH_PASS = ['not refused', 'not refused'];

const NONE = { household: [], installer: [] };
const toBoth = (kind: string) => ({ household: [kind], installer: [kind] });

describe('moving a visit', () => {
  test('the old time stands until the other side confirms, and retries change nothing', async () => {
    const { household, installer } = cast;
    const job = await quietJobIn('scheduled');
    const at = daysFromNow(40, '15:00');

    expect(await twice(() => change(household, job, 'propose', { at }))).toEqual(BOTH_PASS);
    expect(await visitOf(job)).toMatchObject({
      at: daysFromNow(1, '10:00'),
      proposal: { at, by: 'household' },
    });
    expect(await change(household, job, 'confirm', { at })).toBe('no_proposal');
    expect(await change(installer, job, 'confirm', { at: daysFromNow(2, '15:00') })).toBe('proposal_changed');
    expect(await twice(() => change(installer, job, 'confirm', { at }))).toEqual(BOTH_PASS);

    expect(await visitOf(job)).toMatchObject({ at, proposal: null });
    expect((await contactRef(job.id).get()).data().sharedUntil).toEqual(addHours(at, 14 * 24));
    expect(await news()).toEqual({ household: ['time_confirmed'], installer: ['time_proposed'] });
  });

  test('a declined time leaves the visit as it was', async () => {
    const job = await quietJobIn('scheduled-proposed');
    await twice(() => job.decline(cast.installer));
    expect(await visitOf(job)).toMatchObject({ at: daysFromNow(1, '10:00'), proposal: null });
    expect(await news()).toEqual({ ...NONE, household: ['time_declined'] });
  });

  test.each([
    ['propose', {}, 'at'],
    ['propose', { at: daysFromNow(-1, '10:00') }, 'at'],
    ['propose', { at: daysFromNow(62, '10:00') }, 'at'],
    ['propose', { at: '2027-02-30T10:00:00Z' }, 'at'],
    ['confirm', { at: 'tomorrow' }, 'at'],
    ['on_my_way', {}, 'minutes'],
    ['on_my_way', { minutes: 0 }, 'minutes'],
    ['on_my_way', { minutes: 10_000 }, 'minutes'],
    ['teleport', {}, 'action'],
  ])('%s with %j is refused beside its field', async (action, more, field) => {
    const attempt = call(cast.installer, 'changeVisit', { requestId: 'any', action, ...more });
    await expect(attempt).rejects.toMatchObject({ details: { fields: { [field]: expect.any(String) } } });
  });
});

describe('one hour, two households', () => {
  const secondJob = async (state: Parameters<typeof jobIn>[0]) =>
    jobIn(state, { ...cast, household: await addUser() });

  test('fault: after the first accepts, the other application’s time is taken, and accepting it agrees none', async () => {
    const [second, first] = [await secondJob('applied'), await quietJobIn('applied')];
    await first.accept();
    expect((await storedApplication(second.application)).timeTaken).toBe(true);
    await second.accept();

    expect([(await visitOf(first)).at, (await visitOf(second)).at]).toEqual([daysFromNow(1, '10:00'), null]);
    expect((await news()).installer).toEqual([
      'accepted_without_time',
      'application_accepted',
      'new_time_needed',
    ]);
  });

  test('accepted at the same moment, only one gets the time', async () => {
    const jobs = [await secondJob('applied'), await jobIn('applied', cast)];
    await Promise.all(jobs.map((job) => job.accept()));
    expect((await Promise.all(jobs.map(visitOf))).filter(({ at }) => at)).toHaveLength(1);
  });

  test('the installer may choose the overlap, by offering the time again', async () => {
    const second = await secondJob('applied');
    await jobIn('scheduled', cast);
    await second.revise();
    await second.accept();
    expect((await visitOf(second)).at).toEqual(daysFromNow(1, '10:00'));
  });

  test('a screen that knew nothing of the visit cannot choose the overlap', async () => {
    const [applied, open] = [await secondJob('applied'), await secondJob('open')];
    await jobIn('scheduled', cast);
    const unaware = (name: string, { id }) =>
      refusalOf(
        call(cast.installer, name, { requestId: id, proposedAt: daysFromNow(1, '10:00'), onlyIfFree: true }),
      );
    expect([await unaware('editApplication', applied), await unaware('applyToRequest', open)]).toEqual([
      'time_just_taken',
      'time_just_taken',
    ]);
  });

  test('the time is free again once the visit that took it is off', async () => {
    const second = await secondJob('applied');
    await jobIn('cancelled', cast);
    expect((await storedApplication(second.application)).timeTaken).toBe(false);
  });

  test('a time that the installer has proposed for another visit is dropped', async () => {
    const second = await secondJob('unscheduled');
    await change(cast.installer, second, 'propose', { at: daysFromNow(1, '11:00') });
    await jobIn('scheduled', cast);
    expect(await visitOf(second)).toMatchObject({ at: null, proposal: null });
  });
});

test('fault: a time that falls in a later pause is not agreed, and both sides are warned', async () => {
  const { installer } = cast;
  const job = await quietJobIn('applied');
  await call(installer, 'saveProfile', { ...installer.profile, ...weekAwayFrom(wallClock(new Date()).day) });
  expect((await news()).installer).toEqual(['new_time_needed']);
  await refreshCopies('installers', installer.id);
  expect(timeProblemOf(await storedApplication(job.application), new Date())).toBe('paused');

  await job.accept();
  expect([(await visitOf(job)).at, (await news()).installer]).toEqual([null, ['accepted_without_time']]);
});

describe('the clock', () => {
  test('reminds both sides twice, asks the household, warns both, and closes with no completed job', async () => {
    const job = await jobIn('scheduled-proposed', cast);
    await job.confirm(cast.installer);
    await news();
    expect((await visitOf(job)).timer).toEqual({ event: 'remind', at: daysFromNow(2, '18:00') });
    expect(await newsAfter(job, 0)).toEqual(NONE);
    const nextTimer = async () => {
      await table('applications').doc(job.application.id).update({ 'visit.timer.at': new Date() });
      return newsAfter(job, 0);
    };
    const hoursLeft = async (field: string) => ((await visitOf(job))[field] - Date.now()) / 3_600_000;

    expect(await nextTimer()).toEqual(toBoth('visit_reminder'));
    expect(await newsAfter(job, (await hoursLeft('at')) - 1.9)).toEqual(toBoth('visit_reminder'));
    expect(await newsAfter(job, 3.8)).toEqual(NONE);
    expect(await newsAfter(job, 0.2)).toEqual({ ...NONE, household: ['completion_reminder'] });
    expect(await newsAfter(job, 11 * 24)).toEqual(NONE);
    expect(await newsAfter(job, 24)).toEqual(toBoth('closing_soon'));
    expect(await newsAfter(job, (await hoursLeft('closesAt')) - 0.1)).toEqual(NONE);
    expect(await newsAfter(job, 0.2)).toEqual(toBoth('request_closed'));

    expect([(await storedRequest(job)).status, await contactReader(job), await completedJobs()]).toEqual([
      'completed',
      null,
      0,
    ]);
    expect(await refusalOf(job.review())).toBe('not refused');
  });

  test('7 days after "Done" the job is completed and counts', async () => {
    const job = await quietJobIn('scheduled');
    await job.done();
    expect(await newsAfter(job, 4.9 * 24)).toEqual({ ...NONE, household: ['work_done'] });
    expect(await newsAfter(job, 0.2 * 24)).toEqual(toBoth('closing_soon'));
    expect(await newsAfter(job, 2 * 24)).toEqual(toBoth('request_closed'));
    expect([await contactReader(job), await completedJobs()]).toEqual([null, 1]);
  });

  test('a warning that comes late still gives a day', async () => {
    const job = await quietJobIn('done');
    expect(await newsAfter(job, 30 * 24)).toEqual(toBoth('closing_soon'));
    expect(await newsAfter(job, 23)).toEqual(NONE);
    expect(await newsAfter(job, 2)).toEqual(toBoth('request_closed'));
  });

  test('a called-off job that is left alone is cancelled', async () => {
    const job = await quietJobIn('called_off');
    await job.closesByItself();
    expect(await storedRequest(job)).toMatchObject({ status: 'cancelled', cancelReason: 'left_alone' });
    expect(await news()).toEqual({ ...NONE, household: ['closing_soon', 'request_closed'] });
  });
});

describe('finding someone else', () => {
  test.each(['cannot_come', 'no_show'])(
    'fault: after %s, earlier applicants are invited, and that installer never hears of it',
    async (failure) => {
      const { household, installer, rival } = cast;
      const job = await jobIn('applied', cast);
      await job.apply(rival);
      await job.accept();
      await job.timeComes();
      await job[failure]();
      await news();

      const again = requestInput({ replacesId: job.id, targetInstallerId: installer.id });
      await call(household, 'postRequest', again);
      await call(household, 'editRequest', { ...again, title: 'Still no heating' });
      await call(household, 'cancelRequest', { requestId: again.id });
      await call(household, 'postRequest', requestInput({ replacesId: again.id }));

      expect(await alertKindsOf(rival)).toEqual(['invited_again', 'invited_again']);
      expect(await alertKindsOf(installer)).toEqual([]);
      expect(await storedRequest(again)).toMatchObject({ seriesId: job.id, targetInstallerId: null });
    },
  );

  test('an earlier applicant takes a place before 20 who are nearer', async () => {
    const far = await addInstaller(kmNorth(20));
    const job = await jobIn('open', cast);
    await job.apply(far);
    await job.cancel();
    for (let count = 0; count < 18; count += 1) await addInstaller();
    expect(await job.replace()).toEqual({ notified: 20 });
    expect(await alertKindsOf(far)).toContain('invited_again');
  });

  test.each(['called_off', 'no_show'])(
    'after %s, that installer cannot answer the next posting unless it asks only them',
    async (state) => {
      const { installer, rival } = cast;
      const again = async (fields = {}) =>
        jobIn('open', cast, { replacesId: (await jobIn(state, cast)).id, ...fields });
      const next = await again();
      expect([
        await refusalOf(next.apply()),
        await refusalOf(conversationOf(next, installer).say(installer, 'May I try again?')),
        await refusalOf(next.apply(rival)),
      ]).toEqual(['job_seeks_another', 'job_seeks_another', 'not refused']);

      const forgiven = await again({ targetInstallerId: installer.id, onlyTarget: true });
      expect(await refusalOf(forgiven.apply())).toBe('not refused');
    },
  );

  test('a no-show can be reviewed afterwards, earns no job, and is counted for moderators', async () => {
    await jobIn('scheduled', cast);
    const job = await jobIn('scheduled', cast);
    for (const step of ['timeComes', 'no_show', 'replace', 'review']) await job[step]();
    expect((await table('installers').doc(cast.installer.id).get()).data()).toMatchObject({
      completedJobs: 0,
      ratingCount: 1,
    });
    expect(await call(await addUser({ moderator: true }), 'listNoShows')).toEqual([
      { id: cast.installer.id, name: 'Ioan Mureșan', noShows: 1, visits: 2 },
    ]);
  });

  test('calling off after the time dodges no no-show, and one reported by mistake can be taken back', async () => {
    expect(await refusalOf((await jobIn('called_off', cast)).no_show())).toBe('visit_not_ahead');
    const job = await jobIn('due', cast);
    await job.on_my_way();
    expect(await refusalOf(job.no_show())).toBe('visit_not_due');
    await job.cannot_come();
    await job.no_show();
    await call(cast.household, 'completeRequest', { requestId: job.id, cameAfterAll: true });
    expect([(await visitOf(job)).stage, await completedJobs()]).toEqual(['completed', 1]);
  });

  test('a household that may still be waiting for a late installer hears of their suspension', async () => {
    await ageJob(await quietJobIn('due'), 3);
    await moderate('suspend', 'account', cast.installer);
    expect((await news()).household).toEqual(['installer_cannot_come']);
  });

  test('fault: posting an expired request again twice leads to the one already posted', async () => {
    const job = await jobIn('expired', cast);
    const replies = await Promise.all([job.replace(), job.replace()]);
    const { replacedById } = await storedRequest(job);
    expect(replies.flatMap(({ alreadyPostedId }) => alreadyPostedId ?? [])).toEqual([replacedById]);
    expect((await table('requests').get()).size).toBe(2);
  });
});

test('fault: when the only applicant withdraws, the household is told and can edit again', async () => {
  const job = await quietJobIn('applied');
  await job.withdraw();
  expect([(await storedRequest(job)).applicationCount, (await news()).household]).toEqual([
    0,
    ['application_withdrawn'],
  ]);
  await job.edit();
  expect((await storedRequest(job)).title).toBe('No hot water');
});

test.each([
  ['applied', 'revise', { household: ['application_changed'] }],
  ['scheduled', 'complete', { installer: ['completed_early'] }],
  ['scheduled', 'cancel', { installer: ['visit_cancelled'] }],
  ['scheduled', 'on_my_way', { household: ['on_my_way'] }],
  ['due', 'no_show', { installer: ['no_show_reported'] }],
] as const)('fault: when %s, %s tells the other side', async (state, move, told) => {
  const job = await quietJobIn(state);
  await twice(() => job[move]());
  expect(await news()).toEqual({ ...NONE, ...told });
});

test('fault: a reply tells the review’s author', async () => {
  const { reviewId } = await (await quietJobIn('completed')).review();
  await call(cast.installer, 'replyToReview', { reviewId, text: 'Thank you.' });
  expect((await news()).household).toEqual(['review_answered']);
});

test('fault: when the accepted installer deletes their account, the household hears that they cannot come', async () => {
  const job = await quietJobIn('scheduled');
  await call(cast.installer, 'deleteAccount');
  expect([(await news()).household, (await visitOf(job)).stage]).toEqual([
    ['installer_cannot_come'],
    'called_off',
  ]);
  expect(await job.replace()).toEqual({ notified: 1 });
});

test.each(['household', 'installer'])(
  'fault: suspending the %s three days after a visit leaves it to be completed',
  async (side) => {
    const job = await quietJobIn('overdue');
    await moderate('suspend', 'account', cast[side]);
    expect(await news()).toEqual({ ...NONE, [side]: ['moderation_notice'] });
    await moderate('lift', 'account', cast[side]);
    await job.complete();
    expect(await completedJobs()).toBe(1);
  },
);

test('fault: suspending an installer with 290 old jobs and 10 ahead alerts 10 households', async () => {
  await addVisits(cast, [...Array(290).fill(-3), ...Array(10).fill(2)]);
  await moderate('suspend', 'account', cast.installer);
  expect((await news()).household).toEqual(Array(10).fill('installer_cannot_come'));
});

test('a time that a household proposed for a missed visit cannot be agreed once it is suspended', async () => {
  const job = await jobIn('overdue', cast);
  await job.proposeOnce(cast.household);
  await moderate('suspend', 'account', cast.household);
  expect(await refusalOf(job.confirm(cast.installer))).toBe('no_proposal');
  expect(await refusalOf(job.done())).toBe('not refused');
});

test('fault: hiding a profile takes its application away, calls off its visit and ends every shared address', async () => {
  const [completed, booked, applied] = [
    await jobIn('completed', cast),
    await jobIn('scheduled', cast),
    await quietJobIn('applied'),
  ];
  await moderate('hide', 'profile', cast.installer);

  expect([(await storedRequest(applied)).applicationCount, await refusalOf(applied.accept())]).toEqual([
    0,
    'application_withdrawn',
  ]);
  expect(await Promise.all([booked, completed].map(contactReader))).toEqual([null, null]);
  expect((await news()).household).toEqual(['application_withdrawn', 'installer_cannot_come']);
});

test('fault: a new rating reaches a pending application, and a new name a review, a visit and a block', async () => {
  const { household, installer, rival } = cast;
  const [applied, completed] = [await jobIn('applied', cast), await jobIn('completed', cast)];
  const withTrigger = async (trigger, ref, act) => {
    const before = await ref.get();
    await act();
    await trigger.run({ data: { before, after: await ref.get() } });
  };
  await call(rival, 'blockPerson', { userId: household.id });

  await withTrigger(refreshInstallerCopies, table('installers').doc(installer.id), completed.review);
  const user = table('users').doc(household.id);
  await withTrigger(refreshHouseholdCopies, user, () => user.update({ displayName: 'Ana Rus' }));

  expect((await storedApplication(applied.application)).installer).toMatchObject({
    ratingAvg: 1,
    ratingCount: 1,
  });
  expect(await collectionsHolding('Maria P.')).toEqual([]);
  expect(await collectionsHolding('Ana R.')).toEqual(['applications', 'blocks', 'requests', 'reviews']);
});
