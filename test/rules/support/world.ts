import {
  sampleApplication,
  sampleContact,
  sampleProfile,
  sampleRequest,
  sampleReview,
  sampleUser,
} from '@/dev/sampleDocuments';
import { firestore } from '@/functions/src/platform/firebase';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { sampleVisit } from '../../support/data';

export const HOUSEHOLDS = ['owner', 'otherHousehold', 'moderator', 'formerModerator'] as const;
export const LISTED = ['otherInstaller', 'applicant', 'acceptedInstaller'] as const;
export const INSTALLERS = [...LISTED, 'hiddenInstaller'] as const;
export const MEMBERS = [...HOUSEHOLDS, ...INSTALLERS] as const;
export type Member = (typeof MEMBERS)[number];

/** Each is played by whoever would otherwise be let in, since refusing a stranger proves nothing of them. */
export const LAPSES = ['noRole', 'suspended', 'deleted'] as const;
export type Lapse = (typeof LAPSES)[number];

export type World = ReturnType<typeof worldOf>;
export type Documents = Record<string, object | undefined>;

/** Every member, and the owner's requests in each state. Worlds of different names share no document. */
export function worldOf(name: string) {
  const people = Object.fromEntries(
    MEMBERS.map((member) => [
      member,
      sampleUser({
        id: `${name}-${member}`,
        role: INSTALLERS.some((installer) => installer === member) ? 'installer' : 'household',
        moderator: member === 'moderator',
      }),
    ]),
  ) as Record<Member, User>;
  const profileOf = (member: Member) =>
    sampleProfile(people[member], {
      starCounts: [0, 0, 0, 0, Number(member === 'acceptedInstaller')],
      ...(member === 'hiddenInstaller' && { hidden: true, hiddenReason: 'False claims.' }),
    });
  const documents: Documents = {};
  MEMBERS.forEach((member) => (documents[`users/${people[member].id}`] = people[member]));
  INSTALLERS.forEach((member) => (documents[`installers/${people[member].id}`] = profileOf(member)));

  const addRequest = (label: string, status: ServiceRequest['status'], installer: Member, contact = {}) => {
    const request = sampleRequest(people.owner, {
      id: `${name}-${label}`,
      status,
      applicationCount: 1,
      service: 'boiler',
    });
    const application = sampleApplication(profileOf(installer), request);
    if (status !== 'open') {
      application.status = status === 'cancelled' ? 'rejected' : 'accepted';
      request.acceptedApplicationId = application.id;
      request.acceptedInstallerId = application.installerId;
      application.visit = sampleVisit(request);
      if (status === 'assigned')
        contact = {
          sharedWith: application.installerId,
          sharedUntil: application.visit.sharedUntil,
          ...contact,
        };
    }
    const path = `requests/${request.id}`;
    const contactPath = `${path}/private/contact`;
    documents[path] = request;
    documents[contactPath] = sampleContact(people.owner, request, contact);
    documents[`applications/${application.id}`] = application;
    return { id: request.id, applicationId: application.id, path, contactPath };
  };
  const sharedFor = (hours: number) => ({
    sharedWith: people.acceptedInstaller.id,
    sharedUntil: new Date(Date.now() + hours * 3_600_000),
  });
  const requests = {
    open: addRequest('open', 'open', 'applicant'),
    assigned: addRequest('assigned', 'assigned', 'acceptedInstaller'),
    assignedToHidden: addRequest('kept', 'assigned', 'hiddenInstaller', { sharedUntil: null }),
    cancelled: addRequest('cancelled', 'cancelled', 'acceptedInstaller'),
    completed: addRequest('completed', 'completed', 'acceptedInstaller', sharedFor(24)),
    longCompleted: addRequest('old', 'completed', 'acceptedInstaller', sharedFor(-1)),
    forOne: addRequest('one', 'open', 'otherInstaller'),
    lapsed: addRequest('lapsed', 'open', 'applicant'),
    erased: addRequest('erased', 'completed', 'acceptedInstaller'),
  };
  Object.assign(documents[requests.lapsed.path], { windowEnd: new Date(Date.now() - 1000) });
  Object.assign(documents[requests.forOne.path], {
    onlyTarget: true,
    targetInstallerId: people.otherInstaller.id,
  });
  documents[`applications/${requests.forOne.applicationId}`] = undefined;
  const homeId = `${name}-home`;
  documents[`homes/${homeId}`] = { id: homeId, householdId: people.owner.id, appliances: [] };
  Object.assign(documents[requests.erased.path], { erasedAt: new Date() });
  for (const { id } of [requests.open, requests.lapsed, requests.cancelled])
    documents[`applicants/${id}_${people.applicant.id}`] = { installerId: people.applicant.id };

  const talk = `${requests.open.id}_${people.applicant.id}`;
  const side = { sent: 1, unread: 1, readUntil: null, alertId: null };
  const first = { id: 'first', by: 'installer', text: 'Which floor?', photoKeys: [], createdAt: new Date() };
  documents[`conversations/${talk}/messages/first`] = first;
  documents[`conversations/${talk}`] = {
    id: talk,
    requestId: requests.open.id,
    householdId: people.owner.id,
    installerId: people.applicant.id,
    household: side,
    installer: side,
    lastMessageAt: first.createdAt,
  };

  // Beside the members: an installer whom the owner has blocked, and someone who has signed out elsewhere.
  const blocked = sampleUser({ id: `${name}-blocked`, role: 'installer', isShutOut: true });
  const wary = sampleUser({ id: `${name}-wary`, sessions: { epoch: 2, keptDevice: 'kept' } });
  Object.assign(documents, {
    [`users/${blocked.id}`]: blocked,
    [`installers/${blocked.id}`]: sampleProfile(blocked),
    [`blocks/${people.owner.id}_${blocked.id}`]: { blockerId: people.owner.id, blockedId: blocked.id },
    [`users/${wary.id}`]: wary,
  });

  const addReview = (requestId: string, hidden: boolean) => {
    const review = sampleReview(people.acceptedInstaller.id, {
      requestId,
      householdId: people.owner.id,
      hidden,
    });
    documents[`reviews/${review.id}`] = review;
    return review.id;
  };
  const reviewId = addReview(requests.longCompleted.id, false);
  const hiddenReviewId = addReview(`${name}-older`, true);
  return { people, blocked, wary, documents, requests, homeId, reviewId, hiddenReviewId };
}

/** The user's document after a lapse. An account with no role has only lost its token's claim. */
export function afterLapse(user: User, lapse: Lapse) {
  if (lapse === 'deleted') return undefined;
  return lapse === 'suspended' ? { ...user, suspension: { reason: 'Threats.', at: new Date() } } : user;
}

/** Writes past the rules. A document that is undefined is deleted. */
export async function store(documents: Documents) {
  const batch = firestore.batch();
  for (const [path, document] of Object.entries(documents)) {
    if (document) batch.set(firestore.doc(path), document);
    else batch.delete(firestore.doc(path));
  }
  await batch.commit();
}
