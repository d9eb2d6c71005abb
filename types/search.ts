import type { Service } from '@/constants/services';
import type { Authorisation, Category } from './category';
import type { InactiveRange, InstallerProfile, Rating } from './installer';
import type { Area, ChosenLocation, Located, Point } from './place';

/** What a list needs to filter, rank, draw and call an installer. */
export type InstallerRow = Located &
  InactiveRange &
  Rating &
  Pick<
    InstallerProfile,
    | 'userId'
    | 'phone'
    | 'photoKey'
    | 'categories'
    | 'radiusKm'
    | 'schedule'
    | 'takesEmergencies'
    | 'worksOnHolidays'
  > & {
    name: string;
    revision: number;
    services?: Service[];
    authorisations?: Authorisation[];
    /** They gave only their locality, so the point is its centre. */
    isAtCentre?: boolean;
  };

export type FoundInstaller = InstallerRow & { distanceKm: number };

export type Order = 'nearest' | 'topRated';

/** Asks for the first `count` installers within the radius that `accepts` lets through. */
export type Search = {
  origin: Point;
  radiusKm: number;
  order: Order;
  count: number;
  /** An installer needs one of these; none means any. */
  categories: Category[];
  area: Area;
  /** Nobody waits for it, so it spends round trips to save reads. */
  isPatient?: boolean;
  accepts(installer: FoundInstaller): boolean;
};

/** What a household can choose on Find. */
export type Filters = Pick<Search, 'radiusKm' | 'order' | 'categories' | 'area'> & {
  workingNow: boolean;
  emergencies: boolean;
  service?: Service;
  authorisation?: Authorisation;
  /** Words that begin words of the installer's name, or that name their trade or an authorisation. */
  name?: string;
  /** Asks instead for those past the radius whose own radius covers the origin. */
  fromFurther?: boolean;
};

/** Where Find measures from. It carries its locality's name, so drawing it needs no list of places. */
export type Origin = Located &
  ChosenLocation & {
    /** Whether a person chose its locality. Format 1 does not say. */
    isConfirmed?: boolean;
  };

/** One encoded row for each installer's uid. */
export type Tile = { formatVersion: number; rows: Record<string, string> };

/** `splits` is JSON, as Firestore stores no nested arrays. */
export type StoredTree = { formatVersion: number; root: string; splits: string };

/** One installer's encoded row, with the fields that a query can pick it by. */
export type RankedRow = Point & { formatVersion: number; tags: string[]; rank: number; row: string };
