import { addMinutes } from 'date-fns/addMinutes';
import { chunk, compact, range } from 'es-toolkit';
import { MARKET_WEEKS } from '@/constants/market';
import { waitInMinutes } from '@/domain/figures/counts';
import { withAnswer, withVisit } from '@/domain/figures/trackRecord';
import { isInReach } from '@/domain/jobs/reach';
import { wasVisitKept } from '@/domain/lifecycle/outcomes';
import type { JobEvent } from '@/domain/lifecycle/events';
import { isOpen, type Job } from '@/domain/lifecycle/state';
import { inMonthOf, recountApplication, recountRequest } from '@/functions/src/figures/recount';
import { replaceShare } from '@/functions/src/figures/tally';
import { changeTrackRecord } from '@/functions/src/lifecycle/trackRecord';
import { applicantRef, contactRef, table } from '@/functions/src/platform/collections';
import { applicationIdOf } from '@/functions/src/platform/ids';
import { Work } from '@/functions/src/platform/work';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import type { Random } from '../random';
import { daysFromNow, sampleContact, sampleRequest } from '../sampleDocuments';
import type { Cast } from './cast';
import { answeredByNow, played } from './openJobs';
import { TRADES } from './words';

// The weeks before the demo began. The calls cannot be back-dated, so these jobs go through the life cycle's table.

type PastJob = { household: User; request: ServiceRequest; applications: Application[] };

const JOBS = { inTheCountry: 240, ofTheCast: 24, inOneCommit: 40 };

/** A closed job beside the first of these installers. They share a trade, and may all apply. */
function pastJob(
  random: Random,
  household: User,
  installers: [InstallerProfile, ...InstallerProfile[]],
): PastJob {
  const [{ lat, lng, placeId, categories }] = installers;
  const shared = categories.filter((one) => installers.every((other) => other.categories.includes(one)));
  const day = -random.between(4, 7 * MARKET_WEEKS);
  const category = random.pick(shared);
  const [title, description] = random.pick(TRADES[category].jobs);
  const createdAt = daysFromNow(day, '10:00');
  const window = { windowStart: daysFromNow(day + 1, '09:00'), windowEnd: daysFromNow(day + 1, '16:00') };
  let request = sampleRequest(household, {
    lat,
    lng,
    placeId,
    category,
    title,
    description,
    createdAt,
    ...window,
  });
  const send = (application: Application | null, event: JobEvent, at: Date): Application | null => {
    const job = played({ request, application }, event, at);
    request = job.request;
    return job.application;
  };

  const answeredAt = addMinutes(createdAt, random.between(3, 30 - day));
  const terms = { message: 'Pot veni dimineață.', proposedAt: window.windowStart, estimate: null };
  const told = installers.filter((profile) => !profile.hidden && isInReach(profile, request));
  const sent = (random.chance(0.85) ? told : []).flatMap((profile) => {
    const id = applicationIdOf(request.id, profile.userId);
    return (
      send(null, { type: 'apply', by: 'installer', id, terms, profile, isBlocked: false }, answeredAt) ?? []
    );
  });
  const [evening, after] = [daysFromNow(day, '19:00'), daysFromNow(day + 1, '18:00')];
  let chosen = sent.length > 0 && random.chance(0.85) ? random.pick(sent) : null;
  if (chosen) {
    const profile = told[sent.indexOf(chosen)];
    chosen = send(chosen, { type: 'accept', by: 'household', profile, isBlocked: false }, evening);
  } else if (random.chance(0.5)) send(null, { type: 'cancel', by: 'household' }, evening);
  else send(null, { type: 'expire', by: 'clock' }, after);
  const passedOver = sent
    .filter(({ id }) => id !== chosen?.id)
    .map((one) => send(one, { type: 'pass_over', by: 'other_job' }, request.closedAt ?? evening));
  if (chosen && random.chance(0.1)) chosen = send(chosen, { type: 'no_show', by: 'household' }, after);
  if (chosen) chosen = send(chosen, { type: 'complete', by: 'household' }, after);
  const applications = compact([chosen, ...passedOver]);
  const reach = { notifiedCount: told.length, ...(sent.length > 0 && { answeredAt }) };
  return { household, request: { ...request, ...reach }, applications };
}

function storeApplication(work: Work, request: ServiceRequest, application: Application): void {
  const { id, installerId } = application;
  work.set(table('applications').doc(id), application);
  work.set(applicantRef(request.id, installerId), { installerId });
  recountApplication(work, null, { request, application });
  // They let two alerts pass for each that they answered.
  replaceShare(work, null, inMonthOf(installerId, request.createdAt, ['told', 'told', 'told']));
}

function storeCounted(work: Work, { request, application }: Job): void {
  work.set(table('requests').doc(request.id), request);
  recountRequest(work, null, request);
  if (application) storeApplication(work, request, application);
}

function store(work: Work, { household, request, applications }: PastJob): void {
  const sharedUntil = applications.find(({ visit }) => visit)?.visit?.sharedUntil ?? null;
  const sharing = { sharedUntil, sharedWith: sharedUntil && request.acceptedInstallerId };
  work.set(contactRef(request.id), sampleContact(household, request, sharing));
  storeCounted(work, { request, application: null });
  for (const application of applications) storeApplication(work, request, application);
}

async function storeAll(jobs: PastJob[]): Promise<void> {
  for (const some of chunk(jobs, JOBS.inOneCommit))
    await Work.run(async (work) => some.forEach((job) => store(work, job)));
}

/** One closed job for each of these installers. */
export function addPastJobs(random: Random, households: User[], profiles: InstallerProfile[]): Promise<void> {
  return storeAll(profiles.map((profile) => pastJob(random, random.pick(households), [profile])));
}

function addTrackRecord(work: Work, installerId: string, jobs: PastJob[]): Promise<void> {
  return changeTrackRecord(work, installerId, (stored) =>
    jobs.reduce((samples, { household, request, applications }) => {
      const own = applications.find((one) => one.installerId === installerId);
      if (!own) return samples;
      const sample = { applicationId: own.id, householdId: household.id, at: own.createdAt };
      const answer = {
        ...sample,
        minutes: waitInMinutes(request.createdAt, own.createdAt),
      };
      return withVisit(withAnswer(samples, answer), sample, wasVisitKept(own, false));
    }, stored),
  );
}

/** Call it before anything goes through the real calls, which count for themselves. */
export async function seedFigures(
  random: Random,
  households: User[],
  { ioan, company, rival }: Cast,
): Promise<void> {
  const cast = [ioan, company, rival];
  const [requests, profiles, own, ...others] = await Work.look((work) =>
    Promise.all([
      work.list(table('requests')),
      work.list(table('installers')),
      ...cast.map(({ id }) => work.read(table('installers').doc(id))),
    ]),
  );
  if (!own) throw new Error('The cast has no profiles yet.');
  // The logins' own applications are the story's.
  const strangers = profiles.filter(({ userId }) => !cast.some(({ id }) => id === userId));
  const posted = requests.map((request) =>
    isOpen(request, new Date()) ? answeredByNow(random, request, strangers) : { request, application: null },
  );
  await Work.run(async (work) => posted.forEach((job) => storeCounted(work, job)));
  await addPastJobs(random, households, profiles.slice(0, JOBS.inTheCountry));
  const jobs = range(JOBS.ofTheCast).map(() =>
    pastJob(random, random.pick(households), [own, ...compact(others).filter(() => random.chance(0.6))]),
  );
  await storeAll(jobs);
  for (const { id } of cast) await Work.run((work) => addTrackRecord(work, id, jobs));
}
