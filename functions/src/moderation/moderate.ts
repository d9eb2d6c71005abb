import { pick } from 'es-toolkit';
import { decisionSchema, keptUntil } from '@/domain/moderation/schema';
import type { Decision } from '@/types/moderation';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { readCaseFile, type CaseFile } from './caseFile';
import { tellAuthor, tellReporters } from './notices';
import { accountName, publicName } from './publicName';

function keepEvidence(
  work: Work,
  { id, expireAt }: Decision,
  { subject, author, partyIds, reports }: CaseFile,
): void {
  work.set(table('evidence').doc(id), {
    authorId: author?.id ?? null,
    partyIds,
    content: subject?.content ?? null,
    reportIds: reports.map((report) => report.id),
    expireAt,
  });
}

export const moderate = transactionCall(
  { name: 'moderate', schema: decisionSchema, who: 'moderator', perHour: 600 },
  async (work, moderator, { reportsSeen = Infinity, versionSeen, ...input }) => {
    const { id, target, action, reason } = input;
    const earlier = await work.read(table('decisions').doc(id));
    if (earlier?.action === action) return pick(earlier, ['staysHidden']);
    if (earlier) throw refusal('failed-precondition', 'already_decided');

    const file = await readCaseFile(work, moderator, target);
    const { subject, author, openCase } = file;
    if (versionSeen !== undefined && versionSeen !== file.version)
      throw refusal('failed-precondition', 'case_changed');
    const measure = file.measures[action];
    if (!measure)
      throw subject ? refusal('failed-precondition', 'already_decided') : refusal('not-found', 'not_found');
    if (action === 'dismiss' && openCase && openCase.reportCount > reportsSeen)
      throw refusal('failed-precondition', 'reports_unread');
    await measure(reason);

    const isOnAccount = author !== undefined && (action === 'suspend' || action === 'lift');
    const staysHidden = action === 'restore' && target.kind === 'profile' && Boolean(author?.suspension);
    const decision: Decision = {
      ...input,
      ...(staysHidden && { staysHidden }),
      target: isOnAccount ? { kind: 'account', id: author.id } : target,
      moderator: { id: moderator.id, name: accountName(moderator) },
      author: author ? { id: author.id, name: await publicName(work, author) } : null,
      createdAt: work.now,
      expireAt: keptUntil(work.now),
    };
    work.set(table('decisions').doc(id), decision);
    keepEvidence(work, decision, file);
    await tellAuthor(work, decision, isOnAccount ? undefined : subject?.content);
    // Suspending an author says nothing of what they wrote, so its reports go on waiting.
    if (openCase && !isOnAccount) {
      work.delete(table('cases').doc(openCase.id));
      await tellReporters(work, decision, file.reports);
    }
    return pick(decision, ['staysHidden']);
  },
);
