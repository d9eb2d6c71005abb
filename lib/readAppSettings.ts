import { boolean, object, string } from 'yup';
import { checkSettings, OPERATOR_SETTINGS, operatorFrom, requiredSetting } from '../domain/input/settings';
import { version } from '../package.json';
import type { Environment, Operator } from '../types/settings';

export type AppSettings = {
  version: string;
  appStoreUrl: string;
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Each is `host:port`. */
  emulators: { auth?: string; firestore?: string; functions?: string };
  sentryDsn?: string;
  mapKeys: { android?: string; ios?: string };
  smsSignIn: boolean;
  smsAlerts: boolean;
  pushReachesClosedApp: boolean;
  operator: Operator;
};

const hostAndPort = string().matches(/^[^:/]+:\d+$/, '${path} must be host:port');

const schema = object({
  ...OPERATOR_SETTINGS,
  FIREBASE_API_KEY: requiredSetting(),
  FIREBASE_PROJECT_ID: requiredSetting(),
  FIREBASE_APP_ID: requiredSetting(),
  AUTH_EMULATOR_ADDRESS: hostAndPort,
  FIRESTORE_EMULATOR_ADDRESS: hostAndPort,
  FUNCTIONS_EMULATOR_ADDRESS: hostAndPort,
  APP_STORE_URL: string().url().default('https://apps.apple.com/'),
  SENTRY_DSN: string().url(),
  GOOGLE_MAPS_ANDROID_KEY: string(),
  GOOGLE_MAPS_IOS_KEY: string(),
  PUSH_SENDER_MODULE: string(),
  SMS_GATEWAY_MODULE: string(),
  SMS_ALERTS: boolean().default(true).typeError('${path} must be true or false'),
});

/** Runs when the app is built or served. The app itself reads the result from `lib/settings`. */
export function readAppSettings(env: Environment): AppSettings {
  const values = checkSettings(schema, env);
  const hasSms = values.SMS_GATEWAY_MODULE !== undefined;
  return {
    version,
    appStoreUrl: values.APP_STORE_URL,
    firebase: {
      apiKey: values.FIREBASE_API_KEY,
      projectId: values.FIREBASE_PROJECT_ID,
      appId: values.FIREBASE_APP_ID,
    },
    emulators: {
      auth: values.AUTH_EMULATOR_ADDRESS,
      firestore: values.FIRESTORE_EMULATOR_ADDRESS,
      functions: values.FUNCTIONS_EMULATOR_ADDRESS,
    },
    sentryDsn: values.SENTRY_DSN,
    mapKeys: { android: values.GOOGLE_MAPS_ANDROID_KEY, ios: values.GOOGLE_MAPS_IOS_KEY },
    smsSignIn: hasSms,
    smsAlerts: hasSms && values.SMS_ALERTS,
    pushReachesClosedApp: values.PUSH_SENDER_MODULE !== undefined,
    operator: operatorFrom(values),
  };
}
