import { once } from 'node:events';
import { createServer } from 'node:net';
import { isUnanswered } from '@/functions/src/gateways/unanswered';
import { smsGateway as httpSms } from '@/adapters/sms/httpSms';
import { smsGateway as mailboxSms } from '@/dev/gateways/mailboxSms';
import { httpGateway, type Received } from './support/gatewayServers';

const TO = '+40722000111';
const SECRET = 'k&y="1"+\\$&';
const AWKWARD = 'Ș & to=+1 "100%" \\ #?\n{secret} $& 🔧';

const TIME_IS_UP = new DOMException('Time is up', 'TimeoutError');

const server = httpGateway();
const original = process.env;

const withSettings = (settings: object) => void (process.env = { ...original, ...settings });
const inQuery = () => ({
  SMS_HTTP_URL: `${server.address}/send?key={secret}&to={to}&text={text}`,
  SMS_HTTP_SECRET: SECRET,
});
const inBody = (template: string) => ({
  ...inQuery(),
  SMS_HTTP_URL: server.address,
  SMS_HTTP_BODY: template,
});
const fromJson = ({ body }: Received) => JSON.parse(body);

afterEach(() => {
  process.env = original;
  jest.restoreAllMocks();
});

// To hold another module to the contract, add its row.
describe.each([
  {
    name: 'the mailbox',
    gateway: mailboxSms,
    settings: () => ({ MAILBOX_URL: server.address }),
    read: fromJson,
  },
  {
    name: 'HTTP with a query',
    gateway: httpSms,
    settings: inQuery,
    read: ({ url }: Received) => Object.fromEntries(url.searchParams),
    key: SECRET,
  },
  {
    name: 'HTTP with a form',
    gateway: httpSms,
    settings: () => inBody('key={secret}&to={to}&text={text}'),
    read: ({ body }: Received) => Object.fromEntries(new URLSearchParams(body)),
    key: SECRET,
  },
  {
    name: 'HTTP with JSON',
    gateway: httpSms,
    settings: () => inBody('{"key":"{secret}","to":"{to}","text":"{text}"}'),
    read: fromJson,
    key: SECRET,
  },
])('SmsGateway contract: $name', ({ gateway, settings, read, key }) => {
  beforeEach(() => withSettings(settings()));

  test('delivers any text unchanged, once', async () => {
    await gateway.send(TO, AWKWARD);
    expect(server.received.map(read)).toEqual([{ key, to: TO, text: AWKWARD }]);
  });

  test('rejects a refusal, without a second try and without quoting the reply', async () => {
    server.answer = (response) => response.writeHead(503).end(`No route to ${TO}`);
    const failure = await gateway.send(TO, 'Hello').then(() => 'sent', String);
    expect(failure).toContain('503');
    expect(failure).not.toContain(TO);
    expect(server.received).toHaveLength(1);
  });

  test('rejects a cut connection', async () => {
    server.answer = (response) => response.destroy();
    await expect(gateway.send(TO, 'Hello')).rejects.toBeDefined();
  });

  test('gives up on a gateway that hangs', async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    server.answer = () => timeout.abort(TIME_IS_UP);
    expect(await gateway.send(TO, 'Hello').catch(isUnanswered)).toBe(true);
  });

  test('passes on its own settings, secrets included, and names a missing one', () => {
    const passed = gateway.readSettings(process.env);
    expect(passed).toEqual(settings());
    expect(Object.keys(passed)).toEqual(expect.arrayContaining(gateway.secretNames));
    expect(() => gateway.readSettings({})).toThrow(/_URL is missing/);
  });
});

