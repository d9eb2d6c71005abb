import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { FORMAT_VERSION } from '@/constants/app';
import { table } from '@/functions/src/platform/collections';
import { auth as adminAuth } from '@/functions/src/platform/auth';
import { toJson } from '@/utils/storedDates';
import { appUrl } from '../../support/stack';

/** A browser's storage as the app leaves it after a sign-in, to spare each test the code screens. */
export async function signedInStorage(uid: string) {
  const app = initializeApp({ apiKey: process.env.FIREBASE_API_KEY }, uid);
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${process.env.AUTH_EMULATOR_ADDRESS}`, { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, await adminAuth.createCustomToken(uid));
  const entry = {
    name: `firebase:authUser:${process.env.FIREBASE_API_KEY}:[DEFAULT]`,
    value: JSON.stringify({ ...user.toJSON(), appName: '[DEFAULT]' }),
  };
  await deleteApp(app);
  const account = (await table('users').doc(uid).get()).data();
  const session = { name: 'session', value: toJson({ state: { account }, version: FORMAT_VERSION }) };
  return { cookies: [], origins: [{ origin: appUrl, localStorage: [entry, session] }] };
}
