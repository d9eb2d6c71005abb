import { addYears } from 'date-fns/addYears';
import { object, string } from 'yup';
import { AUTHORISATIONS, SPECIFIC_AUTHORISATIONS } from '@/constants/categories';
import type { Authorisation } from '@/types/category';
import type { InstallerProfile } from '@/types/installer';
import { isCalendarDay, wallClock } from '@/utils/romanianTime';
import { idField, nowOf } from '../input/fields';
import { problem } from '../input/problems';
/** Longer than any of these authorisations is issued for. */
const MAX_VALID_YEARS = 15;

export const documentSchema = object({
  kind: string().required().oneOf(SPECIFIC_AUTHORISATIONS),
  photoKey: idField().required(problem('documents.problems.photo')),
  expiresOn: string()
    .required(problem('profile.problems.dayMissing'))
    .test('valid', (day, context) => {
      const now = nowOf(context);
      if (!isCalendarDay(day))
        return context.createError({ message: problem('profile.problems.dayMissing') });
      if (day < wallClock(now).day)
        return context.createError({ message: problem('profile.problems.dayPassed') });
      return (
        day <= wallClock(addYears(now, MAX_VALID_YEARS)).day ||
        context.createError({ message: problem('documents.problems.tooFar') })
      );
    }),
});

/** In their usual order. Naming either kind of ANRE takes the place of the unspecified one. */
export function declaredAuthorisations(chosen: Authorisation[]): Authorisation[] {
  const hasSaidWhich = chosen.includes('anre_gas') || chosen.includes('anre_electrical');
  const offered: readonly Authorisation[] = hasSaidWhich ? SPECIFIC_AUTHORISATIONS : AUTHORISATIONS;
  return offered.filter((kind) => chosen.includes(kind));
}

/** The last day of the document that a moderator saw. Null if none was, or it has expired. */
export function documentSeenUntil(
  { seenUntil }: Pick<InstallerProfile, 'seenUntil'>,
  kind: Authorisation,
  today: string,
): string | null {
  const lastDay = seenUntil?.[kind];
  return lastDay && lastDay >= today ? lastDay : null;
}
