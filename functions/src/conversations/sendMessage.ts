import { mediaKeeper } from '@gateway/media-keeper';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { ALERT_AGAIN_MINUTES, MAX_MASKED_MESSAGES } from '@/constants/conversations';
import { installerName } from '@/domain/accounts/names';
import { obstacleToWriting } from '@/domain/conversations/access';
import { conversationIdOf } from '@/domain/conversations/ids';
import { messageSchema } from '@/domain/conversations/schema';
import { maskContacts } from '@/domain/input/masking';
import { otherSide } from '@/domain/lifecycle/changes';
import { isShared, type Job } from '@/domain/lifecycle/state';
import { obstacleToApplying } from '@/domain/lifecycle/view';
import type { Conversation, ConversationKey, MessageInput, Side } from '@/types/conversation';
import type { Role, User } from '@/types/user';
import { alertRef, notify } from '../alerts/notify';
import { findInstallerJob, readApplicant } from '../lifecycle/readJob';
import { transactionCall } from '../platform/calls';
import { messagesOf, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';

const SILENT: Side = { sent: 0, unread: 0, readUntil: null, alertId: null };

/** The job and its conversation, which is new if nobody has written yet. A stranger is answered as if there were no job. */
async function readOwn(
  work: Work,
  caller: User,
  key: ConversationKey,
): Promise<{ job: Job; conversation: Conversation }> {
  const { requestId, installerId } = key;
  const id = conversationIdOf(key);
  const [job, stored] = await Promise.all([
    findInstallerJob(work, installerId, requestId),
    work.read(table('conversations').doc(id)),
  ]);
  const householdId = job?.request.householdId;
  if (!job || !householdId || { householdId, installerId }[`${caller.role}Id`] !== caller.id)
    throw refusal('not-found', 'not_found');
  const begun = { id, requestId, installerId, householdId, seriesId: job.request.seriesId };
  return {
    job,
    conversation: stored ?? { ...begun, household: SILENT, installer: SILENT, lastMessageAt: new Date(0) },
  };
}

async function refuseUnlessOpen(work: Work, side: Role, job: Job, conversation: Conversation): Promise<void> {
  const [applicant, reader] = await Promise.all([
    readApplicant(work, conversation.installerId, job),
    work.read(table('users').doc(conversation[`${otherSide(side)}Id`])),
  ]);
  // A block or a suspension reads like any other ending.
  const isParted = applicant.isBlocked || applicant.profile?.hidden || !reader || reader.suspension;
  const isFirstQuestion = !job.application && conversation.installer.sent === 0;
  const obstacle = isParted
    ? 'conversation_closed'
    : (obstacleToWriting(side, job, conversation, work.now) ??
      (isFirstQuestion && obstacleToApplying(job.request, applicant, work.now)));
  if (obstacle) throw refusal('failed-precondition', obstacle);
}

/** A household's words as the installer may read them now. Both wordings are kept, for when that changes. */
async function wordsToShow(
  work: Work,
  { application }: Job,
  conversationId: string,
  { id, text }: MessageInput,
): Promise<string> {
  const masked = maskContacts(text);
  if (masked === text) return text;
  const ref = table('maskedMessages').doc(conversationId);
  const { texts = {} } = (await work.read(ref)) ?? {};
  if (Object.keys(texts).length >= MAX_MASKED_MESSAGES) return masked;
  const shownUntil = (isShared(application, work.now) && application?.visit?.sharedUntil) || null;
  work.set(ref, { texts: { ...texts, [id]: { masked, original: text } }, shownUntil });
  return shownUntil ? text : masked;
}

/** One inbox row stands for all that is unread. Once it is read or old, the next message replaces it. */
async function alertReader(
  work: Work,
  side: Role,
  { request }: Job,
  conversation: Conversation,
): Promise<string> {
  const {
    id: targetId,
    installerId,
    [side]: { alertId },
  } = conversation;
  const [earlier, profile] = await Promise.all([
    alertId ? work.read(table('notifications').doc(alertId)) : undefined,
    side === 'household' ? work.read(table('installers').doc(installerId)) : undefined,
  ]);
  if (earlier && !earlier.read && differenceInMinutes(work.now, earlier.createdAt) < ALERT_AGAIN_MINUTES)
    return earlier.id;
  if (earlier) work.delete(table('notifications').doc(earlier.id));
  const news = { userId: conversation[`${side}Id`], kind: 'new_message', targetId } as const;
  const installers = profile && [{ id: installerId, name: installerName(profile), phone: null }];
  await notify(work, { ...news, request, installers });
  return alertRef(news, work.now).id;
}

export const sendMessage = transactionCall(
  { name: 'sendMessage', who: 'member', perHour: 120, schema: messageSchema },
  async (work, caller, input) => {
    const { id, photoKeys } = input;
    const [by, to] = [caller.role, otherSide(caller.role)];
    const { job, conversation } = await readOwn(work, caller, input);
    const [conversationRef, messageRef] = [
      table('conversations').doc(conversation.id),
      messagesOf(conversation.id).doc(id),
    ];
    // A retry succeeds even if the conversation has closed since.
    if (await work.read(messageRef)) return;
    await refuseUnlessOpen(work, by, job, conversation);

    const [text, alertId] = await Promise.all([
      by === 'household' ? wordsToShow(work, job, conversation.id, input) : input.text,
      alertReader(work, to, job, conversation),
      mediaKeeper.changePhotos(work, {
        ownerId: caller.id,
        usedBy: messageRef.path,
        before: [],
        after: photoKeys,
      }),
    ]);
    // No two share a moment, so that their order, and how far one has read, are never in doubt.
    const createdAt = max([work.now, addMilliseconds(conversation.lastMessageAt, 1)]);
    work.set(messageRef, { id, by, text, photoKeys, createdAt });
    work.set(conversationRef, {
      ...conversation,
      lastMessageAt: createdAt,
      [by]: { ...conversation[by], sent: conversation[by].sent + 1 },
      [to]: { ...conversation[to], unread: conversation[to].unread + 1, alertId },
    });
  },
);
