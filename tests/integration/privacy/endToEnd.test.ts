import { connect, createServer } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { exportAsset } from '../../../apps/mobile/src/services/export';
import { requestNotificationPermission } from '../../../apps/mobile/src/services/notifications';
import { lookUpHost } from '../../../apps/mobile/src/services/pairing';
import { eraseEverything } from '../../../apps/mobile/src/services/unpairing';
import { waitUntil } from '../../support/bridgeClient';
import { findFilesContaining } from '../../support/bridgeHost';
import { startBridgeProcess } from '../../support/bridgeProcess';
import { startServer } from '../../support/loopbackServers';
import {
  importPhoto,
  listAssets,
  listJobStates,
  listRequests,
  pairPhone,
  pollUntilFinished,
  readOriginal,
  startPhone,
  submitJobs,
} from '../../support/phone';
import { createGeotaggedPhoto, LOCATION_MARKER, PROMPT_MARKER, searchPhone } from './markers';

const MARKERS = [PROMPT_MARKER, LOCATION_MARKER];
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

/** Relays TCP connections to a loopback port, and keeps the bytes of each direction. */
async function startRecordingProxy(targetPort) {
  const recordings = [];
  function relayBytes(source, destination) {
    const chunks = [];
    recordings.push(chunks);
    source.on('data', (chunk) => chunks.push(chunk)).pipe(destination);
    for (const event of ['error', 'close']) source.on(event, () => destination.destroy());
  }
  const { url } = await startServer(
    createServer({ noDelay: true }, (phoneSocket) => {
      const bridgeSocket = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
      relayBytes(phoneSocket, bridgeSocket);
      relayBytes(bridgeSocket, phoneSocket);
    }),
  );
  return { url, getRecordedBytes: () => Buffer.concat(recordings.flat()) };
}

/** Runs a failing job and each job kind with the markers, and exports the results. */
async function runMarkedJobs(phone, bridge) {
  const sourceAssetId = (await importPhoto(phone, createGeotaggedPhoto())).id;
  await requestNotificationPermission(phone.app);
  bridge.fakeWangp.failNextJob('error_quoting_prompt');
  for (const changes of [
    { kind: 't2i', variationCount: 2 },
    {
      kind: 'edit',
      sourceAssetId,
      referenceAssetId: sourceAssetId,
      autoMask: true,
      maskKeyword: PROMPT_MARKER,
    },
    { kind: 'i2v', sourceAssetId, mode: 'ultra', durationSec: 1 },
    { kind: 'upscale', sourceAssetId },
  ]) {
    await submitJobs(phone, { prompt: `${PROMPT_MARKER} at dusk`, ...changes });
  }
  await pollUntilFinished(phone);
  expect(listJobStates(phone)).toEqual(['failed', 'done', 'done', 'done', 'done']);
  for (const asset of listAssets(phone).filter(({ hostId }) => hostId))
    await exportAsset(phone.app, asset);
}

it(
  'leaves a prompt and a location nowhere after Erase everything, and never sends them in clear',
  { timeout: 120_000 },
  async () => {
    const consoleSpies = CONSOLE_METHODS.map((method) => vi.spyOn(console, method));
    const bridge = await startBridgeProcess();
    onTestFinished(bridge.close);
    const searchComputer = (text) => findFilesContaining(bridge.fakeWangp.rootDirectory, text);
    const proxy = await startRecordingProxy(bridge.port);
    const phone = await startPhone();
    const pin = await waitUntil(bridge.getPin);
    const host = await pairPhone(phone, { ...(await lookUpHost(phone.app, proxy.url)), pin });
    const token = phone.device.getSecrets()[host.id];
    await runMarkedJobs(phone, bridge);
    const originals = listAssets(phone).map((asset) => readOriginal(phone, asset));
    const mediaSamples = originals.map((bytes) => bytes.subarray(0, 32));

    // Each search finds the data while it exists.
    expect(new Set(searchComputer(PROMPT_MARKER).map((path) => path.replace(/-wal$/, '')))).toEqual(
      new Set(['data/bridge.sqlite']),
    );
    expect(mediaSamples.flatMap(searchComputer)).not.toEqual([]);
    for (const marker of MARKERS) expect(searchPhone(phone, marker)).not.toEqual([]);
    expect(searchComputer(LOCATION_MARKER), 'location before the erasure').toEqual([]);

    expect(await eraseEverything(phone.app)).toEqual([]);

    const wireBytes = proxy.getRecordedBytes();
    const { exportedFiles, notifications } = phone.device;
    expect(listRequests(phone).filter((request) => !request.includes(proxy.url))).toEqual([]);
    expect(wireBytes.length).toBeGreaterThan(Buffer.concat(originals).length);
    expect(
      [`"${pin}"`, token, ...MARKERS, ...mediaSamples].filter((value) => wireBytes.includes(value)),
      'wire',
    ).toEqual([]);
    for (const value of [...MARKERS, token, ...mediaSamples]) {
      expect([...searchComputer(value), ...searchPhone(phone, value)], 'storage').toEqual([]);
    }
    for (const text of [...MARKERS, token]) {
      expect(
        bridge.getOutput() + JSON.stringify(notifications),
        'log and notifications',
      ).not.toContain(text);
      expect(
        exportedFiles.filter(
          ({ fileName, bytes }) => fileName.includes(text) || bytes.includes(text),
        ),
        'exports',
      ).toEqual([]);
    }
    for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
  },
);
