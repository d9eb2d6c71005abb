import { applicationAt } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import { notify } from '../alerts/notify';
import { isBlockedBetween } from '../blocks/lookUp';
import { contactRef, table } from '../platform/collections';
import type { Work } from '../platform/work';
import { stopSharingContact } from '../requests/endRequest';

/** If this is a job still to be done, tells the household that its installer will not come. */
export async function callOffJob(work: Work, application: Application): Promise<void> {
  const { id, requestId, installerId, householdId, status, outcome, request } = application;
  if (status !== 'accepted' || outcome !== null || !householdId) return;
  work.update(table('applications').doc(id), { outcome: 'cannot_come' });
  work.update(table('requests').doc(requestId), { installerCannotCome: true });
  stopSharingContact(work, requestId);
  if (!(await isBlockedBetween(work, installerId, householdId)))
    notify(work, { userId: householdId, type: 'installer_cannot_come', targetId: requestId, about: request });
}

/** For an installer who will no longer answer this household, so that it is not left waiting. */
export async function stepAside(work: Work, application: Application): Promise<void> {
  if (applicationAt(application, work.now).status === 'pending')
    work.update(table('applications').doc(application.id), { status: 'withdrawn' });
  else await callOffJob(work, application);
}

/** Also for a completed job, whose contact document may have been erased since. */
export async function takeContactBack(work: Work, { requestId, installerId }: Application): Promise<void> {
  if ((await work.read(contactRef(requestId)))?.sharedWith === installerId)
    stopSharingContact(work, requestId);
}
