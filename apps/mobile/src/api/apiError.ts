import type { ErrorCode, ErrorParams } from '@card-table/protocol';

/** `offline` means that no response arrived: the request may or may not have been applied. */
export type ApiErrorCode = ErrorCode | 'offline';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly params: ErrorParams = {},
  ) {
    super(`The request failed with code ${code}`);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internalError';
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'offline',
  'internalError',
  'serviceUnavailable',
  'updateRequired',
];

/** Returns true when the same request may succeed later, so that its data must be kept. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
