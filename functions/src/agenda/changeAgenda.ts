import { isEqual } from 'es-toolkit';
import { AGENDA_LIMITS } from '@/constants/agenda';
import { agendaInForce, changedAgenda, emptyAgenda, findTechnician } from '@/domain/agenda/changes';
import { agendaChangeSchema } from '@/domain/agenda/schema';
import { claimAt, claimsOf, personalObstacle, type Workload } from '@/domain/agenda/workload';
import { bookedTime } from '@/domain/lifecycle/state';
import type { Assignment } from '@/types/agenda';
import type { User } from '@/types/user';
import { ownJobByApplication } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { moveOffers, readLiveApplications, refreshNames } from './followAgenda';

async function assignVisit(
  work: Work,
  caller: User,
  workload: Workload,
  { requestId, technicianId, onlyIfFree }: Assignment,
): Promise<void> {
  const job = await ownJobByApplication(work, caller, applicationIdOf(requestId, caller.id));
  const technician = findTechnician(workload.technicians, technicianId);
  if (technicianId && !technician) throw refusal('failed-precondition', 'technician_unknown');
  const isNew = await sendEvent(work, job, { type: 'send_technician', by: 'installer', technician });
  const time = bookedTime(job.application);
  if (!isNew || !onlyIfFree || !technician || !time) return;
  if (personalObstacle(claimsOf(workload), claimAt(job.application, time), technician))
    throw refusal('failed-precondition', 'technician_just_taken');
}

export const changeAgenda = transactionCall(
  { name: 'changeAgenda', who: 'installer', perHour: 240, schema: agendaChangeSchema },
  async (work, caller, change) => {
    const ref = table('agendas').doc(caller.id);
    const [stored = emptyAgenda(caller.id), profile, applications] = await Promise.all([
      work.read(ref),
      work.read(table('installers').doc(caller.id)),
      readLiveApplications(work, caller.id),
    ]);
    const agenda = changedAgenda(stored, change, profile, work.now);
    if (typeof agenda === 'string') throw refusal('failed-precondition', agenda, AGENDA_LIMITS);
    if (!isEqual(agenda, stored)) work.set(ref, agenda);

    const before = { ...agendaInForce(stored, profile), applications };
    const after = { ...agendaInForce(agenda, profile), applications };
    await (change.action === 'assign_visit'
      ? assignVisit(work, caller, before, change)
      : refreshNames(work, after));
    await moveOffers(work, before, after);
  },
);
