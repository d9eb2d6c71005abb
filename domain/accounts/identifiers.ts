import { addDays } from 'date-fns/addDays';
import { string, type StringSchema } from 'yup';
import { CHANGE_WAIT_DAYS } from '@/constants/signIn';
import type { IdentifierKind, User } from '@/types/user';
import { cleanLine } from '@/utils/text';
import { dialledDigits, formatPhone, isForeignNumber, parsePhone } from '../input/phones';
import { problem } from '../input/problems';

// Yup follows the HTML standard, which allows stray dots and a domain with no ending.
const EMAIL = string()
  .max(254)
  .email()
  .matches(/^[^.@]+(\.[^.@]+)*@.+\.[a-z][a-z0-9-]+$/);

export function identifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'provedPhone';
}

export function formatIdentifier(identifier: string): string {
  return identifierKind(identifier) === 'email' ? identifier : formatPhone(identifier);
}

export function identifiersOf(user: Pick<User, IdentifierKind>): string[] {
  return [user.provedPhone, user.email].filter((identifier) => identifier !== null);
}

/** Only a Romanian number can double as the contact phone. */
export function needsContactPhone(identifier: string): boolean {
  return parsePhone(identifier).e164 === null;
}

function normalise(typed: string): string {
  const text = cleanLine(typed.normalize('NFKC'));
  if (identifierKind(text) === 'email') return text.toLowerCase().replace(/^mailto:/, '');
  return parsePhone(text).e164 ?? dialledDigits(text) ?? text;
}

function problemWith(identifier: string, only?: IdentifierKind): string | null {
  if (identifier === '') return problem('validation.required');
  if ((only ?? identifierKind(identifier)) === 'email')
    return EMAIL.isValidSync(identifier) ? null : problem('account.problems.email');

  const { kind } = parsePhone(identifier);
  // Which countries get an SMS is a setting of the server.
  if (kind === 'mobile' || isForeignNumber(identifier)) return null;
  if (kind === 'landline') return problem('account.problems.landline');
  if (kind === 'foreign') return problem('account.problems.noSmsThere');
  return problem(
    only || dialledDigits(identifier) ? 'account.problems.mobile' : 'account.problems.identifier',
  );
}

/** A mobile number in E.164, or an e-mail address in lower case. */
export function identifierField(only?: IdentifierKind): StringSchema<string> {
  return string()
    .transform((typed: unknown) => (typeof typed === 'string' ? normalise(typed) : typed))
    .defined(problem('validation.required'))
    .test('identifier', (identifier, { createError }) => {
      const message = problemWith(identifier, only);
      return message === null || createError({ message });
    });
}

/** Whoever borrows a signed-in phone can add an identifier of their own, so a new one is on trial. */
export function recentlyAdded(user: User, now: Date): string | undefined {
  const { added } = user;
  return identifiersOf(user).find(
    (one) => one === added?.identifier && now < addDays(added.at, CHANGE_WAIT_DAYS),
  );
}

/** Those whose code ends a change's wait. */
export function vouchingIdentifiers(user: User, now: Date): string[] {
  return identifiersOf(user).filter((identifier) => identifier !== recentlyAdded(user, now));
}

/** Every spelling that reaches the same inbox, as one: without a +tag, and at Gmail without dots. */
export function mailboxOf(identifier: string): string {
  const [name = '', host] = identifier.replace(/(?<=.)\+[^@]*(?=@)/, '').split('@');
  if (!host) return identifier;
  return /^(gmail|googlemail)\.com$/.test(host) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${host}`;
}
