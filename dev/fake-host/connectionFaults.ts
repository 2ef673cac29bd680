import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import type { Bridge } from '@nearbrush/bridge';

export type ConnectionFault = 'refuse' | 'stall';

/** Listens in place of the bridge, and passes it each connection unless a fault is set. */
export async function listenWithFaults({ server }: Bridge, host: string, requestedPort: number) {
  const openSockets = new Set<Socket>();
  const stalledSockets: Socket[] = [];
  let fault: ConnectionFault | undefined;

  const listener = createServer({ noDelay: true }, (socket) => {
    openSockets.add(socket);
    socket.on('close', () => openSockets.delete(socket));
    socket.on('error', () => socket.destroy());
    if (fault === 'stall') stalledSockets.push(socket.resume());
    else server.server.emit('connection', socket);
  });

  // Stalls the requests of connections that were open before the fault.
  server.addHook('onRequest', (request, _reply, done) => {
    if (fault === 'stall') stalledSockets.push(request.socket);
    else done();
  });

  async function openListener(port: number) {
    if (!listener.listening) await once(listener.listen(port, host), 'listening');
  }

  async function closeListener() {
    if (!listener.listening) return;
    openSockets.forEach((socket) => socket.destroy());
    await once(listener.close(), 'close');
  }

  await server.ready();
  await openListener(requestedPort);
  const { port } = listener.address() as AddressInfo;

  return {
    port,
    closeListener,
    /** A stalled request is never handled: its connection is cut when the fault changes. */
    async setConnectionFault(nextFault: ConnectionFault | undefined): Promise<void> {
      fault = nextFault;
      stalledSockets.splice(0).forEach((socket) => socket.destroy());
      await (fault === 'refuse' ? closeListener() : openListener(port));
    },
  };
}
