import type { PushAlert } from '@/types/notification';

export interface PushGateway {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** Returns the function that stops listening. */
  onReceive(handler: (alert: PushAlert) => void): () => void;
}
