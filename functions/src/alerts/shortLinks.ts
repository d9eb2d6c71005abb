import type { DocumentReference } from 'firebase-admin/firestore';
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

function linkRef(token: string): DocumentReference<Collections['alertLinks']> {
  return table('alertLinks').doc(keyedHash('stored link', token));
}

/** The same for an alert's e-mail, its SMS and every attempt. */
export async function shortLinkTo({ id, userId, expireAt }: Alert): Promise<string> {
  // Letters and digits only: a phone leaves a final dash out of a link.
  const token = Buffer.from(keyedHash('link', id), 'hex')
    .toString('base64')
    .replace(/\W/g, '')
    .slice(0, TOKEN_LENGTH);
  await linkRef(token).set({ userId, alertId: id, expireAt });
  return `${settings().FUNCTIONS_URL}/${SHORT_LINK_PAGE}/${token}`;
}

/** Null for a token that was never sent, or whose alert or account is gone. */
export async function followShortLink(
  work: Work,
  token: string,
): Promise<{ alert: Alert; user: User } | null> {
  const link = token.length === TOKEN_LENGTH && (await work.read(linkRef(token)));
  if (!link) return null;
  const [alert, user] = await Promise.all([
    work.read(table('notifications').doc(link.alertId)),
    work.read(table('users').doc(link.userId)),
  ]);
  return alert && user ? { alert, user } : null;
}
