import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { deployedFunctionsUrl } from '@/domain/input/settings';
import { requireAdminCredentials } from '../credentials';
import { ROOT } from '../gateways';
import { listFunctions } from '../listFunctions';
import { runScript } from '../runScript';
import { buildRelease, checkSettings, releaseEnvironment } from './checkRelease';
import { deployFunctions, probeFunctions } from './deployFunctions';
import { deployIndexes } from './deployIndexes';
import { firebaseCli } from './firebaseCli';

runScript(async () => {
  const env = releaseEnvironment();
  const { projectId, plain, secrets } = checkSettings(env);
  // For the migration, so that new functions are never left on old data.
  await requireAdminCredentials();
  await buildRelease(env, projectId);
  const functions = listFunctions(createRequire(__filename)(path.join(ROOT, 'functions')) as object);
  const firebase = firebaseCli(projectId);

  writeFileSync(
    path.join(ROOT, `functions/.env.${projectId}`),
    plain.map(([name, value]) => `${name}=${JSON.stringify(value)}\n`).join(''),
  );
  // Through standard input, so that no secret shows in the list of processes.
  for (const [name, value] of secrets)
    firebase.run(['functions:secrets:set', name, '--data-file', '-'], value);
  await deployIndexes(firebase);
  firebase.run(['deploy', '--only', 'firestore:rules']);
  deployFunctions(firebase, functions);
  execFileSync('npm', ['run', 'admin:migrate', '--', '--project', projectId], {
    cwd: ROOT,
    stdio: 'inherit',
  });

  console.log('Trying each address…');
  await probeFunctions(deployedFunctionsUrl(projectId), functions, projectId);
  console.log(`${projectId} is deployed, and every address answers.`);
});
