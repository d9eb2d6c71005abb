import { compact } from 'es-toolkit';
import {
  APPLIANCES,
  CHECK_NAMES,
  CHECKS,
  MAX_APPLIANCES,
  REMINDER_DAYS,
  type Check,
} from '@/constants/homes';
import type { Appliance, CheckRecord, Home } from '@/types/home';
import type { ServiceRequest } from '@/types/request';
import { daysBetween, shiftDay, shiftMonths } from '@/utils/romanianTime';

export const NEVER_DONE: CheckRecord = {
  doneOn: null,
  certifiedUntil: null,
  installerId: null,
  remindedOn: null,
};

/** One check of one appliance. `dueOn` is null until the household has given a date. */
export type HomeCheck = CheckRecord & {
  id: string;
  home: Home;
  appliance: Appliance;
  check: Check;
  dueOn: string | null;
};

export type DueCheck = HomeCheck & { dueOn: string };

export function checksOf(home: Home, appliances = home.appliances): HomeCheck[] {
  return appliances.flatMap((appliance) =>
    CHECK_NAMES.filter((check) => CHECKS[check].of === appliance.kind).map((check) => {
      const record = appliance.checks[check] ?? NEVER_DONE;
      const dueOn =
        record.certifiedUntil ?? (record.doneOn && shiftMonths(record.doneOn, 12 * CHECKS[check].years));
      return { ...record, id: [home.id, appliance.id, check].join('_'), home, appliance, check, dueOn };
    }),
  );
}

/** Overdue, or near enough for its first reminder. */
export function isDue(check: HomeCheck, today: string): check is DueCheck {
  return check.dueOn !== null && daysBetween(today, check.dueOn) <= REMINDER_DAYS[0];
}

/** A reminder stands for every one whose day had come by then, so a check entered late is not announced twice at once. */
function nextReminderOn({ dueOn, remindedOn }: HomeCheck, today: string): string | undefined {
  if (!dueOn || dueOn < today) return undefined;
  return REMINDER_DAYS.map((days) => shiftDay(dueOn, -days)).find((day) => day > (remindedOn ?? ''));
}

export function remindOnOf(home: Home, today: string): string | null {
  return (
    checksOf(home)
      .flatMap((check) => nextReminderOn(check, today) ?? [])
      .sort()[0] ?? null
  );
}

export function checksToRemindOf(home: Home, today: string): DueCheck[] {
  return checksOf(home).filter((check): check is DueCheck => {
    const day = nextReminderOn(check, today);
    return day !== undefined && day <= today;
  });
}

export function withAppliance(home: Home, appliance: Appliance): Home {
  const isNew = !home.appliances.some(({ id }) => id === appliance.id);
  const kept = home.appliances.map((one) => (one.id === appliance.id ? appliance : one));
  return { ...home, appliances: isNew ? [...kept, appliance] : kept };
}

export function withCheck(home: Home, applianceId: string, check: Check, change: Partial<CheckRecord>): Home {
  const appliance = home.appliances.find(({ id }) => id === applianceId);
  if (!appliance) return home;
  const record = { ...NEVER_DONE, ...appliance.checks[check], ...change };
  return withAppliance(home, { ...appliance, checks: { ...appliance.checks, [check]: record } });
}

/** A gas installation's revision includes its check. */
export function checksIn(check: Check | null | undefined): Check[] {
  return check === 'gasRevision' ? [check, 'gasCheck'] : compact([check]);
}

/** The check that a request asks for: the one that it names, if it still is for that work, or else its service's. */
export function checkAskedFor({
  check,
  category,
  service = null,
}: Pick<ServiceRequest, 'check' | 'category' | 'service'>): Check | null {
  const fits = (one: Check): boolean =>
    CHECKS[one].service === service && APPLIANCES[CHECKS[one].of] === category;
  return check && fits(check) ? check : ((service && CHECK_NAMES.find(fits)) ?? null);
}

/**
 * The appliance that a job was done on: the one named, or else the only one that its check can be of.
 * A home's first check of a kind adds the appliance, under the request's id.
 */
export function applianceServed(
  { appliances }: Home,
  { id, appliance, check }: ServiceRequest,
): Appliance | undefined {
  const kind = check && CHECKS[check].of;
  if (!kind || appliance) return appliances.find((one) => one.id === appliance?.id);
  const candidates = appliances.filter((one) => one.kind === kind);
  if (candidates.length === 0 && appliances.length < MAX_APPLIANCES)
    return { id, kind, make: '', model: '', year: null, photoKey: null, checks: {} };
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Of these requests, the one whose completion would move this check's date. */
export function bookingOf(
  { home, appliance, check }: HomeCheck,
  requests: ServiceRequest[],
): ServiceRequest | undefined {
  return requests.find(
    (request) =>
      request.homeId === home.id &&
      checksIn(request.check).includes(check) &&
      applianceServed(home, request)?.id === appliance.id,
  );
}
