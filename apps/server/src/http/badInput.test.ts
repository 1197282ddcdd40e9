import { ERROR_STATUSES } from '@card-table/protocol';
import fc from 'fast-check';
import { SAMPLES } from '../../test/fuzz/allSamples';
import { createDigestReader } from '../../test/fuzz/databaseDigest';
import { FUZZ_PARAMETERS } from '../../test/fuzz/junk';
import { createExtremeRequests, createMalformedRequests } from '../../test/fuzz/mutations';
import { sendRawRequest, toRawRequest } from '../../test/fuzz/rawRequest';
import { startFuzzServer } from '../../test/fuzz/startFuzzServer';
import { listRoutes } from '../../test/listRoutes';

let server;
let readDigest;

jest.setTimeout(600_000);

beforeAll(async () => {
  server = await startFuzzServer();
  readDigest = await createDigestReader(server.services.database);
});

afterAll(() => server.stop());

test('every route has a sample', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(listRoutes(server.services));
});

describe.each(Object.keys(SAMPLES).map((route, index) => [route, index]))('%s', (route, index) => {
  const parameters = { ...FUZZ_PARAMETERS, seed: FUZZ_PARAMETERS.seed * 1_000 + index };
  // The sample and the digest of its state, until a request changes that state.
  let scenario = null;

  async function sendRequest(createRequest) {
    scenario ??= {
      sample: await SAMPLES[route](server),
      digest: await readDigest(),
    };
    const { sample, digest } = scenario;
    const request = createRequest(sample);
    const response = await sendRawRequest(server.url, request);
    const isStateChanged = JSON.stringify(await readDigest()) !== JSON.stringify(digest);
    if (isStateChanged) scenario = null;
    return { ...response, request, sample, isStateChanged };
  }

  function expectRefusal({ status, text, sample, isStateChanged }) {
    expect(`${status} ${text}`).toMatch(/^4\d\d /);
    if (!sample.isPage) expect(ERROR_STATUSES[JSON.parse(text).error.code]).toBe(status);
    // A well-formed but incorrect email code uses up an attempt.
    if (status !== ERROR_STATUSES.codeIncorrect || !sample.body?.email) {
      expect({ isStateChanged }).toEqual({ isStateChanged: false });
    }
  }

  function assertProperty(createRequests, checkOutcome) {
    const property = fc.asyncProperty(fc.gen(), fc.context(), async (generate, context) => {
      const outcome = await sendRequest((sample) => generate(createRequests, route, sample));
      context.log(`${outcome.status} ${outcome.text.slice(0, 200)}`);
      checkOutcome(outcome);
    });
    return fc.assert(property, parameters);
  }

  test('refuses a malformed request with a code, and changes nothing', () =>
    assertProperty(createMalformedRequests, expectRefusal));

  test('accepts an extreme value or refuses it cleanly', () =>
    assertProperty(createExtremeRequests, (outcome) => {
      if (outcome.status >= 300) expectRefusal(outcome);
    }));

  test('accepts the sample that the other requests derive from', async () => {
    const { status, text, sample } = await sendRequest((valid) => toRawRequest(route, valid));

    expect(`${status} ${text}`).toMatch(new RegExp(`^${sample.expectedStatus ?? '20[04]'} `));
  });
});
