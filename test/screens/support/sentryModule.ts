import { NativeModules } from 'react-native';

/** Sentry's native module is what sends a report. Import this before Sentry, which looks for it as it loads. */
export const sentReports: string[] = [];

/** What the native side was started with. */
export const nativeOptions = {};

const answers = {
  initNativeSdk: async (options: object) => Boolean(Object.assign(nativeOptions, options)),
  captureEnvelope: async (base64: string) => sentReports.push(Buffer.from(base64, 'base64').toString()),
};

NativeModules.RNSentry = new Proxy(answers, { get: (known, name) => known[name] ?? (async () => null) });
