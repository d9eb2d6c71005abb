import { once } from 'node:events';
import { runCommand, shutDown, startProcess } from '@/dev/stack/processes';
import { saveIndexUsage } from '../indexes/usage';
import { startServices } from '../support/services';

// Firestore's last long poll can outlive the tests.
const JEST_FLAGS = ['--selectProjects', 'android', 'ios', '--runInBand', '--forceExit'];

runCommand(async () => {
  await startServices();
  const [exitCode] = await once(
    startProcess('jest', JEST_FLAGS, { stdio: ['ignore', 'inherit', 'inherit'] }),
    'exit',
  );
  await saveIndexUsage();
  await shutDown(exitCode ?? 1);
});
