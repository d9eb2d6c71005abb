import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import type { User } from '@/types/user';
import type { Token } from '../../support/rules';
import type { Row } from './paths';

export type Attempt = {
  /** The document that it is about. */
  path: string;
  writes?: boolean;
  run(client: Firestore): Promise<unknown>;
};

export type Check = Attempt & { name: string; token: Token; allowed: boolean };

export function tokenOf({ id, role }: User): Token {
  return { uid: id, role };
}

export function getting(path: string): Attempt {
  return { path, run: (client) => getDoc(doc(client, path)) };
}

export function writing(path: string, fields: object): Attempt {
  const mergeFields = Object.keys(fields);
  return { path, writes: true, run: (client) => setDoc(doc(client, path), fields, { mergeFields }) };
}

/** With no limit when `size` is null. */
export function listing({ path, where: filters = {} }: Row, size: number | null): Attempt {
  const constraints = [
    ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
    ...(size ? [limit(size)] : []),
  ];
  return {
    path,
    run: (client) => getDocs(query(collection(client, doc(client, path).parent.path), ...constraints)),
  };
}
