import { addMonths } from 'date-fns/addMonths';
import { number, object, string } from 'yup';
import {
  CONTENT_KINDS,
  DECISION_REASON_LENGTH,
  MODERATION_ACTIONS,
  MODERATION_MONTHS,
  REPORT_DETAILS_LENGTH,
  REPORT_GROUNDS,
} from '@/constants/moderation';
import type { ModerationTarget } from '@/types/moderation';
import { idField, paragraphsField } from '../input/fields';
import { problem } from '../input/problems';

export const reportSchema = object({
  target: object({ kind: string().required().oneOf(CONTENT_KINDS), id: idField() }),
  reason: string().required(problem('moderation.report.chooseReason')).oneOf(REPORT_GROUNDS),
  details: paragraphsField(REPORT_DETAILS_LENGTH).test(
    'explained',
    problem('moderation.report.explain'),
    (details, { parent }) => details !== '' || (parent as { reason: unknown }).reason !== 'other',
  ),
});

export const targetSchema = object({
  target: object({
    kind: string()
      .required()
      .oneOf([...CONTENT_KINDS, 'account'] as const),
    id: idField(),
  }),
});

export const decisionSchema = targetSchema.shape({
  id: idField(),
  action: string().required(problem('moderation.decision.chooseAction')).oneOf(MODERATION_ACTIONS),
  reason: paragraphsField(DECISION_REASON_LENGTH),
  reportsSeen: number().integer(),
});

export function caseIdOf({ kind, id }: ModerationTarget): string {
  return `${kind}_${id}`;
}

export function keptUntil(now: Date): Date {
  return addMonths(now, MODERATION_MONTHS);
}
