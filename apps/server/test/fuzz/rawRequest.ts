import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Sample } from './sample';

/** Sent as it is: unlike `fetch`, nothing here encodes or normalizes a part. */
export interface RawRequest {
  method: string;
  /** The route's pattern, whose parameters take the values of `params`. */
  pattern: string;
  params: string[];
  query: Record<string, string>;
  headers: Record<string, string>;
  body?: string | Buffer;
}

interface RawResponse {
  status: number;
  text: string;
}

export function joinFields(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}

export function toRawRequest(route: string, sample: Sample): RawRequest {
  const [method = '', pattern = ''] = route.split(' ');
  const { caller, params = [], query = {}, body, form } = sample;
  return {
    method,
    pattern,
    params,
    query,
    headers: caller ? { Authorization: `Bearer ${caller.token}` } : {},
    body: form ? joinFields(form) : JSON.stringify(body),
  };
}

export async function sendRawRequest(serverUrl: string, raw: RawRequest): Promise<RawResponse> {
  const { method, pattern, query, body = '' } = raw;
  const params = [...raw.params];
  const path = `${pattern.replace(/:\w+/g, () => params.shift() ?? '')}?${joinFields(query)}`;
  const headers = { 'Content-Length': `${Buffer.byteLength(body)}`, ...raw.headers };
  const outgoing = request(serverUrl, { method, path, headers, agent: false });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    outgoing.on('response', resolve).on('error', reject).end(body);
  });
  const responseText = await text(response);
  outgoing.destroy();
  return { status: response.statusCode ?? 0, text: responseText };
}
