import { formatBaseUrl } from '@nearbrush/protocol';
import { describe, expect, it } from 'vitest';

import { clearLocalCache } from '../../../apps/mobile/src/services/cache';
import { deleteAssets } from '../../../apps/mobile/src/services/deletion';
import { exportAsset } from '../../../apps/mobile/src/services/export';
import { lookUpHost, pairHost, pairHostByCode } from '../../../apps/mobile/src/services/pairing';
import { startHttpsServer } from '../../support/loopbackServers';
import {
  generateAsset,
  listAssets,
  listRequests,
  refreshPhone,
  startHost,
  startPairedPhone,
  startPhone,
  startWithAsset,
} from '../../support/phone';
import { mapHostnames, rewriteResponses } from '../../support/phoneFaults';

// Reserved for documentation. `mapHostnames` ends any attempt before it reaches the transport.
const PUBLIC_ADDRESSES = ['203.0.113.7', '2001:db8::7', 'bridge.example.com'];

/** Records the hostname of each connection attempt. Only `studio.local` resolves. */
function recordHostnames(phone, host?) {
  const hostnames = new Set();
  mapHostnames(phone, { 'studio.local': host }, (hostname) => hostnames.add(hostname));
  return hostnames;
}

it('contacts only the paired hosts, and shows every request in the log', async () => {
  const { phone, host, asset } = await startWithAsset();
  const otherHost = await startHost();
  await pairHostByCode(phone.app, otherHost.pairingCode);
  const result = await generateAsset(
    { phone, host: otherHost },
    { kind: 'edit', sourceAssetId: asset.id },
  );
  await clearLocalCache(phone.app);
  await exportAsset(phone.app, result);
  await deleteAssets(phone.app, [asset.id]);
  await phone.waitUntilIdle();

  const { transportRequests, certificateRequestUrls } = phone.device;
  const urls = [...transportRequests.map(({ url }) => url), ...certificateRequestUrls];
  const origins = urls.map((url) => new URL(url).origin);
  const createLogEntry = ({ baseUrl, certificateSha256 }) => [
    baseUrl,
    { certificateSha256, requestCount: origins.filter((origin) => origin === baseUrl).length },
  ];
  expect([...new Set(origins)]).toEqual([host.baseUrl, otherHost.baseUrl]);
  expect(Object.entries(phone.stores.requestLog.getState())).toEqual(
    [host, otherHost].map(createLogEntry),
  );
});

describe('a public address is never contacted', () => {
  it.each(PUBLIC_ADDRESSES)('when %s is typed', async (address) => {
    const phone = await startPhone();
    const hostnames = recordHostnames(phone);

    await expect(lookUpHost(phone.app, formatBaseUrl(address, 47810))).rejects.toMatchObject({
      code: 'address_not_local',
    });
    expect([...hostnames]).toEqual([]);
  });

  it('when a pairing code has no other', async () => {
    const [host, phone] = [await startHost({ addresses: PUBLIC_ADDRESSES }), await startPhone()];
    const hostnames = recordHostnames(phone);

    await expect(pairHostByCode(phone.app, host.pairingCode)).rejects.toMatchObject({
      code: 'address_not_local',
    });
    expect([...hostnames]).toEqual([]);
  });

  it('when a pairing code lists it before a local one', async () => {
    const host = await startHost({ addresses: [...PUBLIC_ADDRESSES, 'studio.local'] });
    const phone = await startPhone();
    const hostnames = recordHostnames(phone, host);

    await pairHostByCode(phone.app, host.pairingCode);

    expect([...hostnames]).toEqual(['studio.local']);
  });

  it('when the status lists it, and the host has moved', async () => {
    const { phone, host } = await startPairedPhone({
      addresses: [...PUBLIC_ADDRESSES, 'studio.local'],
    });
    const hostnames = recordHostnames(phone, host);

    await refreshPhone(phone);

    expect([...hostnames]).toEqual(['127.0.0.1', 'studio.local']);
  });
});

describe('another server receives no connection', () => {
  it.each([
    ['an absolute URL', (url) => url],
    ['a path that turns the host into a user name', (url) => url.replace('https://', '@')],
  ])('when remotePath is %s', async (_, createPrefix) => {
    const otherServer = await startHttpsServer((_, response) => response.end());
    const { phone, host } = await startPairedPhone();
    rewriteResponses(phone, '"remotePath":"', `$&${createPrefix(otherServer.url)}`);

    await generateAsset({ phone, host });

    expect([listAssets(phone), listRequests(phone, /media/), otherServer.sockets]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('when the answer is a 302', async () => {
    const otherServer = await startHttpsServer((_, response) => response.end());
    const { url, certificateSha256 } = await startHttpsServer((_, response) =>
      response.writeHead(302, { location: otherServer.url }).end(),
    );
    const phone = await startPhone();

    const pairing = pairHost(phone.app, { baseUrl: url, certificateSha256 }, '123456');

    await expect(pairing).rejects.toMatchObject({ code: 'invalid_response' });
    expect(otherServer.sockets).toEqual([]);
  });
});
