import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { TFunction } from 'i18next';
import type { Schema } from 'yup';
import { translatorFor } from '@/locales';
import type { Language } from '@/types/user';
import { sendPage, type Page } from '../pages/page';
import { logFailure } from '../platform/log';
import { RUNTIME } from '../platform/runtime';
import { settings } from '../platform/settings';

type Content = Omit<Page, 'language'>;

export function linkPageUrl(name: string, query: Record<string, string>, language: Language): string {
  return `${settings().FUNCTIONS_URL}/${name}?${new URLSearchParams({ ...query, language })}`;
}

/** The page behind a link in an alert's e-mail. A link that fails the schema is said to be broken. */
export function linkPage<Query>(
  schema: Schema<Query>,
  answer: (query: Query, t: TFunction, method: string) => Content | Promise<Content>,
): HttpsFunction {
  return onRequest(RUNTIME, async ({ query, method }, response) => {
    const language = query.language === 'en' ? 'en' : 'ro';
    const t = translatorFor(language);
    const send = (content: Content): void => sendPage(response, { language, ...content });
    if (!schema.isValidSync(query, { strict: true }))
      return send({
        status: 400,
        title: t('alerts.mail.brokenTitle'),
        paragraphs: [t('alerts.mail.brokenMessage')],
      });
    try {
      send(await answer(query, t, method));
    } catch (error) {
      logFailure('alert link', error);
      send({ status: 503, title: t('alerts.mail.failedTitle'), problem: t('refusals.server_failed') });
    }
  });
}
