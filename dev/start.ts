import { demoStack, isForPhone } from './demoStack';
import { setTimeout } from 'node:timers/promises';
import { APP_NAME, APP_SCHEME } from '@/constants/app';
import { migrate } from '@/functions/src/migrations/migrate';
import { builtFunctions } from './builtFunctions';
import { handlerCaller } from './callHandler';
import { LOGINS } from './logins';
import { demoPeople } from './mailbox/demoPeople';
import { startMailbox } from './mailbox/server';
import { seedDemo } from './seed/seedDemo';
import { startEmulators } from './stack/emulators';
import { claimPorts } from './stack/ports';
import { fail, runCommand, startProcess } from './stack/processes';
import { KEEP_DATA, keepSaving, restoreSignIns } from './stack/savedData';
import { startTicker } from './ticker';

const { host, ports } = demoStack;
const appUrl = `http://${host}:${ports.app}`;

/** Resolves once the browser's bundle is built, so that the first visit does not wait on a blank page. */
async function startExpo(): Promise<void> {
  const expo = startProcess(
    'expo',
    ['start', '--dev-client', isForPhone ? '--lan' : '--localhost', '--port', String(ports.app)],
    {
      // Expo listens on `localhost`, which may otherwise mean IPv6 alone.
      env: { ...process.env, NODE_OPTIONS: '--dns-result-order=ipv4first' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  expo.on('exit', () => fail('Expo has stopped.'));

  let page: Response | null = null;
  while (!page) page = await fetch(appUrl).catch(() => setTimeout(500, null));
  const bundle = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  await (await fetch(`${appUrl}${bundle}`)).arrayBuffer();
}

async function migrateDemo(): Promise<void> {
  const migration = migrate();
  const isSlow = (await Promise.race([migration, setTimeout(3000, 'slow')])) === 'slow';
  if (isSlow) console.log("Bringing the demo's data up to this version, which can take a few minutes…");
  for (const format of await migration) console.log(`The demo's data is now in format ${format}.`);
}

async function startServer(): Promise<void> {
  const mailbox = await startMailbox(demoStack);
  await startEmulators(demoStack, KEEP_DATA);
  await restoreSignIns(demoStack);
  await seedDemo();
  await migrateDemo();
  await keepSaving(demoStack);
  mailbox.offerSteps(demoPeople(handlerCaller(builtFunctions)));
  startTicker(demoStack);
}

runCommand(async () => {
  await claimPorts(demoStack);
  console.log('Starting the emulators, the mailbox and Expo…');
  await Promise.all([startServer(), startExpo()]);
  console.log(`
${APP_NAME} is running. Ctrl+C stops it and keeps the data.

  In a browser         ${appUrl}
  Development build    ${APP_SCHEME}://expo-development-client/?url=${encodeURIComponent(appUrl)}
  Mailbox, for codes   http://${host}:${ports.mailbox}

Test logins:
${Object.entries(LOGINS)
  .map(([role, email]) => `  ${role.padEnd(20)} ${email}`)
  .join('\n')}
`);
});
