import type { InstallerRow } from './search';

/** All that a favourite keeps of an installer who is hidden or deleted. */
export type FormerInstaller = Pick<InstallerRow, 'categories' | 'city' | 'revision'> & { hasLeft: true };

export type Favourite = {
  householdId: string;
  installerId: string;
  /** The name of the household's list that holds it; null for none. */
  list: string | null;
  createdAt: Date;
  /** Only the server writes it, a moment after the heart. Null when nothing at all is known of them. */
  installer?: InstallerRow | FormerInstaller | null;
};

/** A favourite as the phone keeps it. Its installer's row is in that installer's own record. */
export type KeptFavourite = Omit<Favourite, 'installer'> & { former: FormerInstaller | null };

/** Null for an installer who is no longer listed. */
export type FavouriteInstaller = KeptFavourite & { installer: InstallerRow | null };
