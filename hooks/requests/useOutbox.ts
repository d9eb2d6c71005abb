import { useStore } from 'zustand';
import type { Outbox, Unsent } from '@/lib/requests/outbox';
import { outboxOf } from '@/lib/requests/ownOutbox';
import { useAccount } from '../accounts/useAccount';

export function useOutbox(): { outbox: Outbox; drafts: Unsent[] | undefined; sendingIds: string[] } {
  const outbox = outboxOf(useAccount().id);
  const { drafts, sendingIds } = useStore(outbox.state);
  return {
    outbox,
    drafts: drafts && Object.values(drafts).filter(({ isRecalled }) => !isRecalled),
    sendingIds,
  };
}
