// How the bots of Belote and Coinche rate a hand.
import { getFace, getRank, memoizeByCard, type Card } from '../cards/card';
import { countWhere, getItem, sumBy } from '../collections/arrays';
import { formsBelote } from '../mechanics/belotePlay';
import { getBeloteRanking, getTrumpOrder, type BeloteTrump } from '../mechanics/beloteRanking';
import type { RoundData } from '../round/round';
import { memoizeByRules } from '../rules/memoizeByRules';
import { getDeck, type Rules } from '../rules/rules';

interface CardRating {
  rating: number;
  /** The card that the hand must also hold for `rating` to count. */
  requiredFace: string | null;
}

// A rating estimates the card points that a card is worth to its side, captures included. Each
// list starts from the top card of the suit.
const TRUMP_RATINGS = [31, 20, 12];
const LOW_TRUMP_RATING = 9;
const BELOTE_CARD_RATING = 5;
const PLAIN_SUIT_RATINGS = [11, 6];
/** In no-trump and all-trump, where nothing can ruff the top cards. */
const UNRUFFED_SUIT_RATINGS = [19, 12];
/** The result of `getMeanCardRating` for the standard deck. */
const STANDARD_CARD_RATING = 141 / 32;

const getRatingLookup = memoizeByRules((rules, trump: BeloteTrump) => {
  const ranking = getBeloteRanking(rules, trump);
  return memoizeByCard((card): CardRating => {
    const suit = ranking.getSuit(card);
    const order = ranking.hasTrumpOrder(suit) ? getTrumpOrder(rules) : rules.rankOrder;
    const ranks = order.filter((rank) => rules.deck.ranks.includes(rank)).reverse();
    // A joker is above every rank.
    const depth = Math.max(0, ranks.indexOf(getRank(card)));
    if (suit === ranking.trump) {
      return { rating: TRUMP_RATINGS[depth] ?? LOW_TRUMP_RATING, requiredFace: null };
    }
    const ratings = ranking.trump === null ? UNRUFFED_SUIT_RATINGS : PLAIN_SUIT_RATINGS;
    return {
      rating: ratings[depth] ?? 0,
      requiredFace: depth === 1 ? getItem(ranks, 0) + suit : null,
    };
  });
});

/** Three trumps to the jack and a side ace, the classic minimum for a bid, rate 60. */
export function rateBeloteHand(rules: Rules, hand: readonly Card[], trump: BeloteTrump): number {
  const ranking = getBeloteRanking(rules, trump);
  const getRating = getRatingLookup(rules, trump);
  const cardRatings = sumBy(hand, (card) => {
    const { rating, requiredFace } = getRating(card);
    const counts = requiredFace === null || hand.some((other) => getFace(other) === requiredFace);
    return counts ? rating : 0;
  });
  const beloteCardCount = countWhere(hand, (card) => formsBelote(card, hand, ranking));
  return cardRatings + beloteCardCount * BELOTE_CARD_RATING;
}

const getMeanCardRating = memoizeByRules((rules, seatCount: number) => {
  const trump = rules.trump === 'variable' ? getItem(rules.deck.suits, 0) : rules.trump;
  const deck = getDeck(rules, seatCount);
  const ratings = deck.map(getRatingLookup(rules, trump === 'none' ? 'noTrump' : trump));
  const total = sumBy(ratings, ({ rating, requiredFace }) => (requiredFace === null ? rating : 0));
  return Math.max(1, total) / deck.length;
});

/** Returns the factor that puts a custom game's ratings on the standard game's scale. */
export function getRatingScale(
  round: RoundData,
  handSize: number,
  standardHandSize: number,
): number {
  const meanRating = getMeanCardRating(round.rules, round.seatCount) * handSize;
  return (STANDARD_CARD_RATING * standardHandSize) / meanRating;
}
