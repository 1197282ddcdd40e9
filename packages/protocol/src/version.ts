/** Increment with each app release that a later server may have to tell from the ones before. */
export const PROTOCOL_VERSION = 3;

/** From this version on, a socket receives `patch` events. */
export const PATCH_PROTOCOL_VERSION = 3;

/** The version of an app that sends none. */
export const DEFAULT_PROTOCOL_VERSION = 1;

/** On the socket, the `auth` message carries the version as `protocolVersion`. */
export const PROTOCOL_VERSION_HEADER = 'X-Protocol-Version';
