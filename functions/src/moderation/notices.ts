import { pick, uniqBy } from 'es-toolkit';
import type { Content, Decision, ModerationNotice, Report } from '@/types/moderation';
import { notify } from '../alerts/notify';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import type { Work } from '../platform/work';
async function sendNotice(work: Work, id: string, notice: ModerationNotice): Promise<void> {
  work.set(table('notices').doc(id), notice);
  await notify(work, { userId: notice.userId, kind: 'moderation_notice', targetId: id });
}

export async function tellAuthor(
  work: Work,
  decision: Decision,
  content: Content | undefined,
): Promise<void> {
  const { id, action, author, target } = decision;
  if (!author || action === 'dismiss') return;
  await sendNotice(work, id, {
    ...pick(decision, ['action', 'reason', 'staysHidden', 'createdAt', 'expireAt']),
    userId: author.id,
    kind: target.kind,
    excerpt: content ? content.title || content.text : '',
  });
}

export async function tellReporters(work: Work, decision: Decision, reports: Report[]): Promise<void> {
  const tell = async ({ reporterId, reason, createdAt }: Report): Promise<void> => {
    // A report loses its reporter only a moment after the account has gone.
    if (!reporterId || !(await work.read(table('users').doc(reporterId)))) return;
    await sendNotice(work, idOf('outcome', decision.id, reporterId), {
      ...pick(decision, ['action', 'createdAt', 'expireAt']),
      userId: reporterId,
      kind: decision.target.kind,
      reason: '',
      excerpt: '',
      report: { reason, createdAt },
    });
  };
  await Promise.all(uniqBy(reports, ({ reporterId }) => reporterId).map(tell));
}
