import { createHmac } from 'node:crypto';
import { mailboxOf } from '@/domain/accounts/identifiers';
import { settings } from './settings';

/** Phone numbers and codes are few enough to try them all, so a plain hash would hide nothing. */
export function keyedHash(...parts: string[]): string {
  return createHmac('sha256', settings().CODE_HASH_KEY).update(JSON.stringify(parts)).digest('hex');
}

export function identifierHash(identifier: string): string {
  return keyedHash('identifier', identifier);
}

/** For what outlives an account, which another spelling of its address must not escape. */
export function mailboxHash(identifier: string): string {
  return identifierHash(mailboxOf(identifier));
}
