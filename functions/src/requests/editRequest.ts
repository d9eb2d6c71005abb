import { mediaKeeper } from '@gateway/media-keeper';
import { isEqual, mapValues, pick } from 'es-toolkit';
import { originalWords } from '@/domain/input/originalWords';
import type { Job } from '@/domain/lifecycle/state';
import { obstacleTo } from '@/domain/lifecycle/table';
import { isRedirect } from '@/domain/requests/matching';
import { requestSchema, windowSchemaKeeping, type CheckedRequest } from '@/domain/requests/schema';
import { knownChoice } from '@/domain/services/choice';
import type { RefusalReason } from '@/locales';
import type { RequestContent } from '@/types/request';
import type { User } from '@/types/user';
import { ownJob } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { cleanInput } from '../platform/input';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { alertAudience, alertsOf, audienceOf, refuseIfForNobody } from './audience';
import { privateContent, publicContent, settle } from './content';
import { installersBefore, withoutFailedTarget } from './series';

/** A field that a document lacks counts as null. */
function alreadyHolds(document: object | null, fields: object): boolean {
  return isEqual({ ...mapValues(fields, () => null), ...document }, { ...document, ...fields });
}

/** Makes a stored request say what the input says. If it does already, that succeeds in any status. */
export async function reviseRequest(
  work: Work,
  household: User,
  job: Job,
  typed: CheckedRequest,
  reasonIfTooLate?: RefusalReason,
): Promise<{ notified: number }> {
  const { request: stored } = job;
  const { id } = typed;
  const [earlier, storedContact = null] = await Promise.all([
    installersBefore(work, stored),
    work.read(contactRef(id)),
  ]);
  const settled = await settle(work, household, typed, { request: stored, contact: storedContact });
  const input = { ...withoutFailedTarget(settled, earlier), urgent: typed.urgent ?? stored.urgent };
  const content = publicContent(input);
  const contact = {
    ...privateContent(input),
    ...input.atTheDoor,
    original: originalWords(input, household.displayName),
  };
  const changesOnly = (fields: Partial<RequestContent>): boolean =>
    alreadyHolds({ ...stored, ...knownChoice(stored), ...fields }, content) &&
    alreadyHolds(storedContact, contact);
  if (changesOnly({})) return { notified: stored.notifiedCount };

  // The home or its appliance may have changed by itself meanwhile.
  const widens =
    stored.onlyTarget &&
    changesOnly({ onlyTarget: false, agreed: null, ...pick(content, ['homeId', 'appliance']) });
  const type = widens && stored.applicationCount > 0 ? 'widen' : 'edit';
  const obstacle = obstacleTo(type, job, 'household', work.now);
  if (obstacle) throw refusal('failed-precondition', reasonIfTooLate ?? obstacle);
  cleanInput(windowSchemaKeeping(stored.windowStart), input, work.now);

  const photos = { ownerId: household.id, usedBy: table('requests').doc(id).path };
  const [held] = await Promise.all([
    alertsOf(work, id),
    mediaKeeper.changePhotos(work, { ...photos, before: stored.photoKeys, after: input.photoKeys }),
  ]);
  const keeping = isRedirect(stored, content) ? [] : held.map(({ userId }) => userId);
  const audience = await audienceOf(work, input, earlier, keeping);
  refuseIfForNobody(input, audience);
  await sendEvent(work, job, { type, by: 'household', content, notifiedCount: audience.size });
  await alertAudience(work, { ...content, id }, audience, held);
  work.update(contactRef(id), contact);
  return { notified: audience.size };
}

export const editRequest = transactionCall(
  { name: 'editRequest', who: 'household', perHour: 30, schema: requestSchema },
  async (work, caller, input) => reviseRequest(work, caller, await ownJob(work, caller, input.id), input),
);
