import type { GameText } from '../../gameText';

export const crazyEights: GameText = {
  name: 'Otto matto',
  tagline: 'Segui il seme o il valore, e tieni da parte un otto per quando fa più male.',
  rules: [
    {
      title: 'Scopo',
      body: 'Gioca tutte le tue carte prima degli altri. Quelle che ti restano in mano si pagano. Quando qualcuno arriva al traguardo, vince chi ha meno punti.',
    },
    {
      title: 'La distribuzione',
      body: 'Si danno cinque carte a testa, o sette se si gioca in due. Da sei giocatori in su si usano due mazzi. Si scopre una carta per iniziare gli scarti; se è speciale, la si copre con la successiva.',
    },
    {
      title: 'Il tuo turno',
      body: 'Gioca una carta dello stesso seme o valore di quella in cima agli scarti. Se non puoi o non vuoi, peschi una carta e il turno finisce.',
    },
    {
      title: 'L’otto è la matta',
      body: 'Puoi giocare un otto su qualsiasi carta e chiamare un seme. Chi viene dopo deve giocare quel seme o un altro otto.',
    },
    {
      title: 'Quando finisce il mazzo',
      body: 'Si rimescolano gli scarti, tranne la carta in cima. Se non resta nulla da pescare puoi passare; se passano tutti, il gioco è bloccato e ognuno paga le sue carte.',
    },
    {
      title: 'I punti',
      body: 'L’otto costa 50 punti; fante, donna e re 10; l’asso 1; le altre carte il loro numero.',
    },
    {
      title: 'Le carte speciali',
      body: 'Con le regole della casa, il due fa pescare due carte e perdere il turno al giocatore successivo, a meno che non risponda con un altro due e passi avanti il totale. La donna fa saltare il turno, l’asso inverte il giro e il dieci ti fa rigiocare. In due, il cambio di giro vale come un salto. L’ultima carta che giochi non ha effetto.',
    },
    {
      title: 'Mau-Mau',
      body: 'Cinque carte a testa da un mazzo di 32. Il fante è la matta, il sette fa pescare due carte e l’otto fa saltare il turno; il nove può invertire il giro e l’asso può far rigiocare. Il fante costa 20, l’asso 11, il re 4 e la donna 3. Da cinque giocatori in su si usano due mazzi.',
    },
    {
      title: 'Otto americano',
      body: 'Otto carte a testa. L’otto è la matta, il due fa pescare due carte, il sette fa saltare il turno, il fante inverte il giro e il dieci fa rigiocare. L’otto costa 32 e l’asso 20. Da cinque giocatori in su si usano due mazzi.',
    },
  ],
  customRules: {
    play: {
      turn: 'Gioca una carta dello stesso seme o valore di quella in cima agli scarti. La matta va su tutto e chiama un seme.',
      'cardSet=american': 'L’otto è la matta.',
      'cardSet=german': 'Il fante è la matta.',
      'cardSet=french': 'L’otto è la matta.',
      'drawRule=drawOne': 'Se non puoi o non vuoi giocare, peschi una carta e il turno finisce.',
      'drawRule=playDrawn':
        'Se non puoi o non vuoi giocare, peschi una carta. Se va bene, puoi giocarla.',
      'drawRule=untilPlayable':
        'Se non puoi o non vuoi giocare, peschi finché trovi una carta buona, poi giochi.',
      stock:
        'Quando il mazzo finisce, si rimescolano gli scarti. Se non c’è nulla da pescare e passano tutti, il gioco è bloccato.',
    },
    scoring: {
      cards: 'Quando qualcuno gioca l’ultima carta, paghi quelle che ti restano in mano.',
    },
  },
  appHandles: [
    'Mostrarti le carte che puoi giocare',
    'Dire «ultima carta» per te',
    'Penalità, rimescolate e punteggio',
  ],
  leftToYou: ['Scegliere il momento per l’otto', 'Notare su quale seme gli altri pescano'],
  tips: [
    'Tieni un otto per quando non hai altro, ma liberatene se qualcuno sta per chiudere. Costa 50.',
    'Gioca lo stesso valore per passare al seme di cui hai più carte.',
    'Quando qualcuno pesca, ricordati il seme e continua a tornarci.',
    'Se puoi scegliere, gioca prima la carta più alta.',
  ],
  matchLengths: { 1: 'Una mano', 100: 'A 100', 200: 'A 200' },
  options: {
    cardSet: {
      label: 'Carte',
      description: 'Decide il mazzo, la distribuzione e quali carte sono speciali.',
      values: { american: 'Americane', german: 'Tedesche', french: 'Francesi' },
    },
    drawRule: {
      label: 'Pesca',
      description:
        'Peschi una carta e basta, ne peschi una e la giochi se va bene, o peschi finché ne trovi una buona.',
      values: { drawOne: 'Una', playDrawn: 'Una e giochi', untilPlayable: 'A oltranza' },
    },
    drawTwo: {
      label: 'Pesca due',
      description:
        'Il due (tedesche: il sette) obbliga chi segue a pescare due carte o a giocarne un altro.',
    },
    skip: {
      label: 'Salta il turno',
      description:
        'La donna (tedesche: l’otto; francesi: il sette) fa saltare il turno a chi segue.',
    },
    reverse: {
      label: 'Cambio giro',
      description: 'L’asso (tedesche: il nove; francesi: il fante) inverte il senso di gioco.',
    },
    playAgain: {
      label: 'Rigioca',
      description: 'Il dieci (tedesche: l’asso) ti dà un altro turno.',
    },
  },
  presets: { mauMau: 'Mau-Mau', huitAmericain: 'Otto americano' },
  messages: {
    activeSuit: 'Si va a {{suitIcon}}',
    pendingDraw: 'Pesca {{value}}',
    wildRank: 'Matte: {{article.definitePlural}}{{ranks}}',
    playsClockwise: 'Senso orario',
    playsCounterClockwise: 'Senso antiorario',
    matchSuitOrRank: 'Gioca {{suit}} o {{article.indefinite}}{{rank}}',
    matchNamedSuit: 'Gioca {{suit}} o una matta',
    stackOrDraw: 'Rispondi con {{article.indefinite}}{{rank}} o pesca {{value}}',
    noMatchDraw: 'Niente da giocare: pesca',
    noMatchPass: 'Niente da giocare: passa',
    playDrawnCard: 'Puoi giocare la carta pescata',
    drawnCardUnplayable: 'La carta pescata non va bene',
    whichSuit: 'Quale seme?',
    nextPlayerFollows: 'Chi viene dopo dovrà seguirlo',
    drawPenalty: 'Pesca {{value}} carte',
    drawToMatch: 'Pesca a oltranza',
    keepCard: 'Tienila',
    onlyDrawnCard: 'Ora puoi giocare solo la carta pescata',
    mustNameSuit: 'Chiama un seme per la matta',
    nothingToDraw: 'Non c’è più niente da pescare',
    mustPlayOrDraw: 'Gioca una carta o pesca',
    mustPlayAfterDraw: 'Hai una carta buona: giocala',
    namedSuit: '{{player}} chiama {{suitIcon}} {{suit}}',
    namedSuit_self: 'Hai chiamato {{suitIcon}} {{suit}}',
    drewCards_one: '{{player}} pesca una carta',
    drewCards_other: '{{player}} pesca {{count}} carte',
    drewCards_self_one: 'Hai pescato una carta',
    drewCards_self_other: 'Hai pescato {{count}} carte',
    passedTurn: '{{player}} passa',
    passedTurn_self: 'Hai passato',
    missesTurn: '{{player}} salta il turno',
    missesTurn_self: 'Salti il turno',
    reversedPlay: '{{player}} inverte il giro',
    reversedPlay_self: 'Hai invertito il giro',
    playsAgain: '{{player}} gioca ancora',
    playsAgain_self: 'Tocca ancora a te',
    americanLastCard: 'Ultima carta!',
    germanLastCard: 'Mau!',
    frenchLastCard: 'Carta!',
    blocked: 'Passano tutti: gioco bloccato',
  },
};
