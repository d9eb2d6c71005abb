/** Empties Firestore and Auth in the emulators that this process points at. */
export async function clearData(): Promise<void> {
  const { GCLOUD_PROJECT, FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const project = `emulator/v1/projects/${GCLOUD_PROJECT}`;
  for (const url of [
    `${FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`,
    `${FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`,
  ]) {
    let response: Response;
    // 409: a trigger still holds a lock.
    do response = await fetch(`http://${url}`, { method: 'DELETE', headers: { connection: 'close' } });
    while (response.status === 409);
    if (!response.ok) throw new Error(`Clearing ${url} answered ${response.status}.`);
  }
}
