import { cleanLine } from '@/utils/text';

export type ParsedCui =
  { digits: string } | { digits: null; fault: 'characters' | 'personalNumber' | 'length' | 'checkDigit' };

const WEIGHTS = [7, 5, 3, 2, 1, 7, 5, 3, 2];
const CNP_LENGTH = 13;

function checkDigitOf(body: string): string {
  const padded = body.padStart(WEIGHTS.length, '0');
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * Number(padded[index]), 0);
  return String(((sum * 10) % 11) % 10);
}

/** A business's tax code as it is typed, or pasted from an invoice: `C.U.I.: RO 18 547 290`. */
export function parseCui(typed: string): ParsedCui {
  const digits = cleanLine(typed.normalize('NFKC'))
    .replace(/[\s.:-]/g, '')
    .replace(/^(CUI|CIF)?(RO)?/i, '');
  if (/\D/.test(digits)) return { digits: null, fault: 'characters' };
  if (digits.length === CNP_LENGTH) return { digits: null, fault: 'personalNumber' };
  if (!/^[1-9]\d{1,9}$/.test(digits)) return { digits: null, fault: 'length' };
  return digits.endsWith(checkDigitOf(digits.slice(0, -1)))
    ? { digits }
    : { digits: null, fault: 'checkDigit' };
}
