import { serverTimestamp } from 'firebase/firestore/lite';
import { LISTED, MEMBERS, type Member, type World } from './world';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

/** One stored document, and who may do what with it. An operation that is not named is allowed to nobody. */
export type Row = Partial<Record<Operation, readonly Member[]>> & {
  path: string;
  /** For a document that the world does not hold already. */
  document?: object;
  /** The equality filters of the query that lists it. */
  where?: Record<string, unknown>;
  maxListed?: number;
  /** What `create` tries: by default, a copy under another id. */
  created?: { path: string; document: object };
  /** What `update` tries. */
  change?: object;
  /** What a suspended account can still do. */
  whileSuspended?: Operation[];
  /** What needs no account at all. */
  forAnyone?: Operation;
};

const SERVER_ONLY = [
  'accountNames',
  'alertLinks',
  'applicants',
  'callRates',
  'deletionReceipts',
  'deletions',
  'deliveries',
  'evidence',
  'identifiers',
  'keptRecords',
  'keptSuspensions',
  'looks',
  'marketTotals',
  'maskedMessages',
  'media',
  'mediaFiles',
  'pageReviews',
  'reports',
  'sentMessages',
  'signInCodes',
  'signInQuotas',
  'smsBudgets',
  'trackSamples',
  'withheldReplies',
];

export function favourite(householdId: string, installerId: string) {
  const document = { householdId, installerId, list: null, createdAt: serverTimestamp() };
  return { path: `favourites/${householdId}_${installerId}`, document };
}

function marketRows({ people, requests, reviewId, hiddenReviewId }: World): Record<string, Row> {
  const { open, assigned, assignedToHidden, cancelled, completed, longCompleted } = requests;
  const own = { householdId: people.owner.id };
  const rated = { installerId: people.acceptedInstaller.id };
  const application = { path: `applications/${open.applicationId}`, get: ['owner', 'applicant'] } as const;
  const conversation = { ...application, path: `conversations/${open.id}_${people.applicant.id}` };
  const hiddenReview = { path: `reviews/${hiddenReviewId}`, get: ['owner', 'moderator'] } as const;
  const forOne = { path: requests.forOne.path, get: ['owner', 'otherInstaller'] } as const;
  const sides = ['owner', 'acceptedInstaller'] as const;
  return {
    'a profile': {
      path: `installers/${people.applicant.id}`,
      get: MEMBERS,
      where: { hidden: false },
      list: ['moderator'],
    },
    'a hidden profile': {
      path: `installers/${people.hiddenInstaller.id}`,
      get: ['hiddenInstaller', 'moderator'],
      list: ['moderator'],
    },
    'an open request': {
      path: open.path,
      get: ['owner', ...LISTED],
      where: { status: 'open', onlyTarget: false },
      list: LISTED,
    },
    'a request for one installer among theirs': {
      ...forOne,
      where: { status: 'open', targetInstallerId: people.otherInstaller.id },
      list: ['otherInstaller'],
    },
    'a request for one installer among the open ones': { ...forOne, where: { status: 'open' } },
    'an assigned request': { path: assigned.path, get: sides, where: own, list: ['owner'] },
    'a cancelled request': {
      path: cancelled.path,
      get: [...sides, 'applicant'],
      where: { status: 'cancelled', onlyTarget: false },
    },
    'a request past its window': { path: requests.lapsed.path, get: ['owner', 'applicant'] },
    'an erased request': { path: requests.erased.path, get: ['owner'] },
    'an authorisation’s document': {
      path: `authorisations/${people.applicant.id}`,
      document: { installerId: people.applicant.id },
      where: { installerId: people.applicant.id },
      change: { state: 'seen' },
      list: ['applicant'],
    },
    'a review of a deleted installer': {
      path: `reviews/${people.owner.id}`,
      document: { ...own, installerId: 'gone', hidden: false },
      get: ['owner', 'moderator'],
      where: { installerId: 'gone', hidden: false },
      list: ['moderator'],
    },
    'the job of an installer hidden since': {
      path: assignedToHidden.path,
      get: ['owner', 'hiddenInstaller'],
    },
    'the address of an open request': { path: open.contactPath, get: ['owner'], where: own },
    'the address of an assigned request': { path: assigned.contactPath, get: ['owner', 'acceptedInstaller'] },
    'an address shared with no end': { path: assignedToHidden.contactPath, get: ['owner'] },
    'the address of a cancelled request': { path: cancelled.contactPath, get: ['owner'] },
    'the address of a job just completed': {
      path: completed.contactPath,
      get: ['owner', 'acceptedInstaller'],
    },
    'the address of a job long completed': { path: longCompleted.contactPath, get: ['owner'] },
    'an application among its author’s': {
      ...application,
      where: { installerId: people.applicant.id },
      list: ['applicant'],
    },
    'a conversation among its installer’s': {
      ...conversation,
      where: { installerId: people.applicant.id },
      list: ['applicant'],
    },
    'a conversation among its household’s': { ...conversation, where: own, list: ['owner'] },
    'a message': {
      path: `${conversation.path}/messages/first`,
      get: conversation.get,
      list: conversation.get,
      change: { text: 'Changed' },
    },
    'a usual price': { path: 'usualPrices/boiler', document: {}, get: MEMBERS },
    'a visit': {
      path: `applications/${assigned.applicationId}`,
      get: ['owner', 'acceptedInstaller'],
      change: { visit: { at: new Date(0) } },
    },
    'an application among its household’s': { ...application, where: own, list: ['owner'] },
    'a review': {
      path: `reviews/${reviewId}`,
      get: MEMBERS,
      where: { ...rated, hidden: false },
      list: MEMBERS,
    },
    'a hidden review among its installer’s': { ...hiddenReview, where: rated, list: ['moderator'] },
    'a hidden review among its author’s': { ...hiddenReview, where: own, list: ['owner', 'moderator'] },
  };
}

