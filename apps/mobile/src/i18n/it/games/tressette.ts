import type { GameText } from '../../gameText';

export const tressette: GameText = {
  name: 'Tressette',
  tagline:
    'Niente briscola e niente scuse: il tre comanda, l’asso paga e tra compagni bastano tre parole.',
  rules: [
    {
      title: 'Scopo',
      body: 'Arriva al traguardo prima degli altri, a fine mano. In quattro si gioca a coppie, con i compagni di fronte; in due, uno contro l’altro. Se ci arrivano entrambi vince chi ha più punti, e in caso di parità si continua.',
    },
    {
      title: 'Le carte',
      body: 'Dalla più alta alla più bassa: 3, 2, asso, re, cavallo, fante, 7, 6, 5, 4. Non c’è briscola.',
    },
    {
      title: 'Le prese',
      body: 'Si danno dieci carte a testa. È di mano chi siede a destra del mazziere, e si gioca in senso antiorario. Se puoi, devi rispondere al seme, o palo. Prende la carta più alta del palo di uscita, e chi prende gioca per primo.',
    },
    {
      title: 'I punti',
      body: 'L’asso vale 1 punto. Tre, due e figure valgono un terzo, e i terzi che avanzano non contano. L’ultima presa vale 1 punto, per un totale di 11 a mano. Chi li fa tutti e 11 fa cappotto.',
    },
    {
      title: 'I segnali',
      body: 'Quando sei di mano puoi dire una parola sul palo che giochi, e la sentono tutti. Busso: metti la tua carta migliore e torna nel palo. Striscio: ne ho altre. Volo: è l’ultima che ho.',
    },
    {
      title: 'In due',
      body: 'È il Tressette a spizzico: le altre venti carte restano nel mazzo. Dopo ogni presa se ne pesca una a testa, prima chi ha preso, e la si mostra all’avversario.',
    },
  ],
  customRules: {
    play: {
      tricks:
        'Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo.',
      stock:
        'Le carte non distribuite restano nel mazzo. Dopo ogni presa tutti ne pescano una, a cominciare da chi ha preso, e la mostrano.',
      teams:
        'Da quattro giocatori in su si formano due squadre, a posti alternati. Quando sei di mano puoi dire una parola sul seme che giochi. Busso: metti la tua carta migliore e torna nel seme. Striscio: ne ho altre. Volo: è l’ultima che ho.',
    },
    scoring: {
      cards:
        'Contano le carte delle tue prese, e i terzi che avanzano si perdono. L’ultima presa vale 1 punto in più.',
    },
  },
  appHandles: [
    'L’obbligo di rispondere e il conto dei terzi',
    'Trovare e segnare le tue accuse',
    'Controllare che i segnali siano sinceri',
  ],
  leftToYou: ['Capire i segnali del compagno', 'Ricordare quali tre e quali due sono usciti'],
  tips: [
    'Tieni l’asso finché non sono usciti il tre e il due del suo palo, o caricalo su una presa sicura del compagno.',
    'Se hai il due ben accompagnato, esci con una scartina e bussa per far cadere il tre.',
    'Quando gli altri sono piombi nel tuo palo lungo, prende anche un 4, e devono scartarci sopra i punti.',
    'L’ultima presa vale quanto un asso. Tieni una carta franca per farla.',
  ],
  matchLengths: { 11: 'A 11', 21: 'A 21', 31: 'A 31' },
  options: {
    declarations: {
      label: 'Accuse',
      description:
        'Si accusa con la prima carta. La napoletana (asso, 2 e 3 di un palo) vale 3 punti, come il buongioco (tre assi, tre 2 o tre 3), che con quattro carte ne vale 4.',
    },
  },
  presets: {},
  messages: {
    noSignal: 'Muto',
    busso: 'Busso',
    striscio: 'Striscio',
    volo: 'Volo',
    leadOrSignal: 'Sei di mano: se vuoi, segnala',
    bussoInstruction: 'Chiedi la migliore al compagno',
    striscioInstruction: 'Di’ che ne hai altre del palo',
    voloInstruction: 'Di’ che è l’ultima del palo',
    bussoCaption: '{{player}} bussa a {{suit}}',
    bussoCaption_self: 'Bussi a {{suit}}',
    striscioCaption: '{{player}} striscia a {{suit}}',
    striscioCaption_self: 'Strisci a {{suit}}',
    voloCaption: '{{player}} vola a {{suit}}',
    voloCaption_self: 'Voli a {{suit}}',
    voloNeedsLastCard: 'Non puoi dire volo: hai ancora {{suit}}',
    signalNeedsMoreCards: '{{term}} promette altre carte di {{suit}}, e questa è l’ultima',
    jokerCannotSignal: 'Il jolly non ha un palo da segnalare',
    takenPoints: 'Punti: {{value}}{{term}}',
    takenFraction: 'Punti: {{term}}',
    noThirds: '',
    oneThird: '⅓',
    twoThirds: '⅔',
    drawnCards: 'Carte pescate dal mazzo',
    napoletanaCall: 'Napoletana',
    setCall: 'Buongioco',
    declared: '{{player}} accusa {{value}} punti',
    declared_self: 'Accusi {{value}} punti',
    napoletana: 'Napoletana a {{suit}}',
    threeOfRank: 'Tre {{ranks}}',
    fourOfRank: 'Quattro {{ranks}}',
    acesItem: 'Assi',
    thirdsItem: 'Altre carte, in terzi',
    lastTrickItem: 'Ultima presa',
    cappotto: 'Cappotto! {{value}} punti a zero',
    winsPlay: '{{player}} vince la mano {{value}} a {{total}}',
    winsPlay_self: 'Vinci la mano {{value}} a {{total}}',
    teamWinsPlay: 'La squadra di {{player}} vince {{value}} a {{total}}',
    teamWinsPlay_self: 'La tua squadra vince {{value}} a {{total}}',
  },
};
