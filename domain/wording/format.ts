import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';
import { BUCHAREST, countyByCode } from '../places/counties';
import { wholeKm } from '../places/distance';
import { daysBetween, wallClock } from '@/utils/romanianTime';
import { translatorFor } from '@/locales';
import type { Place } from '@/types/place';
import type { TimeWindow } from '@/types/request';
import type { FoundInstaller } from '@/types/search';
import type { Language } from '@/types/user';

/** Numbers and Romanian times in one language's words. */
export type Formatter = {
  /** One decimal: `4,9`. */
  decimal(value: number): string;
  /** `2,5 km`. */
  distance(km: number): string;
  /** `cca. 3 km`: from or to a locality's centre or a rounded point, where tenths would mislead. */
  roughDistance(km: number): string;
  /** With tenths only when both ends are exact points. */
  distanceTo(installer: Pick<FoundInstaller, 'distanceKm' | 'isAtCentre'>, isOriginExact: boolean): string;
  /** From `YYYY-MM-DD`: `17 ianuarie 2027`. */
  date(day: string): string;
  /** From `YYYY-MM-DD`: `ianuarie 2027`. */
  month(day: string): string;
  /** With Monday as 1: `Luni`. */
  weekday(weekday: number): string;
  /** From `YYYY-MM-DD`: `Azi`, `Mâine` or `Sâmbătă, 16 ian.` */
  day(day: string): string;
  /** `Mâine, 09:30`. */
  moment(instant: Date): string;
  /** `Mâine, 09:00–12:00`. */
  window(window: TimeWindow): string;
  /** `acum 20 de minute`. */
  age(instant: Date): string;
  /** What tells a place from its namesakes: `Apahida, jud. Cluj`. */
  whereabouts(place: Pick<Place, 'county' | 'commune'>): string;
};

const NEAR_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function formatterFor(language: Language, now: Date): Formatter {
  const t = translatorFor(language);
  const today = wallClock(now).day;

  const locale = language === 'ro' ? ro : enGB;
  const write = (day: string, pattern: string): string => {
    const text = format(parseISO(day), pattern, { locale });
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  const formatter: Formatter = {
    decimal: (value) => value.toFixed(1).replace('.', language === 'ro' ? ',' : '.'),
    distance: (km) => `${Number.isInteger(km) ? km : formatter.decimal(km)}\u00a0km`,
    roughDistance: (km) => t('places.about', { distance: formatter.distance(wholeKm(km)) }),
    distanceTo: ({ distanceKm, isAtCentre }, isOriginExact) =>
      isOriginExact && !isAtCentre ? formatter.distance(distanceKm) : formatter.roughDistance(distanceKm),
    date: (day) => write(day, 'd MMMM yyyy'),
    month: (day) => format(parseISO(day), 'MMMM yyyy', { locale }),
    // 2024 began on a Monday.
    weekday: (weekday) => write(`2024-01-0${weekday}`, 'EEEE'),
    day: (day) => {
      const near = NEAR_DAYS.get(daysBetween(today, day));
      if (near) return t(`time.${near}`);
      // Romanian ends a shortened month with a stop, which date-fns leaves out.
      const month = language === 'ro' && write(day, 'MMM') !== write(day, 'MMMM') ? 'MMM.' : 'MMM';
      return write(day, day.slice(0, 4) === today.slice(0, 4) ? `EEEE, d ${month}` : `d ${month} yyyy`);
    },
    moment: (instant) => {
      const { day, time } = wallClock(instant);
      return `${formatter.day(day)}, ${time}`;
    },
    window: ({ windowStart, windowEnd, agreed }) => {
      if (agreed) return formatter.moment(windowStart);
      const end = wallClock(windowEnd);
      if (wallClock(windowStart).day === end.day) return `${formatter.moment(windowStart)}–${end.time}`;
      const until = formatter.moment(windowEnd);
      return `${formatter.moment(windowStart)} – ${language === 'ro' ? until.toLowerCase() : until}`;
    },
    whereabouts: ({ county, commune }) => {
      const name = countyByCode(county)?.name ?? county;
      return county === BUCHAREST
        ? name
        : [commune, t('places.inCounty', { county: name })].filter(Boolean).join(', ');
    },
    age: (instant) => {
      const minutes = differenceInMinutes(now, instant);
      const hours = differenceInHours(now, instant);
      const { day } = wallClock(instant);
      const days = daysBetween(day, today);
      if (minutes < 1) return t('time.justNow');
      if (hours < 1) return t('time.minutesAgo', { count: minutes });
      if (hours < 24) return t('time.hoursAgo', { count: hours });
      return days <= 30 ? t('time.daysAgo', { count: days }) : formatter.date(day);
    },
  };
  return formatter;
}
