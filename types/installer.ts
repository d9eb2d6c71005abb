import type { Service } from '@/constants/services';
import type { Authorisation, Category } from './category';
import type { Located, Point } from './place';
import type { Review } from './review';

/** As `HH:mm`. An end before the start runs past midnight; 00:00–24:00 is all day. */
export type Hours = { start: string; end: string };

/** Weekday 1 is Monday. */
export type WeeklySlot = Hours & { weekday: number };

/** Romanian calendar days as `YYYY-MM-DD`, both included. */
export type InactiveRange = { inactiveFrom: string | null; inactiveUntil: string | null };

export type Rating = { ratingAvg: number; ratingCount: number };

/** Each is null until there is enough to go by. */
type TrackRecord = { answerMinutes: number | null; keptPercent: number | null };

export type InstallerProfile = Located &
  InactiveRange &
  Rating & {
    userId: string;
    displayName: string;
    isCompany: boolean;
    companyName: string | null;
    /** The words of both names, folded, by which a moderator finds it. */
    nameWords: string[];
    cui: string | null;
    phone: string;
    photoKey: string | null;
    photoUrl: string | null;
    workPhotoKeys: string[];
    categories: Category[];
    /** Those that they have chosen to list, all within their categories. */
    services?: Service[];
    /** As the installer declares them. */
    authorisations: Authorisation[];
    /** The last valid day of each one whose document a moderator has seen. */
    seenUntil?: Partial<Record<Authorisation, string>>;
    description: string;
    radiusKm: number;
    schedule: WeeklySlot[];
    takesEmergencies: boolean;
    /** Without it, Sunday's hours apply on a legal holiday. */
    worksOnHolidays?: boolean;
    /** Visible reviews with one star, two stars and so on. */
    starCounts: number[];
    completedJobs: number;
    /** Written only by the server. */
    trackRecord?: TrackRecord;
    /** Whether anyone with the link may see the profile as a web page. */
    publicPage?: boolean;
    hidden: boolean;
    hiddenReason: string | null;
    /** Counts the changes to its directory row, so that a phone can tell the newer of two copies. */
    revision?: number;
  };

export type ProfileInput = Point &
  Pick<
    InstallerProfile,
    'displayName' | 'isCompany' | 'categories' | 'description' | 'phone' | 'placeId' | 'radiusKm' | 'schedule'
  > &
  Partial<
    InactiveRange &
      Pick<
        InstallerProfile,
        | 'companyName'
        | 'cui'
        | 'services'
        | 'photoKey'
        | 'workPhotoKeys'
        | 'authorisations'
        | 'takesEmergencies'
        | 'worksOnHolidays'
        | 'publicPage'
      >
  >;

/** Sent alone, it leaves the rest of the profile as it is. */
export type PageSwitch = { publicPage: boolean };

/** A review as the open web sees it. A reply can greet its reviewer by name, so it stays in the app. */
export type PageReview = Pick<Review, 'stars' | 'text'> & {
  /** Null once the author has left. */
  initials: string | null;
  /** As `YYYY-MM`. */
  month: string;
  isRepeat: boolean;
  wasAgreed: boolean;
  hasReply: boolean;
};

/** An installer's newest visible reviews, kept in one document while their public page is on. */
export type PageReviews = { installerId: string; newest: PageReview[] };

export type DocumentInput = { kind: Authorisation; photoKey: string; expiresOn: string };

/** The latest photo that an installer has sent of one authorisation. */
export type AuthorisationDocument = DocumentInput & {
  id: string;
  installerId: string;
  state: 'waiting' | 'seen' | 'refused';
  sentAt: Date;
};

export type InstallerCalls = {
  sendAuthorisation(input: DocumentInput): void;
  /** With `publicPage` left out, the page stays as it is. */
  saveProfile(input: ProfileInput | PageSwitch): void;
};
