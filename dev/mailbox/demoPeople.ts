import { compact, orderBy, sortBy, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { may, obstacleToApplying } from '@/domain/lifecycle/view';
import { distanceKm } from '@/domain/places/distance';
import { table } from '@/functions/src/platform/collections';
import { auth } from '@/functions/src/platform/auth';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import type { Role } from '@/types/user';
import type { Call } from '../callHandler';
import { LOGINS } from '../logins';
import { ANSWERS, applicationTo, MOVES, type Move } from './moves';

export type Step = {
  id: string;
  /** What the step is listed under. */
  group: string;
  label: string;
  actor: { id: string; role: Role };
  move: Move;
};

export type DemoPeople = {
  /** Those that someone who can sign in has posted or applied to, the latest first. */
  requests(): Promise<ServiceRequest[]>;
  stepsOn(requestId: string): Promise<Step[]>;
  take(step: Step): Promise<unknown>;
};

async function rowsOf<Row>(query: Query<Row>): Promise<Row[]> {
  return (await query.get()).docs.map((row) => row.data());
}

/** The people who fill the map have no account in Auth. */
async function signInIds(): Promise<string[]> {
  return (await auth.listUsers()).users.map(({ uid }) => uid);
}

/** The accounts that visitors made for themselves, for which nobody else acts. */
async function visitorIds(): Promise<string[]> {
  const users = await Promise.all((await signInIds()).map((id) => table('users').doc(id).get()));
  return users
    .filter((user) => !Object.values(LOGINS).includes(user.data()?.email ?? ''))
    .map(({ id }) => id);
}

async function requestById(id: string): Promise<ServiceRequest | undefined> {
  return (await table('requests').doc(id).get()).data();
}

async function requests(): Promise<ServiceRequest[]> {
  const touched = await Promise.all(
    (await signInIds()).map(async (uid) => [
      ...(await rowsOf(table('applications').where('installerId', '==', uid))),
      ...(await rowsOf(table('requests').where('householdId', '==', uid))).map(({ id, createdAt }) => ({
        requestId: id,
        createdAt,
      })),
    ]),
  );
  const latestFirst = uniqBy(orderBy(touched.flat(), ['createdAt'], ['desc']), ({ requestId }) => requestId);
  return compact(await Promise.all(latestFirst.map(({ requestId }) => requestById(requestId))));
}

/** One for each installer who was alerted and may still apply: the one who was asked for, then the nearest. */
async function applyingSteps(
  request: ServiceRequest,
  applications: Application[],
  now: Date,
): Promise<Step[]> {
  const alerts = await rowsOf(table('notifications').where('targetId', '==', request.id));
  const profiles = await Promise.all(
    alerts.map(async ({ userId }) => (await table('installers').doc(userId).get()).data()),
  );
  const free = compact(profiles).filter(
    (profile) =>
      !applications.some(({ installerId }) => installerId === profile.userId) &&
      !obstacleToApplying(request, { profile, isBlocked: false }, now),
  );
  return sortBy(free, [
    ({ userId }) => userId !== request.targetInstallerId,
    (profile) => distanceKm(profile, request),
  ]).map(({ userId, companyName, displayName }) => ({
    id: `apply:${userId}`,
    group: 'An installer nearby',
    label: `${companyName ?? displayName} applies`,
    actor: { id: userId, role: 'installer' },
    move: applicationTo(request, applications.length, now),
  }));
}

/** For a request that asks one installer alone. */
function answeringSteps(request: ServiceRequest, now: Date): Step[] {
  const { id: requestId, targetInstallerId: id, windowStart: at } = request;
  return ANSWERS.flatMap(({ event, answer, words }): Step[] =>
    id && may(event, { request, application: null }, 'installer', now)
      ? [
          {
            id: event,
            group: 'The installer who was asked',
            label: words,
            actor: { id, role: 'installer' },
            move: ['answerRequest', { requestId, answer, at }],
          },
        ]
      : [],
  );
}

function jobSteps(request: ServiceRequest, application: Application, now: Date): Step[] {
  const job = { request, application };
  const sides = [
    { role: 'installer', id: application.installerId, name: application.installer.name },
    { role: 'household', id: request.householdId, name: request.householdName },
  ] as const;
  return MOVES.flatMap(({ event, words, move }) =>
    sides.flatMap(({ role, id, name }) =>
      id && may(event, job, role, now)
        ? {
            id: `${event}:${role}:${application.id}`,
            group: `With ${application.installer.name}`,
            label: `${name} ${words}`,
            actor: { id, role },
            move: move(job, now),
          }
        : [],
    ),
  );
}

async function stepsOn(requestId: string): Promise<Step[]> {
  const now = new Date();
  const [request, applications, visitors] = await Promise.all([
    requestById(requestId),
    rowsOf(table('applications').where('requestId', '==', requestId)),
    visitorIds(),
  ]);
  if (!request) return [];
  const isOurs = ({ actor }: Step): boolean => !visitors.includes(actor.id);
  return [
    ...(await applyingSteps(request, applications, now)).filter(isOurs).slice(0, 1),
    ...answeringSteps(request, now).filter(isOurs),
    ...applications.flatMap((application) => jobSteps(request, application, now)).filter(isOurs),
  ];
}

/** The other side of a lone visitor's request. They act through the real calls, and only when asked to. */
export function demoPeople(call: Call): DemoPeople {
  return { requests, stepsOn, take: ({ actor, move }) => call(actor, ...move) };
}
