export const about = {
  title: 'Über die App',
  link: 'Info und Credits',
  tagline: 'Ein Tisch, alle am eigenen Handy.',
  version: 'Version {{version}}',
  creditsTitle: 'Credits',
  openFailed: 'Die Seite ließ sich nicht öffnen.',
  contact: 'Hilfe und Kontakt',
  credits: {
    original: {
      label: 'Musik, Töne, Kartenrücken und Matten',
      source: 'Eigens für Card Table gemacht',
    },
    translations: {
      label: 'Übersetzungen',
      source: 'Von einem KI-Modell erstellt, nicht muttersprachlich geprüft',
    },
    wordLists: { label: 'Wortfilter', source: 'LDNOOBW-Listen, angepasst · CC BY 4.0' },
    courts: { label: 'Könige, Damen und Buben', source: 'Adrian Kennard, neu eingefärbt · CC0' },
    illustrations: {
      label: 'Trümpfe, Reiter und Illustrationen',
      source: 'Künstler von game-icons.net, neu eingefärbt · CC BY 3.0',
    },
    emojis: { label: 'Avatare und Emojis', source: 'Fluent Emoji von Microsoft · MIT' },
    icons: { label: 'Symbole', source: 'Lucide · ISC' },
    displayFont: { label: 'Schrift Fraunces', source: 'Undercase Type · SIL Open Font License' },
    textFont: { label: 'Schrift Figtree', source: 'Erik Kennedy · SIL Open Font License' },
    condensedFont: {
      label: 'Schrift Oswald',
      source: 'The Oswald Project Authors · SIL Open Font License',
    },
    geometricFont: { label: 'Schrift Righteous', source: 'Astigmatic · SIL Open Font License' },
  },
};
