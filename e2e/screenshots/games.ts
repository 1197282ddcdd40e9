// Every phase of every game, at its smallest and largest seat count, opened as a saved solo match.
import {
  EMPTY_SELECTION,
  GAMES,
  createSeatView,
  listPendingSeats,
  type Game,
  type Match,
  type Move,
} from '@card-table/engine';
import type { Page } from 'playwright-core';

import type { SavedMatch } from '../../apps/mobile/src/state/soloMatch';
import {
  SOLO_STORAGE_KEY,
  createStoredValue,
  simulateSoloMatch,
} from '../../apps/mobile/test/soloMatch';
import { findInteraction, listTestIds } from '../../packages/engine/test/findInteraction';
import { getShortestLength } from '../../packages/engine/test/simulateMatch';
import type { Scene } from '../harness/scene';

interface Phase {
  saved: SavedMatch;
  /** What the player did next, whose selection the screenshot shows. */
  move: Move | null;
  tableCardCount: number;
}

/** A file of the app's origin, where no running app overwrites the storage. */
const STATIC_PATH = '/metadata.json';
const SEED_COUNT = 4;
/** Following suit and being void look alike, so they count as one phase. */
const TRICK_CODE = /^(leadCard|playAnyCard|followSuit|must.*|noPoints.*)$/;

/** Names the decision that the player faces; null while the match waits for a bot. */
function getPhaseName(game: Game, match: Match): string | null {
  const isPlayerPending = listPendingSeats(match.prompt).join() === '0';
  if (!isPlayerPending) return null;
  if (match.phase === 'roundSummary') return 'summary';
  const description = game.describeTable(createSeatView(match.round, 0), EMPTY_SELECTION);
  const code = (description.question ?? description.instruction)?.code ?? 'play';
  return TRICK_CODE.test(code) ? 'play' : code;
}

/** Measures how crowded a position is, since the most crowded is the hardest to lay out. */
function countShownCards({ round }: Match): number {
  const weights = { hand: 1, played: 4, table: 2 };
  return Object.entries(round.zones).reduce((total, [zoneId, cards = []]) => {
    if (zoneId === 'hand:0') return total + cards.length * weights.hand;
    if (zoneId.startsWith('played:')) return total + cards.length * weights.played;
    return /^(hand|won|stock|discard|pile)/.test(zoneId)
      ? total
      : total + cards.length * weights.table;
  }, 0);
}

function findPhases(game: Game, seatCount: number): Map<string, Phase> {
  const phases = new Map<string, Phase>();
  for (let seedNumber = 1; seedNumber <= SEED_COUNT; seedNumber += 1) {
    const options = getShortestLength(game);
    const saves = [...simulateSoloMatch(game, { seatCount, options, seedNumber })];
    saves.forEach((saved, index) => {
      const isLast = index === saves.length - 1;
      const name = isLast ? 'result' : getPhaseName(game, saved.match);
      const tableCardCount = countShownCards(saved.match);
      if (name === null || tableCardCount <= (phases.get(name)?.tableCardCount ?? -1)) return;
      const isPlaying = saved.match.phase === 'playing';
      const move = isPlaying ? (saves[index + 1]?.moves.at(-1)?.move ?? null) : null;
      phases.set(name, { saved, move, tableCardCount });
    });
  }
  return phases;
}

async function selectForMove(page: Page, game: Game, { saved, move }: Phase): Promise<void> {
  const interaction = move && findInteraction(game, createSeatView(saved.match.round, 0), move);
  for (const testId of interaction ? listTestIds(interaction).slice(0, -1) : []) {
    // A card may lie under another of its rank, where a pointer cannot reach it.
    await page.getByTestId(testId).dispatchEvent('click');
  }
}

function createScene(game: Game, seatCount: number): Scene {
  const name = `game-${game.id}-${seatCount}`;
  return {
    name,
    path: STATIC_PATH,
    viewports: [],
    async run({ page, capture }) {
      // With the date held still, no race expires while its screenshot is taken.
      await page.clock.setFixedTime(Date.now());
      for (const [phaseName, phase] of findPhases(game, seatCount)) {
        const entry = [SOLO_STORAGE_KEY, JSON.stringify(createStoredValue(phase.saved))] as const;
        await page.goto(STATIC_PATH);
        await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
        await page.goto('/solo');
        const isFinished = phase.saved.match.phase === 'finished';
        await (isFinished ? page.getByText('Rematch') : page.getByTestId('table')).waitFor();
        await selectForMove(page, game, phase);
        await capture(phaseName, ['phone', 'landscape']);
      }
    },
  };
}

export const scenes: Scene[] = GAMES.flatMap((game) => {
  const { seatCounts } = game.defaultRules;
  const extremeCounts = new Set([Math.min(...seatCounts), Math.max(...seatCounts)]);
  return [...extremeCounts].map((seatCount) => createScene(game, seatCount));
});
