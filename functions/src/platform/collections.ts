import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { Documents } from '@/types/documents';
import type { RequestContact } from '@/types/request';
import { dateConverter } from '@/utils/storedDates';
import { firestore } from './firebase';

/** For a collection that only one feature uses. */
export function collectionOf<T>(path: string): CollectionReference<T> {
  return firestore.collection(path).withConverter<T>(dateConverter<T>());
}

export function table<Name extends keyof Documents>(name: Name): CollectionReference<Documents[Name]> {
  return collectionOf(name);
}

export function contactRef(requestId: string): DocumentReference<RequestContact> {
  return collectionOf<RequestContact>(`requests/${requestId}/private`).doc('contact');
}
