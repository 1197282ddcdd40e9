import { DEFAULT_PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@card-table/protocol';
import type { MiddlewareHandler } from 'hono';
import type { Config } from '../config';
import { ApiError } from './ApiError';

const VERSION_PATTERN = /^\d{1,9}$/;

/** Accepts a version above the server's own, which a rollback of the server can cause. */
export function requireSupportedVersion(config: Config, version = DEFAULT_PROTOCOL_VERSION): void {
  const { minProtocolVersion, appLinks } = config;
  if (version >= minProtocolVersion) return;
  const { appStoreUrl, playStoreUrl } = appLinks;
  throw new ApiError('updateRequired', { minProtocolVersion, appStoreUrl, playStoreUrl });
}

/** `header` is the value of `PROTOCOL_VERSION_HEADER`. */
function requireProtocolVersion(config: Config, header: string | undefined): void {
  if (header !== undefined && !VERSION_PATTERN.test(header)) {
    const reason = `"${PROTOCOL_VERSION_HEADER}" must be an integer`;
    throw new ApiError('invalidRequest', { field: PROTOCOL_VERSION_HEADER, reason });
  }
  requireSupportedVersion(config, header === undefined ? undefined : Number(header));
}

/** For the app's routes only: browsers, stores and probes send no version. */
export function createVersionMiddleware(config: Config): MiddlewareHandler {
  return (context, next) => {
    requireProtocolVersion(config, context.req.header(PROTOCOL_VERSION_HEADER));
    return next();
  };
}
