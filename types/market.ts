import type { Category } from './category';
import type { ServiceRequest } from './request';
import type { FoundInstaller, InstallerRow } from './search';

// The market travels as JSON, so its times are ISO strings. Nothing in it names a household.

export type InstallerToPhone = Pick<
  FoundInstaller,
  'userId' | 'name' | 'phone' | 'distanceKm' | 'radiusKm'
> & {
  /** Otherwise they must widen their radius before they can apply. */
  isInReach: boolean;
};

export type WaitingRequest = Pick<
  ServiceRequest,
  'id' | 'title' | 'category' | 'city' | 'county' | 'urgent' | 'notifiedCount' | 'lookedCount'
> & {
  postedAt: string;
  endsAt: string;
  /** For a request that asks one installer alone. */
  soleInstaller: 'asked' | 'declined' | null;
  installers: InstallerToPhone[];
};

export type Newcomer = {
  id: string;
  name: string;
  joinedAt: string;
  /** Null until they have saved one. */
  profile: (Pick<InstallerRow, 'phone' | 'city' | 'categories'> & { hidden: boolean }) | null;
};

/** One trade in one county: the listed installers based there, and the recent requests. */
export type Balance = {
  county: string;
  category: Category;
  installers: number;
  posted: number;
  answered: number;
};

/** What has become of the requests that were posted in the week from this Monday. */
export type MarketWeek = {
  monday: string;
  posted: number;
  answered: number;
  completed: number;
  /** Half of those answered had their first application within this time. */
  waitMinutes: number | null;
};

/** `nextAfterId` asks for the next page, and is null on the last. */
export type MarketPage<Row> = { rows: Row[]; nextAfterId: string | null };

export type MarketRows = { unanswered: WaitingRequest; unreached: WaitingRequest; newcomers: Newcomer };

export type Market = { [Part in keyof MarketRows]: MarketPage<MarketRows[Part]> } & {
  weeks: MarketWeek[];
  balance: Balance[];
};

export type MarketCalls = {
  /** The answer holds only the part that was asked for. */
  readMarket(input: { part: keyof Market; afterId?: string }): Partial<Market>;
};
