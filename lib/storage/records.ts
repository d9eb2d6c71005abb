import type { QueryClient } from '@tanstack/react-query';
import { isEqual, omit } from 'es-toolkit';
import {
  withApplicant,
  withDeparture,
  withProfile,
  withRow,
  type KnownInstaller,
} from '@/domain/installers/knownInstaller';
import type { Documents } from '@/types/documents';
import type { KeptFavourite } from '@/types/favourite';
import type { InstallerRow } from '@/types/search';

export type Kind =
  | 'installers'
  | 'favourites'
  | 'requests'
  | 'applications'
  | 'conversations'
  | 'messages'
  | 'bookEntries'
  | 'usualPrices'
  | 'reviews'
  | 'notifications'
  | 'blocks'
  | 'cases'
  | 'decisions';

export type RecordOf<Name extends Kind> = (Omit<Documents, 'installers' | 'favourites'> & {
  installers: KnownInstaller;
  favourites: KeptFavourite;
})[Name];

/** The one copy that the phone has of each document, by its id. Null is one that is gone, or may not be read. */
export type Records = { [Name in Kind]?: Record<string, RecordOf<Name> | null | undefined> };

export type Found<Name extends Kind> = { id: string; document: Documents[Name] | null };

export const RECORDS_KEY = ['records'];

export function recordsIn(queryClient: QueryClient): Records {
  return queryClient.getQueryData(RECORDS_KEY) ?? {};
}

/** Gives one record its next value. Undefined forgets it. */
type Change = <Name extends Kind>(
  kind: Name,
  id: string,
  next: (known: RecordOf<Name> | null | undefined) => RecordOf<Name> | null | undefined,
) => void;

/** What has not changed stays the same object, so that nothing is drawn again for it. */
export function changeRecords(queryClient: QueryClient, edit: (change: Change) => void): void {
  const before = recordsIn(queryClient);
  const after: Partial<Record<Kind, Record<string, unknown>>> = { ...before };
  edit((kind, id, next) => {
    const known = after[kind]?.[id] as Parameters<typeof next>[0];
    const record = next(known);
    if (isEqual(known, record)) return;
    const own = after[kind] === before[kind] ? { ...after[kind] } : after[kind];
    after[kind] = Object.assign(own ?? {}, { [id]: record });
  });
  queryClient.setQueryData(RECORDS_KEY, after);
}

export function keepInstallerRows(queryClient: QueryClient, rows: InstallerRow[]): void {
  changeRecords(queryClient, (change) =>
    rows.forEach((row) => change('installers', row.userId, (known) => withRow(known, row))),
  );
}

/** The kinds that also tell of an installer. */
const KEEPERS: { [Name in Kind]?: (change: Change, found: Found<Name>) => void } = {
  installers: (change, { id, document }) => change('installers', id, (known) => withProfile(known, document)),
  favourites: (change, { id, document }) => {
    const copy = document?.installer;
    const former = copy && 'hasLeft' in copy ? copy : null;
    change('favourites', id, () => document && { ...omit(document, ['installer']), former });
    if (document && copy !== undefined)
      change('installers', document.installerId, (known) =>
        copy && !('hasLeft' in copy) ? withRow(known, copy) : withDeparture(known, former?.revision),
      );
  },
  applications: (change, { id, document }) => {
    change('applications', id, () => document);
    if (document)
      change('installers', document.installerId, (known) => withApplicant(known, document.installer));
  },
};

/**
 * Call it as documents arrive. Firestore hands over all that the server confirms in the server's own order,
 * listeners and fetches alike, so the later arrival is the newer.
 */
export function keepFound<Name extends Kind>(
  queryClient: QueryClient,
  kind: Name,
  found: Found<Name>[],
): void {
  const asItIs = (change: Change, { id, document }: Found<Name>): void =>
    change(kind, id, () => document as RecordOf<Name> | null);
  changeRecords(queryClient, (change) => found.forEach((one) => (KEEPERS[kind] ?? asItIs)(change, one)));
}
