import type { InstallerRow } from './search';

export type InstallerCopy = InstallerRow & { phone: string };

export type Favourite = {
  householdId: string;
  installerId: string;
  /** The name of the household's list that holds it; null for none. */
  list: string | null;
  createdAt: Date;
  /** Only the server writes it, a moment after the heart. Null for an installer who is hidden or deleted. */
  installer?: InstallerCopy | null;
};

export type FavouriteInstaller = Required<Favourite>;
