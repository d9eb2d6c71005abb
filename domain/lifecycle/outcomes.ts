import { LOSSES } from '@/constants/figures';
import type { Application } from '@/types/application';
import type { ApplicationOutcome } from '@/types/figures';

/** An application that was chosen stays won, whatever becomes of its visit. */
export function outcomeOf({ visit, status, rejectionReason }: Application): ApplicationOutcome {
  if (visit) return 'won';
  if (status === 'pending') return 'waiting';
  return LOSSES.find((loss) => loss === (rejectionReason ?? status)) ?? 'other';
}

/** A request also closes as completed after a no-show, or with no word from either side. That is no completed job. */
export function isCompletedJob(application: Application | null): boolean {
  return application?.visit?.stage === 'completed';
}

/** Null while it is not known, and for a visit that ended through no doing of the installer's. No history says who blocked. */
export function wasVisitKept(application: Application | null, isOwnBlock: boolean): boolean | null {
  if (!application?.visit) return null;
  const { visit, history } = application;
  if (isCompletedJob(application)) return true;
  const wasParted =
    !isOwnBlock && history.some(({ event, by }) => event === 'called_off' && by !== 'installer');
  const brokeAgreedTime = visit.stage === 'called_off' && visit.at !== null && !wasParted;
  return visit.stage === 'no_show' || brokeAgreedTime ? false : null;
}
