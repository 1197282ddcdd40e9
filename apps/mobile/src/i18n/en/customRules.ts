import type { CustomRulesErrorCode, UnavailableReason } from '@card-table/engine';

const errors = {
  unknownBaseGame: 'This game is based on one that this version of the app does not have.',
  invalidOption: 'One of these house rules does not exist in the base game.',
  invalidValue: 'This game does not offer that choice.',
  settingUnavailable: 'This setting does not apply to the base game.',
  outOfRange: 'Choose a number from {{min}} to {{max}}.',
  tooFewRanks: 'Keep at least {{count}} ranks.',
  tooFewSuits: 'Keep at least {{count}} suits.',
  tooFewSuits_one: 'Keep at least one suit.',
  deckTooLarge: 'This deck has {{deckSize}} cards; the most is {{max}}.',
  deckTooSmall:
    '{{seatCount}} players × {{count}} cards needs {{requiredCardCount}}; this deck has {{deckSize}}',
  deckTooSmall_one:
    '{{seatCount}} players × 1 card needs {{requiredCardCount}}; this deck has {{deckSize}}',
  deckTooSmallWithTableCards:
    '{{seatCount}} players × {{count}} cards, plus {{extraCardCount}} for the table, needs {{requiredCardCount}}; this deck has {{deckSize}}',
  deckTooSmallWithTableCards_one:
    '{{seatCount}} players × 1 card, plus {{extraCardCount}} for the table, needs {{requiredCardCount}}; this deck has {{deckSize}}',
  handTooLarge: '{{seatCount}} players would hold {{handSize}} cards each; the most is {{max}}.',
  trumpNotInDeck: 'The trump suit is not in this deck.',
  noCardPoints: 'No card in this deck is worth points, so nobody could score.',
  minAboveMax: 'The minimum of {{min}} players is above the maximum of {{max}}.',
  noWinCondition: 'Choose at least one way to win.',
  targetUnreachable:
    'With {{seatCount}} players, reaching {{targetScore}} would take too many rounds. Choose {{max}} or less.',
  stalls:
    'Bots could not finish a match with {{seatCount}} players. Try a shorter match or a fuller deck.',
} as const satisfies Record<CustomRulesErrorCode, string> & Record<string, string>;

const reasons = {
  noTricks: 'This game is not played in tricks.',
  noCardPoints: 'Cards are not worth points in this game.',
  noRankOrder: 'No card outranks another in this game.',
  noJokerRole: 'A joker would have no part to play in this game.',
  twoPlayersOnly: 'This game is a duel between two players.',
  noTurns: 'Everyone plays at once, so there are no turns.',
  handsEmptyTogether: 'Everyone plays their last card in the same trick.',
  handsNeverEmpty: 'Players keep their cards until the round ends.',
  alreadyTheGoal: 'This is already how a round is won.',
  playedForLives: 'This game is played for lives, not points.',
  fixedHandSize: 'This game is built on the size of its hand.',
  scoringReplaced: 'The way to win that you chose does not count card points.',
} as const satisfies Record<UnavailableReason, string>;

/** Why a custom game's rules are invalid, and why a setting does not apply to its base game. */
export const customRules = { errors, reasons } as const;
