import { compact, isEqual, memoize, partition, uniqBy } from 'es-toolkit';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { factsOf, leadFor } from '@/domain/alerts/facts';
import { searchDirectory } from '@/domain/directory/search';
import { isInReach } from '@/domain/jobs/reach';
import { matchingSearch, takesRequests } from '@/domain/requests/matching';
import type { Alert } from '@/types/alert';
import type { InstallerProfile } from '@/types/installer';
import type { Point } from '@/types/place';
import type { RequestContent } from '@/types/request';
import { alertAfresh, notify, takeBackAlert } from '../alerts/notify';
import { blockedEitherWay } from '../blocks/lookUp';
import { directoryReader } from '../directory/reader';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { publicContent, type SettledRequest } from './content';
import type { EarlierInstallers } from './series';

type Installer = Point & { userId: string };

/** Who is to hold an alert for a request, of which kind, and after how many others. */
export type Audience = Map<
  string,
  { installer: Installer; kind: 'new_request' | 'invited_again'; place: number }
>;

async function profilesOf(work: Work, installerIds: string[]): Promise<InstallerProfile[]> {
  return compact(await Promise.all(installerIds.map((id) => work.read(table('installers').doc(id)))));
}

export async function takingRequests(work: Work, installerIds: string[]): Promise<InstallerProfile[]> {
  return (await profilesOf(work, installerIds)).filter((profile) => takesRequests(profile, work.now));
}

/**
 * The installer asked for, and 20 others unless they alone are. Those in `keeping` hold their places; the rest go to earlier
 * applicants, and then to the nearest who match.
 */
export async function audienceOf(
  work: Work,
  request: SettledRequest,
  { invited, failed }: EarlierInstallers,
  keeping: string[] = [],
): Promise<Audience> {
  const target = request.targetInstallerId ? [request.targetInstallerId] : [];
  // Drawn afresh for each request, so that installers on one spot share the work.
  const lotOf = memoize((userId: string) => idOf('lot', request.id, userId));
  const nearestBut = async (blocked: Iterable<string>): Promise<Installer[]> => {
    if (request.onlyTarget) return [];
    const search = matchingSearch(request, new Set([...target, ...failed, ...blocked]), work.now);
    return searchDirectory(directoryReader, { ...search, lotOf });
  };
  // Seldom is anyone blocked, so the search does not wait to learn who, and runs again if it must.
  const [blocked, kept, named, nearest] = await Promise.all([
    blockedEitherWay(work, request.householdId),
    profilesOf(work, keeping),
    takingRequests(work, [...target, ...invited]),
    nearestBut([]),
  ]);
  const others = nearest.some(({ userId }) => blocked.has(userId)) ? await nearestBut(blocked) : nearest;
  const reached = named.filter((profile) => isInReach(profile, publicContent(request)));
  const [asked, rest] = partition(
    uniqBy([...kept, ...reached, ...others], ({ userId }) => userId).filter(
      ({ userId }) => !blocked.has(userId),
    ),
    ({ userId }) => target.includes(userId),
  );
  const places = request.onlyTarget ? 0 : MATCHED_INSTALLERS;
  return new Map(
    [...asked.entries(), ...rest.slice(0, places).entries()].map(([place, installer]) => [
      installer.userId,
      { installer, place, kind: invited.includes(installer.userId) ? 'invited_again' : 'new_request' },
    ]),
  );
}

/** Such a request would wait for an answer from nobody. */
export function refuseIfForNobody({ onlyTarget }: SettledRequest, audience: Audience): void {
  if (onlyTarget && audience.size === 0) throw refusal('failed-precondition', 'installer_unavailable');
}

export function alertsOf(work: Work, requestId: string): Promise<Alert[]> {
  return work.list(
    table('notifications').where('targetId', '==', requestId).where('type', '==', 'new_request'),
  );
}

/** Leaves exactly the audience with an alert for the request. Nobody who holds one already is alerted again. */
export async function alertAudience(
  work: Work,
  request: RequestContent & { id: string },
  audience: Audience,
  held: Alert[] = [],
): Promise<void> {
  for (const alert of held) if (!audience.has(alert.userId)) takeBackAlert(work, alert);
  for (const [userId, { installer, kind, place }] of audience) {
    const lead = leadFor(installer, request, { place, since: work.now, now: work.now });
    const own = held.find((alert) => alert.userId === userId);
    if (!own) {
      await notify(work, { userId, kind, targetId: request.id, request, lead });
      continue;
    }
    if (request.urgent && !own.about?.urgent) {
      await alertAfresh(work, own, factsOf(own.kind, { request, lead }));
      continue;
    }
    const textAfterMinutes = own.about?.lead?.textAfterMinutes ?? 0;
    const about = factsOf(own.kind, { request, lead: { ...lead, textAfterMinutes } });
    if (!isEqual(own.about, about)) work.update(table('notifications').doc(own.id), { about });
  }
}
