import { accountDetailsSchema, proofSchema } from '@/domain/accounts/schema';
import { identifierKind } from '@/domain/accounts/identifiers';
import { shortName } from '@/domain/accounts/names';
import { inheritedSuspension } from './keptSuspensions';
import { longCall, transactionCall } from '../platform/calls';
import { contactRef, table } from '../platform/collections';
import { refusal } from '../platform/refusal';
import { requestsUnderWay } from '../requests/ownRequest';
import { redeemCode } from './codes';
import { storeAccount } from './createAccount';
import { ownerOf } from './identifiers';
import { identifierHash } from '../platform/keyedHash';

/** A correction also reaches the requests under way, so that the installer calls the right number. */
export const updateAccount = transactionCall(
  { name: 'updateAccount', who: 'member', perHour: 30, schema: accountDetailsSchema },
  async (work, caller, { displayName, phone }) => {
    const underWay = await work.list(requestsUnderWay(caller.id));
    work.update(table('users').doc(caller.id), { displayName, phone });
    for (const { id } of underWay) {
      work.update(table('requests').doc(id), { householdName: shortName(displayName) });
      work.update(contactRef(id), { phone });
    }
  },
);

/** Takes a code from `requestCode`. */
export const addIdentifier = longCall(
  { name: 'addIdentifier', who: 'member', perHour: 30, schema: proofSchema },
  async (caller, proof) => {
    const { identifier } = proof;
    const kind = identifierKind(identifier);
    if (caller[kind] === identifier) return;

    await redeemCode(proof, async (work) => {
      const user = await work.read(table('users').doc(caller.id));
      if (!user) throw refusal('unauthenticated', 'signed_out');
      // Replacing one would let whoever borrows a signed-in phone lock its owner out.
      if (user[kind]) throw refusal('failed-precondition', 'identifier_already_set');
      if ((await ownerOf(work, identifier)) || (await inheritedSuspension(work, identifierHash(identifier))))
        throw refusal('already-exists', 'identifier_taken');
      storeAccount(work, { ...user, [kind]: identifier });
    });
  },
);
