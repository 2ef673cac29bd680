import { createHash, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { PassThrough } from 'node:stream';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { expectError, waitUntil } from '../../support/bridgeClient';
import { startHangingJob, startPairedHost } from '../../support/bridgeHost';
import { createImage, createOrientedPhoto, readQuadrants } from '../../support/bridgeImages';

const createTruncatedImage = async (format) => {
  const bytes = await createImage(512, 512).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
};

/** Sends an image without ending the request, and waits until the bridge is receiving it. */
async function startUpload({ host, client }, assetId = randomUUID()) {
  const body = new PassThrough();
  body.write(await createImage().png().toBuffer());
  const response = client.sendUpload(body, assetId);
  await waitUntil(() => readdirSync(host.mediaDirectory).length > 0);
  return { assetId, body, response };
}

describe('PUT /v1/media/:assetId', () => {
  it.each([
    ['JPEG', 'jpeg', createImage().jpeg()],
    ['PNG', 'png', createImage().png()],
    ['WebP', 'jpeg', createImage().webp()],
    ['transparent WebP', 'png', createImage().ensureAlpha(0.5).webp()],
  ])('stores a %s as %s, and describes the stored file', async (_name, format, image) => {
    const { client } = await startPairedHost();
    const media = await client.uploadImage(image);
    const bytes = await client.download(media.remotePath);
    expect(await sharp(bytes).metadata()).toMatchObject({ format, width: 64, height: 48 });
    expect(media).toMatchObject({
      type: 'image',
      format,
      width: 64,
      height: 48,
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });

  it('keeps the first file when an upload is repeated', async () => {
    const { client } = await startPairedHost();
    const media = await client.uploadImage();
    expect(await client.uploadImage(createImage(9, 9).jpeg(), media.assetId)).toEqual(media);
  });

  it('stores one file for concurrent uploads of an asset', async () => {
    const setup = await startPairedHost();
    const { assetId, body, response } = await startUpload(setup);
    const media = await setup.client.uploadImage(createImage(9, 9).jpeg(), assetId);
    body.end();
    expect((await response).body).toEqual(media);
    expect(readdirSync(setup.host.mediaDirectory)).toHaveLength(2);
  });

  it.each([
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a TIFF', () => createImage().tiff().toBuffer()],
    ['a HEIF', () => createImage().avif({ effort: 0 }).toBuffer()],
    ['an SVG', () => Buffer.from('<svg width="8" height="8"/>')],
    ['an empty body', () => Buffer.alloc(0)],
    ['a signature alone', () => Buffer.from('ffd8ff', 'hex')],
    ['a truncated JPEG', () => createTruncatedImage('jpeg')],
    ['a truncated PNG', () => createTruncatedImage('png')],
  ])('returns 415 for %s and leaves no file', async (_name, createBytes) => {
    const { host, client } = await startPairedHost();
    expectError(await client.sendUpload(await createBytes()), 415, 'unsupported_image');
    expect(readdirSync(host.mediaDirectory)).toEqual([]);
  });

  it('returns 400 for a JSON body', async () => {
    const { client } = await startPairedHost();
    expectError(await client.sendUpload({}), 400, 'invalid_request');
  });

  it.each(['..%2Fbridge.db', 'ABCDEF00-0000-4000-8000-000000000000', '%E0%A4%A'])(
    'returns 400 for assetId %s',
    async (assetId) => {
      const { client } = await startPairedHost();
      expectError(await client.sendUpload(Buffer.alloc(1), assetId), 400, 'invalid_request');
    },
  );

  it('returns 409 for the id of a job without a result', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const bytes = await createImage().png().toBuffer();
    expectError(await client.sendUpload(bytes, await client.enqueueJob()), 409, 'job_conflict');
  });

  it.each([
    ['DELETE /v1/media/:assetId', 404, 'not_found'],
    ['DELETE /v1/device?purge=true', 401, 'unauthorized'],
  ])('stores nothing when %s arrives during the upload', async (route, statusCode, code) => {
    const setup = await startPairedHost();
    const { assetId, body, response } = await startUpload(setup);
    await setup.client.send(route.replace(':assetId', assetId));
    body.end();
    expectError(await response, statusCode, code);
    expect(readdirSync(setup.host.mediaDirectory)).toEqual([]);
  });

  it('removes the partial file when the connection is cut', async () => {
    const setup = await startPairedHost();
    const { response } = await startUpload(setup);
    await Promise.allSettled([response, setup.host.setConnectionFault('refuse')]);
    await waitUntil(() => readdirSync(setup.host.mediaDirectory).length === 0);
    expect(setup.events.map(({ type }) => type)).toEqual(['device_paired']);
  });
});

describe('an upload as the input of a job', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('is upright with EXIF orientation %i', async (orientation) => {
    const setup = await startPairedHost();
    const source = await setup.client.uploadImage(createOrientedPhoto(orientation));
    const reference = await setup.client.uploadImage(createOrientedPhoto(orientation));
    await startHangingJob(setup, { kind: 'edit', source, reference });

    const [{ sourceFilePath, referenceFilePath }] = setup.host.engine.startedJobs;
    expect(source).toMatchObject({ width: 64, height: 32 });
    expect(await readQuadrants(sourceFilePath)).toEqual([0, 1, 2, 3]);
    expect(await readQuadrants(referenceFilePath)).toEqual([0, 1, 2, 3]);
  });

  it.each([
    ['RGBA', createImage().ensureAlpha(0.5).png(), { channels: 4 }],
    ['palette', createImage().png({ palette: true }), { isPalette: true }],
    ['greyscale', createImage().toColourspace('b-w').png(), { channels: 1 }],
    ['16-bit', createImage().toColourspace('rgb16').png(), { depth: 'ushort' }],
    ['CMYK', createImage().toColourspace('cmyk').jpeg(), { space: 'cmyk' }],
  ])('is 8-bit sRGB for an edit, a video and an upscale when %s', async (_name, image, header) => {
    const { host, client } = await startPairedHost();
    const bytes = await image.toBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject(header);

    const source = await client.uploadImage(bytes);
    for (const kind of ['edit', 'i2v', 'upscale']) {
      expect(await client.runJob({ kind, source })).toMatchObject({ kind, state: 'done' });
    }
    const storedHeader = await sharp(host.engine.startedJobs[0].sourceFilePath).metadata();
    expect(storedHeader).toMatchObject({ space: 'srgb', depth: 'uchar', isPalette: false });
  });
});
