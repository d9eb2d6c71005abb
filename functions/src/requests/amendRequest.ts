import { mediaKeeper } from '@gateway/media-keeper';
import { isEqual, pick } from 'es-toolkit';
import { maskContacts } from '@/domain/input/masking';
import { isPending } from '@/domain/lifecycle/state';
import { approximatePoint } from '@/domain/places/distance';
import { additionSchema, addressCorrectionSchema } from '@/domain/requests/amendments';
import { notify } from '../alerts/notify';
import { ownJob } from '../lifecycle/readJob';
import { sendEvent } from '../lifecycle/sendEvent';
import { transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';
import { privateContent } from './content';

export const addToRequest = transactionCall(
  { name: 'addToRequest', who: 'household', perHour: 30, schema: additionSchema },
  async (work, caller, { requestId, id: formId, note, photoKeys }) => {
    // A note that was changed after a lost reply is not a retry. Photos that follow a posting keep the request's id.
    const id = formId === requestId ? formId : idOf('note', formId, note, ...photoKeys);
    const job = await ownJob(work, caller, requestId);
    const { request } = job;
    const text = maskContacts(note);
    if (!(await sendEvent(work, job, { type: 'amend', by: 'household', id, text, photoKeys }))) return;

    const [contact, applications] = await Promise.all([
      work.read(contactRef(requestId)),
      work.list(table('applications').where('requestId', '==', requestId)),
      mediaKeeper.changePhotos(work, {
        ownerId: caller.id,
        usedBy: table('requests').doc(requestId).path,
        before: [],
        after: photoKeys,
      }),
    ]);
    if (text !== note)
      work.update(contactRef(requestId), { originalNotes: [...(contact?.originalNotes ?? []), note] });
    for (const { id: applicationId, installerId: userId } of applications.filter((one) =>
      isPending(one, work.now),
    ))
      await notify(work, { userId, kind: 'request_amended', targetId: requestId, applicationId, request });
  },
);

export const correctAddress = transactionCall(
  { name: 'correctAddress', who: 'household', perHour: 10, schema: addressCorrectionSchema },
  async (work, caller, input) => {
    const job = await ownJob(work, caller, input.requestId);
    // Installers named their time and price for that locality.
    if (input.placeId !== job.request.placeId)
      throw refusal('failed-precondition', 'address_in_another_locality');
    const [corrected, stored] = [privateContent(input), await work.read(contactRef(input.requestId))];
    if (stored && isEqual(corrected, privateContent(stored))) return;
    await sendEvent(work, job, {
      type: 'readdress',
      by: 'household',
      point: pick(approximatePoint(input), ['lat', 'lng']),
    });
    work.update(contactRef(input.requestId), corrected);
  },
);
