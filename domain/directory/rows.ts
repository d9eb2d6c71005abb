import { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';
import type { InstallerProfile, WeeklySlot } from '@/types/installer';
import type { InstallerRow } from '@/types/search';
import { installerName } from '@/utils/names';
import { locate } from '../places';

type PackedRow = [
  name: string,
  lat: number,
  lng: number,
  placeId: number,
  categories: number,
  authorisations: number,
  takesEmergencies: number,
  radiusKm: number,
  ratingAvg: number,
  ratingCount: number,
  schedule: string,
  photoKey?: string | null,
  inactiveFrom?: string | null,
  inactiveUntil?: string | null,
];

// A bit for each position in the list, so these lists may only grow at their end.
function toBits<T>(all: readonly T[], chosen: T[]): number {
  return chosen.reduce((bits, item) => bits | (1 << all.indexOf(item)), 0);
}

function fromBits<T>(all: readonly T[], bits: number): T[] {
  return all.filter((_, index) => bits & (1 << index));
}

/** Each distinct span, then its weekdays: `0800170012345 090013006`. */
function packSchedule(schedule: WeeklySlot[]): string {
  const weekdaysBySpan = new Map<string, string>();
  for (const { weekday, start, end } of schedule) {
    const span = (start + end).replace(/:/g, '');
    weekdaysBySpan.set(span, `${weekdaysBySpan.get(span) ?? ''}${weekday}`);
  }
  return [...weekdaysBySpan].map((entry) => entry.join('')).join(' ');
}

function unpackSchedule(packed: string): WeeklySlot[] {
  return packed.split(' ').flatMap((span) => {
    const timeAt = (index: number): string =>
      `${span.slice(index, index + 2)}:${span.slice(index + 2, index + 4)}`;
    return [...span.slice(8)].map((weekday) => ({
      weekday: Number(weekday),
      start: timeAt(0),
      end: timeAt(4),
    }));
  });
}

export function encodeRow(profile: InstallerProfile): string {
  const packed: PackedRow = [
    installerName(profile),
    profile.lat,
    profile.lng,
    profile.placeId,
    toBits(CATEGORIES, profile.categories),
    toBits(AUTHORISATIONS, profile.authorisations),
    Number(profile.takesEmergencies),
    profile.radiusKm,
    profile.ratingAvg,
    profile.ratingCount,
    packSchedule(profile.schedule),
    profile.photoKey,
    profile.inactiveFrom,
    profile.inactiveUntil,
  ];
  return JSON.stringify(packed).replace(/(,null)+]$/, ']');
}

export function decodeRow(userId: string, text: string): InstallerRow {
  const [name, lat, lng, placeId, categories, authorisations, takesEmergencies, ...rest] = JSON.parse(
    text,
  ) as PackedRow;
  const [
    radiusKm,
    ratingAvg,
    ratingCount,
    schedule,
    photoKey = null,
    inactiveFrom = null,
    inactiveUntil = null,
  ] = rest;
  return {
    ...locate({ placeId, lat, lng }),
    userId,
    name,
    categories: fromBits(CATEGORIES, categories),
    authorisations: fromBits(AUTHORISATIONS, authorisations),
    takesEmergencies: takesEmergencies === 1,
    radiusKm,
    ratingAvg,
    ratingCount,
    schedule: unpackSchedule(schedule),
    photoKey,
    inactiveFrom,
    inactiveUntil,
  };
}
