import send from '@fastify/send';
import { idSchema } from '@nearbrush/protocol';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';

import type { FakeDevice } from '../fake-device/fakeDevice';
import { resolveSandboxPath, writePickedImage } from '../fake-device/files';
import type { FakeHost } from '../fake-host/fakeHost';
import { drawLandscapeSvg } from '../fake-host/landscape';
import { createDeviceProcedures, createHostProcedures, type Procedures } from './procedures';

const BODY_LIMIT_BYTES = 256 * 1024 * 1024;

const params = z.object({ phoneId: idSchema });
const callSchema = z.object({ name: z.string(), args: z.array(z.unknown()) });
const fileSchema = z.object({ path: z.string() });
const sideSchema = z.coerce.number().int().min(1).max(4096);
const sampleSchema = z.object({ prompt: z.string(), width: sideSchema, height: sideSchema });

/** The routes through which the page reaches its fake device and the fake host's controls. */
export function createPreviewApi(fakeHost: FakeHost, getDevice: (phoneId: string) => FakeDevice) {
  const hostProcedures = createHostProcedures(fakeHost);
  const api = Fastify({ bodyLimit: BODY_LIMIT_BYTES }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  api.addHook('onRequest', async (request, reply) => {
    const fetchSite = request.headers['sec-fetch-site'];
    if (fetchSite === 'same-origin') return;
    return reply.code(403).send({ message: `Sec-Fetch-Site is ${fetchSite}, not same-origin` });
  });

  // A rejection is a 200 response, because the browser logs every other status as an error.
  api.post('/phones/:phoneId/rpc', { schema: { params, body: callSchema } }, async (request) => {
    const { name, args } = request.body;
    const device = getDevice(request.params.phoneId);
    const procedures = { ...hostProcedures, ...createDeviceProcedures(device) };
    try {
      if (!Object.hasOwn(procedures, name)) throw new Error(`Unknown procedure name ${name}`);
      return { result: await Reflect.apply(procedures[name as keyof Procedures], null, args) };
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      return { error: { code, message } };
    }
  });

  api.post('/phones/:phoneId/picked-images', { schema: { params } }, (request) =>
    writePickedImage(getDevice(request.params.phoneId).sandboxDirectory, request.body as Buffer),
  );

  api.get(
    '/phones/:phoneId/file',
    { schema: { params, querystring: fileSchema } },
    async (request, reply) => {
      const { sandboxDirectory } = getDevice(request.params.phoneId);
      const path = resolveSandboxPath(sandboxDirectory, request.query.path);
      const file = await send(request.raw, encodeURI(basename(path)), { root: dirname(path) });
      return reply.code(file.statusCode).headers(file.headers).send(file.stream);
    },
  );

  api.get('/sample', { schema: { querystring: sampleSchema } }, async ({ query }, reply) => {
    const svg = drawLandscapeSvg({ ...query, seed: query.width + query.prompt.length });
    return reply.type('image/jpeg').send(await sharp(Buffer.from(svg)).jpeg().toBuffer());
  });

  return api;
}
