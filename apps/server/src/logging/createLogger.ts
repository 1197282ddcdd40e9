import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config';
import { redactText, serializeError } from './redaction';

/** Log text from outside only as `err`, as `reason` or as the message: these three are redacted. */
export function createLogger(
  { logLevel }: Pick<Config, 'logLevel'>,
  destination?: DestinationStream,
): Logger {
  const serializers = { err: serializeError, reason: redactText, msg: redactText };
  return pino({ level: logLevel, serializers }, destination);
}
