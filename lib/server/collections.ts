import { collection, doc, type CollectionReference, type DocumentReference } from 'firebase/firestore';
import { decoderOf } from '@/domain/storage/decode';
import type { Documents } from '@/types/documents';
import type { RequestContact } from '@/types/request';
import { dateConverter } from '@/utils/storedDates';
import { firestore } from './firestore';

export function table<Name extends keyof Documents>(
  name: Name,
  parentPath = '',
): CollectionReference<Documents[Name]> {
  return collection(firestore, [parentPath, name].join('/')).withConverter<Documents[Name]>(
    dateConverter(decoderOf(name)),
  );
}

export function contactRef(requestId: string): DocumentReference<RequestContact> {
  return doc(firestore, `requests/${requestId}/private/contact`).withConverter<RequestContact>(
    dateConverter<RequestContact>(),
  );
}
