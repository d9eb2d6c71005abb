import { timingSafeEqual } from 'node:crypto';
import { object, string } from 'yup';
import { idField } from '@/domain/input/fields';
import type { User } from '@/types/user';
import { keyedHash } from '../platform/keyedHash';
import { table } from '../platform/collections';
import { Work } from '../platform/work';
import { linkPage, linkPageUrl } from './linkPage';

function signatureOf(userId: string): string {
  return keyedHash('stopEmailAlerts', userId);
}

function isSigned({ user, signature }: { user: unknown; signature: unknown }): boolean {
  if (typeof user !== 'string' || typeof signature !== 'string') return false;
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureOf(user))];
  return given.length === expected.length && timingSafeEqual(given, expected);
}

const schema = object({ user: idField(), signature: string().required() }).test('signed', isSigned);

export function stopEmailAlertsUrl({ id, language }: User): string {
  return linkPageUrl('stopEmailAlerts', { user: id, signature: signatureOf(id) }, language);
}

export const stopEmailAlerts = linkPage(schema, async ({ user }, t, method) => {
  // Mail scanners fetch every link, so only a POST changes anything.
  if (method !== 'POST')
    return {
      title: t('alerts.mail.confirmTitle'),
      paragraphs: [t('alerts.mail.confirmMessage')],
      form: { submitLabel: t('alerts.mail.unsubscribe') },
    };
  await Work.run(async (work) => {
    const ref = table('users').doc(user);
    if (await work.read(ref)) work.update(ref, { 'alerts.email': false });
  });
  return { title: t('alerts.mail.stoppedTitle'), paragraphs: [t('alerts.mail.stoppedMessage')] };
});
