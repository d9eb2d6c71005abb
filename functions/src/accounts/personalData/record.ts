import { subMonths } from 'date-fns/subMonths';
import { omit, pick } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { MODERATION_MONTHS } from '@/constants/moderation';
import { identifiersOf } from '@/domain/accounts/identifiers';
import { naming } from '@/domain/alerts/facts';
import { copyAfterLeaving } from '@/domain/favourites/lists';
import { profileContent } from '@/domain/moderation/content';
import type { Role } from '@/types/user';
import { deleteBlock } from '../../blocks/storeBlock';
import { storeProfile } from '../../directory/storeProfile';
import { changeTrackRecord } from '../../lifecycle/trackRecord';
import { eraseReport } from '../../moderation/reportContent';
import { table, type Collections, type Subcollections } from '../../platform/collections';
import { mailboxHash } from '../../platform/keyedHash';
import { codesRef } from '../codes';
import { identifierRef } from '../identifiers';
import { keepRecord } from '../keptRecords';
import { keepSuspension } from '../keptSuspensions';
import { CONVERSATION_DATA } from './conversationRow';
import { BOOK_DATA, HOME_DATA } from './homeRows';
import { APPLICATION_DATA, REQUEST_DATA, REVIEW_DATA } from './jobRows';
import { CASE_DATA, EVIDENCE_DATA } from './moderationRows';
import type { Link, PersonalData } from './row';

const NAMES_NOBODY: PersonalData<never> = { links: [], kept: 'while in use' };
const NAMES_NOBODY_AND_EXPIRES: PersonalData<never> = { links: [], kept: 'until expireAt' };
const OWN_BOOKKEEPING: PersonalData<never> = {
  links: [{ field: 'userId', erased: 'deleted' }],
  kept: 'until expireAt',
};

/** `storeProfile` takes a row out together with its profile. */
const FOLLOWS_THE_PROFILE = NAMES_NOBODY;

type Rows = {
  [Name in keyof (Collections & Subcollections)]: PersonalData<(Collections & Subcollections)[Name]>;
};

