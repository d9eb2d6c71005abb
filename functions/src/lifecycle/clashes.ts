import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { isEqual, partition } from 'es-toolkit';
import { VISIT_HOURS } from '@/constants/visits';
import { agendaInForce, emptyAgenda } from '@/domain/agenda/changes';
import {
  isOfferTaken,
  obstacleIn,
  offeredTime,
  spansOverlap,
  visitSpan,
  type MovedOffers,
} from '@/domain/agenda/workload';
import { bookedTime, type Job } from '@/domain/lifecycle/state';
import type { Agenda } from '@/types/agenda';
import type { Application } from '@/types/application';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { writtenIn } from './written';

export function asWritten(work: Work, applications: Application[]): Application[] {
  return applications.map((application) => writtenIn(work).applications.get(application.id) ?? application);
}

export async function readAgendaInForce(work: Work, installerId: string): Promise<Agenda> {
  const agenda = (await work.read(table('agendas').doc(installerId))) ?? emptyAgenda(installerId);
  if (agenda.technicians.length === 0) return agenda;
  return agendaInForce(agenda, await work.read(table('installers').doc(installerId)));
}

/** This installer's other applications that name a time near this one, as they now stand. */
async function othersNear(
  work: Work,
  { id, installerId }: Pick<Application, 'id' | 'installerId'>,
  field: string,
  time: Date,
  hours = VISIT_HOURS,
): Promise<Application[]> {
  const own = table('applications').where('installerId', '==', installerId);
  const near = own.where(field, '>', subHours(time, hours)).where(field, '<', addHours(time, hours));
  return asWritten(work, await work.list(near)).filter((other) => other.id !== id);
}

/** An installer may choose a time when nobody is free, but not from a screen that knew nothing of that. */
export async function refuseUnseenClash(
  work: Work,
  installerId: string,
  { request, application }: Job,
  time: Date,
): Promise<void> {
  const [agenda, applications] = await Promise.all([
    readAgendaInForce(work, installerId),
    othersNear(work, { id: applicationIdOf(request.id, installerId), installerId }, 'visit.at', time),
  ]);
  const wanted = { ...visitSpan(time), technicianId: application?.visit?.technician?.id };
  if (obstacleIn({ ...agenda, applications }, wanted))
    throw refusal('failed-precondition', 'time_just_taken');
}

/** The other times on offer that overlap this one, by whether anyone is still free for them. */
async function offersNear(
  work: Work,
  changed: Application,
  time: Date,
): Promise<{ taken: Application[]; free: Application[] }> {
  const found = await Promise.all(
    ['proposedAt', 'visit.proposal.at'].map((field) => othersNear(work, changed, field, time)),
  );
  const offers = found.flat().filter((other) => {
    const offered = offeredTime(other, work.now);
    return offered && spansOverlap(visitSpan(offered), visitSpan(time));
  });
  if (offers.length === 0) return { taken: [], free: [] };
  const [agenda, visits] = await Promise.all([
    readAgendaInForce(work, changed.installerId),
    othersNear(work, changed, 'visit.at', time, 2 * VISIT_HOURS),
  ]);
  const workload = { ...agenda, applications: [changed, ...visits] };
  const [taken, free] = partition(offers, (offer) => isOfferTaken(workload, offer, work.now));
  return { taken, free };
}

/** A time that has been agreed is no longer on offer, unless another technician can keep it. */
export async function losersOf(work: Work, booked: Application, time: Date): Promise<Application[]> {
  return (await offersNear(work, booked, time)).taken;
}

async function freedBy(work: Work, unbooked: Application, time: Date): Promise<Application[]> {
  return (await offersNear(work, unbooked, time)).free.filter(({ timeTaken }) => timeTaken);
}

/** The installer's other jobs that lose or regain their time through a change to this one's. */
export async function clashesAfter(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<MovedOffers> {
  const [freed, claimed] = [bookedTime(before), bookedTime(application)];
  if (!application || isEqual(freed, claimed)) return { losing: [], regaining: [] };
  const [losing, regaining] = await Promise.all([
    claimed ? losersOf(work, application, claimed) : [],
    freed && visitSpan(freed).end > work.now ? freedBy(work, application, freed) : [],
  ]);
  return { losing, regaining };
}
