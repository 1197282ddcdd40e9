// The sentences of a custom game's rules page about its cards and its deal.
import {
  SUITS,
  getDealSize,
  getDeck,
  getFace,
  getFixedTrump,
  getItem,
  getLastItem,
  getRank,
  getSuit,
  groupBy,
  isJoker,
  listSpareCards,
  sortBy,
  type Card,
  type Game,
  type Rules,
} from '@card-table/engine';
import type { TFunction } from 'i18next';

import { getCardName, getSuitName, isSuitedRank } from '../../ui';
import { formatNumber } from '../table/text/formatMessage';
import { getGroupName, getRankLabel } from './cardLabels';

const LIST_SEPARATOR = ', ';

/** Hermes lacks `Intl.ListFormat`. */
function formatList(t: TFunction, items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  const first = items.slice(0, -1).join(LIST_SEPARATOR);
  return t('customRules.page.list', { first, last: getLastItem(items) });
}

function listAllCards(rules: Rules): Card[] {
  return [...new Set(rules.seatCounts.flatMap((seatCount) => getDeck(rules, seatCount)))];
}

function formatCards(t: TFunction, game: Game, cards: readonly string[]): string {
  const names = cards.map((card) => getCardName(t, card, game.catalog.deckStyle));
  return formatList(t, names);
}

function describeRanks(t: TFunction, game: Game, rules: Rules): string {
  const isOrdered = game.customization.settings.rankOrder.isAvailable;
  const ranks = rules.rankOrder.filter((rank) => isSuitedRank(rank) || rank === 'JK');
  const names = (isOrdered ? ranks.reverse() : ranks).map((rank) =>
    getRankLabel(t, rank, game.catalog.deckStyle),
  );
  return t(`customRules.page.${isOrdered ? 'rankOrder' : 'ranks'}`, {
    ranks: names.join(LIST_SEPARATOR),
  });
}

/** Returns the key of `cardValues` that gives `card` its value. */
function findValueKey(rules: Rules, card: Card): string | undefined {
  return [getFace(card), getRank(card), getSuit(card)].find((key) => key in rules.cardValues);
}

function listValueSentences(t: TFunction, game: Game, rules: Rules): string[] {
  const declaration = game.customization.settings.cardValues;
  if (!declaration.isAvailable || rules.winCondition.roundGoal === 'mostTricks') return [];
  // The text of Tarot gives the values of its trumps.
  const cards = listAllCards(rules).filter((card) => isSuitedRank(getRank(card)) || isJoker(card));
  const cardKeys = cards.map((card) => findValueKey(rules, card));
  const entries = Object.entries(rules.cardValues).filter(([key]) => cardKeys.includes(key));
  const entriesByValue = groupBy(entries, ([, value = 0]) => value);
  const valueSentences = sortBy([...entriesByValue], ([value]) => -value).map(([value, group]) => {
    const names = group.map(([key]) => getGroupName(t, key, game.catalog.deckStyle));
    return t('customRules.page.cardsOfValue', {
      value: formatNumber(value),
      cards: formatList(t, names),
    });
  });
  const hasOverlap = cards.some((card) => {
    const keys = new Set([getFace(card), getRank(card), getSuit(card)]);
    return entries.filter(([key]) => keys.has(key)).length > 1;
  });
  return [
    ...valueSentences,
    ...(cardKeys.includes(undefined) ? [t('customRules.page.otherValues')] : []),
    ...(hasOverlap ? [t('customRules.page.valuePrecedence')] : []),
    ...(declaration.unit === 'thirds' ? [t('customRules.thirdsHint')] : []),
  ];
}

function listTrumpSentences(t: TFunction, game: Game, rules: Rules): string[] {
  if (!game.customization.settings.trump.isAvailable || rules.trump === 'variable') return [];
  const trump = getFixedTrump(rules);
  if (trump === null) return [t('customRules.page.noTrump')];
  return [
    t('customRules.page.fixedTrump', { suit: getSuitName(t, trump, game.catalog.deckStyle) }),
  ];
}

export function listCardSentences(t: TFunction, game: Game, rules: Rules): string[] {
  const { deck } = rules;
  const { jokerCount: jokers } = game.customization.settings;
  const suits = SUITS.filter((suit) => deck.suits.includes(suit)).map((suit) =>
    getSuitName(t, suit, game.catalog.deckStyle),
  );
  const removedFaces = [...new Set(deck.removedCards.map(getFace))];
  const hasTies = deck.copyCount > 1 && game.catalog.tags.includes('tricks');
  return [
    t('customRules.page.suits', { count: suits.length, suits: formatList(t, suits) }),
    describeRanks(t, game, rules),
    ...(removedFaces.length > 0
      ? [t('customRules.page.removed', { cards: formatCards(t, game, removedFaces) })]
      : []),
    ...listTrumpSentences(t, game, rules),
    ...(jokers.isAvailable && deck.jokerCount > 0
      ? [t(`customRules.jokerRoles.${jokers.role}`)]
      : []),
    ...(hasTies ? [t('customRules.page.identicalCards')] : []),
    ...listValueSentences(t, game, rules),
  ];
}

function describeDeck(t: TFunction, game: Game, rules: Rules, seatCount: number): string {
  const { copyCount, jokerCount } = { ...rules.deck, ...rules.seatCountOverrides[seatCount]?.deck };
  const cards = getDeck(rules, seatCount);
  let deck: string = t('customRules.page.deck', { count: copyCount, deckSize: cards.length });
  if (jokerCount > 0) deck = t('customRules.page.deckWithJokers', { deck, count: jokerCount });
  const missingCards = listSpareCards(rules, seatCount);
  if (missingCards.length === 0) return deck;
  return t('customRules.page.deckWithout', { deck, cards: formatCards(t, game, missingCards) });
}

/** Gives one sentence to each group of seat counts that deal alike. */
export function listDealSentences(t: TFunction, game: Game, rules: Rules): string[] {
  const deals = sortBy(rules.seatCounts, (seatCount) => seatCount).map((seatCount) => ({
    seatCount,
    dealSize: getDealSize(rules, seatCount),
    deck: describeDeck(t, game, rules, seatCount),
  }));
  const groups = groupBy(deals, ({ dealSize, deck }) => `${dealSize} ${deck}`);
  const sentences = [...groups.values()].map((group) => {
    const { dealSize, deck } = getItem(group, 0);
    const countTexts = group.map(({ seatCount }) => formatNumber(seatCount));
    const seatCounts = formatList(t, countTexts);
    return dealSize === 'all'
      ? t('customRules.page.wholeDeck', { seatCounts, deck })
      : t('customRules.page.hands', { seatCounts, deck, count: dealSize });
  });
  const hasDirection = game.customization.settings.direction.isAvailable;
  return hasDirection ? [...sentences, t(`customRules.page.${rules.direction}`)] : sentences;
}
