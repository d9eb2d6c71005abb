import { collection, getDocsFromServer, limit, query, startAfter, type Firestore } from 'firebase/firestore';
import { JOBS_PAGE_SIZE, jobsQuery } from '@/lib/jobs/jobQueries';
import type { JobFilters, WorkArea } from '@/types/job';
import type { ServiceRequest } from '@/types/request';
import { dateConverter } from '@/utils/storedDates';

/** Runs the query of Jobs on any client, for up to that many pages. */
export async function readJobs(firestore: Firestore, area: WorkArea, filters: JobFilters, maxPages: number) {
  const requests = collection(firestore, 'requests').withConverter(dateConverter<ServiceRequest>());
  const page = query(jobsQuery(requests, area, filters), limit(JOBS_PAGE_SIZE));
  const { docs } = await getDocsFromServer(page);
  for (let pages = 1; pages < maxPages && docs.length === pages * JOBS_PAGE_SIZE; pages += 1)
    docs.push(...(await getDocsFromServer(query(page, startAfter(docs.at(-1))))).docs);
  return docs.map((found) => found.data());
}
