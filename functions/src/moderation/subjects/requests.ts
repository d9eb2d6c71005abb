import { mediaKeeper } from '@gateway/media-keeper';
import { applicationContent, requestContent } from '@/domain/moderation/content';
import type { ServiceRequest } from '@/types/request';
import { jobOfRequest } from '../../lifecycle/readJob';
import { sendEvent, sendToEach } from '../../lifecycle/sendEvent';
import { table } from '../../platform/collections';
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

export async function requestSubject(work: Work, id: string): Promise<Subject | null> {
  const request = await work.read(table('requests').doc(id));
  if (!request) return null;
  // Removal and its household's deletion both leave a request without text.
  const hasText = request.title !== '';
  return {
    authorId: request.householdId,
    counterpartId: request.acceptedInstallerId,
    content: requestContent(request),
    isVisibleTo: async (user) =>
      hasText &&
      (user.id === request.acceptedInstallerId ||
        (await work.read(table('installers').doc(user.id)))?.hidden === false),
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
    isVisibleTo: (user) => !isRemoved && user.id === application.householdId,
    measures: isRemoved
      ? {}
      : { remove: () => sendToEach(work, [application], { type: 'remove_application', by: 'moderator' }) },
  };
}
