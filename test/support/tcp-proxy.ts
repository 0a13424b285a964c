import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Cases for `test.each`: a description, and the function that injects the fault. */
export const OUTAGES = [
  ['is down', (proxy) => proxy.refuseConnections()],
  ['hangs', (proxy) => proxy.dropPackets()],
];

/** A loopback proxy to `target` (options of `net.connect`), which lasts until the test ends. */
export async function startTcpProxy(target) {
  const sockets = [];
  let isDroppingPackets = false;

  function trackSocket(socket) {
    sockets.push(socket);
    return socket.setNoDelay().on('error', () => socket.destroy());
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (isDroppingPackets) return;
    const upstream = trackSocket(connect(target));
    client.pipe(upstream).pipe(client);
    // `pipe` forwards an orderly close, but not a reset.
    upstream.on('error', () => client.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  /** Like a stopped service: closes the open connections and refuses new ones. */
  function refuseConnections() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  /** Like a lost host: connections stay open, and never carry data again. */
  function dropPackets() {
    isDroppingPackets = true;
    for (const socket of sockets) socket.unpipe();
  }

  /** Only new connections work. */
  async function restoreService() {
    isDroppingPackets = false;
    if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  onTestFinished(refuseConnections);
  return { port, sockets, refuseConnections, dropPackets, restoreService };
}
