import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { applicationIdSchema, readApplicationOf, refuseUnlessPending } from './checks';

export const withdrawApplication = transactionCall(
  { name: 'withdrawApplication', who: 'installer', perHour: 120, schema: applicationIdSchema },
  async (work, caller, { applicationId }) => {
    const application = await readApplicationOf(work, caller, applicationId);
    if (application.status === 'withdrawn') return;
    refuseUnlessPending(application, work.now);
    work.update(table('applications').doc(applicationId), { status: 'withdrawn' });
  },
);
