// The states that samples start from. Each call creates new users.
import { getGame, getItem } from '@card-table/engine';
import type { OwnGame } from '@card-table/protocol';
import { signInWithEmail } from '../accounts';
import { createDraft, sendDecision, signInModerator, submitGame } from '../customGames';
import { makeFriends } from '../friends';
import { isFinished, playUntil } from '../playMatch';
import { TestClient } from '../TestClient';
import type { CreateSample, FuzzServer, Sample } from './sample';

interface Pair {
  host: TestClient;
  guest: TestClient;
}

export interface TableScenario extends Pair {
  code: string;
  tableId: string;
}

export interface GameScenario {
  author: TestClient;
  moderator: TestClient;
  game: OwnGame;
}

type RequestParts = Omit<Sample, 'caller'>;

export async function signInAccount(server: FuzzServer): Promise<TestClient> {
  return signInWithEmail(await TestClient.signIn(server));
}

export function createPublicSample(parts: RequestParts = {}): CreateSample {
  return () => Promise.resolve(parts);
}

export function createGuestSample(parts: RequestParts = {}): CreateSample {
  return async (server) => ({ caller: await TestClient.signIn(server), ...parts });
}

export function createAccountSample(parts: RequestParts = {}): CreateSample {
  return async (server) => ({ caller: await signInAccount(server), ...parts });
}

export async function createFriends(server: FuzzServer): Promise<Pair> {
  const [host, guest] = await Promise.all([signInAccount(server), signInAccount(server)]);
  await makeFriends(host, guest);
  return { host, guest };
}

export async function createLobby(server: FuzzServer, gameId = 'spades'): Promise<TableScenario> {
  const [host, guest] = await Promise.all([TestClient.signIn(server), TestClient.signIn(server)]);
  const matchLength = getItem(getGame(gameId).optionValues.matchLength, 0);
  const code = await host.createTable({ gameId, houseRules: { matchLength } });
  await guest.join(code);
  return { host, guest, code, tableId: host.tableId };
}

export async function startMatch(server: FuzzServer, gameId = 'hearts'): Promise<TableScenario> {
  const table = await createLobby(server, gameId);
  await table.host.post('start', { botLevel: 'easy' });
  await table.host.sendNonce();
  await table.guest.sendNonce();
  return table;
}

export async function finishMatch(server: FuzzServer): Promise<TableScenario> {
  const table = await startMatch(server, 'war');
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  return table;
}

export async function createPendingGame(server: FuzzServer): Promise<GameScenario> {
  const [author, moderator] = await Promise.all([
    TestClient.signIn(server),
    signInModerator(server),
  ]);
  return { author, moderator, game: await submitGame(author, await createDraft(author)) };
}

export async function createPublishedGame(server: FuzzServer): Promise<GameScenario> {
  const scenario = await createPendingGame(server);
  await sendDecision(scenario.moderator, scenario.game, 'approve');
  return scenario;
}
