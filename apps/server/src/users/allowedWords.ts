// The word filter's exceptions. The choice is model-made.

/** Entries of the lists that are a name or an ordinary word in one of the five languages. */
// prettier-ignore
export const ORDINARY_WORDS = new Set([
  // From the French list.
  'baiser', 'bander', 'bite', 'bitte', 'bourré', 'bourrée', 'caca', 'con', 'déconne', 'déconner',
  'folle', 'gerbe', 'gerber', 'gueule', 'jouir', 'meuf', 'negro', 'pédale', 'péter', 'pipi',
  'ramoner', 'tanche', 'trique',
  // From the Italian list.
  'ammucchiata', 'bagnarsi', 'balle', 'battere', 'belino', 'biga', 'brinca', 'cadavere', 'cesso',
  'cozza', 'fava', 'femminuccia', 'finocchio', 'goldone', 'ingoio', 'mannaggia', 'mona', 'monta',
  'montare', 'mussa', 'nave scuola', 'palle', 'palloso', 'patacca', 'pesce', 'pipì', 'pippa',
  'pisello', 'pompa', 'porca', 'porco', 'quaglia', 'regina', 'rizzarsi', 'sbattere', 'sbattersi',
  'sega', 'spagnola', 'tirare', 'topa', 'vacca', 'vangare', 'zinne',
  // From the Spanish list.
  'asesinato', 'asno', 'concha', 'drogas', 'heroína', 'idiota', 'infierno', 'maciza', 'maldito',
  'marica', 'martillo', 'pinche', 'pis', 'trio',
  // From the German list.
  'bimbo', 'bonze', 'fratze', 'kimme', 'lümmel', 'mufti', 'nackt', 'rosette', 'schiesser',
  // Listed words that are ordinary without their accents.
  'cono', 'mose', 'pede',
]);

/** Hidden from the English filter in exactly this spelling. "Ass" is the German word for ace. */
export const ORDINARY_SPELLING_PATTERN = /\b(Ass|Abo)\b/g;

/** Text, without accents, inside which a match of the English filter is a coincidence. */
// prettier-ignore
export const ORDINARY_FRAGMENTS = [
  'assa', 'asse', 'assi', 'asso', 'assu', 'assmann', 'assmus',
  'anale', 'anali', 'analo', 'analy', 'analfab', 'annal', 'fanal', 'ganal', 'kanal',
  'annus', 'arsen', 'cockpit', 'cumbr', 'cumin', 'cumming', 'cumpl', 'dicke', 'dickinson', 'fackel',
  'faggio', 'fagio', 'liebich', 'negron', 'rappe', 'rapet', 'semenz', 'sporn', 'teufelchen', 'wankel',
  'en retard', 'de retard', 'du retard', 'retarda', 'retardement', 'retarder',
  'palo negro', 'palos negros', 'as negro', 'rey negro', 'comodin negro', 'gato negro', 'y negro',
  'rojo o negro', 'es negros',
];
