import type { Application } from '@/types/application';
import type { Figure } from '@/types/figures';
import { wallClock } from '@/utils/romanianTime';
import { isCompletedJob, outcomeOf } from '../lifecycle/outcomes';

export function monthOf(instant: Date): string {
  return wallClock(instant).day.slice(0, 7);
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(month);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** What an application adds to the month in which it was sent. */
export function figuresOf(application: Application): Figure[] {
  return ['applied', outcomeOf(application), ...(isCompletedJob(application) ? ['completed' as const] : [])];
}
