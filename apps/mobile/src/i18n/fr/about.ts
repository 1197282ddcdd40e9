export const about = {
  title: 'À propos',
  link: 'À propos et crédits',
  tagline: 'Une seule table, chacun sur son téléphone.',
  version: 'Version {{version}}',
  creditsTitle: 'Crédits',
  openFailed: 'Impossible d’ouvrir cette page.',
  contact: 'Aide et contact',
  credits: {
    original: { label: 'Musique, sons, dos de cartes et tapis', source: 'Créés pour Card Table' },
    translations: {
      label: 'Traductions',
      source: 'Réalisées par un modèle d’IA, sans relecture par des locuteurs natifs',
    },
    wordLists: { label: 'Filtre de mots', source: 'Listes LDNOOBW, adaptées · CC BY 4.0' },
    courts: { label: 'Rois, dames et valets', source: 'Adrian Kennard, couleurs modifiées · CC0' },
    illustrations: {
      label: 'Atouts, cavaliers et illustrations',
      source: 'Artistes de game-icons.net, couleurs modifiées · CC BY 3.0',
    },
    emojis: { label: 'Avatars et émojis', source: 'Fluent Emoji de Microsoft · MIT' },
    icons: { label: 'Icônes de l’interface', source: 'Lucide · ISC' },
    displayFont: { label: 'Police Fraunces', source: 'Undercase Type · SIL Open Font License' },
    textFont: { label: 'Police Figtree', source: 'Erik Kennedy · SIL Open Font License' },
    condensedFont: {
      label: 'Police Oswald',
      source: 'The Oswald Project Authors · SIL Open Font License',
    },
    geometricFont: { label: 'Police Righteous', source: 'Astigmatic · SIL Open Font License' },
  },
};
