import { execFileSync } from 'node:child_process';
import { ROOT } from '../gateways';

export type FirebaseCli = {
  /** Shows the command's output. */
  run(args: string[], input?: string): void;
  /** Returns it. */
  read(args: string[]): string;
};

/** The Firebase CLI on one project. It never asks a question, so a deployment goes the same way in CI. */
export function firebaseCli(projectId: string): FirebaseCli {
  const execute = (args: string[], output: 'inherit' | 'pipe', input?: string): string =>
    execFileSync('firebase', [...args, '--project', projectId, '--non-interactive'], {
      cwd: ROOT,
      encoding: 'utf8',
      input,
      stdio: ['pipe', output, 'inherit'],
    });
  return {
    run: (args, input) => void execute(args, 'inherit', input),
    read: (args) => execute(args, 'pipe'),
  };
}
