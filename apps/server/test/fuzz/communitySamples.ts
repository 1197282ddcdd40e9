import { getItem } from '@card-table/engine';
import type { InboxResponse } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import {
  createDraft,
  playTestMatch,
  sendDecision,
  sendReport,
  SHORT_RULES,
  signInModerator,
} from '../customGames';
import { TestClient } from '../TestClient';
import type { CreateSample, FuzzServer, Sample, Samples } from './sample';
import {
  createGuestSample,
  createLobby,
  createPendingGame,
  createPublishedGame,
  type GameScenario,
} from './scenarios';

const CURSOR = `1893456000000_${randomUUID()}`;

async function createReportedGame(server: FuzzServer): Promise<GameScenario> {
  const scenario = await createPublishedGame(server);
  await sendReport(await TestClient.signIn(server), scenario.game);
  return scenario;
}

async function createHiddenGame(server: FuzzServer): Promise<GameScenario> {
  const scenario = await createPublishedGame(server);
  await sendDecision(scenario.moderator, scenario.game, 'hide');
  return scenario;
}

function createDecisionSample(
  createGame: (server: FuzzServer) => Promise<GameScenario>,
  fields: object = {},
): CreateSample {
  return async (server) => {
    const { moderator, game } = await createGame(server);
    return { caller: moderator, params: [game.id], body: { version: game.version, ...fields } };
  };
}

function createNoticeSample(getParts: (noticeId: string) => Sample): CreateSample {
  return async (server) => {
    const { author } = await createPublishedGame(server);
    const { notices = [] } = await author.requestBody<InboxResponse>('GET', '/inbox');
    return { caller: author, ...getParts(getItem(notices, 0).id) };
  };
}

async function createQueueSample(server: FuzzServer): Promise<Sample> {
  return { caller: await signInModerator(server), query: { cursor: CURSOR } };
}

async function createReportedPlayerSample(server: FuzzServer): Promise<Sample> {
  const { host, guest } = await createLobby(server);
  await host.requestBody('POST', '/player-reports', { userId: guest.user.id, reason: 'other' });
  return { caller: await signInModerator(server), params: [guest.user.id] };
}

export const COMMUNITY_SAMPLES: Samples = {
  'GET /me/games': createGuestSample(),
  'POST /me/games': async (server) => {
    const text = { name: 'Lucky Sevens', notes: 'Sevens count.', tips: ['Keep a seven.'] };
    const body = { id: randomUUID(), baseRevision: null, rules: SHORT_RULES, ...text };
    return { caller: await TestClient.signIn(server), body };
  },
  'POST /me/games/:id/submit': async (server) => {
    const caller = await TestClient.signIn(server);
    const { id, rules } = await createDraft(caller);
    return { caller, params: [id], body: { testMatch: playTestMatch(rules) } };
  },
  'POST /me/games/:id/withdraw': async (server) => {
    const { author, game } = await createPendingGame(server);
    return { caller: author, params: [game.id], body: { version: game.version } };
  },
  'DELETE /me/games/:id': async (server) => {
    const caller = await TestClient.signIn(server);
    return { caller, params: [(await createDraft(caller)).id] };
  },
  'GET /community/games': createGuestSample({ query: { query: 'sevens', cursor: CURSOR } }),
  'GET /community/games/:id': async (server) => {
    const { moderator, game } = await createPublishedGame(server);
    return { caller: moderator, params: [game.id] };
  },
  'POST /community/games/:id/reports': createDecisionSample(createPublishedGame, {
    reason: 'other',
    note: 'Broken',
  }),
  'GET /moderation/reviews': createQueueSample,
  'GET /moderation/game-reports': createQueueSample,
  'GET /moderation/hidden-games': createQueueSample,
  'GET /moderation/player-reports': createQueueSample,
  'GET /moderation/games/:id': async (server) => {
    const { moderator, game } = await createPendingGame(server);
    return { caller: moderator, params: [game.id], query: { version: `${game.version}` } };
  },
  'POST /moderation/games/:id/approve': createDecisionSample(createPendingGame),
  'POST /moderation/games/:id/reject': createDecisionSample(createPendingGame, {
    reason: 'Unclear name',
  }),
  'POST /moderation/games/:id/hide': createDecisionSample(createPublishedGame),
  'POST /moderation/games/:id/dismiss': createDecisionSample(createReportedGame),
  'POST /moderation/games/:id/restore': createDecisionSample(createHiddenGame),
  'POST /moderation/players/:id/hide': createReportedPlayerSample,
  'POST /moderation/players/:id/dismiss': createReportedPlayerSample,
  'POST /inbox/notices/read': createNoticeSample((id) => ({ body: { noticeIds: [id] } })),
  'DELETE /inbox/notices/:id': createNoticeSample((id) => ({ params: [id] })),
};
