import { getGame, getSeatHand, listPendingSeats } from '@card-table/engine';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';

import { createTestRound } from '../../../../../packages/engine/test/createTestRound';
import { getShortestLength } from '../../../../../packages/engine/test/simulateMatch';
import { renderApp } from '../../../test/renderApp';
import {
  SOLO_STORAGE_KEY,
  createHistoryStorage,
  createStoredValue,
  findSoloMatch,
} from '../../../test/soloMatch';
import { flushUpdates, getSoloMatch, pressControl } from '../../../test/tableDriver';
import { createMemoryStorage, createTestServices } from '../../../test/testServices';
import { AppProviders } from '../../AppProviders';
import { createSoloSession } from '../solo/soloSession';
import { TableScreen } from './TableScreen';

const mockAwakeTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag) => Promise.resolve(mockAwakeTags.add(tag)),
  deactivateKeepAwake: (tag) => Promise.resolve(mockAwakeTags.delete(tag)),
}));

const SCREEN_READER = { isScreenReaderEnabled: () => Promise.resolve(true) };
const BRISCOLA_TRICK_COUNT = 20;
const PORTRAIT = Dimensions.get('window');
const LANDSCAPE = { ...PORTRAIT, width: PORTRAIT.height, height: PORTRAIT.width };
const FOLLOWING_SPADES = {
  hands: ['4S AS 9H', '2C 3C', '4C 5C', '6C 7C'],
  zones: { 'played:1': '2S', 'played:2': '3S', 'played:3': 'KS' },
  state: {
    passingSeatIndexes: [],
    currentSeatIndex: 0,
    trick: { seatIndexes: [1, 2, 3], cards: ['2S', '3S', 'KS'] },
  },
};
const RUMMY_AFTER_DRAW = {
  hands: ['2C 9D 7H', '3C 4C'],
  zones: { stock: 'KS KD', discard: 'QS', meld0: '4H 5H 6H' },
  state: { currentSeatIndex: 0, hasDrawn: true, openedSeatIndexes: [0] },
};

const briscola = getGame('briscola');
const findBriscolaMatch = (matches) =>
  findSoloMatch(briscola, matches, { options: getShortestLength(briscola) });
const findFinishedMatch = () => findBriscolaMatch(({ phase }) => phase === 'finished');
const isPlayerTurn = (match) => listPendingSeats(match.prompt).join() === '0';
const getButton = (name) => screen.getByRole('button', { name });
const listHandElements = () => screen.queryAllByTestId(/^hand-card-/);
const getZone = (zoneId) => getSoloMatch().round.zones[zoneId];

async function openMatch(saved, services) {
  const storage = createMemoryStorage({ [SOLO_STORAGE_KEY]: createStoredValue(saved) });
  const app = await renderApp({ initialUrl: '/solo', storage, ...services });
  await flushUpdates();
  return app;
}

function createPosition(gameId, setup) {
  const game = getGame(gameId);
  const round = createTestRound(game, setup);
  const saved = findSoloMatch(game, ({ seq }) => seq === 1, { seatCount: round.seatCount });
  return { ...saved, match: { ...saved.match, round, prompt: game.getPrompt(round) } };
}

const openPosition = (gameId, setup, services) =>
  openMatch(createPosition(gameId, setup), services);

async function openReplay() {
  const storage = createMemoryStorage(createHistoryStorage([findFinishedMatch()]));
  const app = await renderApp({ initialUrl: '/history', storage });
  await act(async () => router.push('/history/match-0'));
  await screen.findByTestId('replay-table');
  return app;
}

