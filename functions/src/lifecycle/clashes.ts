import { isEqual } from 'es-toolkit';
import { bookedTime, isPending, type Job } from '@/domain/lifecycle/state';
import { overlapAround, overlaps } from '@/domain/visits/diary';
import type { Application } from '@/types/application';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { writtenIn } from './written';

/** This installer's other applications that name a time near this one, as they now stand. */
async function othersNear(
  work: Work,
  { id, installerId }: Pick<Application, 'id' | 'installerId'>,
  field: string,
  time: Date,
): Promise<Application[]> {
  const { after, before } = overlapAround(time);
  const own = table('applications').where('installerId', '==', installerId);
  const found = await work.list(own.where(field, '>', after).where(field, '<', before));
  return found
    .filter((other) => other.id !== id)
    .map((other) => writtenIn(work).applications.get(other.id) ?? other);
}

/** An installer may choose a time that overlaps a visit, but not from a screen that knew nothing of that visit. */
export async function refuseUnseenClash(
  work: Work,
  installerId: string,
  { request }: Job,
  time: Date,
): Promise<void> {
  const others = await othersNear(
    work,
    { id: applicationIdOf(request.id, installerId), installerId },
    'visit.at',
    time,
  );
  if (others.some((other) => bookedTime(other))) throw refusal('failed-precondition', 'time_just_taken');
}

/** A time that has been agreed is no longer on offer to anyone else. */
export async function losersOf(work: Work, booked: Application, time: Date): Promise<Application[]> {
  const [offered, proposed] = await Promise.all([
    othersNear(work, booked, 'proposedAt', time),
    othersNear(work, booked, 'visit.proposal.at', time),
  ]);
  return [...offered.filter((other) => isPending(other, work.now)), ...proposed];
}

async function freedBy(work: Work, unbooked: Application, time: Date): Promise<Application[]> {
  const waiting = (await othersNear(work, unbooked, 'proposedAt', time)).filter(({ timeTaken }) => timeTaken);
  const isFree = await Promise.all(
    waiting.map(async ({ proposedAt }) => {
      const visits = [unbooked, ...(await othersNear(work, unbooked, 'visit.at', proposedAt))];
      return !visits.some((visit) => overlaps(bookedTime(visit), proposedAt));
    }),
  );
  return waiting.filter((_, index) => isFree[index]);
}

/** The installer's other jobs that lose or regain their time through a change to this one's. */
export async function clashesAfter(
  work: Work,
  before: Application | null,
  application: Application | null,
): Promise<{ losing: Application[]; regaining: Application[] }> {
  const [freed, claimed] = [bookedTime(before), bookedTime(application)];
  if (!application || isEqual(freed, claimed)) return { losing: [], regaining: [] };
  const [losing, regaining] = await Promise.all([
    claimed ? losersOf(work, application, claimed) : [],
    freed && overlapAround(freed).before > work.now ? freedBy(work, application, freed) : [],
  ]);
  return { losing, regaining };
}
