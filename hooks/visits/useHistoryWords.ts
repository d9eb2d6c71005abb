import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '@/types/history';

export function useHistoryWords(): (entry: Pick<HistoryEntry, 'event' | 'by'>) => string {
  const { t } = useTranslation();
  return ({ event, by }) =>
    t(event === 'proposed' && by ? `visits.history.proposedBy.${by}` : `visits.history.${event}`);
}
