import ipaddr from 'ipaddr.js';
import { createHmac } from 'node:crypto';

/** One subscriber has a whole IPv6 /64. An IPv4 address is shorter, and so counts in full. */
const NETWORK_PREFIX_BYTES = 8;

/** Returns a keyed hash that is equal for the addresses of one network. */
export function hashNetwork(address: string, secret: string): string {
  const prefix = ipaddr.process(address).toByteArray().slice(0, NETWORK_PREFIX_BYTES);
  return createHmac('sha256', secret)
    .update(`network:${prefix.join('.')}`)
    .digest('hex');
}
