import { min } from 'date-fns/min';
import { pick, sortBy } from 'es-toolkit';
import type { BookEntry, Home, HomeChoice } from '@/types/home';
import { shiftMonths, wallClock } from '@/utils/romanianTime';
import { isBooking, wasDone, type Job } from '../lifecycle/state';
import type { Need } from '../services/choice';
import { applianceServed, withAppliance, withCheck } from './checks';

/** What a finished job adds to its home. Null for any other job. */
export function afterJob(home: Home, job: Job): { home: Home; entry: BookEntry } | null {
  const { request, application } = job;
  if (!wasDone(job) || !isBooking(application) || !request.closedAt) return null;
  const { visit, installerId, conditions } = application;
  const doneOn = wallClock(min([visit.doneAt ?? visit.at ?? request.closedAt, request.closedAt])).day;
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
  // The household may have entered this very check, with its certificate, before closing the request.
  const known = appliance.checks[check]?.doneOn ?? '';
  if (known > doneOn) return { home, entry };
  const change = { installerId, ...(known < doneOn && { doneOn, certifiedUntil: null }) };
  return { home: withCheck(withAppliance(home, appliance), appliance.id, check, change), entry };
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
