import { mediaKeeper } from '@gateway/media-keeper';
import { subHours } from 'date-fns/subHours';
import { Filter } from 'firebase-admin/firestore';
import { REQUEST_QUOTA } from '@/constants/requests';
import { shortName } from '@/domain/accounts/names';
import { originalWords } from '@/domain/input/originalWords';
import { isOpen } from '@/domain/lifecycle/state';
import { requestSchema, windowSchemaKeeping } from '@/domain/requests/schema';
import { directoryReader } from '../directory/reader';
import { findHouseholdJob, ownJob } from '../lifecycle/readJob';
import { openJob } from '../lifecycle/openJob';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { cleanInput } from '../platform/input';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { alertAudience, audienceOf, refuseIfForNobody } from './audience';
import { privateContent, publicContent, settle } from './content';
import { loadPostAgain } from './loadPostAgain';
import { earlierInstallers, NOBODY_EARLIER, withoutFailedTarget } from './series';
import { warmUp } from './warmUp';

/** Counted inside the transaction, so that requests posted at the same moment cannot pass together. */
async function quotaRefusal(work: Work, householdId: string): Promise<Error | null> {
  const dayAgo = subHours(work.now, 24);
  const counted = await work.list(
    table('requests')
      .where('householdId', '==', householdId)
      .where(Filter.or(Filter.where('status', '==', 'open'), Filter.where('createdAt', '>', dayAgo)))
      .orderBy('createdAt', 'desc'),
  );
  if (counted.filter(({ createdAt }) => createdAt > dayAgo).length >= REQUEST_QUOTA.perDay)
    return refusal('resource-exhausted', 'too_many_requests_today', { max: REQUEST_QUOTA.perDay });
  if (counted.filter((request) => isOpen(request, work.now)).length >= REQUEST_QUOTA.open)
    return refusal('resource-exhausted', 'too_many_open_requests', { max: REQUEST_QUOTA.open });
  return null;
}

export const postRequest = transactionCall(
  {
    name: 'postRequest',
    who: 'household',
    perHour: 60,
    schema: requestSchema,
    warmUp,
    readAhead: (work, { id }) => [work.read(table('requests').doc(id)), directoryReader.tree(false)],
  },
  async (work, caller, typed) => {
    const { id, photoKeys, replacesId } = typed;
    const householdId = caller.id;
    const replaced = replacesId ? await ownJob(work, caller, replacesId) : null;
    const earlier = replaced ? await earlierInstallers(work, replaced.request.seriesId) : NOBODY_EARLIER;
    // An emergency outlasts the installer who let it down, but not its own window.
    const urgent =
      typed.urgent ??
      (replaced && replaced.request.windowEnd > work.now ? replaced.request.urgent : undefined);
    const input = { ...withoutFailedTarget(await settle(work, caller, typed), earlier), urgent };
    const [stored, overQuota, audience] = await Promise.all([
      findHouseholdJob(work, householdId, id),
      quotaRefusal(work, householdId),
      audienceOf(work, input, earlier),
    ]);
    // The reply to an earlier try was lost, and the form may have been changed since.
    if (stored) return loadPostAgain().reviseRequest(work, caller, stored, input, 'request_already_posted');
    const alreadyPostedId = replaced?.request.replacedById;
    if (alreadyPostedId)
      return {
        notified: (await ownJob(work, caller, alreadyPostedId)).request.notifiedCount,
        alreadyPostedId,
      };
    cleanInput(windowSchemaKeeping(null), input, work.now);
    if (overQuota) throw overQuota;
    refuseIfForNobody(input, audience);

    const usedBy = table('requests').doc(id).path;
    await mediaKeeper.changePhotos(work, { ownerId: householdId, usedBy, before: [], after: photoKeys });
    if (replaced) await loadPostAgain().markReplaced(work, replaced, id);
    const content = { ...publicContent(input), id };
    await alertAudience(work, content, audience);
    const notes = replaced?.request.notes;
    const originalNotes = notes && (await work.read(contactRef(replaced.request.id)))?.originalNotes;
    openJob(
      work,
      {
        ...content,
        seriesId: replaced?.request.seriesId ?? id,
        householdId,
        householdName: shortName(caller.displayName),
        notifiedCount: audience.size,
        ...(notes && { notes }),
      },
      {
        ...privateContent(input),
        original: originalWords(input, caller.displayName),
        ...(originalNotes && { originalNotes }),
        ...input.atTheDoor,
        householdId,
      },
    );
    return { notified: audience.size };
  },
);
