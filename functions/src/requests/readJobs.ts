import type { Query } from 'firebase-admin/firestore';
import { boolean, number, object } from 'yup';
import { MAX_LIST_SIZE, PAGE_SIZE, WORK_RADIUS_KM } from '@/constants/limits';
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

/** Those in the box around a work area, newest first. */
export function openRequestsAround(area: WorkArea): Query<ServiceRequest> {
  const { min, max } = jobsBox(area, area.radiusKm);
  return openRequests
    .where('onlyTarget', '==', false)
    .where('category', 'in', area.categories)
    .where('lat', '>=', min.lat)
    .where('lat', '<=', max.lat)
    .where('lng', '>=', min.lng)
    .where('lng', '<=', max.lng)
    .orderBy('createdAt', 'desc')
    .orderBy('lat', 'desc')
    .orderBy('lng', 'desc');
}

const schema = object({
  category: categoryField().nullable().default(null),
  radiusKm: number().positive().max(WORK_RADIUS_KM.max).nullable().default(null),
  askingForMe: boolean(),
  afterId: idField().optional(),
});

/** The rules cannot leave one household's requests out of a list, so an installer whom any has blocked asks here. */
export const listJobs = longCall(
  { name: 'listJobs', who: 'installer', perHour: 600, schema },
  async ({ id }, { category, radiusKm, askingForMe, afterId }) => {
    const [profile, blocked] = await Work.look((work) =>
      Promise.all([work.read(table('installers').doc(id)), blockedEitherWay(work, id)]),
    );
    if (!profile) throw refusal('failed-precondition', 'applicant_has_no_profile');
    if (profile.hidden) throw refusal('failed-precondition', 'applicant_hidden');

    const all = askingForMe
      ? openRequests.where('targetInstallerId', '==', id).orderBy('createdAt', 'desc')
      : openRequestsAround({
          ...profile,
          categories: category ? [category] : profile.categories,
          radiusKm: radiusKm ?? profile.radiusKm,
        });
    const size = askingForMe ? MAX_LIST_SIZE : PAGE_SIZE;
    const last = afterId ? await table('requests').doc(afterId).get() : undefined;
    const { docs } = await (last?.exists ? all.startAfter(last) : all).limit(size).get();
    const jobs = docs
      .map((found) => found.data())
      .filter(({ householdId }) => !blocked.has(householdId ?? ''));
    return { json: toJson(jobs), nextAfterId: docs[size - 1]?.id ?? null };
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
