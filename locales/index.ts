import { createInstance, type TFunction } from 'i18next';
import type { Language } from '@/types/user';
import { en } from './en';
import { ro } from './ro';

/** Why the server refused. It can only name a reason that the app has words for. */
export type RefusalReason = keyof typeof ro.refusals;

export const i18n = createInstance({
  // Getters, so that an app loads only its own language.
  resources: {
    get ro() {
      return { translation: ro };
    },
    get en() {
      return { translation: en };
    },
  },
  initAsync: false,
  // There is one namespace, so no key need be searched for another.
  nsSeparator: false,
  // React escapes what it draws; e-mails and pages escape their own HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
// For a day in the middle of a sentence.
i18n.services.formatter?.add('lower', (text: string) => text.toLowerCase());

export function translatorFor(language: Language): TFunction {
  return i18n.getFixedT(language);
}

export function isRefusalReason(reason: unknown): reason is RefusalReason {
  return typeof reason === 'string' && Object.hasOwn(ro.refusals, reason);
}
