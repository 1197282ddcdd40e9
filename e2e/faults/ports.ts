import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';

export const LOOPBACK_ADDRESS = '127.0.0.1';

// Below the ephemeral range, so that no outgoing connection takes the port of a stopped service.
const MIN_PORT = 20_000;
const MAX_FIRST_PORT = 30_000;
const CANDIDATE_COUNT = 10;

let nextPort = randomInt(MIN_PORT, MAX_FIRST_PORT);

/** Never returns a port twice. */
export function reservePort(): Promise<number> {
  const firstPort = nextPort;
  nextPort += CANDIDATE_COUNT;
  return getPort({ port: portNumbers(firstPort, nextPort - 1) });
}
