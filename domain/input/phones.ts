import type { NumberType } from 'libphonenumber-js/core';
import { cleanLine } from '@/utils/text';
import type * as NumberingPlan from './numberingPlan';

type CallableKind = 'mobile' | 'landline';
type RefusedKind = 'short' | 'premium' | 'toll_free' | 'shared_cost' | 'foreign' | 'invalid';
export type ParsedPhone = { e164: string; kind: CallableKind } | { e164: null; kind: RefusedKind };

/** Loaded on first use, as most calls to the server hold no number. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const plan = (): typeof NumberingPlan => require('./numberingPlan');
const SERVICE_KINDS: Partial<Record<NonNullable<NumberType>, RefusedKind>> = {
  PREMIUM_RATE: 'premium',
  TOLL_FREE: 'toll_free',
  SHARED_COST: 'shared_cost',
};
// National services such as 112, and five-digit ones behind an area code such as 021 9123.
const SHORT = /^(1\d{2,5}|0[23]\d{1,2}9\d{2,3})$/;
// A Moldovan mobile as written at home: the one foreign number that people type without a prefix.
const MOLDOVAN_MOBILE = /^06\d{7}$/;

/** The digits of a typed or pasted number, with `+` for an international prefix; null if it holds anything else. */
export function dialledDigits(typed: string): string | null {
  const digits = cleanLine(typed.normalize('NFKC'))
    .replace(/^(nr\.? ?)?(tel|telefon|mobil|mob|phone)?[.:]*/i, '')
    .replace(/[\s()./\u2010-\u2015\u2212-]/g, '')
    .replace(/^00/, '+');
  return /^(\+[1-9])?\d{1,15}$/.test(digits) ? digits : null;
}

/** Of a number in E.164. */
export function isForeignNumber(digits: string): boolean {
  return /^\+(?!40)[1-9]\d{7,14}$/.test(digits);
}

/** Accepts Romanian mobiles and landlines, and names the kind of any other number. */
export function parsePhone(typed: string): ParsedPhone {
  const digits = dialledDigits(typed);
  if (!digits) return { e164: null, kind: 'invalid' };
  if (SHORT.test(digits)) return { e164: null, kind: 'short' };
  if (/^\+(?!40)/.test(digits) || MOLDOVAN_MOBILE.test(digits)) return { e164: null, kind: 'foreign' };

  const number = plan().romanianNumber(digits);
  const type = number?.getType();
  if (number && type === 'MOBILE') return { e164: number.number, kind: 'mobile' };
  // The plan files 037x, the landlines of no county that companies use, with service numbers.
  const isLandline = type === 'FIXED_LINE' || (type === 'UAN' && number?.nationalNumber.startsWith('37'));
  if (number && isLandline) return { e164: number.number, kind: 'landline' };
  return { e164: null, kind: (type && SERVICE_KINDS[type]) ?? 'invalid' };
}

/** `+40 722 123 456`, never split between lines. Anything else, such as 112, is shown as it is. */
export function formatPhone(e164: string): string {
  const number = e164.startsWith('+') ? plan().romanianNumber(e164) : undefined;
  return number?.formatInternational().replaceAll(' ', '\u00a0') ?? e164;
}
