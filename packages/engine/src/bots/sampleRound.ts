import { HIDDEN_CARD, type Card } from '../cards/card';
import { getItem } from '../collections/arrays';
import { shuffleItems, swapItems, type Random } from '../random/random';
import type { Round, SeatView } from '../round/round';
import { cloneZones, getCards, getHandHolder, type ZoneId } from '../round/zones';
import { getDeck, type GameOptions } from '../rules/rules';

/** Says whether the play so far allows a seat to hold a card. */
export type HoldConstraint = (seatIndex: number, card: Card) => boolean;

/** Says whether a card may lie in a zone that is not a hand. */
export type ZoneConstraint = (zoneId: ZoneId, card: Card) => boolean;

interface HiddenSlot {
  zoneId: ZoneId;
  index: number;
  holderIndex: number | null;
}

const MAX_ATTEMPT_COUNT = 8;
const PLAYOUT_SHUFFLE_KEY = '00';

function listHiddenSlots(view: SeatView): HiddenSlot[] {
  const slots: HiddenSlot[] = [];
  for (const zoneId in view.zones) {
    const holderIndex = getHandHolder(zoneId);
    getCards(view, zoneId).forEach((card, index) => {
      if (card === HIDDEN_CARD) slots.push({ zoneId, index, holderIndex });
    });
  }
  return slots;
}

/** Lists the cards of the deck whose position the viewer does not know. */
export function listUnknownCards(view: SeatView): Card[] {
  const knownCards = new Set(Object.values(view.zones).flat());
  return getDeck(view.rules, view.seatCount).filter((card) => !knownCards.has(card));
}

/** Swaps each card that its slot cannot hold with one that fits both ways. */
function repairAssignment(
  cards: Card[],
  slots: readonly HiddenSlot[],
  canHold: HoldConstraint,
  canContain: ZoneConstraint,
  random: Random,
): boolean {
  const canAssign = (cardIndex: number, slotIndex: number): boolean => {
    const { zoneId, holderIndex } = getItem(slots, slotIndex);
    const card = getItem(cards, cardIndex);
    return holderIndex === null ? canContain(zoneId, card) : canHold(holderIndex, card);
  };
  return slots.every((_slot, index) => {
    if (canAssign(index, index)) return true;
    const startIndex = random.nextIndex(slots.length);
    for (let offset = 0; offset < slots.length; offset += 1) {
      const otherIndex = (startIndex + offset) % slots.length;
      if (canAssign(otherIndex, index) && canAssign(index, otherIndex)) {
        swapItems(cards, index, otherIndex);
        return true;
      }
    }
    return false;
  });
}

/**
 * Returns a function that deals the unknown cards at random into the view's hidden slots. Where
 * no attempt satisfies `canHold`, the last attempt stands: a rare unlikely world costs little.
 * The round shares the view's state, so clone it before applying a move.
 */
export function createRoundSampler<State, Options extends GameOptions, PrivateState>(
  view: SeatView<State, Options, PrivateState>,
  random: Random,
  canHold: HoldConstraint = () => true,
  canContain: ZoneConstraint = () => true,
): () => Round<State, Options, PrivateState> {
  const { rules, seatCount, dealerIndex, roundIndex, scores, state, privateStates } = view;
  const slots = listHiddenSlots(view);
  const unknownCards = listUnknownCards(view);
  return () => {
    let cards = unknownCards;
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      cards = shuffleItems(unknownCards, random);
      if (repairAssignment(cards, slots, canHold, canContain, random)) break;
    }
    const zones = cloneZones(view.zones);
    slots.forEach((slot, slotIndex) => {
      const zone = zones[slot.zoneId];
      if (zone) zone[slot.index] = getItem(cards, slotIndex);
    });
    return {
      rules,
      seatCount,
      dealerIndex,
      roundIndex,
      scores,
      zones,
      state,
      privateStates,
      knownBy: {},
      shuffleSource: { shuffleKey: PLAYOUT_SHUFFLE_KEY, dealIndex: 0, shuffleCount: 0 },
      events: [],
      isPlayout: true,
    };
  };
}
