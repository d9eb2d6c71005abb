import { foldText } from '@/utils/text';

// Over folded text, in both languages whatever the app's own. Whole words, so "gazon" and "parfum" pass.
const DANGER_WORDS = [
  'gaz(e|ul|ului|ele|elor)?',
  'gpl',
  'butelie?[ai]?',
  'monoxid\\w*',
  'fum(ul|ului|uri)?',
  'fumeg\\w+',
  'afum\\w+',
  'sc[ai]ntei\\w*',
  'incendi\\w+',
  'flacari\\w*',
  '(ia|luat) foc',
  'miro\\w+( \\w+){0,4} (ars[ae]?|incins[ae]?|topit[ae]?)',
  'explo[dsz]\\w+',
  'electrocut\\w+',
  'curent(eaza|at[ae]?)',
  'inund\\w+',
  'gas',
  'lpg',
  'co (alarm|detector)',
  'smok(e[sd]?|ing|y)',
  'fumes',
  'spark(s|ed|ing)?',
  'fire',
  'flames',
  'smel\\w+( \\w+){0,4} burn\\w*',
  'burn\\w*( \\w+)? smell',
  'electric shocks?',
  'flood(s|ed|ing)?',
];
const DANGER = new RegExp(`\\b(${DANGER_WORDS.join('|')})\\b`);

/** Whether to offer the safety card. It errs toward offering: a needless link costs nothing. */
export function speaksOfDanger(text: string): boolean {
  return DANGER.test(foldText(text));
}
