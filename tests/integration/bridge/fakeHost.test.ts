import { randomUUID } from 'node:crypto';

import { parsePairingCode } from '@nearbrush/protocol';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createNodeTransport } from '../../../dev/fake-device/nodeTransport';
import { startFakeHost } from '../../../dev/fake-host/fakeHost';
import { parseFlags } from '../../../dev/fake-host/flags';
import { drawLandscapeSvg } from '../../../dev/fake-host/landscape';
import { expectError } from '../../support/bridgeClient';
import { startPairedHost } from '../../support/bridgeHost';
import { createImage, createOrientedPhoto } from '../../support/bridgeImages';

describe('faults', () => {
  it.each([
    ['refuse', 'unreachable'],
    ['stall', 'timeout'],
  ])('the fault %s causes %s until it is cleared', async (fault, code) => {
    const { host } = await startPairedHost();
    const { fetchCertificateSha256 } = createNodeTransport();
    await host.setConnectionFault(fault);
    const timeoutMs = fault === 'stall' ? 50 : 30_000;
    await expect(fetchCertificateSha256(host.baseUrl, timeoutMs)).rejects.toMatchObject({ code });
    await host.setConnectionFault(undefined);
    expect(await fetchCertificateSha256(host.baseUrl, 30_000)).toBe(host.certificateSha256);
  });

  it('handles a request whose response it drops', async () => {
    const { host, client } = await startPairedHost({ isPaused: true });
    const id = randomUUID();
    host.dropNextResponse('POST /v1/jobs');
    await expect(client.sendJob({ id })).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect((await client.findJob(id)).state).toBe('queued');
  });

  it('does not handle a request that it fails', async () => {
    const { host, client } = await startPairedHost({ isPaused: true });
    host.failNextRequest('POST /v1/jobs', 'out_of_memory');
    expectError(await client.sendJob(), 507, 'out_of_memory');
    const id = await client.enqueueJob();
    expect((await client.pollQueue()).jobs).toMatchObject([{ id }]);
  });

  it('truncates one download', async () => {
    const { host, client } = await startPairedHost();
    const { remotePath, sizeBytes } = await client.uploadImage();
    host.truncateNextDownload();
    await expect(client.download(remotePath)).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(await client.download(remotePath)).toHaveLength(sizeBytes);
  });
});

describe('fake engine', () => {
  it('downloads and installs a missing model on its first run', async () => {
    const { client } = await startPairedHost({ stepIntervalMs: undefined });
    const jobId = await client.enqueueJob({ mode: 'quality', modelKey: 'image-full' });
    expect((await client.waitUntilRunning(jobId)).phase).toBe('downloading_model');
    await client.waitUntilFinished(jobId);
    expect((await client.getStatus()).installedModels).toContain('image-full');
  });

  it('draws a landscape that depends only on the prompt and the seed', () => {
    const drawSvg = (prompt, seed) => drawLandscapeSvg({ prompt, seed, width: 64, height: 64 });
    const svgs = [drawSvg('dawn', 1), drawSvg('dawn', 1), drawSvg('dawn', 2), drawSvg('snow', 1)];
    expect(svgs.map((svg) => svgs.indexOf(svg))).toEqual([0, 0, 2, 3]);
  });

  it('keeps the aspect ratio and the shapes of the source in an edit', async () => {
    const { client } = await startPairedHost();
    const source = await client.uploadImage(createOrientedPhoto(1));
    const { result } = await client.runJob({ kind: 'edit', source });
    const image = sharp(await client.download(result.remotePath)).resize(2, 2, { fit: 'fill' });
    const luminances = [...(await image.greyscale().raw().toBuffer())];
    expect(result.width / result.height).toBeCloseTo(2, 1);
    expect(luminances).toEqual([...new Set(luminances)].sort((first, second) => first - second));
  });

  it('upscales by exactly 2', async () => {
    const { client } = await startPairedHost();
    const source = await client.uploadImage(createImage(33, 17).png());
    const { result } = await client.runJob({ kind: 'upscale', source });
    expect(result).toMatchObject({ width: 66, height: 34 });
  });

  it('encodes H.264 with fps times durationSec frames', async () => {
    const { client } = await startPairedHost();
    const source = await client.uploadImage();
    const { result } = await client.runJob({ kind: 'i2v', source, durationSec: 2 });
    const bytes = await client.download(result.remotePath);
    const frameCount = bytes.readUInt32BE(bytes.lastIndexOf('stsz') + 12);
    expect(result).toMatchObject({ type: 'video', width: 342, height: 256, durationSec: 2 });
    expect([bytes.includes('avc1'), frameCount]).toEqual([true, 10]);
  });
});

describe('startup', () => {
  it('provides a pairing code for its own port and certificate', async () => {
    const { port, pin, certificateSha256, pairingCode } = (await startPairedHost()).host;
    const expectedCode = { addresses: ['127.0.0.1'], port, pin, certificateSha256 };
    expect(parsePairingCode(pairingCode).pairingCode).toEqual(expectedCode);
  });

  it('rejects when the port is in use', async () => {
    const { port } = (await startPairedHost()).host;
    await expect(startFakeHost({ port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });

  it('defaults to loopback and a step timer', () => {
    expect(parseFlags([])).toMatchObject({ host: '127.0.0.1', port: 47810, stepIntervalMs: 400 });
  });

  it.each([
    [['--os=mac', '--ram-gb=16'], { os: 'mac', gpuVendor: 'apple', vramGb: 0, ramGb: 16 }],
    [['--gpu=AMD Radeon RX 7800', '--vram-gb=16'], { gpuVendor: 'amd', vramGb: 16 }],
  ])('derives the hardware from %j', (args, expectedHardware) => {
    expect(parseFlags(args).hardware).toMatchObject(expectedHardware);
  });

  it.each(['--port=65536', '--os=plan9', '--ram-gb=many', '--host=a b', '--colour=red'])(
    'names the flag when it refuses %s',
    (flag) => expect(() => parseFlags([flag])).toThrow(flag.split('=')[0]),
  );
});
