import type { GameText } from '../../gameText';

export const cheat: GameText = {
  name: 'Cheat',
  tagline: 'Play your cards face down, say what they are, and hope that nobody checks.',
  rules: [
    {
      title: 'Goal',
      body: 'Be the first to get rid of all your cards, honestly or not.',
    },
    {
      title: 'The deal',
      body: 'All the cards are dealt, from two decks with six players or more. Suits don’t matter.',
    },
    {
      title: 'Claiming',
      body: 'On your turn, put one to four cards face down on the pile and claim their rank. The first player claims aces, the next twos, and so on up to kings and round again. You can’t pass, and the cards need not be what you say.',
    },
    {
      title: 'Calling “Cheat!”',
      body: 'Everyone else has five seconds to challenge, and the first call counts. The claimed cards are turned over. If even one is false, the liar picks up the whole pile. If all are true, the challenger does. Play then goes on with the next player and the next rank.',
    },
    {
      title: 'Going out',
      body: 'Your last cards can be challenged like any others. You win the round if nobody calls, or if they turn out to be true.',
    },
  ],
  customRules: {
    play: {
      claim:
        'On your turn, put one to four cards face down on the pile and claim their rank. The claims start with the lowest rank, climb to the highest and go round again. The cards need not be what you say.',
      'adjacentRank=true': 'You may also claim the rank below the last one.',
      'sameRank=true': 'You may also repeat the last rank.',
      challenge:
        'Everyone else has five seconds to call “Cheat!”. If even one card is false, the liar picks up the whole pile. If all are true, the challenger does.',
    },
    scoring: {
      out: 'The first player to get rid of every card, and survive any challenge, scores 1.',
    },
  },
  appHandles: [
    'Which rank comes next',
    'The five-second window, and who called first',
    'Turning over challenged cards, and only those',
  ],
  leftToYou: ['Lying with a straight face', 'Remembering who picked up what'],
  tips: [
    'Work out which ranks will fall on your next turns. Keep those, and bluff with the rest.',
    'Bluff while the pile is small, when being caught costs almost nothing.',
    'Add a claim to the cards you hold. If that makes more than the deck has, it is a lie.',
    'Always challenge a player’s last cards, and plan for your own to be true.',
  ],
  matchLengths: { 1: 'One round', 2: 'Two wins', 3: 'Three wins' },
  options: {
    adjacentRank: {
      label: 'One up or one down',
      description: 'You may also claim the rank just below the last one.',
    },
    sameRank: {
      label: 'Same rank',
      description: 'You may also claim the same rank as the last player.',
    },
  },
  presets: {},
  messages: {
    nextRank: 'Next: {{ranks}}',
    lastRank: 'Last: {{ranks}}',
    playOrBluff: 'Play {{ranks}}, or bluff',
    mustBluff: 'No {{ranks}}: you have to bluff',
    rankChoice: '{{ranks}}',
    claimRank: 'Claim {{ranks}}',
    claimSet_one: 'Claim one {{rank}}',
    claimSet_other: 'Claim {{term}} {{ranks}}',
    claimBubble_one: 'One {{rank}}',
    claimBubble_other: '{{term}} {{ranks}}',
    claimed_one: '{{player}} claimed one {{rank}}',
    claimed_other: '{{player}} claimed {{term}} {{ranks}}',
    isClaimTrue: 'Do you believe {{player}}?',
    heldCount_zero: 'You hold no {{ranks}}',
    heldCount_one: 'You hold one {{rank}}',
    heldCount_other: 'You hold {{term}} {{ranks}}',
    winsUnlessChallenged: 'Those were their last cards!',
    believe: 'Let it go',
    challenge: 'Cheat!',
    lied: '{{player}} lied about the {{ranks}}!',
    toldTruth: '{{player}} told the truth',
    pickedUp_one: '{{player}} picked up {{count}} card',
    pickedUp_other: '{{player}} picked up {{count}} cards',
    wrongClaimSize: 'Choose 1 to {{value}} cards to play',
    wrongClaimedRank: 'That rank is out of turn: {{ranks}} come next',
    winItem: 'First out of cards',
    wentOut: '{{player}} got rid of every card',
  },
};
