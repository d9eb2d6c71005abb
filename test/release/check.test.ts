import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { pick } from 'es-toolkit';
import { plainShell, releaseSettings, SETTINGS_FILE } from './settings';
import { deployedByCli, startStandInProject } from './standInProject';

const PLANTED = 'dist/planted';
const DEPLOYED_SETTINGS = `functions/.env.${releaseSettings.FIREBASE_PROJECT_ID}`;

function plant(name: string, text: string) {
  mkdirSync(PLANTED, { recursive: true });
  writeFileSync(`${PLANTED}/${name}`, text, { mode: 0o755 });
  return `${PLANTED}/${name}`;
}

function commandFor(script: string, settingsFile: string) {
  return ['--import', 'tsx', `scripts/release/${script}.ts`, '--settings', settingsFile];
}

function run(script: string, settingsFile: string, shell = {}) {
  const { status, stdout, stderr } = spawnSync('node', commandFor(script, settingsFile), {
    env: { ...plainShell, ...shell },
    encoding: 'utf8',
  });
  return { status, output: stdout + stderr };
}

const checkWith = (line: string) =>
  run('check', plant('settings', `${readFileSync(SETTINGS_FILE, 'utf8')}${line}\n`));
const failure = (cause: string) => ({ status: 1, output: expect.stringContaining(cause) });

afterAll(() =>
  [PLANTED, DEPLOYED_SETTINGS].forEach((file) => rmSync(file, { recursive: true, force: true })),
);

test('the test values have the shape of .env.example, which is itself refused', () => {
  expect(Object.keys(releaseSettings).sort()).toEqual(
    Object.keys(parseEnv(readFileSync('.env.example', 'utf8'))).sort(),
  );
  expect(run('check', '.env.example')).toEqual(failure('SMTP_URL is a placeholder'));
});

test('a deployment with no credentials for the migration stops before it builds anything', () => {
  const refused = run('deploy', SETTINGS_FILE, { HOME: path.resolve(PLANTED) });
  expect(refused).toEqual(failure('gcloud auth application-default login'));
  expect(refused.output).not.toContain('Building');
});

test('a deployment exports the apps, takes its steps in order, and passes secrets only to Functions secrets', async () => {
  const project = await startStandInProject();
  project.indexStates = ['CREATING'];
  project.functions = ['refreshFavouriteCopies', 'emptyFavouriteCopies'].map(deployedByCli);

  const deployment = spawn('node', commandFor('deploy', SETTINGS_FILE), {
    env: { ...plainShell, ...project.shell },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [status] = await once(deployment, 'exit').finally(project.stop);

  expect(status).toBe(0);
  const steps = project.commands.map((line) => /^(?:deploy --only |run )?(\S+)/.exec(line)?.[1]).join(' ');
  expect(steps).toMatch(
    /^(functions:secrets:set )+(firestore:indexes ){3}firestore:rules (functions:\S+ )+admin:migrate functions:list functions:delete$/,
  );
  expect(project.commands.filter((line) => !line.includes('--project vine-mesterul-check'))).toEqual([]);
  const deployed = project.functions.map(({ id }) => id);
  expect(deployed).toEqual(expect.arrayContaining(['verifyCode', 'media-photo', 'expireRequests']));
  expect(deployed.join()).not.toContain('FavouriteCopies');
  expect(project.probed).toEqual(expect.arrayContaining(['verifyCode', 'media-photo', 'privacyPage']));
  expect(project.probed).not.toContain('expireRequests');
  expect(readdirSync('functions')).toContain('package-lock.json');

  const secrets = ['CODE_HASH_KEY', 'SMS_HTTP_SECRET', 'SMTP_URL'];
  expect(project.secrets).toEqual(pick(releaseSettings, secrets));
  const bundles = readdirSync('.run/release', { recursive: true }).filter((file) =>
    /(android|ios)\/.*\.js$/.test(file),
  );
  expect(bundles).toHaveLength(2);
  for (const file of [
    DEPLOYED_SETTINGS,
    'functions/lib/all.js',
    ...bundles.map((bundle) => `.run/release/${bundle}`),
  ]) {
    expect(secrets.filter((name) => readFileSync(file, 'utf8').includes(releaseSettings[name]))).toEqual([]);
  }
  expect(parseEnv(readFileSync(DEPLOYED_SETTINGS, 'utf8')).FUNCTIONS_URL).toBe(
    'https://europe-central2-vine-mesterul-check.cloudfunctions.net',
  );
});

test.each([
  ['FIREBASE_APP_ID=', 'FIREBASE_APP_ID is missing'],
  ['MAIL_FROM=', 'MAIL_FROM is missing'],
  ['GOOGLE_MAPS_IOS_KEY=', 'GOOGLE_MAPS_IOS_KEY is missing'],
  ['SMS_HTTP_SECRET=', 'SMS_HTTP_SECRET is missing'],
  ['MEDIA_KEEPER_MODULE=', 'MEDIA_KEEPER_MODULE is missing'],
  ['FIREBASE_PROJECT_ID=demo-vine-mesterul', 'FIREBASE_PROJECT_ID is a placeholder'],
  ['AUTH_EMULATOR_ADDRESS=laptop:9099', 'AUTH_EMULATOR_ADDRESS is an emulator or local address'],
  ['SMTP_URL=smtp://127.0.0.1:2525', 'SMTP_URL is an emulator or local address'],
  [
    'SMS_GATEWAY_MODULE=adapters/../dev/gateways/mailboxSms',
    'SMS_GATEWAY_MODULE names a module in dev/ or test/',
  ],
])('the check fails on %s', (line, cause) => {
  expect(checkWith(line)).toEqual(failure(cause));
});

test.each([
  [
    'the functions',
    'PUSH_SENDER_MODULE',
    "export { LOGINS as pushSender } from '../../dev/logins';",
    'must not contain dev/logins.ts',
  ],
  [
    'the functions',
    'PUSH_SENDER_MODULE',
    "export const pushSender = { as: 'maria@vinemesterul.example' };",
    'contains a test login',
  ],
  [
    'the functions',
    'PUSH_SENDER_MODULE',
    "export const pushSender = { at: 'localhost:8080' };",
    'contains an emulator address',
  ],
  [
    'the app',
    'PUSH_GATEWAY_MODULE',
    "export { LOGINS as pushGateway } from '../../dev/logins';",
    'must not contain dev/logins.ts',
  ],
  [
    'the app',
    'PUSH_GATEWAY_MODULE',
    "const HOST = '10.0.2.2'; export const pushGateway = { at: `${HOST}:8080` };",
    'contains an emulator address',
  ],
])('the check fails on a fault planted in %s (%#)', (_, setting, source, cause) => {
  expect(checkWith(`${setting}=${plant('gateway.ts', source)}`)).toEqual(failure(cause));
});
