import type { Category } from './category';

/**
 * `targetId` is a request's id, except for `review_received` (the review's) and
 * `moderation_notice` (the notice's).
 */
export type NotificationType =
  | 'new_request'
  | 'new_application'
  | 'application_accepted'
  | 'application_rejected'
  | 'request_cancelled'
  | 'review_received'
  | 'request_expired'
  | 'completion_reminder'
  | 'installer_cannot_come'
  | 'moderation_notice';

export type Notification = {
  id: string;
  userId: string;
  type: NotificationType;
  targetId: string;
  /** All that an alert says of a request. Typed text stays out, as it may hold an address. */
  about: { category: Category; city: string } | null;
  read: boolean;
  createdAt: Date;
  expireAt: Date;
};

export type AlertPreferences = { push: boolean; email: boolean; sms: boolean; quietHours: boolean };

export type PushAlert = Pick<Notification, 'id' | 'type' | 'targetId'> & { title: string; body: string };

export type DeviceToken = { userId: string; token: string; platform: 'ios' | 'android' };

export type AlertCalls = {
  registerDevice(input: Omit<DeviceToken, 'userId'>): { deviceId: string };
};
