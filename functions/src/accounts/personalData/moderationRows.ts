import { omit } from 'es-toolkit';
import type { Case } from '@/types/moderation';
import { readSubject } from '../../moderation/subjects';
import { partiesTo } from '../../moderation/subjects/subject';
import type { Collections } from '../../platform/collections';
import type { PersonalData } from './row';

// What was reported outlives its author. What reached a moderator in any other way does not.

export const CASE_DATA: PersonalData<Case> = {
  links: [
    {
      field: 'partyIds',
      among: true,
      erased: async (work, { reportCount, target }, ref) => {
        if (reportCount > 0) return;
        const subject = await readSubject(work, target);
        if (subject)
          work.update(ref, {
            content: subject.content,
            authorId: subject.authorId,
            partyIds: partiesTo(subject),
          });
        else work.delete(ref);
      },
    },
  ],
  kept: 'until expireAt',
};

export const EVIDENCE_DATA: PersonalData<Collections['evidence']> = {
  links: [
    {
      field: 'partyIds',
      among: true,
      erased: (work, { authorId, partyIds, content }, ref, { userId, role }) =>
        work.update(ref, {
          partyIds: partyIds.filter((id) => id !== userId),
          authorId: authorId === userId ? null : authorId,
          // An installer's reply or message may name the household.
          content:
            authorId === userId || role === 'household' ? null : content && omit(content, ['installerName']),
        }),
    },
  ],
  kept: 'until expireAt',
};
