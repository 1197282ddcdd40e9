import type { CustomRulesErrorCode, JokerRole, UnavailableReason } from '@card-table/engine';

const errors = {
  unknownBaseGame: 'This game is based on one that this version of the app does not have.',
  unknownSetting: 'This game has a setting that needs a newer version of the app.',
  invalidOption: 'One of these house rules does not exist in the base game.',
  invalidValue: 'This game does not offer that choice.',
  settingUnavailable: 'This setting does not apply to the base game.',
  outOfRange: 'Choose a number from {{min, number}} to {{max, number}}.',
  tooFewRanks: 'Keep at least {{count}} ranks.',
  tooFewSuits: 'Keep at least {{count}} suits.',
  tooFewSuits_one: 'Keep at least one suit.',
  deckTooLarge: 'This deck has {{deckSize, number}} cards; the most is {{max, number}}.',
  deckTooSmall:
    '{{seatCount, number}} players × {{count}} cards needs {{requiredCardCount, number}}; this deck has {{deckSize, number}}',
  deckTooSmall_one:
    '{{seatCount, number}} players × 1 card needs {{requiredCardCount, number}}; this deck has {{deckSize, number}}',
  deckTooSmallWithTableCards:
    '{{seatCount, number}} players × {{count}} cards, plus {{extraCardCount, number}} for the table, needs {{requiredCardCount, number}}; this deck has {{deckSize, number}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount, number}} players × 1 card, plus {{extraCardCount, number}} for the table, needs {{requiredCardCount, number}}; this deck has {{deckSize, number}}',
  handTooLarge:
    '{{seatCount, number}} players would hold {{handSize, number}} cards each; the most is {{max, number}}.',
  kittyTooLarge:
    '{{seatCount, number}} players would leave {{kittySize, number}} cards in the chien; the most is {{max, number}}. Deal more cards, or change the players.',
  cribTooLarge:
    '{{seatCount, number}} players would put {{cribSize, number}} cards in the crib; the most is {{max, number}}.',
  kingsRequired:
    'With {{seatCount, number}} players the taker calls a king, so every suit needs its king.',
  noCompleteSet: 'No rank has {{count}} cards in this deck, so nobody could fill a hand.',
  openingUnreachable:
    'With {{seatCount, number}} players a hand is worth {{max, number}} at most, and opening takes {{openingMinimum, number}}.',
  targetRequired: 'The board needs a finish line: choose a target score.',
  trumpNotInDeck: 'The trump suit is not in this deck.',
  noCardPoints: 'These cards are worth too little for anyone to score.',
  minAboveMax: 'The minimum of {{min, number}} players is above the maximum of {{max, number}}.',
  noWinCondition: 'Choose at least one way to win.',
  targetUnreachable:
    'With {{seatCount, number}} players, reaching {{targetScore, number}} would take too many rounds. Choose {{max, number}} or less.',
  stalls:
    'Bots could not finish a match with {{seatCount, number}} players. Try a shorter match or a fuller deck.',
} as const satisfies Record<CustomRulesErrorCode, string> & Record<string, string>;

const reasons = {
  noTricks: 'This game is not played in tricks.',
  noCardPoints: 'Cards are not worth points in this game.',
  noRankOrder: 'No card outranks another in this game.',
  noJokerRole: 'A joker would have no part to play in this game.',
  twoPlayersOnly: 'This game is a duel between two players.',
  noTurns: 'Everyone plays at once, so there are no turns.',
  handsEmptyTogether: 'Everyone runs out of cards together.',
  handsNeverEmpty: 'Players keep their cards until the round ends.',
  alreadyTheGoal: 'This is already how a round is won.',
  playedForLives: 'This game is played for lives, not points.',
  fixedHandSize: 'This game is built on the size of its hand.',
  suitsDoNotMatter: 'Suits make no difference in this game.',
  ownTrumps: 'This deck has a suit of trumps of its own.',
  uniqueCards: 'There can be only one of each oudler, and one holder of the called king.',
  excuseIsJoker: 'The Excuse is already this game’s joker.',
  twoTeamsOfTwo: 'This game is built on two teams of two.',
  wonByContract: 'A round is won by making the contract that you bid.',
  wonByGoingOut: 'This game is about getting rid of cards, not collecting them.',
  emptyHandLoses: 'Running out of cards is how you lose this game.',
  scoringReplaced: 'The way to win that you chose does not count card points.',
  scoringUnused: 'Your way to win replaces this scoring.',
  noBidding: 'Nobody bids when the most tricks win.',
  noTrump: 'Your game has no trump suit.',
  cardsRemoved: 'This needs cards that you took out of the deck.',
  ranksOverridden: 'The cards that you picked for the deck decide this.',
} as const satisfies Record<UnavailableReason, string>;

