import { millisecondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import type { Application } from '@/types/application';
import type { InstallerProfile } from '@/types/installer';
import type { InstallerRow } from '@/types/search';
import { rowOf } from '../directory/rows';

// An installer reaches the phone as a profile, a directory row, or a copy on a favourite or an application.
// The last three can be late, so each counts only if its revision is no older than what is known.

export type KnownInstaller = {
  /** Null while they are not listed. */
  row: InstallerRow | null;
  /** Undefined until it has been read; null when it cannot be. */
  profile?: InstallerProfile | null;
  revision: number;
  /** When their profile was found gone, by the phone's clock. That gives no revision, so `revision` is only a floor. */
  goneAt?: number;
};

/** Longer than the phone holds a tile, and than a copy trails its profile. */
const COPIES_LAG_MS = 2 * millisecondsInMinute;

type Known = KnownInstaller | null | undefined;

const SHARED_WITH_APPLICATIONS = [
  'name',
  'photoKey',
  'ratingAvg',
  'ratingCount',
  'inactiveFrom',
  'inactiveUntil',
] as const;

/** Null is a profile that is hidden or deleted: others cannot tell the two apart. */
export function withProfile(
  known: Known,
  profile: InstallerProfile | null,
  now = Date.now(),
): KnownInstaller {
  if (profile)
    return { row: profile.hidden ? null : rowOf(profile), profile, revision: profile.revision ?? 0 };
  if (known && !known.row) return { ...known, profile };
  // Leaving was a change of its own.
  return { row: null, profile, revision: known ? known.revision + 1 : 0, goneAt: now };
}

export function withRow(known: Known, row: InstallerRow, now = Date.now()): KnownInstaller {
  if (known?.goneAt && Math.abs(now - known.goneAt) < COPIES_LAG_MS) return known;
  if (known && (known.row ? row.revision < known.revision : row.revision <= known.revision)) return known;
  const { name, worksOnHolidays = false, ...facts } = row;
  const old = known?.profile;
  const profile = old
    ? {
        ...old,
        // A row leaves out its empty lists.
        ...(row.revision > known.revision && { authorisations: [], services: [] }),
        ...facts,
        worksOnHolidays,
        hidden: false,
        [old.isCompany ? 'companyName' : 'displayName']: name,
      }
    : undefined;
  return { row, profile, revision: row.revision };
}

export function withDeparture(known: Known, revision?: number): KnownInstaller {
  if (revision === undefined) return known && !known.row ? known : withProfile(known, null);
  if (known && revision < known.revision) return known;
  // A moderator still reads a hidden profile.
  return { row: null, profile: known?.profile?.hidden ? known.profile : null, revision };
}

/** An application holds too little to make a row, so it only corrects one. */
export function withApplicant(known: Known, copy: Application['installer']): Known {
  const { phone, revision = 0 } = copy;
  if (known?.row && copy.name === '') return withProfile(known, null);
  if (!known?.row || revision <= known.revision) return known;
  return phone
    ? withRow(known, { ...known.row, ...pick(copy, SHARED_WITH_APPLICATIONS), phone, revision })
    : withDeparture(known, revision);
}

export function withNewestApplicant(application: Application, known: Known): Application {
  const { installer } = application;
  if (!known || installer.name === '' || known.revision < (installer.revision ?? 0)) return application;
  const facts = known.row ? pick(known.row, [...SHARED_WITH_APPLICATIONS, 'phone']) : { phone: null };
  return {
    ...application,
    installer: { ...installer, ...facts, phone: facts.phone === '' ? installer.phone : facts.phone },
  };
}
