import ipaddr from 'ipaddr.js';
import { createHmac } from 'node:crypto';
import { NETWORK_PREFIX_BYTES } from '../http/clientAddress';

/** Returns a keyed hash that is equal for the addresses of one network. */
export function hashNetwork(address: string, secret: string): string {
  const prefix = ipaddr.process(address).toByteArray().slice(0, NETWORK_PREFIX_BYTES);
  return createHmac('sha256', secret)
    .update(`network:${prefix.join('.')}`)
    .digest('hex');
}
