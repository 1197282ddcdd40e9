export const home = {
  tabs: { home: 'Accueil', games: 'Jeux' },
  hero: {
    title: 'Une partie entre amis ?',
    subtitle_one: '{{count}} jeu, une table',
    subtitle_other: '{{count}} jeux, une table',
    play: 'Jouer',
  },
  join: { title: 'Rejoindre', subtitle: 'Code ou QR' },
  solo: { title: 'Solo', subtitle: 'Hors ligne', pickGame: 'Jouer contre des bots' },
  resume: {
    title: 'Reprendre · {{game}}',
    lobby: 'Votre table attend de commencer',
    playing: 'Votre place vous attend',
    finished: 'Voir les scores ou jouer la revanche',
    solo: 'Votre partie solo est enregistrée',
  },
  shelf: { title: 'Choisissez un jeu', seeAll: 'Tout voir' },
};
