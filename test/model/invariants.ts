import { addDays } from 'date-fns/addDays';
import { countBy, groupBy, range, sortBy } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';
import { encodeRow } from '@/domain/directory/rows';
import { tileIdOf } from '@/domain/directory/tree';
import type { Application } from '@/types/application';
import type { Action } from './model';
import type { Observed } from './observe';

// These need only what is stored and which actions were ever sent, not their order, so they
// hold however many calls ran at once. Each returns what is wrong.

type Invariant = (
  state: Observed,
  wasSent: (...words: unknown[]) => boolean,
  posters: Map<string, string>,
) => string[];

const unlessEqual = (subject: string, found: unknown, expected: unknown) =>
  isDeepStrictEqual(found, expected)
    ? []
    : [`${subject}: ${JSON.stringify(found)}, not ${JSON.stringify(expected)}`];

const happened = ({ history }: Application, event: string, by?: string) =>
  history.filter((entry) => entry.event === event && (!by || entry.by === by)).length;

const oneAccepted: Invariant = ({ requests, applications }) =>
  requests.flatMap(({ id, status, acceptedApplicationId }) => {
    const own = applications.filter(({ requestId }) => requestId === id);
    const idsWith = (wanted: string) => own.filter((one) => one.status === wanted).map((one) => one.id);
    const chosen = own.find((one) => one.id === acceptedApplicationId);
    const hasOne = ['assigned', 'completed'].includes(status) && chosen?.rejectionReason !== 'removed';
    return [
      ...unlessEqual(`accepted for ${id}`, idsWith('accepted'), hasOne ? [acceptedApplicationId] : []),
      ...(status === 'open' ? [] : unlessEqual(`pending for ${status} ${id}`, idsWith('pending'), [])),
    ];
  });

const rightReaders: Invariant = ({ requests, applications, users, blocks, readers }, wasSent) =>
  requests.flatMap(({ id, householdId, acceptedApplicationId, acceptedInstallerId: installerId }) => {
    const members = (...ids: unknown[]) =>
      users
        .filter((user) => ids.includes(user.id) && !user.suspension)
        .map((user) => user.id)
        .sort();
    const chosen = applications.find((one) => one.id === acceptedApplicationId);
    const pair = [householdId, installerId];
    const isBlocked = blocks.some(
      ({ blockerId, blockedId }) => pair.includes(blockerId) && pair.includes(blockedId),
    );
    const isEntitled =
      householdId &&
      chosen?.status === 'accepted' &&
      ['planned', 'done', 'completed'].includes(chosen.visit.stage) &&
      !happened(chosen, 'closed') &&
      !isBlocked;
    // Each of these takes the address away for good, and can leave no trace once it is over.
    const mayHaveLostIt =
      wasSent('block', ...pair) ||
      wasSent('suspend', installerId) ||
      wasSent('hideProfile', installerId) ||
      wasSent('removeRequest', id);
    const reads = isEntitled && (!mayHaveLostIt || readers[id].includes(installerId!));
    return unlessEqual(`readers of ${id}`, readers[id], members(householdId, reads && installerId));
  });

const trueRatings: Invariant = ({ profiles, reviews, applications }, _, posters) =>
  profiles.flatMap(({ userId, ratingAvg, ratingCount, completedJobs }) => {
    const visible = reviews.filter(({ installerId, hidden }) => installerId === userId && !hidden);
    const tenths = visible.reduce((sum, { stars }) => sum + stars * 10, 0);
    const jobs = applications.filter(
      ({ installerId, visit }) => installerId === userId && visit?.stage === 'completed',
    );
    const expected = [
      visible.length,
      visible.length && Math.round(tenths / visible.length) / 10,
      Object.values(countBy(jobs, ({ requestId }) => posters.get(requestId))).reduce(
        (sum, count) => sum + Math.min(2, count),
        0,
      ),
    ];
    return unlessEqual(
      `reviews, rating and jobs of ${userId}`,
      [ratingCount, ratingAvg, completedJobs],
      expected,
    );
  });

const trueVisitsKept: Invariant = ({ profiles, applications, trackSamples }) =>
  profiles.flatMap(({ userId }) => {
    const { visits = [] } = trackSamples.find(({ installerId }) => installerId === userId) ?? {};
    const own = applications.filter((one) => one.installerId === userId && one.householdId && one.visit);
    // Who blocked is stored nowhere, so a visit that a block ended may count or not.
    const ended = own.filter(
      (one) =>
        ['completed', 'no_show'].includes(one.visit.stage) ||
        (one.visit.at && happened(one, 'called_off', 'installer')) ||
        (one.visit.stage === 'called_off' && visits.some(({ applicationId }) => applicationId === one.id)),
    );
    const latestTwo = Object.values(
      groupBy(sortBy(ended, ['createdAt']), ({ householdId }) => householdId),
    ).flatMap((some) => some.slice(-2));
    // Only the latest 50 are held.
    return applications.filter((one) => one.installerId === userId && one.visit).length > 50
      ? []
      : unlessEqual(
          `visits kept and missed by ${userId}`,
          visits.map(({ applicationId, isKept }) => `${applicationId} ${isKept}`).sort(),
          latestTwo.map(({ id, visit }) => `${id} ${visit.stage === 'completed'}`).sort(),
        );
  });

const TOLD_TO_THE_OTHER_SIDE = {
  proposed: 'time_proposed',
  agreed: 'time_confirmed',
  on_my_way: 'on_my_way',
  done: 'work_done',
};

/** What is stored does not tell how many of these are due. The model test counts them. */
const UNCOUNTED = [
  'application_changed',
  'application_withdrawn',
  'new_time_needed',
  'time_declined',
  'completion_reminder',
  'closing_soon',
];

