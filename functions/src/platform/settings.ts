import { error as logError } from 'firebase-functions/logger';
import { boolean, number, object, string, type InferType, type NumberSchema, type AnyObject } from 'yup';
import { APP_SCHEME } from '@/constants/app';
import { checkSettings, OPERATOR_SETTINGS, requiredSetting } from '@/domain/input/settings';
import type { Environment } from '@/types/settings';
import { once } from '@/utils/once';

/** Kept in Functions secrets, never in a deployed file. */
export const SECRET_NAMES = ['CODE_HASH_KEY', 'SMTP_URL'];

function cap(standard: number): NumberSchema<number, AnyObject, number, 'd'> {
  return number().integer().min(1).defined().default(standard).typeError('${path} must be a whole number');
}

const schema = once(() =>
  object({
    ...OPERATOR_SETTINGS,
    CODE_HASH_KEY: requiredSetting().min(32),
    SMTP_URL: requiredSetting().matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://'),
    MAIL_FROM: requiredSetting().email(),
    FUNCTIONS_URL: requiredSetting().matches(
      /^https?:\/\/.*[^/]$/,
      '${path} must be an address with no final slash',
    ),
    APP_LINK_PREFIX: string()
      .default(`${APP_SCHEME}://`)
      .matches(/^[a-z]+:\/\/(\S+\/)?$/, '${path} must be an address that ends with a slash'),
    APP_STORE_URL: string().url(),
    SMS_ALERTS: boolean().default(true).typeError('${path} must be true or false'),
    SMS_ALERTS_PER_DAY: cap(500),
    SMS_PREFIXES: string()
      .default('+407')
      .matches(/^\+\d+(,\+\d+)*$/, '${path} must look like +407,+373'),
    CODES_PER_CALLER_HOUR: cap(30),
    SMS_CODES_PER_DAY: cap(2000),
    TRUSTED_PROXIES: cap(1),
  }),
);

export type ServerSettings = InferType<ReturnType<typeof schema>>;

export function readServerSettings(env: Environment): ServerSettings {
  return checkSettings(schema(), env);
}

/** Checked on first use, as they do not exist yet while the CLI lists the functions. */
export const settings = once(() => {
  try {
    return readServerSettings(process.env);
  } catch (fault) {
    // No other log gives an error's message, and this one names the setting.
    logError((fault as Error).message);
    throw fault;
  }
});
