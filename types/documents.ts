import type { Application } from './application';
import type { Favourite } from './favourite';
import type { InstallerProfile } from './installer';
import type { Block } from './moderation';
import type { DeviceToken, Alert } from './alert';
import type { ServiceRequest } from './request';
import type { Review } from './review';
import type { StoredTree, Tile } from './search';
import type { User } from './user';

/** The document that each shared collection holds. */
export type Documents = {
  users: User;
  installers: InstallerProfile;
  requests: ServiceRequest;
  applications: Application;
  reviews: Review;
  favourites: Favourite;
  notifications: Alert;
  deviceTokens: DeviceToken;
  blocks: Block;
  directory: StoredTree;
  tiles: Tile;
};
