import { isDeepStrictEqual } from 'node:util';
import { applicationSchemaFor } from '@/domain/applications/schema';
import { distanceKm } from '@/domain/places/distance';
import type { Application, ApplicationInput } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { ServiceRequest } from '@/types/request';
import { installerName } from '@/domain/accounts/names';
import { idOf } from '../platform/ids';
import { cleanInput } from '../platform/input';

export function applicationIdOf(requestId: string, installerId: string): string {
  return idOf('application', requestId, installerId);
}

/** Whether the input says what is stored already, as a retry's does. */
export function repeats(input: Required<ApplicationInput>, stored: Application): boolean {
  return (
    stored.status !== 'withdrawn' &&
    stored.message === input.message &&
    stored.proposedAt.getTime() === Date.parse(input.proposedAt) &&
    isDeepStrictEqual(stored.estimate, input.estimate)
  );
}

/** What the household compares. Refuses a time that the request's window does not allow. */
export function checkedOffer(
  input: ApplicationInput,
  { profile, request }: { profile: InstallerProfile; request: ServiceRequest },
  now: Date,
): Pick<Application, 'message' | 'proposedAt' | 'estimate' | 'installer'> {
  const { message, proposedAt, estimate } = cleanInput(applicationSchemaFor(request), input, now);
  const { ratingAvg, ratingCount, photoKey, authorisations } = profile;
  return {
    message,
    proposedAt: new Date(proposedAt),
    estimate,
    installer: {
      name: installerName(profile),
      distanceKm: distanceKm(profile, request),
      ratingAvg,
      ratingCount,
      photoKey,
      authorisations,
    },
  };
}
