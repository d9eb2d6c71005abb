import { isEqual } from 'es-toolkit';
import { ALERT_KINDS } from '@/domain/alerts/kinds';
import type { News } from '@/domain/alerts/pace';
import { isNews } from '@/domain/alerts/timing';
import { otherSide } from '@/domain/lifecycle/changes';
import { isIn, isOpen } from '@/domain/lifecycle/state';
import { takesRequests } from '@/domain/requests/matching';
import type { Alert } from '@/types/alert';
import type { Application } from '@/types/application';
import type { User } from '@/types/user';
import { isBlockedBetween } from '../blocks/lookUp';
import { table } from '../platform/collections';
import { applicationIdOf } from '../platform/ids';
import { keyedHash } from '../platform/keyedHash';
import type { Work } from '../platform/work';

/** Neither a block nor a pause changes the state of a job that an installer has only been told of. */
async function isShutOut(work: Work, installerId: string, householdId: string, now: Date): Promise<boolean> {
  const [profile, isBlocked] = await Promise.all([
    work.read(table('installers').doc(installerId)),
    isBlockedBetween(work, installerId, householdId),
  ]);
  return isBlocked || !profile || !takesRequests(profile, now);
}

async function areParted(work: Work, reader: User, conversationId: string): Promise<boolean> {
  const writerId = (await work.read(table('conversations').doc(conversationId)))?.[
    `${otherSide(reader.role)}Id`
  ];
  const writer = writerId && (await work.read(table('users').doc(writerId)));
  return !writer || writer.suspension !== null || isBlockedBetween(work, reader.id, writer.id);
}

/** The history names the time of each step, so a later step with another time has outdated this news. */
function hasOldTime({ about, createdAt }: Alert, application: Application | null): boolean {
  const { at, proposal, arrivesAt } = application?.visit ?? {};
  const time = about?.time;
  const hasMovedOn = application?.history.some((step) => step.time && step.at > createdAt);
  return Boolean(
    at && time && hasMovedOn && ![at, proposal?.at, arrivesAt].some((one) => isEqual(one, time)),
  );
}

/** Null once an alert is no longer worth sending: one that was held back may outlive what it tells of. */
export async function stillNews(work: Work, user: User, alert: Alert, now: Date): Promise<News | null> {
  const { target, trueWhile, whileOpen, reachesSuspended } = ALERT_KINDS[alert.kind];
  if (!isNews(alert, now) || (user.suspension && !reachesSuspended)) return null;
  if (target === 'conversation' && (await areParted(work, user, alert.targetId))) return null;
  if (!trueWhile && !whileOpen) return { alert, from: null, applicationCount: 0 };

  const isLead = alert.type === 'new_request';
  const applicationId = isLead ? applicationIdOf(alert.targetId, user.id) : alert.applicationId;
  const [request, application = null] = await Promise.all([
    work.read(table('requests').doc(alert.targetId)),
    applicationId ? work.read(table('applications').doc(applicationId)) : null,
  ]);
  if (!request?.householdId || (whileOpen && !isOpen(request, now))) return null;
  if (trueWhile && !isIn({ request, application }, trueWhile, now)) return null;
  if (hasOldTime(alert, application)) return null;
  if (isLead && (await isShutOut(work, user.id, request.householdId, now))) return null;
  const from = isLead ? keyedHash('lead', request.householdId, user.id).slice(0, 12) : null;
  return { alert, from, applicationCount: request.applicationCount };
}
