import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, RequestListener } from 'node:http';
import https from 'node:https';
import type { AddressInfo, Server, Socket } from 'node:net';

import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the current test ends. */
export async function startServer(server: Server) {
  const sockets: Socket[] = [];
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());
  const close = async () => {
    closeConnections();
    await new Promise((resolve) => server.close(resolve));
  };
  server.on('connection', (socket) => sockets.push(socket.on('error', () => socket.destroy())));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return { url: `https://127.0.0.1:${port}`, port, sockets, closeConnections, close };
}

/** Like the bridge's certificate, this one is self-signed and does not name the address. */
export async function startHttpsServer(handleRequest: RequestListener) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test server' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const requests: IncomingMessage[] = [];
  const server = https.createServer({ cert, key }, (request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  const { fingerprint256 } = new X509Certificate(cert);
  const certificateSha256 = fingerprint256.replaceAll(':', '').toLowerCase();
  return { ...(await startServer(server)), certificateSha256, requests };
}
