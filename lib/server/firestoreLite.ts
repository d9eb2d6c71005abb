import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { app, firestoreEmulator } from './firebase';

/** It cannot listen, but starts in a fraction of the time. A search needs no more. */
export const firestoreLite = getFirestore(app);

if (firestoreEmulator) connectFirestoreEmulator(firestoreLite, ...firestoreEmulator);
