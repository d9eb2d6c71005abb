import { noop } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { once } from '@/utils/once';

export const app = initializeApp();

export const firestore = getFirestore(app);

/** The client loads and connects on its first request. An empty commit is one that reads and writes nothing. */
export const connectToFirestore = once(() => firestore.batch().commit().then(noop, noop));
