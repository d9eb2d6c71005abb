import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { authPersistence } from '../accounts/authPersistence';
import { settings } from '../settings';

// Each of Firebase's other services has a module of its own, so that it is loaded only when it is used.

const { firebase, emulators } = settings;

export const app = initializeApp(firebase);
export const auth = initializeAuth(app, { persistence: authPersistence });

if (emulators.auth) connectAuthEmulator(auth, `http://${emulators.auth}`, { disableWarnings: true });

const [host, port] = emulators.firestore?.split(':') ?? [];

export const firestoreEmulator = host ? ([host, Number(port)] as const) : null;
