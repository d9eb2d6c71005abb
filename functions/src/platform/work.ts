import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
  UpdateData,
} from 'firebase-admin/firestore';
import { firestore } from './firebase';

type Reads = { refs: DocumentReference<unknown>[]; found: Promise<DocumentSnapshot<unknown>[]> };

/**
 * One transaction. Firestore wants every read before the first write, so writes wait here until the
 * end, and steps from different features can follow one another. A read never sees those writes.
 */
export class Work {
  private readonly writes: (() => unknown)[] = [];
  private unsentReads: Reads | undefined;

  private constructor(
    private readonly transaction: Transaction,
    readonly now: Date,
  ) {}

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

  /** Documents that are asked for together travel in one request. */
  async read<T>(ref: DocumentReference<T>): Promise<T | undefined> {
    const { refs, found } = (this.unsentReads ??= this.gatherReads());
    const index = refs.push(ref) - 1;
    return (await found)[index]?.data() as T | undefined;
  }

  private gatherReads(): Reads {
    const refs: Reads['refs'] = [];
    const found = Promise.resolve().then(() => {
      this.unsentReads = undefined;
      return this.transaction.getAll(...refs);
    });
    return { refs, found };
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
