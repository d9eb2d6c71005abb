import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import eas from '@/eas.json';
import { PERMISSION_TEXTS } from '@/locales/permissions';
import { plainShell, releaseSettings } from './settings';

// The native projects are generated in a copy that has no dev/ or test/, and are read as text.
const copy = mkdtempSync(path.join(tmpdir(), 'vine-mesterul-'));
const inCopy = (command: string, settings: object) =>
  execSync(command, {
    cwd: copy,
    env: { ...plainShell, ...settings, CI: '1' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
const expo = (command: string, settings = {}) =>
  inCopy(`npx expo ${command}`, { ...releaseSettings, ...settings });
const librarySource = (file: string) => readFileSync(path.join('node_modules', file), 'utf8');

function generated(platform: string, ending: string) {
  const file = readdirSync(path.join(copy, platform), { recursive: true }).find((name) =>
    name.endsWith(ending),
  );
  return readFileSync(path.join(copy, platform, file), 'utf8');
}

beforeAll(() => {
  for (const name of [
    'app.config.ts',
    'app.json',
    'metro.config.js',
    'package.json',
    'tsconfig.json',
    'assets',
    'constants',
    'domain',
    'lib',
    'locales',
    'scripts',
  ]) {
    cpSync(name, path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  expo('prebuild --no-install');
});

afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks only for the permissions we use, is never backed up, and has its scheme and map key', () => {
  const manifest = generated('android', 'main/AndroidManifest.xml');
  const asked = manifest
    .split('\n')
    .filter((line) => line.includes('<uses-permission') && !line.includes('tools:node="remove"'));
  // The picker needs the two storage permissions up to Android 12.
  expect(asked.map((line) => /permission\.(\w+)/.exec(line)?.[1]).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="vinemesterul"');
  expect(manifest).toContain('android:value="android-maps-key"');
  expect(generated('android', 'values/strings.xml')).toContain('>Vine Meșterul<');
});

test('iOS explains each permission in our own words, in both languages, and has its scheme, scenes and map key', () => {
  const info = generated('ios', '/Info.plist');
  // The development client's own permission is removed by a step of every release build.
  expect(generated('ios', 'project.pbxproj')).toContain('Strip Local Network Keys for Release');
  expect(info.match(/NS(?!LocalNetwork)\w+UsageDescription/g)?.sort()).toEqual(
    Object.keys(PERMISSION_TEXTS.ro).sort(),
  );
  for (const expected of ['>vinemesterul<', '>Vine Meșterul<', 'UIApplicationSceneManifest', 'ios-maps-key'])
    expect(info).toContain(expected);
  for (const language of ['ro', 'en']) {
    const strings = generated('ios', `${language}.lproj/InfoPlist.strings`);
    for (const key of Object.keys(PERMISSION_TEXTS.ro))
      expect(strings).toMatch(new RegExp(`${key}"? = "${PERMISSION_TEXTS[language][key]}"`));
  }
});

test.each([
  ['expo-location/ios/LocationModule.swift', 'CMMotionActivityManager', 'Motion'],
  ['expo-calendar/ios/CalendarModule.swift', 'CalendarPermissionsRequester', 'Calendars'],
  ['expo-calendar/ios/CalendarModule.swift', 'CalendarPermissionsRequester', 'CalendarsFullAccess'],
  ['expo-calendar/ios/CalendarModule.swift', 'RemindersPermissionRequester', 'Reminders'],
  ['expo-calendar/ios/CalendarModule.swift', 'RemindersPermissionRequester', 'RemindersFullAccess'],
])('%s compiles %s, so Apple gets a text for %s', (file, compiled, permission) => {
  expect(librarySource(file)).toContain(compiled);
  expect(generated('ios', '/Info.plist')).toContain(`<key>NS${permission}UsageDescription</key>`);
});

test('Android sends Sentry no report of a frozen app, which would skip our scrubbing', () => {
  expect(generated('android', 'main/AndroidManifest.xml')).toContain(
    'android:name="io.sentry.anr.enable" android:value="false"',
  );
});

test('the map inserts a pin among the others, where the version that Expo suggests overwrites one', () => {
  const mapView = librarySource('react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java');
  expect(mapView).toContain('features.add(index');
  expect(mapView).not.toContain('features.set(index');
});

describe('with no settings, as EAS first reads the project', () => {
  const { env } = eas.build.production;

  test('the config takes a project id as `eas init` writes it, and gives it back', () => {
    const link = "{ extra: { eas: { projectId: 'our-project' } } }";
    inCopy(`node -e "require('expo/config').modifyConfigAsync(process.cwd(), ${link})"`, {});
    expect(JSON.parse(inCopy('npx expo config --json', env)).extra).toEqual(
      expect.objectContaining({ eas: { projectId: 'our-project' } }),
    );
  });

  test("Metro's config loads, but bundles nothing", () => {
    const resolver = "require('./metro.config').resolver";
    expect(inCopy(`node -p "typeof ${resolver}"`, eas.build.development.env)).toContain('object');
    expect(() => inCopy(`node -e "${resolver}.resolveRequest({}, './index', 'ios')"`, env)).toThrow(
      'FIREBASE_PROJECT_ID is missing',
    );
  });

  test('no native project is generated', () => {
    expect(() => inCopy('npx expo prebuild --no-install', env)).toThrow('FIREBASE_PROJECT_ID is missing');
  });
});

test('a production build itself refuses an emulator address', () => {
  expect(() => expo('config', { AUTH_EMULATOR_ADDRESS: 'laptop:9099' })).toThrow(
    'AUTH_EMULATOR_ADDRESS is an emulator',
  );
});
