import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { doc } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { alertTarget } from '@/domain/alerts/target';
import { bestEffort } from '@/lib/alerts/bestEffort';
import { inboxRows, markAllRead, markRead, watchUnread } from '@/lib/alerts/inbox';
import { tray } from '@/lib/alerts/tray';
import { table } from '@/lib/server/collections';
import { isOnline } from '@/lib/server/connection';
import { readDocument } from '@/lib/server/documents';
import { isDenied } from '@/lib/server/errors';
import { closeSheets } from '@/lib/ui/sheets';
import { showToast } from '@/lib/ui/toast';
import type { Paged } from '@/types/loadable';
import type { AlertLink, Alert } from '@/types/alert';
import { useAccount } from '../accounts/useAccount';
import { useAction, type Action } from '../forms/useAction';
import { useLive } from '../storage/useLive';
import { useLivePages } from '../storage/useLivePages';

export function useInbox(): Paged<Alert> {
  return useLivePages({ queryKey: ['inbox'], rows: inboxRows(useAccount().id), saved: true });
}

/** The newest, up to just past `MAX_BELL_COUNT`. */
export function useUnread(): Alert[] {
  const watch = watchUnread(useAccount().id);
  return useLive({ queryKey: ['unreadAlerts'], watch, saved: true }).data ?? [];
}

/** Whoever opens or leaves a request's screen has seen its news. Not in between: the phone may be in a pocket. */
export function useSeenAlertsAbout(requestId: string): void {
  const seen = useUnread().filter(({ targetId }) => targetId === requestId);
  const isFocused = useIsFocused();
  const markSeen = useEffectEvent(() => {
    for (const { id } of seen) void bestEffort(tray.dismiss(id));
    if (seen.length > 0 && isOnline()) void bestEffort(markRead(seen));
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    markSeen();
    return () => markSeen();
  }, [isFocused]);
}

export function useMarkAllRead(): Action<void> {
  const { id } = useAccount();
  return useAction(async () => {
    await markAllRead(id);
    await bestEffort(tray.dismissAll());
  });
}

// The rules deny a hidden review and a deleted one alike.
function isReviewGone(reviewId: string): Promise<boolean> {
  return readDocument(doc(table('reviews'), reviewId)).then((review) => review === null, isDenied);
}

/** Opens an alert's target and marks it read. Offline it still opens, and stays unread. */
export function useOpenAlert(): (link: AlertLink) => Promise<void> {
  const { t } = useTranslation();
  const { role } = useAccount();
  const navigation = useNavigation();
  return async (link) => {
    if (!(await closeSheets())) return;
    void bestEffort(tray.dismiss(link.id));
    if (isOnline()) {
      void bestEffort(markRead([link]));
      // Every other target has a screen of its own, which says when it is gone.
      if (link.type === 'review_received' && (await isReviewGone(link.targetId)))
        return showToast(t('alerts.inbox.reviewGone'));
    }
    const { name, params } = alertTarget(link, role);
    navigation.dispatch(CommonActions.navigate(name, params));
  };
}
