import { mixed, type AnyObject, type MixedSchema } from 'yup';
import { MAX_LEI, PRICED_KINDS, UNPRICED_KINDS } from '@/constants/prices';
import type { Estimate, Priced, Terms } from '@/types/application';
import { cleanLine, withoutDiacritics } from '@/utils/text';
import { problem } from '../input/problems';

type Fault =
  'unreadable' | 'currency' | 'separators' | 'notPositive' | 'tooLarge' | 'reversed' | 'notOneAmount';

const UNITS = ['hourly', 'each'] as const;
const BOUNDS = ['from', 'up_to'] as const;

const OTHER_CURRENCY = /[€$£]|(^|[^a-z])(eur|euro|usd|dolari?|gbp|lire|huf|mdl)\b/;
const LEI = /\s*(de )?(lei|leu|ron)(?![a-z])\.?/g;
const ROUGHLY = /^(~|cca|circa|cam|aproximativ|aprox|about|around)\.?\s*/;
const RANGE = /^(?:intre|de la|between|from)?(.*\d)\s*(?:-|\.{3}|si|pana la|la|and|to)\s*(\d.*)$/;
// Three digits after a dot or space are thousands; one or two after a comma or dot are bani.
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:[,.](\d\d?))?$/;
const PLUS_VAT = /[\s,(]*(\+|plus|fara|without|excl\.?)\s*(tva|vat)\b[).]*/;
const WITH_VAT = /[\s,(]*((cu|with|incl\.?|inclusiv|including) (tva|vat)|(tva|vat) (inclus|included))\b[).]*/;

const WORDS: Record<Exclude<Estimate['kind'], 'amount'>, RegExp> = {
  free: /^(gratuita?|gratis|free)[.!]?$/,
  after_inspection: /^((dupa|la) constatare|after inspection)\.?$/,
  from: /^(incepand de la|de la|minim(um)?|min|from)\.?/,
  up_to: /^(cel mult|pana (la|in)|maxim(um)?|max|up to|at most)\.?/,
  // The wide gap is where "lei" stood. Without it, "2 h" is a duration and "2 buc" a count.
  hourly: /(\/|\b(pe|per|la|an) | {2})\s*(ora|hour|h)\.?$/,
  each: /((\/|\b(pe|per) | {2})\s*buc(ata)?|\b(bucata|fiecare|each))\.?$/,
};

export function isPriced(estimate: Terms['estimate'] | undefined): estimate is Priced {
  return PRICED_KINDS.some((kind) => kind === estimate?.kind);
}

function readAmount(text: string): number | Fault {
  const [, whole, bani = '0'] = AMOUNT.exec(text) ?? [];
  if (whole) return Number(`${whole.replace(/\D/g, '')}.${bani}`);
  if (/^- ?\d/.test(text)) return 'notPositive';
  return /^\d+[.,][\d.,]*$/.test(text) ? 'separators' : 'unreadable';
}

function priced(
  kind: Priced['kind'],
  minLei: number,
  maxLei: number,
  plusVat: boolean,
  bound?: Priced['bound'],
): Priced | Fault {
  if (minLei <= 0) return 'notPositive';
  if (minLei > maxLei) return 'reversed';
  if (maxLei > MAX_LEI) return 'tooLarge';
  if (minLei < maxLei && (bound || kind === 'from' || kind === 'up_to')) return 'unreadable';
  const isInBani = [minLei, maxLei].every((lei) => Number(lei.toFixed(2)) === lei);
  if (!isInBani) return 'separators';
  const isByUnit = UNITS.some((unit) => unit === kind);
  return { kind, minLei, maxLei, ...(plusVat && { plusVat }), ...(isByUnit && bound && { bound }) };
}

/** The first of these kinds that the text names, and the text without those words. */
function takeKind<Kind extends keyof typeof WORDS>(
  text: string,
  kinds: readonly Kind[],
): [Kind | undefined, string] {
  const kind = kinds.find((one) => WORDS[one].test(text));
  return [kind, kind ? text.replace(WORDS[kind], '').trim() : text];
}

function readTyped(typed: string): Estimate | Fault | null {
  const text = withoutDiacritics(cleanLine(typed.normalize('NFKC')))
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  if (text === '') return null;
  const [unpriced] = takeKind(text, UNPRICED_KINDS);
  if (unpriced) return { kind: unpriced };
  if (OTHER_CURRENCY.test(text)) return 'currency';

  // The wide gap keeps "2 lei 500" from being read as one number.
  const bare = text
    .replace(PLUS_VAT, '')
    .replace(WITH_VAT, '')
    .replace(ROUGHLY, '')
    .replace(LEI, '  ')
    .trim();
  const [unit, bounded] = takeKind(bare, UNITS);
  const [bound, figures] = RANGE.test(bounded) ? [undefined, bounded] : takeKind(bounded, BOUNDS);
  const [, from = figures, to = from] = RANGE.exec(figures) ?? [];
  const [minLei, maxLei] = [readAmount(from.trim()), readAmount(to)];
  if (typeof minLei === 'string') return minLei;
  return typeof maxLei === 'string'
    ? maxLei
    : priced(unit ?? bound ?? 'amount', minLei, maxLei, PLUS_VAT.test(text), bound);
}

/** Reads an estimate as Romanians type it, or as a call carries it, and otherwise names what is wrong. */
export function readEstimate(given: unknown): Estimate | Fault | null {
  if (given === null || given === undefined) return null;
  if (typeof given === 'string') return readTyped(given);
  const { kind, minLei, maxLei = minLei, plusVat, bound } = given as Record<string, unknown>;
  const unpriced = UNPRICED_KINDS.find((one) => one === kind);
  if (unpriced) return { kind: unpriced };
  const known = PRICED_KINDS.find((one) => one === kind);
  return known && typeof minLei === 'number' && typeof maxLei === 'number'
    ? priced(
        known,
        minLei,
        maxLei,
        plusVat === true,
        BOUNDS.find((one) => one === bound),
      )
    : 'unreadable';
}

/** One plain amount, typed or as a number. Nothing, which "free" also means, is 0. */
function readLei(given: unknown): number | Fault | undefined {
  const read = readEstimate(typeof given === 'number' ? { kind: 'amount', minLei: given } : given);
  if (read === 'notPositive' && (given === 0 || (typeof given === 'string' && /^\s*0\D*$/.test(given))))
    return 0;
  if (read === null || typeof read === 'string')
    return read === 'unreadable' ? 'notOneAmount' : (read ?? undefined);
  if (read.kind === 'free') return 0;
  return read.kind === 'amount' && read.minLei === read.maxLei && !read.plusVat
    ? read.minLei
    : 'notOneAmount';
}

const NAMES_ITS_FAULT = {
  name: 'price',
  message: ({ value }: { value: Fault }) => problem(`jobs.estimate.faults.${value}`),
  test: (read: unknown): boolean => typeof read !== 'string',
};

export function estimateField(): MixedSchema<Estimate | null, AnyObject, null, 'd'> {
  return mixed<Estimate>().transform(readEstimate).nullable().defined().default(null).test(NAMES_ITS_FAULT);
}

export function leiField(): MixedSchema<number | undefined> {
  return mixed<number>().transform(readLei).test(NAMES_ITS_FAULT);
}
