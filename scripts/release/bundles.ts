import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { identity } from 'es-toolkit';
import { build, transformSync } from 'esbuild';
import type { Environment } from '@/types/settings';
import { functionsBuild } from '../functionsBuild';
import { ROOT } from '../gateways';
import { functionsLock } from './functionsLock';
import { refuseDevModule } from './settings';

// Every test login is on a reserved `.example` domain, and every emulator project starts with `demo-`.
// A domain or a host may stand apart from the rest, as a template's `${part}`.
const DEV_TRACES = {
  'a test login': /(@[\w.-]+|vinemesterul)\.example\b/,
  'an emulator address': /demo-vine-mesterul|(localhost|127\.0\.0\.1|10\.0\.2\.2|\}):(5001|8025|8080|9099)\b/,
};

function refuseDevTraces(folder: string, searchable: (code: string) => string = identity): void {
  const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  if (scripts.length === 0) throw new Error(`No bundle was built in ${folder}.`);
  for (const file of scripts) {
    const code = searchable(readFileSync(path.join(folder, file), 'utf8'));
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

/** As the JavaScript that Hermes would compile, so that it can be searched. Metro itself refuses a dev module. */
export function exportApp(env: Environment, folder: string): void {
  const flags = '--platform android --platform ios --no-bytecode --no-minify';
  execSync(`npx expo export ${flags} --output-dir "${folder}"`, {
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
  // Without the comments, in which libraries give examples.
  refuseDevTraces(folder, (code) => transformSync(code, { minifyWhitespace: true }).code);
}
