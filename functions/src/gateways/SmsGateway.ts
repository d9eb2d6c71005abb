import type { Environment } from '@/types/settings';

export interface SmsGateway {
  /** `to` is in E.164. Resolves once the gateway has taken the message, and rejects if it has not. */
  send(to: string, text: string): Promise<void>;
  /** The gateway's own settings, which a deployment passes on. Throws, naming any at fault. */
  readSettings(env: Environment): Environment;
  /** Those of its settings that are kept in Functions secrets. */
  secretNames: string[];
}
