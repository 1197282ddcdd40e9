// Plays at the table as a player does: by pressing the controls that the screen shows.
import {
  createMatchView,
  createRandom,
  createSeatView,
  findForcedMove,
  findInteraction,
  getGame,
  listPendingSeats,
  type Match,
  type Move,
} from '@card-table/engine';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listTestIds } from '../../../packages/engine/test/listTestIds';
import { choosePolicyMove } from '../../../packages/engine/test/simulateMatch';
import { SOLO_SEAT_INDEX } from '../src/features/solo/createSoloMatch';
import { soloStore, type SavedMatch } from '../src/state/soloMatch';
import { renderApp, type RenderedApp } from './renderApp';
import { SOLO_STORAGE_KEY, createStoredValue } from './soloMatch';
import { createMemoryStorage } from './testServices';

export function getSoloMatch(): Match {
  const match = soloStore.state.saved?.match;
  if (!match) throw new Error('no solo match is saved');
  return match;
}

/** Lets the pending timers and promises run, and React render what they changed. */
export function flushUpdates(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve)));
}

export async function pressControl(testId: string): Promise<void> {
  await act(() => {
    fireEvent.press(screen.getByTestId(testId));
    return Promise.resolve();
  });
}

export async function openSoloMatch(saved: SavedMatch): Promise<RenderedApp> {
  const storage = createMemoryStorage();
  await storage.setItem(SOLO_STORAGE_KEY, JSON.stringify(createStoredValue(saved)));
  const app = await renderApp({ initialUrl: '/solo', storage });
  await flushUpdates();
  return app;
}

async function tapMove(match: Match, move: Move): Promise<void> {
  const game = getGame(match.config.gameId);
  const interaction = findInteraction(game, createSeatView(match.round, SOLO_SEAT_INDEX), move);
  if (!interaction) throw new Error(`no control makes the move ${JSON.stringify(move)}`);
  for (const testId of listTestIds(interaction)) await pressControl(testId);
}

/** Plays the open match with the Easy bot's choices, up to and including the last summary. */
export async function playSoloMatchByTapping(getMatch = getSoloMatch): Promise<void> {
  const player = { policy: 'easy', random: createRandom(1), playoutBudgetScale: 0 } as const;
  for (let match = getMatch(); match.phase !== 'finished'; match = getMatch()) {
    // Bots move first, so that none changes the table between two taps.
    const isOnlyPlayerPending = listPendingSeats(match.prompt).every(
      (seat) => seat === SOLO_SEAT_INDEX,
    );
    const view = createMatchView(match, SOLO_SEAT_INDEX);
    if (!isOnlyPlayerPending || findForcedMove(getGame(match.config.gameId), view)) {
      await flushUpdates();
      continue;
    }
    if (match.phase === 'roundSummary') await pressControl('continue-button');
    else await tapMove(match, choosePolicyMove(match, SOLO_SEAT_INDEX, player));
    if (getMatch().seq === match.seq) throw new Error(`the taps at seq ${match.seq} made no move`);
  }
  await flushUpdates();
  await pressControl('continue-button');
}
