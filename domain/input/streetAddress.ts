import { anyOf } from '@/utils/text';

// Capitals tell a street's name from an ordinary word, so only the keywords ignore case.
// The text has lost its diacritics by now.

function words(list: string): string {
  const inAnyCase = list.replace(/[a-z]/g, (letter) => `[${letter}${letter.toUpperCase()}]`);
  return `\\b${anyOf(...inAnyCase.split(' '))}(?![A-Za-z])`;
}

/** After a whole word, a full stop ends the sentence. */
function keyword(shortened: string, whole: string): string {
  return anyOf(`${words(shortened)}[.:]? ?`, `${words(whole)}:? `);
}

const UNIT = words(
  'bar bari lei ron euro mm cm m mp metri km kw w v l litri btu grade ani luni zile ore minute ori cam camere etaje bai calorifere prize',
);
const NOT_A_NAME = `(?!${words('am are au avem cam care cu dar de din dupa e este fara in la mea noastra nu pana pe si spre sunt toata')})`;

const GAP = '[ ,]{1,3}';
const FIGURE = '\\d{1,4}(?:[A-Ha-h]| ?bis)?\\b';
const BARE_NUMBER = `${FIGURE}(?![.,:/]\\d|%| ${UNIT})`;
const NAMED_NUMBER = keyword('nr no', 'numar numarul') + FIGURE;
const NUMBER = anyOf(NAMED_NUMBER, BARE_NUMBER);

const CAPITALISED = '[A-Z][A-Za-z-]{1,24}';
// "1 Decembrie 1918", "Gen. I. Dragalina", "Stefan cel Mare".
const PROPER_NAME = `${NOT_A_NAME}(?:\\d{1,2} )?(?:[A-Z][a-z]{0,3}\\. ?){0,3}${CAPITALISED}(?: (?:(?:cel|lui|de|al) )?(?!${NAMED_NUMBER})${CAPITALISED}){0,3}(?: 1[89]\\d\\d)?`;
const PLAIN_WORD = `${NOT_A_NAME}[A-Za-z-]{3,24}\\b`;
const NAME = anyOf(PROPER_NAME, `(?:\\d{1,2} )?${PLAIN_WORD}(?: ${PLAIN_WORD}){0,2}`);
// Most streets are "of" something: Teilor, Unirii, Soarelui.
const GENITIVE = '[a-z]{1,20}(?:lor|lui|ii|ei)\\b';

const STREET = anyOf(
  keyword('str bd bdul b-dul blvd p-ta', 'strada strazii bulevardul aleea soseaua splaiul ulita fundatura'),
  '\\b[Ss]os\\. ?',
);
// These are everyday words too.
const WAY = `${words('calea piata drumul prelungirea')} `;
const ENTRANCE = `${words('intrarea')} `;
const ENGLISH_STREET = words('street road avenue boulevard');

const ADDRESS = words('adresa');
const LIVING = words('stau stam locuiesc locuim');
const NOT_A_YEAR = '(?!(?:19|20)\\d\\d)';

const BLOCK = keyword('bl', 'bloc blocul');
const STAIR = keyword('sc', 'scara');
const DOOR = keyword('ap apt', 'apartament apartamentul flat interfon');
const FLAT_PART = anyOf(
  BLOCK + NOT_A_YEAR + anyOf(NUMBER, '[A-Za-z]{1,3}-?\\d{1,3}[A-Za-z]?\\b', '[A-Z]\\b'),
  STAIR + anyOf(NUMBER, '[A-Hb-d]\\b', '(?<=sc\\.? ?)a\\b'),
  DOOR + NUMBER,
);
// A floor alone finds nobody, and bears on the work.
const FLOOR = keyword('et', 'etaj etajul') + NUMBER;

// "Scara 3" alone may be a ladder, so one part counts only when shortened with a stop.
const FLAT = anyOf(`(?=${words('bl sc ap apt')}\\.)${FLAT_PART}`, FLAT_PART + GAP + anyOf(FLAT_PART, FLOOR));

/** Each form in `START` must hold one of these, or it is never looked for. */
export const ADDRESS_SIGN = new RegExp(
  anyOf(
    anyOf(STREET, WAY, ENTRANCE, ENGLISH_STREET),
    anyOf(BLOCK, STAIR, DOOR),
    anyOf(ADDRESS, LIVING),
    NAMED_NUMBER,
    `[A-Z]${GENITIVE}${GAP}\\d`,
  ),
);

const START = anyOf(
  `${anyOf(STREET + NAME, WAY + anyOf(PROPER_NAME, GENITIVE))}${GAP}(?:la )?${NUMBER}`,
  `${anyOf(ENTRANCE, `${words('sat satul sos')} `)}${NAME}${GAP}(?:la )?${NAMED_NUMBER}`,
  STREET + anyOf(PROPER_NAME, GENITIVE),
  `\\b[Ss]tr\\. ?${PLAIN_WORD}`,
  `${anyOf(WAY, ENTRANCE)}(?=[A-Z][a-z])${PROPER_NAME}(?:${GAP}${NUMBER})?`,
  `\\b[A-Z]${GENITIVE}${GAP}${NAMED_NUMBER}`,
  `(?<=${words('pe')} )[A-Z]${GENITIVE}${GAP}${NUMBER}`,
  `\\b[A-Z][a-z]{2,20}(?: cel)? [A-Z][a-z]{2,20}${GAP}${NAMED_NUMBER}`,
  `(?<=${ADDRESS}(?::| e| este)? |${LIVING} pe )${NAME}${GAP}${NUMBER}`,
  `\\b${PROPER_NAME}${GAP}${NUMBER}(?=${GAP}${FLAT})`,
  `\\b[A-Z][a-z]{1,20}lor ${NUMBER}`,
  `\\b[A-Z]${GENITIVE} ${NUMBER}(?=, [A-Z])`,
  `${words('casa')} ${NAMED_NUMBER}`,
  `(?<=${LIVING} la )${NAMED_NUMBER}`,
  `\\b${FIGURE} ${PROPER_NAME} ${ENGLISH_STREET}`,
  FLAT,
);

export const STREET_ADDRESS = `${START}(?:${GAP}${anyOf(FLAT_PART, FLOOR, NAMED_NUMBER)})*`;
