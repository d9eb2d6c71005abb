import path from 'node:path';
import type { Environment } from '../types/settings';

export const ROOT = path.resolve(__dirname, '..');

type Aliases = Record<string, string>;

function choose(env: Environment, settingByAlias: Aliases, unset: string): Aliases {
  return Object.fromEntries(
    Object.entries(settingByAlias).map(([alias, setting]) => [
      alias,
      path.resolve(ROOT, env[setting] || unset),
    ]),
  );
}

/** The module behind each of the app's gateway aliases. One that is not chosen is never bundled. */
export function appGateways(env: Environment): Aliases {
  const settings = { '@gateway/media-store': 'MEDIA_STORE_MODULE', '@gateway/push': 'PUSH_GATEWAY_MODULE' };
  return choose(env, settings, 'lib/gateways/unset');
}

export function serverGateways(env: Environment): Aliases {
  const settings = {
    '@gateway/media-keeper': 'MEDIA_KEEPER_MODULE',
    '@gateway/push-sender': 'PUSH_SENDER_MODULE',
    '@gateway/sms': 'SMS_GATEWAY_MODULE',
  };
  return choose(env, settings, 'functions/src/gateways/unset');
}
