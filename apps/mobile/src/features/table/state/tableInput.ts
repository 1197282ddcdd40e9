// What the player's taps and drags do.
import {
  EMPTY_SELECTION,
  canSeatAct,
  excludeItems,
  validateMatchMove,
  type Card,
  type ChoiceValue,
  type Move,
  type MoveRejection,
} from '@card-table/engine';

import type { Feedback } from '../../../ui';
import type { PlayableSession } from '../tableSession';
import { describeScene } from './describeScene';
import type { TableStore } from './tableState';

/** Where a dragged card was released. */
export interface Drop {
  /** The area under the card, with the index of the card of that area. */
  target: { zoneId: string; index: number | null } | null;
  /** Whether the card left the hand for the table. */
  isOnTable: boolean;
  /** The card of the hand that is nearest. */
  nearestCard: Card | null;
}

export interface TableInput {
  validateMove: (move: Move) => MoveRejection | null;
  submitMove: (move: Move) => void;
  tapCard: (card: Card) => void;
  dropCard: (card: Card, drop: Drop) => void;
  selectChoice: (pickerId: string, value: ChoiceValue) => void;
}

export function createTableInput(
  session: PlayableSession,
  store: TableStore,
  { playSound, triggerHaptic }: Feedback,
): TableInput {
  const { game } = session;
  let noticeCount = 0;

  function showRejection(rejection: MoveRejection, card: Card | null = null): void {
    noticeCount += 1;
    store.update({ notice: { rejection, card, id: noticeCount } });
    playSound('rejection');
    triggerHaptic('rejection');
  }

  function validateMove(move: Move): MoveRejection | null {
    const { view } = store.state.current.scene;
    return validateMatchMove(game, view, view.round, move);
  }

  async function sendMove(move: Move): Promise<void> {
    const { seq, promptId } = store.state.current.scene.view;
    store.update({ pendingMove: { move, seq, isAccepted: false }, notice: null });
    const rejection = await session.submitMove(move, promptId);
    if (rejection) {
      store.update({ pendingMove: null });
      showRejection(rejection);
      return;
    }
    const isShown = store.state.current.scene.view.seq > seq;
    const pendingMove = isShown ? null : { move, seq, isAccepted: true };
    store.update({ pendingMove, selection: EMPTY_SELECTION });
  }

  function submitMove(move: Move): void {
    const { pendingMove, scene } = store.state.current;
    if (pendingMove || scene.previousView) return;
    const rejection = validateMove(move);
    if (rejection) {
      showRejection(rejection, move.cards.length === 1 ? move.cards[0] : null);
      return;
    }
    triggerHaptic('cardPlay');
    void sendMove(move);
  }

  function selectCards(cards: Card[]): void {
    store.update({ selection: { ...store.state.current.selection, cards }, notice: null });
    playSound('cardSelect');
    triggerHaptic('selection');
  }

  /** Says why `card` cannot be picked up, if it cannot. */
  function validatePickUp(card: Card): MoveRejection | null {
    const state = store.state.current;
    const { hand, instruction } = describeScene(game, state).description;
    const { prompt, round } = state.scene.view;
    if (hand.maxSelectionCount > 0) {
      return hand.cards.find((handCard) => handCard.card === card)?.rejection ?? null;
    }
    if (!canSeatAct(prompt, round.seatIndex)) return { code: 'notYourTurn' };
    return instruction ?? { code: 'moveUnavailable' };
  }

  function tapCard(card: Card): void {
    const { selection } = store.state.current;
    const { description, isInteractive } = describeScene(game, store.state.current);
    if (!isInteractive) return;
    const { cards, maxSelectionCount } = description.hand;

    if (selection.cards.includes(card)) {
      const move = cards.find((handCard) => handCard.card === card)?.move;
      if (move && maxSelectionCount === 1) submitMove(move);
      else selectCards(excludeItems(selection.cards, [card]));
      return;
    }
    const rejection = validatePickUp(card);
    if (rejection) showRejection(rejection, card);
    else selectCards([...selection.cards, card].slice(-maxSelectionCount));
  }

  /** Returns the move of the drop's target, else the selection's own, with `cards` selected. */
  function findDropMove(card: Card, cards: Card[], { target }: Drop): Move | null {
    const state = store.state.current;
    const selection = { ...state.selection, cards };
    const { areas, hand, buttons } = describeScene(game, { ...state, selection }).description;
    const area = areas.find((item) => 'zoneId' in item && item.zoneId === target?.zoneId);
    const cardMoves = area && 'cardMoves' in area ? area.cardMoves : [];
    const primaryMoves = (buttons ?? [])
      .filter((button) => button.isPrimary)
      .map(({ move }) => move);
    const candidates = [
      cardMoves?.[target?.index ?? -1],
      area && 'move' in area ? area.move : null,
      cards.length === 1 ? hand.cards.find((handCard) => handCard.card === card)?.move : null,
      primaryMoves.find((move) => validateMove(move) === null),
    ];
    return candidates.find((move) => move?.cards.includes(card)) ?? null;
  }

  function reorderCard(card: Card, nearestCard: Card | null): void {
    const { hand } = describeScene(game, store.state.current).description;
    if (!hand.isReorderable || nearestCard === null) return;
    const cards = hand.cards.map((handCard) => handCard.card);
    const handOrder = excludeItems(cards, [card]);
    handOrder.splice(cards.indexOf(nearestCard), 0, card);
    store.update({ handOrder });
  }

  function dropCard(card: Card, drop: Drop): void {
    const { selection } = store.state.current;
    const { description, isInteractive } = describeScene(game, store.state.current);
    if (!drop.isOnTable) reorderCard(card, drop.nearestCard);
    if (!drop.isOnTable || !isInteractive) return;

    const isSelected = selection.cards.includes(card);
    const rejection = isSelected ? null : validatePickUp(card);
    if (rejection) {
      showRejection(rejection, card);
      return;
    }
    const move = findDropMove(card, isSelected ? selection.cards : [card], drop);
    if (move) submitMove(move);
    else if (!isSelected) {
      selectCards([...selection.cards, card].slice(-description.hand.maxSelectionCount));
    }
  }

  function selectChoice(pickerId: string, value: ChoiceValue): void {
    const { selection } = store.state.current;
    store.update({
      selection: { ...selection, choices: { ...selection.choices, [pickerId]: value } },
    });
    triggerHaptic('selection');
  }

  return { validateMove, submitMove, tapCard, dropCard, selectChoice };
}
