import { parseArgs } from 'node:util';

/** Reads `--project`. The server's code takes its project from here as it loads, so import that afterwards. */
export function chooseProject(command: string): string {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error(`Usage: npm run ${command} -- --project <id>`);
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });
  return project;
}
