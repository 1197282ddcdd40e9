import type {
  CustomGameContent,
  InboxResponse,
  Notice,
  OwnGame,
  OwnGamesResponse,
} from '@card-table/protocol';
import { beforeEach } from '@jest/globals';
import { createDraft, publishGame, signInModerator, submitGame } from './customGames';
import { createInProcessRulesPool } from './inProcessRulesPool';
import { ServerFixture } from './ServerFixture';
import type { TestClient } from './TestClient';
import type { TestServerOptions } from './testServer';

interface AuthoredGame {
  author: TestClient;
  game: OwnGame;
}

export async function listOwnGames(author: TestClient): Promise<OwnGame[]> {
  return (await author.requestBody<OwnGamesResponse>('GET', '/me/games')).games;
}

export async function listNotices(client: TestClient): Promise<Notice[] | undefined> {
  return (await client.requestBody<InboxResponse>('GET', '/inbox')).notices;
}

/** Starts each test with no custom game and no report, and shares one moderator among them. */
export class CommunityFixture extends ServerFixture {
  private sharedModerator: TestClient | null = null;

  constructor(options: TestServerOptions = {}) {
    super({ ...options, services: { rulesPool: createInProcessRulesPool(), ...options.services } });
    beforeEach(async () => {
      await this.database.deleteFrom('custom_games').execute();
      await this.database.deleteFrom('player_reports').execute();
      this.sharedModerator ??= await signInModerator(this);
    });
  }

  get moderator(): TestClient {
    if (!this.sharedModerator) throw new Error('The moderator signs in in beforeEach');
    return this.sharedModerator;
  }

  async createDraft(content?: Partial<CustomGameContent>): Promise<AuthoredGame> {
    const author = await this.signIn();
    return { author, game: await createDraft(author, content) };
  }

  async createPendingGame(content?: Partial<CustomGameContent>): Promise<AuthoredGame> {
    const { author, game } = await this.createDraft(content);
    return { author, game: await submitGame(author, game) };
  }

  async createPublishedGame(content?: Partial<CustomGameContent>): Promise<AuthoredGame> {
    const author = await this.signIn();
    return { author, game: await publishGame(author, this.moderator, content) };
  }
}
