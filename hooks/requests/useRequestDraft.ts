import { randomUUID } from 'expo-crypto';
import {
  blankDraft,
  draftToRepost,
  resumedDraft,
  unaddressedHome,
  type Home,
  type RequestDraft,
  type WholeRequest,
} from '@/domain/requests/draft';
import { useRememberedOrigin } from '../places/useKnownOrigin';
import { useRemembered } from '../storage/useRemembered';

export type DraftOrigin = { original?: WholeRequest; installerId?: string };

export type DraftStore = {
  /** The kept draft if there is one, or else a new one. */
  open(): { draft: RequestDraft; isResumed: boolean };
  keep(draft: RequestDraft | null): void;
  rememberHome(home: Home): void;
};

/** Undefined while the secure store is being read. A repost has a draft of its own, and so spoils no other. */
export function useRequestDraft({ original, installerId }: DraftOrigin): DraftStore | undefined {
  const name = original ? `requestDraft.${original.request.id}` : 'requestDraft';
  const [kept, keep] = useRemembered<RequestDraft>(name, { secure: true });
  const [lastHome, rememberHome] = useRemembered<Home>('lastHome', { secure: true });
  const [searchedNear] = useRememberedOrigin();
  if (kept === undefined || lastHome === undefined || searchedNear === undefined) return undefined;

  const start = (now: Date): RequestDraft => {
    if (kept) return resumedDraft(kept, now);
    const blank = blankDraft(randomUUID(), lastHome ?? unaddressedHome(searchedNear), now);
    return original ? draftToRepost(original, blank, now) : blank;
  };
  return {
    open: () => ({
      draft: { ...start(new Date()), ...(installerId && { targetInstallerId: installerId }) },
      isResumed: kept !== null,
    }),
    keep,
    rememberHome: ({ address, location }) => rememberHome({ address, location }),
  };
}
