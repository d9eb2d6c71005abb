import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { jobsBox } from '@/domain/jobs/reach';
import { isCounted } from '@/domain/lifecycle/state';
import { decoderOf } from '@/domain/storage/decode';
import type { Documents } from '@/types/documents';
import type { JobFilters, ListedJob, WorkArea } from '@/types/job';
import { dateConverter } from '@/utils/storedDates';

/** The last row's sort values. Unlike a snapshot, they can be saved with the list. */
export type JobsCursor = [createdAt: Date, lat: number, lng: number, id: string];

export type JobsPage = { jobs: ListedJob[]; next: JobsCursor | null };

/** Also the most values that an `in` filter takes. */
const JOBS_PAGE_SIZE = 30;

// Nothing here imports the app's own Firestore, so that the benchmark can run it in plain Node.
async function readRows<Name extends keyof Documents>(
  firestore: Firestore,
  name: Name,
  constraints: QueryConstraint[],
): Promise<Documents[Name][]> {
  const rows = collection(firestore, name).withConverter<Documents[Name]>(dateConverter(decoderOf(name)));
  const { docs } = await getDocsFromServer(query(rows, ...constraints, limit(JOBS_PAGE_SIZE)));
  return docs.map((row) => row.data());
}

async function readOpen(
  firestore: Firestore,
  installerId: string,
  which: QueryConstraint[],
): Promise<ListedJob[]> {
  const requests = await readRows(firestore, 'requests', [where('status', '==', 'open'), ...which]);
  const answered = requests.filter(({ applicationCount }) => applicationCount > 0).map(({ id }) => id);
  const own =
    answered.length > 0
      ? await readRows(firestore, 'applications', [
          where('installerId', '==', installerId),
          where('requestId', 'in', answered),
        ])
      : [];
  return requests.map((request) => ({
    ...request,
    hasApplied: own.some((application) => application.requestId === request.id && isCounted(application)),
  }));
}

function inBox(area: WorkArea, { category, radiusKm }: JobFilters): QueryConstraint[] {
  const { min, max } = jobsBox(area, radiusKm ?? area.radiusKm);
  return [
    where('category', 'in', category ? [category] : area.categories),
    where('lat', '>=', min.lat),
    where('lat', '<=', max.lat),
    where('lng', '>=', min.lng),
    where('lng', '<=', max.lng),
    ...['createdAt', 'lat', 'lng', documentId()].map((field) => orderBy(field, 'desc')),
  ];
}

/**
 * The newest open requests in the box around a work area. The first page also brings those that ask for
 * this installer, wherever they are. `listedJobs` turns pages into what is shown.
 */
export async function readJobsPage(
  firestore: Firestore,
  area: WorkArea,
  filters: JobFilters,
  after: JobsCursor | null = null,
): Promise<JobsPage> {
  const { userId } = area;
  const [nearby, targeted] = await Promise.all([
    readOpen(firestore, userId, [...inBox(area, filters), ...(after ? [startAfter(...after)] : [])]),
    after
      ? []
      : readOpen(firestore, userId, [where('targetInstallerId', '==', userId), orderBy('createdAt', 'desc')]),
  ]);
  const last = nearby[JOBS_PAGE_SIZE - 1];
  return {
    jobs: [...nearby, ...targeted],
    next: last ? [last.createdAt, last.lat, last.lng, last.id] : null,
  };
}
