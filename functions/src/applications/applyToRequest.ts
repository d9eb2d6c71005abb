import { applicationSchema } from '@/domain/applications/schema';
import { obstacleToApplying } from '@/domain/jobs/reach';
import { notify } from '../alerts/notify';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { readOfferSides } from './checks';
import { applicationIdOf, checkedOffer, repeats } from './offer';

export const applyToRequest = transactionCall(
  { name: 'applyToRequest', who: 'installer', perHour: 120, schema: applicationSchema },
  async (work, caller, input) => {
    const applicationId = applicationIdOf(input.requestId, caller.id);
    const ref = table('applications').doc(applicationId);
    const earlier = await work.read(ref);
    if (earlier && repeats(input, earlier)) return { applicationId };
    if (earlier) throw refusal('already-exists', 'already_applied');

    const { profile, request } = await readOfferSides(work, caller.id, input.requestId);
    const obstacle = obstacleToApplying(profile, request, work.now);
    if (obstacle) throw refusal('failed-precondition', obstacle);

    const { id, householdId, title, category, city, windowStart, windowEnd } = request;
    work.set(ref, {
      ...checkedOffer(input, { profile, request }, work.now),
      id: applicationId,
      requestId: id,
      installerId: caller.id,
      householdId,
      status: 'pending',
      rejectionReason: null,
      outcome: null,
      request: { title, category, city, windowStart, windowEnd },
      createdAt: work.now,
    });
    work.update(table('requests').doc(id), { applicationCount: request.applicationCount + 1 });
    notify(work, {
      userId: householdId,
      type: 'new_application',
      targetId: id,
      about: request,
      cause: applicationId,
    });
    return { applicationId };
  },
);
