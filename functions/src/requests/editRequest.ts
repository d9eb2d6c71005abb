import { mediaKeeper } from '@gateway/media-keeper';
import { isDeepStrictEqual } from 'node:util';
import { MATCHED_INSTALLERS } from '@/constants/limits';
import { requestSchema, type CheckedRequest } from '@/domain/requests/schema';
import { obstacleToEditing } from '@/domain/lifecycle/state';
import type { RefusalReason } from '@/locales';
import type { ServiceRequest } from '@/types/request';
import type { User } from '@/types/user';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import type { Work } from '../platform/work';
import { alertInstallers, alreadyAlerted, audienceOf } from './audience';
import { privateContent, publicContent } from './content';
import { ownRequest } from './ownRequest';

type Revision = { stored: ServiceRequest; input: CheckedRequest; reasonIfTooLate?: RefusalReason };

/** Past this an edit alerts nobody, or one request moved from town to town would get round the daily quota. */
const ENOUGH_ALERTED = 2 * MATCHED_INSTALLERS;

function alreadyHolds(document: object | undefined, fields: object): boolean {
  return isDeepStrictEqual({ ...document }, { ...document, ...fields });
}

/** Makes a stored request say what the input says. If it does already, that succeeds in any status. */
export async function revise(
  work: Work,
  caller: User,
  { stored, input, reasonIfTooLate }: Revision,
): Promise<{ notified: number }> {
  const ref = table('requests').doc(stored.id);
  const [shown, kept] = [publicContent(input), privateContent(input)];
  if (alreadyHolds(stored, shown) && alreadyHolds(await work.read(contactRef(stored.id)), kept))
    return { notified: stored.notifiedCount };
  const obstacle = obstacleToEditing(stored, work.now);
  if (obstacle) throw refusal('failed-precondition', reasonIfTooLate ?? obstacle);

  const [told] = await Promise.all([
    alreadyAlerted(work, stored.id, 'new_request'),
    mediaKeeper.changePhotos(work, {
      ownerId: caller.id,
      usedBy: ref.path,
      before: stored.photoKeys,
      after: input.photoKeys,
    }),
  ]);
  const audience = stored.notifiedCount < ENOUGH_ALERTED ? await audienceOf(work, caller.id, input) : [];
  const notifiedCount = stored.notifiedCount + alertInstallers(work, input, audience, told);
  work.update(ref, { ...shown, notifiedCount });
  work.update(contactRef(stored.id), kept);
  return { notified: notifiedCount };
}

export const editRequest = transactionCall(
  { name: 'editRequest', who: 'household', perHour: 30, schema: requestSchema },
  async (work, caller, input) =>
    revise(work, caller, { stored: await ownRequest(work, caller, input.id), input }),
);
