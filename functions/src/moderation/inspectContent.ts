import { compact, isEqual, pick, sortBy } from 'es-toolkit';
import { MODERATION_ACTIONS } from '@/constants/moderation';
import { idField } from '@/domain/input/fields';
import { targetSchema } from '@/domain/moderation/schema';
import type {
  AuthorRecord,
  Decision,
  Inspection,
  ModerationTarget,
  PastDecision,
  Report,
  ReviewPattern,
  ShownReport,
} from '@/types/moderation';
import type { User } from '@/types/user';
import { readKeptRecord, reviewsBy } from '../lifecycle/dealings';
import { longCall } from '../platform/calls';
import { table } from '../platform/collections';
import { Work } from '../platform/work';
import { readCaseFile, refuseIfInvolved } from './caseFile';
import type { Subject } from './subjects/subject';

function shown(reports: Report[]): ShownReport[] {
  return reports.map((report) => pick(report, ['id', 'reason', 'details', 'content']));
}

function newestFirst(decisions: Decision[]): PastDecision[] {
  return sortBy(decisions, ['createdAt'])
    .reverse()
    .map(({ id, action, reason, staysHidden = false, target, moderator, createdAt }) => ({
      id,
      action,
      reason,
      staysHidden,
      kind: target.kind,
      by: moderator?.name ?? null,
      at: createdAt.toISOString(),
    }));
}

async function recordOf(work: Work, author: User, target: ModerationTarget): Promise<AuthorRecord> {
  const [decisions, reports] = await Promise.all([
    work.list(table('decisions').where('author.id', '==', author.id)),
    table('reports').where('authorId', '==', author.id).count().get(),
  ]);
  return {
    role: author.role,
    joinedAt: author.createdAt.toISOString(),
    isSuspended: author.suspension !== null,
    reportCount: reports.data().count,
    decisions: newestFirst(decisions.filter((decision) => !isEqual(decision.target, target))),
  };
}

async function patternOf(work: Work, { authorId, counterpartId }: Subject): Promise<ReviewPattern | null> {
  if (!authorId || !counterpartId) return null;
  const [own, kept] = await Promise.all([
    reviewsBy(work, authorId, counterpartId),
    readKeptRecord(work, authorId),
  ]);
  const ofEarlierAccounts = kept?.reviews[counterpartId] ?? 0;
  const reviews = sortBy(own, ['createdAt']).map(({ id, stars, hidden, createdAt }) => ({
    id,
    stars,
    hidden,
    at: createdAt.toISOString(),
  }));
  return reviews.length + ofEarlierAccounts > 1 ? { reviews, ofEarlierAccounts } : null;
}

async function evidenceOf(
  work: Work,
  moderator: User,
  decisionId: string,
  subject: Subject | null,
): Promise<Inspection['evidence']> {
  const evidence = await work.read(table('evidence').doc(decisionId));
  if (!evidence) return null;
  const { content, partyIds, reportIds } = evidence;
  const reports = compact(await Promise.all(reportIds.map((id) => work.read(table('reports').doc(id)))));
  refuseIfInvolved(moderator, partyIds, reports);
  // A photo is stored only while the content or a report of it shows it.
  const stored = [subject, ...reports].flatMap((holder) => holder?.content.photoKeys ?? []);
  return {
    content: content && { ...content, photoKeys: content.photoKeys.filter((key) => stored.includes(key)) },
    reports: shown(reports),
  };
}

export const inspectContent = longCall(
  {
    name: 'inspectContent',
    schema: targetSchema.shape({ decisionId: idField().optional() }),
    who: 'moderator',
    perHour: 1200,
  },
  (moderator, { target, decisionId }) =>
    Work.look(async (work) => {
      const { subject, author, openCase, reports, decisions, measures, version } = await readCaseFile(
        work,
        moderator,
        target,
      );
      return {
        content: subject?.content ?? null,
        state: subject?.state ?? null,
        reports: shown(reports),
        reportCount: openCase?.reportCount ?? 0,
        decisions: newestFirst(decisions),
        author: author ? await recordOf(work, author, target) : null,
        pattern: subject && target.kind === 'review' ? await patternOf(work, subject) : null,
        evidence: decisionId ? await evidenceOf(work, moderator, decisionId, subject) : null,
        actions: MODERATION_ACTIONS.filter((action) => action in measures),
        version,
      };
    }),
);
