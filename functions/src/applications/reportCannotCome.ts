import { notify } from '../alerts/notify';
import { isBlockedBetween } from '../moderation/blocks';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { stopSharingContact } from '../requests/endRequest';
import { applicationIdSchema, readApplicationOf } from './checks';

/** The request stays assigned: whether to cancel it and post again is the household's choice. */
export const reportCannotCome = transactionCall(
  { name: 'reportCannotCome', who: 'installer', perHour: 60, schema: applicationIdSchema },
  async (work, caller, { applicationId }) => {
    const application = await readApplicationOf(work, caller, applicationId);
    const { requestId, householdId, status, outcome, request } = application;
    if (outcome === 'cannot_come') return;
    const stored = await work.read(table('requests').doc(requestId));
    if (status !== 'accepted' || stored?.status !== 'assigned' || !householdId)
      throw refusal('failed-precondition', 'visit_not_ahead');

    work.update(table('applications').doc(applicationId), { outcome: 'cannot_come' });
    work.update(table('requests').doc(requestId), { installerCannotCome: true });
    stopSharingContact(work, requestId);
    if (!(await isBlockedBetween(work, caller.id, householdId)))
      notify(work, {
        userId: householdId,
        type: 'installer_cannot_come',
        targetId: requestId,
        about: request,
      });
  },
);
