import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { memoize, partition } from 'es-toolkit';
import { runCommand, shutDown, startProcess } from '@/dev/stack/processes';
import { USAGE_FOLDER } from './indexes/usage';
import { installChromium } from './support/chromium';
import { startServices, WEB_BUILD } from './support/services';

type Step = {
  command: string;
  needsServices?: boolean;
  /** These take about as long as all the others together, and run beside them. */
  forBrowser?: boolean;
  onlyByName?: boolean;
};

const STEPS: Record<string, Step> = {
  web: { command: `expo export --platform web --output-dir ${WEB_BUILD}`, forBrowser: true },
  server: { command: 'jest --selectProjects server', needsServices: true },
  release: { command: 'jest --selectProjects release --testTimeout 900000' },
  format: { command: 'prettier --check --cache .' },
  lint: { command: 'eslint --max-warnings 0 .' },
  spelling: { command: 'cspell --no-progress --config locales/ro/cspell.json "locales/ro/*.ts"' },
  types: { command: 'tsc --noEmit' },
  unused: { command: 'knip && knip --include cycles' },
  domain: { command: 'jest --selectProjects domain' },
  screens: { command: 'TEST_STACK=screens node --import tsx test/screens/run.ts' },
  browser: { command: 'playwright test', needsServices: true, forBrowser: true },
  taps: { command: 'playwright test --grep taps:', needsServices: true, forBrowser: true, onlyByName: true },
  indexes: { command: 'tsx test/indexes/check.ts', needsServices: true },
};

// On two cores, Node's collector and Java's optimising compiler take the processor that the tests need.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
process.env.JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;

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

  rmSync(USAGE_FOLDER, { recursive: true, force: true });
  const failed: string[] = [];
  const services = memoize(() => startServices());
  const workThrough = async (queue: string[]) => {
    for (const name of queue) {
      if (STEPS[name].needsServices) await services();
      if (!(await passes(name))) failed.push(name);
    }
  };
  // The indexes are checked against the queries that all the others ran.
  const [last, first] = partition(names, (name) => name === 'indexes');
  await Promise.all(partition(first, (name) => STEPS[name].forBrowser === true).map(workThrough));
  await workThrough(last);
  console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}.` : `\nPassed: ${names.join(', ')}.`);
  await shutDown(failed.length > 0 ? 1 : 0);
});
