import { mediaKeeper } from '@gateway/media-keeper';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { PRIVATE_DATA_MONTHS } from '@/constants/requests';
import { requestStatusAt } from '@/domain/lifecycle/state';
import type { AlertType } from '@/types/alert';
import type { ServiceRequest } from '@/types/request';
import { notify } from '../alerts/notify';
import { changeEach } from '../platform/changeEach';
import { contactRef, table } from '../platform/collections';
import { scheduled } from '../platform/schedule';
import type { Work } from '../platform/work';
import { alreadyAlerted } from './audience';
import { liveApplications } from './endRequest';

/** Well inside the life of an inbox row, which is the record that a reminder was sent. */
const REMINDER_DAYS = 7;

function alertHousehold(work: Work, request: ServiceRequest, type: AlertType): void {
  if (request.householdId)
    notify(work, { userId: request.householdId, type, targetId: request.id, about: request });
}

async function expire(work: Work, request: ServiceRequest): Promise<void> {
  if (requestStatusAt(request, work.now) === request.status) return;
  work.update(table('requests').doc(request.id), { status: 'expired', closedAt: request.windowEnd });
  for (const { id } of await liveApplications(work, request.id))
    work.update(table('applications').doc(id), { status: 'rejected', rejectionReason: 'request_expired' });
  alertHousehold(work, request, 'request_expired');
}

async function remind(work: Work, request: ServiceRequest): Promise<void> {
  if (request.status !== 'assigned' || request.installerCannotCome) return;
  const reminded = await alreadyAlerted(work, request.id, 'completion_reminder');
  if (reminded.length === 0) alertHousehold(work, request, 'completion_reminder');
}

async function erase(work: Work, { id, householdId, photoKeys }: ServiceRequest): Promise<void> {
  const ref = table('requests').doc(id);
  // A deleted household's photos went with its account.
  if (householdId)
    await mediaKeeper.changePhotos(work, {
      ownerId: householdId,
      usedBy: ref.path,
      before: photoKeys,
      after: [],
    });
  work.update(ref, { photoKeys: [], erasedAt: work.now });
  work.delete(contactRef(id));
}

export const expireRequests = scheduled('expireRequests', 'every 15 minutes', (now) =>
  changeEach(table('requests').where('status', '==', 'open').where('windowEnd', '<', now), expire),
);

export const remindToComplete = scheduled('remindToComplete', '0 10,15,20 * * *', (now) =>
  changeEach(
    table('requests')
      .where('status', '==', 'assigned')
      .where('windowEnd', '<', now)
      .where('windowEnd', '>', subDays(now, REMINDER_DAYS)),
    remind,
  ),
);

export const eraseClosedRequests = scheduled('eraseClosedRequests', 'every day 04:30', (now) =>
  changeEach(
    table('requests')
      .where('erasedAt', '==', null)
      .where('closedAt', '<=', subMonths(now, PRIVATE_DATA_MONTHS)),
    erase,
  ),
);
