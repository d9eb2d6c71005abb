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
// Screen and browser tests each empty the database, so `npm test` gives the former a stack of their own.
const isForScreens = process.env.TEST_STACK === 'screens';
const firstPort = Number(process.env.TEST_FIRST_PORT ?? 18100) + (isForScreens ? SERVICES.length : 0);

export const testStack: Stack = {
  projectId: isForScreens ? 'demo-vine-mesterul-screens' : 'demo-vine-mesterul-test',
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
