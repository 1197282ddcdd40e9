import type { GameText } from '../../gameText';

export const golf: GameText = {
  name: 'Golf',
  tagline: 'Sei carte, quasi tutte coperte. Cambiale, accoppiale e chiudi con meno punti di tutti.',
  rules: [
    { title: 'Scopo', body: 'Ogni mano è una buca, e dopo l’ultima vince chi ha meno punti.' },
    {
      title: 'La distribuzione',
      body: 'Ognuno riceve sei carte coperte, in due file da tre, e ne scopre due a scelta. Una carta inizia gli scarti. Da cinque a otto giocatori si usano due mazzi; in nove o dieci, tre.',
    },
    {
      title: 'Il tuo turno',
      body: 'Pesca dal mazzo o prendi l’ultimo scarto, poi metti la carta scoperta al posto di una delle tue sei. Non puoi sbirciare una carta coperta prima di sostituirla. La carta pescata dal mazzo si può anche scartare; quella presa dagli scarti va usata.',
    },
    {
      title: 'La fine della buca',
      body: 'La buca finisce appena un giocatore ha tutte e sei le carte scoperte. Gli altri girano quelle rimaste e le contano così come sono.',
    },
    {
      title: 'I punti',
      body: 'Il 2 vale −2, il re 0 e l’asso 1. Le carte dal 3 al 10 valgono il loro numero, fanti e donne 10. Due carte dello stesso valore nella stessa colonna valgono 0 in tutto, anche i 2.',
    },
    {
      title: 'Con quattro carte',
      body: 'Le tue carte restano coperte, in quadrato, e all’inizio guardi le due in basso. Il 2 vale 2. Quando ti vanno bene, bussa invece di pescare: gli altri hanno ancora un turno.',
    },
  ],
  customRules: {
    play: {
      'fourCards=false':
        'Le tue carte sono coperte, su due file. Scoprine due a scelta. La buca finisce appena un giocatore le ha tutte scoperte.',
      'fourCards=true':
        'Le tue carte restano coperte, su due file, e all’inizio ne guardi due. Se bussi invece di pescare, gli altri hanno ancora un turno.',
      turn: 'Pesca dal mazzo o prendi l’ultimo scarto, poi metti la carta al posto di una delle tue. La carta pescata dal mazzo si può anche scartare.',
    },
    scoring: {
      cards:
        'Segni i punti delle tue carte. Due dello stesso valore nella stessa colonna valgono 0 in tutto.',
    },
  },
  appHandles: [
    'Il numero giusto di mazzi per il tavolo',
    'Sommare le tue carte scoperte',
    'Coppie, buche e segnapunti',
  ],
  leftToYou: ['Se rischiare su una carta coperta', 'Quando chiudere la buca'],
  tips: [
    'Scopri carte di due colonne diverse: avrai due valori da accoppiare.',
    'Tieni i 2 in colonne diverse: affiancati valgono −4, in coppia 0.',
    'Prima di scartare guarda le carte di chi viene dopo. Non regalargli una coppia.',
    'Sei in vantaggio? Chiudi in fretta la buca, finché gli altri hanno carte da sistemare.',
  ],
  matchLengths: { 1: '1 buca', 3: '3 buche', 9: '9 buche', 18: '18 buche' },
  options: {
    fourCards: {
      label: 'Quattro carte',
      description: 'Un quadrato di quattro carte, nascoste agli altri. Bussa per chiudere la buca.',
    },
    jokers: {
      label: 'Jolly',
      description: 'Ogni mazzo ha due jolly che valgono −2, e il 2 vale 2.',
    },
  },
  presets: {},
  messages: {
    drawn: 'Pescata',
    knockedNote: 'Ha bussato',
    lastTurns: 'Ultimo giro',
    showing: 'In vista: {{value}}',
    turnUpCards_one: 'Scopri un’altra carta',
    turnUpCards_other: 'Scopri {{count}} delle tue carte',
    chooseSlot: 'Tocca la carta da sostituire',
    discardDrawn: 'Oppure scartala',
    replacedCard: '{{player}} sostituisce {{article.definite}}{{card}}',
    replacedCard_self: 'Hai sostituito {{article.definite}}{{card}}',
    turnedLastCard: '{{player}} ha scoperto tutte le carte',
    turnedLastCard_self: 'Hai scoperto tutte le carte',
    holeOver: 'Buca finita: carte scoperte',
    alreadyFaceUp: 'Questa carta è già scoperta',
    mustUseTakenCard: 'La carta presa dagli scarti deve sostituirne una tua',
    pairsItem: 'Annullate in coppia',
    wonHole: '{{player}} vince la buca con {{value}}',
    wonHole_self: 'Vinci la buca con {{value}}',
    holeTied: 'Buca pari a {{value}}',
  },
};
