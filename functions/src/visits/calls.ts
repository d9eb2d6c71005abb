import { applicationIdSchema } from '@/domain/applications/schema';
import type { JobEvent } from '@/domain/lifecycle/events';
import { visitChangeSchema } from '@/domain/visits/schema';
import type { Role } from '@/types/user';
import type { VisitChange } from '@/types/visit';
import { ownJob, ownJobByApplication } from '../lifecycle/readJob';
import { refuseUnseenClash } from '../lifecycle/clashes';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';

// The schema has seen to it that each action has what it needs.
function eventOf({ action: type, at = '', minutes = 0 }: VisitChange, by: Role): JobEvent {
  if (type === 'propose' || type === 'confirm') return { type, by, at: new Date(at) };
  if (type === 'decline') return { type, by, at: at ? new Date(at) : undefined };
  return type === 'on_my_way' ? { type, by, minutes } : { type, by };
}

export const changeVisit = transactionCall(
  { name: 'changeVisit', who: 'member', perHour: 60, schema: visitChangeSchema },
  async (work, caller, input) => {
    const job = await ownJob(work, caller, input.requestId);
    const isNew = await sendEvent(work, job, eventOf(input, caller.role));
    if (isNew && input.onlyIfFree && input.at)
      await refuseUnseenClash(work, caller.id, job, new Date(input.at));
  },
);

export const reportCannotCome = transactionCall(
  { name: 'reportCannotCome', who: 'installer', perHour: 60, schema: applicationIdSchema },
  async (work, caller, { applicationId }) => {
    await sendEvent(work, await ownJobByApplication(work, caller, applicationId), {
      type: 'cannot_come',
      by: 'installer',
    });
  },
);
