import { boolean, number, object, string } from 'yup';
import { MAX_DAYS_TO_VISIT, TRAVEL_MINUTES, VISIT_ACTIONS } from '@/constants/visits';
import { isMoreDaysAfter } from '@/utils/romanianTime';
import { idField, instantField, isInstant, nowOf } from '../input/fields';
import { problem } from '../input/problems';

const BAD_MINUTES = problem('visits.problems.minutes', { min: TRAVEL_MINUTES.min, max: TRAVEL_MINUTES.max });

const proposedTime = instantField()
  .test('ahead', problem('jobs.apply.timePassed'), (at, context) => !(new Date(at) <= nowOf(context)))
  .test(
    'soon enough',
    problem('visits.problems.tooFarAhead', { days: MAX_DAYS_TO_VISIT }),
    (at, context) => !isInstant(at) || !isMoreDaysAfter(new Date(at), MAX_DAYS_TO_VISIT, nowOf(context)),
  );

export const visitChangeSchema = object({
  requestId: idField(),
  action: string().required().oneOf(VISIT_ACTIONS),
  at: string().when('action', ([action], unused) => {
    if (action === 'propose') return proposedTime;
    if (action === 'confirm') return instantField();
    return action === 'decline' ? instantField().optional() : unused.strip();
  }),
  onlyIfFree: boolean(),
  minutes: number()
    .typeError(BAD_MINUTES)
    .integer(BAD_MINUTES)
    .min(TRAVEL_MINUTES.min, BAD_MINUTES)
    .max(TRAVEL_MINUTES.max, BAD_MINUTES)
    .when('action', { is: 'on_my_way', then: (minutes) => minutes.required(BAD_MINUTES) }),
});
