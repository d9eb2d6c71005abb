import { string } from 'yup';
import { APP_NAME } from '@/constants/app';
import { ROLES } from '@/constants/signIn';
import { knownKind } from '@/domain/alerts/kinds';
import { alertLinkSchema, alertPath } from '@/domain/alerts/target';
import type { AlertLink } from '@/types/alert';
import type { User } from '@/types/user';
import { settings } from '../platform/settings';
import { linkPage, linkPageUrl } from './linkPage';

const schema = alertLinkSchema.shape({ role: string().required().oneOf(ROLES) });

export function openAlertUrl({ id, type, targetId }: AlertLink, { role, language }: User): string {
  return linkPageUrl('openAlert', { id, type, targetId, role }, language);
}

/** Mail clients drop a link with the app's own scheme, so an e-mail leads here first. It reads nothing. */
export const openAlert = linkPage(schema, ({ role, ...link }, t) => ({
  title: t(`alerts.kinds.${knownKind(link.type)}.title`),
  paragraphs: [t('alerts.mail.openHint', { app: APP_NAME })],
  action: { label: t('alerts.mail.open'), url: settings().APP_LINK_PREFIX + alertPath(link, role) },
}));
