import type { IncomingHttpHeaders } from 'node:http';
import { isIPv6 } from 'node:net';
import { settings } from '../platform/settings';

/** One subscriber can hold a whole /48 of IPv6 addresses. */
function subscriberOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 3)
    .map((group) => parseInt(group, 16))
    .join(':');
}

/**
 * The network that a signed-out request came from. A client can start X-Forwarded-For with anything,
 * and `ip` believes it. Each proxy appends whom it heard from, so only the end of the list is true.
 */
export function callerOf({ headers, ip }: { headers: IncomingHttpHeaders; ip?: string }): string {
  const hops = String(headers['x-forwarded-for'] ?? ip).split(',');
  const [address = ''] = hops.slice(-settings().TRUSTED_PROXIES);
  return subscriberOf(address.trim());
}
