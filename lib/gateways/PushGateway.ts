import type { PushAlert } from '@/types/alert';

export interface PushGateway {
  /** Resolves to this device's token. It is called at every start, once notifications are allowed. */
  register(): Promise<string>;
  /**
   * Hands over each alert that arrives while the app runs, for the app to show. Returns the function
   * that stops listening.
   */
  onReceive(handler: (alert: PushAlert) => void): () => void;
}
