import { isEqual } from 'es-toolkit';
import { AGENDA_LIMITS } from '@/constants/agenda';
import { agendaInForce, changedAgenda, emptyAgenda, findTechnician } from '@/domain/agenda/changes';
import { agendaChangeSchema } from '@/domain/agenda/schema';
import { claimAt, claimsOf, offersMoved, personalObstacle, type Workload } from '@/domain/agenda/workload';
import { bookedTime } from '@/domain/lifecycle/state';
import { may } from '@/domain/lifecycle/view';
import type { Assignment, Technician } from '@/types/agenda';
import type { Application } from '@/types/application';
import type { User } from '@/types/user';
import { asWritten } from '../lifecycle/clashes';
import { stillLive } from '../lifecycle/liveJobs';
import { jobOfApplication, ownJobByApplication } from '../lifecycle/readJob';
import { sendEvent, sendToEach } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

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

/** A household that still expects someone reads their new name, or none once they have left. */
async function refreshName(work: Work, application: Application, technicians: Technician[]): Promise<void> {
  const shown = application.visit?.technician ?? null;
  const technician = findTechnician(technicians, shown?.id);
  if (isEqual(shown, technician)) return;
  const job = await jobOfApplication(work, application);
  if (may('send_technician', job, 'installer', work.now))
    await sendEvent(work, job, { type: 'send_technician', by: 'installer', technician });
}

export const changeAgenda = transactionCall(
  { name: 'changeAgenda', who: 'installer', perHour: 240, schema: agendaChangeSchema },
  async (work, caller, change) => {
    const ref = table('agendas').doc(caller.id);
    const own = table('applications').where('installerId', '==', caller.id);
    const [stored = emptyAgenda(caller.id), profile, ...live] = await Promise.all([
      work.read(ref),
      work.read(table('installers').doc(caller.id)),
      ...stillLive(own).map((query) => work.list(query)),
    ]);
    const agenda = changedAgenda(stored, change, profile, work.now);
    if (typeof agenda === 'string') throw refusal('failed-precondition', agenda, AGENDA_LIMITS);
    if (!isEqual(agenda, stored)) work.set(ref, agenda);

    const applications = live.flat();
    const before = { ...agendaInForce(stored, profile), applications };
    if (change.action === 'assign_visit') await assignVisit(work, caller, before, change);
    else await Promise.all(applications.map((one) => refreshName(work, one, agenda.technicians)));

    const after = { ...agendaInForce(agenda, profile), applications: asWritten(work, applications) };
    const { losing, regaining } = offersMoved(before, after, work.now);
    await Promise.all([
      sendToEach(work, regaining, { type: 'regain_time', by: 'other_job' }),
      sendToEach(work, losing, { type: 'lose_time', by: 'other_job' }),
    ]);
  },
);
