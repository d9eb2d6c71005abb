import { randomUUID } from 'expo-crypto';
import { NO_OPENER_YET } from '@/domain/homes/door';
import { photosStillThere, type Filling } from '@/domain/homes/fillings';
import { isForeignNumber } from '@/domain/input/phones';
import {
  atHome,
  blankDraft,
  draftToEdit,
  draftToRepost,
  homeAt,
  resumedDraft,
  unaddressed,
  type RequestDraft,
  type Whereabouts,
  type WholeRequest,
} from '@/domain/requests/draft';
import type { Unsent } from '@/lib/requests/outbox';
import { serverNow } from '@/lib/server/clock';
import { useAccount } from '../accounts/useAccount';
import { useHomesAtHand } from '../homes/useHomes';
import { useRememberedOrigin } from '../places/useKnownOrigin';
import { useRemembered } from '../storage/useRemembered';
import { useOutbox } from './useOutbox';

/** What the form was opened for. With an original, it edits that or posts it again. */
export type DraftOrigin = {
  call: Unsent['call'];
  original?: WholeRequest;
  installerId?: string;
  draftId?: string;
  /** With its `purpose`. */
  filling?: Filling;
};

export type OpenedDraft = Unsent & { isResumed: boolean };

/** Gives the way to open a draft: the newest that waits for this purpose, or a new one. Undefined while the phone is read. */
export function useDraftOpener({
  call,
  original,
  installerId,
  draftId,
  filling,
}: DraftOrigin): (() => OpenedDraft) | undefined {
  const { outbox, drafts } = useOutbox();
  const [last] = useLastDoorstep();
  const homes = useHomesAtHand();
  const { phone } = useAccount();
  const [searchedNear] = useRememberedOrigin();
  if (!drafts || !homes || last === undefined || searchedNear === undefined) return undefined;

  const originalId = original?.request.id ?? null;
  const fits = ({ call: its, draft }: Unsent): boolean => {
    if (its !== call || outbox.inUse.has(draft.id)) return false;
    if (installerId && outbox.sendingOf(draft.id) && draft.targetInstallerId !== installerId) return false;
    if (draftId) return draft.id === draftId;
    if (draft.purpose !== filling?.purpose && (filling || call === 'postRequest')) return false;
    return (call === 'editRequest' ? draft.id : draft.replacesId) === originalId;
  };
  const fresh = (now: Date): RequestDraft => {
    if (original && call === 'editRequest') return { ...draftToEdit(original), ...filling };
    const home = last ? (homes.find(({ id }) => id === last.homeId) ?? homeAt(homes, last)) : homes[0];
    const blank = blankDraft(randomUUID(), home ? atHome(home) : (last ?? unaddressed(searchedNear)), now);
    return original ? draftToRepost(original, blank, now) : { ...blank, ...filling };
  };

  return () => {
    const waiting = drafts.findLast(fits);
    if (waiting && outbox.sendingOf(waiting.draft.id)) return { ...waiting, isResumed: true };
    const draft = waiting ? resumedDraft(waiting.draft, serverNow()) : fresh(serverNow());
    return {
      ...waiting,
      call,
      draft: {
        ...draft,
        photos: photosStillThere(draft.photos, homes),
        ...(isForeignNumber(phone) && { opener: draft.opener ?? NO_OPENER_YET }),
        ...(installerId && { targetInstallerId: installerId }),
      },
      isResumed: Boolean(waiting),
    };
  };
}

export function useLastDoorstep(): ReturnType<typeof useRemembered<Whereabouts>> {
  return useRemembered<Whereabouts>({ name: 'lastHome', secure: true });
}
