import { compact, pick } from 'es-toolkit';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { MARKET_PAGE_SIZE } from '@/constants/market';
import { installerName } from '@/domain/accounts/names';
import { searchDirectory } from '@/domain/directory/search';
import { isInReach } from '@/domain/jobs/reach';
import { toPhoneSearch } from '@/domain/market/toPhone';
import { distanceKm } from '@/domain/places/distance';
import type { InstallerProfile } from '@/types/installer';
import type { InstallerToPhone, MarketPage, Newcomer, WaitingRequest } from '@/types/market';
import type { ServiceRequest } from '@/types/request';
import { blockedEitherWay } from '../blocks/lookUp';
import { directoryReader } from '../directory/reader';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { takingRequests } from '../requests/audience';
import { openRequests } from '../requests/readJobs';
import { installersBefore } from '../requests/series';

async function pageOf<T extends { id: string }, Row>(
  work: Work,
  { among, query, afterId }: { among: CollectionReference<T>; query: Query<T>; afterId?: string },
  rowOf: (document: T) => Promise<Row>,
): Promise<MarketPage<Row>> {
  const last = afterId ? await among.doc(afterId).get() : undefined;
  if (last && !last.exists) throw refusal('not-found', 'not_found');
  const found = await work.list((last ? query.startAfter(last) : query).limit(MARKET_PAGE_SIZE));
  return { rows: await Promise.all(found.map(rowOf)), nextAfterId: found[MARKET_PAGE_SIZE - 1]?.id ?? null };
}

/** Nobody else may see a request that asks one installer alone, so phoning another would be of no use. */
async function soleInstaller(
  work: Work,
  request: ServiceRequest,
  blocked: Set<string>,
): Promise<(InstallerProfile & Pick<InstallerToPhone, 'name' | 'distanceKm'>)[]> {
  const { targetInstallerId: id, declinedAt } = request;
  if (!id || declinedAt || blocked.has(id)) return [];
  return (await takingRequests(work, [id])).map((profile) => ({
    ...profile,
    name: installerName(profile),
    distanceKm: distanceKm(profile, request),
  }));
}

/** Measured to the rounded point: from the exact one, three distances would locate the house. */
async function installersToPhone(work: Work, request: ServiceRequest): Promise<InstallerToPhone[]> {
  const { householdId, category } = request;
  if (!householdId || category === 'unknown') return [];
  const [blocked, { failed }, applications] = await Promise.all([
    blockedEitherWay(work, householdId),
    installersBefore(work, request),
    request.answeredAt ? work.list(table('applications').where('requestId', '==', request.id)) : [],
  ]);
  const out = compact([
    ...applications.map(({ installerId }) => installerId),
    request.declinedAt && request.targetInstallerId,
  ]);
  const search = toPhoneSearch({ ...request, category }, new Set([...blocked, ...failed, ...out]), work.now);
  const found = request.onlyTarget
    ? await soleInstaller(work, request, blocked)
    : await searchDirectory(directoryReader, search);
  return found.map((installer) => ({
    ...pick(installer, ['userId', 'name', 'phone', 'distanceKm', 'radiusKm']),
    isInReach: isInReach(installer, request),
  }));
}

/** Open requests with no application. Those that expire soonest come first, and so do urgent ones. */
function waitingAmong(
  work: Work,
  requests: Query<ServiceRequest>,
  afterId?: string,
): Promise<MarketPage<WaitingRequest>> {
  const query = requests
    .where('applicationCount', '==', 0)
    .where('windowEnd', '>=', work.now)
    .orderBy('windowEnd');
  return pageOf(work, { among: table('requests'), query, afterId }, async (request) => ({
    ...pick(request, ['id', 'title', 'category', 'city', 'county', 'urgent', 'notifiedCount', 'lookedCount']),
    postedAt: request.createdAt.toISOString(),
    endsAt: request.windowEnd.toISOString(),
    soleInstaller: request.onlyTarget ? (request.declinedAt ? 'declined' : 'asked') : null,
    installers: await installersToPhone(work, request),
  }));
}

export function unanswered(work: Work, afterId?: string): Promise<MarketPage<WaitingRequest>> {
  return waitingAmong(work, openRequests, afterId);
}

export function unreached(work: Work, afterId?: string): Promise<MarketPage<WaitingRequest>> {
  return waitingAmong(work, openRequests.where('notifiedCount', '==', 0), afterId);
}

/** Only a profile's number is public, so one who has saved none comes without any. */
export function newcomers(work: Work, afterId?: string): Promise<MarketPage<Newcomer>> {
  const query = table('users').where('role', '==', 'installer').orderBy('createdAt', 'desc');
  return pageOf(work, { among: table('users'), query, afterId }, async ({ id, displayName, createdAt }) => {
    const profile = await work.read(table('installers').doc(id));
    return {
      id,
      name: profile ? installerName(profile) : displayName,
      joinedAt: createdAt.toISOString(),
      profile: profile ? pick(profile, ['phone', 'city', 'categories', 'hidden']) : null,
    };
  });
}
