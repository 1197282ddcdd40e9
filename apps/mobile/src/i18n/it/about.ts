export const about = {
  title: 'Informazioni',
  link: 'Informazioni e crediti',
  tagline: 'Un solo tavolo, ognuno sul suo telefono.',
  version: 'Versione {{version}}',
  creditsTitle: 'Crediti',
  openFailed: 'Impossibile aprire la pagina.',
  contact: 'Aiuto e contatti',
  credits: {
    original: { label: 'Musica, suoni, dorsi e tappeti', source: 'Creati per Card Table' },
    translations: {
      label: 'Traduzioni',
      source: 'Realizzate da un modello di IA, senza revisione di madrelingua',
    },
    wordLists: { label: 'Filtro delle parole', source: 'Elenchi LDNOOBW, adattati · CC BY 4.0' },
    courts: { label: 'Re, donne e fanti', source: 'Adrian Kennard, colori modificati · CC0' },
    illustrations: {
      label: 'Trionfi, cavalli e illustrazioni',
      source: 'Artisti di game-icons.net, colori modificati · CC BY 3.0',
    },
    emojis: { label: 'Avatar ed emoji', source: 'Fluent Emoji di Microsoft · MIT' },
    icons: { label: 'Icone dell’interfaccia', source: 'Lucide · ISC' },
    displayFont: { label: 'Carattere Fraunces', source: 'Undercase Type · SIL Open Font License' },
    textFont: { label: 'Carattere Figtree', source: 'Erik Kennedy · SIL Open Font License' },
    condensedFont: {
      label: 'Carattere Oswald',
      source: 'The Oswald Project Authors · SIL Open Font License',
    },
    geometricFont: { label: 'Carattere Righteous', source: 'Astigmatic · SIL Open Font License' },
  },
};
