import { once } from '@/utils/once';
import { anyOf, withoutDiacritics } from '@/utils/text';
import { digitsSpelledIn, NUMBER_WORD, SPELLED_NUMBER } from './spelledNumber';
import { ADDRESS_SIGN, STREET_ADDRESS } from './streetAddress';

/** Nothing shorter is hidden, so masked text still fits its field. */
export const MASK = '[•••]';

const MAILBOX = '[\\w.%+-]{1,64}';
const HOST = '[a-z\\d-]{1,63}';
const AT = ' ?(?:@|[([](?:at|arond|@)[)\\]]| a ?rond ) ?';
const DOT = ' ?(?:[.,]|[([](?:dot|punct|\\.)[)\\]]| (?:dot|punct) ) ?';
const ENDING = `${DOT}(?:ro|com|net|org|eu)\\b`;
const PROVIDER = '(?:gmail|yahoo|ymail|hotmail|outlook|icloud|protonmail)\\b';

const EMAIL =
  MAILBOX +
  anyOf(
    `@(?:${HOST}\\.){1,4}[a-z]{2,}`,
    // Once spaced or spelled out, only a known provider or ending tells an address from "2 bar @ 60. Apoi".
    `(?:${AT}| at )${PROVIDER}(?:${ENDING}|(?:\\.[a-z]{2,3}\\b)*)`,
    `${AT}${HOST}${ENDING}`,
  );

const GAP = '[\\s()./_*\\u2010-\\u2015-]{0,3}';
// The letter O is often typed for a zero.
const NEXT_DIGIT = `(?:${GAP}(?:\\d|o(?![a-np-z])))`;
const COUNTRY_CODE = `(?:\\+ ?|00 ?)?4${GAP}0${GAP}(?:0${GAP})?`;

const PHONE = anyOf(
  `(?:${COUNTRY_CODE}|0${GAP}|\\bo)[237]${NEXT_DIGIT}{8}`,
  // Commas also part decimals and lists, so they count only between a number's usual groups.
  '0[237]\\d\\d(?:(?:, ?\\d{3}){2}|(?:, ?\\d\\d){3})',
  // A mobile without its zero, and a foreign number.
  '(?<![a-z]|\\d[ .-])7[2-9]\\d(?:[ .-]?\\d{3}){2}(?! ?(?:lei|ron)\\b)',
  `(?:\\+ ?|00)[1-9](?:${GAP}\\d){9,12}`,
);

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '20[0-4]\\d';

// "07.01.2027 12:00" has the digits of a mobile number, so no number may start inside one of these.
const HARMLESS = anyOf(
  `\\b${DAY}[./-]${MONTH}[./-](?:${YEAR}\\b|\\d\\d\\b(?![./-]\\d))`,
  `\\b${MONTH}[./]${YEAR}\\b(?![./]\\d)`,
  `\\b${YEAR}-\\d\\d-\\d\\d\\b`,
  '\\b(?:cod(?:ul)?|model(?:ul)?|seri[ea]|serial|s/?n)[ :.#]{0,3}(?![0o]7|0{0,2}407)[a-z]{0,4}\\d+',
);

const NUMBER = `(${HARMLESS})|(?:\\((?=[+\\d]{2,5}\\)))?(?<!\\d)${PHONE}(?!\\d)`;

const SPELLED = `(${HARMLESS})|${SPELLED_NUMBER}`;

const MAP_LINK =
  /(?:https?:\/\/)?(?:www\.|ul\.)?(?:maps\.(?:app\.goo\.gl|google\.|apple)|(?:google\.[a-z.]{2,6}|goo\.gl)\/maps|waze\.com|\bgeo:(?=\d))(?:\S*\w)?/;
const POINT_IN_ROMANIA = /\b4[3-8][.,]\d{4,15}°? ?N?[,; ]{1,3}2\d[.,]\d{4,15}/;
const SHARED_PIN = anyOf(MAP_LINK.source, POINT_IN_ROMANIA.source);

/** Without diacritics or wide forms, letter for letter, so that a match has the same place in the text. */
function plainLetters(text: string): string {
  return text.replace(/[\u00c0-\u024f\uff01-\uff5e]/g, (letter) => {
    const plain = withoutDiacritics(letter.normalize('NFKC'));
    return plain.length === 1 ? plain : letter;
  });
}

type ContactKind = {
  /** Found in every text with such a contact. Most texts lack it, which spares compiling the long pattern. */
  sign: RegExp;
  /** What its first group matches is harmless. */
  pattern: () => RegExp;
  isPrivate?: (found: string) => boolean;
};

function hide(text: string, { sign, pattern, isPrivate = () => true }: ContactKind): string {
  const plain = plainLetters(text);
  if (!sign.test(plain)) return text;
  let masked = '';
  let from = 0;
  // Not `matchAll`, for which a new server instance would compile each of these long patterns twice.
  plain.replace(pattern(), (found, ...groupsIndexAndText: unknown[]) => {
    const isHarmless = typeof groupsIndexAndText[0] === 'string';
    if (isHarmless || found.length < MASK.length || !isPrivate(found)) return found;
    const index = groupsIndexAndText.at(-2) as number;
    masked += text.slice(from, index) + MASK;
    from = index + found.length;
    return found;
  });
  return masked + text.slice(from);
}

function spellsPhone(found: string): boolean {
  return /[a-z]/i.test(found) && /0[237]\d{7}|^7\d{8}/.test(digitsSpelledIn(found));
}

const compiled = (source: string, flags: string): (() => RegExp) => once(() => new RegExp(source, flags));

export const CONTACT_KINDS: ContactKind[] = [
  { sign: /maps|waze|geo:|[.,]\d{4}/i, pattern: compiled(SHARED_PIN, 'gi') },
  { sign: new RegExp(anyOf(AT, ' at '), 'i'), pattern: compiled(EMAIL, 'gi') },
  { sign: /\d/, pattern: compiled(NUMBER, 'gi') },
  { sign: new RegExp(NUMBER_WORD, 'i'), pattern: compiled(SPELLED, 'gi'), isPrivate: spellsPhone },
  { sign: ADDRESS_SIGN, pattern: compiled(STREET_ADDRESS, 'g') },
];

/** Hides phone numbers, e-mails, street addresses and shared pins. Error codes, model numbers, dates and prices stay. */
export function maskContacts(text: string): string {
  return CONTACT_KINDS.reduce(hide, text);
}

export function holdsContacts(text: string): boolean {
  return maskContacts(text) !== text;
}
