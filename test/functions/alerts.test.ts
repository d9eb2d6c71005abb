import type { ServerResponse } from 'node:http';
import { DEFAULT_ALERTS, MAX_DEVICES } from '@/constants/alerts';
import { localDevice } from '@/dev/gateways/localPush';
import { deliver, deliverAlert, deliveries, retryAlerts } from '@/functions/src/alerts/deliver';
import { deviceRef } from '@/functions/src/alerts/devices';
import { blockRef } from '@/functions/src/blocks/lookUp';
import { table } from '@/functions/src/platform/collections';
import { settings } from '@/functions/src/platform/settings';
import type { PushAlert } from '@/types/alert';
import type { User } from '@/types/user';
import { addAlert, tokensOf } from '../support/alerts';
import { call, refusalOf } from '../support/calls';
import {
  addApplication,
  addInstaller,
  addRequest,
  addUser,
  clearData,
  inboxOf,
  requestInput,
} from '../support/data';
import { httpGateway, mailServer } from './support/gatewayServers';

jest.mock('@gateway/sms', () => jest.requireActual('@/adapters/sms/httpSms'));
jest.mock('@gateway/push-sender', () => ({
  ...jest.requireActual('@gateway/push-sender'),
  pushSender: jest.requireActual('@/dev/gateways/localPush').pushSender,
}));
jest.mock('@/functions/src/platform/log');

const REACHABLE = { email: 'ioan@example.ro', provedPhone: '+40744000333' };

const mail = mailServer();
const sms = httpGateway();

beforeAll(() => {
  Object.assign(process.env, {
    SMTP_URL: mail.address,
    SMS_HTTP_URL: `${sms.address}/?key={secret}&to={to}&text={text}`,
    SMS_HTTP_SECRET: 'secret',
  });
});
beforeEach(clearData);

const trigger = ({ id }: { id: string }) => deliverAlert.run({ params: { id } } as never);
const counts = () => ({ emails: mail.received.length, smsTries: sms.received.length });
const refuse = (response: ServerResponse) => response.writeHead(503).end();
const pending = async () => (await deliveries.where('dueAt', '!=', null).get()).docs;

/** Runs the schedule as if every wait were over. */
async function retryLater() {
  await Promise.all((await pending()).map(({ ref }) => ref.update({ dueAt: new Date(0) })));
  await retryAlerts.run({} as never);
}

async function phoneOf(user: User) {
  const device = localDevice();
  const alerts: PushAlert[] = [];
  const token = await device.register();
  device.onReceive((alert) => alerts.push(alert));
  await call(user, 'registerDevice', { token, platform: 'android' });
  return { ...device, token, alerts };
}

describe('with the installer’s app closed', () => {
  async function postRequest() {
    const installer = await addInstaller({}, { ...REACHABLE, language: 'ro' });
    await call(await addUser(), 'postRequest', requestInput());
    const [alert] = await inboxOf(installer);
    return alert!;
  }

  test('a posted request arrives by e-mail and SMS once each, however often the trigger is delivered', async () => {
    const alert = await postRequest();
    await Promise.all([trigger(alert), trigger(alert)]);
    await trigger(alert);

    expect(await pending()).toEqual([]);
    expect(mail.received).toMatchObject([
      { to: { text: REACHABLE.email }, subject: 'Cerere nouă: Instalații termice, Cluj-Napoca' },
    ]);
    expect(mail.received[0]!.text).toContain(`targetId=${alert.targetId}`);
    expect(mail.received[0]!.headerLines.map(({ key }) => key)).toContain('list-unsubscribe-post');
    expect(JSON.stringify(mail.received)).not.toMatch(/Teilor|722000111|Boiler|Maria/);
    expect(sms.received.map(({ url }) => Object.fromEntries(url.searchParams))).toMatchObject([
      {
        to: REACHABLE.provedPhone,
        text: 'Vine Mesterul: Cerere noua (Instalatii termice, Cluj-Napoca). Detalii in aplicatie.',
      },
    ]);
  });

  test('a mail server that was down gets it later, and the SMS is not repeated', async () => {
    mail.isDown = true;
    await trigger(await postRequest());
    expect(counts()).toEqual({ emails: 0, smsTries: 1 });

    mail.isDown = false;
    await retryLater();
    await retryLater();
    expect(counts()).toEqual({ emails: 1, smsTries: 1 });
  });

  test('an SMS gateway that was down gets it later, and the e-mail is not repeated', async () => {
    sms.answer = refuse;
    await trigger(await postRequest());
    expect(counts()).toEqual({ emails: 1, smsTries: 1 });

    sms.recover();
    await retryLater();
    await retryLater();
    expect(counts()).toEqual({ emails: 1, smsTries: 2 });
  });
});

