import type { TFunction } from 'i18next';
import { string } from 'yup';
import { APP_NAME } from '@/constants/app';
import { ROLES } from '@/constants/signIn';
import { knownKind } from '@/domain/alerts/kinds';
import { alertLinkSchema, alertPath } from '@/domain/alerts/target';
import type { AlertLink } from '@/types/alert';
import type { Role, User } from '@/types/user';
import type { Link } from '../email/frame';
import type { Content } from '../pages/page';
import { brokenLink, pageApp, pageFunction, pageUrl, show } from '../pages/pageApp';
import { settings } from '../platform/settings';

const schema = alertLinkSchema.shape({ role: string().required().oneOf(ROLES) });

export function openAlertUrl({ id, type, targetId }: AlertLink, { role, language }: User): string {
  return pageUrl('openAlert', language, { id, type, targetId, role });
}

export function linkIntoApp(link: AlertLink, role: Role, t: TFunction): Link {
  return { label: t('alerts.mail.open'), url: settings().APP_LINK_PREFIX + alertPath(link, role) };
}

/** Mail and SMS clients drop a link with the app's own scheme, so a message leads to this page first. */
export function wayIntoApp(link: AlertLink & { kind?: string }, role: Role, t: TFunction): Content {
  return {
    title: t(`alerts.kinds.${knownKind(link.kind ?? link.type)}.title`),
    paragraphs: [t('alerts.mail.openHint', { app: APP_NAME })],
    action: linkIntoApp(link, role, t),
  };
}

/** It reads nothing. */
export const openAlert = pageFunction(
  pageApp().get('*', (c) => {
    const query: unknown = c.req.query();
    const { t } = c.var;
    return show(
      c,
      schema.isValidSync(query, { strict: true }) ? wayIntoApp(query, query.role, t) : brokenLink(t),
    );
  }),
);
