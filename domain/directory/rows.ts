import { dropRightWhile, pick } from 'es-toolkit';
import { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';
import { SERVICE_NAMES, SERVICES, type Service } from '@/constants/services';
import type { Authorisation, Category } from '@/types/category';
import type { InstallerProfile, WeeklySlot } from '@/types/installer';
import type { InstallerRow, Tile } from '@/types/search';
import { installerName } from '../accounts/names';
import { locate } from '../places';
import { isLocalityCentre } from '../places/address';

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
  // A zero is a shorter null.
  photoKey: string | 0,
  inactiveFrom: string | 0,
  inactiveUntil: string | 0,
  phone: number,
  revision: number,
  // Those at the end that say nothing are left out.
  worksOnHolidays?: number,
  authorisations?: number,
  services?: string,
];

/** Stored in every row, so a category keeps its bit for good. An app ignores the bits that it does not know. */
const CATEGORY_BITS: Record<Category, number> = {
  thermal: 1,
  sanitary: 2,
  ventilation: 4,
  water: 8,
  electrical: 16,
  renewable: 32,
  post_install_repair: 64,
};

const AUTHORISATION_BITS: Record<Authorisation, number> = {
  anre: 1,
  anre_gas: 2,
  anre_electrical: 4,
  iscir: 8,
  fgas: 16,
};

/** An empty list is left out, so that the rows saved on a phone stay small. */
function listsOf(
  authorisations: Authorisation[],
  services: Service[],
): Pick<InstallerRow, 'authorisations' | 'services'> {
  return { ...(authorisations.length > 0 && { authorisations }), ...(services.length > 0 && { services }) };
}

function packCategories(categories: Category[]): number {
  return categories.reduce((bits, category) => bits | CATEGORY_BITS[category], 0);
}

function unpackCategories(bits: number): Category[] {
  return CATEGORIES.filter((category) => bits & CATEGORY_BITS[category]);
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
    profile.photoKey ?? 0,
    profile.inactiveFrom ?? 0,
    profile.inactiveUntil ?? 0,
    Number(profile.phone),
    profile.revision ?? 0,
  ];
  const extras = [
    Number(profile.worksOnHolidays ?? false),
    profile.authorisations.reduce((bits, kind) => bits | AUTHORISATION_BITS[kind], 0),
    (profile.services ?? []).map((service) => SERVICES[service].code).join(''),
  ];
  return JSON.stringify([...packed, ...dropRightWhile(extras, (extra) => !extra)]);
}

export function decodeRow(userId: string, text: string): InstallerRow {
  const [name, lat, lng, placeId, categories, takesEmergencies, ...rest] = JSON.parse(text) as PackedRow;
  const [radiusKm, ratingAvg, ratingCount, schedule, photoKey, inactiveFrom, inactiveUntil, ...last] = rest;
  const [phone, revision, worksOnHolidays, authorisations = 0, services = ''] = last;
  return {
    userId,
    name,
    categories: unpackCategories(categories),
    takesEmergencies: takesEmergencies === 1,
    radiusKm,
    ratingAvg,
    ratingCount,
    schedule: unpackSchedule(schedule),
    photoKey: photoKey || null,
    inactiveFrom: inactiveFrom || null,
    inactiveUntil: inactiveUntil || null,
    phone: `+${phone}`,
    revision,
    ...locate({ placeId, lat, lng }),
    ...(worksOnHolidays === 1 && { worksOnHolidays: true }),
    ...listsOf(
      AUTHORISATIONS.filter((kind) => authorisations & AUTHORISATION_BITS[kind]),
      services ? SERVICE_NAMES.filter((service) => services.includes(SERVICES[service].code)) : [],
    ),
    ...(isLocalityCentre({ placeId, lat, lng }) && { isAtCentre: true }),
  };
}

/** What `decodeRow` would make of this profile's row. */
export function rowOf(profile: InstallerProfile): InstallerRow {
  return {
    ...pick(profile, [
      'userId',
      'phone',
      'photoKey',
      'categories',
      'radiusKm',
      'schedule',
      'takesEmergencies',
    ]),
    ...pick(profile, ['ratingAvg', 'ratingCount', 'inactiveFrom', 'inactiveUntil']),
    ...pick(profile, ['placeId', 'lat', 'lng', 'county', 'city']),
    name: installerName(profile),
    revision: profile.revision ?? 0,
    ...listsOf(profile.authorisations, profile.services ?? []),
    ...(profile.worksOnHolidays && { worksOnHolidays: true }),
    ...(isLocalityCentre(profile) && { isAtCentre: true }),
  };
}

export function decodeTile({ rows }: Tile): InstallerRow[] {
  return Object.entries(rows).map(([userId, text]) => decodeRow(userId, text));
}
