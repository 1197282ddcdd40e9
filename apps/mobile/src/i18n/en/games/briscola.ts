import type { GameText } from '../../gameText';

export const briscola: GameText = {
  name: 'Briscola',
  tagline: 'Three cards in hand, no need to follow suit, and 120 points to fight over.',
  rules: [
    {
      title: 'Goal',
      body: 'Take the most card points. The deck holds 120, so 61 wins between two players or teams, and 60–60 is a draw. With three players the highest total wins. In a longer match each round you win scores 1, and a drawn round does not count.',
    },
    {
      title: 'The cards',
      body: 'From high to low: ace (11 points), 3 (10), king (4), knight (3), jack (2), then 7, 6, 5, 4 and 2, which score nothing. Three players leave out one 2; six leave out all four.',
    },
    {
      title: 'The deal',
      body: 'Everyone gets three cards. The next goes face up under the stock, and its suit is trump: the briscola. Play runs counter-clockwise, starting on the dealer’s right.',
    },
    {
      title: 'Tricks',
      body: 'Play any card you like: you never have to follow suit. The highest trump takes the trick, or else the highest card of the suit led.',
    },
    {
      title: 'Drawing',
      body: 'After each trick everyone draws a card, the winner first, and the winner leads again. The face-up trump is the last card drawn. Then you play out your hand.',
    },
    {
      title: 'Teams',
      body: 'Four or six players form two teams, sitting alternately, and pool their points. Once the stock is gone, partners see each other’s cards.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'One card goes face up under the stock, and its suit is trump.',
      upcard:
        'After each trick everyone draws a card, the winner first. The face-up card under the stock is the last one drawn.',
      tricks:
        'Play any card you like: you never have to follow suit. The highest trump takes the trick, or else the highest card of the suit led, and its player leads next.',
      teams:
        'Four or more players form two teams, sitting alternately. Once the stock is gone, partners see each other’s cards.',
    },
    scoring: {
      cards: 'The side whose tricks hold the most card points wins the round.',
      'matchLength=3': 'A round won scores 1, and a drawn round nothing.',
      'matchLength=5': 'A round won scores 1, and a drawn round nothing.',
    },
  },
  appHandles: [
    'Dealing, the trump and drawing in order',
    'A running count of the points',
    'Showing your partner’s last three cards',
  ],
  leftToYou: ['Remembering which aces and threes are gone', 'Choosing when to spend a trump'],
  tips: [
    'Lead cards worth nothing. An ace or 3 that you lead will usually be trumped.',
    'When you play last, win with an ace or 3 of the suit led: nobody can take it from you.',
    'Save your trumps for tricks with points in them. Losing an empty trick lets you play last in the next.',
    'If the face-up trump is a high one, lose the last trick before the stock runs out, and with two players it is yours.',
  ],
  matchLengths: { 1: 'One round', 3: 'Best of 3', 5: 'Best of 5' },
  options: {
    trumpSwap: {
      label: 'Trump swap',
      description:
        'Once your side has won a trick, swap the 7 of trumps for a higher face-up trump, or the 2 for a 7 or lower.',
    },
  },
  presets: { brisca: 'Brisca' },
  messages: {
    trump: '{{suitIcon}} {{suit}} trump',
    points: '{{value}} pts',
    pointsAndWins: '{{value}} pts · {{total}} won',
    partnerHand: 'I have',
    swapUpcard: 'Swap the {{card}} for',
    swapCall: 'Swap',
    swapped: '{{player}} took the {{card}}',
    swapNeedsTrick: 'Win a trick before you swap the trump',
    rankItem: '{{ranks}}',
    cardPointsItem: 'Card points',
    drawnRound: 'A draw at {{value}} points each',
    winsRound: '{{player}} wins with {{value}} points',
    winsRound_self: 'You win with {{value}} points',
    teamWinsRound: '{{player}}’s team wins with {{value}} points',
    teamWinsRound_self: 'Your team wins with {{value}} points',
  },
};
