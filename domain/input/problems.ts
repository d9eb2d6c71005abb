import type { ParseKeys, TFunction } from 'i18next';
import type { ValidationError } from 'yup';

export type MessageValues = Record<string, string | number>;

/** What is wrong with each field, by its path. */
export type FieldProblems = Record<string, string>;

const MARK = 'problem:';

/** A validation message in no language yet, so that the server's can be shown like the form's. */
export function problem(key: ParseKeys, values: MessageValues = {}): string {
  return MARK + JSON.stringify([key, values]);
}

export function describeProblem(message: string, t: TFunction): string {
  const [key, values] = JSON.parse(message.slice(MARK.length)) as ['validation.invalid', MessageValues];
  return t(key, values);
}

/** The first problem of each field. Yup's own messages are English and echo the input, so they are replaced. */
export function problemsOf(error: ValidationError): FieldProblems {
  const failures = error.inner.length > 0 ? [...error.inner].reverse() : [error];
  return Object.fromEntries(
    failures.map(({ path = '', message }) => [
      path,
      message.startsWith(MARK) ? message : problem('validation.invalid'),
    ]),
  );
}
