import type { InactiveRange, InstallerProfile, Rating } from './installer';
import type { Located } from './place';

/** What a list needs to filter, rank and draw an installer. It never holds a phone number. */
export type InstallerRow = Located &
  InactiveRange &
  Rating &
  Pick<
    InstallerProfile,
    'userId' | 'photoKey' | 'categories' | 'authorisations' | 'radiusKm' | 'schedule' | 'takesEmergencies'
  > & { name: string };

export type FoundInstaller = InstallerRow & { distanceKm: number };

/** One encoded row for each installer's uid. */
export type Tile = { formatVersion: number; rows: Record<string, string> };

/** `splits` is JSON, as Firestore stores no nested arrays. */
export type StoredTree = { formatVersion: number; root: string; splits: string };
