import { min } from 'date-fns/min';
import { compact, pick, sortBy } from 'es-toolkit';
import { REMINDER_DAYS, type Check } from '@/constants/homes';
import type { BookEntry, CheckRecord, Home, HomeChoice } from '@/types/home';
import { daysBetween, shiftMonths, wallClock } from '@/utils/romanianTime';
import { isCompletedJob } from '../lifecycle/outcomes';
import { isBooking, type Job } from '../lifecycle/state';
import type { Need } from '../services/choice';
import { applianceServed, checksIn, NEVER_DONE, withAppliance, withCheck } from './checks';

function afterCheck(known: CheckRecord, { doneOn, installerId }: BookEntry): CheckRecord {
  const { certifiedUntil, typedOn = '' } = known;
  if ((known.doneOn ?? '') > doneOn) return known;
  // The household may have entered this very check's certificate before closing the request.
  const isFresh =
    certifiedUntil && typedOn >= doneOn && daysBetween(doneOn, certifiedUntil) > REMINDER_DAYS[0];
  return { ...known, doneOn, installerId, certifiedUntil: isFresh ? certifiedUntil : null };
}

/** What a finished job adds to its home. Null for any other job. */
export function afterJob(home: Home, job: Job): { home: Home; entry: BookEntry } | null {
  const { request, application } = job;
  if (!isCompletedJob(job.application) || !isBooking(application) || !request.closedAt) return null;
  const { visit, installerId, conditions } = application;
  const doneOn = wallClock(min(compact([visit.at, visit.doneAt, request.closedAt]))).day;
  const appliance = applianceServed(home, request);
  const entry: BookEntry = {
    ...pick(request, ['id', 'title', 'category']),
    homeId: home.id,
    householdId: home.householdId,
    applianceId: appliance?.id ?? null,
    doneOn,
    installerId,
    installerName: application.installer.name,
    estimate: application.estimate,
    lei: application.paid?.lei ?? null,
    warrantyUntil: conditions?.warrantyMonths ? shiftMonths(doneOn, conditions.warrantyMonths) : null,
    photoKey: null,
  };
  const { check } = request;
  if (!check || !appliance) return { home, entry };
  const done = (soFar: Home, one: Check): Home =>
    withCheck(soFar, appliance.id, one, afterCheck(appliance.checks[one] ?? NEVER_DONE, entry));
  return { home: checksIn(check).reduce(done, withAppliance(home, appliance)), entry };
}

export function isUnderWarranty({ warrantyUntil }: BookEntry, today: string): boolean {
  return warrantyUntil !== null && today <= warrantyUntil;
}

/** The latest job whose warranty may cover this need: at the same home, of the same trade, and not on another appliance. */
export function warrantyFor(
  entries: BookEntry[],
  { homeId, applianceId, category }: HomeChoice & Pick<Need, 'category'>,
  today: string,
): BookEntry | undefined {
  return sortBy(entries, ['doneOn']).findLast(
    (entry) =>
      entry.homeId === homeId &&
      entry.category === category &&
      entry.installerName !== '' &&
      isUnderWarranty(entry, today) &&
      (!applianceId || !entry.applianceId || entry.applianceId === applianceId),
  );
}
