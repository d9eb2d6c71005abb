import { object, string, type InferType, type StringSchema } from 'yup';
import { checkSettings, requiredSetting } from '@/domain/input/settings';
import type { Environment } from '@/types/settings';
import { bodyFormat, PLACEHOLDERS, placeholdersIn } from './template';

const TEMPLATES = ['SMS_HTTP_URL', 'SMS_HTTP_BODY', 'SMS_HTTP_HEADERS'] as const;
const NEEDED = [['to', 'toDigits'], ['text'], ['secret']];

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function isSafeAddress(template: string): boolean {
  if (!URL.canParse(template)) return false;
  const { protocol, hostname, username, password } = new URL(template);
  const isLoopback = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  const isPrivate = protocol === 'https:' || (protocol === 'http:' && isLoopback);
  return isPrivate && !hostname.includes('{') && !username && !password;
}

function isHeaders(json: string): boolean {
  return (
    json.startsWith('{') && Object.values(parsed(json) ?? [null]).every((value) => typeof value === 'string')
  );
}

function templateSetting(): StringSchema {
  const known: readonly string[] = PLACEHOLDERS;
  return string().test('placeholders', `\${path} may use only {${known.join('}, {')}}`, (template = '') =>
    placeholdersIn(template).every((name) => known.includes(name)),
  );
}

const schema = object({
  SMS_HTTP_URL: templateSetting()
    .required('${path} is missing')
    .test(
      'address',
      '${path} must be an https:// address, with no placeholder or login in its host',
      (url) => !url || isSafeAddress(url),
    ),
  SMS_HTTP_METHOD: string().oneOf(['GET', 'POST', 'PUT'], '${path} must be GET, POST or PUT'),
  SMS_HTTP_BODY: templateSetting()
    .test(
      'json',
      '${path} is not valid JSON; put each placeholder inside quotes',
      (body = '') => bodyFormat(body) === 'form' || parsed(body) !== undefined,
    )
    .test(
      'method',
      '${path} cannot be sent with GET',
      (body, { parent }) => !body || (parent as Environment).SMS_HTTP_METHOD !== 'GET',
    ),
  SMS_HTTP_HEADERS: templateSetting().test('json', '${path} must be a JSON object of texts', (json = '{}') =>
    isHeaders(json),
  ),
  /** For a gateway that answers 200 to a failure too: text that only a success contains. */
  SMS_HTTP_SUCCESS_TEXT: string(),
  SMS_HTTP_SECRET: requiredSetting(),
}).test('complete', (values, { createError }) => {
  const used = TEMPLATES.flatMap((name) => placeholdersIn(values[name] ?? ''));
  const missing = NEEDED.find((names) => !names.some((name) => used.includes(name)));
  return (
    !missing ||
    createError({ message: `One of ${TEMPLATES.join(', ')} must use {${missing.join('} or {')}}` })
  );
});

export type SmsSettings = InferType<typeof schema>;

export function readSmsSettings(env: Environment): SmsSettings {
  return checkSettings(schema, env);
}
