import { isInactiveOn } from '@/domain/availability';
import { searchDirectory } from '@/domain/directory/search';
import { matchingSearch } from '@/domain/matching';
import { locate } from '@/domain/places';
import type { CheckedRequest } from '@/domain/requestSchema';
import { wallClock } from '@/domain/time';
import type { NotificationType } from '@/types/notification';
import { notify } from '../alerts/notify';
import { directoryReader } from '../directory/reader';
import { blockedEitherWay } from '../moderation/blocks';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** Those who already have this alert about a request. */
export async function alreadyAlerted(
  work: Work,
  requestId: string,
  type: NotificationType,
): Promise<string[]> {
  const alerts = await work.list(
    table('notifications').where('targetId', '==', requestId).where('type', '==', type),
  );
  return alerts.map((alert) => alert.userId);
}

async function takesRequests(work: Work, installerId: string): Promise<boolean> {
  const profile = await work.read(table('installers').doc(installerId));
  return profile !== undefined && !profile.hidden && !isInactiveOn(profile, wallClock(work.now).day);
}

/**
 * Alerts the nearest matching installers and the one asked for, and resolves to how many. Those in
 * `spared` keep their place among the nearest, so that an edit does not reach ever further.
 */
export async function alertInstallers(
  work: Work,
  householdId: string,
  request: CheckedRequest,
  spared: string[],
): Promise<number> {
  const { id, category, targetInstallerId: target } = request;
  const [blocked, asked] = await Promise.all([
    blockedEitherWay(work, householdId),
    target ? takesRequests(work, target).then((takes) => (takes ? [target] : [])) : [],
  ]);
  const nearest = await searchDirectory(
    directoryReader,
    matchingSearch(request, new Set([...blocked, ...asked]), work.now),
  );
  const audience = [...asked, ...nearest.map(({ userId }) => userId)].filter(
    (userId) => !blocked.has(userId) && !spared.includes(userId),
  );
  const about = { category, city: locate(request).city };
  audience.forEach((userId) => notify(work, { userId, type: 'new_request', targetId: id, about }));
  return audience.length;
}
