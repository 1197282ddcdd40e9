export const about = {
  title: 'Acerca de',
  link: 'Información y créditos',
  tagline: 'Una mesa, y cada cual con su teléfono.',
  version: 'Versión {{version}}',
  creditsTitle: 'Créditos',
  openFailed: 'No se pudo abrir la página.',
  contact: 'Ayuda y contacto',
  credits: {
    original: { label: 'Música, sonidos, dorsos y tapetes', source: 'Creados para Card Table' },
    translations: {
      label: 'Traducciones',
      source: 'Hechas por un modelo de IA, sin revisión de hablantes nativos',
    },
    wordLists: { label: 'Filtro de palabras', source: 'Listas LDNOOBW, adaptadas · CC BY 4.0' },
    courts: { label: 'Reyes, reinas y jotas', source: 'Adrian Kennard, con otros colores · CC0' },
    illustrations: {
      label: 'Triunfos, caballos e ilustraciones',
      source: 'Artistas de game-icons.net, con otros colores · CC BY 3.0',
    },
    emojis: { label: 'Avatares y emojis', source: 'Fluent Emoji, de Microsoft · MIT' },
    icons: { label: 'Iconos de la interfaz', source: 'Lucide · ISC' },
    displayFont: { label: 'Tipografía Fraunces', source: 'Undercase Type · SIL Open Font License' },
    textFont: { label: 'Tipografía Figtree', source: 'Erik Kennedy · SIL Open Font License' },
    condensedFont: {
      label: 'Tipografía Oswald',
      source: 'The Oswald Project Authors · SIL Open Font License',
    },
    geometricFont: { label: 'Tipografía Righteous', source: 'Astigmatic · SIL Open Font License' },
  },
};
