import type { DeviceToken, PushAlert } from '@/types/alert';

/** The server's side of `PushGateway`. */
export interface PushSender {
  /** `dead` means that the token will never work again. Any other failure rejects. */
  send(device: DeviceToken, alert: PushAlert): Promise<'sent' | 'dead'>;
}
