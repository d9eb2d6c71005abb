import { pick } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { APPLIANCES, CHECKS } from '@/constants/homes';
import { MAX_PHOTOS } from '@/constants/limits';
import { translatorFor } from '@/locales';
import type { Appliance, BookEntry, Home } from '@/types/home';
import type { DraftPhoto } from '@/types/photo';
import type { Agreement } from '@/types/request';
import type { InstallerRow } from '@/types/search';
import type { Language } from '@/types/user';
import {
  atHome,
  draftToEdit,
  presetTiming,
  saysNoWork,
  type RequestDraft,
  type WholeRequest,
} from '../requests/draft';
import { agreedWindow, presetWindow } from '../requests/window';
import { formatterFor } from '../wording/format';
import type { HomeCheck } from './checks';

// The requests that the app can fill in by itself.

export type Filling = Partial<RequestDraft>;

export function onlyFor(installerId: string | null): Filling {
  return { targetInstallerId: installerId, onlyTarget: installerId !== null };
}

/** A request carries its appliance's plate among its photos, if they have room. */
export function carrying(appliance: Appliance | undefined, photos: DraftPhoto[] = []): Filling {
  const others = photos.filter(({ key, isPlate }) => !isPlate && key !== appliance?.photoKey);
  const plate: DraftPhoto[] =
    appliance?.photoKey && others.length < MAX_PHOTOS ? [{ key: appliance.photoKey, isPlate: true }] : [];
  return { applianceId: appliance?.id ?? null, photos: [...others, ...plate] };
}

/** Without a plate that has been deleted since the draft was made. */
export function photosStillThere(photos: DraftPhoto[], homes: Home[]): DraftPhoto[] {
  const plates = homes.flatMap(({ appliances }) => appliances.map(({ photoKey }) => photoKey));
  return photos.filter(({ key, isPlate }) => !isPlate || plates.includes(key));
}

export function forCheck(check: HomeCheck, t: TFunction, now: Date): Filling {
  return { ...atHome(check.home), ...workOf(check, t), ...presetTiming('withinAWeek', now) };
}

export function workOf({ appliance, check }: HomeCheck, t: TFunction, photos?: DraftPhoto[]): Filling {
  return {
    ...carrying(appliance, photos),
    check,
    category: APPLIANCES[appliance.kind],
    service: CHECKS[check].service,
    title: t(`homes.checks.${check}.title`),
    description: t(`homes.checks.${check}.description`),
  };
}

/** The same work at the same place. Its photos showed the last fault, so they stay behind. */
export function likePastJob(original: WholeRequest, homes: Home[], t: TFunction, now: Date): Filling {
  const past = draftToEdit(original);
  const home = homes.find(({ id }) => id === past.homeId);
  return {
    ...pick(past, ['category', 'service', 'answers', 'check', 'title', 'description']),
    ...(saysNoWork(past) && { title: t('homes.again.title'), description: t('homes.again.description') }),
    ...(home
      ? atHome(home)
      : original.contact && { ...pick(past, ['address', 'location', 'opener']), homeId: null }),
    ...carrying(home?.appliances.find(({ id }) => id === past.applianceId)),
    ...presetTiming('withinAWeek', now),
  };
}

export function underWarranty(entry: BookEntry, home: Home, language: Language, now: Date): Filling {
  const t = translatorFor(language);
  return {
    ...atHome(home),
    ...carrying(home.appliances.find(({ id }) => id === entry.applianceId)),
    category: entry.category === 'unknown' ? null : entry.category,
    title: t('homes.warranty.title'),
    description: t('homes.warranty.description', {
      job: entry.title,
      date: formatterFor(language, now).date(entry.doneOn),
    }),
  };
}

export function agreedTiming(agreed: Agreement, now: Date): Filling {
  return { agreed, preset: null, ...agreedWindow(presetWindow('tomorrowMorning', now).windowStart, now) };
}

/** For an installer whom the household knows, when the app does not know the work. */
export function forVisit(
  { categories }: Pick<InstallerRow, 'categories'>,
  { sought, agreed }: { sought?: string; agreed?: Agreement },
  t: TFunction,
  now: Date,
): Filling {
  const words = agreed ? 'homes.agreed' : 'homes.again';
  return {
    category: categories.find((category) => category === sought) ?? categories[0] ?? null,
    title: t(`${words}.title`),
    description: t(`${words}.description`),
    ...(agreed ? agreedTiming(agreed, now) : presetTiming('withinAWeek', now)),
  };
}
