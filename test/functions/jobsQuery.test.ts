import { deleteApp } from 'firebase/app';
import type { Firestore } from 'firebase/firestore';
import { CATEGORIES } from '@/constants/categories';
import { CLUJ, sampleRequest } from '@/dev/sampleDocuments';
import { distanceKm } from '@/domain/places/distance';
import { NO_JOB_FILTERS } from '@/domain/jobs/reach';
import { table } from '@/functions/src/platform/collections';
import { firestore as adminFirestore } from '@/functions/src/platform/firebase';
import { listedJobs } from '@/lib/jobs/listedJobs';
import type { JobFilters } from '@/types/job';
import type { ServiceRequest } from '@/types/request';
import { call } from '../support/calls';
import { addInstaller, addUser, type Installer } from '../support/data';
import { readJobs } from '../support/jobPages';
import { phoneFirestore } from '../support/phoneFirestore';

const CONSTANTA = { lat: 44.18, lng: 28.63 };

const now = new Date();
let firestore: Firestore;
let installer: Installer;
let requests: ServiceRequest[];

beforeAll(async () => {
  const household = await addUser();
  installer = await addInstaller({ categories: ['thermal', 'water'], radiusKm: 25 });
  requests = Array.from({ length: 300 }, (_, index) =>
    sampleRequest(household, {
      lat: CLUJ.lat + 0.3 * Math.sin(index * 7),
      lng: CLUJ.lng + 0.4 * Math.sin(index * 13),
      category: (['thermal', 'water', 'electrical'] as const)[index % 3],
      ...(index % 23 === 2 && { targetInstallerId: 'another', onlyTarget: index % 2 === 0 }),
      ...(index % 41 === 0 && { targetInstallerId: installer.id, onlyTarget: index % 2 === 0 }),
      ...(index % 123 === 0 && CONSTANTA),
      applicationCount: 1,
      // Fives share a moment, so that pages end among equals.
      createdAt: new Date(now.getTime() - Math.floor(index / 5) * 60_000),
      ...(index % 17 === 1 && { status: 'assigned' }),
      ...(index % 19 === 1 && { windowEnd: new Date(now.getTime() - 1) }),
    }),
  );
  const batch = adminFirestore.batch();
  requests.forEach((request) => batch.set(table('requests').doc(request.id), request));
  await batch.commit();
  firestore = phoneFirestore(installer);
});

afterAll(() => deleteApp(firestore.app));

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const isTargeted = (request: ServiceRequest) => request.targetInstallerId === installer.id;

async function readPages(filters: JobFilters, pages = Infinity) {
  const read = await readJobs(firestore, installer.profile, filters, pages);
  return { read, jobs: listedJobs(read, installer.profile, filters, now) };
}

function expectedIds(belongs: (request: ServiceRequest) => boolean) {
  return idsOf(
    requests
      .filter((request) => request.status === 'open' && request.windowEnd >= now && belongs(request))
      .filter((request) => !request.onlyTarget || isTargeted(request)),
  ).sort();
}

test('the pages hold exactly the open jobs in reach, newest first', async () => {
  const [first, { jobs }] = await Promise.all([readPages(NO_JOB_FILTERS, 1), readPages(NO_JOB_FILTERS)]);

  expect(first.read).toHaveLength(30);
  expect(first.jobs.length).toBeGreaterThan(10);
  expect(jobs.slice(0, 10).map(({ createdAt }) => createdAt)).toEqual(
    first.jobs.slice(0, 10).map(({ createdAt }) => createdAt),
  );
  expect(idsOf(jobs).sort()).toEqual(
    expectedIds(
      (request) =>
        isTargeted(request) || (request.category !== 'electrical' && distanceKm(CLUJ, request) <= 25.7),
    ),
  );
  expect(jobs.filter(({ lng }) => lng === CONSTANTA.lng).map(({ onlyTarget }) => onlyTarget)).toEqual([
    true,
    false,
    true,
  ]);
  const times = jobs.map(({ createdAt }) => createdAt.getTime());
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('filters narrow by category and distance', async () => {
  const { jobs } = await readPages({ category: 'water', radiusKm: 10 });

  expect(jobs.length).toBeGreaterThan(0);
  expect(idsOf(jobs).sort()).toEqual(
    expectedIds((request) => request.category === 'water' && distanceKm(CLUJ, request) <= 10.7),
  );
});

test('the rules refuse the query that would bring what is only for another installer', async () => {
  const area = { ...installer.profile, userId: 'another' };
  await expect(readJobs(firestore, area, NO_JOB_FILTERS, 1)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the call for a blocked installer pages through the same jobs', async () => {
  const listed: ServiceRequest[] = [];
  for (let input: object | null = {}; input;) {
    const { json, nextAfterId } = await call(installer, 'listJobs', input);
    listed.push(...JSON.parse(json));
    input = nextAfterId ? { afterId: nextAfterId } : null;
  }
  expect(idsOf(listed)).toEqual(idsOf((await readPages(NO_JOB_FILTERS)).read));
});

test('an installer of every trade still needs only one query', async () => {
  const area = { ...installer.profile, categories: [...CATEGORIES] };
  expect(await readJobs(firestore, area, NO_JOB_FILTERS, 1)).toHaveLength(30);
});
