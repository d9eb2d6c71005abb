import { cleanLine, foldText } from '@/utils/text';
import { BUCHAREST, COUNTIES } from './counties';

/** One way to read a typed name or address. `name` and `town` are folded, and either may be empty. */
export type Reading = {
  name: string;
  /** The name as it was typed. */
  written: string;
  /** The commune or town that the name is said to be in. */
  town: string;
  county?: string;
  /** It was typed after "sat". */
  isVillage?: boolean;
};

type Word = { written: string; folded: string };
type Kind = 'village' | 'town' | 'county' | 'street';
/** `isNumbered`: a house number follows it, so it may be a street as well as a village. */
type Part = { kind?: Kind; words: Word[]; isNumbered?: boolean };

const MAX_LENGTH = 120;
const MAX_NAME_WORDS = 6;

const CONTRACTIONS = new Map([
  ['tg', 'targu'],
  ['rm', 'ramnicu'],
  ['tr', 'turnu'],
  ['sect', 'sector'],
  ['sectorul', 'sector'],
]);
const LABELS: [Kind, RegExp][] = [
  ['village', /^(sat|satul|loc|localitatea)$/],
  ['town', /^(com|comuna|or|oras|orasul|mun|municipiul)$/],
  ['county', /^(jud|judet|judetul)$/],
  ['street', /^(str|strada|bd|bulevardul|aleea|sos|soseaua|nr|bl|sc|et|ap)$/],
];
const COUNTY_CODES = new Map(
  COUNTIES.flatMap(({ code, name }) =>
    [name, code.slice('RO-'.length)].map((word) => [foldText(word), code]),
  ),
);

/** Without the post code and the country. */
function wordsOf(typed: string): Word[] {
  // A hyphen stays with the word before it, so that the name can be written out again.
  return typed
    .replace(/-|[a-z](?=\d)/gi, '$& ')
    .split(/[ .:]+/)
    .map((written) => ({ written, folded: foldText(written) }))
    .filter(({ folded }) => !/^(\d{6}|romania)?$/.test(folded));
}

function foldedText(words: Word[]): string {
  // The last word may be the start of another, still being typed.
  return words
    .map(({ folded }, index) => (index < words.length - 1 && CONTRACTIONS.get(folded)) || folded)
    .join(' ');
}

function reading(name: Word[], town: Word[], county: string | undefined): Reading {
  const written = name.map((word) => word.written).join(' ');
  return { name: foldedText(name), written: written.replaceAll('- ', '-'), town: foldedText(town), county };
}

/** "Sat" is no label in "Mamaia-Sat", "Oarja Sat" or "Sat-Șugatag". */
function labelAt(piece: Word[], index: number): Kind | undefined {
  const [before, word, after] = [piece[index - 1], piece[index], piece[index + 1]];
  const kind = LABELS.find(([, label]) => label.test(word?.folded ?? ''))?.[0];
  const isInName = (before && !after) || [before, word].some((one) => one?.written.endsWith('-'));
  return kind === 'village' && isInName ? undefined : kind;
}

function isStreet({ kind, words }: Part): boolean {
  return kind ? kind === 'street' : /^\d/.test(words.at(-1)?.folded ?? '');
}

/** Commas and labels such as "com." divide an address. Its street is left out. */
function partsOf(pieces: Word[][]): Part[] {
  const parts: Part[] = [];
  for (const piece of pieces) {
    parts.push({ words: [] });
    piece.forEach((word, index) => {
      const kind = labelAt(piece, index);
      const part = parts.at(-1) ?? { words: [] };
      const [label, number] = [piece[index - 2], piece[index - 1]];
      const followsDoor = /^(nr|ap) \d/.test(`${label?.folded} ${number?.folded}`) && word.folded.length > 3;
      if (word.folded === 'nr') part.isNumbered = true;
      if (kind) parts.push({ kind, words: [] });
      else if (
        followsDoor &&
        piece === pieces.at(-1) &&
        parts.every((one) => one.words.length === 0 || isStreet(one))
      )
        parts.push({ words: [word] });
      else if (part.kind === 'village' && part.words.length > 0 && /^\d/.test(word.folded))
        parts.push({ kind: 'street', words: [word] });
      else part.words.push(word);
    });
  }
  return parts.filter((part) => part.words.length > 0 && !isStreet(part));
}

