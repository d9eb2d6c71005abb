import { object } from 'yup';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import { checkSettings, requiredSetting } from '@/domain/input/settings';
import type { SmsGateway } from '@/functions/src/gateways/SmsGateway';

const SETTINGS = object({ MAILBOX_URL: requiredSetting() });

/** Delivers to the local mailbox. */
export const smsGateway: SmsGateway = {
  secretNames: [],
  readSettings: (env) => checkSettings(SETTINGS, env),
  send: async (to, text) => {
    const { MAILBOX_URL } = checkSettings(SETTINGS, process.env);
    const response = await fetch(`${MAILBOX_URL}/sms`, {
      method: 'POST',
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The mailbox answered ${response.status}.`);
  },
};
