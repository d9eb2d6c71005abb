import { mixed, type AnyObject, type MixedSchema } from 'yup';
import type { Estimate } from '@/types/application';
import { problem } from '../input/problems';
import { cleanLine, withoutDiacritics } from '@/utils/text';

type Fault = 'unreadable' | 'currency' | 'separators' | 'notPositive' | 'tooLarge' | 'reversed';

const MAX_LEI = 1_000_000;
const OTHER_CURRENCY = /[€$£]|(^|[^a-z])(eur|euro|usd|dolari?|gbp|lire|huf|mdl)\b/;
const LEI = /\s*(de )?(lei|leu|ron)(?![a-z])\.?/g;
const ROUGHLY = /^(~|cca|circa|cam|aproximativ|aprox|about|around)\.?/;
const RANGE = /^(?:intre|de la|between|from)?(.*\d)\s*(?:-|\.{3}|si|pana la|la|and|to)\s*(\d.*)$/;
// Three digits after a dot or space are thousands; one or two after a comma or dot are bani.
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:[,.](\d\d?))?$/;

function readAmount(text: string): number | Fault {
  const [, whole, bani = '0'] = AMOUNT.exec(text) ?? [];
  if (whole) return Number(`${whole.replace(/\D/g, '')}.${bani}`);
  if (/^- ?\d/.test(text)) return 'notPositive';
  return /^\d+[.,][\d.,]*$/.test(text) ? 'separators' : 'unreadable';
}

function amountBetween(minLei: number, maxLei: number): Estimate | Fault {
  if (minLei <= 0) return 'notPositive';
  if (minLei > maxLei) return 'reversed';
  if (maxLei > MAX_LEI) return 'tooLarge';
  const isInBani = [minLei, maxLei].every((lei) => Number(lei.toFixed(2)) === lei);
  return isInBani ? { kind: 'amount', minLei, maxLei } : 'separators';
}

function readTyped(typed: string): Estimate | Fault | null {
  const text = withoutDiacritics(cleanLine(typed.normalize('NFKC')))
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  if (text === '') return null;
  if (OTHER_CURRENCY.test(text)) return 'currency';

  // The wide gap keeps "2 lei 500" from being read as one number.
  const figures = text.replace(ROUGHLY, '').replace(LEI, '  ').trim();
  const [, from = figures, to = from] = RANGE.exec(figures) ?? [];
  const minLei = readAmount(from.trim());
  const maxLei = readAmount(to);
  if (typeof minLei === 'string') return minLei;
  return typeof maxLei === 'string' ? maxLei : amountBetween(minLei, maxLei);
}

/** Reads an estimate as Romanians type it, or as a call carries it, and otherwise names what is wrong. */
export function readEstimate(given: unknown): Estimate | Fault | null {
  if (given === null || given === undefined) return null;
  if (typeof given === 'string') return readTyped(given);
  const { kind, minLei, maxLei } = given as Record<string, unknown>;
  if (kind === 'after_inspection') return { kind };
  const isAmount = kind === 'amount' && typeof minLei === 'number' && typeof maxLei === 'number';
  return isAmount ? amountBetween(minLei, maxLei) : 'unreadable';
}

export function estimateField(): MixedSchema<Estimate | null, AnyObject, null, 'd'> {
  return mixed<Estimate>()
    .transform(readEstimate)
    .nullable()
    .defined()
    .default(null)
    .test('estimate', (read: Estimate | Fault | null, { createError }) =>
      typeof read === 'string' ? createError({ message: problem(`jobs.estimate.faults.${read}`) }) : true,
    );
}
