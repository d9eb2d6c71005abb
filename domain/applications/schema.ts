import { dropRightWhile, isUndefined } from 'es-toolkit';
import { boolean, number, object, string } from 'yup';
import { TEXT_LENGTH } from '@/constants/limits';
import { WARRANTY_MONTHS } from '@/constants/prices';
import type { Terms } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { idField, instantField, nowOf, paragraphsField } from '../input/fields';
import { problem } from '../input/problems';
import { estimateField, isPriced, leiField } from './estimates';

/** What can be checked before the request is known. */
export const applicationSchema = object({
  requestId: idField(),
  message: paragraphsField(TEXT_LENGTH.applicationMessage),
  proposedAt: string().required(problem('validation.required')).datetime({ allowOffset: true }),
  estimate: estimateField(),
  conditions: object({
    withMaterials: boolean(),
    callOutLei: leiField(),
    warrantyMonths: number().integer().min(1).max(WARRANTY_MONTHS.max),
  }),
  onlyIfFree: boolean(),
});

/** The proposed time lies in the window, both ends included, and is not in the past. */
export function applicationSchemaFor({ windowStart, windowEnd }: TimeWindow): typeof applicationSchema {
  return applicationSchema.test('proposedAt', ({ proposedAt }, context) => {
    const time = new Date(proposedAt);
    const isInWindow = windowStart <= time && time <= windowEnd;
    if (isInWindow && time >= nowOf(context)) return true;
    const message = problem(isInWindow ? 'jobs.apply.timePassed' : 'jobs.apply.outsideWindow');
    return context.createError({ path: 'proposedAt', message });
  });
}

export const answerSchema = object({
  requestId: idField(),
  answer: string()
    .required()
    .oneOf(['decline', 'confirm'] as const),
  at: string().when('answer', { is: 'confirm', then: () => instantField() }),
  onlyIfFree: boolean(),
});

export const applicationIdSchema = object({ applicationId: idField() });

export const paymentSchema = object({
  requestId: idField(),
  lei: leiField()
    .required(problem('validation.required'))
    .notOneOf([0], problem('jobs.estimate.faults.notPositive')),
});

export const greetingSchema = object({ greeting: paragraphsField(TEXT_LENGTH.applicationMessage) });

/** What a household agrees to, as text that differs whenever the installer has changed it. */
export function termsOf({ proposedAt, estimate, message, conditions = {} }: Terms): string {
  const price = estimate?.kind === 'amount' ? [estimate.minLei, estimate.maxLei] : estimate?.kind;
  const finePrint = [
    ...(isPriced(estimate) && estimate.kind !== 'amount' ? [estimate.minLei, estimate.maxLei] : []),
    isPriced(estimate) ? estimate.plusVat : undefined,
    conditions.withMaterials,
    conditions.callOutLei,
    conditions.warrantyMonths,
    isPriced(estimate) ? estimate.bound : undefined,
  ];
  return JSON.stringify([proposedAt, price, message, ...dropRightWhile(finePrint, isUndefined)]);
}
