import type { Service } from '@/constants/services';
import type { InactiveRange, InstallerProfile, ProfileInput } from '@/types/installer';
import type { DraftPhoto } from '@/types/photo';
import type { ChosenLocation } from '@/types/place';
import type { User } from '@/types/user';
import { formatPhone } from '../input/phones';
import { isLocalityCentre } from '../places/address';
import { ACTIVE, plannedInactivity, USUAL_HOURS, WEEKDAYS } from './availability';

/** A profile as the editor holds it. */
export type ProfileValues = InactiveRange &
  Pick<InstallerProfile, 'isCompany' | 'categories' | 'authorisations' | 'schedule' | 'takesEmergencies'> &
  Record<'displayName' | 'companyName' | 'cui' | 'phone' | 'description' | 'radiusKm', string> & {
    worksOnHolidays: boolean;
    services: Service[];
    portrait: DraftPhoto[];
    workPhotos: DraftPhoto[];
    location: ChosenLocation | null;
  };

export function firstValues({ displayName, phone }: User): ProfileValues {
  return {
    ...ACTIVE,
    displayName,
    isCompany: false,
    companyName: '',
    cui: '',
    phone: formatPhone(phone),
    portrait: [],
    workPhotos: [],
    categories: [],
    services: [],
    authorisations: [],
    description: '',
    location: null,
    radiusKm: '25',
    schedule: WEEKDAYS.slice(0, 5).map((weekday) => ({ weekday, ...USUAL_HOURS })),
    takesEmergencies: false,
    worksOnHolidays: false,
  };
}

function locationOf({ placeId, lat, lng }: InstallerProfile): ChosenLocation {
  const point = { placeId, lat, lng };
  return { ...point, source: isLocalityCentre(point) ? 'centre' : 'pin' };
}

export function valuesOf(profile: InstallerProfile, today: string): ProfileValues {
  return {
    ...(plannedInactivity(profile, today) ?? ACTIVE),
    displayName: profile.displayName,
    isCompany: profile.isCompany,
    companyName: profile.companyName ?? '',
    cui: profile.cui ?? '',
    phone: formatPhone(profile.phone),
    portrait: profile.photoKey ? [{ key: profile.photoKey }] : [],
    workPhotos: profile.workPhotoKeys.map((key) => ({ key })),
    categories: profile.categories,
    services: profile.services ?? [],
    authorisations: profile.authorisations,
    description: profile.description,
    location: locationOf(profile),
    radiusKm: String(profile.radiusKm),
    schedule: profile.schedule,
    takesEmergencies: profile.takesEmergencies,
    worksOnHolidays: profile.worksOnHolidays ?? false,
  };
}

/** What `profileSchema` is given to check. */
export function inputOf({
  portrait,
  workPhotos,
  location,
  ...typed
}: ProfileValues): Partial<Record<keyof ProfileInput, unknown>> {
  return {
    ...typed,
    ...location,
    photoKey: portrait[0]?.key,
    workPhotoKeys: workPhotos.map(({ key }) => key),
  };
}
