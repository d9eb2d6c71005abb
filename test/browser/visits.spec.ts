import { isEqualWith, range, uniq } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { ROLES } from '@/constants/signIn';
import { daysFromNow } from '@/dev/sampleDocuments';
import { JOB_STATES, stateOf } from '@/domain/lifecycle/state';
import type { Page } from '@playwright/test';
import { table } from '@/functions/src/platform/collections';
import { firestore } from '@/functions/src/platform/firebase';
import { en } from '@/locales/en';
import type { User } from '@/types/user';
import { wallClock } from '@/utils/romanianTime';
import { storedApplication, storedRequest } from '../support/applications';
import { call, refusalOf } from '../support/calls';
import { addApplication, addRequest, addUser } from '../support/data';
import { addCast, jobIn, WAYS_TO_STATES, type Cast } from '../support/jobStates';
import { addVisits } from '../support/longLists';
import { button, radio, shows } from './support/controls';
import { expect, restartOffline, savedFor, test, type OpenApp } from './support/test';

const LABELS = {
  household: {
    edit: 'Edit',
    cancel: 'Cancel request',
    accept: /^Accept: Ioan/,
    complete: /^(Mark as completed|They came after all)$/,
    replace: /^(Post again|Find someone else|Hire Ioan Mureșan again)$/,
    review: 'Leave a review',
    no_show: 'They didn’t come',
  },
  installer: {
    apply: 'Apply',
    revise: 'Edit',
    withdraw: 'Withdraw',
    cannot_come: 'I can’t come',
    on_my_way: /^(On my way|Change the arrival time)$/,
    done: 'Done',
  },
  either: {
    propose: /^Propose (a|another) time$/,
    confirm: 'Confirm',
    decline: /^(Decline|Withdraw proposal)$/,
  },
};

const phase = (page: Page) => page.getByTestId('visit-phase').filter({ visible: true });

const aboutInstaller = (toInstaller: string) =>
  Object.entries(en.visits.toInstaller).reduce(
    (text, [name, words]) => text.replace(words, en.visits.phases[name].headline),
    toInstaller,
  );

/** A review's trigger refreshes the applicant's copied rating a moment later. */
const ignoringCopies = (_a, _b, field) => field === 'installer' || undefined;

async function storedJobs() {
  const found = await Promise.all(
    ['requests', 'private', 'applications', 'reviews'].map((name) => firestore.collectionGroup(name).get()),
  );
  return Object.fromEntries(found.flatMap(({ docs }) => docs.map((one) => [one.ref.path, one.data()])));
}

async function restoreJobs(documents: Record<string, object>) {
  const batch = firestore.batch();
  for (const path of Object.keys(await storedJobs())) if (!documents[path]) batch.delete(firestore.doc(path));
  for (const [path, fields] of Object.entries(documents)) batch.set(firestore.doc(path), fields);
  await batch.commit();
}

/** Tries each call for real, and undoes those that did something. */
async function allowedByServer(job, user: User, moves: string[]) {
  const before = await storedJobs();
  const allowed = [];
  for (const move of moves) {
    if (
      (await refusalOf(job[move](user))) !== 'not refused' ||
      isEqualWith(await storedJobs(), before, ignoringCopies)
    )
      continue;
    allowed.push(move);
    await restoreJobs(before);
  }
  return allowed;
}

async function openBoth(openApp: OpenApp, cast: Cast, { id }: { id: string }) {
  return Promise.all([
    openApp(cast.household, { path: `/requests/${id}` }),
    openApp(cast.installer, { path: `/jobs/${id}` }),
  ]);
}

