import { addDays } from 'date-fns/addDays';
import {
  DAYS_OPEN_AFTER_COMPLETION,
  MAX_MESSAGES,
  MAX_UNANSWERED_QUESTIONS,
} from '@/constants/conversations';
import type { RefusalReason } from '@/locales';
import type { Conversation } from '@/types/conversation';
import type { Role } from '@/types/user';
import { hasFailed, isIn, VISIT_LIVE, type Job } from '../lifecycle/state';

/** Whether this installer is still in the job. One who has only asked is in it while the request is open. */
export function isInTouch(job: Job, now: Date): boolean {
  const { request, application } = job;
  if (isIn(job, ['open', 'applied', ...VISIT_LIVE], now)) return true;
  if (!application || !request.closedAt || hasFailed(application)) return false;
  return isIn(job, ['completed'], now) && now < addDays(request.closedAt, DAYS_OPEN_AFTER_COMPLETION);
}

/** What keeps one side from writing. The server also knows of blocks and the installer's standing. */
export function obstacleToWriting(
  side: Role,
  job: Job,
  conversation: Pick<Conversation, Role> | null | undefined,
  now: Date,
): RefusalReason | null {
  if (!isInTouch(job, now)) return 'conversation_closed';
  const [asked, answered] = [conversation?.installer.sent ?? 0, conversation?.household.sent ?? 0];
  if (asked + answered >= MAX_MESSAGES) return 'conversation_full';
  if (job.application) return null;
  // Or a request would let a household write to any installer.
  if (side === 'household') return asked === 0 ? 'conversation_not_begun' : null;
  return answered === 0 && asked >= MAX_UNANSWERED_QUESTIONS ? 'conversation_awaits_answer' : null;
}
