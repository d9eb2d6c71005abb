import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/theme';
import type { Hours, InactiveRange, InstallerProfile } from '@/types/installer';
import { wallClock, type WallClock } from '@/utils/romanianTime';
import type { Formatter } from '../wording/format';
import { isAllDay, isInactiveOn, isWorkingAt, nextOpening, runsPastMidnight } from './availability';

// What the app and the public page both say of an installer.

export type Badge = { tone: Tone; label: string };

export type Availability = InactiveRange &
  Pick<InstallerProfile, 'schedule' | 'takesEmergencies' | 'worksOnHolidays'>;

/** A day with no hours is closed. */
export function hoursText(hours: Hours | undefined, t: TFunction): string {
  if (!hours) return t('profile.schedule.off');
  if (isAllDay(hours)) return t('profile.schedule.allDay');
  const { start, end } = hours;
  return runsPastMidnight(hours) ? t('profile.schedule.overnight', { start, end }) : `${start}–${end}`;
}

export function areaText(
  { city, county, radiusKm }: Pick<InstallerProfile, 'city' | 'county' | 'radiusKm'>,
  t: TFunction,
  format: Formatter,
): string {
  // București is its own county.
  const place = [...new Set([city, format.whereabouts({ county, commune: null })])].join(', ');
  return t('profile.areaDetail', { place, radiusKm });
}

/** The answer to "who can come now?". */
export function availabilityBadges(
  installer: Availability,
  clock: WallClock,
  t: TFunction,
  format: Formatter,
): Badge[] {
  const { inactiveUntil, schedule, worksOnHolidays, takesEmergencies } = installer;
  if (inactiveUntil && isInactiveOn(installer, clock.day))
    return [{ tone: 'warning', label: t('availability.inactive', { date: format.date(inactiveUntil) }) }];

  const isWorking = isWorkingAt(schedule, clock, worksOnHolidays);
  const opening = !isWorking && nextOpening(schedule, clock, worksOnHolidays);
  const opens = opening && wallClock(opening);
  return compact<Badge | false | null>([
    isWorking && { tone: 'success', label: t('availability.workingNow') },
    opens && {
      tone: 'warning',
      label: t('availability.opens', { day: format.day(opens.day), time: opens.time }),
    },
    takesEmergencies && { tone: 'late', label: t('availability.emergenciesShort') },
  ]);
}

/** Rounded up, so that "within" stays true. */
function answerText(minutes: number, t: TFunction): string {
  if (minutes > minutesInDay) return t('profile.record.days', { count: Math.ceil(minutes / minutesInDay) });
  if (minutes >= minutesInHour)
    return t('profile.record.hours', { count: Math.ceil(minutes / minutesInHour) });
  return t('profile.record.minutes', { minutes: Math.max(1, Math.ceil(minutes)) });
}

/** Each is null until there is enough to go by. */
export function trackRecordText(
  { trackRecord }: Pick<InstallerProfile, 'trackRecord'>,
  t: TFunction,
): Record<'answers' | 'kept', string | null> {
  const { answerMinutes = null, keptPercent = null } = trackRecord ?? {};
  return {
    answers: answerMinutes === null ? null : answerText(answerMinutes, t),
    kept: keptPercent === null ? null : t('profile.record.kept', { percent: keptPercent }),
  };
}
