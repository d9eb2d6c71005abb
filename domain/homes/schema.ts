import {
  mixed,
  object,
  string,
  type AnyObject,
  type AnyObjectSchema,
  type Schema,
  type StringSchema,
  type TestContext,
} from 'yup';
import { APPLIANCE_KINDS, CHECK_NAMES, CHECKS, OLDEST_YEAR } from '@/constants/homes';
import { TEXT_LENGTH } from '@/constants/limits';
import { WARRANTY_MONTHS } from '@/constants/prices';
import type { CheckRecord, HomeChange } from '@/types/home';
import { isCalendarDay, shiftMonths, wallClock } from '@/utils/romanianTime';
import { leiField } from '../applications/estimates';
import { idField, lineField, nowOf } from '../input/fields';
import { problem } from '../input/problems';
import { requestSchema } from '../requests/schema';

export const homeSchema = requestSchema
  .pick(['id', 'placeId', 'lat', 'lng', 'source', 'address', 'opener'])
  .shape({ label: lineField(TEXT_LENGTH.homeLabel) });

function todayOf(context: TestContext): string {
  return wallClock(nowOf(context)).day;
}

/** A day or none, at most so many months from today. */
function dayField(monthsAhead: number, tooLate: string): StringSchema<string | null, AnyObject, null, 'd'> {
  return string()
    .transform((typed: unknown) => (typed === '' ? null : typed))
    .nullable()
    .defined()
    .default(null)
    .test('day', (day, context) => {
      if (day === null) return true;
      if (!isCalendarDay(day) || day < String(OLDEST_YEAR))
        return context.createError({ message: problem('validation.invalid') });
      return day <= shiftMonths(todayOf(context), monthsAhead) || context.createError({ message: tooLate });
    });
}

const TOO_FAR = problem('homes.problems.tooFar');
const LONGEST_INTERVAL_MONTHS = 12 * Math.max(...CHECK_NAMES.map((check) => CHECKS[check].years));

const photoKey = idField().nullable().default(null);

const partSchema = object({ id: idField() });

export const applianceSchema = partSchema.shape({
  kind: string()
    .required(problem('homes.problems.kind'))
    .oneOf(APPLIANCE_KINDS, problem('homes.problems.kind')),
  make: lineField(TEXT_LENGTH.applianceName),
  model: lineField(TEXT_LENGTH.applianceName),
  year: mixed<number>()
    .transform((typed: unknown) =>
      typeof typed === 'string' ? (typed.trim() ? Number(typed) : null) : typed,
    )
    .nullable()
    .defined()
    .default(null)
    .test(
      'year',
      problem('homes.problems.year', { oldest: OLDEST_YEAR }),
      (year, context) =>
        year === null ||
        (Number.isInteger(year) && year >= OLDEST_YEAR && year <= parseInt(todayOf(context))),
    ),
  photoKey,
});

export const checkDatesSchema = partSchema.shape({
  check: string().required().oneOf(CHECK_NAMES),
  doneOn: dayField(0, problem('homes.problems.future')),
  certifiedUntil: dayField(LONGEST_INTERVAL_MONTHS, TOO_FAR).test(
    'after the check',
    problem('homes.problems.beforeCheck'),
    (until, { parent }) => !until || until > ((parent as CheckRecord).doneOn ?? ''),
  ),
});

export const entrySchema = partSchema.shape({
  lei: leiField(),
  warrantyUntil: dayField(WARRANTY_MONTHS.max, TOO_FAR),
  photoKey,
});

const CHANGES: Record<HomeChange['action'], AnyObjectSchema> = {
  remove_home: object(),
  save_appliance: applianceSchema,
  remove_appliance: partSchema,
  date_check: checkDatesSchema,
  edit_entry: entrySchema,
};

const anyChange: AnyObjectSchema = object({
  homeId: idField(),
  action: string().required().oneOf(Object.keys(CHANGES)),
});

/** Each action brings its own fields. */
export const homeChangeSchema: Schema<HomeChange> = anyChange.when(
  '.action',
  ([action]: HomeChange['action'][], schema) =>
    action && Object.hasOwn(CHANGES, action) ? schema.concat(CHANGES[action]) : schema,
);
