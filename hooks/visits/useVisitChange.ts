import { useTranslation } from 'react-i18next';
import { callServer } from '@/lib/server/callServer';
import { haptics } from '@/lib/device/haptics';
import { showToast } from '@/lib/ui/toast';
import type { VisitChange } from '@/types/visit';
import { useAccount } from '../accounts/useAccount';
import { useSeemsFree } from './useDiary';

/** Sends one change to a visit, and says that it went. */
export function useVisitChange(): (change: VisitChange) => Promise<void> {
  const { t } = useTranslation();
  const { role } = useAccount();
  const seemsFree = useSeemsFree();
  return async (change) => {
    const { requestId, action, at } = change;
    const onlyIfFree =
      role === 'installer' && action !== 'decline' && at !== undefined && seemsFree(requestId, at);
    await callServer('changeVisit', { ...change, onlyIfFree });
    haptics.success();
    showToast(t(`visits.sent.${change.action}`));
  };
}
