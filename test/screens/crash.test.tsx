import { nativeOptions, sentReports } from './support/sentryModule';
import { captureException, close, flush, getClient, setUser, addBreadcrumb } from '@sentry/react-native';
import { catchEarlyCrashes } from '@/lib/crashReports';
import { settings } from '@/lib/settings';

const enablePromiseRejectionTracker = jest.fn();

beforeAll(() => {
  // In development Sentry asks Metro to name stack frames.
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  settings.sentryDsn = 'https://key@crashes.vinemesterul.test/1';
});

afterAll(() => close());

test('a crash before Sentry has started is reported, and then ends the app as usual', async () => {
  const crash = new TypeError('undefined is not a function');
  const ended = new Promise((resolve) => ErrorUtils.setGlobalHandler((...given) => resolve(given)));
  catchEarlyCrashes();
  expect(getClient()).toBeUndefined();

  ErrorUtils.getGlobalHandler()(crash, true);

  expect(await ended).toEqual([crash, true]);
  expect(sentReports.splice(0)).toEqual([expect.stringMatching(/"fatal".*undefined is not a function/s)]);
});

test('rejections are tracked from the start too', async () => {
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new RangeError('Invalid time value'));
  await flush();

  expect(sentReports.splice(0)).toEqual([expect.stringContaining('Invalid time value')]);
});

test('the native side, which is never given our scrubbing, reports nothing by itself', () => {
  expect(nativeOptions).not.toHaveProperty('beforeSend');
  expect(nativeOptions).toMatchObject({
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
  });
});

test('a crash report says where the code failed, and nothing about the person', async () => {
  expect(getClient()?.getDsn()?.host).toBe('crashes.vinemesterul.test');

  setUser({ email: 'maria@mail.test' });
  addBreadcrumb({ message: 'opened Str. Teilor nr. 14' });
  captureException(new Error('Could not save Str. Teilor nr. 14'), { extra: { lat: 46.77123 } });
  captureException(new TypeError('Cannot read +40722123456 of maria@mail.test'));
  await flush();

  expect(sentReports).toHaveLength(2);
  expect(sentReports.join()).toContain('Cannot read … of …');
  expect(sentReports.join()).toContain('"stacktrace"');
  expect(sentReports.join()).not.toMatch(/Teilor|maria@|40722123456|46\.77123/);
});
