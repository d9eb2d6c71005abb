import { anyOf } from '@/utils/text';

/** By digit, in Romanian without diacritics and in English. The short forms begin "paispe" and "saizeci". */
const DIGIT_WORDS = [
  'zero|oh',
  'unu|una|un|one',
  'doua|doi|two',
  'trei|three',
  'patru|pai|four',
  'cinci|cin|five',
  'sase|sai|six',
  'sapte|seven',
  'opti|opt|eight',
  'noua|nine',
];
const DIGIT = anyOf(...DIGIT_WORDS);
const OTHER_WORD = anyOf('o ?suta', 'zece', 'dublu|double');
const PIECE = anyOf(`${DIGIT}(?:sprezece|spe| ?zeci(?: ?si)?| ?sute)?`, OTHER_WORD, '\\d');

/** How the first word of a spelled number begins. */
export const NUMBER_WORD = `(?<![a-z])${anyOf(DIGIT, OTHER_WORD)}`;

/** Number words in a row, perhaps with figures among them. */
export const SPELLED_NUMBER = `\\b${PIECE}(?:[\\s,./-]{0,3}${PIECE}){3,30}\\b`;

/** "zero sapte sute patruzeci si patru" gives 0744. */
export function digitsSpelledIn(text: string): string {
  return text
    .toLowerCase()
    .replace(new RegExp(DIGIT, 'g'), (word) =>
      String(DIGIT_WORDS.findIndex((forms) => forms.split('|').includes(word))),
    )
    .replace(/(\d)(?:sprezece|spe)/g, '1$1')
    .replace(/ ?zeci ?si ?/g, '')
    .replace(/ ?zeci/g, '0')
    .replace(/zece/g, '10')
    .replace(/o ?suta/g, '1sute')
    .replace(/ ?sute ?(\d{1,2}(?! ?sute))?/g, (_, rest: string = '') => rest.padStart(2, '0'))
    .replace(/(?:dublu|double) ?(\d)/g, '$1$1')
    .replace(/\D/g, '');
}
