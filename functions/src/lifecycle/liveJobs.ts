import type { Query } from 'firebase-admin/firestore';
import { UNDER_WAY, type Job } from '@/domain/lifecycle/state';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';
import { jobOfRequest } from './readJob';

/** Of these applications: those pending, and those whose visit has yet to close. */
export function stillLive(applications: Query<Application>): Query<Application>[] {
  return [applications.where('status', '==', 'pending'), applications.where('visit.closesAt', '!=', null)];
}

/** Those that are live, and the completed ones whose address the installer can still read. */
export async function liveApplicationsOf(work: Work, installerId: string): Promise<Application[]> {
  const own = table('applications').where('installerId', '==', installerId);
  const queries = [...stillLive(own), own.where('visit.sharedUntil', '>', work.now)];
  return (await Promise.all(queries.map((query) => work.list(query)))).flat();
}

export function requestsUnderWay(work: Work, householdId: string): Promise<ServiceRequest[]> {
  return work.list(
    table('requests').where('householdId', '==', householdId).where('status', 'in', UNDER_WAY),
  );
}

export async function liveJobsOfHousehold(work: Work, householdId: string): Promise<Job[]> {
  const requests = await requestsUnderWay(work, householdId);
  return Promise.all(requests.map((request) => jobOfRequest(work, request)));
}
