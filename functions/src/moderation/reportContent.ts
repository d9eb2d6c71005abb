import { mediaKeeper } from '@gateway/media-keeper';
import { versionOf } from '@/domain/moderation/content';
import { caseIdOf, newCase, reportSchema } from '@/domain/moderation/schema';
import type { Case, Report } from '@/types/moderation';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { readSubject } from './subjects';
import { partiesTo } from './subjects/subject';

/** A report holds on to its photos, so that their author cannot take them back before a moderator looks. */
async function changeKeptPhotos(
  work: Work,
  { id, authorId }: Report,
  before: string[],
  after: string[],
): Promise<void> {
  if (authorId)
    await mediaKeeper.changePhotos(work, {
      ownerId: authorId,
      usedBy: table('reports').doc(id).path,
      before,
      after,
    });
}

async function addToCase(
  work: Work,
  open: Case,
  { reason, authorId }: Report,
  partyIds: string[],
): Promise<void> {
  const author = authorId ? await work.read(table('users').doc(authorId)) : undefined;
  work.set(table('cases').doc(open.id), {
    ...open,
    partyIds,
    isAuthorSuspended: Boolean(author?.suspension),
    reasons: [...new Set([...open.reasons, reason])],
    reportCount: open.reportCount + 1,
  });
}

export const reportContent = transactionCall(
  { name: 'reportContent', schema: reportSchema, who: 'member', perHour: 60 },
  async (work, reporter, { target, reason, details }) => {
    const subject = await readSubject(work, target);
    if (!subject) throw refusal('not-found', 'not_found');
    const { authorId, content } = subject;
    const partyIds = partiesTo(subject);
    const open =
      (await work.read(table('cases').doc(caseIdOf(target)))) ??
      newCase({ target, authorId, partyIds, content, reasons: [] }, work.now);
    // In each case, one report from each person for each version of the content.
    const id = idOf('report', reporter.id, open.id, open.openedAt.toISOString(), versionOf(content));
    if (await work.read(table('reports').doc(id))) return;
    if (authorId === reporter.id) throw refusal('failed-precondition', 'report_own');
    if (!(await subject.isVisibleTo(reporter))) throw refusal('not-found', 'not_found');

    const report: Report = {
      id,
      caseId: open.id,
      target,
      reporterId: reporter.id,
      authorId,
      reason,
      details,
      content,
      // A case finds its reports by their time, and another instance's clock may have opened it.
      createdAt: work.now > open.openedAt ? work.now : open.openedAt,
    };
    work.set(table('reports').doc(id), report);
    await Promise.all([
      addToCase(work, open, report, partyIds),
      changeKeptPhotos(work, report, [], content.photoKeys),
    ]);
  },
);

export async function eraseReport(work: Work, report: Report): Promise<void> {
  await changeKeptPhotos(work, report, report.content.photoKeys, []);
  work.delete(table('reports').doc(report.id));
}
