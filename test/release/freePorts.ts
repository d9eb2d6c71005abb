import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK } from '@/dev/stack/stack';

/** A port that nothing listens on, for each name. */
export async function freePorts(names: string[]) {
  const servers = names.map(() => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server, index) => [names[index], (server.address() as AddressInfo).port]);
  servers.forEach((server) => server.close());
  return Object.fromEntries(ports);
}
