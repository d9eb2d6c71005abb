import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { deployedFunctionsUrl } from '@/utils/callPath';
import { requireAdminCredentials } from '../credentials';
import { ROOT } from '../gateways';
import { listFunctions } from '../listFunctions';
import { runScript } from '../runScript';
import { buildRelease, checkSettings, releaseEnvironment } from './checkRelease';
import { deployFunctions, probeFunctions, removeOldFunctions } from './deployFunctions';
import { deployIndexes } from './deployIndexes';
import { firebaseCli } from './firebaseCli';

runScript(async () => {
  const env = releaseEnvironment();
  const { projectId, plain, secrets } = checkSettings(env);
  // The migration needs them, and must not fail for that once the new functions are up.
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
  try {
    firebase.run(['deploy', '--only', 'firestore:rules']);
    deployFunctions(firebase, functions);
    execFileSync('npm', ['run', 'admin:migrate', '--', '--project', projectId], {
      cwd: ROOT,
      stdio: 'inherit',
    });
  } catch (error) {
    console.error(`${projectId} is half deployed, and may refuse calls. Run \`npm run deploy\` again now.`);
    throw error;
  }
  removeOldFunctions(firebase, functions);

  console.log('Trying each address…');
  await probeFunctions(deployedFunctionsUrl(projectId), functions, projectId);
  // Only links go through the operator's own domain.
  const pages = functions.filter(({ name }) => name === 'a');
  if (env.FUNCTIONS_URL) await probeFunctions(env.FUNCTIONS_URL, pages, projectId);
  console.log(`${projectId} is deployed, and every address answers.`);
});
