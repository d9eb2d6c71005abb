import { PAGE_SIZE } from '@/constants/limits';
import { MODERATION_ACTIONS } from '@/constants/moderation';
import { caseIdOf, decisionSchema, keptUntil, targetSchema } from '@/domain/moderation/schema';
import type { Case, Content, Decision, ModerationTarget } from '@/types/moderation';
import type { User } from '@/types/user';
import { notify } from '../alerts/notify';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { accountName, publicName } from './publicName';
import { lift, suspend } from './standing';
import { readSubject } from './subjects';
import { partiesTo, type Measures } from './subjects/subject';

type CaseFile = { content: Content | null; author?: User; openCase?: Case; measures: Measures };

function accountMeasures(work: Work, author: User): Measures {
  return author.suspension
    ? { lift: () => lift(work, author) }
    : { suspend: (reason) => suspend(work, author, reason) };
}

/** All that bears on a decision. A moderator whom it concerns may neither read nor decide it. */
async function readCaseFile(work: Work, moderator: User, target: ModerationTarget): Promise<CaseFile> {
  const [subject, openCase] = await Promise.all([
    readSubject(work, target),
    work.read(table('cases').doc(caseIdOf(target))),
  ]);
  const partyIds = subject ? partiesTo(subject) : openCase?.partyIds;
  if (partyIds?.includes(moderator.id)) throw refusal('permission-denied', 'own_matter');

  const author = subject?.authorId ? await work.read(table('users').doc(subject.authorId)) : undefined;
  const measures = {
    ...subject?.measures,
    ...(author && accountMeasures(work, author)),
    // It only closes the case, as every decision on the content does.
    ...(openCase && { dismiss: () => undefined }),
  };
  return { content: subject?.content ?? null, author, openCase, measures };
}

async function tellAuthor(work: Work, decision: Decision, content: Content | null): Promise<void> {
  const { id, action, author, target, reason, createdAt, expireAt } = decision;
  if (!author || action === 'dismiss') return;
  const excerpt = content ? content.title || content.text : '';
  work.set(table('notices').doc(id), {
    userId: author.id,
    action,
    kind: target.kind,
    reason,
    excerpt,
    createdAt,
    expireAt,
  });
  await notify(work, { userId: author.id, kind: 'moderation_notice', targetId: id });
}

export const inspectContent = transactionCall(
  { name: 'inspectContent', schema: targetSchema, who: 'moderator', perHour: 1200 },
  async (work, moderator, { target }) => {
    const { content, openCase, measures } = await readCaseFile(work, moderator, target);
    const undecided = openCase
      ? await work.list(
          table('reports')
            .where('caseId', '==', openCase.id)
            .where('createdAt', '>=', openCase.openedAt)
            .orderBy('createdAt', 'desc')
            .limit(PAGE_SIZE),
        )
      : [];
    return {
      content,
      reports: undecided.map((report) => ({
        id: report.id,
        reason: report.reason,
        details: report.details,
        content: report.content,
      })),
      reportCount: openCase?.reportCount ?? 0,
      actions: MODERATION_ACTIONS.filter((action) => action in measures),
    };
  },
);

export const moderate = transactionCall(
  { name: 'moderate', schema: decisionSchema, who: 'moderator', perHour: 600 },
  async (work, moderator, { reportsSeen = Infinity, ...input }) => {
    const earlier = await work.read(table('decisions').doc(input.id));
    if (earlier?.action === input.action) return;
    if (earlier) throw refusal('failed-precondition', 'already_decided');
    const { content, author, openCase, measures } = await readCaseFile(work, moderator, input.target);
    const measure = measures[input.action];
    if (!measure)
      throw content ? refusal('failed-precondition', 'already_decided') : refusal('not-found', 'not_found');
    if (input.action === 'dismiss' && openCase && openCase.reportCount > reportsSeen)
      throw refusal('failed-precondition', 'reports_unread');
    await measure(input.reason);

    // Suspending an author says nothing of what they wrote, so its reports go on waiting.
    const isOnAccount = author !== undefined && (input.action === 'suspend' || input.action === 'lift');
    if (openCase && !isOnAccount) work.delete(table('cases').doc(openCase.id));
    const decision: Decision = {
      ...input,
      target: isOnAccount ? { kind: 'account', id: author.id } : input.target,
      moderator: { id: moderator.id, name: accountName(moderator) },
      author: author ? { id: author.id, name: await publicName(work, author) } : null,
      createdAt: work.now,
      expireAt: keptUntil(work.now),
    };
    work.set(table('decisions').doc(decision.id), decision);
    await tellAuthor(work, decision, isOnAccount ? null : content);
  },
);
