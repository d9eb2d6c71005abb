import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '@/types/history';
import { useAccount } from '../accounts/useAccount';

export function useHistoryWords(): (entry: Pick<HistoryEntry, 'event' | 'by'>) => string {
  const { t } = useTranslation();
  const { role } = useAccount();
  return ({ event, by }) =>
    t(
      event === 'proposed' && by
        ? `visits.history.proposedBy.${by === role ? 'you' : by}`
        : `visits.history.${event}`,
    );
}
