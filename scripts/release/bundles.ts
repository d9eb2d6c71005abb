import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import type { Environment } from '@/types/settings';
import { functionsBuild } from '../functionsBuild';
import { ROOT } from '../gateways';
import { functionsLock } from './functionsLock';
import { refuseDevModule } from './settings';

// Every test login is on a reserved `.example` domain, and every emulator project starts with `demo-`.
const DEV_TRACES = {
  'a test login': /@[\w.-]+\.example\b/,
  'an emulator address': /demo-vine-mesterul|(localhost|127\.0\.0\.1|10\.0\.2\.2):(5001|8025|8080|9099)\b/,
};

function refuseDevTraces(folder: string): void {
  const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  if (scripts.length === 0) throw new Error(`No bundle was built in ${folder}.`);
  for (const file of scripts) {
    const code = readFileSync(path.join(folder, file), 'utf8');
    for (const [trace, pattern] of Object.entries(DEV_TRACES)) {
      const found = pattern.exec(code);
      if (found) throw new Error(`${file} contains ${trace}: ${found[0]}`);
    }
  }
}

export async function buildFunctions(env: Environment, folder: string): Promise<void> {
  const { metafile } = await build({ ...functionsBuild(env, folder), metafile: true });
  Object.keys(metafile.inputs).forEach(refuseDevModule);
  refuseDevTraces(path.join(folder, 'lib'));
  writeFileSync(path.join(folder, 'package-lock.json'), JSON.stringify(functionsLock(), null, 2));
}

/** As JavaScript rather than bytecode, so that it can be searched. Metro itself refuses a dev module. */
export function exportApp(env: Environment, folder: string): void {
  execSync(`npx expo export --platform android --platform ios --no-bytecode --output-dir "${folder}"`, {
    cwd: ROOT,
    env: {
      ...env,
      NODE_ENV: 'production',
      BUILD_PROFILE: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    stdio: 'inherit',
  });
  refuseDevTraces(folder);
}
