import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { onShutdown } from './processes';
import { folderOf, type Stack } from './stack';

type Listeners = Pick<Stack, 'listenOn' | 'ports'>;
type Run = Listeners & { pid: number };

/** How long the emulators of a killed run may take to save and stop. */
const WINDING_DOWN_MS = 30_000;

function isFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

async function takenPorts({ listenOn, ports }: Listeners): Promise<string[]> {
  const taken: string[] = [];
  for (const [service, port] of Object.entries(ports))
    if (!(await isFree(port, listenOn))) taken.push(`${port} (${service})`);
  return taken;
}

/** A process id is given out again, so the launcher's own port must be in use too. */
async function isRunning({ pid, listenOn, ports }: Run): Promise<boolean> {
  try {
    process.kill(pid, 0);
  } catch {
    return false;
  }
  return !(await isFree(ports.mailbox, listenOn));
}

async function waitForEnd(earlier: Run): Promise<void> {
  if (await isRunning(earlier)) {
    throw new Error(`The demo is already running from this folder, on port ${earlier.ports.app}.
Two would overwrite each other's data: stop it, or start the second in another clone with DEMO_PORT_OFFSET.`);
  }
  const deadline = Date.now() + WINDING_DOWN_MS;
  while (Date.now() < deadline && (await takenPorts(earlier)).length > 0) await setTimeout(250);
}

/** Resolves once the stack's ports and folder are free for this run, or throws with the way out. */
export async function claimPorts(stack: Stack): Promise<void> {
  const runFile = path.join(folderOf(stack), 'running.json');
  if (existsSync(runFile)) await waitForEnd(JSON.parse(readFileSync(runFile, 'utf8')) as Run);
  rmSync(runFile, { force: true });

  const taken = await takenPorts(stack);
  if (taken.length > 0) {
    throw new Error(`Another program is using port ${taken.join(', ')}. Stop it, or move all of the demo's ports:
  DEMO_PORT_OFFSET=${Number(process.env.DEMO_PORT_OFFSET ?? 0) + 10} npm start`);
  }
  const run: Run = { pid: process.pid, listenOn: stack.listenOn, ports: stack.ports };
  mkdirSync(folderOf(stack), { recursive: true });
  writeFileSync(runFile, JSON.stringify(run));
  onShutdown(() => rmSync(runFile, { force: true }));
}
