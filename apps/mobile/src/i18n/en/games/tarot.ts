import type { GameText } from '../../gameText';

export const tarot: GameText = {
  name: 'Tarot',
  tagline: 'Bid for the right to take on the whole table, with 78 cards and the Petit to protect.',
  rules: [
    {
      title: 'Goal',
      body: 'In each deal one player, the taker, tries to win enough card points against all the others. The highest score after the last deal wins.',
    },
    {
      title: 'The cards',
      body: 'Each suit runs king, queen, knight, jack, then 10 down to 1. There are also 21 trumps and the Excuse. The 21, the 1 of trumps (the Petit) and the Excuse are the oudlers. Oudlers and kings are worth 4½ points, queens 3½, knights 2½, jacks 1½ and every other card ½: 91 in all.',
    },
    {
      title: 'The deal',
      body: 'Four players get 18 cards each and three players 24, leaving six face down as the chien. Five players get 15, with a chien of three. Play runs counter-clockwise. If the Petit is your only trump and you have no Excuse, the deal is cancelled.',
    },
    {
      title: 'Bidding',
      body: 'Everyone speaks once, to pass or to beat the last bid. With a Petite (× 1) or a Garde (× 2) you pick up the chien. With a Garde sans (× 4) it counts for you unseen. With a Garde contre (× 6) it counts for the defence. If everyone passes, the cards are dealt again.',
    },
    {
      title: 'The écart',
      body: 'After showing the chien and picking it up, set as many cards aside. They count for you at the end. Kings and oudlers may never go. Trumps go only when you have nothing else, and are shown.',
    },
    {
      title: 'Five players',
      body: 'Before the chien is turned up, the taker calls a king, or a queen when holding all four kings. Whoever holds it is the partner, and keeps that secret until the card is played. If the card is in the chien or the taker’s hand, the taker plays alone. The first lead may not be in the called suit, unless it is the called card.',
    },
    {
      title: 'Tricks',
      body: 'Follow suit if you can; if not, you must trump. Whenever you play a trump, you must beat the highest one in the trick if you can, even your partner’s. The highest trump wins, or else the highest card of the suit led.',
    },
    {
      title: 'The Excuse',
      body: 'Play it at any time instead of following. It does not win the trick, but you keep it in exchange for half a point. If it is led, the next card sets the suit. On the last trick it goes to the other side, except in a slam, where leading it last wins the trick.',
    },
    {
      title: 'Scoring',
      body: 'The taker needs 56 points with no oudler, 51 with one, 41 with two and 36 with all three. The deal is worth 25 plus the points over or short, times the contract. Each defender pays that to the taker, or receives it if the contract fails. With a partner, the taker has two shares and the partner one. A half point goes to the side that wins.',
    },
    {
      title: 'Bonuses',
      body: 'Petit au bout: winning a last trick that holds the Petit is worth 10, times the contract. Poignée: just before your first card, show 10, 13 or 15 trumps (13, 15 or 18 with three players; 8, 10 or 13 with five) to add 20, 30 or 40 for whichever side wins. Slam: taking every trick is worth 200, or 400 if the taker announced it. Announcing gives the taker the lead, and costs 200 if it fails.',
    },
  ],
  customRules: {
    play: {
      cards:
        'The deck also holds 21 trumps and the Excuse. The 21, the Petit (the 1) and the Excuse are the oudlers. The cards left after the deal are the chien.',
      bidding:
        'Everyone speaks once, to pass or to beat the last bid. With a Petite (× 1) or a Garde (× 2) you pick up the chien and set as many cards aside, but no king or oudler. With a Garde sans (× 4) it counts for you unseen, and with a Garde contre (× 6) for the defence.',
      partner: 'With five players the taker calls a king, and its holder is their secret partner.',
      tricks:
        'Follow suit if you can; if not, you must trump. A trump must beat the highest one in the trick if it can. Play the Excuse at any time: it does not win, but you keep it, except on the last trick.',
    },
    scoring: {
      values:
        'An oudler is worth 4½ points and any other trump ½. The taker needs {{noOudler}} points with no oudler, {{oneOudler}} with one, {{twoOudlers}} with two and {{threeOudlers}} with all three.',
      contract:
        'The deal is worth 25 plus the points over or short, times the contract. Each defender pays that to the taker, or receives it if the contract fails.',
      bonuses:
        'Winning a last trick that holds the Petit is worth 10, times the contract. A poignée of trumps adds 20, 30 or 40, and a slam 200, or 400 if announced.',
    },
  },
  appHandles: [
    'Dealing, the chien and a legal écart',
    'Following, trumping and the Excuse',
    'Counting points, bonuses and shares',
  ],
  leftToYou: [
    'Counting the trumps that are still out',
    'Bringing the Petit home, or hunting it down',
    'Working out who holds the called king',
  ],
  tips: [
    'Oudlers lower your target. With two, you need 15 points fewer than with none.',
    'Use the écart to empty a suit, and to bank queens and knights that have no king beside them.',
    'As the taker, lead your longest suit to make the defenders spend their trumps.',
    'In defence, when the taker has already played and lost the trick, load it with your court cards.',
    'Play the Excuse before the last trick, or the other side gets it.',
  ],
  matchLengths: { 2: '2 deals', 5: '5 deals', 10: '10 deals', 20: '20 deals' },
  options: {
    misere: {
      label: 'Misère',
      description:
        'Declare a hand with no trump or Excuse, or with no court card or oudler, for 10 points from everyone.',
    },
  },
  presets: {},
  messages: {
    petite: 'Petite',
    garde: 'Garde',
    gardeSans: 'Garde sans',
    gardeContre: 'Garde contre',
    bidding: 'Bidding',
    chien: 'Chien',
    taker: 'Taker',
    partner: 'Partner',
    bidQuestion: 'Will you take?',
    outbidQuestion: 'Beat the {{term}}?',
    petiteHint: 'Pick up the chien, × {{count}}',
    gardeHint: 'Pick up the chien, × {{count}}',
    gardeSansHint: 'Keep the chien unseen, × {{count}}',
    gardeContreHint: 'Give the chien away, × {{count}}',
    mustOutbid: 'You must bid more than a {{term}}',
    petitSec: 'Petit sec for {{player}}. New deal',

    callQuestion: 'Which {{rank}} do you call?',
    callHint: 'Its holder is your secret partner',
    callAloneHint: 'You hold it, so you play alone',
    callCard: 'Call the {{card}}',
    rankName: '{{rank}}',
    calledCard: '{{suitIcon}} {{rank}}',
    isCalling: '{{player}} is calling a partner',
    mustCallKing: 'Call a king, unless you hold them all',
    playsAlone: 'The called card: {{player}} plays alone',
    playsAlone_self: 'The called card: you play alone',
    partnerCall: 'Partner!',
    aloneCall: 'Alone!',

    takesChien: '{{player}} picks up the chien',
    takesChien_self: 'You pick up the chien',
    chienForTaker: 'The chien counts for the taker',
    chienForDefence: 'The chien counts for the defence',
    isDiscarding: '{{player}} is making the écart',
    chooseEcart: 'Choose {{count}} cards for the écart',
    setAside: 'Set aside · {{value}} of {{total}}',
    cannotDiscardKing: 'Kings can’t go in the écart',
    cannotDiscardOudler: 'Oudlers can’t go in the écart',
    cannotDiscardTrump: 'Trumps go only when no other card can',
    discardsTrumps: '{{player}} had to set trumps aside',
    ecartRevealed: 'The écart',
    chienRevealed: 'The chien',

    slamQuestion: 'Ready to play?',
    slamHint: 'A slam promises every trick',
    noSlam: 'No slam',
    announceSlam: 'Announce a slam',
    startPlay: 'Play',
    slam: 'Slam',
    slamCall: 'Slam!',

    declareOrPlay: 'Declare now, or play a card',
    showPoignee: 'Poignée of {{count}}',
    showsPoignee: '{{player}} shows a {{term}}',
    showsPoignee_self: 'You show a {{term}}',
    simplePoignee: 'poignée',
    doublePoignee: 'double poignée',
    triplePoignee: 'triple poignée',
    poigneeNeedsTrumps: 'A poignée shows only trumps',
    excuseHidesTrump: 'Show the Excuse only if you hide no trump',
    declareMisere: 'Misère',
    trumpMisere: 'no trumps',
    courtMisere: 'no courts',
    doubleMisere: 'Two misères',

    cannotLeadCalledSuit: 'Only the called {{rank}} may open in {{suit}}',
    lastChanceForExcuse: 'Last chance to save the Excuse',
    keepsExcuse: '{{player}} keeps the Excuse',
    keepsExcuse_self: 'You keep the Excuse',

    contractMade_zero: '{{player}} made the {{term}}: {{value}} points, no oudler',
    contractMade_one: '{{player}} made the {{term}}: {{value}} points, one oudler',
    contractMade_other: '{{player}} made the {{term}}: {{value}} points, {{count}} oudlers',
    contractLost_zero: '{{player}} lost the {{term}}: {{value}} points, no oudler',
    contractLost_one: '{{player}} lost the {{term}}: {{value}} points, one oudler',
    contractLost_other: '{{player}} lost the {{term}}: {{value}} points, {{count}} oudlers',
    contractItem: '{{term}}: {{value}} × {{count}}',
    overItem: 'Over {{total}}: {{value}} × {{count}}',
    shortItem: 'Short of {{total}}: {{value}} × {{count}}',
    petitAuBoutItem: 'Petit au bout: {{value}} × {{count}}',
    announcedSlamItem: 'Announced slam',
    slamItem: 'Slam',
    failedSlamItem: 'Failed slam',
    defenceSlamItem: 'Slam by the defence',
    misereItem: 'Misère, {{term}}',
  },
};
