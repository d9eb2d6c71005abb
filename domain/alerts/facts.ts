import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minBy } from 'es-toolkit';
import { TEXT_WAVES } from '@/constants/alerts';
import type { AlertFacts, AlertKind, Lead, NamedInstaller } from '@/types/alert';
import type { Point } from '@/types/place';
import type { RequestContent } from '@/types/request';
import type { Role } from '@/types/user';
import type { Job } from '../lifecycle/state';
import { numberToCall } from '../lifecycle/view';
import { roughKm } from '../requests/matching';
import { ALERT_KINDS } from './kinds';

/** All that an alert could say. */
export type Happening = Partial<
  Pick<AlertFacts, 'time' | 'lead' | 'estimate' | 'visitAt' | 'due' | 'installers'>
> & {
  request: Pick<RequestContent, 'category' | 'city' | 'title' | 'urgent'>;
  /** News of a visit names its agreed time, unless it has a time of its own. */
  agreedAt?: Date | null;
};

/** In a message from us, a stranger's link would pass for ours. A bare domain may be a typed sentence, so it only gains a space. */
function withoutLinks(text: string): string {
  // An SMS drops accents, so one must not be able to hide a link here.
  const plain = text.normalize('NFC').replace(/\p{M}/gu, '');
  // Patterns over all of Unicode's letters are slow to compile, and few titles need them.
  if (!/[.:]/.test(plain)) return plain.trim();
  return plain
    .replace(/(?:[\p{L}\d+.-]*:\/\/|\bwww\.)\S*\s?/giu, '')
    .replace(/([\p{L}\d])\.(?=\p{L}{2})/gu, '$1. ')
    .trim();
}

export function naming(installers: NamedInstaller[]): Pick<AlertFacts, 'installers' | 'installerIds'> {
  return {
    installers: installers.map((installer) => ({ ...installer, name: withoutLinks(installer.name) })),
    installerIds: installers.map(({ id }) => id),
  };
}

/** What an alert of this kind keeps of it. */
export function factsOf(kind: AlertKind, happening: Happening): AlertFacts {
  const { request, time, agreedAt = null, lead, estimate, visitAt, due, installers } = happening;
  const { facts, priority } = ALERT_KINDS[kind];
  const named = installers?.map((one) => (facts.includes('number') ? one : { ...one, phone: null }));
  return {
    category: request.category,
    city: request.city,
    urgent: request.urgent,
    time: time ?? (priority === 'visit' ? agreedAt : null),
    ...(lead && { lead }),
    ...(due && { due }),
    ...(facts.includes('title') && { title: withoutLinks(request.title) }),
    ...(facts.includes('installer') && named && naming(named)),
    ...(facts.includes('estimate') && estimate && { estimate }),
    ...(priority === 'visit' && visitAt && { visitAt }),
  };
}

/** What an event could tell one side of a job. `time` is the one that the event names. */
export function happeningTo(
  side: Role,
  [before, after]: [Job, Job],
  time: Date | null,
  now: Date,
): Happening {
  const { request, application } = after;
  if (!application) return { request, time };
  // A visit that is moved from this morning to next week is news for this morning.
  const times = [time, before.application?.visit?.at, application.visit?.at].flatMap((one) => one ?? []);
  const nearest = minBy(times, (one) => Math.abs(one.getTime() - now.getTime()));
  const { installerId: id, installer, estimate } = application;
  return {
    request,
    time,
    agreedAt: application.visit?.at,
    visitAt: nearest ?? (request.urgent ? now : request.windowEnd),
    ...(side === 'household' && {
      estimate,
      installers: [{ id, name: installer.name, phone: numberToCall(application, now) }],
    }),
  };
}

/** `place` counts those before this installer, and the waves of texts have been going out `since`. */
export function leadFor(
  installer: Point & { userId: string },
  request: RequestContent,
  { place, since, now }: { place: number; since: Date; now: Date },
): Lead {
  const { size, minutes } = TEXT_WAVES[request.urgent ? 'urgent' : 'ordinary'];
  const isAskedFor = installer.userId === request.targetInstallerId;
  const wait = isAskedFor ? 0 : Math.floor(place / size) * minutes;
  return {
    windowStart: request.windowStart,
    windowEnd: request.windowEnd,
    ...(request.agreed && { agreed: request.agreed }),
    distanceKm: roughKm(installer, request),
    isAskedFor,
    textAfterMinutes: Math.max(0, wait - differenceInMinutes(now, since)),
  };
}
