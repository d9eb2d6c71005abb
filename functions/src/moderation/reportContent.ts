import { mediaKeeper } from '@gateway/media-keeper';
import { subMonths } from 'date-fns/subMonths';
import { MODERATION_MONTHS } from '@/constants/moderation';
import { caseIdOf, keptUntil, reportSchema } from '@/domain/moderation/schema';
import { versionOf } from '@/domain/moderation/content';
import type { Report } from '@/types/moderation';
import { transactionCall } from '../platform/calls';
import { forEachFound } from '../platform/forEachFound';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';
import { cases, reports } from './records';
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
    await mediaKeeper.changePhotos(work, { ownerId: authorId, usedBy: reports.doc(id).path, before, after });
}

async function addToCase(work: Work, report: Report, partyIds: string[]): Promise<void> {
  const { caseId: id, target, content, reason } = report;
  const open = await work.read(cases.doc(id));
  work.set(cases.doc(id), {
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
    if (await work.read(reports.doc(id))) return;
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
    work.set(reports.doc(id), report);
    await Promise.all([
      addToCase(work, report, partiesTo(subject)),
      changeKeptPhotos(work, report, [], content.photoKeys),
    ]);
  },
);

export const eraseOldReports = scheduled('eraseOldReports', 'every day 04:10', (now) =>
  forEachFound(reports.where('createdAt', '<', subMonths(now, MODERATION_MONTHS)), (found) =>
    Work.run(async (work) => {
      const report = found.data();
      await changeKeptPhotos(work, report, report.content.photoKeys, []);
      work.delete(found.ref);
    }),
  ),
);
