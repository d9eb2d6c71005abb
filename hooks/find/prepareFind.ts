import type { QueryClient } from '@tanstack/react-query';
import { delay, noop, pick } from 'es-toolkit';
import { PAGE_SIZE } from '@/constants/limits';
import { DEFAULT_FILTERS, originAtFix } from '@/domain/find/search';
import { isLocationAllowed } from '@/lib/device/location';
import { directoryOf } from '@/lib/directory/ownDirectory';
import { searchAndSave, type Asked } from '@/lib/directory/savedRows';
import { blockedIds } from '@/lib/moderation/blocks';
import { goBeforeServer, isServerAllowed } from '@/lib/server/gate';
import { recall, remember, rememberedQuery } from '@/lib/storage/remembered';
import type { Point } from '@/types/place';
import type { Origin } from '@/types/search';
import { FIND_ORIGIN } from '../places/useKnownOrigin';
import { DEVICE_POSITION, isFromDevice } from '../places/useOrigin';
import { RECENT_CALLS } from '../requests/useRecentCalls';
import { FIND_RADIUS, FIND_TRADES, withRemembered } from './useFindChoices';
import { lastSearchOf } from './useInstallerSearch';

const LAST_SEARCH = lastSearchOf('find');

/** Auth reads the phone's storage several times before its first request leaves, and drawing would hold up each read. */
const SENDING_MS = 80;

function hasNeverSearched(queryClient: QueryClient): boolean {
  return recall(queryClient, LAST_SEARCH) === null;
}

/** Asking for permission is left to Find, where the reason shows. */
async function originIfKnown(queryClient: QueryClient): Promise<Point | undefined> {
  const remembered = recall<Origin>(queryClient, FIND_ORIGIN);
  if (remembered && !isFromDevice(remembered)) return pick(remembered, ['lat', 'lng']);
  return (await isLocationAllowed()) ? (await queryClient.fetchQuery(DEVICE_POSITION)).point : undefined;
}

/** Leaves the phone as an earlier search would have, unless Find's own search gets there first. */
async function searchAhead(queryClient: QueryClient, uid: string): Promise<void> {
  const [origin] = await Promise.all([
    originIfKnown(queryClient),
    directoryOf(uid).tree(true),
    blockedIds(queryClient, uid),
  ]);
  if (!origin || !hasNeverSearched(queryClient)) return;
  const filters = withRemembered(
    DEFAULT_FILTERS,
    recall(queryClient, FIND_RADIUS),
    recall(queryClient, FIND_TRADES),
  );
  const asked = { origin, filters, pageSize: PAGE_SIZE };
  // Loading the localities takes a while, so it waits until the request has left.
  setTimeout(() => {
    if (recall(queryClient, FIND_ORIGIN) === null)
      remember(queryClient, uid, FIND_ORIGIN, originAtFix(null, origin));
  });
  await searchAndSave(queryClient, uid, asked);
  if (hasNeverSearched(queryClient)) remember<Asked>(queryClient, uid, LAST_SEARCH, asked);
}

/**
 * Reads all that Find remembers, so that its very first drawing has the saved rows. A phone that has never
 * searched starts to, while the screen is being drawn. Resolves to true if that search is under way.
 */
export async function prepareFind(queryClient: QueryClient, uid: string): Promise<boolean> {
  const slots = [LAST_SEARCH, FIND_ORIGIN, FIND_RADIUS, FIND_TRADES, RECENT_CALLS];
  await Promise.all(slots.map((slot) => queryClient.prefetchQuery(rememberedQuery(uid, slot))));
  if (!hasNeverSearched(queryClient)) return false;
  // Find's own search reports a failure.
  goBeforeServer(searchAhead(queryClient, uid)).catch(noop);
  if (!isServerAllowed()) await delay(SENDING_MS);
  return true;
}
