import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { once } from 'es-toolkit';
import { build } from 'esbuild';
import manifest from '@/functions/package.json';
import { readServerSettings, SECRET_NAMES } from '@/functions/src/platform/settings';
import { singleBundle } from '@/scripts/functionsBuild';
import { ROOT } from '@/scripts/gateways';
import { fail, hasEnded, startProcess } from './processes';
import { folderOf, LOOPBACK, type Stack } from './stack';

const MISSING_JAVA = `The Firestore emulator needs Java 17 or newer. Install it with one of:
  sudo apt install default-jre-headless
  brew install --cask temurin`;

async function buildFunctions(folder: string, entryPoint?: string): Promise<void> {
  readServerSettings(process.env);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest));
  // Without this file the emulator asks Google's Secret Manager.
  writeFileSync(
    path.join(folder, '.secret.local'),
    SECRET_NAMES.map((name) => `${name}=${process.env[name]}\n`).join(''),
  );
  await build(singleBundle(process.env, folder, entryPoint));
}

function writeConfiguration(stack: Stack): void {
  const { listenOn: host, ports } = stack;
  const internal = (['hub', 'logging', 'eventarc', 'tasks'] as const).map((name) => [
    name,
    { host: LOOPBACK, port: ports[name] },
  ]);
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(internal),
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(folderOf(stack), 'firebase.json'), JSON.stringify(configuration));
  copyFileSync(path.join(ROOT, 'firestore.rules'), path.join(folderOf(stack), 'firestore.rules'));
}

/** A `firebase` already installed may come with its emulator, so the project's own copy goes last. */
function pathPreferringInstalled(): string {
  const folders = (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter((folder) => !folder.includes('node_modules'));
  return [...folders, path.join(ROOT, 'node_modules/.bin')].join(path.delimiter);
}

/** Resolves once Auth, Firestore and Functions answer. The stack's environment must be set already. */
export async function startEmulators(stack: Stack, flags: string[] = [], entryPoint?: string): Promise<void> {
  if (spawnSync('java', ['-version']).status !== 0) throw new Error(MISSING_JAVA);
  const folder = folderOf(stack);
  const logFile = path.join(folder, 'emulators.log');
  await buildFunctions(path.join(folder, 'functions'), entryPoint);
  writeConfiguration(stack);

  // With the inspector on, all functions share one process instead of cold-starting one each.
  const inspector = ['--inspect-functions', String(stack.ports.inspector)];
  // A file, as a pipe would break if we were killed, and end the emulators before they had saved and stopped Java.
  const log = openSync(logFile, 'w');
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      stack.projectId,
      ...inspector,
      ...flags,
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        PATH: pathPreferringInstalled(),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NODE_OPTIONS: `--require "${require.resolve('./newConnections.cjs')}" ${process.env.NODE_OPTIONS ?? ''}`,
      },
      stdio: ['ignore', log, log],
    },
  );

  const tellOfDownload = once(() => console.log('Downloading the Firestore emulator…'));
  for (let output = ''; !output.includes('All emulators ready');) {
    await setTimeout(200);
    output = readFileSync(logFile, 'utf8');
    if (output.includes('downloading')) tellOfDownload();
    if (hasEnded(emulators) || output.includes('Failed to load function definition'))
      throw new Error(`The emulators did not start:\n${output.slice(-3000)}`);
  }
  emulators.on('exit', () => fail(`The emulators have stopped. See ${logFile}.`));
}
