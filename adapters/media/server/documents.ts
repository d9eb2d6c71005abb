import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '@/functions/src/platform/firebase';
import type { Work } from '@/functions/src/platform/work';
import type { PhotoSize } from '@/types/photo';
import { dateConverter } from '@/utils/storedDates';

export type Media = {
  /** Null once the owner has deleted their account and only a report keeps the photo. */
  ownerId: string | null;
  /** The paths of the requests, profile and reports that show it. */
  usedBy: string[];
  /** When the sweep next checks whether anything shows it. */
  sweepAt: Date | null;
  createdAt: Date;
};

export const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

export const media = firestore.collection('media').withConverter<Media>(dateConverter<Media>());

/** Version 1.0.0 cut its thumbnails to a square, and its files lack `isWhole`. */
type MediaFile = { jpeg: Buffer; isWhole?: true };

const files = firestore.collection('mediaFiles').withConverter<MediaFile>(dateConverter<MediaFile>());

export function fileRef(key: string, size: PhotoSize): DocumentReference<MediaFile> {
  return files.doc(`${key}_${size}`);
}

export function isReport(path: string): boolean {
  return path.startsWith('reports/');
}

export function erase(work: Work, key: string): void {
  work.delete(media.doc(key));
  PHOTO_SIZES.forEach((size) => work.delete(fileRef(key, size)));
}
