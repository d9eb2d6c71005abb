import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

type Stop = () => unknown;

const stops: Stop[] = [];
let stopping: Promise<never> | undefined;

export function onShutdown(stop: Stop): void {
  stops.push(stop);
}

/** Stops everything, the last started first, and exits. */
export function shutDown(exitCode: number): Promise<never> {
  stopping ??= (async () => {
    for (const stop of stops.reverse()) await stop();
    process.exit(exitCode);
  })();
  return stopping;
}

/** Says why, unless we are stopping already, and stops everything. */
export function fail(error: unknown): void {
  if (!stopping) console.error(`\n${error instanceof Error ? error.message : String(error)}`);
  void shutDown(1);
}

/** Runs a command's steps so that no process outlives it, however it ends. */
export function runCommand(steps: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  process.on('uncaughtException', fail);
  steps().catch(fail);
}

export function hasEnded({ exitCode, signalCode }: ChildProcess): boolean {
  return exitCode !== null || signalCode !== null;
}

/** Interrupts a process group once its own input ends, which happens however we die, `kill -9` included. */
function startWatchdog(group: number): ChildProcess {
  return spawn('sh', ['-c', `read -r _; kill -s INT -- -${group}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
}

/**
 * In a process group of its own, so that it gets one interrupt from us and none from the terminal:
 * a second one makes the emulators quit without saving.
 */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { ...options, detached: true });
  if (child.pid === undefined) return child;
  const watchdog = startWatchdog(child.pid);
  child.on('exit', () => watchdog.kill());
  onShutdown(async () => {
    if (hasEnded(child)) return;
    watchdog.stdin?.end();
    await once(child, 'exit');
  });
  return child;
}
