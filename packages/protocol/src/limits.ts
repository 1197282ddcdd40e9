export const MAX_BODY_BYTES = 16_384;
/** The request line and the headers together. */
export const MAX_HEADER_BYTES = 16_384;
export const MAX_FRAME_BYTES = 2_048;
/** On one server process. Each device of a user has one socket. */
export const MAX_SOCKETS_PER_USER = 10;

/** Size of a device id or a shuffle nonce. Both travel as lowercase hexadecimal. */
export const RANDOM_VALUE_BYTES = 32;

/** `null` turns the timer off. */
export const TURN_TIMEOUT_CHOICES = [15, 30, 60, null] as const;
export type TurnTimeoutSeconds = (typeof TURN_TIMEOUT_CHOICES)[number];
export const DEFAULT_TURN_TIMEOUT_SECONDS: TurnTimeoutSeconds = 30;

export const NONCE_TIMEOUT_MS = 3_000;
export const BOT_TAKEOVER_MS = 120_000;
export const HOST_TRANSFER_MS = 120_000;
export const TABLE_IDLE_TIMEOUT_MS = 30 * 60_000;

/** With the timer off, a player counts as idle once a prompt has waited this long for them. */
export const UNTIMED_IDLE_MS = 30_000;

/** The client sends `ping` at this interval. */
export const HEARTBEAT_INTERVAL_MS = 10_000;
/** The server closes a socket that has sent nothing for this long. */
export const HEARTBEAT_TIMEOUT_MS = 30_000;
