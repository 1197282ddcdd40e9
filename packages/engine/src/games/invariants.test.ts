// One suite for every game at every seat count. Filter it with `-t`, for example `-t '^hearts '`.
import { dequal } from 'dequal/lite';
import { findInteraction } from '../table/findInteraction';
import { permuteHiddenCards } from '../../test/permuteHiddenCards';
import { createTestConfig, getShortestLength, simulateMatch } from '../../test/simulateMatch';
import { chooseBotMove, finishSearch } from '../bots/bot';
import { HIDDEN_CARD, RANKS, SUITS, isCard } from '../cards/card';
import { createRange, repeatItem } from '../collections/arrays';
import { createMatch } from '../match/match';
import { createMatchView, createPublicView } from '../match/matchView';
import { MAX_MOVE_COUNT, playMove } from '../match/playMove';
import { replayMatch } from '../match/replayMatch';
import { createSeatViews, getSeatView, updateSeatViews } from '../match/seatViews';
import { applyViewPatch, createViewPatch } from '../match/viewPatch';
import { createRandom, pickRandomItem, shuffleItems } from '../random/random';
import { redactEvents } from '../round/events';
import { createFrames } from '../round/frames';
import { MOVE_ACTIONS, PASS_MOVE } from '../round/move';
import { listSeats } from '../round/seats';
import { createSeatView, redactZones } from '../round/seatView';
import { getHand } from '../round/zones';
import { resolveRules } from '../rules/resolveRules';
import { getDeck } from '../rules/rules';
import { EMPTY_SELECTION } from '../table/tableDescription';
import { GAMES } from './registry';

const SAMPLE_COUNT = 24;
const RANDOM_STEP_COUNT = 250;

const listCards = (zones) => Object.values(zones).flat();
const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));
const listCardCodes = (value) => JSON.stringify(value).split('"').filter(isCard);
const countZones = (zones) =>
  Object.fromEntries(
    Object.entries(zones)
      .filter(([, cards]) => cards.length > 0)
      .map(([zoneId, cards]) => [zoneId, cards.length]),
  );

function takeSteps(steps, count) {
  const taken = [];
  for (const step of steps) {
    if (taken.push(step) === count) break;
  }
  return taken;
}

function createArbitraryMove(view, random) {
  const pickCards = (cards) => shuffleItems(cards, random).slice(0, random.nextIndex(4));
  const deck = getDeck(view.rules, view.seatCount);
  const optionalFields = {
    targetCards: pickCards(deck),
    choice: pickRandomItem(['stock', 'constructor', ''], random),
    bidValue: random.nextIndex(300) - 20,
    suit: pickRandomItem(SUITS, random),
    claimedRank: pickRandomItem(RANKS, random),
    meldIndex: random.nextIndex(12),
    slotIndex: random.nextIndex(12),
  };
  return {
    ...Object.fromEntries(Object.entries(optionalFields).filter(() => random.nextIndex(2) === 0)),
    action: pickRandomItem(MOVE_ACTIONS, random),
    cards: pickCards(random.nextIndex(4) === 0 ? deck : getHand(view)),
  };
}

function listSetups(game) {
  const seatCountSetups = game.defaultRules.seatCounts.map((seatCount) => ({
    title: `with ${seatCount} seats`,
    seatCount,
    options: {},
  }));
  const presetSetups = game.presets.map(({ id, options }) => ({ title: `as ${id}`, options }));
  const lastValues = Object.entries(game.optionValues).map(([id, values]) => [
    id,
    values.findLast((value) => value !== game.defaultRules.options[id]) ?? values[0],
  ]);
  const houseRuleSetup = {
    title: 'with every house rule',
    options: Object.fromEntries(lastValues),
  };
  return [...seatCountSetups, ...presetSetups, houseRuleSetup];
}

