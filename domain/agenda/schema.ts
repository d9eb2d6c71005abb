import { boolean, lazy, mixed, object, string, type AnyObjectSchema, type Schema } from 'yup';
import { AGENDA_LIMITS, AGENDA_TEXT, ENTRY_KINDS } from '@/constants/agenda';
import { TEXT_LENGTH } from '@/constants/limits';
import type { AgendaChange } from '@/types/agenda';
import { isMoreDaysAfter } from '@/utils/romanianTime';
import { idField, instantField, isInstant, lineField, nowOf, phoneField } from '../input/fields';
import { problem } from '../input/problems';
import { isTooOld } from './changes';

const technicianId = idField().nullable().default(null);

const noPhone = string()
  .transform(() => null)
  .nullable()
  .default(null);

export const entrySchema = object({
  id: idField(),
  kind: string().required().oneOf(ENTRY_KINDS),
  title: lineField({ min: 0, max: AGENDA_TEXT.title }).when('kind', {
    is: 'appointment',
    then: (title) => title.required(problem('validation.required')),
  }),
  start: instantField(),
  end: instantField().test('span', (text, context) => {
    const { start } = context.parent as { start: unknown };
    if (!isInstant(text) || !isInstant(start)) return true;
    const [end, now] = [new Date(text), nowOf(context)];
    const { daysAhead, daysKept } = AGENDA_LIMITS;
    const message =
      (end <= new Date(start) && problem('agenda.problems.endsFirst')) ||
      (isTooOld({ end }, now) && problem('agenda.problems.tooOld', { days: daysKept })) ||
      (isMoreDaysAfter(end, daysAhead, now) && problem('visits.problems.tooFarAhead', { days: daysAhead }));
    return !message || context.createError({ message });
  }),
  address: lineField(TEXT_LENGTH.address),
  phone: lazy((typed: unknown) =>
    !typed || (typeof typed === 'string' && !typed.trim()) ? noPhone : phoneField({ orForeign: true }),
  ),
  technicianId,
});

export const technicianSchema = object({ id: idField(), name: lineField(AGENDA_TEXT.technicianName) });

const INPUTS: Record<AgendaChange['action'], AnyObjectSchema> = {
  save_entry: entrySchema,
  remove_entry: object({ id: idField() }),
  save_technician: technicianSchema,
  remove_technician: object({ id: idField() }),
  assign_visit: object({ requestId: idField(), technicianId, onlyIfFree: boolean() }),
};

const withAction = object({ action: string().required().oneOf(Object.keys(INPUTS)) });

export const agendaChangeSchema: Schema<AgendaChange> = mixed<AgendaChange>()
  .defined()
  .when('.action', ([action]) => {
    const input = Object.entries(INPUTS).find(([name]) => name === action)?.[1];
    return input ? withAction.concat(input) : withAction;
  });
