import { describe, expect, it } from '@jest/globals';
import { formatSecurityCode } from '@nearbrush/protocol';
import { screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { closeAfterTest, listStoredRecords, renderApp } from '../support/renderApp';
import {
  expectText,
  fillField,
  pressButton,
  scanCode,
  selectTab,
} from '../support/renderAppActions';

async function openManualPairing(options) {
  const phone = await renderApp({ isPaired: false, ...options });
  await pressButton('Enter address and PIN');
  return phone;
}

function enterAddress({ port }) {
  return fillField('Address', `127.0.0.1:${port}`);
}

async function submitPin(pin) {
  await fillField('PIN', pin);
  await pressButton('Pair');
}

async function pairManually({ pin, hardware } = {}) {
  const phone = await openManualPairing({ hardware });
  await enterAddress(phone.host);
  await submitPin(pin ?? phone.host.pin);
  return phone;
}

/** Replaces the certificate lookup with one that records its URL, and times out without connecting. */
function failLookups(interceptors) {
  const urls = [];
  interceptors.fetchCertificateSha256 = async (_proceed, url) => {
    urls.push(url);
    throw Object.assign(new Error('Injected timeout'), { code: 'timeout' });
  };
  return urls;
}

describe('manual pairing', () => {
  it('lists the GPU, RAM and models after pairing (acceptance check 1)', async () => {
    await pairManually();

    await expectText('Host status');
    await expectText(/NVIDIA GeForce RTX 4070/);
    await expectText('32 GB');
    await expectText(/^((Small|Medium|Full) image|Video) model$/, 4);
    await expectText('Installed', 2);
    await expectText('Missing · 34 GB');
  });

  it('rejects a wrong PIN and saves no host (acceptance check 2)', async () => {
    const { device } = await pairManually({ pin: '654321' });

    await expectText('PIN rejected.');
    expect(listStoredRecords(device, 'hosts')).toEqual([]);
    expect(device.getSecrets()).toEqual({});
  });

  it('accepts a PIN pasted with a space', async () => {
    await pairManually({ pin: '123 456' });

    await expectText('Host status');
  });

  it('shows the security code before it sends the PIN', async () => {
    const { host, device } = await openManualPairing();

    await fillField('PIN', host.pin);
    await enterAddress(host);

    await expectText(formatSecurityCode(host.certificateSha256));
    expect(device.transportRequests).toEqual([]);
  });

  it('suggests starting the bridge when the connection is refused', async () => {
    const { host } = await openManualPairing();
    await host.setConnectionFault('refuse');

    await enterAddress(host);

    await expectText('Host not found on this network.');
    await expectText(/^Start Nearbrush Bridge on your computer/);
  });

  it('suggests checking the network when the connection times out', async () => {
    const { host, interceptors } = await openManualPairing();
    failLookups(interceptors);

    await enterAddress(host);

    await expectText('Host not found on this network.');
    await expectText(/Wi-Fi.*firewall.*Local Network permission/);
  });

  it('says that a web server is not a Nearbrush Bridge', async () => {
    const server = closeAfterTest(createServer((_, response) => response.end('<html></html>')));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { device } = await openManualPairing();

    await enterAddress(server.address());

    await expectText('This is not a Nearbrush Bridge.');
    expect(listStoredRecords(device, 'hosts')).toEqual([]);
  });
});

describe('address field', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20', '47810'],
    ['http://192.168.1.20:5000', '192.168.1.20', '5000'],
    ['HTTPS://192.168.1.20:47810/ ', '192.168.1.20', '47810'],
    ['Studio-PC.local', 'studio-pc.local', '47810'],
  ])('splits "%s" into %s and port %s', async (text, hostname, port) => {
    const { interceptors } = await openManualPairing();
    const lookupUrls = failLookups(interceptors);

    await fillField('Address', text);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(hostname);
    expect(screen.getByLabelText('Port')).toHaveDisplayValue(port);
    expect(lookupUrls).toEqual([`https://${hostname}:${port}`]);
  });

  it('refuses an address outside the local network without connecting', async () => {
    const { interceptors } = await openManualPairing();
    const lookupUrls = failLookups(interceptors);

    await fillField('Address', 'bridge.example');

    await expectText(/^This address is outside your own network/);
    expect(lookupUrls).toEqual([]);
  });
});

describe('scanning', () => {
  it('pairs from the pairing code alone', async () => {
    const { host, device } = await renderApp({ isPaired: false });

    await scanCode(device, host.pairingCode);

    await expectText('Host status');
    expect(listStoredRecords(device, 'hosts')).toMatchObject([{ baseUrl: host.baseUrl }]);
  });

  it('explains a QR code that is not a pairing code', async () => {
    const { device } = await renderApp({ isPaired: false });

    await scanCode(device, 'WIFI:S:Home;;');

    await expectText('This isn’t a Nearbrush pairing code.');
  });

  it('falls back to manual entry when the camera permission is declined', async () => {
    const { device } = await renderApp({ isPaired: false });
    device.setPermission('camera', 'denied');

    await pressButton('Scan pairing code');

    await expectText('Camera access is off');
    expect(screen.getByLabelText('Address')).toBeOnTheScreen();
  });
});

describe('hardware', () => {
  it('marks Linux, AMD and Intel in the requirements before pairing', async () => {
    await renderApp({ isPaired: false });

    expect(screen.root).toHaveTextContent(/Linux.*Unofficial.*AMD and Intel GPUs.*Unsupported/);
  });

  it.each([
    ['Less than 12 GB of VRAM', { vramGb: 8 }],
    ['Linux support is unofficial', { os: 'linux' }],
  ])('warns "%s" and still allows every mode', async (warning, hardware) => {
    await pairManually({ hardware });

    await expectText(warning);
    await expectText('Ready', 4);
  });

  it('explains each mode that a Mac with 36 GB cannot run', async () => {
    await pairManually({ hardware: { os: 'mac', gpuVendor: 'apple', ramGb: 36 } });

    await expectText('Quality needs 64 GB RAM on Mac.');
    await expectText('Video needs 64 GB RAM on Mac.');
    await expectText('Ready', 2);
  });

  it.each(['amd', 'intel'])('refuses an %s GPU with an explanation', async (gpuVendor) => {
    const { device } = await pairManually({ hardware: { gpuVendor } });

    await expectText(/AMD and Intel GPUs can’t run the models/);
    expect(listStoredRecords(device, 'hosts')).toEqual([]);
  });
});

describe('revoked token', () => {
  async function renderRevokedApp() {
    const { host } = await renderApp({ isPaused: true, drafts: [{ prompt: 'A red fox' }] });
    await host.bridge.removeDevice(host.bridge.listDevices()[0].id, { purge: false });
    return host;
  }

  it('reports the lost pairing, and not an offline host', async () => {
    await renderRevokedApp();

    await expectText('This phone is no longer paired');
    expect(screen.queryByText('Host offline')).toBeNull();
  });

  it('continues with the same queue after Pair again', async () => {
    const host = await renderRevokedApp();
    host.resume();

    await pressButton('Pair again');
    await pressButton('Enter address and PIN');
    await submitPin(host.pin);
    await pressButton('Start creating');

    await selectTab('Queue');
    await expectText(/^Done in/);
  });
});
