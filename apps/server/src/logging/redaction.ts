// Libraries quote their input in error messages, and attach it to the error object.
import { ALL_CARDS } from '@card-table/engine';
import { DatabaseError } from 'pg';

const REDACTED = '[redacted]';
const MAX_TEXT_LENGTH = 1_000;
const MAX_CAUSE_DEPTH = 4;
/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

const SENSITIVE_PATTERNS = [
  // An email address, or the credentials in a URL.
  /\S+@\S+/,
  /Expo(?:nent)?PushToken\[\S*/,
  // A session or purchase token, a device id, a seed or a nonce. A UUID is shorter.
  /[\w.-]{40,}/,
  // An email, table or friend code.
  /\b(?:\d{6}|[A-HJ-NP-Z2-9]{6}|[A-HJ-NP-Z2-9]{8})\b/,
  new RegExp(`\\b(?:${ALL_CARDS.join('|')})\\b`),
];
const SENSITIVE_TEXT = new RegExp(SENSITIVE_PATTERNS.map(({ source }) => source).join('|'), 'g');

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  table?: string;
  constraint?: string;
  stack?: string;
  cause?: SerializedError;
}

export function redactText(text: unknown): string {
  return String(text).slice(0, MAX_TEXT_LENGTH).replace(SENSITIVE_TEXT, REDACTED);
}

function readProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, name) : undefined;
}

function readText(error: unknown, name: string): string | undefined {
  const value = readProperty(error, name);
  return typeof value === 'string' ? value : undefined;
}

/** Copies only the listed properties, since the others can hold rows, requests or recipients. */
export function serializeError(error: unknown, depth = 0): SerializedError {
  const message = readText(error, 'message') ?? String(error);
  const isDataException =
    error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  const cause = depth < MAX_CAUSE_DEPTH ? readProperty(error, 'cause') : undefined;
  return {
    type: readText(error, 'name') ?? typeof error,
    message: redactText(isDataException ? message.replace(/".*"/s, REDACTED) : message),
    code: readText(error, 'code'),
    table: readText(error, 'table'),
    constraint: readText(error, 'constraint'),
    // A stack starts with the message.
    stack: readText(error, 'stack')
      ?.replace(message, '')
      .match(/^ +at .*$/gm)
      ?.join('\n'),
    cause: cause === undefined ? undefined : serializeError(cause, depth + 1),
  };
}
