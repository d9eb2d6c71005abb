import { pick } from 'es-toolkit';
import { LANGUAGES } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Home, HomeChoice, Opener } from '@/types/home';
import type { DraftPhoto } from '@/types/photo';
import type { ChosenLocation, Point } from '@/types/place';
import type { AddressParts, RequestContact, ServiceRequest, TimeWindow } from '@/types/request';
import { wallClock } from '@/utils/romanianTime';
import { isSameDoor, openerOf, typedOpener } from '../homes/door';
import { composeAddress, isLocalityCentre, splitAddress, villageIn } from '../places/address';
import { knownChoice, type Need } from '../services/choice';
import {
  agreedWindow,
  endsTooSoon,
  morningOf,
  presetWindow,
  windowToTryAgain,
  type WindowPreset,
} from './window';

export type Doorstep = { address: AddressParts; location: ChosenLocation | null };

/** Where a request is for. Drafts from before there were homes have only the doorstep. */
export type Whereabouts = Doorstep & { homeId?: string | null; opener?: Opener | null };

const NIGHT_ENDS = '06:00';

/** With no preset, the form shows the window's own fields. */
type Timing = TimeWindow & { preset: WindowPreset | null };

/** The values of the request form. The id is made once, so that a retry finds the first try. */
export type RequestDraft = Need &
  Whereabouts &
  HomeChoice &
  Timing & {
    id: string;
    photos: DraftPhoto[];
    /** The stored request's that this draft has known. Any other has reached the request since. */
    seenPhotoKeys?: string[];
    targetInstallerId: string | null;
    onlyTarget?: boolean;
    replacesId: string | null;
    /** What filled it in, so that the same shortcut finds it again. */
    purpose?: string;
  };

/** A stored request with its contact document, which is null once erased. */
export type WholeRequest = { request: ServiceRequest; contact: RequestContact | null };

export function unaddressed(location: ChosenLocation | null): Doorstep {
  return { address: splitAddress(''), location };
}

export function presetTiming(preset: WindowPreset, now: Date): Timing {
  return { preset, ...presetWindow(preset, now) };
}

/** After midnight, the calendar's tomorrow would keep a household waiting a day too long. */
function comingMorning(now: Date): Timing {
  const { day, time } = wallClock(now);
  return time < NIGHT_ENDS ? { ...morningOf(day), preset: null } : presetTiming('tomorrowMorning', now);
}

export function blankDraft(id: string, doorstep: Whereabouts, now: Date): RequestDraft {
  return {
    ...doorstep,
    ...comingMorning(now),
    id,
    category: null,
    title: '',
    description: '',
    photos: [],
    targetInstallerId: null,
    replacesId: null,
  };
}

function doorstepOf(
  placeId: number,
  { address, lat, lng }: Point & { address: string },
): Doorstep & { location: ChosenLocation } {
  const point = { placeId, lat, lng };
  const village = villageIn(address);
  return {
    address: splitAddress(address),
    location: { ...point, source: isLocalityCentre(point) ? 'centre' : 'pin', ...(village && { village }) },
  };
}

export function atHome(home: Home): Required<Whereabouts> & { location: ChosenLocation } {
  return { ...doorstepOf(home.placeId, home), homeId: home.id, opener: typedOpener(home.opener) };
}

/** The saved home at this doorstep. Of two at one door, the one that was chosen. */
export function homeAt(homes: Home[], { address, location, homeId }: Whereabouts): Home | undefined {
  const here = homes.filter(
    (home) => location && isSameDoor(home, { ...location, address: composeAddress(address, location) }),
  );
  return here.find(({ id }) => id === homeId) ?? here[0];
}

export function draftToEdit({ request, contact }: WholeRequest): RequestDraft {
  return {
    ...pick(request, ['id', 'title', 'description', 'windowStart', 'windowEnd', 'targetInstallerId']),
    ...pick(request, ['onlyTarget', 'agreed', 'homeId', 'check']),
    applianceId: request.appliance?.id ?? null,
    opener: contact && typedOpener(openerOf(contact)),
    ...(contact?.original && pick(contact.original, ['title', 'description'])),
    category: request.category === 'unknown' ? null : request.category,
    ...(contact ? doorstepOf(request.placeId, contact) : unaddressed(null)),
    photos: request.photoKeys.map((key) => ({ key })),
    seenPhotoKeys: request.photoKeys,
    ...knownChoice(request),
    preset: null,
    replacesId: null,
  };
}

/** Whether it has one of the titles that the app fills in for an installer who knows the household. */
export function saysNoWork({ title }: { title: string }): boolean {
  return LANGUAGES.some((language) =>
    (['again', 'agreed', 'warranty'] as const).some(
      (kind) => title === translatorFor(language)(`homes.${kind}.title`),
    ),
  );
}

/** For everyone nearby, who need to be told what the work is. */
export function forEveryone(request: ServiceRequest): Partial<RequestDraft> {
  return { onlyTarget: false, agreed: null, ...(saysNoWork(request) && { title: '', description: '' }) };
}

/** It no longer asks for someone who has said no. */
function postedAgain(request: ServiceRequest, id: string): Partial<RequestDraft> {
  return {
    ...forEveryone(request),
    ...(request.declinedAt && { targetInstallerId: null }),
    replacesId: request.id,
    id,
  };
}

/** For "Post again". The blank draft gives the id, and whatever of the original is no longer of use. */
export function draftToRepost(original: WholeRequest, blank: RequestDraft, now: Date): RequestDraft {
  const { request, contact } = original;
  const { id, address, location, homeId, opener, preset, windowStart, windowEnd } = blank;
  return {
    ...draftToEdit(original),
    ...(!contact && { address, location, homeId, opener }),
    ...(endsTooSoon(request.windowEnd, now)
      ? { preset, windowStart, windowEnd }
      : windowToTryAgain(request, now)),
    ...postedAgain(request, id),
  };
}

/** For "Find someone else", which posts with no form. */
export function draftToReplace(original: WholeRequest, id: string, now: Date): RequestDraft {
  const { request } = original;
  return {
    ...draftToEdit(original),
    ...windowToTryAgain(request, now),
    ...postedAgain(request, id),
  };
}

/** For "Ask others nearby", which edits with no form. */
export function draftToWiden(original: WholeRequest, now: Date): RequestDraft {
  const { request } = original;
  // An application names a time inside the window as it is.
  return {
    ...draftToEdit(original),
    ...(request.applicationCount === 0 && windowToTryAgain(request, now)),
    ...forEveryone(request),
  };
}

/** "Tomorrow" in last week's draft still means tomorrow; in last night's it means today. */
export function resumedDraft(draft: RequestDraft, now: Date): RequestDraft {
  const { preset, windowEnd } = draft;
  if (draft.agreed) return { ...draft, ...agreedWindow(draft.windowStart, now) };
  if (!preset) return draft;
  if (preset.startsWith('tomorrow') && !endsTooSoon(windowEnd, now))
    return wallClock(windowEnd).day === wallClock(now).day ? { ...draft, preset: null } : draft;
  return { ...draft, ...(preset === 'tomorrowMorning' ? comingMorning(now) : presetTiming(preset, now)) };
}

/** The draft in the shape of `requestSchema`, which drops the fields that only the form needs. */
export function inputOf(draft: RequestDraft): object {
  return {
    ...draft,
    ...draft.location,
    urgent: draft.preset ? draft.preset === 'urgent' : undefined,
    address: composeAddress(draft.address, draft.location),
    photoKeys: draft.photos.map((photo) => photo.key),
    windowStart: draft.windowStart.toISOString(),
    windowEnd: draft.windowEnd.toISOString(),
  };
}
