import type { AlertPreferences } from '@/types/notification';

export const DEFAULT_ALERTS: AlertPreferences = { push: true, email: true, sms: true, quietHours: false };
export const INBOX_DAYS = 90;
