import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

export type Token = {
  uid: string;
  role?: string;
  moderator?: boolean;
  epoch?: number;
  device?: string;
} | null;

export const RULES = readFileSync('firestore.rules', 'utf8');

// Each refusal would be logged.
setLogLevel('silent');

export async function loadRules(rules = RULES) {
  await (await initializeTestEnvironment({ firestore: { rules } })).cleanup();
}

/** The lite client has no cache and no stream, so each attempt is one request that the rules decide. */
export function clientOf(token: Token) {
  const name = JSON.stringify(token);
  const known = getApps().find((app) => app.name === name);
  if (known) return getFirestore(known);

  const client = getFirestore(initializeApp({ projectId: process.env.GCLOUD_PROJECT }, name));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST!.split(':');
  const { uid, ...claims } = token ?? {};
  connectFirestoreEmulator(client, host, Number(port), uid ? { mockUserToken: { sub: uid, ...claims } } : {});
  return client;
}

/** Any failure but the rules' own refusal is thrown, so that a broken attempt cannot pass as a denied one. */
export function isAllowed(attempt: Promise<unknown>) {
  return attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
