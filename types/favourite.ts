export type Favourite = {
  householdId: string;
  installerId: string;
  /** The name of the household's list that holds it; null for none. */
  list: string | null;
  createdAt: Date;
};
