import {
  GAMES,
  createMatch,
  createMatchView,
  getGame,
  listSeats,
  playLegalMove,
  redactEvents,
} from '@card-table/engine';
import { AccessibilityInfo } from 'react-native';
import { proxy } from 'valtio';

import { createTestRound } from '../../../../../../packages/engine/test/createTestRound';
import {
  createTestConfig,
  simulateMatch,
} from '../../../../../../packages/engine/test/simulateMatch';
import { i18n, setLanguage } from '../../../i18n';
import { createTableController } from '../state/tableController';
import { createAnnouncementQueue } from './announcementQueue';
import { startTableAnnouncer } from './tableAnnouncer';

// At 0, the table would skip the events of a move.
const PACE_SCALE = 0.001;
const MAX_ANIMATION_MS = 100;
const LAST_TO_PLAY = {
  hands: ['4S AS 9H', '2C 3C', '4C 5C', 'KS 6C 7C'],
  zones: { 'played:1': '2S', 'played:2': '3S' },
  state: {
    passingSeatIndexes: [],
    currentSeatIndex: 3,
    trick: { seatIndexes: [1, 2], cards: ['2S', '3S'] },
  },
};

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);

/** Returns everything that was announced since the previous call. */
function takeSpeech() {
  jest.advanceTimersByTime(MAX_ANIMATION_MS);
  const speech = listAnnouncements().join(' ');
  announce.mockClear();
  return speech;
}

function followMatch(initialMatch) {
  let match = initialMatch;
  const game = getGame(match.config.gameId);
  const players = listSeats(match.round).map(() => ({ profile: null, botLevel: 'easy' }));
  const listeners = {};
  const session = {
    game,
    state: proxy({ players, isOffline: false }),
    online: { subscribeToEmojis: (listener) => void (listeners.emoji = listener) },
    getUpdate: () => ({ view: createMatchView(match, 0), events: [], timer: null }),
    subscribeToUpdates: (listener) => void (listeners.update = listener),
    submitMove: () => Promise.resolve(null),
  };
  const feedback = { playSound: jest.fn(), triggerHaptic: jest.fn() };
  const controller = createTableController(session, { feedback, paceScale: PACE_SCALE });
  controller.start();
  startTableAnnouncer(controller.state, () => ({ t: i18n.t, game, players, seatIndex: 0 }), 0);

  function publish(step, timer = null) {
    match = step.match;
    const events = redactEvents(step.events, 0);
    listeners.update({ view: createMatchView(match, 0), events, timer });
  }
  return {
    publish,
    sendEmoji: listeners.emoji,
    playMove: (seatIndex, move, timer) => publish(playLegalMove(match, seatIndex, move), timer),
  };
}

function createTable(gameId, setup) {
  const game = getGame(gameId);
  const round = createTestRound(game, setup);
  const { match } = createMatch(createTestConfig(game, { seatCount: round.seatCount }));
  const table = followMatch({ ...match, round, prompt: game.getPrompt(round) });
  takeSpeech();
  return table;
}

const createPlay = (card) => ({ action: 'play', cards: [card] });

beforeAll(() => setLanguage('en'));
beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('announces a played card, then the status and the turn', () => {
  const table = createTable('hearts', LAST_TO_PLAY);

  table.playMove(3, createPlay('KS'));

  expect(takeSpeech()).toBe(
    'Bot Dot: king of spades. Hearts not broken. Your turn. Follow spades.',
  );
});

test('announces who takes the trick', () => {
  const table = createTable('hearts', LAST_TO_PLAY);
  table.playMove(3, createPlay('KS'));
  takeSpeech();

  table.playMove(0, createPlay('4S'));

  expect(takeSpeech()).toBe('You: 4 of spades. Bot Dot takes the trick.');
});

test("announces another seat's turn once it has lasted four seconds", () => {
  const table = createTable('hearts', LAST_TO_PLAY);
  table.playMove(3, createPlay('KS'));
  table.playMove(0, createPlay('4S'));
  takeSpeech();

  jest.advanceTimersByTime(4000);

  expect(takeSpeech()).toBe('Bot Dot’s turn.');
});

test('announces the last ten seconds of the turn', () => {
  const table = createTable('hearts', LAST_TO_PLAY);
  table.playMove(3, createPlay('KS'), { expiresAt: Date.now() + 30_000, durationMs: 30_000 });
  takeSpeech();

  jest.advanceTimersByTime(20_000);

  expect(takeSpeech()).toBe('10 seconds left.');
});

test('announces a bid', () => {
  const hands = ['2C 3C', '4C 5C', '6C 7C', '8C 9C'];
  const table = createTable('ohHell', { hands, state: { currentSeatIndex: 1 } });

  table.playMove(1, { action: 'bid', cards: [], bidValue: 1 });

  expect(takeSpeech()).toBe('Bot Ben: Bid 1.');
});

test('announces only the first of a burst of emojis from one seat', () => {
  const table = createTable('hearts', LAST_TO_PLAY);

  table.sendEmoji(1, 'fire');
  table.sendEmoji(1, 'thumbs-up');

  expect(takeSpeech()).toBe('Bot Ben: On fire.');
});

test('merges what happens during an announcement, and keeps the last eight sentences', () => {
  const queue = createAnnouncementQueue(1);

  for (const sentence of 'ABCDEFGHIJ') queue.enqueue([sentence]);
  jest.runAllTimers();

  expect(listAnnouncements()).toEqual(['A.', 'C. D. E. F. G. H. I. J.']);
});

test.each(GAMES.map((game) => [game.id, game]))(
  "ends a round of %s with the viewer's score",
  (_gameId, game) => {
    const config = createTestConfig(game);
    const table = followMatch(createMatch(config).match);
    let speech = '';

    for (const step of simulateMatch(config)) {
      table.publish(step);
      speech = takeSpeech();
      if (step.match.phase !== 'playing') break;
    }

    expect(speech).toMatch(/(You|Us): [+−]?\d+, total −?\d+\./);
  },
);