type Scoped = { parts: Part[]; county?: string };

/** The parts without their county. One that has no label may also be the end or the start of a name. */
function withoutCounty(parts: Part[]): Scoped[] {
  const labelled = parts.find(({ kind }) => kind === 'county');
  if (labelled) {
    const county = COUNTY_CODES.get(foldedText(labelled.words));
    if (county || parts.length > 1) return [{ parts: parts.filter((part) => part !== labelled), county }];
  }
  const taking = (part: Part | undefined, from: number, to?: number): Scoped[] => {
    const taken = part?.words.slice(from, to) ?? [];
    const county = COUNTY_CODES.get(foldedText(taken));
    if (!part || !county || (part.kind && taken.length === part.words.length)) return [];
    const rest = parts
      .map(({ kind, words }) => ({ kind, words: words.filter((word) => !taken.includes(word)) }))
      .filter(({ words }) => words.length > 0);
    return rest.length > 0 ? [{ parts: rest, county }] : [];
  };
  const [first, last] = [parts[0], parts.at(-1)];
  const scoped = [taking(last, -2), taking(last, -1), taking(first, 0, 2), taking(first, 0, 1)].flat();
  // After a comma, "Iași" is the county before it is the city.
  const endsInCounty = scoped.length > 0 && !last?.kind && COUNTY_CODES.has(foldedText(last?.words ?? []));
  if (!endsInCounty) return [{ parts }, ...scoped];
  return scoped[0]?.county === BUCHAREST ? [...scoped, { parts: parts.slice(-1) }] : scoped;
}

function readParts({ parts, county }: Scoped): Reading[] {
  const labelledTown = parts.find(({ kind }) => kind === 'town');
  const others = parts.filter((part) => part !== labelledTown);
  // What comes before the last two names is a street.
  const name = others.find(({ kind }) => kind === 'village') ?? others.slice(labelledTown ? -1 : -2)[0];
  const at = name ? others.indexOf(name) : 0;
  const town = labelledTown ?? others[at + 1] ?? others[at - 1];
  if (!name && !town) return [];
  return [{ ...reading(name?.words ?? [], town?.words ?? [], county), isVillage: name?.kind === 'village' }];
}

/** With no comma or label, a village's name may end after any word: "visan barnova". */
function divisionsOf({ parts: [only, ...others], county }: Scoped): Reading[] {
  if (!only || others.length > 0 || only.kind === 'town' || only.words.length > MAX_NAME_WORDS) return [];
  const { words } = only;
  return words.slice(1).map((_, index) => reading(words.slice(0, index + 1), words.slice(index + 1), county));
}

type Readings = {
  /** The most literal first. */
  readings: Reading[];
  /** To try when no reading finds anything. */
  guesses: Reading[];
  /** The city, if what stands before the house number is one of its streets. */
  city?: Reading;
  /** It names a county that does not exist. */
  isDoubtful?: boolean;
};

export function readingsOf(typed: string): Readings {
  const pieces = cleanLine(typed.slice(0, MAX_LENGTH))
    .split(/[,;()/]/)
    .map(wordsOf);
  const whole = reading(pieces.flat(), [], undefined);
  if (whole.name === '') return { readings: [], guesses: [] };
  const sector = /\bsector [1-6]\b/.exec(whole.name)?.[0];
  if (sector) return { readings: [{ ...whole, name: sector, county: BUCHAREST }], guesses: [] };

  const parts = partsOf(pieces);
  const scopes = withoutCounty(parts);
  const [first, second] = parts;
  return {
    city:
      first?.isNumbered && !first.kind && second && !second.kind
        ? reading([], second.words, undefined)
        : undefined,
    isDoubtful: parts.some(({ kind, words }) => kind === 'county' && !COUNTY_CODES.has(foldedText(words))),
    readings: [whole, ...scopes.flatMap(readParts)],
    guesses: [...scopes].reverse().flatMap(divisionsOf),
  };
}
