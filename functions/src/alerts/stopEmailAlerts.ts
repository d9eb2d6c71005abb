import { timingSafeEqual } from 'node:crypto';
import { object, string } from 'yup';
import { idField } from '@/domain/input/fields';
import type { User } from '@/types/user';
import { brokenLink, pageApp, pageFunction, pageUrl, show } from '../pages/pageApp';
import { keyedHash } from '../platform/keyedHash';
import { table } from '../platform/collections';
import { Work } from '../platform/work';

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
  return pageUrl('stopEmailAlerts', language, { user: id, signature: signatureOf(id) });
}

const app = pageApp()
  .use((c, next) =>
    schema.isValidSync(c.req.query(), { strict: true }) ? next() : show(c, brokenLink(c.var.t)),
  )
  // Mail scanners fetch every link, so only a POST changes anything.
  .get('*', (c) =>
    show(c, {
      title: c.var.t('alerts.mail.confirmTitle'),
      paragraphs: [c.var.t('alerts.mail.confirmMessage')],
      form: { submitLabel: c.var.t('alerts.mail.unsubscribe') },
    }),
  )
  .post('*', async (c) => {
    const { t } = c.var;
    const ref = table('users').doc(schema.cast(c.req.query()).user);
    await Work.run(async (work) => (await work.read(ref)) && work.update(ref, { 'alerts.email': false }));
    return show(c, { title: t('alerts.mail.stoppedTitle'), paragraphs: [t('alerts.mail.stoppedMessage')] });
  });

export const stopEmailAlerts = pageFunction(app);
