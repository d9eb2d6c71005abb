import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { FUNCTIONS_REGION } from '@/constants/app';
import { indexes } from '@/firestore.indexes.json';

const CPU_QUOTA = 20;

export const deployedByCli = (id: string) => ({
  id,
  region: FUNCTIONS_REGION,
  codebase: 'default',
  labels: { 'deployment-tool': 'cli-firebase' },
  isPublic: true,
});

/**
 * A Firebase project on a local port, which behaves as firebase-tools' source does. `shell` points a script at it:
 * its `firebase` and `npm` commands, its Google credentials and its requests to cloudfunctions.net.
 */
export async function startStandInProject() {
  const project = {
    commands: [] as string[],
    secrets: {} as Record<string, string>,
    functions: [] as ReturnType<typeof deployedByCli>[],
    probed: [] as string[],
    /** What each listing of the indexes shows, before they are ready. */
    indexStates: [] as string[],
    failsToCreate: '',
  };

  function deploy(names: string[], isForced: boolean) {
    if (!isForced) throw new Error('Pass the --force option to deploy functions with a failure policy');
    if (names.length > CPU_QUOTA) throw new Error('Quota exceeded for total allowable CPU');
    // Only a creation that succeeds sets the invoker; an update never does.
    const created = names.filter((name) => !project.functions.some(({ id }) => id === name));
    project.functions.push(
      ...created.map((id) => ({ ...deployedByCli(id), isPublic: id !== project.failsToCreate })),
    );
    if (created.includes(project.failsToCreate)) throw new Error('There was an error deploying functions');
  }

  function run(args: string[], input = ''): string {
    const [command, ...rest] = args;
    project.commands.push(args.join(' '));
    if (command === 'functions:list') return JSON.stringify({ status: 'success', result: project.functions });
    if (command === 'firestore:indexes') {
      const state = project.indexStates.shift() ?? 'READY';
      return indexes.map(({ collectionGroup }) => `[${state}] (${collectionGroup}) --`).join('\n');
    }
    if (command === 'functions:secrets:set') project.secrets[rest[0]] = input;
    if (command === 'functions:delete' && rest.includes('--force'))
      project.functions = project.functions.filter(({ id }) => !rest.includes(id));
    if (command === 'deploy' && rest[1].startsWith('functions'))
      deploy(rest[1].replaceAll('functions:', '').split(','), rest.includes('--force'));
    return '';
  }

  const server = createServer(async (request, response) => {
    const name = request.url!.slice(1);
    response.setHeader('content-type', 'application/json');
    if (name === 'token') return response.end(JSON.stringify({ access_token: 'local', expires_in: 3600 }));
    if (name === 'command') {
      return json(request)
        .then(({ args, input }) => response.end(run(args, input)))
        .catch(({ message }) => response.writeHead(500).end(message));
    }
    project.probed.push(name);
    const found = project.functions.find(({ id }) => id === name);
    response.writeHead(found ? (found.isPublic ? 400 : 403) : 404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const folder = mkdtempSync(path.join(tmpdir(), 'stand-in-project-'));
  const plant = (name: string, text: string) => {
    writeFileSync(path.join(folder, name), text, { mode: 0o755 });
    return path.join(folder, name);
  };
  const command = `#!/usr/bin/env node
    const body = JSON.stringify({ args: process.argv.slice(2), input: require('fs').readFileSync(0, 'utf8') });
    fetch('${url}/command', { method: 'POST', body }).then(async (answer) => {
      console.log(await answer.text());
      process.exitCode = answer.ok ? 0 : 1;
    });`;
  plant('firebase', command);
  plant('npm', command);
  const redirect = `const { fetch } = globalThis;
    globalThis.fetch = (address, options) =>
      fetch(String(address).replace(/^https:..[\\w-]+.cloudfunctions.net/, '${url}'), options);`;
  const credentials = {
    type: 'external_account',
    audience: 'local',
    subject_token_type: 'urn:ietf:params:oauth:token-type:jwt',
    token_url: `${url}/token`,
    credential_source: { file: plant('subject', 'local') },
  };

  return Object.assign(project, {
    url,
    cli: { run, read: run },
    shell: {
      PATH: `${folder}:${process.env.PATH}`,
      NODE_OPTIONS: `--require ${plant('redirect.cjs', redirect)} ${process.env.NODE_OPTIONS ?? ''}`,
      GOOGLE_APPLICATION_CREDENTIALS: plant('credentials.json', JSON.stringify(credentials)),
      // Google's library would otherwise look the project up.
      GOOGLE_CLOUD_PROJECT: 'stand-in',
    },
    stop() {
      server.close();
      rmSync(folder, { recursive: true });
    },
  });
}
