import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { folderOf, LOOPBACK } from '@/dev/stack/stack';
import { freePorts } from './freePorts';
import { plainShell } from './settings';

// The demo's launcher with one small service, which like the emulators takes a moment to stop.
const SERVICE = `require('net').createServer().listen(Number(process.argv[1]), '${LOOPBACK}', () => console.log('ready'));
  process.on('SIGINT', () => setTimeout(process.exit, 2500));`;
const LAUNCHER = `const { runCommand, startProcess } = require('./dev/stack/processes');
  const [stack, service] = JSON.parse(process.argv[1]);
  runCommand(async () => {
    await require('./dev/stack/ports').claimPorts(stack);
    require('net').createServer().listen(stack.ports.mailbox, stack.listenOn);
    startProcess('node', ['-e', service, stack.ports.app], { stdio: ['ignore', 'inherit', 'ignore'] });
  });`;

const stack = { projectId: 'demo-launcher-test', listenOn: LOOPBACK, ports: { app: 0, mailbox: 0 } };
const started: ReturnType<typeof spawn>[] = [];

/** `outcome` is `ready`, or why it did not start. */
async function launch() {
  const launcher = spawn('node', ['--import', 'tsx', '-e', LAUNCHER, JSON.stringify([stack, SERVICE])], {
    env: plainShell,
    detached: true,
  });
  started.push(launcher);
  const outcome = await Promise.race([once(launcher.stdout, 'data'), text(launcher.stderr)]);
  return { pid: launcher.pid!, outcome: String(outcome).trim() };
}

function demoPorts(DEMO_PORT_OFFSET?: string) {
  const script = "JSON.stringify(Object.values(require('./dev/demoStack').demoStack.ports))";
  return spawnSync('node', ['--import', 'tsx', '-p', script], {
    env: { ...plainShell, DEMO_PORT_OFFSET },
    encoding: 'utf8',
  });
}

beforeEach(async () => {
  stack.ports = await freePorts(['app', 'mailbox']);
});

afterEach(() => {
  started.splice(0).forEach((launcher) => launcher.kill('SIGKILL'));
  rmSync(folderOf(stack), { recursive: true, force: true });
});

test('after kill -9 of its process group its children end, and the next start waits for them', async () => {
  const first = await launch();
  expect(first.outcome).toBe('ready');

  process.kill(-first.pid, 'SIGKILL');

  expect((await launch()).outcome).toBe('ready');
});

test('a port that is taken is named, with the way out', async () => {
  const port = stack.ports.app;
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const { outcome } = await launch().finally(() => server.close());
  expect(outcome).toContain(`port ${port} (app)`);
  expect(outcome).toContain('DEMO_PORT_OFFSET=10 npm start');
});

test('a second start on the same data is refused', async () => {
  await launch();
  expect((await launch()).outcome).toContain('already running from this folder');
});

test('DEMO_PORT_OFFSET moves every port, and must be a number', () => {
  const usual = JSON.parse(demoPorts().stdout);
  expect(usual).toEqual(expect.arrayContaining([8081, 9099, 8080, 5001, 8025]));
  expect(JSON.parse(demoPorts('10').stdout)).toEqual(usual.map((port) => port + 10));
  expect(demoPorts('ten')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^DEMO_PORT_OFFSET must be/),
  });
});
