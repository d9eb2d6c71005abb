import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { VISIT_HOURS } from '@/constants/visits';
import type { Application } from '@/types/application';
import type { InactiveRange, WeeklySlot } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { bookedTime, isPending } from '../lifecycle/state';
import { ACTIVE, isInactiveOn, isWorkingAt } from '../profiles/availability';

/** All that claims an installer's time: their hours, their pause, their visits and their pending applications. */
export type Diary = InactiveRange & {
  schedule: WeeklySlot[];
  worksOnHolidays?: boolean;
  takesEmergencies?: boolean;
  applications: Application[];
};

export type Clash =
  { kind: 'pause' | 'hours' } | { kind: 'visit' | 'application'; with: Application; at: Date };

export const EMPTY_DIARY: Diary = { ...ACTIVE, schedule: [], applications: [] };

/** The times, ends excluded, at which another visit would overlap one at this time. */
export function overlapAround(time: Date): { after: Date; before: Date } {
  return { after: subHours(time, VISIT_HOURS), before: addHours(time, VISIT_HOURS) };
}

export function overlaps(one: Date | null | undefined, other: Date): one is Date {
  const { after, before } = overlapAround(other);
  return one ? after < one && one < before : false;
}

/** The time that an application holds, or has been offered for. */
export function claimedTime(application: Application, now: Date): Date | null {
  return isPending(application, now) ? application.proposedAt : bookedTime(application);
}

/** The weightiest reason why the installer might not keep this time. */
export function clashAt(diary: Diary, time: Date, now: Date): Clash | null {
  const clock = wallClock(time);
  const near = diary.applications.flatMap((other) => {
    const at = claimedTime(other, now);
    return overlaps(at, time)
      ? ({ kind: other.visit ? 'visit' : 'application', with: other, at } as const)
      : [];
  });
  if (isInactiveOn(diary, clock.day)) return { kind: 'pause' };
  // An empty schedule says nothing of their hours.
  const isOff = diary.schedule.length > 0 && !isWorkingAt(diary.schedule, clock, diary.worksOnHolidays);
  return near.find(({ kind }) => kind === 'visit') ?? near[0] ?? (isOff ? { kind: 'hours' } : null);
}
