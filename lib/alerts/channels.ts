import { pushGateway } from '@gateway/push';
import type { AlertPreferences } from '@/types/alert';
import type { User } from '@/types/user';
import { settings } from '../settings';

type Obstacle = 'unavailable' | 'needsEmail' | 'needsPhone';

/** What keeps a preference from having any effect for this account. */
export function obstacleTo(name: keyof AlertPreferences, { email, provedPhone }: User): Obstacle | null {
  if ((name === 'push' && !pushGateway) || (name === 'sms' && !settings.smsAlerts)) return 'unavailable';
  if (name === 'sms' && !provedPhone) return 'needsPhone';
  return name === 'email' && !email ? 'needsEmail' : null;
}
