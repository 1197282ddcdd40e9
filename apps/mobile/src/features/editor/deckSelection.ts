// The deck as the set of faces that the author has picked, and its encoding as settings.
import {
  excludeItems,
  getRank,
  getRuleSettings,
  getSettingDeclarations,
  getSuit,
  listDeckFaces,
  RANKS,
  setOverride,
  SUITS,
  type CustomRules,
  type Rank,
  type Suit,
} from '@card-table/engine';

function listFaces(ranks: Rank[], suits: readonly Suit[]): string[] {
  return listDeckFaces({ ranks, suits: [...suits], removedCards: [] });
}

/** A rank or a suit without a card leaves the deck, unless the base game fixes that setting. */
function setDeckFaces(custom: CustomRules, faces: string[]): CustomRules {
  const declarations = getSettingDeclarations(custom);
  const settings = getRuleSettings(custom);
  const usedRanks = RANKS.filter((rank) => faces.some((face) => getRank(face) === rank));
  const usedSuits = SUITS.filter((suit) => faces.some((face) => getSuit(face) === suit));
  const ranks = declarations.ranks.isAvailable ? usedRanks : settings.ranks;
  const suits = declarations.suits.isAvailable ? usedSuits : settings.suits;
  const removedCards = excludeItems(listFaces(ranks, suits), faces);

  const withRanks = setOverride(custom, 'ranks', ranks);
  return setOverride(setOverride(withRanks, 'suits', suits), 'removedCards', removedCards);
}

/** Takes `toggledFaces` out if the deck has any of them, and otherwise adds them. */
function toggleFaces(custom: CustomRules, toggledFaces: string[]): CustomRules {
  const faces = listDeckFaces(getRuleSettings(custom));
  const otherFaces = excludeItems(faces, toggledFaces);
  const isRemoval = otherFaces.length < faces.length;
  return setDeckFaces(custom, isRemoval ? otherFaces : [...faces, ...toggledFaces]);
}

export function toggleRank(custom: CustomRules, rank: Rank): CustomRules {
  const { suits } = getRuleSettings(custom);
  return toggleFaces(custom, listFaces([rank], suits.length > 0 ? suits : SUITS));
}

export function toggleSuit(custom: CustomRules, suit: Suit): CustomRules {
  const { ranks } = getRuleSettings(custom);
  // After the last suit has left, no rank is left either, so the base game's ranks come back.
  const baseRanks = getRuleSettings({ ...custom, overrides: {} }).ranks;
  return toggleFaces(custom, listFaces(ranks.length > 0 ? ranks : baseRanks, [suit]));
}

/** Toggles the card's whole rank where the base game cannot do without single cards. */
export function toggleCard(custom: CustomRules, face: string): CustomRules {
  const canRemoveCard = getSettingDeclarations(custom).removedCards.isAvailable;
  return canRemoveCard ? toggleFaces(custom, [face]) : toggleRank(custom, getRank(face));
}

/** Sorts `ranks` from the highest down, as the base game orders them. */
export function sortRanksForDisplay(custom: CustomRules, ranks: readonly Rank[]): Rank[] {
  const overrides = { ranks: [...ranks], jokerCount: 0 };
  return [...getRuleSettings({ ...custom, overrides }).rankOrder].reverse();
}
