import { randomUUID } from 'expo-crypto';
import {
  blankDraft,
  draftToEdit,
  draftToRepost,
  resumedDraft,
  unaddressed,
  type Doorstep,
  type RequestDraft,
  type WholeRequest,
} from '@/domain/requests/draft';
import type { Unsent } from '@/lib/requests/outbox';
import { serverNow } from '@/lib/server/clock';
import { useRememberedOrigin } from '../places/useKnownOrigin';
import { useRemembered } from '../storage/useRemembered';
import { useOutbox } from './useOutbox';

/** What the form was opened for. With an original, it edits that or posts it again. */
export type DraftOrigin = {
  call: Unsent['call'];
  original?: WholeRequest;
  installerId?: string;
  draftId?: string;
};

export type OpenedDraft = Unsent & { isResumed: boolean };

/** Gives the way to open a draft: the newest that waits for this purpose, or a new one. Undefined while the phone is read. */
export function useDraftOpener({
  call,
  original,
  installerId,
  draftId,
}: DraftOrigin): (() => OpenedDraft) | undefined {
  const { outbox, drafts } = useOutbox();
  const [lastHome] = useLastDoorstep();
  const [searchedNear] = useRememberedOrigin();
  if (!drafts || lastHome === undefined || searchedNear === undefined) return undefined;

  const originalId = original?.request.id ?? null;
  const fits = ({ call: its, draft }: Unsent): boolean => {
    if (its !== call || outbox.inUse.has(draft.id)) return false;
    if (installerId && outbox.sendingOf(draft.id) && draft.targetInstallerId !== installerId) return false;
    if (draftId) return draft.id === draftId;
    return (call === 'editRequest' ? draft.id : draft.replacesId) === originalId;
  };
  const fresh = (now: Date): RequestDraft => {
    if (original && call === 'editRequest') return draftToEdit(original);
    const blank = blankDraft(randomUUID(), lastHome ?? unaddressed(searchedNear), now);
    return original ? draftToRepost(original, blank, now) : blank;
  };

  return () => {
    const waiting = drafts.findLast(fits);
    if (waiting && outbox.sendingOf(waiting.draft.id)) return { ...waiting, isResumed: true };
    const draft = waiting ? resumedDraft(waiting.draft, serverNow()) : fresh(serverNow());
    return {
      ...waiting,
      call,
      draft: { ...draft, ...(installerId && { targetInstallerId: installerId }) },
      isResumed: Boolean(waiting),
    };
  };
}

export function useLastDoorstep(): ReturnType<typeof useRemembered<Doorstep>> {
  return useRemembered<Doorstep>('lastHome', { secure: true });
}
