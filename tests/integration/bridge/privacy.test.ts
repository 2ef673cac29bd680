import { appendFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { expectError } from '../../support/bridgeClient';
import {
  createDataDirectory,
  findFilesContaining,
  startPairedHost,
} from '../../support/bridgeHost';
import { createImage } from '../../support/bridgeImages';

const MARKER = 'zebra-4417';
const EXIF = { IFD0: { ImageDescription: MARKER }, IFD3: { GPSLatitude: '48/1 8/1 0/1' } };
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${MARKER}</x:xmpmeta>`;
const PNG_HEADER_SIZE_BYTES = 33;

const encodeUint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

async function createPngWithText() {
  const bytes = await createImage().png().toBuffer();
  const chunk = Buffer.from(`tEXtprompt\0${MARKER}`);
  return Buffer.concat([
    bytes.subarray(0, PNG_HEADER_SIZE_BYTES),
    ...[encodeUint32(chunk.length - 4), chunk, encodeUint32(crc32(chunk))],
    bytes.subarray(PNG_HEADER_SIZE_BYTES),
  ]);
}

async function createJpegWithSecondImage() {
  const images = [createImage(), createImage().withXmp(XMP)];
  return Buffer.concat(await Promise.all(images.map((image) => image.jpeg().toBuffer())));
}

async function startPersistentHost() {
  const dataDirectory = join(createDataDirectory(), 'data');
  return { dataDirectory, ...(await startPairedHost({ dataDirectory })) };
}

describe('metadata', () => {
  it.each([
    ['JPEG EXIF', () => createImage().withExif(EXIF).jpeg().toBuffer()],
    ['JPEG XMP', () => createImage().withXmp(XMP).withIccProfile('p3').jpeg().toBuffer()],
    ['PNG EXIF', () => createImage().withExif(EXIF).png().toBuffer()],
    ['PNG text', createPngWithText],
    ['WebP EXIF and XMP', () => createImage().withExif(EXIF).withXmp(XMP).webp().toBuffer()],
    ['a second embedded image', createJpegWithSecondImage],
  ])('removes %s from an upload', async (_name, createBytes) => {
    const { client, dataDirectory } = await startPersistentHost();
    const bytes = await createBytes();
    expect(bytes.includes(MARKER)).toBe(true);

    const { remotePath } = await client.uploadImage(bytes);
    const header = await sharp(await client.download(remotePath)).metadata();
    expect(['exif', 'xmp', 'icc', 'comments'].filter((name) => name in header)).toEqual([]);
    expect(findFilesContaining(dataDirectory, MARKER)).toEqual([]);
  });

  it('removes a prompt that the engine wrote into an image', async () => {
    const { host, client } = await startPairedHost();
    vi.spyOn(host.engine, 'runJob').mockImplementationOnce(async ({ outputFilePath }) => {
      appendFileSync(outputFilePath, await createPngWithText());
      return { type: 'image' };
    });
    expect((await client.runJob()).state).toBe('done');
    expect(findFilesContaining(host.mediaDirectory, MARKER)).toEqual([]);
  });

  it('removes a prompt that the engine wrote into a video', async () => {
    const { host, client } = await startPairedHost();
    const { runJob } = host.engine;
    vi.spyOn(host.engine, 'runJob').mockImplementationOnce(async (job, options) => {
      const result = await runJob(job, options);
      appendFileSync(job.outputFilePath, encodeUint32(8 + MARKER.length));
      appendFileSync(job.outputFilePath, `udta${MARKER}`);
      return result;
    });
    const job = await client.runJob({ kind: 'i2v', source: await client.uploadImage() });
    expect(job.state).toBe('done');
    expect(findFilesContaining(host.mediaDirectory, MARKER)).toEqual([]);
  });
});

describe('erasure', () => {
  it.each([
    ['DELETE /v1/media/:id', undefined],
    ['DELETE /v1/jobs/:id', 'out_of_memory'],
    ['DELETE /v1/device?purge=true', undefined],
  ])('%s leaves no byte of the prompt on the host', async (route, errorCode) => {
    const { host, client, dataDirectory } = await startPersistentHost();
    if (errorCode) host.failNextJob(errorCode);
    const { id } = await client.runJob({ prompt: `${MARKER} `.repeat(150) });
    expect(findFilesContaining(dataDirectory, MARKER)).toEqual(['bridge.db-wal']);

    await client.send(route.replace(':id', id));
    expect(findFilesContaining(dataDirectory, MARKER)).toEqual([]);
  });
});

describe('secrets', () => {
  it('stores no token', async () => {
    const { client, dataDirectory } = await startPersistentHost();
    expect(findFilesContaining(dataDirectory, client.token)).toEqual([]);
  });

  it('emits no prompt, PIN or token, even when an error quotes the prompt', async () => {
    const { host, client, events } = await startPairedHost();
    vi.spyOn(host.engine, 'runJob').mockRejectedValueOnce(new Error(`Bad:\n    at ${MARKER}`));
    await client.runJob({ prompt: MARKER });
    await client.runJob({ prompt: MARKER });
    expect(events.map(({ type }) => type)).toContain('internal_error');
    for (const secret of [MARKER, `"${host.pin}"`, client.token]) {
      expect(JSON.stringify(events)).not.toContain(secret);
    }
  });

  it('does not echo a refused request', async () => {
    const { client } = await startPairedHost();
    for (const response of [
      await client.sendJob({ prompt: MARKER.repeat(300) }),
      await client.sendJob({ mode: MARKER }),
      await client.send('POST /v1/jobs', `{"prompt":${MARKER}}`),
    ]) {
      expectError(response, 400, 'invalid_request');
      expect(response.body.message).not.toContain(MARKER);
    }
  });

  it.skipIf(process.platform === 'win32')('keeps its data from other users', async () => {
    const { dataDirectory } = await startPersistentHost();
    const getMode = (name) => statSync(join(dataDirectory, name)).mode & 0o777;
    expect(['.', 'media'].map(getMode)).toEqual([0o700, 0o700]);
    expect(['bridge.db', 'bridge.db-wal'].map(getMode)).toEqual([0o600, 0o600]);
  });
});
