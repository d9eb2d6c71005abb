import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parsePhone } from '@/domain/input/phones';
import type { User } from '@/types/user';
import { runScript } from './runScript';

const USAGE = 'Usage: npm run admin:moderator -- --project <id> --user <e-mail, phone or uid> [--remove]';

/** Only a proved identifier names an account: anyone can type another's number as their contact phone. */
function fieldNaming(user: string): [field: keyof User, value: string] {
  if (user.includes('@')) return ['email', user.trim().toLowerCase()];
  const { e164 } = parsePhone(user);
  return e164 ? ['provedPhone', e164] : ['id', user];
}

runScript(async () => {
  const { project, user, remove } = parseArgs({
    options: { project: { type: 'string' }, user: { type: 'string' }, remove: { type: 'boolean' } },
  }).values;
  if (!project || !user) throw new Error(USAGE);

  const [field, value] = fieldNaming(user);
  const users = getFirestore(initializeApp({ projectId: project })).collection('users');
  const [account] = (await users.where(field, '==', value).limit(1).get()).docs;
  if (!account) throw new Error(`${project} has no account for ${user}. They must sign up first.`);

  await account.ref.update({ moderator: !remove });
  console.log(`${account.get('displayName')} is ${remove ? 'no longer' : 'now'} a moderator in ${project}.`);
});
