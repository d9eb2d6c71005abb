import { identifierKind } from '@/domain/accounts/identifiers';
import { accountDetailsSchema, proofSchema } from '@/domain/accounts/schema';
import { longCall, transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { identifierHash } from '../platform/keyedHash';
import { refusal } from '../platform/refusal';
import { redeemCode } from './codes';
import { storeAccount } from './createAccount';
import { ownerOf } from './identifiers';
import { inheritedSuspension } from './keptSuspensions';

export const updateAccount = transactionCall(
  { name: 'updateAccount', who: 'member', perHour: 30, schema: accountDetailsSchema },
  async (work, caller, details) => work.update(table('users').doc(caller.id), details),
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
