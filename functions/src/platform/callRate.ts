import { millisecondsInHour } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import { table } from './collections';
import { readUnlocked } from './readTogether';
import { refusal } from './refusal';
import type { Work } from './work';

export type CallRate = {
  /** Reads outside the transaction, so one account's simultaneous calls never wait on each other. */
  refuseIfSpent(): Promise<void>;
  count(work: Work): void;
};

export function callRate(userId: string, name: string, perHour: number): CallRate {
  const hour = Math.floor(Date.now() / millisecondsInHour);
  const ref = table('callRates').doc(`${userId}_${name}_${hour}`);
  return {
    refuseIfSpent: async () => {
      if (((await readUnlocked(ref)).data()?.count ?? 0) >= perHour)
        throw refusal('resource-exhausted', 'too_many_calls');
    },
    count: (work) =>
      work.merge(ref, {
        userId,
        count: FieldValue.increment(1),
        expireAt: new Date((hour + 1) * millisecondsInHour),
      }),
  };
}
