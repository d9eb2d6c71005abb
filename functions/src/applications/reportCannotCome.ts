import { transactionCall } from '../platform/calls';
import { refusal } from '../platform/refusal';
import { callOffJob } from './callOffJob';
import { applicationIdSchema, readApplicationOf } from './checks';

/** The request stays assigned: whether to cancel it and post again is the household's choice. */
export const reportCannotCome = transactionCall(
  { name: 'reportCannotCome', who: 'installer', perHour: 60, schema: applicationIdSchema },
  async (work, caller, { applicationId }) => {
    const application = await readApplicationOf(work, caller, applicationId);
    const { status, outcome } = application;
    if (outcome === 'cannot_come') return;
    if (status !== 'accepted' || outcome === 'completed')
      throw refusal('failed-precondition', 'visit_not_ahead');
    await callOffJob(work, application);
  },
);
