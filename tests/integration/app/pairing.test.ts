import { createHash } from 'node:crypto';
import { createServer } from 'node:http';

import { formatBaseUrl } from '@nearbrush/protocol';
import { describe, expect, it } from 'vitest';

import { getErrorText } from '../../../apps/mobile/src/i18n/errorText';
import { editHost } from '../../../apps/mobile/src/services/hosts';
import { lookUpHost, pairHost, pairHostByCode } from '../../../apps/mobile/src/services/pairing';
import { startHttpsServer, startServer } from '../../support/loopbackServers';
import {
  generateAsset,
  getActiveHost,
  listAssets,
  listJobStates,
  listRequests,
  pairPhone,
  startHost,
  startPairedPhone,
  startPhone,
} from '../../support/phone';
import { mapHostnames, rejectWithCode, rewriteResponses } from '../../support/phoneFaults';

const NOT_A_BRIDGE = 'This is not a Nearbrush Bridge.';
const NOT_FOUND = 'Host not found on this network.';

/** Enters the address and the PIN by hand, and resolves to the text of the error. */
async function pairManually(phone, baseUrl, pin = '123456') {
  return lookUpHost(phone.app, baseUrl)
    .then((endpoint) => pairHost(phone.app, endpoint, pin))
    .catch(getErrorText);
}

function expectNoHostSaved({ device }) {
  expect([device.getStoredEntries().hosts, device.getSecrets()]).toEqual([{}, {}]);
}

describe('a scanned code', () => {
  it('stores the host with its status and the hash of its token', async () => {
    const [host, phone] = [await startHost(), await startPhone()];

    const hostId = await pairHostByCode(phone.app, host.pairingCode);

    await phone.launchApp();
    expect(getActiveHost(phone)).toMatchObject({
      ...host.getHardware(),
      name: 'Studio PC',
      baseUrl: host.baseUrl,
      certificateSha256: host.certificateSha256,
      tokenHash: createHash('sha256').update(phone.device.getSecrets()[hostId]).digest('hex'),
    });
  });

  it('uses another address when the .local name does not resolve', async () => {
    const host = await startHost({ addresses: ['studio.local', 'studio-wifi'] });
    const phone = await startPhone();
    mapHostnames(phone, { 'studio-wifi': host });

    await pairHostByCode(phone.app, host.pairingCode);

    expect(getActiveHost(phone).baseUrl).toBe(`https://studio-wifi:${host.port}`);
  });

  it('sends the PIN to no server with another certificate', async () => {
    const [host, phone] = [await startHost(), await startPhone()];
    const code = host.pairingCode.replace(host.certificateSha256, '0'.repeat(64));

    await expect(pairHostByCode(phone.app, code)).rejects.toMatchObject({
      code: 'certificate_mismatch',
    });
    expect(listRequests(phone)).toEqual([]);
  });

  it('is refused when it is not a pairing code', async () => {
    const phone = await startPhone();

    await expect(pairHostByCode(phone.app, 'WIFI:S:Home;;')).rejects.toMatchObject({
      code: 'pairing_code_invalid',
    });
  });
});

describe('manual entry', () => {
  it('reads the certificate without sending a request', async () => {
    const [{ baseUrl, certificateSha256 }, phone] = [await startHost(), await startPhone()];

    expect(await lookUpHost(phone.app, baseUrl)).toEqual({ baseUrl, certificateSha256 });
    expect(listRequests(phone)).toEqual([]);
  });

  it('saves no host after a wrong PIN', async () => {
    const [host, phone] = [await startHost(), await startPhone()];

    expect((await pairManually(phone, host.baseUrl, '000000')).title).toBe('PIN rejected.');
    expectNoHostSaved(phone);
  });

  it.each(['amd', 'intel'])('saves no host with an %s GPU', async (gpuVendor) => {
    const [host, phone] = [await startHost({ hardware: { gpuVendor } }), await startPhone()];

    expect((await pairManually(phone, host.baseUrl)).detail).toMatch(/AMD and Intel/);
    expectNoHostSaved(phone);
  });

  it.each([200, 401, 404])(
    'recognizes another program that answers %i with HTML',
    async (statusCode) => {
      const server = await startHttpsServer((_, response) =>
        response.writeHead(statusCode).end('<html></html>'),
      );
      const phone = await startPhone();

      expect((await pairManually(phone, server.url)).title).toBe(NOT_A_BRIDGE);
      expectNoHostSaved(phone);
    },
  );

  it('recognizes another program that answers without TLS', async () => {
    const server = await startServer(createServer((_, response) => response.end('<html></html>')));
    const phone = await startPhone();

    expect((await pairManually(phone, server.url)).title).toBe(NOT_A_BRIDGE);
    expectNoHostSaved(phone);
  });

  it('advises to start the bridge when the connection is refused', async () => {
    const [host, phone] = [await startHost(), await startPhone()];
    await host.setConnectionFault('refuse');

    expect(await pairManually(phone, host.baseUrl)).toEqual({
      title: NOT_FOUND,
      detail: expect.stringMatching(/Start Nearbrush Bridge/),
    });
  });

  it('advises to check the network after a timeout', async () => {
    const [host, phone] = [await startHost(), await startPhone()];
    phone.interceptors.fetchCertificateSha256 = rejectWithCode('timeout');

    expect(await pairManually(phone, host.baseUrl)).toEqual({
      title: NOT_FOUND,
      detail: expect.stringMatching(/Wi-Fi.*firewall.*Local Network/),
    });
  });

  it('saves no host with another protocol version', async () => {
    const [host, phone] = [await startHost(), await startPhone()];
    rewriteResponses(phone, '"protocolVersion":1', '"protocolVersion":2');

    await expect(pairPhone(phone, host)).rejects.toMatchObject({ code: 'protocol_mismatch' });
    expectNoHostSaved(phone);
  });

  it('repeats a handshake as the same device after a lost response and a relaunch', async () => {
    const [host, phone] = [await startHost(), await startPhone()];
    host.dropNextResponse('POST /v1/handshake');
    await expect(pairPhone(phone, host)).rejects.toMatchObject({ code: 'unreachable' });
    await phone.launchApp();

    await pairPhone(phone, host);

    expect(host.bridge.listDevices()).toHaveLength(1);
  });
});

it('keeps the name, jobs and assets when a known fingerprint is paired again', async () => {
  const { phone, host } = await startPairedPhone();
  const asset = await generateAsset({ phone, host });
  await editHost(phone.app, getActiveHost(phone), { name: 'Attic', baseUrl: host.baseUrl });
  const baseUrl = formatBaseUrl('localhost', host.port);

  await pairPhone(phone, { ...host, baseUrl });

  expect(phone.stores.hosts.listRecords()).toMatchObject([{ id: host.id, name: 'Attic', baseUrl }]);
  expect(listJobStates(phone)).toEqual(['done']);
  expect(listAssets(phone)).toEqual([asset]);
});

it('makes a second host the only active one', async () => {
  const { phone } = await startPairedPhone();

  await pairPhone(phone, await startHost());

  expect(phone.stores.hosts.listRecords()).toMatchObject([{ isActive: false }, { isActive: true }]);
});
