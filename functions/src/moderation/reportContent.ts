import { mediaKeeper } from '@gateway/media-keeper';
import { versionOf } from '@/domain/moderation/content';
import { caseIdOf, keptUntil, reportSchema } from '@/domain/moderation/schema';
import type { Report } from '@/types/moderation';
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

async function addToCase(work: Work, report: Report, partyIds: string[]): Promise<void> {
  const { caseId: id, target, content, reason } = report;
  const open = await work.read(table('cases').doc(id));
  work.set(table('cases').doc(id), {
    ...(open ?? { id, target, content, openedAt: work.now, expireAt: keptUntil(work.now) }),
    partyIds,
    reasons: [...new Set([...(open?.reasons ?? []), reason])],
    reportCount: (open?.reportCount ?? 0) + 1,
  });
}

export const reportContent = transactionCall(
  { name: 'reportContent', schema: reportSchema, who: 'member', perHour: 60 },
  async (work, reporter, { target, reason, details }) => {
    const subject = await readSubject(work, target);
    if (!subject) throw refusal('not-found', 'not_found');
    const { authorId, content } = subject;
    // One report from each person for each version of the content.
    const id = idOf('report', reporter.id, caseIdOf(target), versionOf(content));
    if (await work.read(table('reports').doc(id))) return;
    if (authorId === reporter.id) throw refusal('failed-precondition', 'report_own');
    if (!(await subject.isVisibleTo(reporter))) throw refusal('not-found', 'not_found');

    const report: Report = {
      id,
      caseId: caseIdOf(target),
      target,
      reporterId: reporter.id,
      authorId,
      reason,
      details,
      content,
      createdAt: work.now,
    };
    work.set(table('reports').doc(id), report);
    await Promise.all([
      addToCase(work, report, partiesTo(subject)),
      changeKeptPhotos(work, report, [], content.photoKeys),
    ]);
  },
);

export async function eraseReport(work: Work, report: Report): Promise<void> {
  await changeKeptPhotos(work, report, report.content.photoKeys, []);
  work.delete(table('reports').doc(report.id));
}
