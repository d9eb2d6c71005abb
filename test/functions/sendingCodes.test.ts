import { smsGateway } from '@gateway/sms';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { requestCode } from '@/functions/src';
import { settings } from '@/functions/src/platform/settings';
import { call, refusalOf } from '../support/calls';
import { clearData } from '../support/data';
import { lastCodeSentTo, messagesTo } from '../support/mailbox';
import { addAccount, newEmail, newMobile, passMinutes } from '../support/signIn';

jest.mock('@/functions/src/platform/log');

const SENT = 'not refused';

function ask(identifier: string, forwardedFor = '192.0.2.1') {
  return refusalOf(
    requestCode.run({ data: { identifier }, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } }),
  );
}

async function withMailServer(onConnection: (socket: Socket) => void, check: () => Promise<void>) {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  // The client may reset a connection that it has given up on.
  server.on('connection', (socket) => socket.on('error', () => socket.destroy()));
  await once(server, 'listening');
  jest.replaceProperty(settings(), 'SMTP_URL', `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`);
  await check().finally(() => server.close());
}

/** The caps start afresh on the hour and at midnight. */
async function startCounting() {
  await clearData();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
}

afterEach(() => jest.restoreAllMocks());

test('of many requests at once, only those that make five in the hour are sent', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 4; sent++) await ask(email);
  const outcomes = await Promise.all(Array.from({ length: 4 }, () => ask(email)));

  expect(outcomes.sort()).toEqual([SENT, ...Array(3).fill('too_many_codes')]);
  expect(await messagesTo(email)).toHaveLength(5);
  await passMinutes(email, 60);
  expect(await ask(email)).toBe(SENT);
});

test.each([
  [
    'the last proxy’s entry',
    ['198.51.100.7', '192.0.2.5, 198.51.100.7', '192.0.2.6,198.51.100.7', '198.51.100.8'],
  ],
  ['an IPv6 network', ['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:DB8:0:ff::2', '2001:db8:1::1']],
])('a caller is capped by %s', async (_, headers) => {
  await startCounting();
  jest.replaceProperty(settings(), 'CODES_PER_CALLER_HOUR', 2);
  const outcomes = [];
  for (const header of headers) outcomes.push(await ask(newEmail(), header));
  expect(outcomes).toEqual([SENT, SENT, 'too_many_calls', SENT]);
});

test('SMS stops at the day’s cap, and e-mail carries on', async () => {
  await startCounting();
  jest.replaceProperty(settings(), 'SMS_CODES_PER_DAY', 1);
  const late = newMobile();
  expect([await ask(newMobile()), await ask(late), await ask(newEmail())]).toEqual([
    SENT,
    'sms_paused',
    SENT,
  ]);
  expect(await messagesTo(late)).toEqual([]);
});

test('a foreign mobile is texted only when its prefix is in the settings', async () => {
  expect(await ask('+373 69 123 456')).toBe('invalid_input');
  jest.replaceProperty(settings(), 'SMS_PREFIXES', '+407,+3736');
  expect(await ask('+373 69 123 456')).toBe(SENT);
});

test('while mail and SMS are down the caller is told, and loses neither the last code nor the hour’s five', async () => {
  const identifiers = [newEmail(), newMobile()];
  for (const identifier of identifiers) await ask(identifier);
  jest.spyOn(smsGateway!, 'send').mockRejectedValue(new Error('The gateway is down.'));

  await withMailServer(
    (socket) => socket.end('421 Service not available\r\n').resume(),
    async () => {
      for (const identifier of identifiers) {
        for (let tries = 0; tries < 5; tries++) expect(await ask(identifier)).toBe('code_not_sent');
        const code = await lastCodeSentTo(identifier);
        expect(await call(null, 'verifyCode', { identifier, code })).toEqual({ needsSignUp: true });
      }
    },
  );
});

test('fault: mail and SMS that do not answer in time are given up on, and a code that arrives all the same works', async () => {
  const { send } = smsGateway!;
  jest
    .spyOn(smsGateway!, 'send')
    .mockImplementation((to, text) => send(to, text).then(() => new Promise(() => undefined)));
  const identifier = newMobile();
  await withMailServer(
    (socket) => socket.resume(),
    async () =>
      expect(await Promise.all([ask(newEmail()), ask(identifier)])).toEqual([
        'code_not_sent',
        'code_not_sent',
      ]),
  );
  expect(await call(null, 'verifyCode', { identifier, code: await lastCodeSentTo(identifier) })).toEqual({
    needsSignUp: true,
  });
});

test('fault: 25 tries while the gateway is down leave the day’s allowance untouched', async () => {
  await startCounting();
  jest.replaceProperty(settings(), 'SMS_CODES_PER_DAY', 1);
  const down = jest.spyOn(smsGateway!, 'send').mockRejectedValue(new Error('The gateway is down.'));
  const mobile = newMobile();
  for (let tries = 0; tries < 25; tries++) expect(await ask(mobile)).toBe('code_not_sent');
  down.mockRestore();
  expect(await ask(mobile)).toBe(SENT);
});

test('fault: a few callers use up the day’s texts, and existing accounts have a reserve that names none of them', async () => {
  await startCounting();
  jest.replaceProperty(settings(), 'SMS_CODES_PER_DAY', 8);
  const [{ provedPhone: known }, unknown] = [await addAccount({ provedPhone: newMobile() }), newMobile()];
  const answerTo = (identifier: string) => call(null, 'requestCode', { identifier });
  for (let count = 0; count < 12; count++) await ask(newMobile());

  expect([await answerTo(known), await answerTo(unknown)]).toEqual(
    Array(2).fill({ isForAccountsOnly: true }),
  );
  expect(await messagesTo(unknown)).toEqual([]);
  expect(
    await call(null, 'verifyCode', { identifier: known, code: await lastCodeSentTo(known) }),
  ).toHaveProperty('token');

  expect([await ask(known), await ask(known), await ask(unknown)]).toEqual([
    SENT,
    'sms_paused',
    'sms_paused',
  ]);
});

test('a caller’s share of the reserve runs out on unknown numbers too, so counting it tells nothing', async () => {
  await startCounting();
  jest.replaceProperty(settings(), 'SMS_CODES_PER_DAY', 2);
  const outcomes = [];
  while (outcomes.length < 12) outcomes.push(await ask(newMobile()));
  expect(outcomes).toEqual([...Array(11).fill(SENT), 'sms_paused']);
});
