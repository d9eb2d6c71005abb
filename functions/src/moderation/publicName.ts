import type { User } from '@/types/user';
import { installerName, shortName } from '@/domain/accounts/names';
import { table } from '../platform/collections';
import type { Work } from '../platform/work';

/** A household's surname is shown to nobody, moderators included. */
export function accountName({ role, displayName }: User): string {
  return role === 'household' ? shortName(displayName) : displayName;
}

/** The name that others know this person by. */
export async function publicName(work: Work, user: User): Promise<string> {
  const profile = user.role === 'installer' && (await work.read(table('installers').doc(user.id)));
  return profile ? installerName(profile) : accountName(user);
}
