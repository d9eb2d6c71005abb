import type { ro } from '@/locales/ro';
import type { ServiceRequest } from './request';

/** Every kind has words, and a row in `ALERT_KINDS`. */
export type AlertKind = keyof typeof ro.alerts.kinds;

export type Alert = {
  id: string;
  userId: string;
  /** The broad kind. `kind` is the same or a finer one, which an older app may not know. */
  type: AlertKind;
  kind: AlertKind;
  /** The id of what its kind opens: a request, a review or a moderator's notice. */
  targetId: string;
  applicationId: string | null;
  /** All that an alert says of a request. Typed text stays out, as it may hold an address. */
  about: (Pick<ServiceRequest, 'category' | 'city'> & { time: Date | null }) | null;
  read: boolean;
  createdAt: Date;
  expireAt: Date;
};

export type AlertPreferences = { push: boolean; email: boolean; sms: boolean; quietHours: boolean };

/** Enough to open an alert and mark it read. */
export type AlertLink = Pick<Alert, 'id' | 'type' | 'targetId'>;

export type PushAlert = AlertLink & { title: string; body: string };

export type DeviceToken = { userId: string; token: string; platform: 'ios' | 'android'; registeredAt: Date };

export type AlertCalls = {
  registerDevice(input: Pick<DeviceToken, 'token' | 'platform'>): { deviceId: string };
};
