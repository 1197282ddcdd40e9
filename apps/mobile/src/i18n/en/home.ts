export const home = {
  tabs: { home: 'Home', games: 'Games' },
  hero: {
    title: 'Deal your friends in',
    subtitle_one: '{{count}} game, one table',
    subtitle_other: '{{count}} games, one table',
    play: 'Play',
  },
  join: { title: 'Join', subtitle: 'Code or QR' },
  solo: { title: 'Solo', subtitle: 'Works offline', pickGame: 'Play against bots' },
  resume: {
    title: 'Continue {{game}}',
    lobby: 'Your table is waiting to start',
    playing: 'Your seat is waiting for you',
    finished: 'See the scores, or play a rematch',
    solo: 'Your solo match is saved',
  },
  shelf: { title: 'Pick a game', seeAll: 'See all' },
} as const;
