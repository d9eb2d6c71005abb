import { mediaKeeper } from '@gateway/media-keeper';
import { deleteAccountSchema } from '@/domain/accounts/schema';
import type { User } from '@/types/user';
import { longCall } from '../platform/calls';
import { changeEach } from '../platform/changeEach';
import { table, type Deletion } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { logFailure } from '../platform/log';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';
import { deleteAuthUser } from './authUser';
import { linksTo, PERSONAL_DATA } from './personalData/record';

const deletions = table('deletions');

/** After this one transaction the account can do nothing, cannot be found, and is bound to be erased. */
export async function closeAccount(work: Work, user: User, alsoReviews: boolean): Promise<Deletion> {
  const deletion = { userId: user.id, role: user.role, alsoReviews, startedAt: work.now };
  work.set(deletions.doc(user.id), deletion);
  await Promise.all(Object.values(PERSONAL_DATA).map(({ close }) => close?.(work, user)));
  return deletion;
}

/** Each step finds its work by a query, so it can be cut short and run again. */
async function erase(deletion: Deletion): Promise<void> {
  const { userId, role } = deletion;
  for (const { link, found } of linksTo(userId, role)) {
    const { erased } = link;
    if (erased === 'deleted') await forEachFound(found, ({ ref }) => ref.delete());
    else if (typeof erased === 'function')
      await changeEach(found, (work, document, ref) => erased(work, document, ref, deletion));
  }
  await deleteAuthUser(userId);
  await mediaKeeper.removeAllOf(userId);
  await deletions.doc(userId).delete();
}

/** A failure is not the person's to retry: their account is gone, and the schedule does the rest. */
export function eraseNowOrLater(deletion: Deletion): Promise<void> {
  return erase(deletion).catch((error: unknown) => logFailure('eraseAccount', error));
}

export const deleteAccount = longCall(
  { name: 'deleteAccount', who: 'account', perHour: 10, schema: deleteAccountSchema },
  async (caller, { alsoReviews }) => {
    const deletion = await Work.run(async (work) => {
      const user = await work.read(table('users').doc(caller.id));
      return user && closeAccount(work, user, alsoReviews);
    });
    if (deletion) await eraseNowOrLater(deletion);
  },
);

export const finishDeletions = scheduled('finishDeletions', 'every 10 minutes', () =>
  forEachFound(deletions, (found) => erase(found.data())),
);
