import { parseArgs } from 'node:util';
import { runScript } from './runScript';

const USAGE = 'Usage: npm run admin:rebuild-directory -- --project <id>';

runScript(async () => {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error(USAGE);

  // The server's code takes its project from here as it loads, before any default.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });
  const { rebuildDirectory } = await import('@/functions/src/directory/rebuild');
  console.log(`The directory of ${project} lists ${await rebuildDirectory()} installers.`);
});
