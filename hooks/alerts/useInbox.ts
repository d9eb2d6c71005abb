import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { doc } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { alertTarget } from '@/domain/alerts/target';
import { bestEffort } from '@/lib/alerts/bestEffort';
import { inboxOf, markAllRead, markRead, UNREAD_WATCHED, unreadOf } from '@/lib/alerts/inbox';
import { tray } from '@/lib/alerts/tray';
import { table } from '@/lib/server/collections';
import { isOnline } from '@/lib/server/connection';
import { readDocument } from '@/lib/server/documents';
import { isDenied } from '@/lib/server/errors';
import { inPages } from '@/lib/server/listSources';
import { changeRecords } from '@/lib/storage/records';
import { closeSheets } from '@/lib/ui/sheets';
import { showToast } from '@/lib/ui/toast';
import type { Alert, AlertLink } from '@/types/alert';
import type { Paged } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useAction, type Action } from '../forms/useAction';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';

export function useInbox(): Paged<Alert> {
  const { id } = useAccount();
  return useList({ key: ['inbox'], source: inPages('notifications', () => inboxOf(id)), keep: 'saved' });
}

/** The newest, up to just past `MAX_BELL_COUNT`. */
export function useUnread({ enabled = true } = {}): Alert[] {
  const { id } = useAccount();
  const source = inPages('notifications', () => unreadOf(id), UNREAD_WATCHED);
  return (
    useList({ key: ['unreadAlerts'], source, keep: 'saved', enabled }).data?.filter(({ read }) => !read) ?? []
  );
}

/** Once the server has taken it. Only the inbox's first page would learn of it by itself. */
function useShowAsRead(): (alerts: { id: string }[]) => void {
  const queryClient = useQueryClient();
  return (alerts) =>
    changeRecords(queryClient, (change) =>
      alerts.forEach(({ id }) => change('notifications', id, (alert) => alert && { ...alert, read: true })),
    );
}

/** Whoever opens or leaves a request's screen has seen its news. Not in between: the phone may be in a pocket. */
export function useSeenAlertsAbout(requestId: string): void {
  const seen = useUnread().filter(({ targetId }) => targetId === requestId);
  const isFocused = useIsFocused();
  const showAsRead = useShowAsRead();
  const markSeen = useEffectEvent(() => {
    for (const { id } of seen) void bestEffort(tray.dismiss(id));
    if (seen.length > 0 && isOnline()) void bestEffort(markRead(seen).then(() => showAsRead(seen)));
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    markSeen();
    return () => markSeen();
  }, [isFocused]);
}

export function useMarkAllRead(): Action<void> {
  const { id } = useAccount();
  const known = compact(Object.values(useRecords('notifications')));
  const showAsRead = useShowAsRead();
  return useAction(async () => {
    await markAllRead(id);
    showAsRead(known);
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
  const showAsRead = useShowAsRead();
  return async (link) => {
    if (!(await closeSheets())) return;
    void bestEffort(tray.dismiss(link.id));
    const { name, params } = alertTarget(link, role);
    navigation.dispatch(CommonActions.navigate(name, params));
    if (!isOnline()) return;

    void bestEffort(markRead([link]).then(() => showAsRead([link])));
    // Every other target has a screen of its own, which says when it is gone.
    if (link.type === 'review_received' && (await isReviewGone(link.targetId)))
      showToast(t('alerts.inbox.reviewGone'));
  };
}
