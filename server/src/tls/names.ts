import { isIP } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';

/** Loopback, the private ranges, and the shared range that VPNs such as Tailscale use. */
export const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
];

export function isInRange(address: string, range: string): boolean {
  const parsed = ipaddr.parse(address);
  const [network, bits] = ipaddr.parseCIDR(range);
  return parsed.kind() === network.kind() && parsed.match(network, bits);
}

export const isPrivate = (address: string): boolean =>
  PRIVATE_RANGES.some(range => isInRange(address, range));

export const machineAddresses = (): string[] =>
  Object.values(networkInterfaces()).flatMap(list => list?.map(entry => entry.address) ?? []);

export const isEveryInterface = (host: string): boolean => host === '::' || host === '0.0.0.0';

/** The names and private addresses under which a server that listens on `host` is reached. */
export function serverNames(host: string, publicUrl?: URL): string[] {
  const machine = hostname().toLowerCase();
  const listening = isEveryInterface(host)
    ? [
        ...machineAddresses().filter(address => isPrivate(address) && isIP(address) === 4),
        ...machineAddresses().filter(address => isPrivate(address) && host === '::'),
        ...[machine, `${machine.split('.')[0]}.local`].filter(name => /^[a-z\d.-]+$/.test(name)),
      ]
    : [host.toLowerCase()];
  const named = publicUrl ? [publicUrl.hostname.replace(/^\[|]$/g, '')] : [];
  return [...new Set([...named, 'localhost', ...listening, '127.0.0.1', '::1'])];
}
