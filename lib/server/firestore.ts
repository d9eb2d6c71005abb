import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { app, firestoreEmulator } from './firebase';

export const firestore = getFirestore(app);

if (firestoreEmulator) connectFirestoreEmulator(firestore, ...firestoreEmulator);
