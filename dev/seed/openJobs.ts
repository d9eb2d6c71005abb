import { addMinutes } from 'date-fns/addMinutes';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { isInReach } from '@/domain/jobs/reach';
import type { JobEvent } from '@/domain/lifecycle/events';
import type { Job } from '@/domain/lifecycle/state';
import { decide } from '@/domain/lifecycle/table';
import { takesRequests } from '@/domain/requests/matching';
import { applicationIdOf } from '@/functions/src/platform/ids';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import type { Random } from '../random';

export function played(job: Job, event: JobEvent, at: Date): Job {
  const outcome = decide(job, event, at);
  if ('refused' in outcome) throw new Error(`The demo's ${event.type} was refused: ${outcome.refused}.`);
  return outcome.job;
}

/** An open request as a working market would have it by now: told to these installers, and mostly answered. */
export function answeredByNow(random: Random, posted: ServiceRequest, installers: InstallerProfile[]): Job {
  const answeredAt = addMinutes(posted.createdAt, random.between(3, 30));
  const told = installers.filter((one) => isInReach(one, posted) && takesRequests(one, answeredAt));
  const request = { ...posted, notifiedCount: Math.min(told.length, MATCHED_INSTALLERS) };
  if (told.length === 0 || !random.chance(0.85) || answeredAt > new Date())
    return { request, application: null };

  const profile = random.pick(told);
  const id = applicationIdOf(request.id, profile.userId);
  const terms = { message: 'Pot veni dimineață.', proposedAt: request.windowStart, estimate: null };
  return played(
    { request: { ...request, answeredAt, lookedCount: 1 }, application: null },
    { type: 'apply', by: 'installer', id, terms, profile, isBlocked: false },
    answeredAt,
  );
}
