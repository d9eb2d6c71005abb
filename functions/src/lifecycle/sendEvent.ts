import { isEqual, uniqBy } from 'es-toolkit';
import { FORMAT_VERSION } from '@/constants/app';
import { REPEAT_LIMIT } from '@/constants/moderation';
import { happeningTo } from '@/domain/alerts/facts';
import { requestCopyOf } from '@/domain/applications/copies';
import { conversationIdOf } from '@/domain/conversations/schema';
import { otherSide } from '@/domain/lifecycle/changes';
import type { JobEvent } from '@/domain/lifecycle/events';
import { postedRequest } from '@/domain/lifecycle/requestRules';
import { bookedTime, isCounted, isPending, stopsBeingOpen, type Job } from '@/domain/lifecycle/state';
import { decide } from '@/domain/lifecycle/table';
import { overlapAround, overlaps } from '@/domain/visits/diary';
import type { Application } from '@/types/application';
import type { RequestContact, ServiceRequest } from '@/types/request';
import { eraseTitleFromAlerts, notify } from '../alerts/notify';
import { storeProfile } from '../directory/storeProfile';
import { applicantRef, contactRef, table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { showContactsInMessages } from './contactsInMessages';
import { recentJobs } from './dealings';
import { jobOfApplication } from './readJob';

// The one writer of a job's life cycle: statuses, the visit, the history and who may read the address.

type Written = { requests: Map<string, ServiceRequest>; applications: Map<string, Application> };

// One event can lead to others, and a transaction's reads never see its own writes.
const writtenByWork = new WeakMap<Work, Written>();

function writtenIn(work: Work): Written {
  const written = writtenByWork.get(work) ?? { requests: new Map(), applications: new Map() };
  writtenByWork.set(work, written);
  return written;
}

function latest(work: Work, { request, application }: Job): Job {
  const { requests, applications } = writtenIn(work);
  return {
    request: requests.get(request.id) ?? request,
    application: application && (applications.get(application.id) ?? application),
  };
}

function store(work: Work, before: Job, { request, application }: Job): void {
  if (request !== before.request) {
    writtenIn(work).requests.set(request.id, request);
    work.set(table('requests').doc(request.id), request);
  }
  if (!application || application === before.application) return;
  writtenIn(work).applications.set(application.id, application);
  work.set(table('applications').doc(application.id), application);
  const { installerId } = application;
  if (!before.application) work.set(applicantRef(request.id, installerId), { installerId });
}

async function updateSharing(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<void> {
  const sharedUntil = application?.visit?.sharedUntil ?? null;
  if (!application || isEqual(sharedUntil, before?.visit?.sharedUntil ?? null)) return;
  work.update(contactRef(application.requestId), {
    sharedWith: sharedUntil && application.installerId,
    sharedUntil,
  });
  await showContactsInMessages(work, conversationIdOf(application), sharedUntil);
}

/** What a change to the request means for its other applications. */
async function updateRivals(work: Work, before: ServiceRequest, request: ServiceRequest): Promise<void> {
  const copy = requestCopyOf(request);
  const hasClosed = stopsBeingOpen(before, request);
  if (!hasClosed && isEqual(copy, requestCopyOf(before))) return;
  const applications = await work.list(table('applications').where('requestId', '==', request.id));
  await Promise.all(
    applications.map((application) => {
      const job = latest(work, { request, application });
      // Whoever is out of the job, perhaps through a block, is not shown later edits. Removed text goes for all.
      if (
        job.application &&
        (isCounted(job.application) || copy.title === '') &&
        !isEqual(job.application.request, copy)
      )
        store(work, job, { ...job, application: { ...job.application, request: copy } });
      return hasClosed && sendEvent(work, job, { type: 'pass_over', by: 'other_job' });
    }),
  );
}

/** This installer's other applications that name a time near this one, as they now stand. */
async function othersNear(
  work: Work,
  { id, installerId }: Pick<Application, 'id' | 'installerId'>,
  field: string,
  time: Date,
): Promise<Application[]> {
  const { after, before } = overlapAround(time);
  const own = table('applications').where('installerId', '==', installerId);
  const found = await work.list(own.where(field, '>', after).where(field, '<', before));
  return found
    .filter((other) => other.id !== id)
    .map((other) => writtenIn(work).applications.get(other.id) ?? other);
}

/** An installer may choose a time that overlaps a visit, but not from a screen that knew nothing of that visit. */
export async function refuseUnseenClash(
  work: Work,
  installerId: string,
  { request }: Job,
  time: Date,
): Promise<void> {
  const others = await othersNear(
    work,
    { id: applicationIdOf(request.id, installerId), installerId },
    'visit.at',
    time,
  );
  if (others.some((other) => bookedTime(other))) throw refusal('failed-precondition', 'time_just_taken');
}

/** A time that has been agreed is no longer on offer to anyone else. */
export async function claimTime(work: Work, booked: Application, time: Date): Promise<void> {
  const [offered, proposed] = await Promise.all([
    othersNear(work, booked, 'proposedAt', time),
    othersNear(work, booked, 'visit.proposal.at', time),
  ]);
  const losers = [...offered.filter((other) => isPending(other, work.now)), ...proposed];
  await sendToEach(work, losers, { type: 'lose_time', by: 'other_job' });
}

async function freeTime(work: Work, unbooked: Application, time: Date): Promise<void> {
  const waiting = (await othersNear(work, unbooked, 'proposedAt', time)).filter(({ timeTaken }) => timeTaken);
  for (const application of waiting) {
    const { proposedAt } = application;
    const visits = [unbooked, ...(await othersNear(work, unbooked, 'visit.at', proposedAt))];
    if (!visits.some((visit) => overlaps(bookedTime(visit), proposedAt)))
      await sendToEach(work, [application], { type: 'regain_time', by: 'other_job' });
  }
}

/** What a change to the agreed time means for the installer's other jobs. */
async function updateDiary(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<void> {
  const [freed, claimed] = [bookedTime(before), bookedTime(application)];
  if (!application || isEqual(freed, claimed)) return;
  await Promise.all([
    freed && overlapAround(freed).before > work.now && freeTime(work, application, freed),
    claimed && claimTime(work, application, claimed),
  ]);
}

async function countCompletedJob(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<void> {
  if (application?.visit?.stage !== 'completed' || before?.visit?.stage === 'completed') return;
  const { installerId, householdId } = application;
  if (!householdId) return;
  const [profile, earlier] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    recentJobs(work, householdId, installerId),
  ]);
  // Or one friend could make a newcomer look like a veteran in an evening.
  if (profile && (earlier[installerId] ?? 0) < REPEAT_LIMIT.count)
    await storeProfile(work, profile, { ...profile, completedJobs: profile.completedJobs + 1 });
}

async function eraseCopiedText(work: Work, { id, erasedAt }: ServiceRequest): Promise<void> {
  if (!erasedAt) work.update(contactRef(id), { original: null, originalNotes: [] });
  await eraseTitleFromAlerts(work, id);
}

/** Asks the table, then stores its answer and all that follows from it. Resolves to whether the job changed. */
export async function sendEvent(work: Work, read: Job, event: JobEvent): Promise<boolean> {
  // Between a deploy and the end of its migration.
  if (read.request.formatVersion !== FORMAT_VERSION) throw refusal('unavailable', 'server_failed');
  const before = latest(work, read);
  const outcome = decide(before, event, work.now);
  if ('refused' in outcome) throw refusal('failed-precondition', outcome.refused);
  const { request, application } = outcome.job;
  store(work, before, outcome.job);

  const sides = { household: request.householdId, installer: application?.installerId };
  const alerts = outcome.alerts.map(({ to, kind, time }) => {
    const userId = sides[to];
    // The request is the household's own, so only what the installer does to it is news from the installer.
    const fromId = to === 'installer' || event.by === 'installer' ? sides[otherSide(to)] : null;
    const happening = happeningTo(to, [before, outcome.job], time, work.now);
    return (
      userId &&
      notify(work, {
        ...happening,
        kind,
        userId,
        fromId,
        targetId: request.id,
        applicationId: application?.id,
      })
    );
  });
  await Promise.all([
    updateSharing(work, before.application, application),
    ...alerts,
    before.request.title !== '' && request.title === '' && eraseCopiedText(work, request),
    updateRivals(work, before.request, request),
    updateDiary(work, before.application, application),
    countCompletedJob(work, before.application, application),
  ]);
  return request !== before.request || application !== before.application;
}

export async function sendToEach(work: Work, applications: Application[], event: JobEvent): Promise<void> {
  const distinct = uniqBy(applications, ({ id }) => id);
  const jobs = await Promise.all(distinct.map((application) => jobOfApplication(work, application)));
  await Promise.all(jobs.map((job) => sendEvent(work, job, event)));
}

export function openJob(
  work: Work,
  fields: Parameters<typeof postedRequest>[0],
  contact: Omit<RequestContact, 'sharedWith' | 'sharedUntil'>,
): void {
  work.set(table('requests').doc(fields.id), postedRequest(fields, work.now));
  work.set(contactRef(fields.id), { ...contact, sharedWith: null, sharedUntil: null });
}
