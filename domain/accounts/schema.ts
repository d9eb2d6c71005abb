import { boolean, object, string, type StringSchema } from 'yup';
import { LANGUAGES } from '@/constants/app';
import { TEXT_LENGTH } from '@/constants/limits';
import { CODE, ROLES } from '@/constants/signIn';
import { lineField, phoneField } from '../input/fields';
import { identifierField, needsContactPhone } from './identifiers';
import { problem } from '../input/problems';
import { cleanLine } from '@/utils/text';

const WHOLE_CODE = new RegExp(`^\\d{${CODE.digits}}$`);

export function isWholeCode(text: string): boolean {
  return WHOLE_CODE.test(text);
}

/** The code in what was typed or pasted, even a whole message; failing that, its digits. */
export function readCode(typed: string): string {
  const text = cleanLine(typed.normalize('NFKC'));
  const numbers = [text, text.replace(/[ -]/g, '')].flatMap((form) => form.match(/\d+/g) ?? []);
  return numbers.find(isWholeCode) ?? text.replace(/\D/g, '');
}

const identifier = identifierField();
const language = string().oneOf(LANGUAGES).default('ro');
const displayName = lineField(TEXT_LENGTH.name).matches(/\p{L}/u, {
  message: problem('account.problems.name'),
  excludeEmptyString: true,
});
const code = string()
  .transform((typed: unknown) => (typeof typed === 'string' ? readCode(typed) : typed))
  .defined()
  .matches(WHOLE_CODE, problem('account.problems.code', { digits: CODE.digits }));

const chooseRole = problem('account.problems.role');
const acceptTerms = problem('account.problems.terms');
/** A household may live abroad. */
function phoneOf(role: unknown): StringSchema<string> {
  return phoneField({ orForeign: role === 'household' });
}

/** Left empty, it is the proved number, if there is one. */
function contactPhone(proved?: string): StringSchema<string> {
  return string()
    .defined()
    .when('role', ([role]: unknown[]) =>
      proved
        ? phoneOf(role)
            .transform((typed: unknown) => typed || undefined)
            .default(proved)
        : phoneOf(role),
    );
}

const signUp = object({
  role: string().required(chooseRole).oneOf(ROLES, chooseRole),
  displayName,
  phone: contactPhone(),
  acceptsTerms: boolean().required(acceptTerms).isTrue(acceptTerms),
});

export const requestCodeSchema = object({ identifier, language });
export const proofSchema = object({ identifier, code });

export const verifyCodeSchema = proofSchema.shape({
  language,
  attemptId: string().uuid(),
  signUp: signUp
    .nullable()
    .default(null)
    .when('identifier', ([proved]: unknown[], schema) =>
      typeof proved !== 'string' || needsContactPhone(proved)
        ? schema
        : schema.shape({ phone: contactPhone(proved) }),
    ),
});

export const ACCOUNT_DETAILS_SCHEMAS = {
  household: object({ displayName, phone: phoneOf('household') }),
  installer: object({ displayName, phone: phoneOf('installer') }),
};
export const deleteAccountSchema = object({ alsoReviews: boolean().default(false) });
