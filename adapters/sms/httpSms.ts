import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import type { SmsGateway } from '@/functions/src/gateways/SmsGateway';
import { Unanswered } from '@/functions/src/gateways/unanswered';
import { readSmsSettings, type SmsSettings } from './settings';
import { bodyFormat, fill, type Values } from './template';

const CONTENT_TYPES = { json: 'application/json', form: 'application/x-www-form-urlencoded' };

/** Only the code reaches the logs. The reply stays out, as it can quote the number or the secret. */
class SmsRefused extends Error {
  constructor(readonly code: string) {
    super(`The SMS gateway did not take the message: ${code}.`);
  }
}

/** Not `fetch`, whose timeout does not say whether it had connected, and so whether the text may have gone. */
async function handOver(settings: SmsSettings, values: Values): Promise<IncomingMessage> {
  const { SMS_HTTP_METHOD: method, SMS_HTTP_BODY: body, SMS_HTTP_HEADERS = '{}' } = settings;
  const headers = new Headers(body ? { 'content-type': CONTENT_TYPES[bodyFormat(body)] } : {});
  Object.entries(JSON.parse(SMS_HTTP_HEADERS) as Record<string, string>).forEach(([name, template]) =>
    headers.set(name, fill(template, values, 'header')),
  );
  const url = new URL(fill(settings.SMS_HTTP_URL, values, 'url'));
  const isSecure = url.protocol === 'https:';
  const request = (isSecure ? https : http).request(url.href, {
    method: method ?? (body ? 'POST' : 'GET'),
    headers: Object.fromEntries(headers),
    agent: false,
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  let hasConnected = false;
  request.on('socket', (socket) =>
    socket.on(isSecure ? 'secureConnect' : 'connect', () => (hasConnected = true)),
  );
  // A failure after the status is seen by whoever reads the reply.
  request.on('error', () => undefined).end(body && fill(body, values, bodyFormat(body)));
  const [response] = await once(request, 'response').catch(() => {
    throw hasConnected ? new Unanswered('The SMS gateway did not answer.') : new SmsRefused('unreachable');
  });
  return response as IncomingMessage;
}

/** Sends through any gateway that takes an HTTP request, built from templates in the settings. It follows no redirect. */
export const smsGateway: SmsGateway = {
  secretNames: ['SMS_HTTP_SECRET'],
  readSettings: readSmsSettings,
  send: async (to, text) => {
    const settings = readSmsSettings(process.env);
    const { SMS_HTTP_SECRET: secret, SMS_HTTP_SUCCESS_TEXT: successText } = settings;
    const response = await handOver(settings, { to, toDigits: to.replace('+', ''), text, secret });
    const { statusCode: status = 0 } = response;
    const reply = await readText(response).catch(() => null);
    // A proxy that gave up waiting had passed the message on.
    if (status === 504) throw new Unanswered('The SMS gateway timed out.');
    if (status < 200 || status > 299) throw new SmsRefused(`status-${status}`);
    if (!successText) return;
    if (reply === null) throw new Unanswered("The SMS gateway's reply broke off.");
    if (!reply.includes(successText)) throw new SmsRefused('no-success-text');
  },
};
