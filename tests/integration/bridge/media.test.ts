import { readdirSync, rmSync } from 'node:fs';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { expectError } from '../../support/bridgeClient';
import { startPairedHost } from '../../support/bridgeHost';
import { createOrientedPhoto, readQuadrants } from '../../support/bridgeImages';

describe('GET /v1/media', () => {
  it('lists uploads and results', async () => {
    const { client } = await startPairedHost();
    const expectedIds = [(await client.uploadImage()).assetId, (await client.runJob()).id];
    expect((await client.listAssetIds()).sort()).toEqual(expectedIds.sort());
  });
});

describe('GET /v1/media/:assetId', () => {
  it('sends the type and length of the file', async () => {
    const { client } = await startPairedHost();
    const { result } = await client.runJob();
    expect((await client.send(`GET ${result.remotePath}`)).headers).toMatchObject({
      'content-type': 'image/png',
      'content-length': String(result.sizeBytes),
    });
  });

  it('returns 404 when the file was removed from the disk', async () => {
    const { host, client } = await startPairedHost();
    const { remotePath } = await client.uploadImage();
    rmSync(host.mediaDirectory, { recursive: true });
    expectError(await client.send(`GET ${remotePath}`), 404, 'not_found');
  });
});

describe('GET /v1/media/:assetId/thumbnail', () => {
  it('sends a JPEG of 384 px with the aspect ratio of the image', async () => {
    const { client } = await startPairedHost();
    const { result } = await client.runJob({ resolution: '1152x864' });
    const header = await sharp(await client.download(`${result.remotePath}/thumbnail`)).metadata();
    expect(header).toMatchObject({ format: 'jpeg', width: 384, height: 288 });
  });

  it('shows the source of a video', async () => {
    const { client } = await startPairedHost();
    const source = await client.uploadImage(createOrientedPhoto(1));
    const { result } = await client.runJob({ kind: 'i2v', source });
    const thumbnail = await client.download(`${result.remotePath}/thumbnail`);
    expect(await readQuadrants(thumbnail)).toEqual([0, 1, 2, 3]);
  });
});

describe('DELETE /v1/media/:assetId', () => {
  it('erases the file, the thumbnail and the job', async () => {
    const { host, client } = await startPairedHost();
    const { result } = await client.runJob();
    expect(await client.deleteMedia(result)).toEqual({});
    expect(readdirSync(host.mediaDirectory)).toEqual([]);
    expect((await client.pollQueue()).jobs).toEqual([]);
  });

  it('keeps a child, with the id of its deleted source', async () => {
    const { client } = await startPairedHost();
    const source = await client.uploadImage();
    const child = await client.runJob({ kind: 'upscale', source });
    await client.deleteMedia(source);
    const expectedJob = { ...child, source: undefined, sourceAssetId: source.assetId };
    expect(await client.findJob(child.id)).toEqual(expectedJob);
  });

  describe('when a queued job needs the file', () => {
    async function deleteInputsOfQueuedJob() {
      const { host, client } = await startPairedHost({ isPaused: true });
      const [source, reference] = [await client.uploadImage(), await client.uploadImage()];
      const jobId = await client.enqueueJob({ kind: 'edit', source, reference });
      await Promise.all([source, reference].map(client.deleteMedia));
      return { host, client, source, jobId };
    }

    it('hides the media from the device at once', async () => {
      const { client, source, jobId } = await deleteInputsOfQueuedJob();
      expect(await client.listAssetIds()).toEqual([]);
      expect(await client.findJob(jobId)).not.toHaveProperty('source');
      expectError(await client.send(`GET ${source.remotePath}`), 404, 'not_found');
      expectError(await client.sendJob({ kind: 'edit', source }), 422, 'source_missing');
    });

    it('removes the files after the job has used them', async () => {
      const { host, client, jobId } = await deleteInputsOfQueuedJob();
      host.resume();
      expect((await client.waitUntilFinished(jobId)).state).toBe('done');
      await host.bridge.close();
      expect(readdirSync(host.mediaDirectory)).toHaveLength(2);
    });

    it('removes the files when the job is stopped', async () => {
      const { host, client, jobId } = await deleteInputsOfQueuedJob();
      await client.stopJob(jobId);
      expect(readdirSync(host.mediaDirectory)).toEqual([]);
    });

    it('keeps a later upload with the same assetId', async () => {
      const { client, source, jobId } = await deleteInputsOfQueuedJob();
      await client.uploadImage(undefined, source.assetId);
      await client.stopJob(jobId);
      expect(await client.download(source.remotePath)).toHaveLength(source.sizeBytes);
    });
  });
});
