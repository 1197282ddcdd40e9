import type { GameText } from '../../gameText';

export const president: GameText = {
  name: 'President',
  tagline:
    'Empty your hand first to rule the table. Finish last and you hand over your best cards.',
  rules: [
    {
      title: 'Goal',
      body: 'Get rid of your cards before the others. Each round you score a point for every player who finishes after you, and the highest total wins.',
    },
    {
      title: 'The deal',
      body: 'All the cards are dealt, from two decks with eight players or more. Threes are low, then up through the ace, and twos are highest. Suits don’t matter.',
    },
    {
      title: 'Playing',
      body: 'Lead one card or a set of the same rank. Each player in turn plays the same number of cards of a higher rank, or passes. You may pass even when you could play, and come back in if the turn reaches you again.',
    },
    {
      title: 'Taking the trick',
      body: 'When everyone else passes, or a two is played, the pile is cleared and the last player leads again. If they have gone out, the next player still in leads.',
    },
    {
      title: 'Titles',
      body: 'The first player out is President and the last is Scum. With four or more, the second is Vice-President and the next to last is Vice-Scum. Everyone else is a Citizen.',
    },
    {
      title: 'The exchange',
      body: 'After the next deal, the Scum gives their two best cards to the President, who gives back any two. The Vice-Scum and Vice-President do the same with one card. The President then leads.',
    },
  ],
  customRules: {
    play: {
      play: 'Lead one card or a set of the same rank. Each player in turn plays as many cards of a higher rank, or passes.',
      'equalRankSkips=true': 'You may also play the same rank, which skips the next player.',
      'revolution=true': 'A set of four or more turns the rank order upside down.',
      clear:
        'When everyone else passes, or the top rank is played, the pile is cleared and the last player leads again.',
      'noFinishingOnTwo=true': 'Going out on the top rank puts you last.',
      exchange:
        'The first player out is President and the last is Scum. After the next deal, the Scum gives the President their two best cards and gets any two back. With four or more, the second and the next to last swap one card.',
    },
    scoring: {
      out: 'You score a point for every player who finishes after you.',
    },
  },
  appHandles: [
    'Dealing, turns and clearing the pile',
    'Which of your sets can be played',
    'Titles, the exchange and the score',
  ],
  leftToYou: ['Counting the twos and aces still out', 'Choosing when to pass and when to pounce'],
  tips: [
    'Lead your lowest cards while you can. A lone 3 can only ever be played as a lead.',
    'Keep a two until late. It wins you the lead just when you need it for your last low card.',
    'Don’t split a low pair to answer a single card: you turn one problem into two.',
    'When an opponent is down to one card, lead pairs. They can’t follow.',
  ],
  matchLengths: { 2: '2 rounds', 5: '5 rounds', 10: '10 rounds' },
  options: {
    revolution: {
      label: 'Revolution',
      description:
        'Playing four of a kind turns the ranks upside down, until the next one or the end of the round.',
    },
    equalRankSkips: {
      label: 'Equal rank skips',
      description: 'You may match the rank on the pile, and the next player misses their turn.',
    },
    fourOfAKindClears: {
      label: 'Four of a kind clears',
      description: 'Whoever plays the fourth card of a rank in a row takes the trick at once.',
    },
    noFinishingOnTwo: {
      label: 'No finishing on a two',
      description: 'Go out on a two, or on a three in a revolution, and you finish last.',
    },
  },
  presets: {},
  messages: {
    president: 'President',
    vicePresident: 'Vice-Pres.',
    citizen: 'Citizen',
    viceScum: 'Vice-Scum',
    scum: 'Scum',
    ownScore_one: 'You {{count}} pt',
    ownScore_other: 'You {{count}} pts',
    finishedAt: 'Out #{{value}}',
    reversed: 'Revolution',
    tributePhase: 'The card exchange',
    returnPhase: 'The President gives back',
    tributeDue: 'Time to pay up',
    giveBestCards_one: '{{player}} gets your best card',
    giveBestCards_other: '{{player}} gets your {{count}} best cards',
    give: 'Give',
    chooseReturnCards_one: 'Choose a card for {{player}}',
    chooseReturnCards_other: 'Choose {{count}} cards for {{player}}',
    giveBack_one: 'Give it back',
    giveBack_other: 'Give {{count}} cards back',
    leads: '{{player}} leads',
    leads_self: 'You lead',
    leadSet: 'Lead any card or set',
    playedSet_one: '{{player}} played one {{rank}}',
    playedSet_other: '{{player}} played {{term}} {{ranks}}',
    beatSet_one: 'Beat the {{rank}}, or pass',
    beatSet_other: 'Beat {{term}} {{ranks}}, or pass',
    undercutSet_one: 'Go under the {{rank}}, or pass',
    undercutSet_other: 'Go under {{term}} {{ranks}}, or pass',
    cannotBeatSet_one: 'You can’t beat the {{rank}}',
    cannotBeatSet_other: 'You can’t beat {{term}} {{ranks}}',
    playCards: 'Play',
    playSet_one: 'Play the {{rank}}',
    playSet_other: 'Play {{term}} {{ranks}}',
    skipped: 'Skipped',
    goesOut: 'I’m out!',
    revolutionCall: 'Revolution!',
    demoted: '{{player}} went out on {{article.indefinite}}{{rank}}: Scum!',
    mustLead: 'You lead, so you can’t pass',
    chooseCardsFirst: 'Choose the cards to play first',
    mustPlayHigher: 'That doesn’t beat {{ranks}}',
    mustPlayLower: 'In a revolution you must go under {{ranks}}',
    setTooSmall_one: 'You need one {{rank}}',
    setTooSmall_other: 'You would need {{term}} {{ranks}}',
    mustGiveBestCards_one: 'You must give your best card',
    mustGiveBestCards_other: 'You must give your {{count}} best cards',
    titleItem: '{{value}}. {{term}}',
    isPresident: '{{player}} is President',
    isPresident_self: 'You are President!',
  },
};
