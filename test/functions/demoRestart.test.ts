import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { restoreSignIns } from '@/dev/stack/savedData';
import { folderOf } from '@/dev/stack/stack';
import { auth } from '@/functions/src/platform/auth';

const stack = {
  projectId: process.env.GCLOUD_PROJECT,
  ports: { auth: Number(process.env.FIREBASE_AUTH_EMULATOR_HOST!.split(':')[1]) },
};

afterAll(() => rmSync(folderOf(stack), { recursive: true }));

test('the sign-ins that an import of the accounts revoked hold again, back to what was saved', async () => {
  const users = [{ localId: 'never-revoked' }, { localId: 'revoked-once', validSince: '1700000000' }];
  mkdirSync(`${folderOf(stack)}/data/auth_export`, { recursive: true });
  writeFileSync(`${folderOf(stack)}/data/auth_export/accounts.json`, JSON.stringify({ users }));
  const validFrom = async (uid: string) => Date.parse((await auth.getUser(uid)).tokensValidAfterTime!) / 1000;
  await auth.importUsers(users.map(({ localId }) => ({ uid: localId })));
  expect(await validFrom('never-revoked')).toBeGreaterThan(1_700_000_000);

  await restoreSignIns(stack);

  expect([await validFrom('never-revoked'), await validFrom('revoked-once')]).toEqual([0, 1_700_000_000]);
});
