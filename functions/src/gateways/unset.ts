import { refusal } from '../platform/refusal';
import type { MediaKeeper } from './MediaKeeper';
import type { PushSender } from './PushSender';
import type { SmsGateway } from './SmsGateway';

// What an `@gateway/…` import gives when the settings name no module for it.
export const smsGateway: SmsGateway | null = null;
export const pushSender: PushSender | null = null;

export const mediaKeeper: MediaKeeper = {
  changePhotos: async (_, { before, after }) => {
    if (after.some((key) => !before.includes(key)))
      throw refusal('failed-precondition', 'photos_unavailable');
  },
  removeAllOf: async () => undefined,
  urlOf: () => null,
};

/** The functions that a media module needs deployed. */
export const mediaFunctions = {};
