import { compact } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Bundle } from '@/domain/alerts/plan';
import type { Alert } from '@/types/alert';
import type { User } from '@/types/user';
import { table, type Collections } from '../platform/collections';
import { keyedHash } from '../platform/keyedHash';
import { settings } from '../platform/settings';
import type { Work } from '../platform/work';

/** The function that answers these links. Each letter of its name is one less for the news in an SMS. */
export const SHORT_LINK_PAGE = 'a';

/** 95 bits. */
const TOKEN_LENGTH = 16;

/** Keeps a summary's page small. */
const MAX_ALERTS = 15;

/** `path` is the last part of the address that leads to this alert alone. */
export type LinkedAlert = { alert: Alert; path: string };

function linkRef(token: string): DocumentReference<Collections['alertLinks']> {
  return table('alertLinks').doc(keyedHash('stored link', token));
}

/** The same for a message's e-mail, its SMS and every attempt. */
export async function shortLinkTo(alerts: Bundle): Promise<string> {
  const [{ userId, expireAt }] = alerts;
  const alertIds = alerts.slice(0, MAX_ALERTS).map(({ id }) => id);
  // Letters and digits only: a phone leaves a final dash out of a link.
  const token = Buffer.from(keyedHash('link', ...alertIds), 'hex')
    .toString('base64')
    .replace(/\W/g, '')
    .slice(0, TOKEN_LENGTH);
  await linkRef(token).set({ userId, alertIds, expireAt });
  return `${settings().FUNCTIONS_URL}/${SHORT_LINK_PAGE}/${token}`;
}

/** A path is a token, or `token-place` for one alert of a summary. Null if it was never sent, or all it led to is gone. */
export async function followShortLink(
  work: Work,
  path: string,
): Promise<{ user: User; linked: [LinkedAlert, ...LinkedAlert[]] } | null> {
  const [token = ''] = path.split('-');
  const link = token.length === TOKEN_LENGTH && (await work.read(linkRef(token)));
  if (!link) return null;
  const [user, ...alerts] = await Promise.all([
    work.read(table('users').doc(link.userId)),
    ...link.alertIds.map(async (id, place) => {
      const own = link.alertIds.length > 1 ? `${token}-${place}` : token;
      const alert = [token, own].includes(path) && (await work.read(table('notifications').doc(id)));
      return alert && { alert, path: own };
    }),
  ]);
  const [first, ...others] = compact(alerts);
  return first && user ? { user, linked: [first, ...others] } : null;
}
