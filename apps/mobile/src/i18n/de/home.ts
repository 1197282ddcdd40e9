export const home = {
  tabs: { home: 'Start', games: 'Spiele' },
  hero: {
    title: 'Hol Freunde an den Tisch',
    subtitle_one: '{{count}} Spiel, ein Tisch',
    subtitle_other: '{{count}} Spiele, ein Tisch',
    play: 'Spielen',
  },
  join: { title: 'Beitreten', subtitle: 'Code oder QR' },
  solo: { title: 'Solo', subtitle: 'Auch offline', pickGame: 'Gegen Bots spielen' },
  resume: {
    title: 'Weiter mit {{game}}',
    lobby: 'Dein Tisch wartet auf den Start',
    playing: 'Dein Platz wartet auf dich',
    finished: 'Zum Ergebnis oder zur Revanche',
    solo: 'Deine Solo-Partie ist gespeichert',
  },
  shelf: { title: 'Wähle ein Spiel', seeAll: 'Alle' },
};