describe('with a screen reader', () => {
  /** Sends the event that a double tap causes on this platform. */
  async function activate(element) {
    const usesTap = Platform.OS === 'ios' && element.props.onAccessibilityTap;
    fireEvent(element, usesTap ? 'accessibilityTap' : 'press');
    await flushUpdates();
  }

  async function performAction(element, label) {
    const { name } = element.props.accessibilityActions.find((action) => action.label === label);
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
    await flushUpdates();
  }

  test('a match is played to its result by accessibility actions alone', async () => {
    await openMatch(findBriscolaMatch(isPlayerTurn), SCREEN_READER);

    // The card of the last trick plays itself.
    for (let trickNumber = 1; trickNumber < BRISCOLA_TRICK_COUNT; trickNumber += 1) {
      await screen.findByText('Your turn');
      await performAction(listHandElements()[0], 'Play');
    }
    await activate(await screen.findByRole('button', { name: 'See the result' }));

    expect(getButton('Rematch')).toBeOnTheScreen();
  });

  test('each card of the hand is one element', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    expect(screen.getAllByLabelText('4 of spades')).toHaveLength(1);
  });

  test('an unplayable card says why, and has no action', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    const card = getButton('9 of hearts, cannot be played: You must follow spades');

    expect(card.props.accessibilityActions).toEqual([]);
  });

  test('a double tap on an unplayable card announces the rejection', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    await activate(screen.getByTestId('hand-card-9H'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'You must follow spades',
    );
  });

  test('a double tap selects a card', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    await activate(getButton('4 of spades'));

    expect(getButton('4 of spades')).toBeSelected();
  });

  test('the trick is read in the order of play', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    expect(screen.getByTestId('trick')).toHaveAccessibleName(
      'Bot Ben: 2 of spades. Bot Cy: 3 of spades. Bot Dot: king of spades, highlighted.',
    );
  });

  test('a seat is read with its cards and its score', async () => {
    await openPosition('hearts', FOLLOWING_SPADES, SCREEN_READER);

    expect(screen.getByTestId('seat-1')).toHaveAccessibleName('Bot Ben, 2 cards, 0 pts');
  });

  test('a pile of one rank in a very large hand is one element', async () => {
    const hand = ['2', '3', '4', '5', '6', '7', '8'].map(
      (rank) => `${rank}C ${rank}D ${rank}S ${rank}H`,
    );
    const setup = { hands: [hand.join(' '), 'KS', 'KH'], state: { currentSeatIndex: 0 } };
    await openPosition('cheat', setup, SCREEN_READER);

    expect(getButton(/^3 of /)).toHaveAccessibleName('3 of hearts, 4 cards');
  });

  test('an action lays a card off on a meld', async () => {
    await openPosition('rummy', RUMMY_AFTER_DRAW, SCREEN_READER);

    await performAction(
      screen.getByTestId('hand-card-7H'),
      'Play on: 4 of hearts, 5 of hearts, 6 of hearts',
    );

    expect(getZone('meld0')).toEqual(['4H', '5H', '6H', '7H']);
  });

  test('an action moves a card along a Rummy hand', async () => {
    await openPosition('rummy', RUMMY_AFTER_DRAW, SCREEN_READER);

    await performAction(screen.getByTestId('hand-card-2C'), 'Move right');

    expect(listHandElements().map(({ props }) => props.accessibilityLabel)).toEqual([
      '9 of diamonds',
      '2 of clubs',
      '7 of hearts',
    ]);
  });

  test('an action swaps a card with one on the table', async () => {
    const setup = {
      hands: ['7C 8D 9H', '7S 8H 9D'],
      zones: { table: 'AS KD QC' },
      state: { isDealerChoosing: false, currentSeatIndex: 0 },
    };
    await openPosition('thirtyOne', setup, SCREEN_READER);

    await performAction(screen.getByTestId('hand-card-7C'), 'Play and take: king of diamonds');

    expect(getSeatHand(getSoloMatch().round, 0)).toContain('KD');
  });

  test('a face-down card of a Golf grid is turned up by its position', async () => {
    await openMatch(findSoloMatch(getGame('golf'), isPlayerTurn), SCREEN_READER);

    await activate(getButton('You: face-down card, row 2, column 3'));

    expect(getButton(/^You: \w+ of \w+, row 2, column 3$/)).toBeOnTheScreen();
  });
});

