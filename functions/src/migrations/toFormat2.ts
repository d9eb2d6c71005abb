import { min } from 'date-fns/min';
import { countBy, groupBy, isEqual } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { shortName } from '@/domain/accounts/names';
import { applicantCopyOf } from '@/domain/applications/copies';
import { installerCopyOf } from '@/domain/favourites/lists';
import { holdsContacts, maskContacts } from '@/domain/input/masking';
import { originalWords } from '@/domain/input/originalWords';
import { bookedTime, isBooking, isCounted } from '@/domain/lifecycle/state';
import { isPlanned } from '@/domain/lifecycle/view';
import {
  upgradeAlert,
  upgradeApplication,
  upgradeRequest,
  type Format1Application,
  type Format1Request,
} from '@/domain/storage/fromFormat1';
import type { Alert } from '@/types/alert';
import type { Application } from '@/types/application';
import type { Block, Case } from '@/types/moderation';
import type { ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import { storeName } from '../accounts/createAccount';
import { shutOut } from '../blocks/storeBlock';
import { refreshCopies, updateIfStale } from '../copies/copiedFacts';
import { rebuildDirectory } from '../directory/rebuild';
import { recountAlert, recountApplication, recountRequest } from '../figures/recount';
import { stillLive } from '../lifecycle/liveJobs';
import { jobOfApplication, readApplicant } from '../lifecycle/readJob';
import { losersOf } from '../lifecycle/clashes';
import { sendEvent, sendToEach } from '../lifecycle/sendEvent';
import { updateTrackRecord } from '../lifecycle/trackRecord';
import { readSubject } from '../moderation/subjects';
import { changeEach } from '../platform/changeEach';
import { applicantRef, contactRef, table, type Delivery } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { applicationIdOf } from '../platform/ids';
import { Work } from '../platform/work';
import { storeReview } from '../reviews/storeReview';

async function upgradeJob(
  work: Work,
  stored: ServiceRequest,
  ref: DocumentReference<ServiceRequest>,
): Promise<void> {
  if (stored.formatVersion >= 2) return;
  const request = {
    ...upgradeRequest(stored as unknown as Format1Request),
    title: maskContacts(stored.title),
    description: maskContacts(stored.description),
  };
  const household = stored.householdId && (await work.read(table('users').doc(stored.householdId)));
  const original = household ? originalWords(stored, household.displayName) : null;
  const [old, contact] = await Promise.all([
    work.list(table('applications').where('requestId', '==', request.id)),
    work.read(contactRef(request.id)),
  ]);
  const profiles = await Promise.all(
    old.map(({ installerId }) => work.read(table('installers').doc(installerId))),
  );

  const applications = old.map((one, index) => {
    const { visit, installer, ...application } = upgradeApplication(
      one as unknown as Format1Application,
      request,
      work.now,
    );
    const profile = profiles[index];
    const wasShared = contact?.sharedWith === application.installerId;
    return {
      ...application,
      installer: profile ? applicantCopyOf(profile, request) : installer,
      visit: visit && {
        ...visit,
        sharedUntil: wasShared ? (contact.sharedUntil ?? visit.sharedUntil) : null,
      },
    };
  });
  for (const application of applications) {
    const { id, installerId } = application;
    work.set(table('applications').doc(id), application);
    work.set(applicantRef(request.id, installerId), { installerId });
    // Counted in the commit that raises the request's format, and so only once. Format 1 counted completed jobs itself.
    recountApplication(work, null, { request, application });
    await updateTrackRecord(work, null, application, { countsJob: false });
  }
  const upgraded = {
    ...request,
    applicationCount: applications.filter(isCounted).length,
    ...(old.length > 0 && { answeredAt: min(old.map(({ createdAt }) => createdAt)) }),
  };
  work.set(ref, upgraded);
  recountRequest(work, null, upgraded);
  const sharedUntil = applications.find(isBooking)?.visit?.sharedUntil ?? null;
  if (contact)
    work.update(contactRef(request.id), {
      sharedWith: sharedUntil && contact.sharedWith,
      sharedUntil,
      original,
    });
}

/** Format 1 let a job outlast a block or a hidden profile, and offered one hour to several households. */
async function settleJob(work: Work, application: Application): Promise<void> {
  const job = await jobOfApplication(work, application);
  const { profile, isBlocked } = await readApplicant(work, application.installerId, job);
  const time = bookedTime(application);
  // A block that was lifted has left only this trace.
  const hasLostAddress = isPlanned(application) && !application.visit?.sharedUntil;
  if (profile?.hidden) await sendEvent(work, job, { type: 'installer_leaves', by: 'moderator' });
  else if (isBlocked || hasLostAddress)
    await sendEvent(work, job, { type: 'separate', by: 'block', blocker: 'household' });
  else if (time && time > work.now)
    await sendToEach(work, await losersOf(work, application, time), { type: 'lose_time', by: 'other_job' });
}

async function upgradeInboxRow(work: Work, ref: DocumentReference<Alert>): Promise<void> {
  const stored = await work.read(ref);
  if (!stored || stored.kind) return;
  const alert = upgradeAlert(stored);
  const { kind, about, targetId, userId } = alert;
  // One that is still waiting for the morning goes out only if its job stands.
  const applicationId = kind === 'application_accepted' ? applicationIdOf(targetId, userId) : null;
  work.update(ref, { kind, about, applicationId });
  recountAlert(work, null, alert);
}

type Format1Delivery = { sentRoutes: string[]; attempts: number; dueAt: Date | null };

/** A delivery that is still owed keeps its turn, and what has gone out is not repeated. */
async function upgradeDelivery(
  work: Work,
  stored: Delivery,
  ref: DocumentReference<Delivery>,
): Promise<void> {
  if (stored.userId) return;
  const { sentRoutes, attempts, dueAt } = stored as unknown as Format1Delivery;
  const alert = await work.read(table('notifications').doc(ref.id));
  if (!alert) return work.delete(ref);
  const done = { attempts, unanswered: 0, isSending: false, dueAt: null };
  const progress = Object.fromEntries(sentRoutes.map((name) => [name, done]));
  work.set(ref, { userId: alert.userId, progress, dueAt, expireAt: stored.expireAt });
}

/** A review that was published stays so, word for word. */
async function upgradeReviews(): Promise<void> {
  const pairOf = ({ householdId, installerId }: Review): string => `${householdId} ${installerId}`;
  const all = await table('reviews').select('householdId', 'installerId').get();
  const counts = countBy(all.docs, (found) => pairOf(found.data() as Review));
  const upgraded = (review: Review): Review => ({
    ...review,
    reply: review.authorName === null ? null : review.reply,
    replyHidden: review.replyHidden && review.authorName !== null,
    ...(review.householdId && (counts[pairOf(review)] ?? 0) > 1 && { isRepeat: true }),
  });
  await forEachFound(table('reviews'), async (found) => {
    if (isEqual(found.data(), upgraded(found.data()))) return;
    await Work.run(async (work) => {
      const before = await work.read(found.ref);
      if (before) await storeReview(work, { before, after: upgraded(before) });
    });
  });
}

async function upgradeBlock(work: Work, { blockerId, blockedId }: Block): Promise<void> {
  const [blocker, blocked] = await Promise.all(
    [blockerId, blockedId].map((id) => work.read(table('users').doc(id))),
  );
  if (blocker && blocked) shutOut(work, blocker, blocked);
}

async function upgradeCase(work: Work, { target }: Case, ref: DocumentReference<Case>): Promise<void> {
  const authorId = (await readSubject(work, target))?.authorId ?? null;
  const author = authorId ? await work.read(table('users').doc(authorId)) : undefined;
  work.update(ref, { authorId, isAuthorSuspended: Boolean(author?.suspension) });
}

export async function toFormat2(): Promise<void> {
  await forEachFound(table('notifications'), async (found) => {
    if (!found.data().kind) await Work.run((work) => upgradeInboxRow(work, found.ref));
  });
  // The finished ones are never read again, and expire within two days.
  await changeEach(table('deliveries').where('dueAt', '!=', null), upgradeDelivery);
  await changeEach(table('requests'), upgradeJob);
  const applications = table('applications');
  for (const live of [...stillLive(applications), applications.where('visit.sharedUntil', '>', new Date())])
    await changeEach(live, settleJob);
  // Reviews kept the name that their author had when writing them.
  const reviews = await table('reviews').select('householdId', 'authorName').get();
  const byAuthor = groupBy(reviews.docs, (review) => String(review.get('householdId')));
  await forEachFound(table('users').where('role', '==', 'household'), async (found) => {
    const name = shortName(found.data().displayName);
    if (
      holdsContacts(found.data().displayName) ||
      byAuthor[found.id]?.some((review) => review.get('authorName') !== name)
    )
      await refreshCopies('users', found.id);
  });
  await upgradeReviews();
  await changeEach(table('blocks'), upgradeBlock);
  await changeEach(table('cases'), upgradeCase);
  await forEachFound(table('users'), ({ ref }) =>
    Work.run(async (work) => {
      const user = await work.read(ref);
      if (user) storeName(work, user);
    }),
  );
  await changeEach(table('favourites'), async (work, favourite, ref) => {
    const profile = await work.read(table('installers').doc(favourite.installerId));
    updateIfStale(work, ref, favourite, { installer: installerCopyOf(profile) });
  });
  await rebuildDirectory();
}
