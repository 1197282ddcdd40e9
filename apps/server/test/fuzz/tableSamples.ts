import { randomUUID } from 'node:crypto';
import { getTable, joinAndWait, requestDisplay } from '../gameNight';
import { chooseEasyMove } from '../playMatch';
import { createRandomValue, TestClient } from '../TestClient';
import type { CreateSample, FuzzServer, Sample, Samples } from './sample';
import {
  createGuestSample,
  createLobby,
  finishMatch,
  startMatch,
  type TableScenario,
} from './scenarios';

const BOT_SEAT_INDEX = 2;
const GAME_CHOICE = {
  gameId: 'hearts',
  seatCount: 4,
  turnTimeoutSeconds: 60,
  houseRules: { matchLength: 50 },
  houseRuleSetName: 'Family rules',
};

function createHostSample(
  createTable: (server: FuzzServer) => Promise<TableScenario>,
  body?: object,
): CreateSample {
  return async (server) => {
    const { host, tableId } = await createTable(server);
    return { caller: host, params: [tableId], body };
  };
}

function createCodeSample(fields: object): CreateSample {
  return async (server) => ({
    caller: await TestClient.signIn(server),
    body: { code: (await createLobby(server)).code, ...fields },
  });
}

async function addLatecomer(
  server: FuzzServer,
): Promise<TableScenario & { latecomer: TestClient }> {
  const table = await startMatch(server);
  const latecomer = await TestClient.signIn(server);
  await joinAndWait(latecomer, table.code);
  return { ...table, latecomer };
}

function createLatecomerSample(body?: object): CreateSample {
  return async (server) => {
    const { host, latecomer, tableId } = await addLatecomer(server);
    await latecomer.post('seat-request', { seatIndex: BOT_SEAT_INDEX });
    return { caller: host, params: [tableId, latecomer.user.id], body };
  };
}

async function createDisplaySample(server: FuzzServer): Promise<Sample> {
  const { host, code, tableId } = await createLobby(server);
  await requestDisplay(await TestClient.signIn(server), code);
  const { displays } = await getTable(host);
  return { caller: host, params: [tableId, ...displays.map(({ id }) => id)] };
}

async function createFinishedMatchSample(server: FuzzServer): Promise<Sample> {
  const { host } = await finishMatch(server);
  return { caller: host, params: [(await host.getMatch()).matchId] };
}

export const TABLE_SAMPLES: Samples = {
  'POST /tables': createGuestSample({ body: GAME_CHOICE }),
  'POST /tables/join': createCodeSample({ canWait: true }),
  'POST /tables/displays': createCodeSample({}),
  'GET /me/table': createGuestSample(),
  'GET /tables/:id/state': createHostSample(startMatch),
  'PATCH /tables/:id': createHostSample(createLobby, { turnTimeoutSeconds: 15 }),
  'POST /tables/:id/ready': createHostSample(createLobby, { isReady: true }),
  'POST /tables/:id/emojis': createHostSample(createLobby, { emojiId: 'fire' }),
  'POST /tables/:id/leave': createHostSample(createLobby),
  'POST /tables/:id/bots': createHostSample(createLobby, {
    botLevel: 'easy',
    seatIndex: BOT_SEAT_INDEX,
  }),
  'POST /tables/:id/seats/swap': createHostSample(createLobby, {
    firstSeatIndex: 0,
    secondSeatIndex: 1,
  }),
  'POST /tables/:id/seats/shuffle': createHostSample(createLobby),
  'POST /tables/:id/game': createHostSample(createLobby, GAME_CHOICE),
  'POST /tables/:id/start': createHostSample(createLobby, { botLevel: 'easy' }),
  'POST /tables/:id/pause': createHostSample(startMatch, { isPaused: true }),
  'POST /tables/:id/rematch': createHostSample(finishMatch, { dropsVacatedSeats: true }),
  'DELETE /tables/:id/seats/:seatIndex': async (server) => {
    const { host, tableId } = await createLobby(server);
    return { caller: host, params: [tableId, '1'] };
  },
  'DELETE /tables/:id/removed-players/:targetId': async (server) => {
    const { host, guest, tableId } = await createLobby(server);
    await host.requestBody('DELETE', `/tables/${tableId}/seats/1`);
    return { caller: host, params: [tableId, guest.user.id] };
  },
  'POST /tables/:id/seat-request': async (server) => {
    const { latecomer, tableId } = await addLatecomer(server);
    return { caller: latecomer, params: [tableId], body: { seatIndex: BOT_SEAT_INDEX } };
  },
  'POST /tables/:id/waiting-players/:userId/answer': createLatecomerSample({ isApproved: true }),
  'DELETE /tables/:id/waiting-players/:targetId': createLatecomerSample(),
  'POST /tables/:id/displays/:targetId/approve': createDisplaySample,
  'DELETE /tables/:id/displays/:targetId': createDisplaySample,
  'POST /tables/:id/nonce': async (server) => {
    const { host, tableId } = await createLobby(server);
    await host.post('start', { botLevel: 'easy' });
    const body = { matchId: (await getTable(host)).match?.id, nonce: createRandomValue() };
    return { caller: host, params: [tableId], body };
  },
  'POST /tables/:id/moves': async (server) => {
    const { host, tableId } = await startMatch(server);
    const move = chooseEasyMove(await host.getState());
    if (!move) throw new Error(`No prompt waits for the host of tableId ${tableId}`);
    // Hearts ignores these details and stores them, so their extreme values reach the database.
    const details = { choice: 'left', bidValue: 1, meldIndex: 0, slotIndex: 0 };
    const body = await host.createMoveRequest({ ...move, ...details });
    return { caller: host, params: [tableId], body };
  },
  'GET /matches/:id': createFinishedMatchSample,
  'GET /matches/:id/reward': createFinishedMatchSample,
  'GET /me/matches': createGuestSample({ query: { before: randomUUID() } }),
  'POST /quick-match': createGuestSample({ body: { gameId: 'hearts' } }),
  'DELETE /quick-match': createGuestSample(),
};
