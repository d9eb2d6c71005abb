import { mediaKeeper } from '@gateway/media-keeper';
import type { Query } from 'firebase-admin/firestore';
import { deleteAccountSchema } from '@/domain/accounts/schema';
import { identifiersOf } from '@/domain/accounts/identifiers';
import type { User } from '@/types/user';
import { storeProfile } from '../directory/storeProfile';
import { eraseModerationData } from '../moderation/personalData';
import { keepSuspension } from './keptSuspensions';
import { callRates } from '../platform/callRate';
import { longCall } from '../platform/calls';
import { collectionOf, table } from '../platform/collections';
import { forEachFound } from '../platform/forEachFound';
import { logFailure } from '../platform/log';
import { scheduled } from '../platform/schedule';
import { Work } from '../platform/work';
import { deleteAuthUser } from './authUser';
import { codesRef } from './codes';
import { identifierRef } from './identifiers';
import { identifierHash } from '../platform/keyedHash';
import { HOUSEHOLD_STEPS } from './deletion/household';
import { INSTALLER_STEPS } from './deletion/installer';
import type { Deletion, DeletionStep } from './deletion/steps';

const deletions = collectionOf<Deletion>('deletions');

const eraseOwnDocuments: DeletionStep = async ({ userId }) => {
  const owned: Query<unknown>[] = [
    table('deviceTokens').where('userId', '==', userId),
    table('favourites').where('householdId', '==', userId),
    table('notifications').where('userId', '==', userId),
    callRates.where('userId', '==', userId),
  ];
  for (const query of owned) await forEachFound(query, ({ ref }) => ref.delete());
};

// These come after a role's own steps, which still consult the blocks and may draw alerts to the inbox.
const LAST_STEPS: DeletionStep[] = [
  eraseOwnDocuments,
  ({ userId }) => eraseModerationData(userId),
  ({ userId }) => deleteAuthUser(userId),
  ({ userId }) => mediaKeeper.removeAllOf(userId),
];

/** After this one transaction the account can do nothing, cannot be found, and is bound to be erased. */
export async function closeAccount(work: Work, user: User, alsoReviews: boolean): Promise<Deletion> {
  const deletion = { userId: user.id, role: user.role, alsoReviews, startedAt: work.now };
  const identifiers = identifiersOf(user);
  work.set(deletions.doc(user.id), deletion);
  work.delete(table('users').doc(user.id));
  for (const identifier of identifiers) {
    work.delete(identifierRef(identifier));
    work.delete(codesRef(identifier));
  }
  keepSuspension(work, user, identifiers.map(identifierHash));
  await storeProfile(work, await work.read(table('installers').doc(user.id)), undefined);
  return deletion;
}

async function erase(deletion: Deletion): Promise<void> {
  const ownSteps = deletion.role === 'household' ? HOUSEHOLD_STEPS : INSTALLER_STEPS;
  for (const step of [...ownSteps, ...LAST_STEPS]) await step(deletion);
  await deletions.doc(deletion.userId).delete();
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
