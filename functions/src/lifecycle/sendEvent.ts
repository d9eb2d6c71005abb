import { isEqual, uniqBy } from 'es-toolkit';
import { FORMAT_VERSION } from '@/constants/app';
import { happeningTo } from '@/domain/alerts/facts';
import { requestCopyOf } from '@/domain/applications/copies';
import { conversationIdOf } from '@/domain/conversations/ids';
import { otherSide } from '@/domain/lifecycle/changes';
import type { JobEvent } from '@/domain/lifecycle/events';
import { isCounted, stopsBeingOpen, type Job } from '@/domain/lifecycle/state';
import { decide } from '@/domain/lifecycle/table';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { eraseTitleFromAlerts, notify } from '../alerts/notify';
import { recountApplication, recountRequest } from '../figures/recount';
import { applicantRef, contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { clashesAfter } from './clashes';
import { showContactsInMessages } from './contactsInMessages';
import { jobOfApplication } from './readJob';
import { updateBook } from './storeHome';
import { updateTrackRecord } from './trackRecord';
import { writtenIn } from './written';

// The one writer of a job's life cycle: statuses, the visit, the history, who may read the address, and the figures.

function latest(work: Work, { request, application }: Job): Job {
  const { requests, applications } = writtenIn(work);
  return {
    request: requests.get(request.id) ?? request,
    application: application && (applications.get(application.id) ?? application),
  };
}

function store(work: Work, before: Job, after: Job): void {
  const { application } = after;
  const isFirstAnswer = application && !before.application && !after.request.answeredAt;
  const request = isFirstAnswer ? { ...after.request, answeredAt: application.createdAt } : after.request;
  if (request !== before.request) {
    recountRequest(work, before.request, request);
    writtenIn(work).requests.set(request.id, request);
    work.set(table('requests').doc(request.id), request);
  }
  if (!application || application === before.application) return;
  writtenIn(work).applications.set(application.id, application);
  work.set(table('applications').doc(application.id), application);
  const counted = before.application && { request: before.request, application: before.application };
  recountApplication(work, counted, { request, application });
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

/** What a change to the agreed time means for the installer's other jobs. */
async function updateDiary(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<void> {
  const { losing, regaining } = await clashesAfter(work, before, application);
  await Promise.all([
    sendToEach(work, regaining, { type: 'regain_time', by: 'other_job' }),
    sendToEach(work, losing, { type: 'lose_time', by: 'other_job' }),
  ]);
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
    updateBook(work, before, outcome.job),
    updateTrackRecord(work, before.application, application, {
      isOwnBlock: event.type === 'separate' && event.blocker === 'installer',
    }),
  ]);
  return request !== before.request || application !== before.application;
}

export async function sendToEach(work: Work, applications: Application[], event: JobEvent): Promise<void> {
  const distinct = uniqBy(applications, ({ id }) => id);
  const jobs = await Promise.all(distinct.map((application) => jobOfApplication(work, application)));
  await Promise.all(jobs.map((job) => sendEvent(work, job, event)));
}
