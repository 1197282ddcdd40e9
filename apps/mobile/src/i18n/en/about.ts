export const about = {
  title: 'About',
  link: 'About and credits',
  tagline: 'One table, everyone on their own phone.',
  version: 'Version {{version}}',
  creditsTitle: 'Credits',
  openFailed: 'That page could not be opened.',
  contact: 'Help and contact',
  credits: {
    original: { label: 'Music, sounds, card backs and mats', source: 'Made for Card Table' },
    translations: {
      label: 'Translations',
      source: 'Made by an AI model, not reviewed by native speakers',
    },
    wordLists: { label: 'Word filter', source: 'LDNOOBW lists, adapted · CC BY 4.0' },
    courts: { label: 'Kings, queens and jacks', source: 'Adrian Kennard, recoloured · CC0' },
    illustrations: {
      label: 'Trumps, knights and illustrations',
      source: 'game-icons.net artists, recoloured · CC BY 3.0',
    },
    emojis: { label: 'Avatars and emojis', source: 'Fluent Emoji by Microsoft · MIT' },
    icons: { label: 'Interface icons', source: 'Lucide · ISC' },
    displayFont: { label: 'Fraunces typeface', source: 'Undercase Type · SIL Open Font License' },
    textFont: { label: 'Figtree typeface', source: 'Erik Kennedy · SIL Open Font License' },
    condensedFont: {
      label: 'Oswald typeface',
      source: 'The Oswald Project Authors · SIL Open Font License',
    },
    geometricFont: { label: 'Righteous typeface', source: 'Astigmatic · SIL Open Font License' },
  },
} as const;
