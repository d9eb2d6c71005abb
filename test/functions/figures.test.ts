import { subMinutes } from 'date-fns/subMinutes';
import { pickBy } from 'es-toolkit';
import { total } from '@/domain/figures/counts';
import { table } from '@/functions/src/platform/collections';
import type { User } from '@/types/user';
import { wrongFigures } from '../model/recount';
import { ageJob, runSchedules } from '../support/applications';
import { call } from '../support/calls';
import { addInstaller, addUser, clearData, inboxOf, type Installer } from '../support/data';
import { apply, finishJob, hire, post } from '../support/figures';
import { collectionsHolding } from '../support/storedText';

let maria: User;
let ioan: Installer;

async function figuresOf({ id }: User) {
  const { docs } = await table('figures').where('installerId', '==', id).get();
  return pickBy(total(docs.map((row) => row.data().counts)), Boolean);
}

const profile = async () => (await table('installers').doc(ioan.id).get()).data();
const keptPercent = async () => (await profile()).trackRecord?.keptPercent ?? null;

async function answerAfter(minutes: number, household: User) {
  const job = await post(household);
  const alert = (await inboxOf(ioan)).find(({ targetId }) => targetId === job.id);
  await table('notifications')
    .doc(alert.id)
    .update({ createdAt: subMinutes(new Date(), minutes) });
  await apply(ioan, job);
}

async function failToCome(household: User) {
  const { requestId } = await hire(household, ioan);
  await ageJob({ id: requestId }, 72);
  await call(household, 'changeVisit', { requestId, action: 'no_show' });
  return { requestId };
}

beforeEach(async () => {
  await clearData();
  [maria, ioan] = await Promise.all([addUser(), addInstaller()]);
});

test('an installer’s figures count each job once, with why each lost one was lost', async () => {
  const rival = await addInstaller();
  const won = await finishJob(maria, ioan);
  await call(maria, 'completeRequest', { requestId: won.id });
  const jobs = [];
  for (let count = 0; count < 5; count += 1) {
    const job = await post(maria);
    await call(maria, 'postRequest', job);
    await apply(ioan, job);
    jobs.push({ id: job.id, ...(await apply(ioan, job)) });
  }
  const [lost, cancelled, expired, withdrawn] = jobs;
  await call(maria, 'acceptApplication', await apply(rival, lost));
  await call(maria, 'cancelRequest', { requestId: cancelled.id });
  await ageJob(expired, 72);
  await runSchedules();
  await call(ioan, 'withdrawApplication', { applicationId: withdrawn.applicationId });

  expect(await figuresOf(ioan)).toEqual({
    ...{ told: 6, applied: 6, won: 1, completed: 1, waiting: 1 },
    ...{ other_chosen: 1, request_cancelled: 1, request_expired: 1, withdrawn: 1 },
  });
  expect(await figuresOf(rival)).toEqual({ told: 6, applied: 1, won: 1 });
  expect(await wrongFigures()).toEqual([]);
});

test('a request that is edited away from an installer and back was told of once', async () => {
  const job = await post(maria);
  await call(maria, 'editRequest', { ...job, category: 'electrical' });
  expect(await figuresOf(ioan)).toEqual({});
  await call(maria, 'editRequest', job);
  await call(maria, 'editRequest', { ...job, title: 'Boiler still will not start' });
  expect(await figuresOf(ioan)).toEqual({ told: 1 });
});

test('the usual time to answer needs five answers, of which one household gives two, and goes with its account', async () => {
  for (let count = 0; count < 5; count += 1) await answerAfter(1, maria);
  for (const minutes of [42, 170]) await answerAfter(minutes, await addUser());
  expect(await profile()).not.toHaveProperty('trackRecord');

  await answerAfter(3000, await addUser());
  await call(ioan, 'saveProfile', { ...ioan.profile, trackRecord: { answerMinutes: 1, keptPercent: 100 } });
  expect((await profile()).trackRecord).toEqual({ answerMinutes: 45, keptPercent: null });

  await call(maria, 'deleteAccount');
  expect(await profile()).not.toHaveProperty('trackRecord');
  expect(await collectionsHolding(maria.id)).toEqual([]);
});

test('the share of visits kept cannot be pumped, and a withdrawn no-show gives the visit back', async () => {
  for (let count = 0; count < 5; count += 1) await finishJob(maria, ioan);
  for (let count = 0; count < 2; count += 1) await finishJob(await addUser(), ioan);
  expect(await keptPercent()).toBeNull();

  const ana = await addUser();
  const missed = await failToCome(ana);
  expect(await keptPercent()).toBe(80);
  await call(ana, 'completeRequest', { ...missed, cameAfterAll: true });
  expect(await keptPercent()).toBe(100);

  await call(ioan, 'reportCannotCome', { applicationId: (await hire(ana, ioan)).applicationId });
  expect(await keptPercent()).toBe(83);
  // Neither the friend's withdrawn no-show, nor what a household ends, moves it.
  await call(maria, 'completeRequest', { ...(await failToCome(maria)), cameAfterAll: true });
  await call(ana, 'cancelRequest', { requestId: (await hire(ana, ioan)).id });
  await hire(ana, ioan);
  await call(ana, 'blockPerson', { userId: ioan.id });
  expect([await keptPercent(), (await profile()).completedJobs]).toEqual([83, 5]);

  const dan = await addUser();
  await hire(dan, ioan);
  await call(ioan, 'blockPerson', { userId: dan.id });
  expect(await keptPercent()).toBe(71);
  const foe = await addUser();
  for (let count = 0; count < 4; count += 1) await failToCome(foe);
  expect(await keptPercent()).toBe(56);
});

test('figures are exported, go with the account, and do not come back', async () => {
  const { applicationId } = await finishJob(maria, ioan);
  const pending = await apply(ioan, await post(maria));
  const exported = JSON.parse((await call(ioan, 'exportMyData')).json);
  expect(total(exported.figures.map(({ counts }) => counts))).toMatchObject({ applied: 2, won: 1 });
  expect(exported.trackRecord.visits).toMatchObject([{ applicationId, isKept: true }]);

  await call(ioan, 'deleteAccount');
  await call(await addUser({ moderator: true }), 'moderate', {
    id: crypto.randomUUID(),
    action: 'remove',
    target: { kind: 'application', id: pending.applicationId },
    reason: 'Against the terms.',
  });
  for (const name of ['figures', 'trackSamples'] as const) expect((await table(name).get()).size).toBe(0);
  expect(await wrongFigures()).toEqual([]);
});
