/* eslint-disable import/no-duplicates -- the two aliases are one file only until a build maps them */
import { pushSender } from '@gateway/push-sender';
import { smsGateway } from '@gateway/sms';
import type { Bundle } from '@/domain/alerts/plan';
import { smsAlert } from '@/domain/alerts/sms';
import { priorityOf } from '@/domain/alerts/timing';
import { pushAlert } from '@/domain/alerts/wording';
import { translatorFor } from '@/locales';
import type { Channel } from '@/types/alert';
import type { User } from '@/types/user';
import type { Email } from '../email/frame';
import { sendBySmtp } from '../email/sendBySmtp';
import { alertEmail } from '../email/templates/alert';
import { jobSummaryEmail } from '../email/templates/jobSummary';
import { idOf } from '../platform/ids';
import { settings } from '../platform/settings';
import { devicesOf } from './devices';
import { openAlertUrl } from './openAlert';
import { shortLinkTo } from './shortLinks';
import { withinBudget } from './smsBudget';
import { stopEmailAlertsUrl } from './stopEmailAlerts';

/** One way to reach a person: their e-mail, their number, or one of their devices. */
export type Route = {
  name: string;
  channel: Channel;
  send(alerts: Bundle, now: Date): Promise<'sent' | 'unaffordable'>;
};

const JOBS_IN_AN_EMAIL = 10;

async function emailOf(alerts: Bundle, user: User, now: Date): Promise<Email> {
  const [first] = alerts;
  if (alerts.length === 1) {
    const url = first.type === 'new_request' ? await shortLinkTo(alerts) : openAlertUrl(first, user);
    return alertEmail(first, url, user.language, now);
  }
  const shown = await Promise.all(
    alerts.slice(0, JOBS_IN_AN_EMAIL).map(async (alert) => ({ alert, url: await shortLinkTo([alert]) })),
  );
  return jobSummaryEmail({ shown, count: alerts.length }, user.language, now);
}

function emailRoutes(user: User): Route[] {
  const { email, language } = user;
  if (!user.alerts.email || !email) return [];
  const send: Route['send'] = async (alerts, now) => {
    await sendBySmtp(email, {
      ...(await emailOf(alerts, user, now)),
      id: idOf('email', ...alerts.map(({ id }) => id)),
      unsubscribe: {
        label: translatorFor(language)('alerts.mail.unsubscribe'),
        url: stopEmailAlertsUrl(user),
      },
    });
    return 'sent';
  };
  return [{ name: 'email', channel: 'email', send }];
}

function smsRoutes({ alerts: preferences, provedPhone, language }: User): Route[] {
  const gateway = settings().SMS_ALERTS && smsGateway;
  if (!gateway || !preferences.sms || !provedPhone) return [];
  const send: Route['send'] = (alerts, now) =>
    withinBudget(priorityOf(alerts[0]), now, async () =>
      gateway.send(provedPhone, smsAlert(alerts, await shortLinkTo(alerts), language, now)),
    );
  return [{ name: 'sms', channel: 'sms', send }];
}

async function pushRoutes({ id, alerts: preferences, language }: User): Promise<Route[]> {
  const sender = preferences.push && pushSender;
  if (!sender) return [];
  return (await devicesOf(id).get()).docs.map((device) => ({
    name: device.id,
    channel: 'push',
    send: async ([alert], now) => {
      if ((await sender.send(device.data(), pushAlert(alert, language, now))) === 'dead')
        await device.ref.delete();
      return 'sent';
    },
  }));
}

export async function routesTo(user: User): Promise<Route[]> {
  return [...emailRoutes(user), ...smsRoutes(user), ...(await pushRoutes(user))];
}
