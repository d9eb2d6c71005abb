import { accountDetailsSchema } from '@/domain/accounts/schema';
import { transactionCall } from '../platform/calls';
import { table } from '../platform/collections';
import { storeName } from './createAccount';

export const updateAccount = transactionCall(
  { name: 'updateAccount', who: 'member', perHour: 30, schema: accountDetailsSchema },
  async (work, caller, details) => {
    work.update(table('users').doc(caller.id), details);
    storeName(work, { ...caller, ...details });
  },
);
