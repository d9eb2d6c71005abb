import path from 'node:path';
import { FUNCTIONS_REGION } from '../../constants/app';
import { ROOT } from '../../scripts/gateways';

type Service =
  | 'app'
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'mailbox'
  | 'smtp'
  | 'hub'
  | 'logging'
  | 'firestoreSocket'
  | 'eventarc'
  | 'tasks'
  | 'inspector';

/** One set of local services: the demo's, or the tests'. */
export type Stack = {
  /** A `demo-` project can reach no real Firebase service. */
  projectId: `demo-${string}`;
  /** Where what the app talks to listens, and the address that the app knows it by. */
  listenOn: string;
  host: string;
  ports: Record<Service, number>;
};

export const LOOPBACK = '127.0.0.1';

/** Holds the stack's built functions, data and logs. */
export function folderOf({ projectId }: { projectId: string }): string {
  return path.join(ROOT, '.run', projectId);
}

export function functionsUrlOf({ projectId, host, ports }: Stack): string {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
}

/** Every setting of the app and the functions, and what the tools need to stay on this machine. */
export function environmentOf(stack: Stack): Record<string, string> {
  const { projectId, host, ports } = stack;
  return {
    BUILD_PROFILE: 'development',
    FIREBASE_PROJECT_ID: projectId,
    FIREBASE_API_KEY: 'demo-key',
    FIREBASE_APP_ID: 'demo-app',
    AUTH_EMULATOR_ADDRESS: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_ADDRESS: `${host}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_ADDRESS: `${host}:${ports.functions}`,
    FUNCTIONS_URL: functionsUrlOf(stack),
    ...(host === LOOPBACK && { APP_LINK_PREFIX: `http://${host}:${ports.app}/` }),
    OPERATOR_NAME: 'Vine Meșterul Demo SRL',
    OPERATOR_ADDRESS: 'Str. Exemplului nr. 1, Cluj-Napoca',
    OPERATOR_REGISTRATION: 'J12/0000/2027',
    SUPPORT_EMAIL: 'ajutor@vinemesterul.example',
    MAIL_FROM: 'alerte@vinemesterul.example',
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    CODE_HASH_KEY: 'demo-key-for-local-emulators-and-nothing-else',
    CODES_PER_CALLER_HOUR: '100000',
    SMS_CODES_PER_DAY: '100000',
    SMS_ALERTS_PER_DAY: '100000',
    SMS_GATEWAY_MODULE: 'dev/gateways/mailboxSms',
    MAILBOX_URL: `http://${LOOPBACK}:${ports.mailbox}`,
    MEDIA_STORE_MODULE: 'adapters/media/app',
    MEDIA_KEEPER_MODULE: 'adapters/media/server',
    PUSH_GATEWAY_MODULE: 'adapters/push/inboxPush',

    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    // Google's libraries would otherwise probe the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    // A `.env` holds a real project's settings.
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  };
}
