import type { HttpsFunction } from 'firebase-functions/https';
import type { TFunction } from 'i18next';
import type { Schema } from 'yup';
import { translatorFor } from '@/locales';
import type { Language } from '@/types/user';
import { publicPage, type Content } from '../pages/publicPage';
import { logFailure } from '../platform/log';
import { settings } from '../platform/settings';

export function linkPageUrl(name: string, query: Record<string, string>, lang: Language): string {
  return `${settings().FUNCTIONS_URL}/${name}?${new URLSearchParams({ ...query, lang })}`;
}

/** The page behind a link in an alert's e-mail. A link that fails the schema is said to be broken. */
export function linkPage<Query>(
  schema: Schema<Query>,
  answer: (query: Query, t: TFunction, method: string) => Content | Promise<Content>,
): HttpsFunction {
  return publicPage(async (language, { query, method }) => {
    const t = translatorFor(language);
    if (!schema.isValidSync(query, { strict: true }))
      return {
        status: 400,
        title: t('alerts.mail.brokenTitle'),
        paragraphs: [t('alerts.mail.brokenMessage')],
      };
    try {
      return await answer(query, t, method);
    } catch (error) {
      logFailure('alert link', error);
      return { status: 503, title: t('alerts.mail.failedTitle'), problem: t('refusals.server_failed') };
    }
  });
}
