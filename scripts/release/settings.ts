import path from 'node:path';
import { readAppSettings, type AppSettings } from '../../lib/readAppSettings';
import type { Environment } from '../../types/settings';
import { ROOT } from '../gateways';

const OUR_SETTINGS =
  /^(FIREBASE_(API_KEY|PROJECT_ID|APP_ID)|(OPERATOR|SMS|GOOGLE_MAPS)_\w+|(MEDIA|PUSH)_\w+_MODULE|\w+_EMULATOR_(ADDRESS|HOST)|SUPPORT_EMAIL|MAIL_FROM|SMTP_URL|CODE_HASH_KEY|FUNCTIONS_URL|APP_LINK_PREFIX|SENTRY_DSN)$/;
const PLACEHOLDER = /change.?me|placeholder|^your[-_ ]|^demo-|^todo$|\bexample\.(com|org|net)\b|\.example\b/i;
const THIS_MACHINE = /\b(localhost|127\.\d+\.\d+\.\d+|0\.0\.0\.0|10\.0\.2\.2)\b|\[::1\]/;

/** A development build runs without these, with no map and no crash reports. */
const NEEDED_FOR_RELEASE = ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY', 'SENTRY_DSN'];

/** Every build is held to a release's rules unless it says that it is for development. */
export function isRelease(env: Environment): boolean {
  return env.BUILD_PROFILE !== 'development';
}

function isDevModule(file: string): boolean {
  return /^(dev|test)[\\/]/.test(path.relative(ROOT, path.resolve(ROOT, file)));
}

export function refuseDevModule(file: string): void {
  if (isDevModule(file))
    throw new Error(`A release must not contain ${path.relative(ROOT, path.resolve(ROOT, file))}.`);
}

function faultOf(name: string, value: string): string | false {
  if (name.includes('_EMULATOR_') || THIS_MACHINE.test(value)) return 'is an emulator or local address';
  if (name.endsWith('_MODULE') && isDevModule(value)) return 'names a module in dev/ or test/';
  return PLACEHOLDER.test(value) && 'is a placeholder';
}

/** Throws one error that names each setting unfit for a release, and never its value. */
export function refuseUnfitSettings(env: Environment): void {
  const unfit = Object.entries(env).flatMap(([name, value]) => {
    const fault = OUR_SETTINGS.test(name) && value && faultOf(name, value.trim());
    return fault ? [`${name} ${fault}`] : [];
  });
  const needed = [...NEEDED_FOR_RELEASE, ...(env.MEDIA_STORE_MODULE ? ['MEDIA_KEEPER_MODULE'] : [])];
  const missing = needed.filter((name) => !env[name]?.trim()).map((name) => `${name} is missing`);
  if (unfit.length + missing.length > 0)
    throw new Error(`These settings cannot be released:\n- ${[...missing, ...unfit].join('\n- ')}`);
}

/** The app's settings. Throws if this kind of build must not be made with them. */
export function buildSettings(env: Environment): AppSettings {
  const settings = readAppSettings(env);
  if (isRelease(env)) refuseUnfitSettings(env);
  return settings;
}

/** EAS loads the Expo and Metro configs before it has fetched any setting. */
export function buildSettingsIfGiven(env: Environment): AppSettings | undefined {
  return env.FIREBASE_PROJECT_ID ? buildSettings(env) : undefined;
}
