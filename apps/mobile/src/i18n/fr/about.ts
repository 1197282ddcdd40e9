export const about = {
  title: 'À propos',
  link: 'À propos et crédits',
  tagline: 'Une seule table, chacun sur son téléphone.',
  version: 'Version {{version}}',
  creditsTitle: 'Crédits',
  openFailed: 'Impossible d’ouvrir cette page.',
  credits: {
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
