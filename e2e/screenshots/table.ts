// The states that the table has in every game.
import { getGame, listPendingSeats, type Match } from '@card-table/engine';
import type { Page } from 'playwright-core';

import { findSoloMatch } from '../../apps/mobile/test/soloMatch';
import { createProfileStorage, createTable, joinByLink, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { STATIC_PATH, openSavedMatch, pressControls } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

function isPlayerTurn(match: Match): boolean {
  return match.phase === 'playing' && listPendingSeats(match.prompt).join() === '0';
}

function countHandCards({ round }: Match): number {
  return round.zones['hand:0']?.length ?? 0;
}

function isLastToPlay(match: Match): boolean {
  return isPlayerTurn(match) && match.round.zones['played:1']?.length === 1;
}

async function openPosition(
  page: Page,
  gameId: string,
  seatCount: number,
  matches: (match: Match) => boolean,
): Promise<void> {
  await openSavedMatch(page, findSoloMatch(getGame(gameId), matches, { seatCount }));
  await page.getByTestId('table').waitFor();
}

const soloScene: Scene = {
  name: 'table-solo',
  path: STATIC_PATH,
  storage,
  viewports: [],
  async run({ page, capture }) {
    await openPosition(
      page,
      'hearts',
      4,
      (match) => isLastToPlay(match) && match.results.length === 2 && countHandCards(match) < 13,
    );
    await capture('trick', ALL_VIEWPORTS);
    await page
      .getByRole('button', { name: /cannot be played$/ })
      .first()
      .dispatchEvent('click');
    await capture('rejection');
    await pressButton(page, 'Last trick');
    await capture('last-trick');
    await pressButton(page, 'Close');
    await pressButton(page, 'Score sheet');
    await capture('score-sheet', ['phone', 'landscape']);
    await pressButton(page, 'Close');
    await pressButton(page, 'Menu');
    await capture('menu', ['phone', 'landscape']);
    await pressButton(page, 'End match');
    await capture('end-match');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'How to play');
    await capture('rules');
  },
};

/** The fullest tables, on the smallest and the largest screen. */
const sizesScene: Scene = {
  name: 'table-sizes',
  path: STATIC_PATH,
  storage,
  viewports: [],
  async run({ page, capture }) {
    await page.clock.setFixedTime(Date.now());
    const tables = {
      president: 10,
      golf: 10,
      tarot: 3,
      coinche: 4,
      kems: 8,
      cribbage: 3,
      ohHell: 7,
    };
    for (const [gameId, seatCount] of Object.entries(tables)) {
      const minSeq = gameId === 'president' || gameId === 'golf' ? 4 * seatCount : 0;
      await openPosition(
        page,
        gameId,
        seatCount,
        (match) => isPlayerTurn(match) && match.seq >= minSeq,
      );
      await capture(gameId, ['small', 'tablet']);
    }
  },
};

const onlineScene: Scene = {
  name: 'table-online',
  storage,
  viewports: [],
  async run({ page, capture, openClient }) {
    const code = await createTable(page, 'hearts', ['60 s']);
    const luca = await joinByLink(openClient, 'Luca', code);
    const ines = await joinByLink(openClient, 'Inès', code);
    await pressButton(page, 'Fill with bots');
    await pressButton(page, 'Add bots');
    await page.getByText('4 of 4 seats').waitFor();
    await pressButton(page, 'Start game');
    await page.getByTestId('move-button-0').waitFor();
    await ines.page.close();
    await page.getByLabel('Disconnected').waitFor();

    await pressButton(page, 'Send an emoji');
    await pressButton(luca.page, 'Send an emoji');
    await pressButton(luca.page, 'Laughing');
    await capture('emojis', ['phone', 'landscape']);
    await pressButton(page, 'Send an emoji');
    await pressButton(page, 'Menu');
    await capture('host-menu');
    await pressButton(page, 'Close');

    const cards = await page.getByTestId(/^hand-card-/).all();
    for (const card of cards.slice(0, 3)) await card.dispatchEvent('click');
    await pressControls(page, ['move-button-0']);
    await capture('waiting');
    await page.context().setOffline(true);
    await page.getByText(/^No connection/).waitFor();
    await capture('offline', ['phone', 'landscape']);
  },
};

export const scenes: Scene[] = [soloScene, sizesScene, onlineScene];
