import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { Bridge } from '@nearbrush/bridge';
import { HTTP_STATUS_BY_ERROR_CODE, type HttpErrorCode } from '@nearbrush/protocol';
import type { FastifyRequest } from 'fastify';

interface Fault {
  /** A method with a route pattern or a path, such as `PUT /v1/media/:assetId`. */
  route: string;
}

/** Adds faults that each affect one request. Call it before the server is ready. */
export function installRequestFaults({ server }: Bridge) {
  const failures: (Fault & { code: HttpErrorCode })[] = [];
  const drops: Fault[] = [];
  const truncations: Fault[] = [];

  server.addHook('onRequest', async (request, reply) => {
    const code = takeFault(failures, request)?.code;
    if (!code) return;
    const message = `Injected request failure ${code}`;
    return reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message });
  });

  server.addHook('onSend', async (request, reply, payload) => {
    if (takeFault(drops, request)) request.socket.destroy();
    if (!(payload instanceof Readable) || !takeFault(truncations, request)) return payload;

    // Fastify leaves the Content-Length of a stream as it is, so the body ends early.
    const bytes = await buffer(payload);
    reply.header('connection', 'close');
    return Readable.from([bytes.subarray(0, bytes.length / 2)]);
  });

  return {
    /** Answers with the error, without handling the request. */
    failNextRequest: (route: string, code: HttpErrorCode) => void failures.push({ route, code }),
    /** Handles the request, and cuts the connection before the response. */
    dropNextResponse: (route: string) => void drops.push({ route }),
    /** Cuts the connection in the middle of the next original file. */
    truncateNextDownload: () => void truncations.push({ route: 'GET /v1/media/:assetId' }),
  };
}

function takeFault<Item extends Fault>(faults: Item[], request: FastifyRequest): Item | undefined {
  const paths = [request.routeOptions.url, request.url.split('?')[0]];
  const routes = paths.map((path) => `${request.method} ${path}`);
  const index = faults.findIndex(({ route }) => routes.includes(route));
  return index === -1 ? undefined : faults.splice(index, 1)[0];
}
