import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { ApiError } from './ApiError';
import type { HttpEnvironment } from './environment';

export type GetClientAddress = (context: Context<HttpEnvironment>) => string;

/** One subscriber has a whole IPv6 /64. An IPv4 address is shorter, and so counts in full. */
export const NETWORK_PREFIX_BYTES = 8;

function getNetworkAddress(address: string): string {
  const bytes = ipaddr.process(address).toByteArray();
  return ipaddr.fromByteArray(bytes.fill(0, NETWORK_PREFIX_BYTES)).toString();
}

/**
 * The reader returns the same address for all clients of one IPv6 /64. `X-Forwarded-For` counts
 * only for the hops that are in `trustedProxies`.
 */
export function createClientAddressReader(trustedProxies: string[]): GetClientAddress {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return (context) => {
    const address = proxyAddress(context.env.incoming, isTrusted);
    if (ipaddr.isValid(address)) return getNetworkAddress(address);
    const reason = '"X-Forwarded-For" must list IP addresses';
    throw new ApiError('invalidRequest', { field: 'X-Forwarded-For', reason });
  };
}
