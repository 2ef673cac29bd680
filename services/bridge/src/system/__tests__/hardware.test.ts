import { describe, expect, it } from 'vitest';

import { listLocalAddresses } from '../addresses';
import { selectGpu } from '../gpu';
import { convertToRamGb } from '../systemProbe';

const INTEL = { vendor: 'Intel Corporation', model: 'Iris Xe', vram: 16384 };

describe('selectGpu', () => {
  it('prefers the largest NVIDIA card to integrated graphics', () => {
    const small = { vendor: 'NVIDIA', model: 'GTX 1050', vram: 2048 };
    const large = { vendor: 'NVIDIA', model: 'RTX 4070', vram: 8188 };

    const expected = { gpuVendor: 'nvidia', gpuName: 'RTX 4070', vramGb: 8 };
    expect(selectGpu([INTEL, small, large])).toEqual(expected);
  });

  it.each([
    ['apple', 0, [{ vendor: 'sppci_vendor_Apple', model: 'Apple M3 Pro', vram: 27648 }]],
    ['amd', 8, [INTEL, { vendor: 'Advanced Micro Devices, Inc.', model: 'RX 7600', vram: 8192 }]],
    ['unknown', 0, []],
  ])('reports vendor %s with %i GB', (gpuVendor, vramGb, adapters) => {
    expect(selectGpu(adapters)).toMatchObject({ gpuVendor, vramGb });
  });
});

it.each([
  [36, 36],
  [31.2, 32],
])('reports %f GiB of usable RAM as %i GB', (usableGib, expected) => {
  expect(convertToRamGb(usableGib * 2 ** 30)).toBe(expected);
});

describe('listLocalAddresses', () => {
  function createEntry(address, overrides = {}) {
    return { address, family: 'IPv4', internal: false, mac: '3c:22:fb:01:02:03', ...overrides };
  }

  it('lists the LAN address before VPN, virtual and link-local ones', () => {
    const networkInterfaces = {
      Bluetooth: [createEntry('169.254.3.4')],
      'vEthernet (WSL)': [createEntry('172.20.0.1')],
      'Ethernet 2': [createEntry('192.168.56.1', { mac: '0a:00:27:00:00:05' })],
      Office: [createEntry('10.8.0.2', { mac: '00:00:00:00:00:00' })],
      'Wi-Fi': [createEntry('192.168.1.20')],
    };

    expect(listLocalAddresses(networkInterfaces, 'Studio-PC')).toEqual([
      ...['192.168.1.20', '172.20.0.1', '192.168.56.1', '10.8.0.2', '169.254.3.4'],
      'studio-pc.local',
    ]);
  });

  it('omits loopback, public and IPv6 addresses', () => {
    const networkInterfaces = {
      lo: [createEntry('127.0.0.1', { internal: true })],
      eth0: [createEntry('203.0.113.9'), createEntry('fd00::1', { family: 'IPv6' })],
    };

    expect(listLocalAddresses(networkInterfaces, 'studio')).toEqual(['studio.local']);
  });
});
