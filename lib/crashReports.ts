import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';
import { settings } from './settings';

// The engine words these from names in the code. Any other message may quote what someone typed.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

function scrubException({ type = 'Error', value, stacktrace, mechanism }: Exception): Exception {
  const message = ENGINE_ERRORS.includes(type) ? value?.replace(/\S*[\d@]\S*/g, '…') : undefined;
  return {
    type,
    value: message,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Keeps a fixed list of fields, so whatever a later Sentry adds stays on the phone too. */
function scrub(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
  } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

type Hermes = {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

let hasStarted = false;

export function startCrashReports(): void {
  if (hasStarted) return;
  hasStarted = true;
  init({
    dsn: settings.sentryDsn,
    enabled: settings.sentryDsn !== undefined,
    sendDefaultPii: false,
    // Breadcrumbs record console output and request URLs, on the native side too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // What the native side reports by itself never passes `beforeSend`, so it only stores and sends ours.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: scrub,
  });
}

/** Sentry lets the first screen go first. A crash before that starts it at once, and is handed to it. */
export function catchEarlyCrashes(): void {
  const endApp = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (hasStarted) return endApp(error, isFatal);
    startCrashReports();
    // This is now Sentry's handler, which calls ours again when it has stored the report.
    ErrorUtils.getGlobalHandler()(error, isFatal);
  });
  // Hermes has one tracker. Sentry's replaces this one, and without Sentry React Native keeps its own.
  if (settings.sentryDsn)
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_, error) => reportCrash(error),
    });
}

/** For a failure that the app has outlived. */
export function reportCrash(error: unknown): void {
  startCrashReports();
  captureException(error);
}
