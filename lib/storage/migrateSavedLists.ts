import { dehydrate, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { omit, sortBy, uniq } from 'es-toolkit';
import {
  upgradeAlert,
  upgradeApplication,
  upgradeRequest,
  type Format1Alert,
  type Format1Application,
  type Format1Request,
} from '@/domain/storage/fromFormat1';
import type { InstallerRow } from '@/types/search';
import { LIST_KEY, type IdList, type Keeping } from './followList';
import { keepFound, keepInstallerRows, recordsIn, type Found, type Kind } from './records';

// Format 1 saved each screen's own rows. Here they become lists of ids over shared records.

/** By a saved list's old name: its kind, and its name today. */
const LISTS: Record<string, [kind: Kind, name: string, keep?: Keeping]> = {
  inbox: ['notifications', 'inbox'],
  unreadAlerts: ['notifications', 'unreadAlerts'],
  blocks: ['blocks', 'blocks', 'pinned'],
  favourites: ['favourites', 'favourites', 'pinned'],
  ownRequests: ['requests', 'ownRequests'],
  request: ['requests', 'requests'],
  jobs: ['requests', 'jobs'],
  offers: ['applications', 'applicationsTo'],
  acceptedOffer: ['applications', 'applicationsTo'],
  ownApplications: ['applications', 'ownApplications'],
  ownApplication: ['applications', 'ownApplication'],
  pendingApplications: ['applications', 'pendingApplications'],
  agenda: ['applications', 'openVisits', 'pinned'],
  reviews: ['reviews', 'reviewsOf'],
  review: ['reviews', 'reviews'],
  installer: ['installers', 'installers'],
  ownProfile: ['installers', 'installers'],
};

type Row = Record<string, unknown>;
type OldRow = Omit<InstallerRow, 'phone' | 'revision'>;

function rowsIn(data: unknown): Row[] {
  if (!data || Array.isArray(data)) return (data ?? []) as Row[];
  const { rows, pages } = data as { rows?: Row[]; pages?: { jobs: Row[] }[] };
  return rows ?? pages?.flatMap(({ jobs }) => jobs) ?? [data as Row];
}

function upgraded(kind: Kind, row: Row, now: Date): { id: unknown; document: unknown } {
  switch (kind) {
    case 'requests':
      return { id: row.id, document: upgradeRequest(omit(row, ['hasApplied']) as Format1Request) };
    case 'applications':
      return { id: row.id, document: upgradeApplication(row as Format1Application, undefined, now) };
    case 'notifications':
      return { id: row.id, document: upgradeAlert(row as Format1Alert) };
    case 'favourites':
      return {
        id: `${row.householdId}_${row.installerId}`,
        document: { ...row, installer: row.installer && { ...row.installer, revision: 0 } },
      };
    case 'blocks':
      return { id: `${row.blockerId}_${row.blockedId}`, document: row };
    default:
      return { id: row.id ?? row.userId, document: row };
  }
}

export function migrateSavedLists(saved: PersistedClient, now: Date): PersistedClient {
  if (saved.buster !== '1') return saved;
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const addList = (key: QueryKey, list: IdList): unknown =>
    client.setQueryData<IdList>([LIST_KEY, ...key], (before) => ({
      ...list,
      ids: uniq([...(before?.ids ?? []), ...list.ids]),
    }));
  const old = sortBy(saved.clientState.queries, [({ state }): number => state.dataUpdatedAt]);

  for (const { queryKey, state } of old) {
    const [kind, name, keep = 'saved'] = LISTS[String(queryKey[0])] ?? [];
    if (!kind) continue;
    const found = rowsIn(state.data).map((row) => upgraded(kind, row, now)) as Found<Kind>[];
    keepFound(client, kind, found);
    addList([name, ...queryKey.slice(1)], { kind, keep, ids: found.map(({ id }) => id), hasMore: false });
  }

  // These rows had no number. A saved profile or favourite has given one to those that could be called.
  const rows = rowsIn(old.find(({ queryKey }) => queryKey[0] === 'installerRows')?.state.data) as OldRow[];
  const unknown = rows.filter(({ userId }) => !recordsIn(client).installers?.[userId]);
  keepInstallerRows(
    client,
    unknown.map((row) => ({ ...row, phone: '', revision: 0 })),
  );
  addList(['foundInstallers'], {
    kind: 'installers',
    keep: 'saved',
    ids: rows.map(({ userId }) => userId),
    hasMore: false,
  });

  const notices = old.filter(({ queryKey }) => queryKey[0] === 'moderationNotice');
  return {
    ...saved,
    buster: '2',
    clientState: { mutations: [], queries: [...dehydrate(client).queries, ...notices] },
  };
}
