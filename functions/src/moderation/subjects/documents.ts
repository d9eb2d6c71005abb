import { omit } from 'es-toolkit';
import { documentContent } from '@/domain/moderation/content';
import { storeProfile } from '../../directory/storeProfile';
import { table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import type { Subject } from './subject';

export async function documentSubject(work: Work, id: string): Promise<Subject | null> {
  const ref = table('authorisations').doc(id);
  const sent = await work.read(ref);
  const profile = sent && (await work.read(table('installers').doc(sent.installerId)));
  if (!profile) return null;

  const { kind, expiresOn, state } = sent;
  const mark = async (verdict: 'seen' | 'refused'): Promise<void> => {
    const others = omit(profile.seenUntil ?? {}, [kind]);
    work.update(ref, { state: verdict });
    // A poor photo of the renewal says nothing against the document already seen.
    if (verdict === 'refused' && state === 'waiting') return;
    await storeProfile(work, profile, {
      ...profile,
      seenUntil: verdict === 'seen' ? { ...others, [kind]: expiresOn } : others,
    });
  };
  return {
    authorId: sent.installerId,
    counterpartId: null,
    content: documentContent(sent, profile),
    state,
    isVisibleTo: () => false,
    measures: {
      ...(state !== 'seen' && { approve: () => mark('seen') }),
      ...((state !== 'refused' || profile.seenUntil?.[kind] !== undefined) && {
        refuse: () => mark('refused'),
      }),
    },
  };
}