test('in every state, both screens say the same and offer exactly what the server allows', async ({
  openApp,
}) => {
  test.setTimeout(600_000);
  expect(uniq(Object.keys(WAYS_TO_STATES).map((name) => name.split('-')[0])).sort()).toEqual(
    [...JOB_STATES].sort(),
  );
  const cast = await addCast();
  const labelsOf = (side: string): Record<string, string | RegExp> => ({ ...LABELS[side], ...LABELS.either });

  // With no app open, as the emulator runs each of its queries again after every write.
  const states = [];
  for (const name of Object.keys(WAYS_TO_STATES)) {
    await Promise.all([restoreJobs({}), firestore.recursiveDelete(table('callRates'))]);
    const job = await jobIn(name, cast);
    const application = (await storedApplication(job.application)) ?? null;
    expect(stateOf({ request: await storedRequest(job), application }, new Date())).toBe(name.split('-')[0]);
    const allowed = {};
    for (const side of ROLES)
      allowed[side] = await allowedByServer(job, cast[side], Object.keys(labelsOf(side)));
    states.push({ name, job, application, allowed, documents: await storedJobs() });
  }

  await firestore.recursiveDelete(table('notifications'));
  const pages = { household: await openApp(cast.household), installer: await openApp(cast.installer) };
  for (const { name, job, application, allowed, documents } of states) {
    await restoreJobs(documents);
    for (const side of ROLES) {
      const labels = labelsOf(side);
      const page = pages[side];
      await page.goto(`/${side === 'household' ? 'requests' : 'jobs'}/${job.id}`);
      await expect(
        application?.visit ? page.getByText('Request posted') : page.getByTestId(/-summary$/),
      ).toBeVisible();
      const offered = async () => {
        const counts = await Promise.all(Object.values(labels).map((label) => button(page, label).count()));
        return Object.keys(labels).filter((_, index) => counts[index] > 0);
      };
      await expect.poll(offered, { message: `${name}, for the ${side}` }).toEqual(allowed[side]);
    }
    if (application?.visit)
      await expect(phase(pages.household)).toHaveText(
        aboutInstaller(await phase(pages.installer).textContent()),
      );
  }
});

test('a visit is moved, the installer sets off and finishes, and the household confirms', async ({
  openApp,
}) => {
  const cast = await addCast();
  const [household, installer] = await openBoth(openApp, cast, await jobIn('scheduled', cast));
  await expect(household.getByTestId('visit')).toHaveText(
    /Time agreedTomorrow, 10:00.*Ioan Mureșan.*180\slei.*Call.Message$/,
  );

  await button(household, 'Propose another time').click();
  await radio(household, 'Another time').click();
  await household.locator('input[type=date]').fill(wallClock(daysFromNow(1, '14:00')).day);
  await household.getByLabel('Proposed time: time').selectOption('14:00');
  await button(household, 'Send the proposal').click();
  await shows(installer, 'The household proposes: Tomorrow, 14:00');
  await expect(phase(installer)).toContainText('Tomorrow, 10:00');
  await button(installer, 'Confirm').click();
  await expect(phase(household)).toContainText('Tomorrow, 14:00');

  const download = household.waitForEvent('download');
  await button(household, 'Add to calendar').click();
  const start = daysFromNow(1, '14:00')
    .toISOString()
    .replace(/[-:]|\.000/g, '');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(`DTSTART:${start}`);

  await button(installer, 'On my way').click();
  await button(installer, '20 min').click();
  await expect(phase(household)).toContainText(/Arriving around \d\d:\d\d/);

  await button(installer, 'Done').click();
  await button(installer, 'Yes, it is done').click();
  await household.getByTestId('visit').getByRole('button', { name: 'Mark as completed' }).click();
  await button(household, 'Yes, it is finished').click();
  await expect(button(household, 'Leave a review')).toBeVisible();
  await expect(installer.getByTestId('visit-history')).toHaveText(
    /Request posted.*Installer chosen.*Household proposed a time.*New time agreed.*Installer set off.*Installer finished.*Job completed/,
  );
});

