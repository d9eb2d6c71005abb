import { isInTouch } from '@/domain/conversations/access';
import { keyOfConversation } from '@/domain/conversations/ids';
import { isOpenTo, isShared } from '@/domain/lifecycle/state';
import { isBlockedBetween } from '@/functions/src/blocks/lookUp';
import { findInstallerJob, readApplicant } from '@/functions/src/lifecycle/readJob';
import { table } from '@/functions/src/platform/collections';
import { Work } from '@/functions/src/platform/work';
import type { PhotoSize } from '@/types/photo';
import type { User } from '@/types/user';
import { isReport, media, type Media } from './documents';
import { readPhoto } from './readPhoto';

async function isListed(installerId: string): Promise<boolean> {
  return (await table('installers').doc(installerId).get()).data()?.hidden === false;
}

async function maySeeRequest(viewer: User, requestId: string): Promise<boolean> {
  if (viewer.role !== 'installer') return false;
  const request = (await table('requests').doc(requestId).get()).data();
  const householdId = request?.householdId;
  if (!householdId || (await Work.look((work) => isBlockedBetween(work, viewer.id, householdId))))
    return false;
  const { acceptedInstallerId, acceptedApplicationId } = request;
  if (acceptedInstallerId === viewer.id && acceptedApplicationId)
    return isShared(
      (await table('applications').doc(acceptedApplicationId).get()).data() ?? null,
      new Date(),
    );
  return isOpenTo(request, viewer.id, new Date()) && isListed(viewer.id);
}

function maySeeConversation(viewer: User, conversationId: string): Promise<boolean> {
  const { requestId, installerId } = keyOfConversation(conversationId);
  return Work.look(async (work) => {
    const job = await findInstallerJob(work, installerId, requestId);
    if (!job || viewer.id !== installerId) return viewer.id === job?.request.householdId;
    const { profile, isBlocked } = await readApplicant(work, installerId, job);
    return isInTouch(job, work.now) && !isBlocked && profile?.hidden === false;
  });
}

async function maySeeThrough(viewer: User, path: string): Promise<boolean> {
  const [collection, id = ''] = path.split('/');
  if (collection === 'requests') return maySeeRequest(viewer, id);
  if (collection === 'conversations') return maySeeConversation(viewer, id);
  if (collection === 'installers') return viewer.moderator || isListed(id);
  return (collection === 'authorisations' || isReport(path)) && viewer.moderator;
}

async function maySee(viewer: User, { ownerId, usedBy }: Media): Promise<boolean> {
  if (ownerId === viewer.id) return true;
  if (viewer.suspension) return false;
  // Newest first: of the requests that share a photo, the last is the one still open.
  for (const path of [...usedBy].reverse()) {
    if (await maySeeThrough(viewer, path)) return true;
  }
  return false;
}

/** A photo that the viewer may not see is answered like one that does not exist. */
export async function photoFor(viewer: User, key: string, size: PhotoSize): Promise<Buffer | undefined> {
  const stored = (await media.doc(key).get()).data();
  if (!stored || !(await maySee(viewer, stored))) return undefined;
  return readPhoto(key, size);
}
