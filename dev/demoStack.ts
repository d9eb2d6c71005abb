import { networkInterfaces } from 'node:os';
import { mapValues } from 'es-toolkit';
import { environmentOf, LOOPBACK, type Stack } from './stack/stack';

const USUAL_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  mailbox: 8025,
  smtp: 2525,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9329,
};
const HIGHEST_OFFSET = 65_535 - Math.max(...Object.values(USUAL_PORTS));

/** A throw as this module loads would bury the reason in a stack trace. */
function refuseToStart(reason: string): never {
  console.error(reason);
  process.exit(1);
}

function portOffset(): number {
  const offset = Number(process.env.DEMO_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > HIGHEST_OFFSET)
    refuseToStart(`DEMO_PORT_OFFSET must be a whole number from 0 to ${HIGHEST_OFFSET}.`);
  return offset;
}

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) refuseToStart('This computer is on no network that a phone could reach.');
  return found.address;
}

export const isForPhone = process.argv.includes('--phone');

export const demoStack: Stack = {
  projectId: 'demo-vine-mesterul',
  listenOn: isForPhone ? '0.0.0.0' : LOOPBACK,
  host: isForPhone ? addressOnLocalNetwork() : LOOPBACK,
  ports: mapValues(USUAL_PORTS, (port) => port + portOffset()),
};

// Importing this module points the whole process at the demo, so it comes before any that loads Firebase.
Object.assign(process.env, environmentOf(demoStack));
