import type { NOTIFICATION_TYPES } from '@/constants/alerts';
import type { Category } from './category';

/**
 * `targetId` is a request's id, except for `review_received` (the review's) and
 * `moderation_notice` (the notice's).
 */
export type AlertType = (typeof NOTIFICATION_TYPES)[number];

export type Alert = {
  id: string;
  userId: string;
  type: AlertType;
  targetId: string;
  /** All that an alert says of a request. Typed text stays out, as it may hold an address. */
  about: { category: Category; city: string } | null;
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
