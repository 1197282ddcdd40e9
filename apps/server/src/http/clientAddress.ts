import type { Context } from 'hono';
import proxyAddress from 'proxy-addr';
import type { HttpEnvironment } from './environment';

export type GetClientAddress = (context: Context<HttpEnvironment>) => string;

/** `X-Forwarded-For` counts only for the hops that are in `trustedProxies`. */
export function createClientAddressReader(trustedProxies: string[]): GetClientAddress {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return (context) => proxyAddress(context.env.incoming, isTrusted);
}
