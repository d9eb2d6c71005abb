import { pick } from 'es-toolkit';
import type { ApplicantIdentity, Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { Point } from '@/types/place';
import type { ServiceRequest } from '@/types/request';
import { installerName } from '../accounts/names';
import { distanceKm } from '../places/distance';

// What an application repeats of its installer and its request.

export function applicantIdentityOf(profile: InstallerProfile | undefined): ApplicantIdentity {
  if (!profile) return { name: '', phone: null, photoKey: null, authorisations: [] };
  const { hidden, phone, photoKey, authorisations } = profile;
  const name = installerName(profile);
  return hidden
    ? { name, phone: null, photoKey: null, authorisations: [] }
    : { name, phone, photoKey, authorisations };
}

export function applicantCopyOf(profile: InstallerProfile, request: Point): Application['installer'] {
  const { ratingAvg, ratingCount, inactiveFrom, inactiveUntil, revision = 0 } = profile;
  const standing = {
    ratingAvg,
    ratingCount,
    inactiveFrom,
    inactiveUntil,
    revision,
    distanceKm: distanceKm(profile, request),
  };
  return { ...applicantIdentityOf(profile), ...standing };
}

export function requestCopyOf(request: ServiceRequest): Application['request'] {
  return pick(request, [
    'title',
    'category',
    'city',
    'lat',
    'lng',
    'windowStart',
    'windowEnd',
    'householdName',
  ]);
}
