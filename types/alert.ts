import type { Check } from '@/constants/homes';
import type { ro } from '@/locales/ro';
import type { Terms } from './application';
import type { ServiceRequest, TimeWindow } from './request';

/** Every kind has words, and a row in `ALERT_KINDS`. */
export type AlertKind = keyof typeof ro.alerts.kinds;

export type Channel = 'email' | 'sms' | 'push';

/** A new request, as it stands for the installer who is told of it. */
export type Lead = TimeWindow & {
  /** Whole kilometres to the rounded point. */
  distanceKm: number;
  isAskedFor: boolean;
  /** How long its SMS waits for nearer installers to answer. */
  textAfterMinutes: number;
};

/** The number is their public one, and null when there is no reason to call it. */
export type NamedInstaller = { id: string; name: string; phone: string | null };

/** All that an alert says. Its kind's row in `ALERT_KINDS` chooses among the optional facts. */
export type AlertFacts = Pick<ServiceRequest, 'category' | 'city'> & {
  time: Date | null;
  urgent?: boolean;
  /** Masked, and without links. Empty once the request has lost its text. */
  title?: string;
  lead?: Lead;
  estimate?: Terms['estimate'];
  /** When the visit that it bears on is, or was to be. */
  visitAt?: Date;
  due?: { check: Check; on: string };
  installers?: NamedInstaller[];
  /** Their ids again, as a query cannot look inside the list above. */
  installerIds?: string[];
};

export type Alert = {
  id: string;
  userId: string;
  /** The broad kind. `kind` is the same or a finer one, which an older app may not know. */
  type: AlertKind;
  kind: AlertKind;
  /** The id of what its kind opens: a request, a review or a moderator's notice. */
  targetId: string;
  applicationId: string | null;
  /** Never a household's name, address or number. */
  about: AlertFacts | null;
  read: boolean;
  createdAt: Date;
  expireAt: Date;
};

export type AlertPreferences = { push: boolean; email: boolean; sms: boolean; quietHours: boolean };

/** Enough to open an alert and mark it read. */
export type AlertLink = Pick<Alert, 'id' | 'type' | 'targetId'>;

export type PushAlert = AlertLink & { title: string; body: string; passesQuietHours?: true };

/** An alert that the phone shows by itself at a set time. */
export type Reminder = PushAlert & { at: Date };

export type DeviceToken = { userId: string; token: string; platform: 'ios' | 'android'; registeredAt: Date };

export type AlertCalls = {
  registerDevice(input: Pick<DeviceToken, 'token' | 'platform'>): { deviceId: string };
};
