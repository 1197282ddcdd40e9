import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { ApiError } from './ApiError';
import type { HttpEnvironment } from './environment';

export type GetClientAddress = (context: Context<HttpEnvironment>) => string;

/** `X-Forwarded-For` counts only for the hops that are in `trustedProxies`. */
export function createClientAddressReader(trustedProxies: string[]): GetClientAddress {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return (context) => {
    const address = proxyAddress(context.env.incoming, isTrusted);
    if (ipaddr.isValid(address)) return address;
    const reason = '"X-Forwarded-For" must list IP addresses';
    throw new ApiError('invalidRequest', { field: 'X-Forwarded-For', reason });
  };
}