test('Golf counts its rounds as holes', async () => {
  await openMatch(findSoloMatch(getGame('golf'), isPlayerTurn));

  expect(screen.getByText(/^Hole 1\/\d+$/)).toBeOnTheScreen();
});

describe('rotating mid-trick', () => {
  const rotateTo = (window) => act(async () => Dimensions.set({ window, screen: window }));

  /** Opens a table whose session never answers a move. */
  async function openUnresponsiveTable() {
    const services = createTestServices();
    const options = { profile: { displayName: 'Camille', avatarId: 'fox' }, ...services };
    const solo = createSoloSession(createPosition('hearts', FOLLOWING_SPADES), options);
    const session = { ...solo, submitMove: () => new Promise(() => {}) };
    const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
    renderRouter({ index: () => <TableScreen session={session} /> }, { wrapper });
    jest.useRealTimers();
    await screen.findByTestId('table');
  }

  afterEach(() => rotateTo(PORTRAIT));

  test('keeps an unconfirmed card in the trick', async () => {
    await openUnresponsiveTable();
    await pressControl('hand-card-4S');
    await pressControl('hand-card-4S');

    await rotateTo(LANDSCAPE);

    expect(screen.getByRole('img', { name: '4 of spades' })).toBeOnTheScreen();
  });

  test('keeps the selection', async () => {
    await openPosition('hearts', FOLLOWING_SPADES);
    await pressControl('hand-card-4S');

    await rotateTo(LANDSCAPE);

    expect(screen.getByTestId('hand-card-4S')).toBeSelected();
  });

  test('keeps a sheet and its dialog open', async () => {
    await openPosition('hearts', FOLLOWING_SPADES);
    fireEvent.press(getButton('Menu'));
    fireEvent.press(getButton('End match'));

    await rotateTo(LANDSCAPE);

    expect(screen.getByText('End this match?')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('opens the menu at a table', async () => {
      await openPosition('hearts', FOLLOWING_SPADES);

      await pressBack();

      expect(getButton('End match')).toBeOnTheScreen();
    });

    test('closes a dialog, and leaves the sheet under it open', async () => {
      await openPosition('hearts', FOLLOWING_SPADES);
      await pressBack();
      fireEvent.press(getButton('End match'));

      // An open modal receives the button instead of BackHandler.
      const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
      fireEvent(modal, 'requestClose');

      expect(getButton('How to play')).toBeOnTheScreen();
    });

    test('returns from Verify shuffle to the result', async () => {
      await openMatch(findFinishedMatch());
      fireEvent.press(getButton('Verify shuffle'));
      await flushUpdates();

      await pressBack();

      expect(getButton('Rematch')).toBeOnTheScreen();
    });

    test('goes Home from the result', async () => {
      const app = await openMatch(findFinishedMatch());

      await pressBack();

      await waitFor(() => expect(app.getPathname()).toBe('/'));
    });

    test('returns from a replay to the history', async () => {
      const app = await openReplay();

      await pressBack();

      expect(app.getPathname()).toBe('/history');
    });
  });
}

describe('the screen', () => {
  test('stays awake at a table', async () => {
    await openPosition('hearts', FOLLOWING_SPADES);

    expect(mockAwakeTags.size).toBe(1);
  });

  test('may sleep while another screen covers the table', async () => {
    await openPosition('hearts', FOLLOWING_SPADES);

    await act(async () => router.push('/settings'));

    expect(mockAwakeTags.size).toBe(0);
  });

  test('may sleep on the result', async () => {
    await openMatch(findFinishedMatch());

    expect(mockAwakeTags.size).toBe(0);
  });

  test('may sleep while a replay is paused', async () => {
    await openReplay();

    expect(mockAwakeTags.size).toBe(0);
  });
});
