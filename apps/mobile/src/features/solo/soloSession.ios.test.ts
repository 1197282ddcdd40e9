import {
  GAMES,
  createSeatView,
  getGame,
  listPendingSeats,
  validateMatchMove,
} from '@card-table/engine';

import { findSoloMatch } from '../../../test/soloMatch';
import { screenReader } from '../../state/screenReader';
import { savedMatchSchema } from '../../state/soloMatch';
import { createSoloSession } from './soloSession';

const isPlayerPending = (match) =>
  match.phase === 'playing' && listPendingSeats(match.prompt).includes(0);

function openSession(saved) {
  return createSoloSession(saved, {
    profile: { displayName: 'Camille', avatarId: 'fox' },
    timing: { paceScale: 0, playoutBudgetScale: 0.01 },
    save: () => undefined,
    leave: () => undefined,
    confirmFirstAssistance: (action) => action(),
  });
}

const findHint = (session) => new Promise((resolve) => session.solo.findHint(resolve));

async function playHint(session) {
  await session.submitMove(await findHint(session), session.getSaved().match.promptId);
}

function waitForPlayer(session) {
  return new Promise((resolve) => {
    session.subscribeToUpdates(({ view }) => isPlayerPending(view) && resolve());
    session.resume();
  }).finally(session.pause);
}

function undoMove(session) {
  return new Promise((resolve) => {
    session.subscribeToUpdates(resolve);
    session.solo.undo();
  });
}

describe('a race that only the player has not answered', () => {
  const isLastInRace = ({ prompt }) =>
    prompt.kind === 'race' && listPendingSeats(prompt).join() === '0';

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    screenReader.isEnabled = false;
    jest.useRealTimers();
  });

  test.each([
    ['expires', false],
    ['waits while a screen reader runs', true],
  ])('%s', (_title, isScreenReaderEnabled) => {
    screenReader.isEnabled = isScreenReaderEnabled;
    const saved = findSoloMatch(getGame('cheat'), isLastInRace);
    const session = openSession(saved);

    session.resume();
    jest.advanceTimersByTime(6000);
    session.pause();

    expect(session.getSaved().match.seq === saved.match.seq).toBe(isScreenReaderEnabled);
  });
});

describe.each(GAMES.map((game) => [game.id, game]))('in %s', (_id, game) => {
  const saved = findSoloMatch(game, isPlayerPending);

  test('the hint is a legal move', async () => {
    const move = await findHint(openSession(saved));

    const { match } = saved;
    expect(validateMatchMove(game, match, createSeatView(match.round, 0), move)).toBeNull();
  });

  test('undo restores the match as it was before the move', async () => {
    const session = openSession(saved);
    await playHint(session);

    session.solo.undo();

    expect(session.getSaved()).toMatchObject({ match: saved.match, moves: saved.moves });
  });
});

describe('in a round of Hearts', () => {
  const hearts = getGame('hearts');
  const findTrick = (trickCount) =>
    findSoloMatch(
      hearts,
      (match) => isPlayerPending(match) && match.round.state.completedTricks.length === trickCount,
    );
  const saved = findTrick(2);

  async function playUntilNextTurn() {
    const session = openSession(saved);
    await playHint(session);
    await waitForPlayer(session);
    return session;
  }

  test('a hint marks the match as assisted', async () => {
    const session = openSession(saved);

    await findHint(session);

    expect(session.getSaved().isAssisted).toBe(true);
  });

  test('undo marks the match as assisted', async () => {
    const session = openSession({
      ...(await playUntilNextTurn()).getSaved(),
      isAssisted: false,
    });

    await undoMove(session);

    expect(session.getSaved().isAssisted).toBe(true);
  });

  test("undo also takes back the bots' replies", async () => {
    const session = await playUntilNextTurn();

    session.solo.undo();

    expect(session.getSaved().match).toEqual(saved.match);
  });

  test('undo works after a relaunch', async () => {
    const storedText = JSON.stringify((await playUntilNextTurn()).getSaved());
    const session = openSession(savedMatchSchema.parse(JSON.parse(storedText)));

    await undoMove(session);

    expect(session.getSaved().match).toEqual(saved.match);
  });

  test('undo after a relaunch replays the match in later tasks', async () => {
    const relaunched = (await playUntilNextTurn()).getSaved();
    const session = openSession(relaunched);

    const undone = undoMove(session);
    const seqAfterFirstTask = session.getSaved().match.seq;
    await undone;

    expect(seqAfterFirstTask).toBe(relaunched.match.seq);
  });

  test('a move made during the replay for an undo cancels the undo', async () => {
    const relaunched = (await playUntilNextTurn()).getSaved();
    const session = openSession(relaunched);
    const move = await findHint(session);
    jest.useFakeTimers();

    session.solo.undo();
    session.submitMove(move, relaunched.match.promptId);
    jest.runAllTimers();
    jest.useRealTimers();

    expect(session.getSaved().match.seq).toBe(relaunched.match.seq + 1);
  });

  test('undo becomes unavailable when the stored moves do not replay', async () => {
    const relaunched = (await playUntilNextTurn()).getSaved();
    const session = openSession({ ...relaunched, moves: relaunched.moves.slice(1) });
    jest.useFakeTimers();

    session.solo.undo();
    jest.runAllTimers();
    jest.useRealTimers();

    expect(session.solo.state.canUndo).toBe(false);
  });

  test('undo forgets the cards that the shuffle check saw after the move', async () => {
    const session = await playUntilNextTurn();

    session.solo.undo();

    expect(session.getSaved().witness).toEqual(saved.witness);
  });

  test('the card of the last trick is not a move to undo', async () => {
    const session = openSession(findTrick(12));

    await playHint(session);

    expect(session.solo.state.canUndo).toBe(false);
  });

  test('a match saved without the fields of hints and undo opens whole', () => {
    const { botLevel, durationMs, match, moves, witness } = saved;

    const parsed = savedMatchSchema.parse({ botLevel, durationMs, match, moves, witness });

    expect(parsed).toEqual(saved);
  });
});
