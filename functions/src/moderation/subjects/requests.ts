import { mediaKeeper } from '@gateway/media-keeper';
import { applicationContent, requestContent } from '@/domain/moderation/content';
import { UNDER_WAY } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { callOffJob, takeContactBack } from '../../applications/callOffJob';
import { table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import { cancel } from '../../requests/endRequest';
import type { Subject } from './subject';

async function removeRequest(work: Work, request: ServiceRequest): Promise<void> {
  const { id, householdId, status, photoKeys } = request;
  const ref = table('requests').doc(id);
  // One that has already ended keeps its status, as a review may rest on it.
  if (UNDER_WAY.includes(status)) await cancel(work, request, 'removed');
  work.update(ref, { title: '', description: '', photoKeys: [], cancelReason: 'removed' });
  for (const application of await work.list(table('applications').where('requestId', '==', id)))
    work.update(table('applications').doc(application.id), { 'request.title': '' });
  if (householdId)
    await mediaKeeper.changePhotos(work, {
      ownerId: householdId,
      usedBy: ref.path,
      before: photoKeys,
      after: [],
    });
}

async function removeApplication(work: Work, application: Application): Promise<void> {
  await callOffJob(work, application);
  await takeContactBack(work, application);
  work.update(table('applications').doc(application.id), {
    status: 'rejected',
    rejectionReason: 'removed',
    message: '',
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
    measures: isRemoved ? {} : { remove: () => removeApplication(work, application) },
  };
}
