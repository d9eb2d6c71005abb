/* eslint-disable import/no-duplicates -- the two aliases are one file only until a build maps them */
import { pushSender } from '@gateway/push-sender';
import { smsGateway } from '@gateway/sms';
import { pushAlert, smsAlert } from '@/domain/alerts/wording';
import type { Alert } from '@/types/alert';
import type { User } from '@/types/user';
import { sendBySmtp } from '../email/sendBySmtp';
import { alertEmail } from '../email/templates/alert';
import { settings } from '../platform/settings';
import { devicesOf } from './devices';
import { openAlertUrl } from './openAlert';
import { stopEmailAlertsUrl } from './stopEmailAlerts';

/** One way to reach a person: their e-mail, their number, or one of their devices. */
export type Route = { name: string; channel: 'email' | 'sms' | 'push'; send(): Promise<void> };

function emailRoutes(alert: Alert, user: User): Route[] {
  const { alerts, email, language } = user;
  if (!alerts.email || !email) return [];
  const urls = { open: openAlertUrl(alert, user), unsubscribe: stopEmailAlertsUrl(user) };
  return [
    {
      name: 'email',
      channel: 'email',
      send: () => sendBySmtp(email, alertEmail(alert, language, urls)),
    },
  ];
}

function smsRoutes(alert: Alert, { alerts, provedPhone, language }: User): Route[] {
  const gateway = settings().SMS_ALERTS && smsGateway;
  if (!gateway || !alerts.sms || !provedPhone) return [];
  return [
    {
      name: 'sms',
      channel: 'sms',
      send: () => gateway.send(provedPhone, smsAlert(alert, language, new Date())),
    },
  ];
}

async function pushRoutes(alert: Alert, { id, alerts, language }: User): Promise<Route[]> {
  const sender = alerts.push && pushSender;
  if (!sender) return [];
  return (await devicesOf(id).get()).docs.map((device) => ({
    name: device.id,
    channel: 'push',
    send: async () => {
      if ((await sender.send(device.data(), pushAlert(alert, language, new Date()))) === 'dead')
        await device.ref.delete();
    },
  }));
}

export async function routesTo(user: User, alert: Alert): Promise<Route[]> {
  return [...emailRoutes(alert, user), ...smsRoutes(alert, user), ...(await pushRoutes(alert, user))];
}
