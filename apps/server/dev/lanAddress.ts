import { networkInterfaces } from 'node:os';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
/** Home routers use this range; container bridges and VPNs usually use the other private ones. */
const HOME_NETWORK_PREFIX = '192.168.';

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
  return (
    addresses.find((address) => address.startsWith(HOME_NETWORK_PREFIX)) ??
    addresses[0] ??
    'localhost'
  );
}

/** Returns the origin that the client used, with the LAN address in place of a loopback one. */
export function getLanOrigin(requestUrl: string): string {
  const url = new URL(requestUrl);
  if (LOOPBACK_HOSTNAMES.includes(url.hostname)) url.hostname = getLanAddress();
  return url.origin;
}
