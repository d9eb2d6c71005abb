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

/** Runs a command's steps so that no process outlives it, however it ends. */
export function runCommand(steps: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  const fail = (error: unknown): void => {
    if (!stopping) console.error(`\n${error instanceof Error ? error.message : String(error)}`);
    void shutDown(1);
  };
  process.on('uncaughtException', fail);
  steps().catch(fail);
}

/**
 * In a process group of its own, so that it gets one interrupt from us and none from the terminal:
 * a second one makes the emulators quit without saving.
 */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { ...options, detached: true });
  onShutdown(async () => {
    if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-child.pid, 'SIGINT');
    await once(child, 'exit');
  });
  return child;
}
