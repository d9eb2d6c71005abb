import { isEqual, partition, pick, uniq } from 'es-toolkit';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { searchDirectory } from '@/domain/directory/search';
import { isInReach } from '@/domain/jobs/reach';
import { isInactiveOn } from '@/domain/profiles/availability';
import { matchingSearch } from '@/domain/requests/matching';
import type { CheckedRequest } from '@/domain/requests/schema';
import type { Alert } from '@/types/alert';
import type { InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { notify } from '../alerts/notify';
import { blockedEitherWay } from '../blocks/lookUp';
import { directoryReader } from '../directory/reader';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { publicContent } from './content';
import type { EarlierInstallers } from './series';

/** Who is to hold an alert for a request, in order, and of which kind. */
export type Audience = Map<string, 'new_request' | 'invited_again'>;

async function takingRequests(work: Work, installerIds: string[]): Promise<InstallerProfile[]> {
  const profiles = await Promise.all(installerIds.map((id) => work.read(table('installers').doc(id))));
  const today = wallClock(work.now).day;
  return profiles.flatMap((profile) =>
    profile && !profile.hidden && !isInactiveOn(profile, today) ? profile : [],
  );
}

/**
 * The installer asked for, and 20 others. Those in `keeping` hold their places; the rest go to earlier
 * applicants, and then to the nearest who match.
 */
export async function audienceOf(
  work: Work,
  request: CheckedRequest & { householdId: string },
  { invited, failed }: EarlierInstallers,
  keeping: string[] = [],
): Promise<Audience> {
  const target = request.targetInstallerId ? [request.targetInstallerId] : [];
  const nearestBut = async (blocked: Iterable<string>): Promise<string[]> => {
    const search = matchingSearch(request, new Set([...target, ...failed, ...blocked]), work.now);
    return (await searchDirectory(directoryReader, search)).map(({ userId }) => userId);
  };
  // Seldom is anyone blocked, so the search does not wait to learn who, and runs again if it must.
  const [blocked, named, nearest] = await Promise.all([
    blockedEitherWay(work, request.householdId),
    takingRequests(work, [...target, ...invited]),
    nearestBut([]),
  ]);
  const others = nearest.some((userId) => blocked.has(userId)) ? await nearestBut(blocked) : nearest;
  const reached = named
    .filter((profile) => isInReach(profile, publicContent(request)))
    .map(({ userId }) => userId);
  const [asked, rest] = partition(
    uniq([...keeping, ...reached, ...others]).filter((userId) => !blocked.has(userId)),
    (userId) => target.includes(userId),
  );
  const chosen = [...asked, ...rest.slice(0, MATCHED_INSTALLERS)];
  return new Map(
    chosen.map((userId) => [userId, invited.includes(userId) ? 'invited_again' : 'new_request']),
  );
}

export function alertsOf(work: Work, requestId: string): Promise<Alert[]> {
  return work.list(
    table('notifications').where('targetId', '==', requestId).where('type', '==', 'new_request'),
  );
}

/** Leaves exactly the audience with an alert for the request. Nobody who holds one already is alerted again. */
export async function alertAudience(
  work: Work,
  input: CheckedRequest,
  audience: Audience,
  held: Alert[] = [],
): Promise<void> {
  const request = pick(publicContent(input), ['category', 'city']);
  for (const { id, userId, about } of held) {
    const ref = table('notifications').doc(id);
    const current = { ...request, time: null };
    if (!audience.has(userId)) work.delete(ref);
    else if (!isEqual(about, current)) work.update(ref, { about: current });
  }
  for (const [userId, kind] of audience) {
    if (!held.some((alert) => alert.userId === userId))
      await notify(work, { userId, kind, targetId: input.id, request });
  }
}
