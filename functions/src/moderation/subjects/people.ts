import { contentBy, profileContent } from '@/domain/moderation/content';
import { table } from '../../platform/collections';
import type { Work } from '../../platform/work';
import { publicName } from '../publicName';
import { storeStanding } from '../standing';
import type { Subject } from './subject';

export async function accountSubject(work: Work, id: string): Promise<Subject | null> {
  const user = await work.read(table('users').doc(id));
  if (!user) return null;
  const content = contentBy(await publicName(work, user));
  return {
    authorId: id,
    counterpartId: null,
    content,
    state: 'visible',
    isVisibleTo: () => false,
    measures: {},
  };
}

export async function profileSubject(work: Work, id: string): Promise<Subject | null> {
  const [profile, user] = await Promise.all([
    work.read(table('installers').doc(id)),
    work.read(table('users').doc(id)),
  ]);
  if (!profile) return null;

  const isSuspended = Boolean(user?.suspension);
  const hideFor = (hiddenReason: string | null): Promise<void> =>
    storeStanding(work, profile, { isSuspended, hiddenReason });
  // A suspension hides the profile too, but gives it no reason of its own and so can be lifted apart.
  const isHiddenItself = isSuspended ? profile.hiddenReason !== null : profile.hidden;
  return {
    authorId: id,
    counterpartId: null,
    content: profileContent(profile),
    state: profile.hidden ? 'hidden' : 'visible',
    isVisibleTo: () => !profile.hidden,
    measures: isHiddenItself ? { restore: () => hideFor(null) } : { hide: hideFor },
  };
}
