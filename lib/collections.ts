import { collection, doc, type CollectionReference, type DocumentReference } from 'firebase/firestore';
import type { Documents } from '@/types/documents';
import type { RequestContact } from '@/types/request';
import { dateConverter } from '@/utils/storedDates';
import { firestore } from './firebase';

/** For a collection that only one feature uses. */
export function collectionOf<T>(path: string): CollectionReference<T> {
  return collection(firestore, path).withConverter<T>(dateConverter<T>());
}

export function table<Name extends keyof Documents>(name: Name): CollectionReference<Documents[Name]> {
  return collectionOf(name);
}

export function contactRef(requestId: string): DocumentReference<RequestContact> {
  return doc(collectionOf<RequestContact>(`requests/${requestId}/private`), 'contact');
}
