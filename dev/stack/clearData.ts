const ATTEMPTS = 10;

async function clear(url: string, attempt = 1): Promise<void> {
  const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
  if (response.ok) return;
  if (attempt === ATTEMPTS) throw new Error(`Clearing ${url} answered ${response.status}.`);
  // The emulator fails while a trigger still holds a lock, or when a listener has only just gone.
  await clear(url, attempt + 1);
}

/** Empties Firestore and Auth in the emulators that this process points at. */
export async function clearData(): Promise<void> {
  const { GCLOUD_PROJECT, FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const project = `emulator/v1/projects/${GCLOUD_PROJECT}`;
  await clear(`http://${FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`);
  await clear(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`);
}
