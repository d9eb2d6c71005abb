import { randomUUID } from 'node:crypto';
import type { ModerationAction, ModerationTarget, ReportReason } from '@/types/moderation';
import type { User } from '@/types/user';
import { call } from './calls';
import { addUser } from './data';

export const addModerator = (fields: Partial<User> = {}) =>
  addUser({ displayName: 'Dana Ionescu', moderator: true, ...fields });

export function report(
  reporter: User,
  target: ModerationTarget,
  reason: ReportReason = 'abuse',
  details = '',
) {
  return call(reporter, 'reportContent', { target, reason, details });
}

export function decide(
  moderator: User,
  action: ModerationAction,
  target: ModerationTarget,
  id = randomUUID(),
) {
  return call(moderator, 'moderate', { id, action, target, reason: 'Against the terms.' });
}
