import { hostname, type NetworkInterfaceInfo, networkInterfaces } from 'node:os';

import { filterLocalHostnames, LIMITS } from '@nearbrush/protocol';

const VIRTUAL_ADAPTER_PATTERN =
  /^(br-|bridge|cni|docker|lx[cd]br|podman|ppp|tap|u?tun|vboxnet|veth|virbr|vmnet|wg|zt)|hamachi|lynx|mullvad|tailscale|virtual|vmware|vpn|warp|wireguard|zerotier/i;
// A tunnel has no MAC address, and Windows names VirtualBox's adapter like a physical one.
const VIRTUAL_MAC_PATTERN = /^(00:00:00|0a:00:27)/i;

export const WILDCARD_HOSTS = ['0.0.0.0', '::'];

export function getComputerName(): string {
  return hostname().replace(/\..*/, '');
}

/** The addresses of a server on this computer that listens on `listenHost`. */
export function listServerAddresses(listenHost: string): string[] {
  return WILDCARD_HOSTS.includes(listenHost)
    ? listLocalAddresses(networkInterfaces(), getComputerName())
    : [listenHost];
}

/** Lists the addresses that a phone may use: LAN, then VPN and virtual, then the mDNS name. */
export function listLocalAddresses(
  adapters: NodeJS.Dict<NetworkInterfaceInfo[]>,
  computerName: string,
): string[] {
  const ipAddresses = Object.entries(adapters)
    .flatMap(([name, entries = []]) =>
      entries
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map((entry) => ({ address: entry.address, rank: rankAddress(name, entry) })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ address }) => address);

  return [
    ...filterLocalHostnames(ipAddresses).slice(0, LIMITS.maxAddressCount - 1),
    ...filterLocalHostnames([`${computerName}.local`]),
  ];
}

function rankAddress(adapterName: string, { address, mac }: NetworkInterfaceInfo): number {
  if (address.startsWith('169.254.')) return 2;
  return VIRTUAL_ADAPTER_PATTERN.test(adapterName) || VIRTUAL_MAC_PATTERN.test(mac) ? 1 : 0;
}
