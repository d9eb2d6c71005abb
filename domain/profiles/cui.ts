import { cleanLine } from '@/utils/text';

export type ParsedCui =
  { code: string } | { code: null; fault: 'characters' | 'personalNumber' | 'length' | 'checkDigit' };

const WEIGHTS = [7, 5, 3, 2, 1, 7, 5, 3, 2];
const CNP_LENGTH = 13;

function checkDigitOf(body: string): string {
  const padded = body.padStart(WEIGHTS.length, '0');
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * Number(padded[index]), 0);
  return String(((sum * 10) % 11) % 10);
}

/** What names the business. An RO before it says only that it pays VAT. */
export function cuiDigits(code: string): string {
  return code.replace(/^RO/, '');
}

/** A business's tax code as it is typed, or pasted from an invoice: `C.U.I.: RO 18 547 290` is `RO18547290`. */
export function parseCui(typed: string): ParsedCui {
  const code = cleanLine(typed.normalize('NFKC'))
    .toUpperCase()
    .replace(/[\s.:-]/g, '')
    .replace(/^(CUI|CIF|CODFISCAL|CODTVA)/, '');
  const digits = cuiDigits(code);
  if (/\D/.test(digits)) return { code: null, fault: 'characters' };
  if (digits.length === CNP_LENGTH) return { code: null, fault: 'personalNumber' };
  if (!/^[1-9]\d{1,9}$/.test(digits)) return { code: null, fault: 'length' };
  return digits.endsWith(checkDigitOf(digits.slice(0, -1))) ? { code } : { code: null, fault: 'checkDigit' };
}
