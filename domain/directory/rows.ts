import { CATEGORIES } from '@/constants/categories';
import type { Category } from '@/types/category';
import type { InstallerProfile, WeeklySlot } from '@/types/installer';
import type { InstallerRow, Tile } from '@/types/search';
import { installerName } from '../accounts/names';
import { locate } from '../places';

type PackedRow = [
  name: string,
  lat: number,
  lng: number,
  placeId: number,
  categories: number,
  takesEmergencies: number,
  radiusKm: number,
  ratingAvg: number,
  ratingCount: number,
  schedule: string,
  photoKey?: string | null,
  inactiveFrom?: string | null,
  inactiveUntil?: string | null,
];

// A bit for each position in the list of categories, which may therefore only grow at its end.
function packCategories(categories: Category[]): number {
  return categories.reduce((bits, category) => bits | (1 << CATEGORIES.indexOf(category)), 0);
}

function unpackCategories(bits: number): Category[] {
  return CATEGORIES.filter((_, index) => bits & (1 << index));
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
    packCategories(profile.categories),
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
  const [name, lat, lng, placeId, categories, takesEmergencies, ...rest] = JSON.parse(text) as PackedRow;
  const [radiusKm, ratingAvg, ratingCount, schedule, ...optional] = rest;
  const [photoKey = null, inactiveFrom = null, inactiveUntil = null] = optional;
  return {
    userId,
    name,
    categories: unpackCategories(categories),
    takesEmergencies: takesEmergencies === 1,
    radiusKm,
    ratingAvg,
    ratingCount,
    schedule: unpackSchedule(schedule),
    photoKey,
    inactiveFrom,
    inactiveUntil,
    ...locate({ placeId, lat, lng }),
  };
}

export function decodeTile({ rows }: Tile): InstallerRow[] {
  return Object.entries(rows).map(([userId, text]) => decodeRow(userId, text));
}
