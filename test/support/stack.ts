import { environmentOf, LOOPBACK, type Stack } from '../../dev/stack/stack';

const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'mailbox',
  'smtp',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
  'inspector',
];
const firstPort = Number(process.env.TEST_FIRST_PORT ?? 18100);

export const testStack: Stack = {
  projectId: 'demo-vine-mesterul-test',
  listenOn: LOOPBACK,
  host: LOOPBACK,
  ports: Object.fromEntries(SERVICES.map((name, index) => [name, firstPort + index])) as Stack['ports'],
};

export const appUrl = `http://${LOOPBACK}:${testStack.ports.app}`;

// Importing this module points the whole process at the test stack.
Object.assign(process.env, environmentOf(testStack), {
  GOOGLE_MAPS_ANDROID_KEY: 'test-key',
  GOOGLE_MAPS_IOS_KEY: 'test-key',
});
