import { versionOf } from '@/domain/moderation/content';
import { caseIdOf } from '@/domain/moderation/schema';
import type { Case, Decision, ModerationTarget, Report } from '@/types/moderation';
import type { User } from '@/types/user';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lift, suspend } from './standing';
import { readSubject } from './subjects';
import { partiesTo, type Measures, type Subject } from './subjects/subject';

export type CaseFile = {
  subject: Subject | null;
  author: User | undefined;
  partyIds: string[];
  openCase: Case | undefined;
  /** The undecided ones, newest first. */
  reports: Report[];
  decisions: Decision[];
  measures: Measures;
  /** Changes with anything that could change the decision, but for new reports, which are counted. */
  version: string;
};

function accountMeasures(work: Work, author: User): Measures {
  return author.suspension
    ? { lift: () => lift(work, author) }
    : { suspend: (reason) => suspend(work, author, reason) };
}

/** Reporters are not among a case's parties, which every moderator can read. */
export function refuseIfInvolved({ id }: User, partyIds: string[], reports: Report[]): void {
  if (partyIds.includes(id) || reports.some(({ reporterId }) => reporterId === id))
    throw refusal('permission-denied', 'own_matter');
}

function reportsIn(work: Work, { id, openedAt }: Case): Promise<Report[]> {
  return work.list(
    table('reports')
      .where('caseId', '==', id)
      .where('createdAt', '>=', openedAt)
      .orderBy('createdAt', 'desc'),
  );
}

/** All that bears on a decision. A moderator whom it concerns may neither read nor decide it. */
export async function readCaseFile(work: Work, moderator: User, target: ModerationTarget): Promise<CaseFile> {
  const [subject, openCase, withSameId] = await Promise.all([
    readSubject(work, target),
    work.read(table('cases').doc(caseIdOf(target))),
    work.list(table('decisions').where('target.id', '==', target.id)),
  ]);
  // A message is private unless it has been reported.
  if (target.kind === 'message' && !openCase && withSameId.length === 0)
    throw refusal('not-found', 'not_found');
  const partyIds = subject ? partiesTo(subject) : (openCase?.partyIds ?? []);
  const reports = openCase ? await reportsIn(work, openCase) : [];
  refuseIfInvolved(moderator, partyIds, reports);

  const author = subject?.authorId ? await work.read(table('users').doc(subject.authorId)) : undefined;
  const measures = {
    ...subject?.measures,
    ...(author && accountMeasures(work, author)),
    // It only closes the case, as every decision on the content does.
    ...(openCase && subject?.state !== 'waiting' && { dismiss: () => undefined }),
  };
  const decisions = withSameId.filter((decision) => decision.target.kind === target.kind);
  const facts = [
    subject && versionOf(subject.content),
    subject?.state,
    Boolean(author?.suspension),
    decisions.length,
  ];
  return {
    subject,
    author,
    partyIds,
    openCase,
    reports,
    decisions,
    measures,
    version: idOf(...facts.map(String)),
  };
}
