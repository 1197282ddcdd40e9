import type { ErrorCode, ErrorDetail, ErrorParams } from '@card-table/protocol';

/** A refusal that reaches the client as `{error: {code, params}}`. */
export class ApiError extends Error {
  readonly detail: ErrorDetail;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(`Request refused with code ${code}`);
    this.detail = { code, params };
  }
}
