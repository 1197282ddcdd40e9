import { v4 } from 'uuid';

import type { Services } from '../services';

const UUID_BYTES = 16;

/** Returns the id of a record that the device creates before the server knows it. */
export function createUuid(services: Pick<Services, 'getRandomBytes'>): string {
  return v4({ random: services.getRandomBytes(UUID_BYTES) });
}
