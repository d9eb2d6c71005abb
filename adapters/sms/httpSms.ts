import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import type { SmsGateway } from '@/functions/src/gateways/SmsGateway';
import { readSmsSettings, type SmsSettings } from './settings';
import { bodyFormat, fill, type Values } from './template';

const CONTENT_TYPES = { json: 'application/json', form: 'application/x-www-form-urlencoded' };

/** Only the code reaches the logs. The reply stays out, as it can quote the number or the secret. */
class SmsRefused extends Error {
  constructor(readonly code: string) {
    super(`The SMS gateway did not take the message: ${code}.`);
  }
}

function requestOptions(settings: SmsSettings, values: Values): RequestInit {
  const { SMS_HTTP_METHOD: method, SMS_HTTP_BODY: body, SMS_HTTP_HEADERS = '{}' } = settings;
  const headers = new Headers(body ? { 'content-type': CONTENT_TYPES[bodyFormat(body)] } : {});
  Object.entries(JSON.parse(SMS_HTTP_HEADERS) as Record<string, string>).forEach(([name, template]) =>
    headers.set(name, fill(template, values, 'header')),
  );
  return {
    method: method ?? (body ? 'POST' : 'GET'),
    headers,
    body: body && fill(body, values, bodyFormat(body)),
    // A redirect would carry the secret to an address that the settings do not name.
    redirect: 'manual',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  };
}

/** Sends through any gateway that takes an HTTP request, built from templates in the settings. */
export const smsGateway: SmsGateway = {
  secretNames: ['SMS_HTTP_SECRET'],
  readSettings: readSmsSettings,
  send: async (to, text) => {
    const settings = readSmsSettings(process.env);
    const values = { to, toDigits: to.replace('+', ''), text, secret: settings.SMS_HTTP_SECRET };
    const response = await fetch(
      fill(settings.SMS_HTTP_URL, values, 'url'),
      requestOptions(settings, values),
    );
    // Once the status has said yes, a reply that breaks off must not cause a second message.
    const reply = await response.text().catch(() => '');
    if (!response.ok) throw new SmsRefused(`status-${response.status}`);
    if (!reply.includes(settings.SMS_HTTP_SUCCESS_TEXT ?? '')) throw new SmsRefused('no-success-text');
  },
};
