import type { AlertLink, PushAlert, Reminder } from '@/types/alert';

/** Once `denied`, only the device's own settings can change it. */
export type AlertPermission = 'granted' | 'askable' | 'denied';

/** Where the device shows alerts, outside the app's own screens. */
export type Tray = {
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<unknown>;
  show(alert: PushAlert): Promise<unknown>;
  /** Replaces all that was scheduled. A browser has no way to. */
  schedule?(reminders: Reminder[]): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onTap(open: (link: AlertLink) => void): () => void;
  dismiss(alertId: string): Promise<void>;
  dismissAll(): Promise<void>;
};