test('after a no-show, one tap finds someone else, and an earlier applicant sends their terms again in one', async ({
  openApp,
}) => {
  const cast = await addCast();
  const job = await jobIn('applied', cast);
  await job.apply(cast.rival);
  await job.accept();
  await job.timeComes();
  const household = await openApp(cast.household, { path: `/requests/${job.id}` });

  await button(household, 'They didn’t come').click();
  await button(household, 'Yes, they didn’t come').click();
  await button(household, 'Find someone else').click();
  await shows(household, 'We alerted one installer.');
  await expect(household.getByTestId('installer-card').filter({ visible: true })).toHaveText([/Vasile Pop/]);

  const rival = await openApp(cast.rival, { path: '/inbox' });
  await button(rival, /A household is looking again/).click();
  await shows(rival, /earlier terms are sent: 180\slei/);
  await button(rival, /^Send now/).click();
  await expect(household.getByTestId('application-card').filter({ visible: true })).toHaveText([
    /Vasile Pop.*180\slei/,
  ]);

  await button(household, 'Back').click();
  await expect(button(household, 'Leave a review')).toBeVisible();
  const installer = await openApp(cast.installer, { path: '/applications' });
  await expect(button(installer, 'Called off (1)')).toBeVisible();
  await expect(button(installer, 'Call')).toHaveCount(0);
  await installer.goto(`/jobs/${(await table('requests').doc(job.id).get()).data().replacedById}`);
  await shows(installer, 'the household is looking for another installer');
  const moderator = await openApp(await addUser({ moderator: true }), { path: '/moderation' });
  await radio(moderator, 'No-shows').click();
  await shows(moderator, 'Reported no-shows: 1. Jobs won: 1.');
});

test('fault: a time that has gone to another visit shows as taken on both sides, before Accept', async ({
  openApp,
}) => {
  const cast = await addCast();
  const pages = await openBoth(openApp, cast, await jobIn('applied', cast));
  await jobIn('scheduled', { ...cast, household: await addUser() });
  for (const page of pages) await shows(page, 'Time taken');

  await button(pages[0], /^Accept:/).click();
  await expect(pages[0].locator('[aria-modal]')).toContainText('This time has gone to another job');
  await button(pages[0], 'Yes, accept').click();
  for (const page of pages) await expect(phase(page)).toContainText('No time agreed yet');
});

test('fault: after cancelling a visit, the household can still call', async ({ openApp }) => {
  const cast = await addCast();
  const [household, installer] = await openBoth(openApp, cast, await jobIn('cancelled', cast));
  await expect(phase(installer)).toHaveText('Called offThe visit is off');
  await button(household, 'Call Ioan Mureșan').click();
  await shows(household, '+40 744 000 222');
});

test('fault: beside 110 unclosed jobs, every visit ahead is in the agenda, offline too', async ({
  openApp,
}) => {
  const cast = await addCast();
  await addVisits(cast, [...range(1, 11), ...Array(110).fill(-8)]);
  const request = await addRequest(cast.household, { title: 'Accepted late' });
  const { id } = await addApplication(cast.installer, request, { proposedAt: daysFromNow(-8, '10:00') });
  await call(cast.household, 'acceptApplication', { applicationId: id });

  const page = await openApp(cast.installer, { path: '/applications' });
  await expect.poll(() => savedFor(page, cast.installer, 'jobContacts')).toContain('Teilor');
  await expect.poll(() => savedFor(page, cast.installer)).toContain('openVisits');
  await restartOffline(page);
  await radio(page, 'Agenda').click();

  const cards = page.getByTestId('agenda-card');
  await expect(cards).toHaveText([/Accepted late.*Str\. Teilor.*Propose a time/]);
  await shows(page, 'Not finished (110)');
  for (const index of range(10)) {
    const { weekday } = wallClock(daysFromNow(index + 1, '09:00'));
    if (weekday === 1) await button(page, 'Next week').click();
    await page
      .getByRole('radiogroup', { name: 'Days of the week' })
      .getByRole('radio')
      .nth(weekday - 1)
      .click();
    await expect(cards).toContainText(`Str. Morii nr. ${index}`);
  }
});
