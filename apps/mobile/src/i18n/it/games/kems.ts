import type { GameText } from '../../gameText';

export const kems: GameText = {
  name: 'Kems',
  tagline:
    'Metti insieme quattro carte uguali e fai segno al compagno prima che gli altri se ne accorgano.',
  rules: [
    {
      title: 'Scopo',
      body: 'Si gioca a coppie, con il compagno di fronte. Uno dei due fa poker, cioè quattro carte dello stesso valore, e l’altro chiama «Kems!». Vince la prima coppia che arriva al traguardo. Se in testa c’è parità, si continua.',
    },
    {
      title: 'Il segno',
      body: 'Prima di ogni mano la coppia sceglie in segreto un gesto, che vuol dire «ho il poker». Se ne scegliete due diversi, vale l’ultimo. Durante il gioco chiunque può fare qualsiasi gesto, e lo vede tutto il tavolo.',
    },
    {
      title: 'Gli scambi',
      body: 'Hai quattro carte in mano, e altre quattro sono in tavola. Non ci sono turni: tocca una tua carta, poi quella che vuoi in tavola. Se due giocatori puntano alla stessa, la prende il più svelto.',
    },
    {
      title: 'Carte nuove',
      body: 'Quando hanno passato tutti, o per dieci secondi non succede nulla, le carte in tavola si scartano e se ne girano altre quattro. Fino ad allora puoi ancora scambiare, fare gesti e chiamare. Se il mazzo finisce, nessuno segna e si ridanno le carte.',
    },
    {
      title: 'Kems',
      body: 'Chiama «Kems!» quando pensi che il compagno abbia il poker. Se hai ragione, la tua coppia segna un punto. Altrimenti lo segnano tutte le altre.',
    },
    {
      title: 'Contro-Kems',
      body: 'Tocca Contro quando pensi che un avversario abbia il poker. Se almeno uno ce l’ha, la tua coppia segna un punto. Altrimenti lo segnano tutte le altre.',
    },
  ],
  customRules: {
    play: {
      goal: 'Si gioca a coppie. Uno dei due mette insieme in mano solo carte dello stesso valore, e l’altro chiama «Kems!».',
      'realLifeSignals=false':
        'Prima di ogni mano la coppia sceglie un gesto segreto, che vuol dire «ce l’ho». Chiunque può fare qualsiasi gesto, e lo vede tutto il tavolo.',
      swap: 'In tavola ci sono quattro carte. Non ci sono turni: scambiane una con una tua quando vuoi. Quando hanno passato tutti, se ne girano altre quattro.',
      counter:
        'Tocca Contro quando pensi che un avversario abbia tutte le carte dello stesso valore.',
    },
    scoring: {
      calls:
        'Una chiamata giusta dà un punto alla tua coppia. Una sbagliata lo dà a tutte le altre.',
      'doubleKems=true': 'Il Kems vale doppio se ce l’avete entrambi.',
    },
  },
  appHandles: [
    'Tenere segreto il vostro segno',
    'Decidere chi è arrivato prima su una carta',
    'Verificare le chiamate e tenere i punti',
  ],
  leftToYou: ['Tenere d’occhio compagno e carte insieme', 'Distinguere un segno da una finta'],
  tips: [
    'All’inizio fai qualche gesto a vuoto, così quello vero non salterà all’occhio.',
    'Se una carta è stata scartata, con quel valore nessuno può più fare poker. Cambia subito.',
    'Guarda cosa raccoglie il compagno e lasciagli le carte di quel valore.',
    'Se un avversario ha preso tre carte uguali e poi si è fermato, vale la pena chiamare il contro.',
  ],
  matchLengths: { 1: 'Una mano', 4: 'A 4', 7: 'A 7' },
  options: {
    doubleKems: {
      label: 'Doppio Kems',
      description: 'Il Kems vale due punti se anche chi chiama ha il poker.',
    },
    realLifeSignals: {
      label: 'Solo segni dal vivo',
      description:
        'Per chi gioca nella stessa stanza: niente gesti nell’app. I bot possono solo guardare le carte.',
    },
  },
  presets: {},
  messages: {
    wink: '😉',
    snooze: '💤',
    stare: '👀',
    thumb: '👍',
    kiss: '💋',
    wave: '👋',
    ownSignal: 'Segno {{term}}',
    choosingSignals: 'Le coppie scelgono il segno',
    chooseSignal: 'Scegli il segno segreto',
    onlyPartnerKnows: 'Lo saprà solo {{player}}',
    partnerChose: '{{player}} propone {{term}}',
    useSignal: 'Usa {{term}}',
    chooseSwapCard: 'Scambia una carta o passa',
    canStillAct: 'Puoi ancora scambiare o chiamare',
    tapCenterCard: 'Ora tocca la carta che vuoi',
    signalPartner: 'Poker! Fai segno a {{player}}',
    signalFullHand: 'Tutte uguali! Fai segno a {{player}}',
    makeGesture: 'Fai {{term}}',
    kems: 'Kems!',
    counterKems: 'Contro!',
    counterButton: 'Contro',
    passed: 'Passa',
    partnerPassed: 'Compagno ✓',
    lastLayout: 'Sono le ultime carte',
    stockExhausted: 'Carte finite: si va a monte',
    cardTaken: 'Troppo tardi: l’ha presa qualcun altro',
    tooManySwaps: 'Basta scambi fino alle prossime quattro carte',
    tooManyGestures: 'Basta gesti fino alle prossime quattro carte',
    alreadyPassed: 'Hai passato. Le carte cambiano quando passano tutti',
    rightKems: '{{player}} ha chiamato Kems!',
    rightKems_self: 'Hai chiamato Kems!',
    rightDoubleKems: '{{player}} ha chiamato un doppio Kems!',
    rightDoubleKems_self: 'Hai chiamato un doppio Kems!',
    wrongKems: '{{player}} ha chiamato Kems troppo presto',
    wrongKems_self: 'Hai chiamato Kems troppo presto',
    rightCounter: '{{player}} smaschera {{otherPlayer}}!',
    rightCounter_self: 'Hai smascherato {{otherPlayer}}!',
    rightCounter_otherSelf: '{{player}} ti smaschera!',
    wrongCounter: '{{player}} ha chiamato il contro a vuoto',
    wrongCounter_self: 'Hai chiamato il contro a vuoto',
    kemsItem: 'Kems',
    counterItem: 'Contro-Kems',
    wrongCallItem: 'Chiamata sbagliata',
  },
};
