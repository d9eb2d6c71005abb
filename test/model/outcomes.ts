import { reviewIdOf } from '@/functions/src/reviews/reviewIdOf';
import type { Model } from './model';
import type { Observed } from './observe';

// The model and the server, each reduced to the same sorted lines.

export function expectedOutcome({ people, jobs, alerts }: Model) {
  const lines = Object.values(jobs).flatMap(
    ({ id, status, householdId, installerId, isShared, applications, review }) => [
      `${id} is ${status}`,
      ...Object.entries(applications).map(([by, state]) => `${id} has ${by} ${state}`),
      ...(isShared ? [householdId, installerId!] : [householdId])
        .filter((reader) => people[reader].standing === 'member')
        .map((reader) => `${id} shows its address to ${reader}`),
      ...(review ? [`review ${reviewIdOf(id)} gives ${review.stars}, hidden: ${review.hidden}`] : []),
    ],
  );
  const standings = Object.values(people)
    .filter(({ standing }) => standing !== 'deleted')
    .map(
      ({ id, standing, part, hidden }) =>
        `${id} is ${standing}, listed: ${part === 'installer' && standing === 'member' && !hidden}`,
    );
  return [
    ...lines,
    ...standings,
    ...alerts.filter((alert) => people[alert.split(' ')[0]].standing !== 'deleted'),
  ].sort();
}

export function observedOutcome({
  users,
  profiles,
  requests,
  applications,
  readers,
  reviews,
  alerts,
}: Observed) {
  const isListed = (id: string) => profiles.some(({ userId, hidden }) => userId === id && !hidden);
  return [
    ...requests.flatMap(({ id, status }) => [
      `${id} is ${status}`,
      ...readers[id].map((reader) => `${id} shows its address to ${reader}`),
    ]),
    ...applications.map(({ requestId, installerId, status }) => `${requestId} has ${installerId} ${status}`),
    ...reviews.map(({ id, stars, hidden }) => `review ${id} gives ${stars}, hidden: ${hidden}`),
    ...users.map(
      ({ id, suspension }) => `${id} is ${suspension ? 'suspended' : 'member'}, listed: ${isListed(id)}`,
    ),
    ...alerts
      .filter(({ userId }) => users.some(({ id }) => id === userId))
      .map(({ userId, type, targetId }) => `${userId} ${type} ${targetId}`),
  ].sort();
}
