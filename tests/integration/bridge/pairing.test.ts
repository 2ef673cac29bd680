import { handshakeResponseSchema } from '@nearbrush/protocol';
import { describe, expect, it } from 'vitest';

import { expectError, pairClient, sendHandshake } from '../../support/bridgeClient';
import { startPairedHost } from '../../support/bridgeHost';

describe('POST /v1/handshake', () => {
  it('returns a token and the host status', async () => {
    const { host, client } = await startPairedHost();
    const { hostStatus } = handshakeResponseSchema.parse((await sendHandshake(host)).body);
    expect(hostStatus).toEqual(await client.getStatus());
  });

  it('returns 401 for a wrong PIN and pairs no device', async () => {
    const { host, events } = await startPairedHost();
    expectError(await sendHandshake(host, { pin: '000000' }), 401, 'pin_rejected');
    expect(host.bridge.listDevices()).toHaveLength(1);
    expect(events.at(-1)).toEqual({ type: 'pin_rejected', reason: 'rejected' });
  });

  it.each(['amd', 'intel', 'unknown'])('returns 422 for gpuVendor %s', async (gpuVendor) => {
    const { host } = await startPairedHost();
    host.setHardware({ gpuVendor });
    expectError(await sendHandshake(host), 422, 'unsupported_gpu');
    expect(host.bridge.listDevices()).toHaveLength(1);
  });

  it('replaces the token and keeps the data of a device that pairs again', async () => {
    const { host, client } = await startPairedHost();
    const { assetId } = await client.uploadImage();
    const newClient = await pairClient(host, client.deviceId);
    expectError(await client.send('GET /v1/status'), 401, 'unauthorized');
    expect(await newClient.listAssetIds()).toEqual([assetId]);
  });

  it('replaces control characters in the device name', async () => {
    const { host, events } = await startPairedHost();
    await sendHandshake(host, { deviceName: 'Mia\u001b[2J\nphone' });
    expect(events.at(-1)).toMatchObject({ type: 'device_paired', deviceName: 'Mia [2J phone' });
  });
});

describe('GET /v1/status', () => {
  it('lists the hardware, addresses and installed models', async () => {
    const { host, client } = await startPairedHost({ name: 'Attic' });
    expect(await client.getStatus()).toMatchObject({
      ...host.getHardware(),
      protocolVersion: 1,
      name: 'Attic',
      addresses: ['127.0.0.1'],
      installedModels: ['image-small', 'image-medium'],
    });
  });

  it('derives the allowed modes from the hardware', async () => {
    const hardware = { os: 'mac', gpuVendor: 'apple', ramGb: 32 };
    const { client } = await startPairedHost({ hardware });
    expect((await client.getStatus()).allowedModes).toEqual({ image: ['ultra'], video: [] });
  });

  it('reports a moving average of run durations for each kind and mode', async () => {
    const { client } = await startPairedHost();
    const [first, second] = [await client.runJob(), await client.runJob()];
    const expectedSec = 0.75 * first.runDurationSec + 0.25 * second.runDurationSec;
    expect((await client.getStatus()).averageDurations).toEqual([
      { kind: 't2i', mode: 'ultra', durationSec: expect.closeTo(expectedSec) },
    ]);
  });

  it('leaves a run with a model download out of the average', async () => {
    const { client } = await startPairedHost();
    await client.runJob({ mode: 'quality', modelKey: 'image-full' });
    expect((await client.getStatus()).averageDurations).toEqual([]);
  });

  it('keeps a connection open for longer than the longest polling interval', async () => {
    const { client } = await startPairedHost();
    expect((await client.send('GET /v1/status')).headers['keep-alive']).toBe('timeout=75');
  });
});
