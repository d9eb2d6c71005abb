import type { Agenda } from './agenda';
import type { Alert, DeviceToken } from './alert';
import type { Application } from './application';
import type { Conversation, Message } from './conversation';
import type { Favourite } from './favourite';
import type { MonthFigures } from './figures';
import type { BookEntry, Home } from './home';
import type { AuthorisationDocument, InstallerProfile } from './installer';
import type { Block, Case, Decision, ModerationNotice } from './moderation';
import type { ServiceRequest } from './request';
import type { Review } from './review';
import type { RankedRow, StoredTree, Tile } from './search';
import type { UsualPrice } from './service';
import type { User } from './user';

/** What the server tells every app, signed in or not. */
export type Release = { oldestAppVersion: string };

/** The document of each collection that the app can read. */
export type Documents = {
  users: User;
  installers: InstallerProfile;
  agendas: Agenda;
  /** By `{installerId}_{month}`. */
  figures: MonthFigures;
  authorisations: AuthorisationDocument;
  homes: Home;
  bookEntries: BookEntry;
  requests: ServiceRequest;
  applications: Application;
  conversations: Conversation;
  /** Under their conversation. */
  messages: Message;
  usualPrices: UsualPrice;
  reviews: Review;
  favourites: Favourite;
  notifications: Alert;
  deviceTokens: DeviceToken;
  blocks: Block;
  directory: StoredTree;
  tiles: Tile;
  listings: RankedRow;
  cases: Case;
  decisions: Decision;
  notices: ModerationNotice;
  service: Release;
};
