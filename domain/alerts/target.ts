import { object, string } from 'yup';
import { NOTIFICATION_TYPES } from '@/constants/alerts';
import { SCREEN_PATHS } from '@/constants/links';
import type { StackRoutes } from '@/types/navigation';
import type { AlertLink } from '@/types/alert';
import type { Role } from '@/types/user';
import { idField } from '../input/fields';

type TargetScreen = 'RequestDetail' | 'JobDetail' | 'MyReviews' | 'ModerationNotice';
type Target = { [Name in TargetScreen]: { name: Name; params: StackRoutes[Name] } }[TargetScreen];

/** For a link that has been outside the app: in the system's tray, or in an e-mail. */
export const alertLinkSchema = object({
  id: idField(),
  type: string().required().oneOf(NOTIFICATION_TYPES),
  targetId: idField(),
});

/** The screen that an alert opens. Each side sees a request on a screen of its own. */
export function alertTarget({ type, targetId }: AlertLink, role: Role): Target {
  if (type === 'review_received') return { name: 'MyReviews', params: undefined };
  if (type === 'moderation_notice') return { name: 'ModerationNotice', params: { noticeId: targetId } };
  return { name: role === 'household' ? 'RequestDetail' : 'JobDetail', params: { requestId: targetId } };
}

export function alertPath(link: AlertLink, role: Role): string {
  return SCREEN_PATHS[alertTarget(link, role).name].replace(/:\w+/, link.targetId);
}