test('a hanging channel holds up no other', async () => {
  const user = await addUser(REACHABLE);
  const phone = await phoneOf(user);
  const alert = await addAlert(user);
  const hanging = new Promise<ServerResponse>((resolve) => (sms.answer = resolve));
  const pushed = new Promise((resolve) => phone.onReceive(resolve));

  const delivery = trigger(alert);
  const [response] = await Promise.all([hanging, pushed, mail.nextMessage()]);
  response.destroy();
  await delivery;

  sms.recover();
  await retryLater();
  expect({ ...counts(), pushes: phone.alerts.length }).toEqual({ emails: 1, smsTries: 2, pushes: 1 });
});

test('retries wait their turn and stop after five attempts, and the inbox keeps the row', async () => {
  sms.answer = refuse;
  const user = await addUser({ provedPhone: REACHABLE.provedPhone });
  const alert = await addAlert(user);
  const tries = [];
  for (const minute of [0, 1, 2, 11, 12, 42, 162, 1000]) {
    await deliver(alert.id, new Date(alert.createdAt.getTime() + minute * 60_000));
    tries.push(sms.received.length);
  }
  expect(tries).toEqual([1, 1, 2, 2, 3, 4, 5, 5]);
  expect(await inboxOf(user)).toEqual([alert]);
});

test.each(['push', 'email', 'sms'])('only %s is sent when the others are turned off', async (channel) => {
  const alerts = { push: false, email: false, sms: false, quietHours: false, [channel]: true };
  const user = await addUser({ ...REACHABLE, alerts });
  const phone = await phoneOf(user);
  await trigger(await addAlert(user));
  const sent = { push: phone.alerts.length, email: mail.received.length, sms: sms.received.length };
  expect(sent).toEqual({ push: 0, email: 0, sms: 0, [channel]: 1 });
});

test('no SMS goes to a number that was only typed, or when the owner has SMS alerts off', async () => {
  await trigger(await addAlert(await addUser({ email: REACHABLE.email })));
  const setting = jest.replaceProperty(settings(), 'SMS_ALERTS', false);
  await trigger(await addAlert(await addUser(REACHABLE)));
  setting.restore();
  expect(counts()).toEqual({ emails: 2, smsTries: 0 });
});

test('nothing is sent for a row that is read, old or gone, or to a deleted user', async () => {
  const user = await addUser(REACHABLE);
  await trigger(await addAlert(user, { read: true }));
  await trigger(await addAlert(user, { createdAt: new Date(Date.now() - 25 * 3_600_000) }));
  await trigger({ id: 'gone' });
  await table('users').doc(user.id).delete();
  await trigger(await addAlert(user));

  expect(counts()).toEqual({ emails: 0, smsTries: 0 });
  expect((await deliveries.get()).size).toBe(0);
});

test('reading an alert calls off its retries', async () => {
  sms.answer = refuse;
  const alert = await addAlert(await addUser(REACHABLE));
  await trigger(alert);
  await table('notifications').doc(alert.id).update({ read: true });
  await retryLater();
  expect(sms.received).toHaveLength(1);
  expect(await pending()).toEqual([]);
});

test('a suspended account is told only of moderation', async () => {
  const user = await addUser({ ...REACHABLE, suspension: { reason: 'Spam', at: new Date() } });
  await trigger(await addAlert(user));
  await trigger(await addAlert(user, { type: 'moderation_notice', about: null }));
  expect(mail.received.map(({ subject }) => subject)).toEqual(['Moderation decision']);
});

