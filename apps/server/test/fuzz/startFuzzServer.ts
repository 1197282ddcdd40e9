import { createInProcessRulesPool } from '../inProcessRulesPool';
import { ManualClock } from '../ManualClock';
import { startTestServer, type TestServer } from '../testServer';
import type { FuzzServer } from './sample';

const FINGERPRINT_BYTE_COUNT = 32;

/** Starts a server in this process, configured so that every sample can succeed. */
export async function startFuzzServer(): Promise<TestServer & FuzzServer> {
  const clock = new ManualClock();
  const server = await startTestServer({
    services: { clock, rulesPool: createInProcessRulesPool() },
    variables: {
      TRUSTED_PROXIES: '127.0.0.1',
      RECEIPTS_PER_HOUR: '1000000',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_FINGERPRINTS: Array(FINGERPRINT_BYTE_COUNT).fill('AB').join(':'),
    },
  });
  return { ...server, clock };
}