const alertsOnce: Invariant = ({ users, requests, applications, reviews, ...state }, wasSent) => {
  const alerts = state.alerts.filter(({ type }) => !UNCOUNTED.includes(type));
  const living = new Set<unknown>(users.map(({ id }) => id));
  const [due, sent] = [new Map<string, number>(), new Map<string, number>()];
  const count = (tally: typeof due, userId: unknown, ...what: string[]) => {
    const key = [userId, ...what].join(' ');
    if (living.has(userId)) tally.set(key, (tally.get(key) ?? 0) + 1);
  };
  const surelyHears = ({ householdId, installerId }) =>
    householdId && !wasSent('block', householdId, installerId);
  const rejections = { other_chosen: 'application_rejected', request_cancelled: 'request_cancelled' };

  for (const { userId, type, targetId } of alerts) count(sent, userId, type, targetId);
  for (const { id, householdId, acceptedInstallerId, status } of requests) {
    count(due, acceptedInstallerId, 'application_accepted', id);
    if (status === 'expired') count(due, householdId, 'request_expired', id);
  }
  for (const application of applications) {
    const { requestId, householdId, installerId, rejectionReason } = application;
    count(due, householdId, 'new_application', requestId);
    for (const [event, type] of Object.entries(TOLD_TO_THE_OTHER_SIDE)) {
      range(happened(application, event, 'installer')).forEach(() =>
        count(due, householdId, type, requestId),
      );
      range(happened(application, event, 'household')).forEach(() =>
        count(due, installerId, type, requestId),
      );
    }
    const hadFailed = happened(application, 'called_off') || happened(application, 'no_show');
    if (rejectionReason! in rejections && surelyHears(application) && !hadFailed)
      count(due, installerId, rejections[rejectionReason!], requestId);
  }
  for (const { id, installerId } of reviews.filter(
    (review) => surelyHears(review) && !(review.isRepeat && review.hidden),
  ))
    count(due, installerId, 'review_received', id);
  return [
    ...[...new Set([...due.keys(), ...sent.keys()])].flatMap((key) =>
      unlessEqual(key, sent.get(key) ?? 0, due.get(key) ?? 1),
    ),
    // An alert's id is made from what it says, so one sent twice shows as written over.
    ...alerts
      .filter(({ isRewritten }) => isRewritten)
      .map(({ userId, type }) => `${userId} was sent ${type} twice`),
  ];
};

const trueDirectory: Invariant = ({ profiles, users, tree, tiles, listings }) => {
  const listed = profiles.filter(({ hidden }) => !hidden);
  const rows = [
    ...tiles.flatMap((tile) => Object.entries(tile.rows).map(([id, row]) => `${tile.path} ${id} ${row}`)),
    ...listings.map(({ path, row }) => `${path} ${row}`),
  ];
  const expected = listed.flatMap((profile) => [
    `tiles/${tileIdOf(tree, profile)} ${profile.userId} ${encodeRow(profile)}`,
    `listings/${profile.userId} ${encodeRow(profile)}`,
  ]);
  const lapsed = listed.filter(({ userId }) => users.find(({ id }) => id === userId)?.suspension !== null);
  return [
    ...unlessEqual('the directory', rows.sort(), expected.sort()),
    ...unlessEqual('listed though suspended or deleted', lapsed, []),
  ];
};

const noUnchosenOverlap: Invariant = ({ applications }) => {
  const ahead = applications.filter(({ visit }) => visit?.stage === 'planned' && visit.at > new Date());
  const agreedAt = ({ history }: Application) =>
    history.findLast(({ event }) => event === 'accepted' || event === 'agreed').at;
  const chosenAt = ({ history, visit }: Application) =>
    history.findLast(
      ({ by, time, event }) => by === 'installer' && event !== 'declined' && +time === +visit.at,
    ).at;
  return ahead.flatMap((one, index) =>
    ahead
      .slice(index + 1)
      .filter(
        (other) =>
          other.installerId === one.installerId && Math.abs(other.visit.at - one.visit.at) < 7_200_000,
      )
      .filter((other) => chosenAt(one) < agreedAt(other) && chosenAt(other) < agreedAt(one))
      .map(
        (other) => `${one.requestId} and ${other.requestId} overlap, which ${one.installerId} never chose`,
      ),
  );
};

/** The furthest window's end, and the days after it until the request closes. */
const LONGEST_SHARING_DAYS = 120 + 14;

const everySharingEnds: Invariant = ({ contacts }) =>
  contacts
    .filter(
      ({ sharedWith, sharedUntil }) =>
        sharedWith && !(sharedUntil?.toDate() < addDays(new Date(), LONGEST_SHARING_DAYS)),
    )
    .map(({ path }) => `${path} is shared with no end`);

const INVARIANTS = [
  oneAccepted,
  rightReaders,
  trueRatings,
  trueVisitsKept,
  alertsOnce,
  trueDirectory,
  noUnchosenOverlap,
  everySharingEnds,
];

export function brokenInvariants(state: Observed, history: Action[]) {
  const keyOf = (...words: unknown[]) => words.map(String).sort().join();
  const sent = new Set(
    history.flatMap(({ kind, by, personId, jobId }) => [
      keyOf(kind, by, personId),
      keyOf(kind, personId),
      keyOf(kind, jobId),
    ]),
  );
  const posters = new Map(
    history.filter(({ kind }) => kind.startsWith('post')).map(({ id, by }) => [id, by]),
  );
  return INVARIANTS.flatMap((invariant) =>
    invariant(state, (...words) => sent.has(keyOf(...words)), posters),
  );
}
