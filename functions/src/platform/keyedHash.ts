import { createHmac } from 'node:crypto';
import { settings } from './settings';

/** Phone numbers and codes are few enough to try them all, so a plain hash would hide nothing. */
export function keyedHash(...parts: string[]): string {
  return createHmac('sha256', settings().CODE_HASH_KEY).update(JSON.stringify(parts)).digest('hex');
}

export function identifierHash(identifier: string): string {
  return keyedHash('identifier', identifier);
}
