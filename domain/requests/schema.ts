import { object, string, type InferType, type StringSchema } from 'yup';
import { TEXT_LENGTH } from '@/constants/limits';
import { WINDOW_LIMITS } from '@/constants/requests';
import type { RequestInput } from '@/types/request';
import { isLocalityCentre } from '../places/address';
import {
  categoryField,
  idField,
  lineField,
  locationFields,
  nowOf,
  paragraphsField,
  photoKeysField,
} from '../input/fields';
import { problem } from '../input/problems';
import { endsTooSoon, startsTooLate } from './window';
import { isCalendarDay } from '@/utils/romanianTime';

// Without its offset, a time would be read in the server's zone.
const ISO_INSTANT = /^2\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

function isInstant(text = ''): boolean {
  return ISO_INSTANT.test(text) && isCalendarDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

function instantField(): StringSchema<string> {
  const message = problem('requests.problems.moment');
  return string().required(message).test('instant', message, isInstant);
}

function isPinned({ source = 'pin', ...point }: RequestInput): boolean {
  return source === 'pin' && !isLocalityCentre(point);
}

export const requestSchema = object({
  ...locationFields(),
  source: string().oneOf(['device', 'pin', 'centre'] as const),
  id: idField().uuid(),
  category: categoryField(),
  title: lineField(TEXT_LENGTH.requestTitle),
  description: paragraphsField(TEXT_LENGTH.requestDescription),
  photoKeys: photoKeysField(),
  address: lineField(TEXT_LENGTH.address).test(
    'findable',
    problem('requests.problems.addressOrPin'),
    (address, { parent }) => address !== '' || isPinned(parent as RequestInput),
  ),
  windowStart: instantField().test(
    'soon enough',
    problem('requests.problems.startsTooLate', { days: WINDOW_LIMITS.maxDaysToStart }),
    (start, context) => !isInstant(start) || !startsTooLate(new Date(start), nowOf(context)),
  ),
  windowEnd: instantField().test('late enough', (end, context) => {
    if (Date.parse(end) <= Date.parse((context.parent as RequestInput).windowStart))
      return context.createError({ message: problem('requests.problems.endsBeforeStart') });
    return (
      !endsTooSoon(new Date(end), nowOf(context)) ||
      context.createError({ message: problem('requests.problems.endsTooSoon') })
    );
  }),
  targetInstallerId: idField().nullable().default(null),
  replacesId: idField().nullable().default(null),
});

export type CheckedRequest = InferType<typeof requestSchema>;

export const requestIdSchema = object({ requestId: idField() });
