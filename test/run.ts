import { once } from 'node:events';
import { runCommand, shutDown, startProcess } from '@/dev/stack/processes';
import { installChromium } from './support/chromium';
import { startServices, WEB_BUILD } from './support/services';

type Step = { command: string; needsServices?: boolean; onlyByName?: boolean };

const STEPS: Record<string, Step> = {
  // First, as it is the longest of those that need no emulator.
  web: { command: `expo export --platform web --output-dir ${WEB_BUILD}` },
  release: { command: 'jest --selectProjects release --testTimeout 900000' },
  format: { command: 'prettier --check --cache .' },
  lint: { command: 'eslint --max-warnings 0 .' },
  spelling: { command: 'cspell --no-progress --config locales/ro/cspell.json "locales/ro/*.ts"' },
  types: { command: 'tsc --noEmit' },
  unused: { command: 'knip && knip --include cycles' },
  domain: { command: 'jest --selectProjects domain' },
  server: { command: 'jest --selectProjects server', needsServices: true },
  // Firestore's last long poll can outlive the tests.
  screens: { command: 'jest --selectProjects android ios --runInBand --forceExit', needsServices: true },
  browser: { command: 'playwright test', needsServices: true },
  taps: { command: 'playwright test --grep taps:', needsServices: true, onlyByName: true },
  indexes: { command: 'tsx test/indexes/check.ts', needsServices: true },
};

async function passes(name: string) {
  const started = Date.now();
  console.log(`\n▶ ${name}`);
  const [exitCode] = await once(
    startProcess(STEPS[name].command, [], { shell: true, stdio: ['ignore', 'inherit', 'inherit'] }),
    'exit',
  );
  console.log(`${exitCode === 0 ? '✓' : '✗'} ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  return exitCode === 0;
}

runCommand(async () => {
  const names =
    process.argv.length > 2
      ? process.argv.slice(2)
      : Object.keys(STEPS).filter((name) => !STEPS[name].onlyByName);
  const unknown = names.find((name) => !(name in STEPS));
  if (unknown)
    throw new Error(`There is no step "${unknown}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
  if (names.includes('browser')) installChromium();

  const failed: string[] = [];
  const workThrough = async (queue: string[]) => {
    for (let name; (name = queue.shift());) if (!(await passes(name))) failed.push(name);
  };
  const alone = names.filter((name) => !STEPS[name].needsServices);
  const served = names.filter((name) => STEPS[name].needsServices);
  // Each of these keeps one core busy, so two run at once. The others share a database.
  await Promise.all([workThrough(alone), workThrough(alone)]);
  if (served.length > 0) await startServices().then(() => workThrough(served));
  console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}.` : `\nPassed: ${names.join(', ')}.`);
  await shutDown(failed.length > 0 ? 1 : 0);
});
