import { runScript } from '../runScript';
import { buildRelease, checkSettings, releaseEnvironment } from './checkRelease';

runScript(async () => {
  const env = releaseEnvironment();
  await buildRelease(env, checkSettings(env).projectId);
});
