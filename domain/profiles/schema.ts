import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type InferType,
  type Schema,
  type TestContext,
  type ValidationError,
} from 'yup';
import { AUTHORISATIONS } from '@/constants/categories';
import { TEXT_LENGTH, WORK_RADIUS_KM } from '@/constants/limits';
import { SERVICE_NAMES } from '@/constants/services';
import type { InactiveRange, PageSwitch, ProfileInput } from '@/types/installer';
import { isCalendarDay, wallClock } from '@/utils/romanianTime';
import { cleanLine } from '@/utils/text';
import {
  categoryField,
  idField,
  lineField,
  locationFields,
  nowOf,
  paragraphsField,
  phoneField,
  photoKeysField,
} from '../input/fields';
import { problem } from '../input/problems';
import { servicesIn } from '../services/choice';
import { WEEKDAYS } from './availability';
import { parseCui } from './cui';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
const HOURS_MISSING = problem('profile.problems.hoursMissing');
const DAY_MISSING = problem('profile.problems.dayMissing');
const BAD_RADIUS = problem('profile.problems.radius', WORK_RADIUS_KM);

const weeklySlot = object({
  weekday: number().required().oneOf(WEEKDAYS),
  start: string().required(HOURS_MISSING).matches(TIME_OF_DAY, HOURS_MISSING),
  end: string()
    .required(HOURS_MISSING)
    .test('time', HOURS_MISSING, (end) => end === '24:00' || TIME_OF_DAY.test(end))
    .test('span', problem('profile.problems.sameHours'), (end, { parent }) => !end || end !== parent.start),
});

const optionalText = string()
  .transform((typed: unknown) => (typeof typed === 'string' ? cleanLine(typed) || null : typed))
  .nullable()
  .default(null);

const cui = optionalText
  .transform((typed: unknown) => (typeof typed === 'string' ? (parseCui(typed).code ?? typed) : typed))
  .test('cui', (typed, { createError }) => {
    if (typed === null) return true;
    const parsed = parseCui(typed);
    return parsed.code !== null || createError({ message: problem(`profile.problems.cui.${parsed.fault}`) });
  });

/** Both days of the range, or neither. */
const inactiveDay = optionalText.test('day', DAY_MISSING, (day, { parent }) => {
  const { inactiveFrom, inactiveUntil } = parent as InactiveRange;
  return day === null ? inactiveFrom === inactiveUntil : isCalendarDay(day);
});

function checkLastDay(day: string | null, context: TestContext): true | ValidationError {
  const { inactiveFrom } = context.parent as InactiveRange;
  if (day === null || !isCalendarDay(day)) return true;
  if (day < wallClock(nowOf(context)).day)
    return context.createError({ message: problem('profile.problems.dayPassed') });
  return (
    day >= (inactiveFrom ?? day) || context.createError({ message: problem('profile.problems.daysReversed') })
  );
}

export const inactiveRangeSchema = object({
  inactiveFrom: inactiveDay,
  inactiveUntil: inactiveDay.test('last day', checkLastDay),
});

export const profileSchema = inactiveRangeSchema.shape({
  ...locationFields(),
  displayName: lineField(TEXT_LENGTH.name),
  isCompany: boolean().required(),
  companyName: string()
    .nullable()
    .default(null)
    .when('isCompany', {
      is: true,
      then: () => lineField(TEXT_LENGTH.companyName),
      otherwise: (unused) => unused.transform(() => null),
    }),
  cui,
  phone: phoneField(),
  photoKey: idField().nullable().default(null),
  workPhotoKeys: photoKeysField().test('not the portrait', (keys, { parent }) =>
    keys.every((key) => key !== (parent as ProfileInput).photoKey),
  ),
  categories: array(categoryField())
    .required(problem('profile.problems.noCategory'))
    .min(1, problem('profile.problems.noCategory')),
  services: array(string().required().oneOf(SERVICE_NAMES))
    .defined()
    .default([])
    // A service goes with its category.
    .when('categories', ([categories], services) =>
      services.transform((chosen: unknown) =>
        Array.isArray(chosen) && Array.isArray(categories)
          ? servicesIn(categories).filter((one) => chosen.includes(one))
          : chosen,
      ),
    ),
  authorisations: array(string().required().oneOf(AUTHORISATIONS)).defined().default([]),
  description: paragraphsField(TEXT_LENGTH.profileDescription),
  radiusKm: number()
    .typeError(BAD_RADIUS)
    .required(BAD_RADIUS)
    .integer(BAD_RADIUS)
    .min(WORK_RADIUS_KM.min, BAD_RADIUS)
    .max(WORK_RADIUS_KM.max, BAD_RADIUS),
  schedule: array(weeklySlot)
    .required()
    .test('one a day', (slots) => new Set(slots.map((slot) => slot?.weekday)).size === slots.length),
  takesEmergencies: boolean().default(false),
  worksOnHolidays: boolean(),
  publicPage: boolean(),
});

const pageSwitchSchema = object({ publicPage: boolean().required() });

type ProfileOrSwitch = InferType<typeof profileSchema> | PageSwitch;

/** The switch may come alone, so that it neither sends back a stale profile nor fails over one of its fields. */
export const saveProfileSchema: Schema<ProfileOrSwitch> = mixed<ProfileOrSwitch>()
  .defined()
  .when(([input]) => (Object.keys(input ?? {}).join() === 'publicPage' ? pageSwitchSchema : profileSchema));
