import { memoize } from 'es-toolkit';
import type { DocumentReference, Query, Transaction, UpdateData } from 'firebase-admin/firestore';
import { firestore } from './firebase';
import { readTogether, type Read } from './readTogether';

/**
 * One transaction. Firestore wants every read before the first write, so writes wait here until the
 * end, and steps from different features can follow one another. A read never sees those writes.
 */
export class Work {
  private readonly writes: (() => unknown)[] = [];
  private readonly snapshotOf: Read;

  private constructor(
    private readonly transaction: Transaction,
    readonly now: Date,
  ) {
    this.snapshotOf = memoize(readTogether(transaction), { getCacheKey: ({ path }) => path });
  }

  /** The steps may run more than once, so they must send nothing. */
  static run<T>(steps: (work: Work) => Promise<T>): Promise<T> {
    return firestore.runTransaction(async (transaction) => {
      const work = new Work(transaction, new Date());
      const result = await steps(work);
      work.writes.forEach((write) => write());
      return result;
    });
  }

  /** For steps that only read. They see one moment, and lock nothing. */
  static look<T>(steps: (work: Work) => Promise<T>): Promise<T> {
    return firestore.runTransaction((transaction) => steps(new Work(transaction, new Date())), {
      readOnly: true,
    });
  }

  /** A document is fetched once, however many steps read it. */
  async read<T>(ref: DocumentReference<T>): Promise<T | undefined> {
    return (await this.snapshotOf(ref)).data();
  }

  async list<T>(query: Query<T>): Promise<T[]> {
    return (await this.transaction.get(query)).docs.map((row) => row.data());
  }

  set<T>(ref: DocumentReference<T>, document: NoInfer<T>): void {
    this.writes.push(() => this.transaction.set(ref, document));
  }

  /** Fails the transaction if the document does not exist. */
  update<T>(ref: DocumentReference<T>, fields: NoInfer<Partial<T> | UpdateData<T>>): void {
    this.writes.push(() => this.transaction.update(ref, fields as object));
  }

  /** Creates the document if it does not exist. */
  merge<T>(ref: DocumentReference<T>, fields: NoInfer<UpdateData<T>>): void {
    this.writes.push(() => this.transaction.set(ref.withConverter(null), fields as object, { merge: true }));
  }

  delete(ref: DocumentReference<unknown>): void {
    this.writes.push(() => this.transaction.delete(ref));
  }
}