function ownRows({
  people: { owner, applicant, otherInstaller, otherHousehold },
}: World): Record<string, Row> {
  const mine = ['owner'] as const;
  const owned = { userId: owner.id };
  const where = { householdId: owner.id };
  const ofHousehold = { document: { ...where, installerId: applicant.id }, where, get: mine, list: mine };
  const saved = favourite(owner.id, applicant.id);
  const block = {
    path: `blocks/${owner.id}_${otherHousehold.id}`,
    document: { blockerId: owner.id, blockedId: otherHousehold.id },
  };
  return {
    'a user': {
      path: `users/${owner.id}`,
      get: mine,
      whileSuspended: ['get'],
      where: { id: owner.id },
      change: { displayName: 'Ana Pop' },
      update: mine,
    },
    'a home': { ...ofHousehold, path: `homes/${owner.id}` },
    'a job in a service book': { ...ofHousehold, path: `bookEntries/${owner.id}` },
    'an agenda': {
      path: `agendas/${applicant.id}`,
      document: { installerId: applicant.id },
      where: { installerId: applicant.id },
      get: ['applicant'],
    },
    'a month’s figures': {
      path: `figures/${applicant.id}_2027-01`,
      document: { installerId: applicant.id, counts: { won: 1 } },
      where: { installerId: applicant.id },
      change: { counts: { won: 99 } },
      list: ['applicant'],
    },
    'a favourite': {
      path: saved.path,
      document: { ...saved.document, createdAt: new Date(), installer: { phone: applicant.phone } },
      where: { householdId: owner.id },
      created: favourite(owner.id, otherInstaller.id),
      change: { list: 'Casa de la țară' },
      ...Object.fromEntries(OPERATIONS.map((operation) => [operation, mine])),
    },
    'a notification': {
      path: `notifications/${owner.id}`,
      document: { ...owned, type: 'new_application', read: false },
      get: mine,
      where: owned,
      list: mine,
      change: { read: true },
      update: mine,
    },
    'a device token': {
      path: `deviceTokens/${owner.id}`,
      document: owned,
      get: mine,
      where: owned,
      delete: mine,
      whileSuspended: ['get', 'delete'],
    },
    'a block among those made': { ...block, where: { blockerId: owner.id }, list: mine },
    'a block among those received': { ...block, where: { blockedId: otherHousehold.id } },
    'a moderator’s notice': { path: `notices/${owner.id}`, document: owned, get: mine, where: owned },
  };
}

export function rowsOf(world: World): Record<string, Row> {
  const { id } = world.people.owner;
  const document = { userId: id, ownerId: id, reporterId: id };
  return {
    ...marketRows(world),
    ...ownRows(world),
    'the release': { path: 'service/release', document: {}, forAnyone: 'get' },
    'another document of the service': { path: 'service/other', document: {} },
    'a case': { path: 'cases/one', document: {}, list: ['moderator'] },
    'a decision': { path: 'decisions/one', document: {}, list: ['moderator'] },
    'the directory’s tree': { path: 'directory/tree', document: {}, get: MEMBERS },
    'a tile': { path: 'tiles/one', document: {}, get: MEMBERS, list: MEMBERS, maxListed: 30 },
    'a listing': { path: 'listings/one', document: {}, list: MEMBERS },
    ...Object.fromEntries(
      [...SERVER_ONLY, 'unheardOf'].map((name) => [
        `the server’s ${name}`,
        { path: `${name}/${id}`, document, where: { userId: id } },
      ]),
    ),
  };
}
