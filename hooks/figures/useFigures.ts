import { limit, orderBy, query, where } from 'firebase/firestore';
import { FIGURES_MONTHS } from '@/constants/figures';
import { table } from '@/lib/server/collections';
import { watchList } from '@/lib/server/documents';
import type { MonthFigures } from '@/types/figures';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useLive } from '../storage/useLive';

export function useFigures(): Loadable<MonthFigures[]> {
  const own = where('installerId', '==', useAccount().id);
  return useLive({
    queryKey: ['figures'],
    watch: watchList(query(table('figures'), own, orderBy('month', 'desc'), limit(FIGURES_MONTHS))),
    saved: true,
  });
}
