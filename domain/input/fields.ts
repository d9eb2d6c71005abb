import {
  array,
  number,
  string,
  type AnyObject,
  type ArraySchema,
  type NumberSchema,
  type Schema,
  type StringSchema,
  type TestContext,
} from 'yup';
import { CATEGORIES } from '@/constants/categories';
import { MAX_PHOTOS } from '@/constants/limits';
import type { Category } from '@/types/category';
import type { Point } from '@/types/place';
import { isCalendarDay } from '@/utils/romanianTime';
import { characterCount, cleanLine, cleanParagraphs, saysNothing } from '@/utils/text';
import { placeById } from '../places';
import { isInRomania } from '../places/border';
import { distanceKm } from '../places/distance';
import { dialledDigits, isForeignNumber, parsePhone } from './phones';
import { problem } from './problems';

type Length = { min: number; max: number };
type TextSchema = StringSchema<string, AnyObject, string, 'd'>;

/** Wide enough for the largest communes, in the Danube Delta and the mountains. */
const PIN_REACH_KM = 40;

/** Cleans and checks input. A form and its server call both come through here with the same schema. */
export function checkInput<T>(schema: Schema<T>, input: unknown, now: Date): T {
  return schema.validateSync(input, { abortEarly: false, stripUnknown: true, context: { now } });
}

/** The moment that `checkInput` was given, for a schema's own tests. */
export function nowOf({ options }: TestContext): Date {
  return (options.context as { now: Date }).now;
}

function textField({ min, max }: Length, clean: (typed: string) => string): TextSchema {
  return string()
    .transform((typed: unknown) => (typeof typed === 'string' ? clean(typed) : (typed ?? '')))
    .transform((text: unknown) => (typeof text === 'string' && saysNothing(text) ? '' : text))
    .defined()
    .default('')
    .test('length', (text, { createError }) => {
      const length = characterCount(text);
      if (length > max)
        return createError({ message: problem('validation.tooLong', { count: length - max }) });
      if (length >= min) return true;
      const message =
        length === 0
          ? problem('validation.required')
          : problem('validation.tooShort', { count: min - length });
      return createError({ message });
    });
}

export function lineField(length: Length): TextSchema {
  return textField(length, cleanLine);
}

export function paragraphsField(length: Length): TextSchema {
  return textField(length, cleanParagraphs);
}

/** A uid or UUID: safe as one segment of a document path. */
export function idField(): StringSchema<string> {
  return string()
    .required()
    .matches(/^[A-Za-z0-9-]{1,64}$/);
}

// Without its offset, a time would be read in the server's zone.
const ISO_INSTANT = /^2\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

export function isInstant(text: unknown): text is string {
  if (typeof text !== 'string') return false;
  return ISO_INSTANT.test(text) && isCalendarDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

export function instantField(): StringSchema<string> {
  const message = problem('requests.problems.moment');
  return string().required(message).test({ name: 'instant', message, skipAbsent: true, test: isInstant });
}

export function photoKeysField(): ArraySchema<string[], AnyObject, string[], 'd'> {
  return array(idField())
    .defined()
    .default((): string[] => [])
    .max(MAX_PHOTOS, problem('validation.tooManyPhotos', { max: MAX_PHOTOS }))
    .test('distinct', (keys) => new Set(keys).size === keys.length);
}

export function categoryField(): StringSchema<Category> {
  const message = problem('validation.category');
  return string().required(message).oneOf(CATEGORIES, message);
}

/** A Romanian mobile or landline, turned into E.164. `orForeign` also takes any other country's, with its prefix. */
export function phoneField({ orForeign = false } = {}): StringSchema<string> {
  return string()
    .transform((typed: unknown) =>
      typeof typed === 'string' ? (parsePhone(typed).e164 ?? dialledDigits(typed) ?? typed.trim()) : typed,
    )
    .required(problem('validation.required'))
    .test('phone', (value, { createError }) => {
      const phone = parsePhone(value);
      if (value === '' || phone.e164 !== null || (orForeign && isForeignNumber(value))) return true;
      const mayBeForeign = orForeign && (phone.kind === 'invalid' || phone.kind === 'foreign');
      return createError({
        message: problem(`validation.phone.${mayBeForeign ? 'anyCountry' : phone.kind}`),
      });
    });
}

/** A locality and a point in it. Every problem lands on `placeId`, where the form shows it. */
export function locationFields(): Record<'placeId' | keyof Point, NumberSchema<number>> {
  return {
    lat: number().required(),
    lng: number().required(),
    placeId: number()
      .required(problem('validation.place'))
      .test('location', (id, { parent, createError }) => {
        const place = placeById(id);
        const point = parent as Point;
        if (!place || !Number.isFinite(point.lat) || !Number.isFinite(point.lng)) {
          return createError({ message: problem('validation.place') });
        }
        if (!isInRomania(point)) return createError({ message: problem('validation.outsideRomania') });
        return (
          distanceKm(point, place) <= PIN_REACH_KM ||
          createError({ message: problem('validation.farFromPlace', { place: place.name }) })
        );
      }),
  };
}