test('quiet hours hold alerts until 07:00, and drop a job that has closed or been blocked meanwhile', async () => {
  const night = new Date('2027-01-07T21:30Z');
  const installer = await addInstaller({}, { ...REACHABLE, alerts: { ...DEFAULT_ALERTS, quietHours: true } });
  const [household, blocker] = [await addUser(), await addUser()];
  const window = { windowEnd: new Date('2027-01-09T10:00Z') };
  const requests = [
    await addRequest(household, window),
    await addRequest(household, { ...window, status: 'assigned' }),
    await addRequest(blocker, window),
  ];
  await blockRef(blocker.id, installer.id).set({
    blockerId: blocker.id,
    blockedId: installer.id,
    blockedName: 'Ioan',
    createdAt: night,
  });
  const alerts = await Promise.all(
    requests.map(({ id }) => addAlert(installer, { type: 'new_request', targetId: id, createdAt: night })),
  );
  const deliverAll = (now: Date) => Promise.all(alerts.map(({ id }) => deliver(id, now)));

  await deliverAll(night);
  const morning = new Date('2027-01-08T05:00Z');
  expect((await pending()).map((delivery) => delivery.data().dueAt)).toEqual([morning, morning, morning]);
  expect(counts()).toEqual({ emails: 0, smsTries: 0 });

  await deliverAll(morning);
  expect(counts()).toEqual({ emails: 1, smsTries: 1 });
  expect(mail.received[0]!.text).toContain(requests[0]!.id);
});

test('an acceptance held overnight goes out only if the job still stands', async () => {
  const [night, morning] = [new Date('2027-01-07T21:30Z'), new Date('2027-01-08T05:00Z')];
  const [installer, household] = [await addInstaller({}, REACHABLE), await addUser()];
  const outcomes = [];
  for (const status of ['cancelled', 'assigned'] as const) {
    const request = await addRequest(household, { status });
    const application = await addApplication(installer, request, { status: 'accepted' });
    const job = { targetId: request.id, applicationId: application.id };
    const { id } = await addAlert(installer, { type: 'application_accepted', ...job, createdAt: night });
    outcomes.push(await deliver(id, morning));
  }
  expect(outcomes).toEqual(['unwanted', 'wanted']);
});

describe('devices', () => {
  test('each gets an alert once, a failing one is retried alone, and a dead token is dropped', async () => {
    const user = await addUser();
    const [working, failing, dead] = [await phoneOf(user), await phoneOf(user), await phoneOf(user)];
    dead.uninstall();
    const recover = failing.onReceive(() => {
      throw new Error('Push is down');
    });
    const { id, type, targetId } = await addAlert(user);
    await trigger({ id });
    recover();
    await retryLater();

    const body = 'Thermal, Cluj-Napoca. The job is no longer going ahead.';
    expect(working.alerts).toEqual([{ id, type, targetId, title: 'Request cancelled', body }]);
    expect(failing.alerts).toHaveLength(2);
    expect(new Set(await tokensOf(user))).toEqual(new Set([working.token, failing.token]));
    expect(await pending()).toEqual([]);
  });

  test('fault: A, then B, register the same device token, and nothing of A’s reaches that device', async () => {
    const [a, b] = [await addUser(), await addUser()];
    const phone = await phoneOf(a);
    await call(b, 'registerDevice', { token: phone.token, platform: 'android' });
    const forB = await addAlert(b);
    await trigger(await addAlert(a));
    await trigger(forB);
    expect(phone.alerts.map(({ id }) => id)).toEqual([forB.id]);
  });

  test('a repeat adds nothing, and one too many replaces the longest unused', async () => {
    const user = await addUser();
    const tokens = Array.from({ length: MAX_DEVICES }, (_, index) => `token/${index}`);
    await Promise.all(
      tokens.map((token, index) =>
        deviceRef(token).set({ userId: user.id, token, platform: 'ios', registeredAt: new Date(index) }),
      ),
    );
    await call(user, 'registerDevice', { token: 'token/0', platform: 'ios' });
    expect((await tokensOf(user)).sort()).toEqual(tokens);

    await call(user, 'registerDevice', { token: 'token/new', platform: 'ios' });
    expect((await tokensOf(user)).sort()).toEqual(['token/0', ...tokens.slice(2), 'token/new']);
  });

  test.each([
    ['no token', { token: '', platform: 'ios' }],
    ['an overlong token', { token: 'a'.repeat(4097), platform: 'ios' }],
    ['an unknown platform', { token: 'token', platform: 'web' }],
  ])('%s is refused', async (_, input) => {
    expect(await refusalOf(call(await addUser(), 'registerDevice', input))).toBe('invalid_input');
  });
});
