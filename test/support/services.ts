import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { startMailbox } from '@/dev/mailbox/server';
import { startEmulators } from '@/dev/stack/emulators';
import { testStack } from './stack';

export const WEB_BUILD = '.run/web';

/** The emulators, the mailbox and a server for the exported web app. */
export async function startServices(functionsEntry?: string) {
  mkdirSync(WEB_BUILD, { recursive: true });
  const web = createServer(sirv(WEB_BUILD, { single: true, dev: true, etag: true })).listen(
    testStack.ports.app,
    testStack.listenOn,
  );
  await Promise.all([
    once(web, 'listening'),
    startMailbox(testStack),
    startEmulators(testStack, [], functionsEntry),
  ]);
}
