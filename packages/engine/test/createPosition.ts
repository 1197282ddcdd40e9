import { chooseBotMove, finishSearch, type BotLevel } from '../src/bots/bot';
import type { Card } from '../src/cards/card';
import { createRange, excludeItems, getItem } from '../src/collections/arrays';
import type { Game } from '../src/games/game';
import { KNOWN_BY_EVERYONE, KNOWN_BY_NOBODY, getSeatMask } from '../src/round/knowledge';
import { createPlayMove, type Move } from '../src/round/move';
import { listPendingSeats, type Round, type SeatView } from '../src/round/round';
import { listSeats } from '../src/round/seats';
import { createSeatView } from '../src/round/seatView';
import { STOCK_ZONE, getHandZone, type ZoneId } from '../src/round/zones';
import { getDeck, type GameOptions } from '../src/rules/rules';
import { createTestRound, parseCards, type TestRoundSetup } from './createTestRound';

interface PositionSetup extends TestRoundSetup<object, GameOptions, unknown> {
  /** The hand of the seat that is in turn after `plays`. */
  hand: string;
  /** The cards played so far, one to a move. Seat 0 plays the first. */
  plays?: string;
  /** Face up on the stock. */
  topCard?: Card;
  /** Face up under the stock. */
  bottomCard?: Card;
}

const BOT_SEED_COUNT = 3;

function getSeatInTurn(game: Game, round: Round): number {
  return getItem(listPendingSeats(game.getPrompt(round)), 0);
}

function addCards(round: Round, zoneId: ZoneId, cards: readonly Card[], knownBy: number): void {
  (round.zones[zoneId] ??= []).push(...cards);
  for (const card of cards) round.knownBy[card] = knownBy;
}

/**
 * Returns the view of the seat in turn. Every seat was dealt as many cards as that one, and the
 * cards that `setup` does not name are hidden in the other hands and in the stock.
 */
export function createPosition(game: Game, setup: PositionSetup): SeatView {
  const state = { currentSeatIndex: 0, ...setup.state };
  const round = createTestRound(game, { zones: {}, ...setup, state });
  const hand = parseCards(setup.hand);
  const plays = parseCards(setup.plays ?? '');
  const topCards = parseCards(setup.topCard ?? '');
  addCards(round, STOCK_ZONE, parseCards(setup.bottomCard ?? ''), KNOWN_BY_EVERYONE);
  const namedCards = [...hand, ...plays, ...topCards, ...Object.keys(round.knownBy)];
  const spareCards = excludeItems(getDeck(round.rules, round.seatCount), namedCards);
  const deal = (seatIndex: number, cards: readonly Card[]): void =>
    addCards(round, getHandZone(seatIndex), cards, getSeatMask(seatIndex));

  // One card in each hand keeps the round from finishing while `plays` is applied.
  for (const seatIndex of listSeats(round)) deal(seatIndex, spareCards.splice(0, 1));
  const playingSeats = plays.map((card) => {
    const seatIndex = getSeatInTurn(game, round);
    deal(seatIndex, [card]);
    game.applyMove(round, seatIndex, createPlayMove(card));
    return seatIndex;
  });

  const viewerIndex = getSeatInTurn(game, round);
  const countPlays = (seatIndex: number): number =>
    playingSeats.filter((index) => index === seatIndex).length;
  for (const seatIndex of listSeats(round)) {
    spareCards.push(...(round.zones[getHandZone(seatIndex)]?.splice(0) ?? []));
  }
  for (const seatIndex of listSeats(round)) {
    const cardCount = hand.length + countPlays(viewerIndex) - countPlays(seatIndex);
    deal(seatIndex, seatIndex === viewerIndex ? hand : spareCards.splice(0, cardCount));
  }
  addCards(round, STOCK_ZONE, spareCards, KNOWN_BY_NOBODY);
  addCards(round, STOCK_ZONE, topCards, KNOWN_BY_EVERYONE);
  return createSeatView(round, viewerIndex);
}

/** Lists the moves that a bot with the budget of real play chooses from several seeds. */
export function listBotMoves(game: Game, level: BotLevel, setup: PositionSetup): Move[] {
  const view = createPosition(game, setup);
  return createRange(BOT_SEED_COUNT).map((botSeed) =>
    finishSearch(chooseBotMove(game, view, { level, botSeed, playoutBudgetScale: 1 })),
  );
}

/** Lists the distinct cards of `listBotMoves`. */
export function listBotCards(game: Game, level: BotLevel, setup: PositionSetup): Card[] {
  return [...new Set(listBotMoves(game, level, setup).flatMap((move) => move.cards))];
}
