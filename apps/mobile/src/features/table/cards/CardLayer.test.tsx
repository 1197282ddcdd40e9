import { getGame } from '@card-table/engine';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ServicesContext } from '../../../services';
import { TurnAvatar } from '../seats/TurnAvatar';
import { MessageContextProvider } from '../text/MessageText';
import { CardLayer } from './CardLayer';

const SERVICES = { timing: { paceScale: 1 } };
const LAYOUT = { regions: { maxCardWidth: 80 }, hand: [] };
const STOCK = { x: 0, y: 0, width: 80, rotation: 0 };

function createSprite(card, fields) {
  return {
    key: card,
    card,
    placement: { ...STOCK, y: 600 },
    origin: null,
    delayMs: 0,
    ownerIndex: 0,
    sourceZoneId: null,
    hand: { isMarked: false, pileSize: 1 },
    ...fields,
  };
}

function renderCards(sprites) {
  const t = jest.fn((key) => key);
  const onCommit = jest.fn();
  const context = { t, game: getGame('hearts'), players: [], seatIndex: 0 };
  const controller = { tapCard: jest.fn(), dropCard: jest.fn() };
  const createLayer = (layerSprites) => (
    <ServicesContext value={SERVICES}>
      <MessageContextProvider value={context}>
        <Profiler id="cards" onRender={onCommit}>
          <CardLayer sprites={layerSprites} layout={LAYOUT} notice={null} controller={controller} />
        </Profiler>
      </MessageContextProvider>
    </ServicesContext>
  );
  render(createLayer(sprites));
  t.mockClear();
  onCommit.mockClear();
  return {
    onCommit,
    controller,
    showSprites: (nextSprites) => screen.rerender(createLayer(nextSprites)),
    // A card translates its rank each time that it renders.
    listRenderedRanks: () => t.mock.calls.flatMap(([key]) => /ranks\.(.+)/.exec(key)?.[1] ?? []),
  };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a played card renders, and the cards that close its gap do not', () => {
  const table = renderCards([createSprite('4S'), createSprite('5S'), createSprite('9H')]);

  table.showSprites([
    createSprite('4S', { hand: null }),
    createSprite('5S', { placement: { ...STOCK, x: 40 } }),
    createSprite('9H', { placement: { ...STOCK, x: 80 } }),
  ]);

  expect(table.listRenderedRanks()).toEqual(['4']);
});

test('a drag ends in a drop without a render', async () => {
  const { onCommit, controller } = renderCards([createSprite('4S')]);

  fireGestureHandler(getByGestureTestId('drag-4S'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: -40 },
    { state: State.ACTIVE, translationY: -80 },
    { state: State.END, translationY: -120 },
  ]);
  await advanceTime(500);

  expect([controller.dropCard.mock.calls.length, onCommit.mock.calls.length]).toEqual([1, 0]);
});

test('the turn timer runs without a render', async () => {
  const onCommit = jest.fn();
  const timer = { expiresAt: Date.now() + 2000, durationMs: 2000 };
  render(
    <Profiler id="timer" onRender={onCommit}>
      <TurnAvatar avatarId="fox" size={42} isActive isDealer={false} timer={timer} />
    </Profiler>,
  );
  onCommit.mockClear();

  await advanceTime(2000);

  expect(onCommit).not.toHaveBeenCalled();
});

describe('in a deal', () => {
  const dealtSprite = createSprite('4S', { origin: STOCK, delayMs: 400 });

  test('a card is not mounted before its delay', async () => {
    renderCards([dealtSprite]);

    await advanceTime(399);

    expect(screen.toJSON()).toBeNull();
  });

  test('a card is mounted after its delay', async () => {
    renderCards([dealtSprite]);

    await advanceTime(400);

    expect(screen.getByTestId('hand-card-4S')).toBeOnTheScreen();
  });

  test('a card on the table stays mounted when a later scene gives it a delay', () => {
    const table = renderCards([createSprite('4S')]);

    table.showSprites([dealtSprite]);

    expect(screen.getByTestId('hand-card-4S')).toBeOnTheScreen();
  });

  test("an opponent's card is unmounted once it has faded", async () => {
    renderCards([{ ...dealtSprite, card: '?', hand: null, isLeaving: true }]);

    await advanceTime(650);

    expect(screen.toJSON()).toBeNull();
  });
});
