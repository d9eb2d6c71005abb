import { runCommand } from '@/dev/stack/processes';
import { startServices } from './support/services';
import { appUrl } from './support/stack';

runCommand(async () => {
  await startServices();
  console.log(
    `Test services are up; the last web build is at ${appUrl}. Run jest or playwright beside them.`,
  );
});
