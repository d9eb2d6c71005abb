import { mediaKeeper } from '@gateway/media-keeper';
import { documentContent } from '@/domain/moderation/content';
import { newCase } from '@/domain/moderation/schema';
import { documentSchema } from '@/domain/profiles/authorisations';
import type { AuthorisationDocument } from '@/types/installer';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { idOf } from '../platform/ids';
import { refusal } from '../platform/refusal';

/** A new photo takes the place of the last. A mark already earned stays while it waits. */
export const sendAuthorisation = transactionCall(
  { name: 'sendAuthorisation', who: 'installer', perHour: 20, schema: documentSchema },
  async (work, { id: installerId }, input) => {
    const ref = table('authorisations').doc(idOf('authorisation', installerId, input.kind));
    const [profile, before] = await Promise.all([
      work.read(table('installers').doc(installerId)),
      work.read(ref),
    ]);
    if (!profile) throw refusal('not-found', 'not_found');
    if (before?.photoKey === input.photoKey && before.expiresOn === input.expiresOn) return;

    await mediaKeeper.changePhotos(work, {
      ownerId: installerId,
      usedBy: ref.path,
      before: before ? [before.photoKey] : [],
      after: [input.photoKey],
    });
    const sent: AuthorisationDocument = {
      ...input,
      id: ref.id,
      installerId,
      state: 'waiting',
      sentAt: work.now,
    };
    const waiting = newCase(
      {
        target: { kind: 'document', id: ref.id },
        authorId: installerId,
        partyIds: [installerId],
        content: documentContent(sent, profile),
        reasons: ['unchecked'],
      },
      work.now,
    );
    work.set(ref, sent);
    work.set(table('cases').doc(waiting.id), waiting);
  },
);
