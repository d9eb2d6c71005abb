import { collection, getDocsFromServer, limit, query, startAfter, type Firestore } from 'firebase/firestore';
import { JOBS_PAGE_SIZE, jobsAskingFor, nearbyJobs } from '@/lib/jobs/jobQueries';
import type { JobFilters, WorkArea } from '@/types/job';
import type { ServiceRequest } from '@/types/request';
import { dateConverter } from '@/utils/storedDates';

/** Runs the queries of Jobs on any client, for up to that many pages. */
export async function readJobs(firestore: Firestore, area: WorkArea, filters: JobFilters, maxPages: number) {
  const requests = collection(firestore, 'requests').withConverter(dateConverter<ServiceRequest>());
  const read = async (...constraints) =>
    (await getDocsFromServer(query(requests, ...constraints, limit(JOBS_PAGE_SIZE)))).docs;
  const [nearby, asking] = await Promise.all([
    read(...nearbyJobs(area, filters)),
    read(...jobsAskingFor(area)),
  ]);
  let pages = 1;
  for (; pages < maxPages && nearby.length === pages * JOBS_PAGE_SIZE; pages += 1)
    nearby.push(...(await read(...nearbyJobs(area, filters), startAfter(nearby.at(-1)))));
  const rowsOf = (found) => found.map((one) => one.data());
  return {
    nearby: rowsOf(nearby),
    asking: rowsOf(asking),
    hasMore: nearby.length === pages * JOBS_PAGE_SIZE,
  };
}
