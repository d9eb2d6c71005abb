import { mediaKeeper } from '@gateway/media-keeper';
import { isOpenTo } from '@/domain/lifecycle/state';
import { applicationContent, requestContent } from '@/domain/moderation/content';
import type { ServiceRequest } from '@/types/request';
import { jobOfRequest } from '../../lifecycle/readJob';
import { sendEvent, sendToEach } from '../../lifecycle/sendEvent';
import { applicantRef, table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import type { Subject } from './subject';

async function removeRequest(work: Work, request: ServiceRequest): Promise<void> {
  const { id, householdId, photoKeys } = request;
  const ref = table('requests').doc(id);
  await sendEvent(work, await jobOfRequest(work, request), { type: 'remove_request', by: 'moderator' });
  if (householdId)
    await mediaKeeper.changePhotos(work, {
      ownerId: householdId,
      usedBy: ref.path,
      before: photoKeys,
      after: [],
    });
}

/** As the rules have it, except that a block never stops a report, or it would be a way to dodge one. */
async function mayRead(work: Work, installerId: string, request: ServiceRequest): Promise<boolean> {
  if (installerId === request.acceptedInstallerId) return true;
  const [profile, applicant] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    work.read(applicantRef(request.id, installerId)),
  ]);
  return profile?.hidden === false && (isOpenTo(request, installerId, work.now) || applicant !== undefined);
}

export async function requestSubject(work: Work, id: string): Promise<Subject | null> {
  const request = await work.read(table('requests').doc(id));
  if (!request) return null;
  // Removal and its household's deletion both leave a request without text.
  const hasText = request.title !== '';
  return {
    authorId: request.householdId,
    counterpartId: request.acceptedInstallerId,
    content: requestContent(request),
    state: hasText ? 'visible' : 'removed',
    isVisibleTo: (user) => hasText && mayRead(work, user.id, request),
    measures: hasText ? { remove: () => removeRequest(work, request) } : {},
  };
}

export async function applicationSubject(work: Work, id: string): Promise<Subject | null> {
  const application = await work.read(table('applications').doc(id));
  if (!application) return null;
  const isRemoved = application.rejectionReason === 'removed';
  return {
    authorId: application.installerId,
    counterpartId: application.householdId,
    content: applicationContent(application),
    state: isRemoved ? 'removed' : 'visible',
    isVisibleTo: (user) => !isRemoved && user.id === application.householdId,
    measures: isRemoved
      ? {}
      : { remove: () => sendToEach(work, [application], { type: 'remove_application', by: 'moderator' }) },
  };
}
