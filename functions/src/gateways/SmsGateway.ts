import type { Environment } from '@/types/settings';

export interface SmsGateway {
  /**
   * `to` is in E.164. Resolves once the gateway has taken the message. If it may have, rejects with `Unanswered`
   * or with `fetch`'s own timeout or cut connection; the message is then not repeated. Any other rejection is a refusal.
   */
  send(to: string, text: string): Promise<void>;
  /** The gateway's own settings, which a deployment passes on. Throws, naming any at fault. */
  readSettings(env: Environment): Environment;
  /** Those of its settings that are kept in Functions secrets. */
  secretNames: string[];
}
