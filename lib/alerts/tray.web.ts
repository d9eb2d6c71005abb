import type { AlertLink } from '@/types/alert';
import type { Tray } from './trayTypes';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(link: AlertLink) => void>();

function dismiss(alertId: string): void {
  shown.get(alertId)?.close();
  shown.delete(alertId);
}

export const tray: Tray = {
  permission: async () => {
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'askable' : Notification.permission;
  },
  askPermission: () => Notification.requestPermission(),
  show: async ({ title, body, ...link }) => {
    const notification = new Notification(title, { body, tag: link.id });
    notification.addEventListener('click', () => {
      window.focus();
      tapListeners.forEach((open) => open(link));
    });
    shown.set(link.id, notification);
  },
  onTap: (open) => {
    tapListeners.add(open);
    return () => void tapListeners.delete(open);
  },
  dismiss: async (alertId) => dismiss(alertId),
  dismissAll: async () => [...shown.keys()].forEach(dismiss),
};
