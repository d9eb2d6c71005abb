import type { TFunction } from 'i18next';
import type { Application } from '@/types/application';
import type { InactiveRange, WeeklySlot } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import {
  claimAt,
  claimsOf,
  obstacleAmong,
  visitSpan,
  type Obstacle,
  type Workload,
} from '../agenda/workload';
import { bookedTime, isPending } from '../lifecycle/state';
import { ACTIVE, isInactiveOn, isWorkingAt } from '../profiles/availability';

/** All that claims an installer's time: their hours, their pause, their agenda and their pending applications. */
export type Diary = InactiveRange &
  Workload & {
    schedule: WeeklySlot[];
    worksOnHolidays?: boolean;
    takesEmergencies?: boolean;
    /** Who would go, if the visit has been given to someone. */
    technicianId?: string;
  };

export type Clash = { kind: 'pause' | 'hours' } | Obstacle;

export const EMPTY_DIARY: Diary = { ...ACTIVE, schedule: [], applications: [], technicians: [], entries: [] };

/** The time that an application holds, or has been offered for. */
export function claimedTime(application: Application, now: Date): Date | null {
  return isPending(application, now) ? application.proposedAt : bookedTime(application);
}

/** For any time, the weightiest reason why the installer might not keep it. */
export function clashFinder(diary: Diary, now: Date): (time: Date) => Clash | null {
  const { applications, schedule, technicians, technicianId } = diary;
  const agreed = claimsOf(diary);
  const offered = applications.flatMap((one) => (isPending(one, now) ? claimAt(one, one.proposedAt) : []));
  const ifAllAccepted = [...offered, ...agreed];
  return (time) => {
    const clock = wallClock(time);
    if (isInactiveOn(diary, clock.day)) return { kind: 'pause' };
    const wanted = { ...visitSpan(time), technicianId };
    // An empty schedule says nothing of their hours.
    const isOff = schedule.length > 0 && !isWorkingAt(schedule, clock, diary.worksOnHolidays);
    return (
      obstacleAmong(agreed, wanted, technicians) ??
      obstacleAmong(ifAllAccepted, wanted, technicians) ??
      (isOff ? { kind: 'hours' } : null)
    );
  };
}

export function clashAt(diary: Diary, time: Date, now: Date): Clash | null {
  return clashFinder(diary, now)(time);
}

export function clashWords(clash: Clash, t: TFunction): string {
  const busy = 'busy' in clash && clash.kind !== 'application' && clash.busy;
  if (!busy) return t(`jobs.apply.clashes.${clash.kind}`);
  return busy === 'all' ? t('agenda.clashes.all') : t('agenda.clashes.technician', { name: busy.name });
}
