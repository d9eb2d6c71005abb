import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../gateways';
import { runScript } from '../runScript';
import { checkRelease, releaseEnvironment } from './checkRelease';

runScript(async () => {
  const { projectId, plain, secrets } = await checkRelease(releaseEnvironment());
  const firebase = (args: string[], input?: string): unknown =>
    execFileSync('firebase', [...args, '--project', projectId], {
      cwd: ROOT,
      input,
      stdio: [input ? 'pipe' : 'inherit', 'inherit', 'inherit'],
    });

  writeFileSync(
    path.join(ROOT, `functions/.env.${projectId}`),
    plain.map(([name, value]) => `${name}=${JSON.stringify(value)}\n`).join(''),
  );
  // Through standard input, so that no secret shows in the list of processes.
  for (const [name, value] of secrets) firebase(['functions:secrets:set', name, '--data-file', '-'], value);
  // `firestore` covers the rules, the indexes and the TTL policies.
  firebase(['deploy', '--only', 'firestore,functions']);
  execFileSync('npm', ['run', 'admin:migrate', '--', '--project', projectId], {
    cwd: ROOT,
    stdio: 'inherit',
  });
});
