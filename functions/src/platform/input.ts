import { ValidationError, type Schema } from 'yup';
import { CALL_INPUT } from '@/constants/limits';
import { checkInput } from '@/domain/input/fields';
import { problemsOf } from '@/domain/input/problems';
import { invalidInput, refusal } from './refusal';

/** Stops at the first value past a limit, before any schema or database sees the input. */
export function refuseOversized(input: unknown, maxCharacters = CALL_INPUT.maxCharacters): void {
  let values = 0;
  let characters = 0;
  const visit = (key: string, value: unknown, depth: number): void => {
    values += 1;
    characters += key.length + (typeof value === 'string' ? value.length : 0);
    if (values > CALL_INPUT.maxValues || characters > maxCharacters || depth > CALL_INPUT.maxDepth) {
      throw refusal('invalid-argument', 'input_too_large');
    }
    if (typeof value !== 'object' || value === null) return;
    const entries = Array.isArray(value) ? value.entries() : Object.entries(value);
    for (const [name, inner] of entries) visit(String(name), inner, depth + 1);
  };
  visit('', input, 0);
}

/** Firestore cannot store half a character, and a key such as `toString` breaks whatever prints its object. */
function isMalformed(value: unknown): boolean {
  if (typeof value === 'string') return /\p{Surrogate}/u.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([key, inner]) => key in Object.prototype || isMalformed(inner));
}

/** The first thing that every call and posted form goes through. */
export function refuseUnusable(input: unknown, maxCharacters?: number): void {
  refuseOversized(input, maxCharacters);
  if (isMalformed(input)) throw invalidInput({});
}

export function cleanInput<T>(schema: Schema<T>, input: unknown, now = new Date()): T {
  try {
    return checkInput(schema, input ?? {}, now);
  } catch (error) {
    throw ValidationError.isError(error) ? invalidInput(problemsOf(error)) : error;
  }
}
