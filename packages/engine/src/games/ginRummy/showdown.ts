// From the knock to the moment when both hands lie on the table.
import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { listExtensions, planLayOffs, transferMeld, type LayOff } from '../../mechanics/layOffs';
import { findBestArrangement } from '../../mechanics/meldArrangement';
import type { Meld } from '../../mechanics/melds';
import { advanceTurn } from '../../mechanics/meldTurn';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { FACE_UP, transferCards } from '../../round/transferCards';
import { DISCARD_ZONE, getCards, getHandZone, getPlayedZone, getSeatHand } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { sortByRank } from '../../table/describeHand';
import { findBestDefence } from './deadwood';
import { describeOutcome } from './scoring';
import { getMeldZone, listLayOffTargets, type GinRound, type Knock } from './state';

/** Lays out `melds`, and the rest of the hand as deadwood in the seat's played zone. */
function showHand(round: GinRound, seatIndex: number, melds: readonly Meld[]): void {
  melds.forEach((meld, meldIndex) => {
    transferMeld(round, seatIndex, getMeldZone(seatIndex, meldIndex), meld);
  });
  const deadwood = sortByRank(getSeatHand(round, seatIndex), round.rules);
  transferCards(round, getHandZone(seatIndex), getPlayedZone(seatIndex), deadwood, FACE_UP);
}

function layOffCard(round: GinRound, knock: Knock, layOff: LayOff): void {
  const zoneId = getMeldZone(knock.seatIndex, layOff.meldIndex);
  const extensions = listExtensions(round.rules.rankOrder, getCards(round, zoneId), [layOff.card]);
  transferMeld(round, round.state.currentSeatIndex, zoneId, getItem(extensions, 0));
}

function finishDefence(round: GinRound, knock: Knock): void {
  const { rules, state } = round;
  const seatIndex = state.currentSeatIndex;
  const { melds, deadwood } = findBestDefence(round, getSeatHand(round, seatIndex));
  const layOffs = planLayOffs(rules.rankOrder, listLayOffTargets(round), deadwood);
  for (const layOff of layOffs) layOffCard(round, knock, layOff);
  if (layOffs.length > 0) {
    emitHold(round, {
      highlightedCards: layOffs.map(({ card }) => card),
      caption: { code: 'laidOff', seatIndex, count: layOffs.length },
    });
  }
  showHand(round, seatIndex, melds);
  state.phase = 'finished';
  state.lastAction = describeOutcome(round, knock);
  emitHold(round, { durationMs: LONG_HOLD_DURATION_MS, caption: state.lastAction });
}

function getKnockKind(discards: readonly Card[], deadwood: readonly Card[]): Knock['kind'] {
  if (deadwood.length > 0) return 'knock';
  return discards.length > 0 ? 'gin' : 'bigGin';
}

export function applyKnock(round: GinRound, seatIndex: number, move: Move): void {
  const { rules, state } = round;
  // The knocker's discard goes face down.
  transferCards(round, getHandZone(seatIndex), DISCARD_ZONE, move.cards);
  const { melds, deadwood } = findBestArrangement(rules, getSeatHand(round, seatIndex));
  const knock: Knock = { seatIndex, kind: getKnockKind(move.cards, deadwood) };
  state.knock = knock;
  emitCall(round, seatIndex, { code: `${knock.kind}Call` });
  showHand(round, seatIndex, melds);
  advanceTurn(round);
  if (knock.kind === 'knock') {
    const caption: Message = { code: 'knocked', seatIndex, value: sumCardValues(rules, deadwood) };
    emitHold(round, { caption });
    state.phase = 'layOff';
    state.lastAction = caption;
  } else {
    emitHold(round, { caption: describeOutcome(round, knock) });
    finishDefence(round, knock);
  }
}

export function applyDefence(round: GinRound, knock: Knock, move: Move): void {
  const { state } = round;
  if (move.action !== 'declare' || move.meldIndex === undefined) {
    finishDefence(round, knock);
    return;
  }
  layOffCard(round, knock, { meldIndex: move.meldIndex, card: getItem(move.cards, 0) });
  state.lastAction = { code: 'laidOff', seatIndex: state.currentSeatIndex, count: 1 };
}
