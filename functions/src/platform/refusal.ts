import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { FieldProblems, MessageValues } from '@/domain/input/problems';
import type { RefusalReason } from '@/locales';

export function refusal(
  code: FunctionsErrorCode,
  reason: RefusalReason,
  values: MessageValues = {},
): HttpsError {
  return new HttpsError(code, reason, { reason, values });
}

/** The form shows each problem beside its field. */
export function invalidInput(fields: FieldProblems): HttpsError {
  const reason: RefusalReason = 'invalid_input';
  return new HttpsError('invalid-argument', reason, { reason, fields });
}
