import { addMonths } from 'date-fns/addMonths';
import { number, object, string } from 'yup';
import {
  CONTENT_KINDS,
  DECISION_REASON_LENGTH,
  MODERATION_ACTIONS,
  MODERATION_MONTHS,
  REPORT_DETAILS_LENGTH,
  REPORT_GROUNDS,
  TARGET_KINDS,
} from '@/constants/moderation';
import type { Case, ModerationTarget } from '@/types/moderation';
import { joinedIdField } from '../conversations/schema';
import { idField, paragraphsField } from '../input/fields';
import { problem } from '../input/problems';

export const reportSchema = object({
  target: object({ kind: string().required().oneOf(CONTENT_KINDS), id: joinedIdField() }),
  reason: string().required(problem('moderation.report.chooseReason')).oneOf(REPORT_GROUNDS),
  details: paragraphsField(REPORT_DETAILS_LENGTH).test(
    'explained',
    problem('moderation.report.explain'),
    (details, { parent }) => details !== '' || (parent as { reason: unknown }).reason !== 'other',
  ),
});

export const targetSchema = object({
  target: object({
    kind: string().required().oneOf(TARGET_KINDS),
    id: joinedIdField(),
  }),
});

export const decisionSchema = targetSchema.shape({
  id: idField(),
  action: string().required(problem('moderation.decision.chooseAction')).oneOf(MODERATION_ACTIONS),
  reason: paragraphsField(DECISION_REASON_LENGTH),
  reportsSeen: number().integer(),
  versionSeen: string(),
});

export function caseIdOf({ kind, id }: ModerationTarget): string {
  return `${kind}_${id}`;
}

export function keptUntil(now: Date): Date {
  return addMonths(now, MODERATION_MONTHS);
}

export function newCase(
  facts: Pick<Case, 'target' | 'authorId' | 'partyIds' | 'content' | 'reasons'>,
  now: Date,
): Case {
  return {
    ...facts,
    id: caseIdOf(facts.target),
    isAuthorSuspended: false,
    reportCount: 0,
    openedAt: now,
    expireAt: keptUntil(now),
  };
}
