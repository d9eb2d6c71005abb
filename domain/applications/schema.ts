import { boolean, object, string } from 'yup';
import { TEXT_LENGTH } from '@/constants/limits';
import type { Terms } from '@/types/application';
import type { TimeWindow } from '@/types/request';
import { idField, nowOf, paragraphsField } from '../input/fields';
import { problem } from '../input/problems';
import { estimateField } from './estimates';

/** What can be checked before the request is known. */
export const applicationSchema = object({
  requestId: idField(),
  message: paragraphsField(TEXT_LENGTH.applicationMessage),
  proposedAt: string().required(problem('validation.required')).datetime({ allowOffset: true }),
  estimate: estimateField(),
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

export const applicationIdSchema = object({ applicationId: idField() });

/** What a household agrees to, as text that differs whenever the installer has changed it. */
export function termsOf({ proposedAt, estimate, message }: Terms): string {
  const price = estimate?.kind === 'amount' ? [estimate.minLei, estimate.maxLei] : estimate?.kind;
  return JSON.stringify([proposedAt, price, message]);
}
