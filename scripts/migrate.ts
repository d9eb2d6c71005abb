import { FORMAT_VERSION } from '@/constants/app';
import { chooseProject } from './projectOption';
import { runScript } from './runScript';

runScript(async () => {
  const project = chooseProject('admin:migrate');
  const { migrate } = await import('@/functions/src/migrations/migrate');
  const passed = await migrate();
  console.log(
    `The data of ${project} is ${passed.length > 0 ? 'now' : 'already'} in format ${FORMAT_VERSION}.`,
  );
});
