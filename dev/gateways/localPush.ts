import type { PushSender } from '@/functions/src/gateways/PushSender';
import type { PushGateway } from '@/lib/gateways/PushGateway';
import type { PushAlert } from '@/types/alert';

// Both sides of push in one process: the sender calls the handlers of the device that holds the token.

type Handler = (alert: PushAlert) => void;
type LocalDevice = PushGateway & { uninstall(): void };

const handlersByToken = new Map<string, Set<Handler>>();

export function localDevice(): LocalDevice {
  const token = `local-${Math.random().toString(36).slice(2)}`;
  const handlers = new Set<Handler>();
  return {
    register: async () => {
      handlersByToken.set(token, handlers);
      return token;
    },
    onReceive: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    uninstall: () => void handlersByToken.delete(token),
  };
}

export const pushGateway: PushGateway = localDevice();

export const pushSender: PushSender = {
  send: async ({ token }, alert) => {
    const handlers = handlersByToken.get(token);
    handlers?.forEach((handler) => handler(alert));
    return handlers ? 'sent' : 'dead';
  },
};
