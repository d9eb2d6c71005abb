import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { runCommand, shutDown, startProcess } from '@/dev/stack/processes';
import { installChromium } from '../support/chromium';
import { startServices } from '../support/services';
import { SCREENSHOTS, writeContactSheets, writeReadmeStrip } from './sheets';

async function succeeds(command: string, args: string[]) {
  const child = startProcess(command, args, { stdio: ['ignore', 'inherit', 'inherit'] });
  return (await once(child, 'exit'))[0] === 0;
}

// `npm run screenshots -- romanian finding` takes only the editions and tours that match.
runCommand(async () => {
  const filter = process.argv.slice(2).join(' ');
  installChromium();
  if (!(await succeeds('npm', ['test', '--', 'web']))) throw new Error('The web app could not be built.');
  await startServices();

  rmSync(SCREENSHOTS, { recursive: true, force: true });
  const isComplete = await succeeds('playwright', ['test', '-c', __dirname, '--grep', filter || '.']);
  await writeContactSheets();
  await writeReadmeStrip();
  console.log(`\nThe contact sheets are in ${SCREENSHOTS}.`);
  await shutDown(isComplete ? 0 : 1);
});
