import { mkdirSync, writeFileSync } from 'node:fs';

export const USAGE_FOLDER = '.run/index-usage';

/** Saves the emulator's list of the indexes that this project's queries have needed so far. */
export async function saveIndexUsage() {
  const { GCLOUD_PROJECT: project, FIRESTORE_EMULATOR_HOST: host } = process.env;
  const url = `http://${host}/emulator/v1/projects/${project}:indexUsage?database=projects/${project}/databases/(default)`;
  const response = await fetch(url, { headers: { connection: 'close' } });
  if (!response.ok) throw new Error(`The index report answered ${response.status}.`);
  mkdirSync(USAGE_FOLDER, { recursive: true });
  writeFileSync(`${USAGE_FOLDER}/${project}.json`, await response.text());
}