const jokerRoles = {
  trump: 'Jokers are the highest trumps, even in a round with no trump suit.',
  ranked: 'Jokers are a rank of their own.',
  wild: 'Jokers are wild.',
  plain: 'Jokers are ordinary cards with a value of their own.',
} as const satisfies Record<JokerRole, string>;

const page = {
  titles: {
    winning: 'Winning',
    cards: 'The cards',
    deal: 'The deal',
    play: 'How to play',
    scoring: 'Scoring',
  },
  mostTricks: 'Each trick that you take scores 1, and nothing else counts.',
  firstToEmptyHand: 'The first player to get rid of every card wins the round and scores 1.',
  singleRound: 'One round decides the match. After a tie, play goes on.',
  lives_one: 'Everyone has one life.',
  lives_other: 'Everyone starts with {{count}} lives.',
  target: 'The match ends when a score reaches {{targetScore, number}} and one side is ahead.',
  rounds_one: 'The match is one round.',
  rounds_other: 'The match is {{count}} rounds.',
  maxRounds_one: 'It ends after one round at the latest.',
  maxRounds_other: 'It ends after {{count}} rounds at the latest.',
  highest: 'The highest score wins.',
  lowest: 'The lowest score wins.',
  suits_other: 'The suits are {{suits}}.',
  suits_one: 'The only suit is {{suits}}.',
  rankOrder: 'From high to low: {{ranks}}.',
  ranks: 'The ranks are {{ranks}}.',
  removed: 'Left out: {{cards}}.',
  cardsOfValue: 'Worth {{value}}: {{cards}}.',
  list: '{{first}} and {{last}}',
  valuePrecedence: 'A single card’s value comes before its rank’s, and a rank’s before its suit’s.',
  otherValues: 'Other cards are worth nothing.',
  fixedTrump: 'The trump suit is always {{suit}}.',
  noTrump: 'There is no trump suit.',
  identicalCards: 'Of two identical cards, the first one played wins.',
  hands_one: '{{seatCounts}} players: one card each, from {{deck}}.',
  hands_other: '{{seatCounts}} players: {{count}} cards each, from {{deck}}.',
  wholeDeck: '{{seatCounts}} players: everything is dealt, from {{deck}}.',
  deck_one: 'one deck of {{deckSize, number}} cards',
  deck_other: '{{count}} decks, {{deckSize, number}} cards in all',
  deckWithJokers_one: '{{deck}}, one of them a joker',
  deckWithJokers_other: '{{deck}}, {{count}} of them jokers',
  deckWithout: '{{deck}} (left out: {{cards}})',
  clockwise: 'Play runs clockwise.',
  counterClockwise: 'Play runs counter-clockwise.',
} as const;

const matchLengths = {
  target: 'To {{targetScore, number}}',
  rounds_one: 'One round',
  rounds_other: '{{count}} rounds',
  targetOrRounds_one: 'To {{targetScore, number}}, or one round',
  targetOrRounds_other: 'To {{targetScore, number}}, or {{count}} rounds',
  mostTricks: 'Most tricks',
  firstToEmptyHand: 'First out',
  cards_one: '{{count}} card',
  cards_other: '{{count}} cards',
} as const;

/** A custom game's errors and rules page, and why a setting does not apply to its base game. */
export const customRules = {
  errors,
  reasons,
  jokerRoles,
  thirdsHint: 'Values are in thirds: 3 is one point.',
  page,
  matchLengths,
} as const;
