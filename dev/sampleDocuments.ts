import { randomUUID } from 'node:crypto';
import { DEFAULT_ALERTS } from '@/constants/alerts';
import { FORMAT_VERSION } from '@/constants/app';
import { shortName } from '@/domain/accounts/names';
import { applicantCopyOf, requestCopyOf } from '@/domain/applications/copies';
import { postedRequest } from '@/domain/lifecycle/postedRequest';
import { nameWordsOf } from '@/domain/moderation/nameWords';
import { locate } from '@/domain/places';
import { approximatePoint } from '@/domain/places/distance';
import { ratingFrom } from '@/domain/reviews/ratings';
import { applicationIdOf } from '@/functions/src/platform/ids';
import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { RequestContact, ServiceRequest } from '@/types/request';
import type { Review } from '@/types/review';
import type { User } from '@/types/user';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';

// Whole, ordinary documents for the demo and the tests to vary.

export const CLUJ = { placeId: 681290, lat: 46.7667, lng: 23.6 };

/** A Romanian clock time, some days from today. */
export function daysFromNow(days: number, time: string): Date {
  return instantAt(shiftDay(wallClock(new Date()).day, days), time);
}

export function sampleUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    role: 'household',
    displayName: 'Maria Popescu',
    phone: '+40722000111',
    provedPhone: null,
    email: null,
    language: 'ro',
    alerts: DEFAULT_ALERTS,
    moderator: false,
    suspension: null,
    formatVersion: FORMAT_VERSION,
    createdAt: new Date(),
    ...fields,
  };
}

export function sampleProfile(
  user: Pick<User, 'id' | 'displayName' | 'phone'>,
  fields: Partial<InstallerProfile> = {},
): InstallerProfile {
  const starCounts = fields.starCounts ?? [0, 0, 0, 0, 0];
  return {
    ...locate({ ...CLUJ, ...fields }),
    ...ratingFrom(starCounts),
    userId: user.id,
    displayName: user.displayName,
    nameWords: nameWordsOf({ ...user, ...fields }),
    isCompany: false,
    companyName: null,
    cui: null,
    phone: user.phone,
    photoKey: null,
    photoUrl: null,
    workPhotoKeys: [],
    categories: ['thermal'],
    services: [],
    authorisations: [],
    description: 'Reparații și revizii de centrale și calorifere.',
    radiusKm: 25,
    schedule: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '18:00' })),
    takesEmergencies: false,
    inactiveFrom: null,
    inactiveUntil: null,
    starCounts,
    completedJobs: 0,
    hidden: false,
    hiddenReason: null,
    ...fields,
  };
}

export function sampleRequest(household: User, fields: Partial<ServiceRequest> = {}): ServiceRequest {
  const { id = randomUUID(), createdAt = new Date() } = fields;
  const posted = {
    ...locate({ ...CLUJ, ...fields }),
    id,
    seriesId: id,
    householdId: household.id,
    householdName: shortName(household.displayName),
    category: 'thermal' as const,
    title: 'Centrala nu pornește',
    description: 'Afișează eroarea E10 de aseară și nu mai avem apă caldă.',
    photoKeys: [],
    windowStart: daysFromNow(1, '09:00'),
    windowEnd: daysFromNow(1, '12:00'),
    targetInstallerId: null,
    onlyTarget: false,
    urgent: false,
    notifiedCount: 0,
  };
  return {
    ...postedRequest(posted, createdAt),
    ...fields,
    ...approximatePoint({ ...CLUJ, ...fields }),
  };
}

export function sampleContact(
  household: User,
  request: ServiceRequest,
  fields: Partial<RequestContact> = {},
): RequestContact {
  return {
    address: 'Str. Teilor nr. 14, bl. M3, sc. B, et. 4, ap. 52',
    phone: household.phone,
    lat: request.lat + 0.002,
    lng: request.lng + 0.003,
    householdId: household.id,
    sharedWith: null,
    sharedUntil: null,
    ...fields,
  };
}

export function sampleApplication(
  profile: InstallerProfile,
  request: ServiceRequest,
  fields: Partial<Application> = {},
): Application {
  const { proposedAt = request.windowStart, createdAt = new Date() } = fields;
  return {
    id: applicationIdOf(request.id, profile.userId),
    requestId: request.id,
    seriesId: request.seriesId,
    installerId: profile.userId,
    householdId: request.householdId,
    message: 'Pot trece la începutul intervalului.',
    proposedAt,
    estimate: null,
    status: 'pending',
    rejectionReason: null,
    timeTaken: false,
    visit: null,
    installer: applicantCopyOf(profile, request),
    request: requestCopyOf(request),
    history: [{ event: 'applied', by: 'installer', at: createdAt, time: proposedAt }],
    createdAt,
    ...fields,
  };
}

export function sampleReview(installerId: string, fields: Partial<Review> = {}): Review {
  return {
    id: fields.requestId ? reviewIdOf(fields.requestId) : randomUUID(),
    requestId: null,
    householdId: null,
    authorName: 'Maria P.',
    installerId,
    stars: 5,
    text: 'A venit repede și a lăsat curat.',
    reply: null,
    hidden: false,
    hiddenReason: null,
    replyHidden: false,
    createdAt: new Date(),
    ...fields,
  };
}
