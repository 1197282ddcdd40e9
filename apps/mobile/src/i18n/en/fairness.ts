export const fairness = {
  title: 'Verify shuffle',
  checking: 'Re-dealing the match on your phone',
  loadFailed: 'The seed could not be loaded',
  verdict: {
    passed: {
      title: 'The shuffle was fair',
      message: 'Your phone re-dealt the match from the revealed seed and got the same cards.',
    },
    failed: {
      title: 'The shuffle does not match',
      message: 'What was revealed differs from what your phone recorded during the match.',
    },
    unavailable: {
      title: 'Partly verified',
      message: 'No check failed, but your phone lacks what it needs to run all three.',
    },
  },
  limit:
    'These checks show that the deal followed the seed. Online, the server still sees every card.',
  status: { passed: 'Passed', failed: 'Failed', unavailable: 'Not verified' },
  checks: {
    title: 'Checks',
    hash: {
      title: 'Seed locked before the deal',
      passed: 'The seed matches the published hash.',
      failed: 'The seed does not match the published hash.',
      unavailable: 'This phone has no record of the published hash.',
    },
    nonce: {
      title: 'Your phone cut the deck',
      passed: 'Its random number went into the shuffle.',
      failed: 'The shuffle used a different number than your phone sent.',
      unavailable: 'You joined after the deal, or your phone’s random number arrived too late.',
    },
    deal: {
      title: 'Same cards, dealt again',
      passed: 'Every card you saw is where the seed puts it.',
      failed: 'Some cards you saw are not where the seed puts them.',
      unavailable: 'This phone has no record of the cards you saw.',
    },
  },
  deals: {
    title: 'Your cards',
    round: 'Round {{number, number}}',
    redeal: 'Round {{number, number}}, redeal',
    recorded: 'Recorded during the match',
    redealt: 'Re-dealt from the seed',
    matching_one: '{{count}} card matches',
    matching_other: 'All {{count}} cards match',
    different: 'Cards differ',
  },
  values: {
    title: 'Check it yourself',
    seed: 'Revealed seed',
    publishedHash: 'Hash published before the deal',
    computedHash: 'SHA-256 of the seed, computed here',
    nonce: 'Your phone’s random number',
    share: 'Share these values',
    nonces: 'Every seat’s random number',
  },
} as const;
