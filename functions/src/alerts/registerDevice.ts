import { object, string } from 'yup';
import { MAX_DEVICES } from '@/constants/alerts';
import { transactionCall } from '../platform/calls';
import { deviceRef, devicesOf } from './devices';

const schema = object({
  token: string().required().max(4096),
  platform: string()
    .required()
    .oneOf(['ios', 'android'] as const),
});

export const registerDevice = transactionCall(
  { name: 'registerDevice', schema, who: 'member', perHour: 120 },
  async (work, caller, { token, platform }) => {
    (await work.list(devicesOf(caller.id)))
      .filter((device) => device.token !== token)
      .sort((a, b) => b.registeredAt.getTime() - a.registeredAt.getTime())
      .slice(MAX_DEVICES - 1)
      .forEach((unused) => work.delete(deviceRef(unused.token)));
    const ref = deviceRef(token);
    work.set(ref, { userId: caller.id, token, platform, registeredAt: work.now });
    return { deviceId: ref.id };
  },
);
