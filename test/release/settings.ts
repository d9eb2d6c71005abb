import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export const SETTINGS_FILE = 'test/fixtures/release.env';
export const releaseSettings = parseEnv(readFileSync(SETTINGS_FILE, 'utf8'));

/** Without the test stack's settings, which point at the emulators. */
export const plainShell = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  NODE_OPTIONS: process.env.NODE_OPTIONS,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  METADATA_SERVER_DETECTION: 'none',
};