describe('the HTTP adapter', () => {
  test('fills in headers, and picks the method and content type', async () => {
    const form = {
      ...inBody('to={toDigits}&text={text}'),
      SMS_HTTP_HEADERS: '{"Authorization":"Bearer {secret}"}',
    };
    for (const settings of [
      inQuery(),
      form,
      { ...inBody('["{secret}","{to}","{text}"]'), SMS_HTTP_METHOD: 'PUT' },
    ]) {
      withSettings(settings);
      await httpSms.send(TO, 'Good day');
    }
    expect(server.received).toMatchObject([
      { method: 'GET', body: '' },
      {
        method: 'POST',
        headers: { authorization: `Bearer ${SECRET}`, 'content-type': 'application/x-www-form-urlencoded' },
        body: 'to=40722000111&text=Good+day',
      },
      { method: 'PUT', headers: { 'content-type': 'application/json' } },
    ]);
  });

  test('sees a failure behind status 200', async () => {
    withSettings({ ...inQuery(), SMS_HTTP_SUCCESS_TEXT: 'accepted' });
    await httpSms.send(TO, 'Hello');
    server.answer = (response) => response.end('no credit');
    await expect(httpSms.send(TO, 'Hello')).rejects.toMatchObject({ code: 'no-success-text' });
  });

  test('knows that nothing went to a gateway that hangs while connecting', async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    const silent = createServer((socket) => socket.on('data', () => timeout.abort(TIME_IS_UP)));
    await once(silent.listen(0, '127.0.0.1'), 'listening');
    const SMS_HTTP_URL = `https://127.0.0.1:${silent.address().port}/?{secret}{to}{text}`;
    withSettings({ ...inQuery(), SMS_HTTP_URL });

    const failure = await httpSms.send(TO, 'Hello').catch((error) => error);
    silent.close();
    expect([failure.code, isUnanswered(failure)]).toEqual(['unreachable', false]);
  });

  test('takes a reply that breaks off, or a proxy’s timeout, as a text that may have gone', async () => {
    withSettings({ ...inQuery(), SMS_HTTP_SUCCESS_TEXT: 'accepted' });
    server.answer = (response) => response.writeHead(200).write('acc', () => response.destroy());
    expect(await httpSms.send(TO, 'Hello').catch(isUnanswered)).toBe(true);
    server.answer = (response) => response.writeHead(504).end();
    expect(await httpSms.send(TO, 'Hello').catch(isUnanswered)).toBe(true);
  });

  test('follows no redirect', async () => {
    withSettings(inQuery());
    server.answer = (response) => response.writeHead(307, { location: `${server.address}/other` }).end();
    await expect(httpSms.send(TO, 'Hello')).rejects.toMatchObject({ code: 'status-307' });
    expect(server.received).toHaveLength(1);
  });

  test.each([
    [{ SMS_HTTP_URL: 'http://sms.example/?{secret}{to}{text}' }, 'SMS_HTTP_URL must be an https:// address'],
    [{ SMS_HTTP_URL: 'https://{text}.example/?{secret}{to}' }, 'no placeholder or login in its host'],
    [{ SMS_HTTP_URL: 'https://me:{secret}@sms.example/?{to}{text}' }, 'no placeholder or login in its host'],
    [{ SMS_HTTP_URL: 'https://sms.example/?{secret}{text}' }, 'must use {to} or {toDigits}'],
    [{ SMS_HTTP_URL: 'https://sms.example/?key=pasted&{to}{text}' }, 'must use {secret}'],
    [{ SMS_HTTP_BODY: 'to={phone}' }, 'SMS_HTTP_BODY may use only {to}, {toDigits}, {text}, {secret}'],
    [{ SMS_HTTP_BODY: '{"text":{text}}' }, 'put each placeholder inside quotes'],
    [{ SMS_HTTP_BODY: 'text={text}', SMS_HTTP_METHOD: 'GET' }, 'SMS_HTTP_BODY cannot be sent with GET'],
    [{ SMS_HTTP_HEADERS: 'Authorization: {secret}' }, 'SMS_HTTP_HEADERS must be a JSON object'],
    [{ SMS_HTTP_HEADERS: '{"Authorization"}' }, 'SMS_HTTP_HEADERS must be a JSON object'],
    [{ SMS_HTTP_SECRET: ' ' }, 'SMS_HTTP_SECRET is missing'],
  ])('refuses the settings %j', (fault, message) => {
    expect(() => httpSms.readSettings({ ...inQuery(), ...fault })).toThrow(message);
  });
});
