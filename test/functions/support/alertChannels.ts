import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { pickBy, sortBy } from 'es-toolkit';
import { daysFromNow } from '@/dev/sampleDocuments';
import { deliverAlert, retryAlerts } from '@/functions/src';
import { table } from '@/functions/src/platform/collections';
import { clearData } from '../../support/data';
import { httpGateway, mailServer } from './gatewayServers';

const TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

export const trigger = ({ id }: { id: string }) => deliverAlert.run({ params: { id } } as never);

/** Stops this process's clock at a Romanian time tomorrow, so that a test does not depend on the hour it runs at. */
export function startClockAt(time: string) {
  jest.useFakeTimers({ now: daysFromNow(1, time), doNotFake: [...TIMERS] });
}

/** A real SMTP server, and the HTTP SMS adapter as `.env.example` sets it up. The test file maps `@gateway/sms` to it. */
export function alertChannels() {
  const mail = mailServer();
  const sms = httpGateway();
  const triggered = new Set<string>();
  beforeAll(() => {
    const example = parseEnv(readFileSync('.env.example', 'utf8'));
    delete process.env.SMS_ALERTS;
    Object.assign(
      process.env,
      pickBy(example, (_, name) => name.startsWith('SMS_')),
      { SMTP_URL: mail.address, SMS_HTTP_URL: sms.address },
    );
  });
  beforeEach(clearData);
  afterEach(() => jest.useRealTimers().restoreAllMocks());

  /** Does what Firebase would: fires the trigger of each new inbox row, then after these minutes runs the schedule. */
  const deliver = async (minutes = 0) => {
    const alerts = (await table('notifications').get()).docs.map((found) => found.data());
    for (const alert of sortBy(alerts, ['createdAt']).filter(({ id }) => !triggered.has(id))) {
      triggered.add(alert.id);
      await trigger(alert);
    }
    if (minutes === 0) return;
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await retryAlerts.run({} as never);
  };
  const textsTo = ({ provedPhone }: { provedPhone: string | null }): string[] =>
    sms.received
      .map(({ body }) => JSON.parse(body))
      .flatMap(({ to, text }) => (to === provedPhone ? text : []));
  return { mail, sms, deliver, textsTo };
}
