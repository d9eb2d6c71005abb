import { mapValues } from 'es-toolkit';
import { boolean, object, string, type InferType, type ObjectSchema } from 'yup';
import { CHECK_NAMES } from '@/constants/homes';
import { TEXT_LENGTH } from '@/constants/limits';
import { AGREEMENTS, WINDOW_LIMITS } from '@/constants/requests';
import { QUESTIONS, SERVICE_NAMES } from '@/constants/services';
import type { RequestInput } from '@/types/request';
import { isMoreDaysAfter } from '@/utils/romanianTime';
import {
  categoryField,
  idField,
  instantField,
  isInstant,
  lineField,
  locationFields,
  nowOf,
  paragraphsField,
  phoneField,
  photoKeysField,
} from '../input/fields';
import { problem } from '../input/problems';
import { isLocalityCentre, namesBuilding } from '../places/address';
import { servicesIn } from '../services/choice';
import { endsTooSoon, startedTooLongAgo } from './window';

function isPinned({ source = 'pin', ...point }: RequestInput): boolean {
  return source === 'pin' && !isLocalityCentre(point);
}

const windowStart = instantField().test(
  'soon enough',
  problem('requests.problems.startsTooLate', { days: WINDOW_LIMITS.maxDaysToStart }),
  (start, context) =>
    !isInstant(start) || !isMoreDaysAfter(new Date(start), WINDOW_LIMITS.maxDaysToStart, nowOf(context)),
);

const windowEnd = instantField().test('late enough', (end, context) => {
  if (Date.parse(end) <= Date.parse((context.parent as RequestInput).windowStart))
    return context.createError({ message: problem('requests.problems.endsBeforeStart') });
  return (
    !endsTooSoon(new Date(end), nowOf(context)) ||
    context.createError({ message: problem('requests.problems.endsTooSoon') })
  );
});

/** All that can be checked before the stored request, if there is one, is known. */
export const requestSchema = object({
  ...locationFields(),
  source: string().oneOf(['device', 'pin', 'centre'] as const),
  id: idField().uuid(),
  category: categoryField(),
  service: string()
    .oneOf(SERVICE_NAMES)
    .nullable()
    .default(null)
    .test(
      'in its category',
      (service, { parent }) => !service || servicesIn([(parent as RequestInput).category]).includes(service),
    ),
  answers: object(mapValues(QUESTIONS, (answers) => string().oneOf<string>(answers))),
  title: lineField(TEXT_LENGTH.requestTitle),
  description: paragraphsField(TEXT_LENGTH.requestDescription),
  photoKeys: photoKeysField(),
  address: lineField(TEXT_LENGTH.address).test(
    'findable',
    problem('requests.problems.addressOrPin'),
    (address, { parent }) => namesBuilding(address) || isPinned(parent as RequestInput),
  ),
  windowStart,
  windowEnd,
  targetInstallerId: idField().nullable().default(null),
  onlyTarget: boolean().test(
    'names someone',
    problem('homes.problems.noTarget'),
    (only, { parent }) => !only || Boolean((parent as RequestInput).targetInstallerId),
  ),
  agreed: string().oneOf(AGREEMENTS).nullable(),
  homeId: idField().nullable().optional(),
  applianceId: idField().nullable().optional(),
  check: string().oneOf(CHECK_NAMES).nullable(),
  opener: object({ name: lineField(TEXT_LENGTH.name), phone: phoneField() })
    .nullable()
    .optional()
    .default(undefined),
  urgent: boolean(),
  replacesId: idField().nullable().default(null),
});

/** A window lasts at most 60 days. It began at most a day ago, unless an edit leaves its start as it was. */
export function windowSchemaKeeping(
  storedStart: Date | null,
): ObjectSchema<Pick<RequestInput, 'windowStart' | 'windowEnd'>> {
  const days = WINDOW_LIMITS.maxDaysLong;
  return object({
    windowEnd: windowEnd.test(
      'short enough',
      problem('requests.problems.tooLong', { days }),
      (end, { parent }) => {
        const { windowStart: start } = parent as RequestInput;
        return !isInstant(start) || !isInstant(end) || !isMoreDaysAfter(new Date(end), days, new Date(start));
      },
    ),
    windowStart: windowStart.test(
      'recent enough',
      problem('requests.problems.startedTooLongAgo', { hours: WINDOW_LIMITS.maxHoursSinceStart }),
      (start, context) =>
        Date.parse(start) === storedStart?.getTime() || !startedTooLongAgo(new Date(start), nowOf(context)),
    ),
  });
}

export type CheckedRequest = InferType<typeof requestSchema>;

export const requestIdSchema = object({ requestId: idField() });