/** What each collection holds of a person: how it is exported and erased, and how long it is kept. Erased in this order. */
export const PERSONAL_DATA: Rows = {
  users: {
    links: [
      {
        field: 'id',
        exported: { as: 'account', single: true, view: (user) => omit(user, ['isShutOut', 'sessions']) },
        erased: 'closing',
      },
    ],
    close: (work, { id }) => work.delete(table('users').doc(id)),
    kept: 'while in use',
  },
  accountNames: {
    links: [{ field: 'userId', erased: 'closing' }],
    close: (work, { id }) => work.delete(table('accountNames').doc(id)),
    kept: 'while in use',
  },
  identifiers: {
    links: [{ field: 'userId', erased: 'closing' }],
    close: (work, user) =>
      identifiersOf(user).forEach((identifier) => work.delete(identifierRef(identifier))),
    kept: 'while in use',
  },
  signInCodes: {
    links: [],
    close: (work, user) => identifiersOf(user).forEach((identifier) => work.delete(codesRef(identifier))),
    kept: 'until expireAt',
  },
  keptSuspensions: {
    links: [],
    close: (work, user) => keepSuspension(work, user, identifiersOf(user).map(mailboxHash)),
    kept: 'until expireAt',
  },
  keptRecords: {
    links: [
      { field: 'userId', erased: 'deleted' },
      {
        field: 'blockerIds',
        among: true,
        erased: (work, { blockerIds }, ref, { userId }) =>
          work.update(ref, { blockerIds: blockerIds.filter((id) => id !== userId) }),
      },
    ],
    close: (work, user) => keepRecord(work, user, identifiersOf(user)),
    kept: 'until expireAt',
  },
  installers: {
    links: [
      {
        field: 'userId',
        role: 'installer',
        exported: { as: 'profile', single: true, photos: (profile) => profileContent(profile).photoKeys },
        erased: 'closing',
      },
    ],
    close: async (work, { id }) =>
      storeProfile(work, await work.read(table('installers').doc(id)), undefined),
    kept: 'while in use',
  },
  agendas: {
    links: [
      {
        field: 'installerId',
        role: 'installer',
        exported: { as: 'agenda', single: true },
        erased: 'deleted',
      },
    ],
    kept: 'while in use',
  },
  authorisations: {
    links: [
      {
        field: 'installerId',
        role: 'installer',
        exported: { as: 'authorisations', photos: ({ photoKey }) => [photoKey] },
        erased: 'deleted',
      },
    ],
    kept: 'while in use',
  },
  tiles: FOLLOWS_THE_PROFILE,
  listings: FOLLOWS_THE_PROFILE,
  requests: REQUEST_DATA,
  // The contact document is exported, erased and swept with its request.
  private: { links: [], kept: 'while in use' },
  applications: APPLICATION_DATA,
  homes: HOME_DATA,
  bookEntries: BOOK_DATA,
  // After the applications, whose ending is still counted.
  figures: {
    links: [{ field: 'installerId', role: 'installer', exported: { as: 'figures' }, erased: 'deleted' }],
    kept: 'until expireAt',
  },
  trackSamples: {
    links: [
      {
        field: 'installerId',
        role: 'installer',
        exported: {
          as: 'trackRecord',
          single: true,
          view: ({ answers, visits }) => ({
            answers: answers.map((one) => omit(one, ['householdId'])),
            visits: visits.map((one) => omit(one, ['householdId'])),
          }),
        },
        erased: 'deleted',
      },
      {
        field: 'householdIds',
        among: true,
        role: 'household',
        // They go whole, or a friend could earn the installer more of them by starting again.
        erased: (work, { installerId }, _, { userId }) =>
          changeTrackRecord(work, installerId, (samples) => ({
            visits: samples.visits.filter(({ householdId }) => householdId !== userId),
            answers: samples.answers.filter(({ householdId }) => householdId !== userId),
          })),
      },
    ],
    kept: 'while in use',
  },
  marketTotals: NAMES_NOBODY,
  conversations: CONVERSATION_DATA,
  // Both are exported, erased and swept with their conversation.
  messages: { links: [], kept: 'while in use' },
  maskedMessages: { links: [], kept: 'while in use' },
  usualPrices: NAMES_NOBODY,
  applicants: {
    links: [{ field: 'installerId', role: 'installer', erased: 'deleted' }],
    kept: 'while in use',
  },
  reviews: REVIEW_DATA,
  // A copy of reviews that are exported themselves. `storeReview` keeps it in step when their author leaves.
  pageReviews: {
    links: [{ field: 'installerId', role: 'installer', erased: 'deleted' }],
    kept: 'while in use',
  },
  favourites: {
    links: [
      {
        field: 'householdId',
        role: 'household',
        exported: {
          as: 'favourites',
          view: (favourite) => pick(favourite, ['installerId', 'list', 'createdAt']),
        },
        erased: 'deleted',
      },
      {
        field: 'installerId',
        role: 'installer',
        erased: (work, { installer }, ref) => work.update(ref, { installer: copyAfterLeaving(installer) }),
      },
    ],
    kept: 'while in use',
  },
  deviceTokens: {
    links: [{ field: 'userId', exported: { as: 'devices' }, erased: 'deleted' }],
    kept: 'while in use',
  },
  // After the jobs, whose ending consults the blocks and may still draw an alert to the inbox.
  notifications: {
    links: [
      { field: 'userId', exported: { as: 'notifications' }, erased: 'deleted' },
      {
        field: 'about.installerIds',
        among: true,
        role: 'installer',
        erased: (work, { about }, ref, { userId }) =>
          about?.installers &&
          work.update(ref, {
            about: { ...about, ...naming(about.installers.filter(({ id }) => id !== userId)) },
          }),
      },
    ],
    kept: 'until expireAt',
  },
  blocks: {
    links: [
      { field: 'blockerId', exported: { as: 'blocks' }, erased: deleteBlock },
      { field: 'blockedId', erased: 'deleted' },
    ],
    kept: 'while in use',
  },
  reports: {
    links: [
      {
        field: 'reporterId',
        exported: {
          as: 'reports',
          view: (report) => pick(report, ['target', 'reason', 'details', 'createdAt']),
        },
        erased: (work, _, ref) => work.update(ref, { reporterId: null }),
      },
      { field: 'authorId', erased: 'kept' },
    ],
    kept: {
      due: (now) => table('reports').where('createdAt', '<', subMonths(now, MODERATION_MONTHS)),
      erase: eraseReport,
    },
  },
  // After the reviews and authorisations, as it reads what is left of them.
  cases: CASE_DATA,
  evidence: EVIDENCE_DATA,
  decisions: {
    links: [
      { field: 'author.id', erased: (work, _, ref) => work.update(ref, { author: null }) },
      { field: 'moderator.id', erased: (work, _, ref) => work.update(ref, { moderator: null }) },
    ],
    kept: 'until expireAt',
  },
  notices: {
    links: [{ field: 'userId', exported: { as: 'notices' }, erased: 'deleted' }],
    kept: 'until expireAt',
  },
  withheldReplies: {
    links: [{ field: 'installerId', role: 'installer', erased: 'deleted' }],
    kept: 'until expireAt',
  },
  callRates: OWN_BOOKKEEPING,
  deliveries: OWN_BOOKKEEPING,
  sentMessages: OWN_BOOKKEEPING,
  alertLinks: OWN_BOOKKEEPING,
  looks: { links: [{ field: 'installerId', role: 'installer', erased: 'deleted' }], kept: 'until expireAt' },
  // It goes last of all, once the rest of the erasure has succeeded.
  deletions: { links: [{ field: 'userId', erased: 'kept' }], kept: 'while in use' },
  deletionReceipts: NAMES_NOBODY_AND_EXPIRES,
  smsBudgets: NAMES_NOBODY_AND_EXPIRES,
  signInQuotas: NAMES_NOBODY_AND_EXPIRES,
  directory: NAMES_NOBODY,
  service: NAMES_NOBODY,
};

/** Every way in which stored documents lead to this person, each with the query that finds them. */
export function linksTo(userId: string, role: Role): { link: Link<unknown>; found: Query<unknown> }[] {
  return Object.entries(PERSONAL_DATA).flatMap(([name, { links }]: [string, PersonalData<unknown>]) =>
    links
      .filter((link) => (link.role ?? role) === role)
      .map((link) => ({
        link,
        found: table(name as keyof Collections).where(
          link.field,
          link.among ? 'array-contains' : '==',
          userId,
        ),
      })),
  );
}
