import { chooseProject } from './projectOption';
import { runScript } from './runScript';

runScript(async () => {
  const project = chooseProject('admin:rebuild-directory');
  const { rebuildDirectory } = await import('@/functions/src/directory/rebuild');
  console.log(`The directory of ${project} lists ${await rebuildDirectory()} installers.`);
});
