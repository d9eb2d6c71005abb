import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/constants/app';
import { deployedFunctionsUrl } from '@/utils/callPath';
import { authPersistence } from '../accounts/authPersistence';
import { settings } from '../settings';

const { firebase, emulators } = settings;

/** A function answers at `${functionsUrl}/<its name>`. */
export const functionsUrl = emulators.functions
  ? `http://${emulators.functions}/${firebase.projectId}/${FUNCTIONS_REGION}`
  : deployedFunctionsUrl(firebase.projectId);

const app = initializeApp(firebase);

export const auth = initializeAuth(app, { persistence: authPersistence });
export const firestore = getFirestore(app);
export const functions = getFunctions(app, functionsUrl);

if (emulators.auth) connectAuthEmulator(auth, `http://${emulators.auth}`, { disableWarnings: true });
if (emulators.firestore) {
  const [host = '', port] = emulators.firestore.split(':');
  connectFirestoreEmulator(firestore, host, Number(port));
}
