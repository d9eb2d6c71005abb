import { pushGateway } from '@gateway/push';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { quietUntil } from '@/domain/alerts/timing';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useAlertPermission } from '@/hooks/alerts/useAlertSettings';
import { useOpenAlert } from '@/hooks/alerts/useInbox';
import { bestEffort } from '@/lib/alerts/bestEffort';
import { registerDevice } from '@/lib/alerts/device';
import { setReminders } from '@/lib/alerts/reminders';
import { tray } from '@/lib/alerts/tray';
import { serverNow } from '@/lib/server/clock';
import { useIsOnline } from '@/lib/server/connection';
import { afterFirstScreen } from '@/lib/ui/firstScreen';
import type { PushAlert } from '@/types/alert';
import { AfterFirstScreen } from '../storage/AfterFirstScreen';
import { TimelyPermissionRequest } from './TimelyPermissionRequest';
import { VisitReminders } from './VisitReminders';

/** Joins the push gateway, the device's tray and the navigator. Mount it once, while signed in. */
export function DeviceAlerts(): ReactElement | null {
  const { id, alerts } = useAccount();
  const isOnline = useIsOnline();
  const { permission } = useAlertPermission();
  const isAllowed = permission === 'granted';
  const isWanted = isAllowed && alerts.push;

  const open = useEffectEvent(useOpenAlert());
  const show = useEffectEvent((alert: PushAlert) => {
    const isShownByPhone = alert.type === 'visit_reminder' && tray.schedule;
    const isHeld = !alert.passesQuietHours && quietUntil(alerts, serverNow());
    if (isWanted && !isShownByPhone && !isHeld) void bestEffort(tray.show(alert));
  });

  useEffect(() => tray.onTap((link) => void open(link)), []);
  useEffect(() => afterFirstScreen(() => pushGateway?.onReceive((alert) => show(alert))), []);
  // Even with push turned off, so that the token is taken from whoever used this phone before.
  useEffect(() => {
    return isAllowed && isOnline ? afterFirstScreen(() => void registerDevice(id)) : undefined;
  }, [id, isAllowed, isOnline]);
  useEffect(() => {
    if (!alerts.push) setReminders([]);
  }, [alerts.push]);

  if (isWanted)
    return (
      <AfterFirstScreen>
        <VisitReminders />
      </AfterFirstScreen>
    );
  return pushGateway && alerts.push && permission === 'askable' ? <TimelyPermissionRequest /> : null;
}
