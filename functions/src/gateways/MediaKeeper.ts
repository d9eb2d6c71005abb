import type { PhotoSize } from '@/types/photo';
import type { User } from '@/types/user';
import type { Work } from '../platform/work';

export type PhotoChange = {
  ownerId: string;
  /** The path of the request, profile or report that shows the photos. */
  usedBy: string;
  before: string[];
  after: string[];
};

/** The server's side of `MediaStore`. */
export interface MediaKeeper {
  /**
   * Records which photos a document shows, in the transaction that changes it. Refuses a key that
   * is not the owner's upload. A photo that nothing shows any more is no longer served, and is removed.
   */
  changePhotos(work: Work, change: PhotoChange): Promise<void>;
  /** For a deleted account. Photos that a report shows stay until the report lets go of them. */
  removeAllOf(ownerId: string): Promise<void>;
  /** Null when the store has no address that other devices could use. */
  urlOf(key: string): string | null;
  /** The JPEG, if this person may see it. Without this, the page behind a job's link shows no photos. */
  photoFor?(viewer: User, key: string, size: PhotoSize): Promise<Buffer | undefined>;
  /** The JPEG of a key that the caller has found on a public page. Without this, those pages show no photos. */
  publicPhoto?(key: string, size: PhotoSize): Promise<Buffer | undefined>;
}
