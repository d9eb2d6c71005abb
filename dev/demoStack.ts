import { networkInterfaces } from 'node:os';
import { environmentOf, LOOPBACK, type Stack } from './stack/stack';

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer is on no network that a phone could reach.');
  return found.address;
}

export const isForPhone = process.argv.includes('--phone');

export const demoStack: Stack = {
  projectId: 'demo-vine-mesterul',
  listenOn: isForPhone ? '0.0.0.0' : LOOPBACK,
  host: isForPhone ? addressOnLocalNetwork() : LOOPBACK,
  ports: {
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
  },
};

// Importing this module points the whole process at the demo, so it comes before any that loads Firebase.
Object.assign(process.env, environmentOf(demoStack));
