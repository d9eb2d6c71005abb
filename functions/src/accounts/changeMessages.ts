import { HttpsError } from 'firebase-functions/https';
import { APP_NAME } from '@/constants/app';
import { CHANGE_WAIT_DAYS } from '@/constants/signIn';
import { identifierKind, vouchingIdentifiers } from '@/domain/accounts/identifiers';
import { translatorFor } from '@/locales';
import type { User } from '@/types/user';
import type { Email } from '../email/frame';
import { channelTo } from './channel';

/** Whatever the account's alert preferences. Resolves to whether it may have arrived. */
async function tell(
  { id, language }: User,
  to: string,
  text: string,
  action?: Email['action'],
): Promise<boolean> {
  const heading = translatorFor(language)('account.change.message.heading');
  const email = { language, subject: heading, heading, paragraphs: [text], action };
  const sms = `${APP_NAME}: ${text}${action ? ` ${action.label}: ${action.url}` : ''}`;
  try {
    await channelTo(to, id)({ email, sms });
    return true;
  } catch (error) {
    if (error instanceof HttpsError) return false;
    throw error;
  }
}

/** Tells each identifier that could vouch for a change how to stop it. Resolves to whether any could be told. */
export async function warnOfChange(user: User, identifier: string, url: string): Promise<boolean> {
  const t = translatorFor(user.language);
  const kind = identifierKind(identifier);
  const text = t(`account.change.message.${user[kind] ? 'warning' : 'added'}.${kind}`, {
    days: CHANGE_WAIT_DAYS,
  });
  const action = { label: t('account.change.message.stop'), url };
  return (
    await Promise.all(vouchingIdentifiers(user, new Date()).map((to) => tell(user, to, text, action)))
  ).includes(true);
}

export async function tellOutcome(user: User, identifier: string, outcome: 'done' | 'failed'): Promise<void> {
  await tell(
    user,
    identifier,
    translatorFor(user.language)(`account.change.message.${outcome}`, { identifier }),
  );
}
