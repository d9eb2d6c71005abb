import { translatorFor } from '@/locales';
import type { Operator } from '@/types/settings';
import type { Language } from '@/types/user';

export type TextSection = { heading: string; paragraphs: string[] };
type LegalText = { title: string; summary: string; sections: TextSection[] };

/** One source for the app's screens and the pages that the server shows. */
export function legalText(
  page: 'help' | 'terms' | 'privacy' | 'credits',
  language: Language,
  operator: Operator,
): LegalText {
  return translatorFor(language)(`legal.${page}`, { returnObjects: true, ...operator });
}
