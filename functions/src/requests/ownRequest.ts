import type { Query } from 'firebase-admin/firestore';
import { UNDER_WAY } from '@/domain/lifecycle/state';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

export function requestsUnderWay(householdId: string): Query<ServiceRequest> {
  return table('requests').where('householdId', '==', householdId).where('status', 'in', UNDER_WAY);
}

/** Undefined when no request has this id. Another household's is refused. */
export async function findOwnRequest(
  work: Work,
  caller: User,
  id: string,
): Promise<ServiceRequest | undefined> {
  const request = await work.read(table('requests').doc(id));
  if (request && request.householdId !== caller.id) throw refusal('permission-denied', 'request_of_another');
  return request;
}

export async function ownRequest(work: Work, caller: User, id: string): Promise<ServiceRequest> {
  const request = await findOwnRequest(work, caller, id);
  if (!request) throw refusal('not-found', 'not_found');
  return request;
}
