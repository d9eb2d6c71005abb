import { captureException, close, flush, getClient, setUser, addBreadcrumb } from '@sentry/react-native';
import { startCrashReports } from '@/lib/crashReports';
import { settings } from '@/lib/settings';

// Sentry's native module is what sends a report, so its double is where one can be read.
const mockSent: string[] = [];
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const answers = {
    initNativeSdk: async () => true,
    captureEnvelope: async (base64: string) => mockSent.push(Buffer.from(base64, 'base64').toString()),
  };
  const sentry = new Proxy(answers, {
    get: (known, name) => known[name] ?? (name === 'then' ? undefined : async () => null),
  });
  const withSentry = (find) => (name: string) => (name === 'RNSentry' ? sentry : find(name));
  return { get: withSentry(registry.get), getEnforcing: withSentry(registry.getEnforcing) };
});

afterAll(() => close());

test('a crash report says where the code failed, and nothing about the person', async () => {
  // In development Sentry asks Metro to name stack frames.
  Object.assign(globalThis, { __DEV__: false });
  settings.sentryDsn = 'https://key@crashes.vinemesterul.test/1';
  startCrashReports();
  expect(getClient()?.getDsn()?.host).toBe('crashes.vinemesterul.test');

  setUser({ email: 'maria@mail.test' });
  addBreadcrumb({ message: 'opened Str. Teilor nr. 14' });
  captureException(new Error('Could not save Str. Teilor nr. 14'), { extra: { lat: 46.77123 } });
  captureException(new TypeError('Cannot read +40722123456 of maria@mail.test'));
  await flush();

  expect(mockSent).toHaveLength(2);
  expect(mockSent.join()).toContain('Cannot read … of …');
  expect(mockSent.join()).toContain('"stacktrace"');
  expect(mockSent.join()).not.toMatch(/Teilor|maria@|40722123456|46\.77123/);
});
