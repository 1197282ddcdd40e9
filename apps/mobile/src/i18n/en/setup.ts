export const setup = {
  seatCount: 'Players',
  seatCountChoice: '{{count}} players',
  matchLength: 'Match length',
  timer: {
    title: 'Turn timer',
    seconds: '{{seconds, number}} s',
    timed: 'When time runs out, a move is made for you.',
    untimed: 'Everyone takes as long as they like.',
  },
  botLevel: {
    title: 'Bots',
    easy: 'Easy',
    hard: 'Hard',
    descriptions: {
      easy: 'Relaxed opponents, good for learning the game.',
      hard: 'They remember every card played and think ahead.',
    },
  },
  houseRules: 'House rules',
  presets: 'Presets',
  standardPreset: 'Standard',
  standardRules: 'Standard rules',
  ruleWithValue: '{{rule}}: {{value}}',
  openTable: 'Open table',
  startSolo: 'Deal the cards',
  replaceSolo: {
    title: 'Start a new match?',
    message: 'Your saved {{game}} match will be lost.',
    confirm: 'Start new match',
  },
} as const;
