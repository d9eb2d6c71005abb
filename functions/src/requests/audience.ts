import { isInactiveOn } from '@/domain/profiles/availability';
import { searchDirectory } from '@/domain/directory/search';
import { matchingSearch } from '@/domain/requests/matching';
import { locate } from '@/domain/places';
import type { CheckedRequest } from '@/domain/requests/schema';
import { wallClock } from '@/utils/romanianTime';
import type { AlertType } from '@/types/alert';
import { notify } from '../alerts/notify';
import { directoryReader } from '../directory/reader';
import { blockedEitherWay } from '../blocks/lookUp';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** Those who already have this alert about a request. */
export async function alreadyAlerted(work: Work, requestId: string, type: AlertType): Promise<string[]> {
  const alerts = await work.list(
    table('notifications').where('targetId', '==', requestId).where('type', '==', type),
  );
  return alerts.map((alert) => alert.userId);
}

async function takesRequests(work: Work, installerId: string): Promise<boolean> {
  const profile = await work.read(table('installers').doc(installerId));
  return profile !== undefined && !profile.hidden && !isInactiveOn(profile, wallClock(work.now).day);
}

/** The nearest matching installers, and besides them the one asked for. */
export async function audienceOf(
  work: Work,
  householdId: string,
  request: CheckedRequest,
): Promise<string[]> {
  const target = request.targetInstallerId;
  const nearestBut = async (excluded: Set<string>): Promise<string[]> =>
    (await searchDirectory(directoryReader, matchingSearch(request, excluded, work.now))).map(
      ({ userId }) => userId,
    );

  // Seldom is anyone left out, so the search does not wait to learn who, and runs again if it must.
  const [blocked, asked, nearest] = await Promise.all([
    blockedEitherWay(work, householdId),
    target ? takesRequests(work, target).then((takes) => (takes ? [target] : [])) : [],
    nearestBut(new Set(target ? [target] : [])),
  ]);
  const others = nearest.some((userId) => blocked.has(userId))
    ? await nearestBut(new Set([...blocked, ...asked]))
    : nearest;
  return [...asked.filter((userId) => !blocked.has(userId)), ...others];
}

/**
 * Returns how many were alerted. Those in `spared` keep their place in the audience, so that an edit
 * does not reach ever further.
 */
export function alertInstallers(
  work: Work,
  request: CheckedRequest,
  audience: string[],
  spared: string[],
): number {
  const about = { category: request.category, city: locate(request).city };
  const told = audience.filter((userId) => !spared.includes(userId));
  told.forEach((userId) => notify(work, { userId, type: 'new_request', targetId: request.id, about }));
  return told.length;
}
