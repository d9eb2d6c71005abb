import { object, string } from 'yup';
import { SCREEN_PATHS } from '@/constants/links';
import type { AlertKind, AlertLink } from '@/types/alert';
import type { StackRoutes } from '@/types/navigation';
import type { Role } from '@/types/user';
import { joinedIdField } from '../conversations/schema';
import { idField } from '../input/fields';
import { ALERT_KINDS, knownKind } from './kinds';

type TargetScreen =
  'RequestDetail' | 'JobDetail' | 'MyReviews' | 'ModerationNotice' | 'Conversation' | 'BookCheck' | 'Inbox';
type Target = { [Name in TargetScreen]: { name: Name; params: StackRoutes[Name] } }[TargetScreen];

/** For a link that has been outside the app: in the system's tray, or in an e-mail. */
export const alertLinkSchema = object({
  id: idField(),
  type: string<AlertKind>()
    .required()
    .matches(/^[a-z_]{1,40}$/),
  targetId: joinedIdField(),
});

/** The screen that an alert opens. Each side sees a request on a screen of its own. */
export function alertTarget({ type, targetId }: AlertLink, role: Role): Target {
  const { target } = ALERT_KINDS[knownKind(type)];
  if (target === 'inbox') return { name: 'Inbox', params: undefined };
  if (target === 'conversation') return { name: 'Conversation', params: { conversationId: targetId } };
  if (target === 'check') return { name: 'BookCheck', params: { checkId: targetId } };
  if (target === 'review') return { name: 'MyReviews', params: undefined };
  if (target === 'notice') return { name: 'ModerationNotice', params: { noticeId: targetId } };
  return { name: role === 'household' ? 'RequestDetail' : 'JobDetail', params: { requestId: targetId } };
}

export function alertPath(link: AlertLink, role: Role): string {
  return SCREEN_PATHS[alertTarget(link, role).name].replace(/:\w+/, link.targetId);
}
