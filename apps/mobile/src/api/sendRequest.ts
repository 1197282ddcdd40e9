import {
  ERROR_STATUSES,
  MAX_RULES_CHECK_WAIT_MS,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
  type ErrorCode,
} from '@card-table/protocol';
import { z } from 'zod';

import { ApiError } from './apiError';
import { recordAcceptance, recordRefusal } from './requiredUpdate';

export const REQUEST_TIMEOUT_MS = 8_000;
/** For a request that can make the server simulate a custom game. */
export const RULES_CHECK_REQUEST_TIMEOUT_MS = REQUEST_TIMEOUT_MS + MAX_RULES_CHECK_WAIT_MS;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  timeoutMs?: number;
}

const errorResponseSchema = z.object({
  error: z.object({
    code: z.custom<ErrorCode>((code) => typeof code === 'string' && code in ERROR_STATUSES),
    params: z.record(z.string(), z.unknown()).default({}),
  }),
});

async function fetchText(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<{ isOk: boolean; text: string }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { isOk: response.ok, text: await response.text() };
  } catch {
    throw new ApiError('offline');
  } finally {
    clearTimeout(timeout);
  }
}

function parseBody(text: string): unknown {
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    // A proxy or a Wi-Fi login page answered instead of the server.
    throw new ApiError('offline');
  }
}

/** Sends one JSON request. Rejects with an `ApiError`, at the latest after `timeoutMs`. */
export async function sendRequest<ResponseBody>(
  serverUrl: string,
  { method, path, body, timeoutMs = REQUEST_TIMEOUT_MS }: ApiRequest,
  token?: string,
): Promise<ResponseBody> {
  const headers: Record<string, string> = { [PROTOCOL_VERSION_HEADER]: `${PROTOCOL_VERSION}` };
  if (body) headers['Content-Type'] = 'application/json';
  if (token) headers.Authorization = `Bearer ${token}`;

  const init = { method, headers, body: body && JSON.stringify(body) };
  const { isOk, text } = await fetchText(serverUrl + path, init, timeoutMs);
  const responseBody = parseBody(text);
  if (isOk) {
    recordAcceptance();
    // The server is compiled against the same protocol types, so a success is not validated again.
    return z.custom<ResponseBody>().parse(responseBody);
  }

  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  if (error) recordRefusal(error);
  throw new ApiError(error?.code ?? 'internalError', error?.params);
}
