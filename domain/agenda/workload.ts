import { addHours } from 'date-fns/addHours';
import { isEqual, sortBy } from 'es-toolkit';
import { VISIT_HOURS } from '@/constants/visits';
import type { Agenda, EntryKind, Span, Technician } from '@/types/agenda';
import type { Application } from '@/types/application';
import { bookedTime, isPending, openProposal } from '../lifecycle/state';
import { findTechnician } from './changes';

// Whether anyone is free at a time. The phone warns by this, and the server takes offered times by it.

export type Workload = Pick<Agenda, 'technicians' | 'entries'> & { applications: Application[] };

/** What keeps one person busy. Its id is its application's or its entry's. */
export type Claim = Span & {
  id: string;
  kind: EntryKind | 'visit' | 'application';
  title: string;
  address: string;
  technicianId: string | null;
};

/** A claim never stands in its own way. */
type Wanted = Span & Partial<Pick<Claim, 'id' | 'technicianId'>>;

/** `busy` is given where a company's warning should say who. */
export type Obstacle = Claim & { busy?: Technician | 'all' };

export function visitSpan(start: Date): Span {
  return { start, end: addHours(start, VISIT_HOURS) };
}

export function spansOverlap(one: Span, other: Span): boolean {
  return one.start.getTime() < other.end.getTime() && other.start.getTime() < one.end.getTime();
}

export function claimAt({ id, visit, request }: Application, time: Date): Claim {
  return {
    ...visitSpan(time),
    id,
    kind: visit ? 'visit' : 'application',
    title: request.title,
    address: request.city,
    technicianId: visit?.technician?.id ?? null,
  };
}

/** Agreed visits, appointments and time off. */
export function claimsOf({ applications, entries }: Workload): Claim[] {
  const visits = applications.flatMap((application) => {
    const time = bookedTime(application);
    return time ? claimAt(application, time) : [];
  });
  return [...visits, ...entries];
}

/** No fewer can keep these claims: all who are named in them, and all who are needed at one moment. */
function peopleNeeded(claims: Claim[], technicians: Technician[]): number {
  const named = technicians.filter(({ id }) => claims.some(({ technicianId }) => technicianId === id));
  const atOnce = claims.map(({ start }) => {
    const running = claims.filter((claim) => claim.start <= start && start < claim.end);
    return new Set(running.map((claim) => findTechnician(technicians, claim.technicianId) ?? claim)).size;
  });
  return Math.max(named.length, ...atOnce);
}

function inTheWay(claims: Claim[], wanted: Wanted): Claim[] {
  return claims.filter((claim) => claim.id !== wanted.id && spansOverlap(claim, wanted));
}

/** What this technician has at that time: everyone's time off, or something of their own. */
export function personalObstacle(
  claims: Claim[],
  wanted: Wanted,
  technician: Technician | null,
): Obstacle | null {
  const near = inTheWay(claims, wanted);
  const closed = near.find(({ kind, technicianId }) => kind === 'time_off' && !technicianId);
  const own = technician && near.find(({ technicianId }) => technicianId === technician.id);
  return closed ?? (own ? { ...own, busy: technician } : null);
}

/** Why nobody, or not the wanted technician, can go. An installer with no technicians is one person. */
export function obstacleAmong(claims: Claim[], wanted: Wanted, technicians: Technician[]): Obstacle | null {
  const near = inTheWay(claims, wanted);
  const technician = findTechnician(technicians, wanted.technicianId);
  const personal = personalObstacle(near, wanted, technician);
  // In a team with too much to do, the clash is of whatever has nobody yet.
  const isSettled =
    technician && claims.some(({ id, start }) => id === wanted.id && isEqual(start, wanted.start));
  if (personal || isSettled || !near[0] || peopleNeeded(near, technicians) < technicians.length)
    return personal;
  return technicians.length > 1 ? { ...near[0], busy: 'all' } : near[0];
}

export function obstacleIn(workload: Workload, wanted: Wanted): Obstacle | null {
  return obstacleAmong(claimsOf(workload), wanted, workload.technicians);
}

/** The visits and appointments that this time off leaves with nobody to go. */
export function displacedBy(timeOff: Claim, workload: Workload): Claim[] {
  const claims = [timeOff, ...claimsOf(workload).filter(({ id }) => id !== timeOff.id)];
  return sortBy(inTheWay(claims, timeOff), ['start']).filter(
    (claim) => claim.kind !== 'time_off' && obstacleAmong(claims, claim, workload.technicians),
  );
}

/** The time that the installer has offered, in an application or for a visit, and that awaits its answer. */
export function offeredTime(application: Application, now: Date): Date | null {
  if (!application.visit) return isPending(application, now) ? application.proposedAt : null;
  const proposal = openProposal(application.visit, now);
  return proposal?.by === 'installer' ? proposal.at : null;
}

export function isOfferTaken(workload: Workload, application: Application, now: Date): boolean {
  const time = offeredTime(application, now);
  return time !== null && obstacleIn(workload, claimAt(application, time)) !== null;
}

export type MovedOffers = { losing: Application[]; regaining: Application[] };

/** The offered times that a change takes or gives back. One that was knowingly offered over a clash stands. */
export function offersMoved(before: Workload, after: Workload, now: Date): MovedOffers {
  const offers = after.applications.filter((application) => (offeredTime(application, now) ?? now) > now);
  const wasTaken = ({ id }: Application): boolean =>
    before.applications.some((earlier) => earlier.id === id && isOfferTaken(before, earlier, now));
  return {
    losing: offers.filter((offer) => isOfferTaken(after, offer, now) && !wasTaken(offer)),
    regaining: offers.filter((offer) => offer.timeTaken && !isOfferTaken(after, offer, now)),
  };
}
