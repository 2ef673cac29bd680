import { randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';

import { LIMITS, MEGABYTE } from '@nearbrush/protocol';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createJobRequest,
  expectError,
  pairClient,
  sendHandshake,
} from '../../support/bridgeClient';
import { insertQueuedJobs, spawnHost, startPairedHost } from '../../support/bridgeHost';
import { createImage } from '../../support/bridgeImages';

/** Yields a JPEG and then zeros, `sizeBytes` in total. */
async function* generatePaddedJpeg(sizeBytes) {
  const bytes = await createImage().jpeg().toBuffer();
  const zeros = Buffer.alloc(MEGABYTE);
  yield bytes;
  for (let offset = bytes.length; offset < sizeBytes; offset += zeros.length) {
    yield zeros.subarray(0, sizeBytes - offset);
  }
}

// Each test sends the refused request first, so the accepted one shows that the bridge still serves.
describe('a bridge process under a memory cap', () => {
  let host;
  let client;

  beforeAll(async () => {
    // A full disk keeps the accepted jobs from running.
    host = await spawnHost(['--free-disk-gb=0']);
    client = await pairClient(host);
    return () => host.kill('SIGTERM');
  });

  it.each([
    ['prompt', 'minimum', 't2i', '', 'a'],
    ['prompt', 'maximum', 't2i', '🌄'.repeat(2001), '🌄'.repeat(2000)],
    ['maskKeyword', 'maximum', 'edit', 'a'.repeat(101), 'a'.repeat(100)],
    ['seed', 'minimum', 't2i', -1, 0],
    ['seed', 'maximum', 't2i', 2 ** 31, 2 ** 31 - 1],
    ['durationSec', 'minimum', 'i2v', 0.99, 1],
    ['durationSec', 'maximum', 'i2v', 8.01, 8],
  ])('enforces the %s %s', async (field, _bound, kind, refusedValue, acceptedValue) => {
    const job = { kind, source: kind === 't2i' ? undefined : await client.uploadImage() };
    const response = await client.sendJob({ ...job, [field]: refusedValue });
    expectError(response, 400, 'invalid_request');
    expect(response.body.message).toContain(field);
    expect((await client.sendJob({ ...job, [field]: acceptedValue })).statusCode).toBe(200);
  });

  it('limits a device name to 64 characters', async () => {
    expectError(await sendHandshake(host, { deviceName: 'a'.repeat(65) }), 400, 'invalid_request');
    expect((await sendHandshake(host, { deviceName: 'a'.repeat(64) })).statusCode).toBe(200);
  });

  it('limits a JSON body to 64 KB', async () => {
    const sendBody = (sizeBytes) =>
      client.send('POST /v1/jobs', JSON.stringify(createJobRequest()).padEnd(sizeBytes));
    expectError(await sendBody(LIMITS.maxJsonBodyBytes + 1), 413, 'body_too_large');
    expect((await sendBody(LIMITS.maxJsonBodyBytes)).statusCode).toBe(200);
  });

  it('limits an upload to 200 MB by its Content-Length, before the body arrives', async () => {
    const sendBody = (body, sizeBytes) =>
      client.sendUpload(body, randomUUID(), { 'content-length': sizeBytes });
    const unfinishedBody = new PassThrough();
    unfinishedBody.write('x');
    expectError(await sendBody(unfinishedBody, LIMITS.maxUploadBytes + 1), 413, 'file_too_large');

    const body = Readable.from(generatePaddedJpeg(LIMITS.maxUploadBytes));
    expect((await sendBody(body, LIMITS.maxUploadBytes)).statusCode).toBe(200);
  });

  it('refuses a chunked upload of more than 200 MB', async () => {
    const body = Readable.from(generatePaddedJpeg(LIMITS.maxUploadBytes + 1));
    expectError(await client.sendUpload(body), 413, 'file_too_large');
    expect((await client.uploadImage()).type).toBe('image');
  });

  it('limits each side of an upload to 8192 px', async () => {
    for (const image of [createImage(8193, 1), createImage(1, 8193)]) {
      expectError(await client.sendUpload(await image.png().toBuffer()), 413, 'file_too_large');
    }
    const image = createImage().resize(8192, 8192, { kernel: 'nearest' });
    const media = await client.uploadImage(image.jpeg({ optimiseCoding: false }));
    expect(media).toMatchObject({ width: 8192, height: 8192 });
  });

  it('refuses a small file that declares 60,000 px a side', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const heightOffset = bytes.indexOf('ffc0', 0, 'hex') + 5;
    bytes.writeUInt16BE(60_000, heightOffset);
    bytes.writeUInt16BE(60_000, heightOffset + 2);
    expectError(await client.sendUpload(bytes), 413, 'file_too_large');
    expect((await client.uploadImage()).type).toBe('image');
  });

  it('limits the result of an upscale to 8192 px', async () => {
    async function sendUpscale(width) {
      const source = await client.uploadImage(createImage(width, 1).png());
      return client.sendJob({ kind: 'upscale', source });
    }
    expectError(await sendUpscale(4097), 422, 'upscale_too_large');
    expect((await sendUpscale(4096)).statusCode).toBe(200);
  });
});

describe('a long queue', () => {
  it.each([500, 501])('pages %i jobs by 500', async (jobCount) => {
    const setup = await startPairedHost({ isPaused: true });
    insertQueuedJobs(setup, jobCount);
    const page = await setup.client.pollQueue();
    const nextPage = await setup.client.pollQueue(page.revision);
    expect([page.jobs.length, page.hasMore]).toEqual([500, jobCount > 500]);
    expect([nextPage.jobs.length, nextPage.hasMore]).toEqual([jobCount - 500, false]);
  });

  it('holds at most 100,000 unfinished jobs', async () => {
    const setup = await startPairedHost({ isPaused: true });
    insertQueuedJobs(setup, LIMITS.maxUnfinishedJobs - 1);
    const lastJobId = await setup.client.enqueueJob();
    expectError(await setup.client.sendJob(), 429, 'queue_full');
    await setup.client.stopJob(lastJobId);
    expect((await setup.client.sendJob()).statusCode).toBe(200);
  });
});
