import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { LANGUAGES } from '@/constants/app';
import { translatorFor } from '@/locales';
import type { Language } from '@/types/user';
import { RUNTIME } from '../platform/runtime';
import { settings } from '../platform/settings';
import { sendPage, type Page } from './page';

export type Content = Omit<Page, 'language'>;

export function pageUrl(name: 'privacyPage' | 'deleteAccountPage', language: Language): string {
  return `${settings().FUNCTIONS_URL}/${name}?lang=${language}`;
}

function languageOf({ query, headers }: Request): Language {
  const asked = LANGUAGES.find((language) => language === query.lang);
  return asked ?? (headers['accept-language']?.startsWith('en') ? 'en' : 'ro');
}

/** A page for anyone, in the language of `?lang=` or else the browser's, with a link to the other. */
export function publicPage(
  describe: (language: Language, request: Request) => Content | Promise<Content>,
): HttpsFunction {
  return onRequest(RUNTIME, async (request, response) => {
    const language = languageOf(request);
    const { links = [], ...content } = await describe(language, request);
    const otherLanguage = {
      label: translatorFor(language)('common.otherLanguage'),
      url: `?${new URLSearchParams({ ...(request.query as Record<string, string>), lang: language === 'ro' ? 'en' : 'ro' })}`,
    };
    sendPage(response, { ...content, language, links: [...links, otherLanguage] });
  });
}
