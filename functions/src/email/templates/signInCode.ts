import { CODE } from '@/constants/signIn';
import { translatorFor } from '@/locales';
import type { Language } from '@/types/user';
import type { Email } from '../frame';

export function signInCodeEmail(code: string, language: Language): Email {
  const t = translatorFor(language);
  return {
    language,
    subject: t('account.message.subject', { code }),
    heading: t('account.message.heading'),
    highlight: code,
    paragraphs: [t('account.message.lifetime', { minutes: CODE.minutes }), t('account.message.notYou')],
  };
}
