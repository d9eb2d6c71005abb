import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PERMISSION_TEXTS } from '@/locales/permissions';
import { plainShell, releaseSettings } from './settings';

// The native projects are generated in a copy that has no dev/ or test/, and are read as text.
const copy = mkdtempSync(path.join(tmpdir(), 'vine-mesterul-'));
const expo = (command: string, settings = {}) =>
  execSync(`npx expo ${command}`, {
    cwd: copy,
    env: { ...plainShell, ...releaseSettings, ...settings, CI: '1' },
    stdio: 'pipe',
  });

function generated(platform: string, ending: string) {
  const file = readdirSync(path.join(copy, platform), { recursive: true }).find((name) =>
    name.endsWith(ending),
  );
  return readFileSync(path.join(copy, platform, file), 'utf8');
}

beforeAll(() => {
  for (const name of [
    'app.config.ts',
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

test('iOS explains exactly three permissions, in both languages, and has its scheme, scenes and map key', () => {
  const info = generated('ios', '/Info.plist');
  // The development client's own permission is removed by a step of every release build.
  expect(generated('ios', 'project.pbxproj')).toContain('Strip Local Network Keys for Release');
  expect(info.match(/NS(?!LocalNetwork)\w+UsageDescription/g)?.sort()).toEqual(
    Object.keys(PERMISSION_TEXTS.ro).sort(),
  );
  for (const expected of ['>vinemesterul<', '>Vine Meșterul<', 'UIApplicationSceneManifest', 'ios-maps-key'])
    expect(info).toContain(expected);
  for (const language of ['ro', 'en']) {
    expect(generated('ios', `${language}.lproj/InfoPlist.strings`)).toContain(
      PERMISSION_TEXTS[language].NSCameraUsageDescription,
    );
  }
});

test('a production build itself refuses an emulator address', () => {
  expect(() => expo('config', { AUTH_EMULATOR_ADDRESS: 'laptop:9099' })).toThrow(
    'AUTH_EMULATOR_ADDRESS is an emulator',
  );
});
