// Match history, replays, hints and undo.
import { GAMES, getGame, listPendingSeats, type Game, type Match } from '@card-table/engine';
import { getDailyChallenge, getUtcDate } from '@card-table/progression';
import type { Page } from 'playwright-core';

import { createHistoryStorage, findSoloMatch } from '../../apps/mobile/test/soloMatch';
import type { SavedMatch } from '../../apps/mobile/src/state/soloMatch';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { STATIC_PATH, openSavedMatch } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const HISTORY_GAME_IDS = ['hearts', 'belote', 'briscola', 'tarot', 'president', 'ginRummy'];
const REPLAY_STEP_COUNT = 11;
const HISTORY_ROUTE = '**/me/matches*';

function finishMatch(game: Game, seatCount?: number): SavedMatch {
  return findSoloMatch(game, (match) => match.phase === 'finished', { seatCount });
}

function isPlayerTurn(match: Match): boolean {
  return match.phase === 'playing' && listPendingSeats(match.prompt).join() === '0';
}

async function openHistory(page: Page, savedMatches: SavedMatch[], path: string): Promise<void> {
  const entries = Object.entries(createHistoryStorage(savedMatches));
  await page.goto(STATIC_PATH);
  await page.evaluate((items) => {
    for (const [key, value] of items) localStorage.setItem(key, JSON.stringify(value));
  }, entries);
  await page.goto(path);
}

async function openReplay(page: Page, saved: SavedMatch): Promise<void> {
  await openHistory(page, [saved], '/history/match-0');
  await page.getByTestId('replay-table').waitFor();
  const nextButton = page.getByRole('button', { name: 'Next move' });
  for (let index = 0; index < REPLAY_STEP_COUNT; index += 1)
    await nextButton.dispatchEvent('click');
}

const listScene: Scene = {
  name: 'history',
  path: STATIC_PATH,
  viewports: [],
  async run({ page, capture }) {
    const savedMatches = HISTORY_GAME_IDS.map((gameId) => finishMatch(getGame(gameId)));
    await openHistory(page, savedMatches, '/history');
    await page.getByText('Gin Rummy').waitFor();
    await capture('solo', ALL_VIEWPORTS);

    await page.route(HISTORY_ROUTE, () => undefined);
    await page.getByRole('tab', { name: 'Online' }).click();
    await capture('loading');
    await page.unroute(HISTORY_ROUTE);
    await page.route(HISTORY_ROUTE, (route) => route.abort());
    await openHistory(page, [], '/history');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('offline');
    await page.unroute(HISTORY_ROUTE);
    await pressButton(page, 'Retry');
    await page.getByText('No online matches yet').waitFor();
    await capture('empty');
  },
};

const replayScene: Scene = {
  name: 'history-replay',
  path: STATIC_PATH,
  viewports: [],
  async run({ page, capture }) {
    const saved = finishMatch(getGame('hearts'));
    await openReplay(page, saved);
    await capture('trick', ALL_VIEWPORTS);
    await pressButton(page, 'Next round');
    await page.getByRole('button', { name: 'Previous move' }).click();
    await capture('summary', ['phone', 'landscape']);

    const config = { ...saved.match.config, rulesVersion: 0 };
    await openHistory(page, [{ ...saved, match: { ...saved.match, config } }], '/history/match-0');
    await page.getByText('This replay is not available').waitFor();
    await capture('unavailable');
  },
};

function createGameReplayScene(game: Game): Scene {
  return {
    name: `replay-${game.id}`,
    path: STATIC_PATH,
    viewports: ['phone', 'landscape'],
    run: ({ page }) =>
      openReplay(page, finishMatch(game, Math.max(...game.defaultRules.seatCounts))),
  };
}

const hintScene: Scene = {
  name: 'hint',
  path: STATIC_PATH,
  storage: createProfileStorage('Camille'),
  viewports: [],
  async run({ page, capture }) {
    const showHint = async (gameId: string, minSeq: number): Promise<void> => {
      const isPosition = (match: Match): boolean => isPlayerTurn(match) && match.seq >= minSeq;
      const saved = findSoloMatch(getGame(gameId), isPosition);
      await openSavedMatch(page, { ...saved, isAssisted: true, undoSeqs: [0] });
      await pressButton(page, 'Hint');
      await page.getByText(/^Hint: /).waitFor();
    };
    await showHint('hearts', 9);
    await capture('card', ALL_VIEWPORTS);
    await showHint('spades', 0);
    await capture('bid', ['phone', 'small', 'landscape']);
    await showHint('ginRummy', 4);
    await capture('pile');
    await showHint('golf', 10);
    await capture('grid', ['phone', 'landscape']);

    const { gameId } = getDailyChallenge(getUtcDate(Date.now())).goal;
    await openSavedMatch(page, findSoloMatch(getGame(gameId ?? 'hearts'), isPlayerTurn));
    await pressButton(page, 'Hint');
    await capture('challenge');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Menu');
    await capture('menu');
  },
};

export const scenes: Scene[] = [
  listScene,
  replayScene,
  hintScene,
  ...GAMES.map(createGameReplayScene),
];
