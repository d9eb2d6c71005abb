import type { InstallerProfile } from './installer';

export type Favourite = {
  householdId: string;
  installerId: string;
  /** The name of the household's list that holds it; null for none. */
  list: string | null;
  createdAt: Date;
};

/** `profile` is null for an installer who is hidden or deleted. */
export type FavouriteInstaller = Favourite & { profile: InstallerProfile | null };
