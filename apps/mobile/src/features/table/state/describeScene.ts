// Combines the game's description with what is in flight: an animation or the viewer's own move.
import {
  EMPTY_SELECTION,
  excludeItems,
  getCards,
  getHandZone,
  getPlayedZone,
  getSeatHand,
  sortBy,
  sortHand,
  type Card,
  type Game,
  type HandDescription,
  type TableArea,
  type TableDescription,
  type Zones,
} from '@card-table/engine';

import { isPiledByRank } from '../layout/layoutHand';
import type { Scene } from './animationQueue';
import type { TableState } from './tableState';

export interface SceneDescription {
  description: TableDescription;
  zones: Zones;
  /** Cards that have left the hand for a position that is not known yet. */
  pendingCards: Card[];
  isInteractive: boolean;
}

function getAreaId(area: TableArea): string {
  return 'zoneId' in area ? area.zoneId : area.kind;
}

function removeMoves(area: TableArea): TableArea {
  return 'zoneId' in area
    ? { ...area, move: undefined, ...(area.kind !== 'stack' && { cardMoves: [] }) }
    : area;
}

/** Keeps the look of the table and takes away its controls. `cards` is the hand, in any order. */
function disableControls(description: TableDescription, cards: readonly Card[]): TableDescription {
  const described = description.hand.cards.filter(({ card }) => cards.includes(card));
  const otherCards = excludeItems(
    cards,
    described.map(({ card }) => card),
  );
  const handCards = [...described, ...otherCards.map((card) => ({ card }))];
  return {
    ...description,
    question: undefined,
    instruction: undefined,
    pickers: [],
    buttons: [],
    areas: description.areas.map(removeMoves),
    hand: {
      ...description.hand,
      cards: handCards.map((handCard) => ({ ...handCard, move: null, rejection: null })),
      maxSelectionCount: 0,
    },
  };
}

/** Describes a frame between two views by the earlier one, so that it gives no outcome away. */
function describeTransition(
  game: Game,
  scene: Scene,
  previous: TableDescription,
): TableDescription {
  const { round } = scene.view;
  const next = game.describeTable(round, EMPTY_SELECTION);
  const cards = getSeatHand(scene.frame, round.seatIndex);
  const previousIds = previous.areas.map(getAreaId);
  const newSpreads = next.areas.filter(
    (area) => area.kind !== 'stack' && !previousIds.includes(getAreaId(area)),
  );
  const hasNewCards = cards.some((card) => !previous.hand.cards.some((item) => item.card === card));
  return {
    ...previous,
    areas: [...previous.areas, ...newSpreads],
    hand: hasNewCards ? next.hand : previous.hand,
    caption: scene.frame.hold?.caption ?? undefined,
  };
}

/** New cards go to the right of those that the player has ordered. */
function applyHandOrder(hand: HandDescription, order: readonly Card[]): HandDescription {
  if (!hand.isReorderable || order.length === 0) return hand;
  const cards = sortBy(hand.cards, ({ card }) =>
    order.includes(card) ? order.indexOf(card) : order.length,
  );
  return { ...hand, cards: cards.map((handCard) => ({ ...handCard, groupIndex: undefined })) };
}

/** Takes the cards of the viewer's move out of the hand before the move is confirmed. */
function applyPendingMove(state: TableState, description: TableDescription): SceneDescription {
  const { scene, pendingMove } = state;
  const { seatIndex } = scene.view.round;
  const hand = getSeatHand(scene.frame, seatIndex);
  const isPlay = pendingMove?.move.action === 'play';
  const movesCards = isPlay || pendingMove?.move.action === 'pass';
  const cards = movesCards ? hand.filter((card) => pendingMove.move.cards.includes(card)) : [];
  const remainingCards = excludeItems(hand, cards);
  const zones = { ...scene.frame.zones, [getHandZone(seatIndex)]: remainingCards };

  const goesToTrick = isPlay && description.areas.some((area) => area.kind === 'trick');
  const playedZone = getPlayedZone(seatIndex);
  if (goesToTrick) zones[playedZone] = [...getCards({ zones }, playedZone), ...cards];
  const { question, instruction, pickers, buttons } = description;
  return {
    // The controls stay until the answer comes, so that the table does not shift twice.
    description: {
      ...disableControls(description, remainingCards),
      question,
      instruction,
      pickers,
      buttons,
    },
    zones,
    pendingCards: goesToTrick ? [] : cards,
    isInteractive: false,
  };
}

/** Nobody is asked to move while a frame is on its way to a view, or the cards are being dealt. */
export function isPromptShown({ scene, isSettled }: TableState): boolean {
  return scene.previousView === null && (isSettled || !scene.frame.isDeal);
}

export function describeScene(game: Game, state: TableState): SceneDescription {
  const { scene, selection, handOrder, handSort } = state;
  const { previousView, view, frame } = scene;
  const described = previousView
    ? describeTransition(game, scene, game.describeTable(previousView.round, EMPTY_SELECTION))
    : game.describeTable(view.round, selection);
  const isInteractive = isPromptShown(state) && view.phase === 'playing';
  const current = isInteractive
    ? described
    : disableControls(described, getSeatHand(frame, view.round.seatIndex));
  const sortedHand = isPiledByRank(current.hand)
    ? current.hand
    : sortHand(game, view.round.rules, current.hand, handSort);
  const description = { ...current, hand: applyHandOrder(sortedHand, handOrder) };
  if (state.pendingMove) return applyPendingMove(state, description);
  return {
    description,
    zones: frame.zones,
    pendingCards: [],
    isInteractive,
  };
}