function describeInvariants(game, setup) {
  let config, easySteps, allSteps, sampledSteps, deck;

  beforeAll(() => {
    const options = { ...setup.options, ...getShortestLength(game) };
    config = createTestConfig(game, { seatCount: setup.seatCount, options });
    deck = [...getDeck(config.rules, config.seatCount)].sort();
    easySteps = [...simulateMatch(config)];
    const randomConfig = createTestConfig(game, { ...setup, options, seedNumber: 2 });
    const policies = repeatItem('random', config.seatCount);
    const randomSteps = takeSteps(simulateMatch(randomConfig, { policies }), RANDOM_STEP_COUNT);
    allSteps = [...easySteps, ...randomSteps];
    const playingSteps = allSteps.filter((step) => step.previous.phase === 'playing');
    // The opening moves hold the bids and exchanges, which a uniform sample would mostly miss.
    sampledSteps = [
      ...playingSteps.slice(0, SAMPLE_COUNT / 2),
      ...shuffleItems(playingSteps, createRandom(1)).slice(0, SAMPLE_COUNT),
    ];
  });

  const listViews = (steps) => steps.map((s) => createSeatView(s.previous.round, s.seatIndex));

  test('ends before the move cap', () => {
    expect(easySteps.at(-1).match.seq).toBeLessThan(MAX_MOVE_COUNT);
  });

  test('conserves the cards', () => {
    const decks = allSteps.map((step) => listCards(step.match.round.zones).sort().join(' '));

    expect([...new Set(decks)]).toEqual([deck.join(' ')]);
  });

  test('replays to the same state from the stored record', () => {
    const moves = easySteps.map(({ seatIndex, move }) => ({ seatIndex, move }));

    const replayedMatch = replayMatch(cloneAsJson({ config, moves }));

    expect(replayedMatch).toEqual(easySteps.at(-1).match);
  });

  test('continues alike from a snapshot stored as JSON', () => {
    const restoredMatches = sampledSteps.map(
      ({ previous, seatIndex, move }) => playMove(cloneAsJson(previous), seatIndex, move).match,
    );

    expect(restoredMatches).toEqual(sampledSteps.map((step) => step.match));
  });

  test('accepts every listed move', () => {
    const rejectedMoves = listViews(sampledSteps).flatMap((view) =>
      game.listLegalMoves(view).filter((move) => game.validateMove(view, move) !== null),
    );

    expect(rejectedMoves).toEqual([]);
  });

  test('accepts a pass from every seat that a race waits for', () => {
    const rejections = sampledSteps
      .filter((step) => step.previous.prompt.kind === 'race')
      .map((step) => playMove(step.previous, step.seatIndex, PASS_MOVE))
      .filter((outcome) => !outcome.isAccepted);

    expect(rejections).toEqual([]);
  });

  test('rejects or safely applies an arbitrary move', () => {
    const random = createRandom(3);
    const outcomes = sampledSteps.flatMap(({ previous, seatIndex }) => {
      const view = createSeatView(previous.round, seatIndex);
      return createRange(12).map(() =>
        playMove(previous, seatIndex, createArbitraryMove(view, random)),
      );
    });

    const corruptOutcomes = outcomes.filter(
      (outcome) =>
        outcome.isAccepted && listCards(outcome.match.round.zones).length !== deck.length,
    );
    expect(corruptOutcomes).toEqual([]);
  });

  test('offers a control for every move played', () => {
    const unreachableMoves = allSteps
      .filter((step) => step.previous.phase === 'playing')
      .slice(-2 * RANDOM_STEP_COUNT)
      .filter((s) => !findInteraction(game, createSeatView(s.previous.round, s.seatIndex), s.move))
      .map((step) => step.move);

    expect(unreachableMoves).toEqual([]);
  });

  test('describes the whole hand of every seat, also after the round', () => {
    const views = [...sampledSteps, easySteps.at(-1)].flatMap((step) =>
      listSeats(config).map((seatIndex) => createMatchView(step.match, seatIndex).round),
    );

    const describedHands = views.map((view) =>
      game.describeTable(view, EMPTY_SELECTION).hand.cards.map(({ card }) => card),
    );

    expect(describedHands.map((hand) => hand.sort())).toEqual(
      views.map((view) => [...getHand(view)].sort()),
    );
  });

  test('emits the events that lead from each view to the next', () => {
    const framedCounts = sampledSteps.map(({ previous, events, seatIndex }) => {
      const zones = redactZones(previous.round, seatIndex);
      return countZones(createFrames(zones, redactEvents(events, seatIndex)).at(-1).zones);
    });

    expect(framedCounts).toEqual(sampledSteps.map((step) => countZones(step.match.round.zones)));
  });

  test('updates the views of every seat to what a fresh redaction gives', () => {
    let views = createSeatViews(easySteps[0].previous);

    const wrongSteps = easySteps.filter((step) => {
      views = updateSeatViews(views, step);
      return !dequal(views, createSeatViews(step.match));
    });

    expect(wrongSteps.map((step) => step.move)).toEqual([]);
  });

  test("assembles a seat's view from its public and private parts", () => {
    const views = sampledSteps.map((s) => getSeatView(createSeatViews(s.previous), s.seatIndex));

    expect(views).toEqual(listViews(sampledSteps));
  });

  test('patches each public view to the next, through JSON', () => {
    const wrongSteps = allSteps.slice(-2 * RANDOM_STEP_COUNT).filter(({ previous, match }) => {
      const [view, nextView] = [createPublicView(previous), createPublicView(match)];
      const patch = cloneAsJson(createViewPatch(view, nextView));
      return (
        patch !== null && !dequal(applyViewPatch(cloneAsJson(view), patch), cloneAsJson(nextView))
      );
    });

    expect(wrongSteps.map((step) => step.move)).toEqual([]);
  });

  test('names no card in public state or events before everyone has seen it', () => {
    const leakedCards = [];
    let publicCards = new Set();
    for (const { match, events } of [createMatch(config), ...easySteps]) {
      for (const event of redactEvents(events, null)) {
        if (event.kind === 'deal') publicCards = new Set();
        if (event.kind === 'transfer') event.cards.forEach((card) => publicCards.add(card));
        else leakedCards.push(...listCardCodes(event).filter((card) => !publicCards.has(card)));
      }
      leakedCards.push(
        ...listCardCodes(match.round.state).filter((card) => !publicCards.has(card)),
      );
    }

    expect(leakedCards).toEqual([]);
  });

  test('shows the same view when hidden cards are permuted', () => {
    const permutedViews = sampledSteps.map(({ previous, seatIndex }) =>
      createSeatView(permuteHiddenCards(previous.round, seatIndex, createRandom(4)), seatIndex),
    );

    expect(permutedViews).toEqual(listViews(sampledSteps));
  });

  test('has the same visible effect when hidden cards are permuted and none is revealed', () => {
    const pairs = sampledSteps.flatMap(({ previous, seatIndex, move }) => {
      const knownCards = [HIDDEN_CARD, ...listCards(redactZones(previous.round, seatIndex))];
      const round = permuteHiddenCards(previous.round, seatIndex, createRandom(5));
      const effects = [previous, { ...previous, round }].map((match) => {
        const outcome = playMove(match, seatIndex, move);
        const events = redactEvents(outcome.events, seatIndex);
        return { events, view: createMatchView(outcome.match, seatIndex) };
      });
      const isRevealing = effects.some(
        ({ events, view }) =>
          view.phase !== 'playing' ||
          events.some((event) => event.cards?.some((card) => !knownCards.includes(card))),
      );
      return isRevealing ? [] : [effects];
    });

    expect(pairs.map(([, permuted]) => permuted)).toEqual(pairs.map(([actual]) => actual));
  });

  test.each(['easy', 'hard'])(
    'makes the same legal %s move when hidden cards are permuted',
    (level) => {
      const request = { level, botSeed: 6, playoutBudgetScale: 0.05 };
      const steps = sampledSteps.filter((_step, index) => index % 4 === 0);

      const results = steps.map(({ previous, seatIndex }) => {
        const permuted = permuteHiddenCards(previous.round, seatIndex, createRandom(7));
        const [move, permutedMove] = [previous.round, permuted].map((round) =>
          finishSearch(chooseBotMove(game, createSeatView(round, seatIndex), request)),
        );
        const isSame = JSON.stringify(move) === JSON.stringify(permutedMove);
        return { isSame, isAccepted: playMove(previous, seatIndex, move).isAccepted };
      });

      expect(results).toEqual(repeatItem({ isSame: true, isAccepted: true }, steps.length));
    },
  );
}

describe.each(GAMES.map((game) => [game.id, game]))('%s', (_gameId, game) => {
  test('has valid rules for every option value', () => {
    const errors = Object.entries(game.optionValues).flatMap(([optionId, values]) =>
      values.flatMap((value) =>
        game.validateRules(resolveRules(game, { [optionId]: value }).rules),
      ),
    );

    expect(errors).toEqual([]);
  });

  test('offers the default value of every option', () => {
    expect(resolveRules(game, game.defaultRules.options)).toEqual({
      isValid: true,
      rules: game.defaultRules,
    });
  });

  describe.each(listSetups(game))('$title', (setup) => describeInvariants(game, setup));
});
