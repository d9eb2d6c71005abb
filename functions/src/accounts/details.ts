import { ACCOUNT_DETAILS_SCHEMAS } from '@/domain/accounts/schema';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { cleanInput } from '../platform/input';
import { storeName } from './createAccount';

export const updateAccount = transactionCall(
  { name: 'updateAccount', who: 'member', perHour: 30, schema: ACCOUNT_DETAILS_SCHEMAS.household },
  async (work, caller, input) => {
    const details = cleanInput(ACCOUNT_DETAILS_SCHEMAS[caller.role], input);
    work.update(table('users').doc(caller.id), details);
    storeName(work, { ...caller, ...details });
  },
);
