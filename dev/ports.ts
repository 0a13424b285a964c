import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** `preferredPort`, or one that the system picks if it is in use. */
export function findFreePort(preferredPort: number): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(0));
}
