import { runScript } from '../runScript';
import { checkRelease, releaseEnvironment } from './checkRelease';

runScript(async () => checkRelease(releaseEnvironment()));
