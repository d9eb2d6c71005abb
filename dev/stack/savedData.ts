import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { onShutdown } from './processes';
import { folderOf, LOOPBACK, type Stack } from './stack';

const DATA_FOLDER = 'data';
const SAVE_EVERY_MS = 45_000;

/** For the emulators: start from the saved data, and save it on a clean stop. */
export const KEEP_DATA = ['--import', DATA_FOLDER, '--export-on-exit'];

type SavedAccounts = { users?: { localId: string; validSince?: string }[] };

async function postTo(port: number, route: string, body: object): Promise<void> {
  const response = await fetch(`http://${LOOPBACK}:${port}/${route}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${route} answered ${await response.text()}`);
}

/** The Auth emulator revokes every sign-in as it imports the accounts. This puts back what was saved. */
export async function restoreSignIns(stack: Stack): Promise<void> {
  const file = path.join(folderOf(stack), DATA_FOLDER, 'auth_export/accounts.json');
  if (!existsSync(file)) return;
  const { users = [] } = JSON.parse(readFileSync(file, 'utf8')) as SavedAccounts;
  const route = `identitytoolkit.googleapis.com/v1/projects/${stack.projectId}/accounts:update`;
  for (const { localId, validSince = '0' } of users)
    await postTo(stack.ports.auth, route, { localId, validSince });
}

/** Saves now and at intervals, for when the emulators themselves are killed. */
export function keepSaving(stack: Stack): Promise<void> {
  const save = (): Promise<void> =>
    postTo(stack.ports.hub, '_admin/export', { path: path.join(folderOf(stack), DATA_FOLDER) }).catch(
      (error: unknown) => console.error(`The demo's data was not saved. ${String(error)}`),
    );
  let saving = save();
  const timer = setInterval(() => (saving = saving.then(save)), SAVE_EVERY_MS);
  onShutdown(() => {
    clearInterval(timer);
    return saving;
  });
  return saving;
}
