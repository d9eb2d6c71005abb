import { postedRequest } from '@/domain/lifecycle/postedRequest';
import type { RequestContact } from '@/types/request';
import { recountRequest } from '../figures/recount';
import { contactRef, table } from '../platform/collections';
import type { Work } from '../platform/work';

export function openJob(
  work: Work,
  fields: Parameters<typeof postedRequest>[0],
  contact: Omit<RequestContact, 'sharedWith' | 'sharedUntil'>,
): void {
  const request = postedRequest(fields, work.now);
  work.set(table('requests').doc(fields.id), request);
  recountRequest(work, null, request);
  work.set(contactRef(fields.id), { ...contact, sharedWith: null, sharedUntil: null });
}
