import { firestore } from '@/functions/src/platform/firebase';
import { saveIndexUsage } from '../indexes/usage';
import { clearData } from './data';

// The loser of a race may read on after its transaction was aborted. Firestore answers that the
// "transaction has expired", on which its library starts again; the emulator words it otherwise.
const runTransaction = firestore.runTransaction.bind(firestore);
firestore.runTransaction = (steps, options) =>
  runTransaction(
    (transaction) =>
      steps(transaction).catch((error) => {
        if (error.details === 'Transaction is invalid or closed.')
          error.message = 'The transaction has expired.';
        throw error;
      }),
    options,
  );

afterAll(async () => {
  await saveIndexUsage();
  await clearData();
  await firestore.terminate();
});
