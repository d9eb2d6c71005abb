import { partition } from 'es-toolkit';
import { useStore } from 'zustand';
import type { Outbox, Unsent } from '@/lib/requests/outbox';
import { outboxOf } from '@/lib/requests/ownOutbox';
import { useAccount } from '../accounts/useAccount';
type OutboxView = {
  outbox: Outbox;
  drafts: Unsent[] | undefined;
  /** Posted, with photos still to follow. */
  following: Unsent[];
  sendingIds: string[];
};

export function useOutbox(): OutboxView {
  const outbox = outboxOf(useAccount().id);
  const { drafts, sendingIds } = useStore(outbox.state);
  const shown = Object.values(drafts ?? {}).filter(({ isRecalled }) => !isRecalled);
  const [following, unposted] = partition(shown, ({ isPosted }) => isPosted === true);
  return { outbox, drafts: drafts && unposted, following, sendingIds };
}
