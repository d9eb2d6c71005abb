import { applicationSchema } from '@/domain/applications/schema';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { readApplicationOf, readOfferSides, refuseUnlessPending } from './checks';
import { applicationIdOf, checkedOffer, repeats } from './offer';

export const editApplication = transactionCall(
  { name: 'editApplication', who: 'installer', perHour: 120, schema: applicationSchema },
  async (work, caller, input) => {
    const applicationId = applicationIdOf(input.requestId, caller.id);
    const application = await readApplicationOf(work, caller, applicationId);
    if (repeats(input, application)) return { applicationId };
    refuseUnlessPending(application, work.now);

    const sides = await readOfferSides(work, caller.id, input.requestId);
    work.update(table('applications').doc(applicationId), checkedOffer(input, sides, work.now));
    return { applicationId };
  },
);
