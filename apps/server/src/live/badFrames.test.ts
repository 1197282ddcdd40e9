import { CLOSE_CODES, ERROR_STATUSES, MAX_FRAME_BYTES } from '@card-table/protocol';
import fc from 'fast-check';
import { createDigestReader } from '../../test/fuzz/databaseDigest';
import {
  createJunkJson,
  createMalformedJson,
  FUZZ_PARAMETERS,
  replaceOneValue,
} from '../../test/fuzz/junk';
import { ServerFixture } from '../../test/ServerFixture';
import { TestSocket } from '../../test/TestSocket';

const CLOSE_MESSAGE_TOO_BIG = 1009;
const RUNS_PER_MESSAGE_TYPE = 4;

const server = new ServerFixture();
const parameters = { ...FUZZ_PARAMETERS, numRuns: FUZZ_PARAMETERS.numRuns * RUNS_PER_MESSAGE_TYPE };

function createMessages({ token, tableId }) {
  return fc.constantFrom(
    { type: 'auth', token, protocolVersion: 2 },
    { type: 'subscribe', tableId },
    { type: 'unsubscribe' },
    { type: 'ping' },
  );
}

/** The host's sockets here do not subscribe, so closing one leaves the seat as it is. */
async function startMatch() {
  const { host } = await server.startMatch();
  const readDigest = await createDigestReader(server.database);
  return { host, readDigest, expectedDigest: await readDigest() };
}

test.each([
  ['as the first frame', () => TestSocket.open(server.url)],
  ['after auth', (host) => host.openSocket()],
])('a malformed frame %s closes the socket with a code', async (_title, openSocket) => {
  const { host, readDigest, expectedDigest } = await startMatch();
  const frames = fc.oneof(
    { weight: 4, arbitrary: createMessages(host).chain(createMalformedJson) },
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );

  const property = fc.asyncProperty(frames, async (frame) => {
    const socket = await openSocket(host);
    socket.sendFrame(frame);

    const isOversized = Buffer.byteLength(frame) > MAX_FRAME_BYTES;
    const expectedCode = isOversized ? CLOSE_MESSAGE_TOO_BIG : CLOSE_CODES.invalidMessage;
    expect(await socket.closeCode).toBe(expectedCode);
    expect(await readDigest()).toEqual(expectedDigest);
  });

  await fc.assert(property, parameters);
});

test('an extreme value in auth is accepted or refused with a 4xx code', async () => {
  const { token } = await server.signIn();
  const frames = replaceOneValue(
    { type: 'auth', token, protocolVersion: 2 },
    createJunkJson,
  ).filter((frame) => Buffer.byteLength(frame) <= MAX_FRAME_BYTES);

  const property = fc.asyncProperty(frames, async (frame) => {
    const socket = await TestSocket.open(server.url);
    socket.sendFrame(frame);

    const reply = await socket.waitForMessage(() => true);
    await socket.close();
    const status = reply.type === 'authenticated' ? 200 : ERROR_STATUSES[reply.error.code];
    expect(status).toBeLessThan(500);
  });

  await fc.assert(property, parameters);
});

test('a subscription to an arbitrary table id is refused with a code', async () => {
  const socket = await (await server.signIn()).openSocket();

  const property = fc.asyncProperty(fc.uuid(), async (tableId) => {
    expect(await socket.subscribe(tableId)).toMatchObject({ error: { code: 'tableNotFound' } });
  });

  await fc.assert(property, parameters);
});
