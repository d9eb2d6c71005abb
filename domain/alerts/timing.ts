import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import {
  DELIVERY_HOURS,
  IMMINENT_VISIT_HOURS,
  type BUDGET_SHARES,
  QUIET_HOURS,
  RETRY_MINUTES,
} from '@/constants/alerts';
import type { AlertPreferences, Alert } from '@/types/alert';
import { instantAt, shiftDay, wallClock } from '@/utils/romanianTime';
import { ALERT_KINDS } from './kinds';

export type Priority = keyof typeof BUDGET_SHARES;

/** When this person's quiet hours end, or null if they may be alerted now. */
export function quietUntil({ quietHours }: AlertPreferences, now: Date): Date | null {
  const { day, time } = wallClock(now);
  if (!quietHours || (time >= QUIET_HOURS.until && time < QUIET_HOURS.from)) return null;
  return instantAt(time < QUIET_HOURS.until ? day : shiftDay(day, 1), QUIET_HOURS.until);
}

/** When to try again should this attempt, counted from 1, fail. Null for the last. */
export function retryAfter(attempt: number, now: Date): Date | null {
  const minutes = RETRY_MINUTES[attempt - 1];
  return minutes === undefined ? null : addMinutes(now, minutes);
}

export function isNews({ read, createdAt }: Alert, now: Date): boolean {
  return !read && now < addHours(createdAt, DELIVERY_HOURS);
}

export function priorityOf({ kind, about }: Alert): Priority {
  const { priority } = ALERT_KINDS[kind];
  if (priority === 'as_request') return about?.urgent ? 'urgent' : 'other';
  return priority ?? 'other';
}

export function isOfImminentVisit({ about, createdAt }: Alert): boolean {
  const gap = about?.visitAt ? Math.abs(about.visitAt.getTime() - createdAt.getTime()) : Infinity;
  return gap <= IMMINENT_VISIT_HOURS * millisecondsInHour;
}

/** Whoever expects a visit soon, or has asked for urgent help, wants to be woken. A stranger's emergency waits. */
export function passesQuietHours(alert: Alert): boolean {
  return isOfImminentVisit(alert) || (priorityOf(alert) === 'urgent' && alert.type !== 'new_request');
}
