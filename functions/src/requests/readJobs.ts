import { Filter, type Query } from 'firebase-admin/firestore';
import { number, object } from 'yup';
import { PAGE_SIZE, WORK_RADIUS_KM } from '@/constants/limits';
import { categoryField, idField } from '@/domain/input/fields';
import { jobsBox } from '@/domain/jobs/reach';
import { requestStatusAt } from '@/domain/lifecycle/state';
import { requestIdSchema } from '@/domain/requests/schema';
import type { WorkArea } from '@/types/job';
import type { ServiceRequest } from '@/types/request';
import { toJson } from '@/utils/storedDates';
import { blockedEitherWay, isBlockedBetween } from '../blocks/lookUp';
import { longCall, transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { Work } from '../platform/work';

export const openRequests = table('requests').where('status', '==', 'open');

function isAround(area: WorkArea): Filter {
  const { min, max } = jobsBox(area, area.radiusKm);
  return Filter.and(
    Filter.where('onlyTarget', '==', false),
    Filter.where('category', 'in', area.categories),
    Filter.where('lat', '>=', min.lat),
    Filter.where('lat', '<=', max.lat),
    Filter.where('lng', '>=', min.lng),
    Filter.where('lng', '<=', max.lng),
  );
}

function newestOpen(filter: Filter): Query<ServiceRequest> {
  return openRequests
    .where(filter)
    .orderBy('createdAt', 'desc')
    .orderBy('lat', 'desc')
    .orderBy('lng', 'desc');
}

/** Those in the box around a work area, newest first. */
export function openRequestsAround(area: WorkArea): Query<ServiceRequest> {
  return newestOpen(isAround(area));
}

const schema = object({
  category: categoryField().nullable().default(null),
  radiusKm: number().positive().max(WORK_RADIUS_KM.max).nullable().default(null),
  afterId: idField().optional(),
});

/** The rules cannot leave one household's requests out of a list, so an installer whom any has blocked asks here. */
export const listJobs = longCall(
  { name: 'listJobs', who: 'installer', perHour: 600, schema },
  async ({ id }, { category, radiusKm, afterId }) => {
    const [profile, blocked] = await Work.look((work) =>
      Promise.all([work.read(table('installers').doc(id)), blockedEitherWay(work, id)]),
    );
    if (!profile) throw refusal('failed-precondition', 'applicant_has_no_profile');
    if (profile.hidden) throw refusal('failed-precondition', 'applicant_hidden');

    const isNearby = isAround({
      ...profile,
      categories: category ? [category] : profile.categories,
      radiusKm: radiusKm ?? profile.radiusKm,
    });
    const all = newestOpen(Filter.or(isNearby, Filter.where('targetInstallerId', '==', id)));
    const last = afterId ? await table('requests').doc(afterId).get() : undefined;
    const { docs } = await (last?.exists ? all.startAfter(last) : all).limit(PAGE_SIZE).get();
    const jobs = docs
      .map((found) => found.data())
      .filter(({ householdId }) => !blocked.has(householdId ?? ''));
    return { json: toJson(jobs), nextAfterId: docs[PAGE_SIZE - 1]?.id ?? null };
  },
);

export const readJobStatus = transactionCall(
  { name: 'readJobStatus', who: 'installer', perHour: 600, schema: requestIdSchema },
  async (work, caller, { requestId }) => {
    const request = await work.read(table('requests').doc(requestId));
    const isBlocked = request?.householdId && (await isBlockedBetween(work, caller.id, request.householdId));
    return { status: request && !isBlocked ? requestStatusAt(request, work.now) : null };
  },
);
