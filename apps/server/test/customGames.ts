// Creates, publishes and reports custom games on a test server. Loads no server code.
import {
  createMatch,
  createRandom,
  createSeatView,
  getGame,
  getItem,
  hashRules,
  listPendingSeats,
  PASS_MOVE,
  playLegalMove,
  repeatItem,
  resolveCustomRules,
  type CustomRules,
  type LoggedMove,
} from '@card-table/engine';
import type {
  CommunityGame,
  CustomGame,
  CustomGameContent,
  GameDecision,
  GameReportRequest,
  OwnGame,
  OwnGameResponse,
  Page,
  Profile,
  TestMatch,
} from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createEmail, signInWithEmail } from './accounts';
import { sendRequest, TestClient, type TestResponse } from './TestClient';

export const MODERATORS_PATH = '/test/moderators';

const TEST_MATCH_SEED = '7'.repeat(64);

/** One round of Briscola for two, which is 40 moves. */
export const SHORT_RULES: CustomRules = {
  baseGameId: 'briscola',
  options: {},
  overrides: { cardValues: { '7': 20 }, maxSeatCount: 2, targetScore: null, roundCount: 1 },
};

/** Plays a match of Easy bots at the default seat count. */
export function playTestMatch(customRules: CustomRules): TestMatch {
  const resolution = resolveCustomRules(customRules);
  if (!resolution.isValid) throw new Error(`Invalid rules: ${JSON.stringify(resolution.errors)}`);
  const { rules } = resolution;
  const game = getGame(customRules.baseGameId);
  const seatCount = getItem(rules.seatCounts, 0);
  const setup = { seatCount, seed: TEST_MATCH_SEED, nonces: repeatItem(null, seatCount) };
  const context = { random: createRandom(seatCount), playoutBudget: 0 };
  const moves: LoggedMove[] = [];
  let { match } = createMatch({
    ...setup,
    rules,
    gameId: game.id,
    rulesVersion: game.rulesVersion,
  });
  while (match.phase !== 'finished') {
    const seatIndex = getItem(listPendingSeats(match.prompt), 0);
    const view = createSeatView(match.round, seatIndex);
    const move = match.phase === 'roundSummary' ? PASS_MOVE : game.chooseEasyMove(view, context);
    moves.push({ seatIndex, move });
    match = playLegalMove(match, seatIndex, move).match;
  }
  return { ...setup, rulesHash: hashRules(customRules), moves };
}

export function sendDraft(
  author: TestClient,
  fields: object = {},
): Promise<TestResponse<OwnGameResponse>> {
  const draft = { id: randomUUID(), name: 'Lucky Sevens', rules: SHORT_RULES, ...fields };
  return author.request('POST', '/me/games', draft);
}

function requireGame({ body }: TestResponse<OwnGameResponse>): OwnGame {
  if (body.error) throw new Error(`The request failed with ${JSON.stringify(body.error)}`);
  return body.game;
}

export async function createDraft(
  author: TestClient,
  content: Partial<CustomGameContent> = {},
): Promise<OwnGame> {
  return requireGame(await sendDraft(author, content));
}

export async function editGame(
  author: TestClient,
  { id, revision, name, notes, tips, rules }: OwnGame,
  changes: Partial<CustomGameContent>,
): Promise<OwnGame> {
  const content = { name, notes, tips, rules, ...changes };
  return requireGame(await sendDraft(author, { ...content, id, baseRevision: revision }));
}

export function sendSubmission(
  author: TestClient,
  game: CustomGame,
  testMatch = playTestMatch(game.rules),
): Promise<TestResponse<OwnGameResponse>> {
  return author.request('POST', `/me/games/${game.id}/submit`, { testMatch });
}

export async function submitGame(author: TestClient, game: CustomGame): Promise<OwnGame> {
  return requireGame(await sendSubmission(author, game));
}

export async function grantModeratorRole(serverUrl: string, email: string): Promise<void> {
  await sendRequest(`${serverUrl}${MODERATORS_PATH}?email=${encodeURIComponent(email)}`);
}

export async function signInModerator(
  server: { url: string },
  profile?: Partial<Profile>,
  email = createEmail(),
): Promise<TestClient> {
  const moderator = await signInWithEmail(await TestClient.signIn(server, profile), email);
  await grantModeratorRole(server.url, email);
  return moderator;
}

export function sendDecision(
  moderator: TestClient,
  { id, version }: CustomGame,
  decision: GameDecision,
  reason?: string,
): Promise<TestResponse<unknown>> {
  return moderator.request('POST', `/moderation/games/${id}/${decision}`, { version, reason });
}

export async function publishGame(
  author: TestClient,
  moderator: TestClient,
  content: Partial<CustomGameContent> = {},
): Promise<OwnGame> {
  const game = await submitGame(author, await createDraft(author, content));
  await sendDecision(moderator, game, 'approve');
  return game;
}

export function sendReport(
  reporter: TestClient,
  { id, version }: CustomGame,
  fields: Partial<GameReportRequest> = {},
): Promise<TestResponse<unknown>> {
  const report = { version, reason: 'offensive', ...fields };
  return reporter.request('POST', `/community/games/${id}/reports`, report);
}

export async function searchCommunity(client: TestClient, query = ''): Promise<CommunityGame[]> {
  const path = `/community/games?query=${encodeURIComponent(query)}`;
  return (await client.requestBody<Page<CommunityGame>>('GET', path)).entries;
}
